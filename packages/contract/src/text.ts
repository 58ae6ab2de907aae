/** Length as both sides count it: an emoji outside the basic plane is one character. */
export function codePointLength(text: string): number {
  return Array.from(text).length;
}

/** Cuts text to `max` UTF-16 units, the ellipsis included, without splitting a character. */
export function truncate(text: string, max: number): string {
  if (text.length <= max) return text;
  const kept = text.slice(0, max - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${kept.trimEnd()}…`;
}

/** The form in which titles and search words are compared, on the server and on the phone. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđς‘’“”]/g, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cf}]/gu, '')
    .trim();
}

/** A title matches a search when it holds every one of these words, in any order. */
export function searchWords(query = ''): string[] {
  return foldForSearch(query).split(' ').filter(Boolean);
}

/** Characters that Unicode does not decompose, but that people type plainly. */
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
