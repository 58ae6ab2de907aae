import type { Mood } from '../causes';
import type { Lexicon } from '../text/phrases';

export const MOODS: Lexicon<Mood> = [
  [
    'anger',
    `angry, anger, angers, rage, raging, enraged, hate, hates, hated, hatred, hateful, racist~, racism, sexist, sexism, bigot~,
    bigotry, nazi~, fascist~, supremacist~, misogyn{y|ist}, homophob{ic|ia}, transphob{ic|ia}, antisemit{ic|ism}, antifa, maga, sjw~,
    liberals, conservatives, dems, commie~, illegals, illegal alien~, insult+, accuse+, blame+, smear+, harass{|ed|ing|ment},
    bull{y|ies|ied|ying}, brawl~, rant+, tantrum~, troll+, boycott+, corruption, treason, fraud, injustice, brutality, censorship,
    fuck+, fucker~, shit, shitty, bullshit, bitch, bitches, asshole~, bastard~, douche, douchebag~, jerk~, pissed,
    infuriating, annoying, irritat{e|ed|ing}, offended, entitled, loser~, coward~, disgust, disgusted, revenge, cheater~, screwed,
    odio, racista~, insult{o|os|a}, corrupcion, acusa, pelea, rabia`,
  ],
  [
    'distress',
    `kill+, killings, murder+, murderer~, homicide, manslaughter, massacre~, genocide, slaughter+, slain, dead, death~, die, dies, died,
    dying, deadly, fatal, fatally, fatalities, casualties, death toll, corpse~, bodies found, funeral, grief, grieving, mourn+, suicide~,
    suicidal, self harm, overdose~, rape+, rapist~, molest+, pedophile~, abuse+, abusive, assault+, torture+, trafficking, kidnap{|ped|ping},
    abducted, hostage~, stabbed, stabbing~, shooting~, shot dead, gunman, gunmen, beheaded, executed, lynch{ed|ing}, drown+, wounded,
    injured, hurt in, {car|plane|bus|train|helicopter|motorway|highway} crash, victim~, tragedy, tragic, devastat{ed|ing|ion}, horrific, gruesome,
    atrocit{y|ies}, famine, starv{ing|ation|ed}, bombing~, bombed, airstrike~, air strike~, shelling, war crime~, refugee~, homeless,
    miscarriage, terminally ill, passed away, depressed, heartbroken, lonely, suffering, trauma, holocaust, slavery,
    muert{e|es|o|os|a|as}, muere, mueren, murio, fallec{e|io|idos}, asesin{ato|ado|ada|an|o}, violacion, abuso, herid{o|os|as}, victima~,
    tragedia, masacre, femicidio, feminicidio, suicidio, secuestro`,
  ],
  [
    'fear',
    `terror, terrorist~, terrorism, isis, threat~, threaten+, danger~, dangerous, crisis, catastroph{e|ic}, disaster~, apocalyp{se|tic},
    doomsday, collapse+, recession, layoffs, outbreak~, pandemic, epidemic, nuclear {war|attack|strike}, world war {10|iii}, ww3, invasion,
    missile~, bomb~, explosion~, earthquake~, tsunami, hurricane~, tornado, typhoon, wildfire~, floods, flooding, evacuat{e|ed|ion|ions},
    emergency, fear+, afraid, scared, scary, terrified, frightening, alarming, creepy, disturbing, stalker, predator~, extinction, poison+,
    contaminated, warns, amenaza~, peligro, miedo, terremoto, sismo, incendio~, pandemia, atentado, emergencia, violencia`,
  ],
  [
    'envy',
    `net worth, richest, millionaire~, mansion~, private jet~, superyacht~, lavish, flaunt+, shows off, showed off, flexing, bikini body,
    {perfect|dream|beach|toned} {body|abs|figure}, glow up, {luxury|billionaire} {life|lifestyle|haul}, lamborghini, rolex, lujos{o|a}, presume`,
  ],
];
