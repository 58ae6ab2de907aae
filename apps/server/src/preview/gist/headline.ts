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
  asks: boolean;
  asksWhy: boolean;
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

const POINTER = /\b(?:this|the one|one (?:simple|weird|common|small|little))((?: [a-z]+){1,3})/;

export function readHeadline(title: string): Headline {
  const tokens = tokenize(title);
  const plain = foldForSearch(title);
  const pointedAt = (POINTER.exec(plain)?.[1]?.trim().split(' ') ?? []).filter(
    (word) => !STOP_WORDS.has(word),
  );
  return {
    terms: termsOf(title),
    withholds: findPhraseHooks(tokens).some(({ kind, strong }) => strong && kind === 'withholds'),
    isList: findList(tokens).some(({ strong }) => strong),
    asks: /\?|\b(?:why|how|what|secret|truth|reason|this|por que)\b/.test(plain),
    asksWhy: /\b(?:why|reason|por que|razon)\b/.test(plain),
    naming:
      pointedAt.length > 0
        ? new RegExp(
            `^(?:the|that) (?:\\w+ )?(?:${pointedAt.join('|')})(?: in question)?(?: is| was|:)`,
            'i',
          )
        : undefined,
  };
}
