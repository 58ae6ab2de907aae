import type { Cause, Hook, Judgement } from '../causes';
import { oneLine, withEvidence } from './phrasing';

const PLAIN_UP_TO = 15;
const BAIT_FROM = 36;
/** A hook that accounts for less of Bait than this is not the main reason for it. */
const MAIN_SHARE = 0.2;
const MOST_PHRASES = 6;

const CLAIMS: Record<Hook, string> = {
  withholds: 'holds back the point',
  oversells: 'oversells',
  provokes: 'stirs up outrage',
  urges: 'plays on urgency',
  flatters: 'makes it about you',
  list: 'teases with a numbered list',
  question: 'leaves a question hanging',
  shouts: 'shouts in capitals',
  punctuation: 'shouts with exclamation marks',
  emoji: 'hypes with emoji',
};

function hooksOf({ causes }: Judgement): Cause<Hook>[] {
  return causes.bait.filter((cause): cause is Cause<Hook> => cause.kind !== 'wording');
}

function luringWords({ causes }: Judgement): string[] {
  return causes.bait.find(({ kind, points }) => kind === 'wording' && points > 0)?.quotes ?? [];
}

const wordsOf = ({ quotes }: Cause<Hook>) => quotes.filter((text) => /\p{L}/u.test(text));

function claimOf(hook: Cause<Hook>): string {
  const trailsOff = hook.kind === 'withholds' && wordsOf(hook).length === 0;
  return trailsOff ? 'trails off before the point' : CLAIMS[hook.kind];
}

function lightTouch(hook: Cause<Hook>): string[] {
  if (hook.kind === 'question') return ['asks a question, without much hype'];
  if (hook.kind === 'emoji') return ['mostly plain, apart from emoji'];
  if (hook.kind === 'shouts') return ['mostly plain, apart from capitals'];
  if (wordsOf(hook).length === 0) return ['mostly plain, apart from its punctuation'];
  return withEvidence('only a light hook', wordsOf(hook));
}

function drafts(judgement: Judgement): string[] {
  const { bait, wordingJudged } = judgement;
  const [hook] = hooksOf(judgement);
  if (hook && bait < BAIT_FROM) return lightTouch(hook);
  if (hook) {
    const isMain = !wordingJudged || hook.points >= MAIN_SHARE * bait;
    const claim = isMain ? claimOf(hook) : `worded to pull, and ${claimOf(hook)}`;
    return withEvidence(claim, wordsOf(hook));
  }
  if (!wordingJudged) return ['no shouting or emoji'];
  if (bait <= PLAIN_UP_TO) return ['says plainly what it is'];
  if (bait < BAIT_FROM) return ['little pull, with no hype words or shouting'];
  return withEvidence('worded to pull you in', luringWords(judgement));
}

export function baitReason(judgement: Judgement): string {
  return oneLine(drafts(judgement), judgement);
}

export function baitPhrasesOf(judgement: Judgement): string[] {
  if (judgement.bait < BAIT_FROM) return [];
  const hooked = [...new Set(hooksOf(judgement).flatMap(({ quotes }) => quotes))];
  const phrases = hooked.length > 0 ? hooked : luringWords(judgement).slice(0, 2);
  return phrases
    .filter((phrase) => !phrases.some((other) => other !== phrase && other.includes(phrase)))
    .slice(0, MOST_PHRASES);
}
