import { foldForSearch, MAX_REASON_LENGTH, truncate } from '@forelook/contract';
import type { Judgement } from '../causes';
import { STOP_WORDS } from '../lexicon/function-words';

/** About what fits on a line of a phone. */
const LINE_LENGTH = 64;
const LONGEST_QUOTE = 40;

/** Up to `most` whole quotes, in quotation marks. Long ones are left out, never cut. */
function quoted(quotes: string[], most: number): string {
  const tidy = quotes
    .map((text) => text.replace(/\s+/g, ' '))
    .filter((text) => text.length <= LONGEST_QUOTE);
  const stems = tidy.map((text) => text.toLowerCase().replace(/s$/, ''));
  return tidy
    .filter((_, at) => stems.indexOf(stems[at]!) === at)
    .slice(0, most)
    .map((text) => `“${text}”`)
    .join(', ');
}

/** “The science of” says its subject as “science”, and “How to” has none to quote. */
export function keyWords(quotes: string[]): string[] {
  const isTelling = (word: string) => !STOP_WORDS.has(foldForSearch(word).replace("'", ''));
  return quotes
    .map((text) => text.split(/\s+/))
    .map((words) => words.slice(words.findIndex(isTelling), words.findLastIndex(isTelling) + 1))
    .map((words) => words.join(' '))
    .filter(Boolean);
}

/** The claim with two quotes, then with one. */
export function withEvidence(claim: string, quotes: string[]): string[] {
  return [2, 1].map((most) => [claim, quoted(quotes, most)].filter(Boolean).join(': '));
}

/** The first draft that fits on a line, or else the last. */
export function oneLine(drafts: string[], { wordingJudged }: Judgement): string {
  const lines = drafts.map((draft) => (wordingJudged ? draft : `${draft}; wording not judged`));
  const text = lines.find((line) => line.length <= LINE_LENGTH) ?? lines.at(-1) ?? '';
  return truncate(text.charAt(0).toUpperCase() + text.slice(1), MAX_REASON_LENGTH);
}
