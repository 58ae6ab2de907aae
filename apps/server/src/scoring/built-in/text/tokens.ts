import { foldForSearch } from '@forelook/contract';

export interface Token {
  kind: 'word' | 'number' | 'emoji' | 'mark';
  /** The form that is looked up: no case, accent, apostrophe or possessive. */
  key: string;
  text: string;
  start: number;
}

const TOKEN =
  /(\d+(?:[.,]\d+)*(?![\p{L}\p{N}]))|([\p{L}\p{N}][\p{L}\p{M}\p{N}\p{Cf}]*(?:['’‘`´]\p{L}+)*)|(\p{Extended_Pictographic})|\.{2,}|[\p{P}\p{Sc}\p{Sm}]/gu;
const LINK = /https?:\/\/\S*[\w/]/gi;
const PLAIN_WORD = /^\w+$/;
const MARK_KEYS: Record<string, string> = {
  '‘': '"',
  '’': '"',
  "'": '"',
  '“': '"',
  '”': '"',
  '«': '"',
  '»': '"',
  '–': '-',
  '—': '-',
  '！': '!',
  '¡': '!',
  '？': '?',
  '¿': '?',
  '؟': '?',
};

function wordKey(text: string): string {
  if (PLAIN_WORD.test(text)) return text.toLowerCase();
  return foldForSearch(text.replace(/['’‘`´](s$)?/gi, ''));
}

/** Numbers differ only by sort: a count, a year or a figure. */
function numberKey(text: string): string {
  if (text.length <= 2) return '10';
  return /^(19|20)\d\d$/.test(text) ? '2000' : '100';
}

export function tokenize(source: string): Token[] {
  const withoutLinks = source.replace(LINK, (link) => ' '.repeat(link.length));
  return Array.from(withoutLinks.matchAll(TOKEN), (match): Token => {
    const [text, number, word, emoji] = match;
    const start = match.index;
    if (word) return { kind: 'word', key: wordKey(text), text, start };
    if (number) return { kind: 'number', key: numberKey(text), text, start };
    if (emoji) return { kind: 'emoji', key: text, text, start };
    const key = text.startsWith('..') ? '…' : (MARK_KEYS[text] ?? text);
    return { kind: 'mark', key, text, start };
  });
}

export const isWord = (token: Token) => token.kind === 'word';
