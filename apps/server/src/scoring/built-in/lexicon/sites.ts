/** Sites by what they mostly publish. No list says anything about a site's accuracy or its side. */
const SITE_LISTS = [
  [
    'scholarly',
    `edu ac.uk ac.jp edu.au ac.nz ac.in ethz.ch inria.fr mpg.de arxiv.org biorxiv.org medrxiv.org ssrn.com nber.org jstor.org doi.org acm.org ieee.org
    aclweb.org aclanthology.org openreview.net jmlr.org nips.cc neurips.cc usenix.org plos.org pnas.org cell.com thelancet.com nejm.org bmj.com jamanetwork.com
    sciencedirect.com springer.com wiley.com oup.com sagepub.com tandfonline.com frontiersin.org mdpi.com elifesciences.org aps.org ncbi.nlm.nih.gov
    researchgate.net semanticscholar.org iacr.org coursera.org edx.org khanacademy.org openstax.org gutenberg.org`,
  ],
  [
    'reference',
    `wikipedia.org wikibooks.org wiktionary.org wikivoyage.org britannica.com merriam-webster.com investopedia.com ourworldindata.org gov gov.uk gov.au gc.ca
    europa.eu who.int nhs.uk mayoclinic.org clevelandclinic.org healthline.com webmd.com pewresearch.org worldbank.org oecd.org imf.org
    citizensadvice.org.uk howstuffworks.com worldhistory.org archive.org wolfram.com consumerreports.org`,
  ],
  [
    'technical',
    `github.com github.io gitlab.com stackoverflow.com stackexchange.com superuser.com serverfault.com mozilla.org python.org rust-lang.org go.dev golang.org
    nodejs.org react.dev typescriptlang.org postgresql.org sqlite.org kernel.org gnu.org debian.org archlinux.org apache.org kubernetes.io docker.com w3.org
    ietf.org rfc-editor.org readthedocs.io readthedocs.org docs.rs npmjs.com pypi.org web.dev css-tricks.com smashingmagazine.com alistapart.com lwn.net infoq.com
    martinfowler.com realpython.com freecodecamp.org digitalocean.com dev.to towardsdatascience.com kdnuggets.com machinelearningmastery.com distill.pub
    tensorflow.org pytorch.org huggingface.co cloudflare.com oreilly.com hackaday.com nngroup.com geeksforgeeks.org w3schools.com`,
  ],
  [
    'science',
    `nature.com science.org sciencemag.org scientificamerican.com newscientist.com quantamagazine.org sciencedaily.com sciencenews.org phys.org livescience.com
    space.com nationalgeographic.com smithsonianmag.com popsci.com discovermagazine.com technologyreview.com statnews.com eurekalert.org medicalxpress.com
    healthday.com sciencealert.com theconversation.com psychologytoday.com scitechdaily.com medicalnewstoday.com`,
  ],
  [
    'long_form',
    `newyorker.com theatlantic.com harpers.org nybooks.com lrb.co.uk aeon.co nautil.us longreads.com propublica.org economist.com foreignaffairs.com
    foreignpolicy.com theparisreview.org laphamsquarterly.org noemamag.com worksinprogress.co hbr.org brookings.edu bellingcat.com texasmonthly.com
    atlasobscura.com restofworld.org paulgraham.com waitbutwhy.com stratechery.com themarginalian.org priceonomics.com pudding.cool`,
  ],
  [
    'practical',
    `wikihow.com instructables.com ifixit.com lifehacker.com howtogeek.com makeuseof.com familyhandyman.com thisoldhouse.com thespruce.com artofmanliness.com
    nerdwallet.com moneysavingexpert.com rhs.org.uk allrecipes.com seriouseats.com bbcgoodfood.com bonappetit.com epicurious.com foodnetwork.com food52.com
    thekitchn.com simplyrecipes.com budgetbytes.com kingarthurbaking.com recipetineats.com smittenkitchen.com cooking.nytimes.com chefkoch.de marmiton.org`,
  ],
  [
    'news',
    `reuters.com apnews.com afp.com bbc.com bbc.co.uk nytimes.com washingtonpost.com theguardian.com guardian.co.uk wsj.com ft.com bloomberg.com npr.org pbs.org
    cnn.com nbcnews.com cbsnews.com abcnews.go.com foxnews.com msnbc.com usatoday.com latimes.com chicagotribune.com bostonglobe.com time.com newsweek.com
    politico.com thehill.com axios.com aljazeera.com dw.com france24.com cbc.ca abc.net.au smh.com.au independent.co.uk telegraph.co.uk thetimes.co.uk
    news.sky.com cnbc.com forbes.com fortune.com marketwatch.com businessinsider.com qz.com vox.com scmp.com thehindu.com ndtv.com indiatimes.com irishtimes.com
    elpais.com elmundo.es lemonde.fr spiegel.de zeit.de asahi.com`,
  ],
  [
    'gadgets',
    `theverge.com arstechnica.com wired.com techcrunch.com engadget.com gizmodo.com cnet.com zdnet.com theregister.com theregister.co.uk venturebeat.com
    thenextweb.com techradar.com tomshardware.com tomsguide.com pcmag.com macrumors.com 9to5mac.com 9to5google.com androidpolice.com androidauthority.com
    androidcentral.com gsmarena.com anandtech.com digitaltrends.com mashable.com bgr.com electrek.co heise.de`,
  ],
  [
    'commentary',
    `breitbart.com dailywire.com dailycaller.com thegatewaypundit.com theblaze.com townhall.com redstate.com pjmedia.com twitchy.com hotair.com thefederalist.com
    newsbusters.org westernjournal.com wnd.com infowars.com newsmax.com oann.com freebeacon.com zerohedge.com dailykos.com rawstory.com alternet.org salon.com
    palmerreport.com occupydemocrats.com politicususa.com crooksandliars.com thinkprogress.org commondreams.org truthout.org mediamatters.org mediaite.com
    talkingpointsmemo.com thedailybeast.com wonkette.com`,
  ],
  [
    'showbiz',
    `tmz.com eonline.com people.com usmagazine.com pagesix.com perezhilton.com radaronline.com hollywoodlife.com justjared.com etonline.com okmagazine.com
    ok.co.uk hellomagazine.com hola.com intouchweekly.com popsugar.com dailymail.co.uk thesun.co.uk the-sun.com mirror.co.uk express.co.uk dailystar.co.uk
    metro.co.uk nypost.com cosmopolitan.com`,
  ],
  [
    'viral',
    `buzzfeed.com boredpanda.com upworthy.com distractify.com viralnova.com ladbible.com unilad.com 9gag.com imgur.com giphy.com gfycat.com quickmeme.com
    knowyourmeme.com cheezburger.com thechive.com ranker.com cracked.com collegehumor.com funnyordie.com theonion.com clickhole.com diply.com littlethings.com`,
  ],
  [
    'entertainment',
    `variety.com deadline.com hollywoodreporter.com ew.com vulture.com rollingstone.com billboard.com nme.com pitchfork.com avclub.com screenrant.com collider.com
    cbr.com comicbook.com imdb.com rottentomatoes.com ign.com gamespot.com kotaku.com polygon.com pcgamer.com eurogamer.net nintendolife.com gamesradar.com
    fandom.com espn.com cbssports.com skysports.com foxsports.com nbcsports.com bleacherreport.com si.com sbnation.com goal.com nfl.com nba.com mlb.com
    talksport.com marca.com`,
  ],
  [
    'shop',
    `amazon.com amazon.co.uk amazon.de amazon.ca amazon.in ebay.com ebay.co.uk etsy.com walmart.com target.com bestbuy.com newegg.com aliexpress.com temu.com
    shein.com ikea.com homedepot.com costco.com wayfair.com groupon.com slickdeals.net woot.com myshopify.com steampowered.com kickstarter.com indiegogo.com`,
  ],
  ['forum', `reddit.com redd.it news.ycombinator.com quora.com lobste.rs lemmy.world`],
  [
    'microblog',
    `twitter.com x.com bsky.app threads.net threads.com mastodon.social facebook.com linkedin.com tumblr.com truthsocial.com t.me vk.com weibo.com`,
  ],
  ['swipe_feed', `tiktok.com instagram.com snapchat.com pinterest.com`],
] as const;

export type SiteKind = (typeof SITE_LISTS)[number][0];
export const SITE_KINDS = SITE_LISTS.map(([kind]) => kind);

const KIND_BY_DOMAIN = new Map(
  SITE_LISTS.flatMap(([kind, domains]) => domains.split(/\s+/).map((domain) => [domain, kind])),
);
const KIND_BY_SUBDOMAIN: [RegExp, SiteKind][] = [
  [/^(docs?|developers?|devdocs|eng|engineering)\.(?!google\.com$)/, 'technical'],
  [/^(shop|store)\./, 'shop'],
];

/** `a.b.org`, `b.org`, `org`. */
export function domainsOf(host: string): string[] {
  const labels = host.split('.');
  return labels.map((_, from) => labels.slice(from).join('.')).filter(Boolean);
}

export function siteKindOf(host: string): SiteKind | undefined {
  const listed = domainsOf(host).find((domain) => KIND_BY_DOMAIN.has(domain));
  if (listed) return KIND_BY_DOMAIN.get(listed);
  return KIND_BY_SUBDOMAIN.find(([pattern]) => pattern.test(host))?.[1];
}
