import type { Topic } from '../causes';
import type { Lexicon } from '../text/phrases';

/** Kinds of item that tend to hold some information or real craft. */
export const EVERYDAY_TOPICS: Lexicon<Topic> = [
  [
    'advice',
    `advice, tips, productivity, productive, habit~, motivation, motivational, mindset, self {-|} {help|improvement|care|discipline}, procrastinat{e|ion|ing},
    career~, resume, job interview~, leadership, successful, happiness, confidence, burnout, creativity, time management, parenting, freelanc{e|er|ing},
    morning routine, life lessons, consejos`,
  ],
  [
    'technology',
    `iphone~, ipad, macbook, ios, macos, android, windows, pixel, samsung, apple, google, microsoft, intel, amd, nvidia, gpu~, cpu~, laptop~, smartphone~,
    headphones, earbuds, airpods, smartwatch, gadget~, app~, browser, chrome, firefox, 5g, wifi, bluetooth, usb, ai, artificial intelligence, chatgpt, openai,
    robot~, drone~, self - driving, electric {car~|vehicle~}, tesla, spacex, vr, virtual reality, cybersecurity, malware, ransomware, vulnerability, privacy,
    whatsapp, tecnologia, celular`,
  ],
  [
    'business',
    `stocks, shares, earnings, revenue, profit~, investor~, ipo, acquisition, acquires, merger, startup~, funding, venture capital, ceo, wall street, nasdaq, dow,
    market~, economy, economic, gdp, central bank, federal reserve, tariff~, trade, exports, unemployment, jobs report, oil prices, bank~, bankruptcy, quarterly,
    marketing, company, companies, industry, economia, empresa~, mercado~, dolar, banco`,
  ],
  [
    'politics',
    `trump, biden, obama, clinton, hillary, kamala, pelosi, mcconnell, sanders, romney, pence, vance, desantis, aoc, ocasio, mueller, putin, netanyahu, modi,
    president, presidential, prime minister, senate, senator~, congress, congressman, congresswoman, parliament, lawmakers, white house, governor, election~,
    voters, ballot~, democrat~, democratic, republican~, gop, labour, tory, tories, brexit, impeach{|ed|ment}, immigration, abortion, gun control, nra,
    supreme court, politics, political, politician~, presidente, gobierno, elecciones, congreso, senado, diputados, ministr{o|a}`,
  ],
  [
    'news',
    `council, mayor, minister, ministry, officials, authorities, government, regulator~, agency, committee, approves, announces, proposes, rejects, appoints, resigns,
    reopens, court, judge, ruling, lawsuit, legislation, law, policy, sanctions, summit, treaty, ceasefire, talks, united nations, eu, nato, protest~, protesters, union,
    press {conference|briefing}, forecast, covid, coronavirus, lockdown, census, anuncia, aprueba, alcalde, autoridades, tribunal`,
  ],
  [
    'incident',
    `police, cop~, sheriff, arrest+, charged, suspect~, sentenced, jailed, convicted, guilty, prison, robbery, burglary, theft, murder+, homicide, stabbing,
    shooting~, gunman, crash, crashes, collision, accident, derail{ed|ment}, blaze, firefighters, explosion, killed, injured, found dead, manhunt, true crime,
    serial killer, bodycam, quake, landslide, earthquake, floods, hurricane, wildfire~, policia, detenid{o|os|a}, accidente, incendio, asesinato`,
  ],
  [
    'review',
    `review, reviews, reviewed, tested, comparison, compared, benchmark~, buying guide, buyer's guide, first impressions, first drive, teardown, pros and cons, resena`,
  ],
  [
    'interview',
    `interview, interviews, podcast, in conversation, a conversation with, q & a, iama, ask me anything, fireside chat, panel discussion, sits down with, entrevista`,
  ],
  [
    'opinion',
    `opinion, editorial, op - ed, column, commentary, the case {for|against}, in {defense|defence|praise} of, why {we|i}, we {need|should|must}, it's time {to|for},
    the {problem|trouble} with, open letter, thoughts on, cmv, columna`,
  ],
  [
    'culture',
    `book~, novel, novelist, author, poem~, poetry, poet, literature, literary, museum~, exhibition, sculpture, architecture, theatre, opera, ballet, short film,
    short story, audiobook, artist~, art, libro~, novela, museo, escritor{|a}`,
  ],
  [
    'music',
    `official {music|lyric|lyrics|live|} video, official {audio|visualizer|mv}, music video, lyric~, lyrical, visualizer, mv, m / v, song~, album, remix, acoustic,
    unplugged, feat, ft, live {at|session|performance|in concert}, concert, tiny desk, symphony, concerto, sonata, orchestra, quartet, piano, guitar, cello, violin,
    jazz, soundtrack, ost, remastered, vevo, prod, playlist, lofi, {video|audio|clip|clipe} {oficial|officiel}, videoclip, cancion, letra, en vivo`,
  ],
  [
    'travel',
    `travel, itinerary, things to do in, road trip, hiking, backpacking, national park~, walking tour, destinations, hotel~, tourist~, street food,
    restaurant~, vacation, viaje~, turismo`,
  ],
];
