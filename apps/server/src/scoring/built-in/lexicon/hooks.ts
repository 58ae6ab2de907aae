import type { Hook } from '../causes';
import type { Lexicon } from '../text/phrases';

/** Phrases that are nearly always bait. Training decides how hard each one pulls. */
export const STRONG_HOOKS: Lexicon<Hook> = [
  [
    'withholds',
    `{you|} {won't|will not|wouldn't|will never} {believe|guess} {|this|it|what|how|who|why},
    you'll never {believe|guess|look at} {|this|it|what|how|who|why}, guess {what|who},
    {|and} what {happened|happens|came|comes} next {|is}, what {he|she|they|i} {did|said|found|saw} next {|is},
    {|and} then this {happened|happens}, this {happened|happens}, {this is|here's|see|watch|look} what {happened|happens},
    wait for {it|end|the end|last}, wait {till|until|til} {you see|you hear|the end|end} {|this},
    watch {till|until|til|to} {the|} end, {the|} {real|shocking|surprising|sad|heartbreaking|disturbing} {reason|truth} {|why},
    {this|} one {weird|simple|strange|easy|little} {trick|tip|hack|habit}, this one {trick|thing|food|habit|mistake},
    {this|} {weird|simple} trick, {what|} {they|doctors|banks|experts|} {don't|doesn't|do not} want you to {know|see|hear} {|this},
    {nobody|no one} {tells|told|will tell} you, {nobody|no one} {is talking|talks} about {|this}, {won't|don't|never} tell you,
    {nobody|no one} {expected|saw} {this|it} {|coming}, {didn't|did not|never} {expect|expected} {this|that},
    {number 10|the answer|the reason|the result~|the ending|this|it|} {will|may|might} {shock|surprise|amaze|stun|terrify|haunt} you,
    {doctors|dentists|banks|experts|trainers} hate {him|her|this|it}, {gone|goes} {horribly|} {wrong|wild|too far},
    {the|} {dark|ugly|hidden|untold|dirty|brutal} {truth|secret~}, {this|} {changes|changed|will change} everything,
    {i|we} can't believe {|this|it}, caught on {camera|tape|video}, {did|said|does} this, looks like now, not clickbait,
    {it|} finally happened, we need to talk, plot twist, {and|} the internet {is losing it|can't handle it},
    no {vas a|podras|lo vas a} creer, no {creeras|imaginas}, lo que {paso|ocurrio|sucedio} despues, te sorprendera,
    nadie te {dice|cuenta|dijo}, lo que nadie {sabe|vio|esperaba}, mira lo que, la verdadera razon`,
  ],
  [
    'oversells',
    `{this is|it's|absolutely|totally|} {shocking|insane|unbelievable|unreal}, insanely, shockingly, unbelievably, shocker,
    mind {-|} {blowing|blown|boggling}, mindblowing, {this|} {will|} blow your mind, blew my mind, jaw {-|} dropping,
    {this|} {will|} change your life {|forever}, changed my life {|forever}, life {-|} changing, omg, wtf, wow, whoa,
    craziest, wildest, weirdest, scariest, funniest, creepiest, hottest, sexiest, cutest, coolest, dumbest,
    bombshell, {best|worst|greatest|biggest} {|thing|video|day} ever, you'll ever {see|need|read|eat|hear},
    {broke|breaks|breaking|break} the internet, {goes|gone|going|went} viral, ridiculously, hilarious, hilariously,
    speechless, miracle {cure|pill|drug|food}, game {-|} changer, like never before, epic fail~, overpowered,
    {and|} {it's|this is|the result is|the results are|the ending is|the reason is} {incredible|amazing|wild|crazy|epic|priceless|huge},
    {and|} {people are|fans are|everyone is|the internet is} {going nuts|going crazy|going wild|obsessed|talking about {|it|this}},
    {and|} {doctors|scientists|experts} {are|} {stunned|shocked|baffled|amazed}, {will|} {leave|have} you {in tears|speechless},
    increible~, impactante~, alucinante~, insolit{o|a|os|as}, escalofriante~, se {hizo|volvio|vuelve} viral`,
  ],
  [
    'provokes',
    `obliterate+, annihilate+, humiliate+, eviscerate+, meltdown~, melts down, loses {it|his mind|her mind}, {lose|losing} their minds,
    freak+ out, goes off on, {claps|clapped} back, {rips|tears} into, {gets|got} {owned|wrecked|destroyed|roasted|schooled},
    unhinged, deranged, disgusting, disgraceful, sickening, despicable, pathetic, shameful, vile, outrageous,
    idiot~, moron~, scum, scumbag~, traitor~, libtard~, snowflakes, woke, clueless, hypocrite~, lunatic~, liar~, thug~,
    {make|makes} your blood boil, {you|} should be {furious|outraged|terrified|ashamed}, wake up {america|people|sheeple},
    sheeple, deep state, cover {-|} up, coverup, fake news, witch hunt, rigged, hoax, {is|are} lying to you,
    destroza, humilla, indignante, vergonzoso, estalla contra`,
  ],
  [
    'urges',
    `must {-|} {see|watch|read}, you {need|have|got} to {see|watch|hear|read|try} {|this}, you must {see|watch|read|try} {|this},
    {watch|share|read|} {this|now|} before it's {too late|deleted|gone|banned|removed|taken down},
    before {it gets|they} {deleted|delete it|delete this|banned|ban it|taken down|take it down},
    {act|click|share|buy|watch|subscribe} now, click here, {don't|do not} {miss|ignore|skip} {|this|out}, last chance, hurry,
    share {this|if you|with everyone}, {like|retweet|rt} if, tag {a friend|someone}, stop {doing this|everything|scrolling|what you're doing},
    {do|try} this {now|today|immediately}, never do this, limited time, spread the word,
    no te lo pierdas, tienes que ver, antes de que lo borren`,
  ],
  [
    'flatters',
    `{will|that'll|to|guaranteed to} make you {cry|laugh|smile|feel|say|want|question|rethink|cringe|go},
    {will|that'll} {leave|have|make|give} you, {will|that'll} {make|melt|break|warm} your {heart|day},
    restore your faith {|in humanity}, {will|can} {understand|relate},
    can {we|you} {guess|pass|spot|name|solve|find}, how well do you, we {know|can guess|can predict|can tell} your,
    we'll {guess|reveal|tell you}, only {a genius|geniuses|true fans},
    {you've|you have} been {doing|using|eating|making} {it|this|them|} wrong, you're doing {it|this} wrong,
    you {didn't|never|probably didn't|probably don't|may not|might not} {know|knew|notice|noticed}, too real`,
  ],
];

