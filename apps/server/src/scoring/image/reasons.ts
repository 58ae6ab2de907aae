import type { Reasons, Signal, Signals } from '@forelook/contract';
import { lettersOf } from '../../preview/text';
import type { CauseKinds } from '../built-in/causes';
import type { ImageKind } from './layout';

type Finding = CauseKinds[Signal] | ImageKind | 'sourced_figures' | 'blares';

/** For each signal, what may account for it, likeliest first. */
export type Findings = Record<Signal, Finding[]>;

/** The levels that a sentence agrees with, and what it is said of. With nothing named, anything. */
type Reason = [sentence: string, from: number, to: number, ...about: Finding[]];

/** All that is ever said about an image, so that none of its own words can be stored. */
const REASONS: Record<Signal, Reason[]> = {
  value: [
    ['Lays out figures on one subject, and names its source', 45, 100, 'sourced_figures'],
    ['Lays out figures that you can compare at a glance', 45, 100, 'figures'],
    ['Practical guidance that you could use', 50, 100, 'how_to', 'craft', 'advice'],
    ['A recipe or cooking advice that you could use', 50, 100, 'recipe'],
    ['Sets out to explain or teach something', 50, 100, 'lesson', 'explainer', 'analysis'],
    ['Draws on science or research', 50, 100, 'research', 'science'],
    ['Technical or reference material', 50, 100, 'programming', 'reference', 'technology'],
    ['Information about health', 45, 100, 'health'],
    ['Information about money or business', 45, 100, 'money', 'business'],
    ['About history, ideas or the arts', 45, 100, 'history', 'culture', 'music'],
    ['Current affairs, of interest for now', 30, 70, 'news', 'politics', 'incident'],
    ["One person's view of a subject", 30, 70, 'opinion', 'review', 'interview'],
    ['Sport or entertainment, of passing interest', 0, 48, 'sport', 'gaming', 'screen'],
    ['Reads like a sales pitch', 0, 44, 'promotion', 'easy_money'],
    ['Reads like gossip or a feud, with little to take away', 0, 34, 'gossip'],
    ['Reads like a rant, with little to take away', 0, 34, 'rant'],
    ['A stunt or a reaction, with little to take away', 0, 38, 'stunt'],
    ['Made for a quick laugh or like', 0, 40, 'joke', 'cute', 'quiz', 'light_list'],
    ['A meme: a moment of fun, and nothing to keep', 0, 44, 'meme'],
    ['A few words on a picture, with little to take away', 0, 44, 'caption'],
    ['Looks like the cover of a video, with no sign of anything to learn', 0, 44, 'video'],
    ['A social post with little to take away', 0, 24, 'post'],
    ['A social post of passing interest', 25, 44, 'post'],
    ['A social post with some information in it', 45, 64, 'post'],
    ['Shows nothing that you would still have next week', 0, 24],
    ['Shows something of passing interest only', 25, 44],
    ['Holds some information, without much depth', 45, 64],
    ['Holds something that you could learn from or use', 65, 100],
  ],
  bait: [
    ['Holds back the point to make you look further', 36, 100, 'withholds'],
    ['Oversells with superlatives or big promises', 36, 100, 'oversells'],
    ['Uses loaded words to stir up outrage', 36, 100, 'provokes'],
    ['Presses you to act, share or buy', 36, 100, 'urges'],
    ['Draws you in by making it about you', 36, 100, 'flatters'],
    ['Dangles a numbered list', 36, 100, 'list'],
    ['Leaves a question hanging', 36, 100, 'question'],
    ['Shouts in huge capitals', 36, 100, 'blares'],
    ['Shouts with capitals or loud punctuation', 36, 100, 'shouts', 'punctuation'],
    ['Mostly plain, apart from its capitals', 16, 35, 'blares', 'shouts'],
    ['Asks a question, without much hype', 16, 35, 'question'],
    ['Shows plainly what it is, with no hype or teasing', 0, 15],
    ['Made to catch your interest, without much hype', 16, 35],
    ['Teases or oversells to get a second look', 36, 55],
    ['Built to grab a click or a reaction', 56, 100],
  ],
  cost: [
    ['Heated in tone, and may leave you angry', 21, 100, 'anger'],
    ['On a grim subject that may stay with you', 21, 100, 'distress'],
    ['On a subject that may leave you worried', 21, 100, 'fear'],
    ['Apt to stir envy', 21, 100, 'envy'],
    ['Quick to read, but from a feed built to keep you scrolling', 21, 60, 'post'],
    ['Quick to see, but one meme tends to lead to the next', 21, 60, 'meme'],
    ['Seems to lead to a video, which takes far longer than a look', 21, 60, 'video'],
    ['Quick to take in, calm, and with a natural end', 0, 20],
    ['Takes a little time or focus', 21, 40],
    ['Of a kind that tends to weigh on mood or focus', 41, 60],
    ['Likely to leave you upset, or to be hard to put down', 61, 100],
  ],
};

function eachSignal<T>(valueOf: (signal: Signal) => T): Record<Signal, T> {
  return { value: valueOf('value'), bait: valueOf('bait'), cost: valueOf('cost') };
}

export const IMAGE_REASONS = eachSignal((signal) => REASONS[signal].map(([sentence]) => sentence));

function reasonFor(signal: Signal, level: number, findings: Finding[]): string {
  const agreeing = REASONS[signal].filter(([, from, to]) => level >= from && level <= to);
  const specific = findings.flatMap((found) => agreeing.filter((row) => row.includes(found)));
  // The general sentences come last, and between them cover every level.
  const [sentence = ''] = specific[0] ?? agreeing.at(-1) ?? [];
  return sentence;
}

export function reasonsFor(signals: Signals, findings: Findings): Reasons {
  return eachSignal((signal) => reasonFor(signal, signals[signal], findings[signal]));
}

/** Keeps a language model's picks. Words of its own give way to our sentence for that level. */
export function ownReasonsOnly(signals: Signals, picks: Reasons): Reasons {
  return eachSignal(
    (signal) =>
      IMAGE_REASONS[signal].find((own) => lettersOf(own) === lettersOf(picks[signal])) ??
      reasonFor(signal, signals[signal], []),
  );
}
