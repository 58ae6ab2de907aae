import { MAX_REASON_LENGTH, truncate } from '@forelook/contract';

const LONGEST_QUOTE = 40;

export const NOT_JUDGED = 'The wording was not judged';

/** Up to `most` whole quotes, in quotation marks. Long ones are left out, never cut. */
export function quoted(quotes: string[], most = 2): string {
  const tidy = quotes
    .map((text) => text.replace(/\s+/g, ' '))
    .filter((text) => text.length <= LONGEST_QUOTE);
  const lower = tidy.map((text) => text.toLowerCase());
  return tidy
    .filter((text, at) => lower.indexOf(text.toLowerCase()) === at)
    .slice(0, most)
    .map((text) => `“${text}”`)
    .join(', ');
}

export function withEvidence(claim: string, quotes: string[], most?: number): string {
  const evidence = quoted(quotes, most);
  return evidence ? `${claim} (${evidence})` : claim;
}

/** Words the reason with two quotes a claim, then one, then none, until it fits. */
export function sentence(word: (mostQuotes: number) => string): string {
  const drafts = [2, 1, 0].map(word).map((text) => `${text[0]?.toUpperCase()}${text.slice(1)}.`);
  return (
    drafts.find((draft) => draft.length <= MAX_REASON_LENGTH) ??
    truncate(drafts.at(-1)!, MAX_REASON_LENGTH)
  );
}