/** Phrases that honest titles use too. */
export const MILD_HOOKS: Lexicon<Hook> = [
  [
    'withholds',
    `{here's|heres|here is|this is|that's} {why|how|what|where|who}, here are, the reason why, the truth {about|behind},
    the secret~ {|to|of|behind}, secrets, secretly, what happen{s|ed} {when|if|to}, what really happened, find out,
    {everything|what|all|things} you {need to|should} know, revealed, mysterious, surprising, surprisingly, unexpected,
    you missed, the one thing, what it's {really|} like, is this the, little {-|} known, you've never heard of, the dark side,
    {esto|esta|este} es {lo que|la razon|el motivo|el|la}, {estos|estas} son, asi {es|fue|sera|luce|quedo|son|funciona},
    lo que {debes|hay que|tienes que|necesitas} saber, te {contamos|explicamos|decimos}, {le|les} contamos, enterate, descubre,
    conoce, conozca, el {secreto|truco|motivo}, la razon por, de que se trata, esto dijo, que paso, los detalles`,
  ],
  [
    'oversells',
    `amazing, amazingly, incredible, incredibly, awesome, epic, crazy, stunning, stunned, stuns, breathtaking, spectacular,
    astonishing, astounding, ultimate, genius, brilliant, perfect, perfectly, gorgeous, adorable, bizarre, weird, extreme,
    massive, huge, impossible, legendary, magical, miracle, revolutionary, unstoppable, irresistible, foolproof, effortless,
    the {best|worst|greatest|biggest|easiest|fastest|most}, world's {best|worst|biggest|largest|most|hardest|smallest},
    of all time, ever {made|seen}, absolutely, totally, literally, seriously, actually, instantly, guaranteed, finally,
    shock, shocks, shocked, terrifying, horrifying, chilling, heartbreaking, heartwarming, brutal, brutally, savage, explosive,
    hacks, next level, must {-|} {have|know|try}, obsessed, iconic, satisfying, exclusive, leaked, sensational, staggering,
    espectacular, sorprendente~, impresionante~, {el|la} {mejor|peor}, {los|las} mejores, sorprend{e|io}, emotiv{o|a},
    inesperad{o|a}, curios{o|a}, tremend{o|a}, conmovedor, desgarrador`,
  ],
  [
    'provokes',
    `destroys, destroyed, demolishes, crushes, wrecks, shreds, torches, roasts, slams, slammed, blasts, blasted, rips, mocks, mocked,
    lashes out, {fires|hits} back, {calls|called} out, shuts down, erupts, outrage, outraged, fury, furious, fuming, backlash, uproar,
    scandal, feud~, hypocrisy, lies, lied, corrupt, crooked, evil, stupid, dumb, ridiculous, insanity, disgrace, betrayed, betrayal,
    leftist~, radical left, libs, elites, propaganda, war on, ruined, ruining, sucks, garbage, scam, nightmare, chaos, panic, doomed,
    {is|are} {dead wrong|killing you|finished|cooked}, embarrassing, embarrasses, cringe,
    exposed, triggered, busted, disgraced, false flag, new world order, globalist~, illuminati, mainstream media, comes clean,
    polemic{o|a}, escandalo, arremet{e|io}, furia, indignacion, fulmina`,
  ],
  [
    'urges',
    `breaking {:|news|-}, just in :, urgent, {warning|alert|watch|look} :, right now, immediately, asap, check {this|it} out,
    you {need to|must|should never}, everyone {should|needs to|must}, ultima hora, urgente, atencion`,
  ],
];

