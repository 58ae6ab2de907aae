import type { Topic } from '../causes';
import type { Lexicon } from '../text/phrases';

/** Kinds of item that tend to divert for a moment and leave little. */
export const PASSING_TOPICS: Lexicon<Topic> = [
  [
    'sport',
    `highlights, nfl, nba, mlb, nhl, ncaa, afl, nrl, ufc, wwe, aew, ipl, fifa, uefa, f1, nascar, pga, {premier|champions|europa} league, la liga, laliga, serie a,
    bundesliga, world cup, super bowl, grand prix, playoff~, {semi|quarter} {-|} final~, semifinal~, football, soccer, basketball, baseball, hockey, cricket, rugby,
    tennis, golf, boxing, wrestling, smackdown, quarterback, qb, touchdown~, striker, midfielder, goalkeeper, pitcher, innings, wicket~, t20, odi, hat {-|} trick,
    transfer {news|window|rumours}, coach, matchday, knockout, lakers, warriors, celtics, knicks, yankees, dodgers, mets, cowboys, patriots, packers, steelers,
    chiefs, 49ers, arsenal, chelsea, liverpool, tottenham, man {utd|united|city}, manchester {united|city}, real madrid, lebron, messi, ronaldo, brady, verstappen,
    futbol, gol, goles, resumen, liga, seleccion`,
  ],
  [
    'gaming',
    `gameplay, gaming, gamer~, let's play, playthrough, walkthrough, speedrun, minecraft, fortnite, roblox, gta, call of duty, warzone, valorant, overwatch,
    league of legends, dota, apex, pubg, bgmi, free fire, brawl stars, clash {of clans|royale}, genshin, honkai, pokemon, zelda, mario, sonic, elden ring, skyrim,
    fallout, among us, fnaf, poppy playtime, brookhaven, blox fruits, brainrot, nintendo, playstation, ps4, ps5, xbox, dlc, esports, twitch, streamer~, noob, smp,
    boss fight, battle {royale|pass}, patch notes, loadout, video game~, videojuego~`,
  ],
  [
    'screen',
    `trailer~, teaser, promo, sneak peek, first look, {season|episode|ep} {.|} 10, full {episode|movie}, finale, spoiler~, recap, netflix, hbo, disney, marvel, mcu,
    avengers, star wars, batman, spider - man, game of thrones, anime, box office, sequel, reboot, premiere, release date, behind the scenes, bloopers, easter eggs,
    tonight show, late {show|night}, got talent, the voice, x factor, bigg boss, big brother, love island, bachelor, bachelorette, eastenders, coronation street, movie,
    pelicula, estreno, capitulo, temporada, telenovela`,
  ],
  [
    'promotion',
    `deals, {on|flash|summer|holiday} sale, sale, discount~, coupon~, {promo|discount} code, with code, % off, free shipping, black friday, cyber monday, prime day,
    clearance, lowest price, bundle, {shop|order} now, add to {cart|basket}, buy online, pre {-|} order, giveaway, sweepstakes, sponsored, advert, commercial, merch,
    unboxing, haul, free trial, gift {card~|guide}, in stock, oferta~, descuento~, rebajas, sorteo`,
  ],
  [
    'easy_money',
    `get rich, {make|making|earn} money, easy money, free {money|robux|vbucks|iphone}, passive income, side hustle~, financial freedom, six figures, quit your job,
    dropshipping, forex, memecoin~, meme coin~, altcoin~, dogecoin, airdrop, 10x, 100x, 1000x, to the moon, price prediction, jackpot, casino, slots, betting,
    parlay, lottery, claim your, you've won, belly fat, {melt~|burn} fat, lose weight fast, detox, manifest{|ing|ation}, ganar dinero, loteria`,
  ],
  [
    'light_list',
    `top 10, tier list, ranking, ranked, things {only|that|you|every|everyone|all}, tweets, gifs, {photos|pictures|pics} that, life hacks, fun facts,
    then and now, where are they now, 90s kids, moments, outfits, slideshow, in pictures`,
  ],
  [
    'gossip',
    `celebrity, celebrities, celeb~, gossip, rumor~, rumour~, kardashian~, jenner, kylie, khloe, kourtney, kanye, bieber, selena, miley, britney, meghan, markle,
    prince {harry|william|andrew}, kate middleton, royal family, brad pitt, angelina, jolie, aniston, affleck, j lo, jennifer lopez, cardi b, nicki minaj, diddy,
    ariana, dating, romance, breakup, split, splits, divorce, engaged, affair, cheating, baby bump, pregnant, red carpet, met gala, bikini, cleavage, topless, nude,
    sexy, steamy, racy, spotted {with|together}, steps out, breaks {his|her|} silence, opens up, wardrobe malfunction, plastic surgery, influencer~, housewives, drama, beef with,
    famos{o|a|os}, farandula, novi{o|a}, boda, embarazo`,
  ],
  [
    'stunt',
    `prank+, react, reacts, reacting, reaction~, challenge, i {tried|survived|spent|bought|ate|tested}, we {tried|played|survived|spent}, last to leave, {for|in} 10 hours,
    100 days, try not to, mukbang, asmr, compilation, fails, hide and seek, truth or dare, mystery box, social experiment, surprising my, trolling, 1v1, slime, broma~, reto`,
  ],
  [
    'quiz',
    `quiz, quizzes, trivia, are you {a|an|more}, character are you, based on your, personality test, says about you, would you rather, horoscope~, zodiac, astrology,
    star sign, tarot, riddle~, optical illusion, brain teaser, horoscopo, signo~`,
  ],
  [
    'joke',
    `meme~, funny, comedy, comedian, sketch, skit~, parody, spoof, satire, joke~, pun~, lol, lmao, haha, hahaha, pov, mrw, mfw, be like, me when,
    relatable, shitpost, snl, stand {-|} up, viral, trending, fyp, foryou, foryoupage, shorts, ytshorts, shortsfeed, reels, tiktok~, sigma, skibidi, rizz, bro, humor, chiste~`,
  ],
  [
    'cute',
    `cute, puppy, puppies, pup, kitten~, kitty, doggo, {my|this|our} {cat|dog}, cats, bunny, hamster, corgi, aww, wholesome, perrit{o|os}, gatit{o|os}`,
  ],
  [
    'rant',
    `rant, i hate, {sick|tired} of, fed up, fuck+, shit, bullshit, bitch, asshole~, shut up, screw you, am i the only one, unpopular opinion, aita, karen~,
    liberals, conservatives, antifa, maga, sjw~, these people, pisses me off, downvote+`,
  ],
  [
    'personal',
    `my {wife|husband|girlfriend|boyfriend|gf|bf|mom|mum|dad|mother|father|son|daughter|sister|brother|friend|buddy|roommate|grandma|grandpa|ex|boss|family|kid~},
    vlog~, day in {my|the} life, storytime, grwm, get ready with me, life update, selfie~, {my|happy} birthday, cake day, i {just|found|got|saw|met|feel|love|miss},
    found this, tifu, dae, thought {you|i'd}, you guys, good morning, i'm so`,
  ],
];
