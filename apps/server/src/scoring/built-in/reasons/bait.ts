import type { Cause, Hook, Judgement } from '../causes';
import { NOT_JUDGED, sentence, withEvidence } from './phrasing';

const LIVELY_FROM = 16;
const BAIT_FROM = 36;
const MOST_PHRASES = 6;

const CLAIMS: Record<Hook, string> = {
  withholds: 'holds back the point',
  oversells: 'oversells',
  provokes: 'stirs up outrage',
  urges: 'presses you to act',
  flatters: 'makes it about you',
  list: 'dangles a numbered list',
  question: 'leaves a question hanging',
  shouts: 'shouts in capitals',
  punctuation: 'uses loud punctuation',
  emoji: 'grabs the eye with emoji',
};

function hooksOf({ causes }: Judgement): Cause<Hook>[] {
  return causes.bait.filter((cause): cause is Cause<Hook> => cause.kind !== 'wording');
}

function luringWords({ causes }: Judgement): string[] {
  return causes.bait.find(({ kind, points }) => kind === 'wording' && points > 0)?.quotes ?? [];
}

const hasWords = (text: string) => /\p{L}/u.test(text);

function claim({ kind, quotes }: Cause<Hook>, mostQuotes: number): string {
  if (kind === 'withholds' && !quotes.some(hasWords)) return 'trails off before the point';
  const shown = kind === 'emoji' ? quotes : quotes.filter(hasWords);
  return withEvidence(CLAIMS[kind], shown, mostQuotes);
}

function lightTouch({ kind, quotes }: Cause<Hook>, mostQuotes: number): string {
  if (kind === 'question') return 'asks a question, without much hype';
  if (kind === 'emoji') return 'mostly plain, apart from emoji';
  if (kind === 'shouts') return withEvidence('mostly plain, apart from capitals', quotes, 1);
  if (!quotes.some(hasWords)) return 'mostly plain, apart from its punctuation';
  return withEvidence('mostly plain, with a light hook', quotes.filter(hasWords), mostQuotes);
}

function describe(judgement: Judgement, mostQuotes: number): string {
  const { bait, wordingJudged } = judgement;
  const hooks = hooksOf(judgement).slice(0, 2);
  const [strongest] = hooks;
  if (strongest && bait < BAIT_FROM) return lightTouch(strongest, mostQuotes);
  if (strongest) return hooks.map((hook) => claim(hook, mostQuotes)).join(' and ');
  if (!wordingJudged) return 'no shouting, loud punctuation or emoji';
  if (bait < LIVELY_FROM) return 'says plainly what it is, with no hype or teasing';
  if (bait < BAIT_FROM) return 'worded to catch your interest, but with no hype words or shouting';
  return withEvidence(
    'worded like titles that fish for clicks',
    luringWords(judgement),
    mostQuotes,
  );
}

export function baitReason(judgement: Judgement): string {
  const caveat = judgement.wordingJudged ? '' : `. ${NOT_JUDGED}`;
  return sentence((mostQuotes) => describe(judgement, mostQuotes) + caveat);
}

export function baitPhrasesOf(judgement: Judgement): string[] {
  if (judgement.bait < BAIT_FROM) return [];
  const hooked = [...new Set(hooksOf(judgement).flatMap(({ quotes }) => quotes))];
  const phrases = hooked.length > 0 ? hooked : luringWords(judgement).slice(0, 2);
  return phrases
    .filter((phrase) => !phrases.some((other) => other !== phrase && other.includes(phrase)))
    .slice(0, MOST_PHRASES);
}
