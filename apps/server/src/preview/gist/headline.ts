import { foldForSearch } from '@forelook/contract';
import { FOREIGN_WORDS, STOP_WORDS } from '../../scoring/built-in/lexicon/function-words';
import { findList, findPhraseHooks } from '../../scoring/built-in/text/hooks';
import { tokenize } from '../../scoring/built-in/text/tokens';

/** What a headline leaves its reader wanting to know. */
export interface Headline {
  terms: Set<string>;
  /** It holds its point back, so the page's opening is likely to be more teasing. */
  withholds: boolean;
  /** It promises a list, which no two sentences can stand for. */
  isList: boolean;
  /** It leaves a question open, in so many words or by teasing. */
  asks: boolean;
  asksWhy: boolean;
  /** It says that something is not so. A quotation that denies nothing may say the opposite. */
  denies: boolean;
  /** Finds the sentence that names what the headline only points at: "this fruit", "one habit". */
  naming?: RegExp;
}

const STEM_LENGTH = 5;
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Katakana}\p{sc=Hangul}`;
/** A word or a number. Where words are not spaced, or take endings in syllables, two characters. */
const TERM = new RegExp(
  String.raw`[${UNSPACED}]{2}|(?:(?![${UNSPACED}\p{sc=Hiragana}])[\p{L}\p{M}]){3,}|\d+`,
  'gu',
);

/** The stems of the words that carry a text's meaning. */
export function termsOf(text: string): Set<string> {
  const words = foldForSearch(text).match(TERM) ?? [];
  return new Set(
    words
      .filter((word) => !STOP_WORDS.has(word) && !FOREIGN_WORDS.has(word))
      .map((word) => word.replace(/(?<=...)(?:ing|e[sd]?|s)$/, '').slice(0, STEM_LENGTH)),
  );
}

const POINTER =
  /\b(?:this|the one|one (?:simple|weird|common|small|little)) ([a-z]+(?: [a-z]+){0,2})/;

export function readHeadline(title: string): Headline {
  const tokens = tokenize(title);
  const plain = foldForSearch(title);
  const gaps = findPhraseHooks(tokens).filter(({ kind }) => kind === 'withholds');
  const naming = namingOf(plain);
  return {
    terms: termsOf(title),
    withholds: gaps.some(({ strong }) => strong),
    isList: findList(tokens).some(({ strong }) => strong),
    asks: gaps.length > 0 || naming !== undefined || /\?|\b(?:why|what)\b/.test(plain),
    asksWhy: /\b(?:why|reason|por que|razon)\b/.test(plain),
    denies: gaps.length === 0 && /(?:\bnot|n't)\b/.test(plain),
    naming,
  };
}

function namingOf(title: string): RegExp | undefined {
  const words = POINTER.exec(title)?.[1]?.split(' ') ?? [];
  const nouns = words.filter((word) => !STOP_WORDS.has(word)).join('|');
  if (!nouns) return undefined;
  return new RegExp(
    String.raw`^(?:the|that) (?:\w+ ){0,2}(?:${nouns})(?:[:?]|(?: in question| that .+?)? (?:is|was)\b)`,
    'i',
  );
}