/** Plain uses of words that are hooks elsewhere. */
export const PLAIN_USES = `exposed to, woke up, triggered {a|an|by}, {destroyed|ruined} {by|in}, lies {in|at|on|ahead|beneath|between},
  {fire|blaze|wildfire|flood|storm|tornado|hurricane|quake|earthquake|explosion|blast|volcano} {destroys|destroyed|triggered|erupts|rips},
  shock {absorber~|wave~}, {electric|septic|culture|thermal} shock, panic {attack~|disorder}, kernel panic, chaos {theory|engineering},
  garbage {collection|collector~|disposal|truck~}, extreme {weather|heat|cold|poverty}, {present|past} perfect, explosive device~`;

/** After a count, these make a numbered list. */
export const LIST_NOUNS = `things, ways, reasons, times, signs, tips, tricks, facts, photos, pictures, pics, gifs, tweets, memes,
  moments, people, mistakes, habits, lessons, ideas, foods, products, places, questions, rules, steps, celebrities, celebs,
  struggles, problems, quotes, books, movies, songs, apps, tools, gadgets, gifts, truths, myths, types, thoughts, jokes, fails,
  cosas, formas, razones, trucos, consejos, claves, fotos, maneras, errores, senales, lugares, alimentos`;

/** After a count, these make a quantity. */
export const COUNTED_UNITS = `second~, minute~, min~, hour~, day~, week~, month~, year~, million, billion, percent, dead, killed,
  injured, hurt, arrested, missing, die, died, shot, wounded, charged, am, pm, anos, dias, horas, millones, muertos`;

export const LOUD_EMOJI = '😱🤯😳😮😲😨😰🔥🚨⚠💥‼⁉❗❓👀🤬😡😈💀☠😭🤣😂🥵🤑💰💯🤫👇🔴';
