import { MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH, truncate } from '@forelook/contract';
import type { Preview } from './preview';

const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_TEXT_LENGTH = 60_000;

const UNPRINTABLE = /[^\P{Cc}\s]|[\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/gu;

/** One line that is safe to store and show. Whatever lies past `max` is not looked at. */
export function cleanLine(text: string | undefined, max = 2 * MAX_DESCRIPTION_LENGTH): string {
  if (!text) return '';
  return text
    .trim()
    .slice(0, max)
    .replace(UNPRINTABLE, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** Only the letters and digits, for comparing text that is punctuated or accented differently. */
export function lettersOf(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** In scripts written without spaces, the share of a word that one character stands for. */
function unspacedShare(code: number): number {
  if (code < 0x0e00) return 0;
  const isThaiOrLao = code < 0x0f00;
  if (isThaiOrLao) return 0.2;
  const isKanaOrHan = (code >= 0x3040 && code < 0x3100) || (code >= 0x3400 && code < 0xa000);
  return isKanaOrHan ? 0.5 : 0;
}

/** Counts runs between spaces. Two Chinese or Japanese characters are one word. */
export function countWords(text: string): number {
  let words = 0;
  let inWord = false;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const isSpace = code <= 0x20 || code === 0xa0 || code === 0x3000;
    if (!isSpace) words += unspacedShare(code) || (inWord ? 0 : 1);
    inWord = !isSpace;
  }
  return Math.ceil(words);
}

/** Cuts each field to the size that is stored and scored, and drops the empty ones. */
export function withinLimits(preview: Preview): Preview {
  const cut = (text: string | undefined, max: number) => (text ? truncate(text, max) : undefined);
  const description = preview.description === preview.title ? undefined : preview.description;
  return {
    ...preview,
    title: truncate(preview.title, MAX_TITLE_LENGTH),
    // A long post does not fit in a title, so the whole of it goes here.
    description: cut(
      preview.title.length > MAX_TITLE_LENGTH ? preview.title : description,
      MAX_DESCRIPTION_LENGTH,
    ),
    author: cut(preview.author, MAX_AUTHOR_LENGTH),
    text: cut(preview.text, MAX_TEXT_LENGTH),
  };
}
