import type { Cause, Hook, Judgement } from '../causes';
import { oneLine, withEvidence } from './phrasing';

const PLAIN_UP_TO = 15;
const BAIT_FROM = 36;
/** A mark or emoji that accounts for less of Bait than this is not the main reason for it. */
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
  punctuation: 'uses loud punctuation',
  emoji: 'hypes with emoji',
};

const wordsOf = ({ quotes }: Cause<Hook>) => quotes.filter((text) => /\p{L}/u.test(text));

/** A hook with words to quote tells a reader more, so it counts double. */
function hooksOf({ causes }: Judgement): Cause<Hook>[] {
  const hooks = causes.bait.filter((cause): cause is Cause<Hook> => cause.kind !== 'wording');
  const weightOf = (hook: Cause<Hook>) => hook.points * (wordsOf(hook).length > 0 ? 2 : 1);
  return hooks.sort((a, b) => weightOf(b) - weightOf(a));
}

/** One word alone is as likely to be chance. */
function luringWords({ causes }: Judgement): string[] {
  const cause = causes.bait.find(({ kind, points }) => kind === 'wording' && points > 0);
  return cause && cause.quotes.length > 1 ? cause.quotes : [];
}

function claimOf(hook: Cause<Hook>): string {
  if (hook.kind !== 'withholds' || wordsOf(hook).length > 0) return CLAIMS[hook.kind];
  return hook.quotes.length > 0 ? 'trails off before the point' : 'hints at more than it tells';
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
  if (hook?.quotes.length && bait < BAIT_FROM) return lightTouch(hook);
  if (hook && bait >= BAIT_FROM) {
    const isMain = !wordingJudged || wordsOf(hook).length > 0 || hook.points >= MAIN_SHARE * bait;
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
