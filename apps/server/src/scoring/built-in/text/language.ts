import { FOREIGN_WORDS, STOP_WORDS } from '../lexicon/function-words';
import type { Token } from './tokens';
import type { Vocabulary } from './vocabulary';

const OTHER_SCRIPT = /[^\p{Script=Latin}\d_]/u;
/** Scripts without spaces pack about a word into two characters. */
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;
const FOREIGN_LETTER = /[^\w'’áéíóúñ]/iu;

/** Above zero, the word speaks for a language that the model has not learned. */
function strangeness({ key, text }: Token, vocabulary: Vocabulary): number {
  if (OTHER_SCRIPT.test(key)) return UNSPACED_SCRIPT.test(key) ? Math.max(2, key.length / 2) : 2;
  if (FOREIGN_WORDS.has(key)) return STOP_WORDS.has(key) ? 0 : 1.5;
  if (key.length <= 2 || /\d/.test(key)) return STOP_WORDS.has(key) ? -0.3 : 0;
  if (STOP_WORDS.has(key)) return -1.5;
  if (vocabulary.isOrdinary(key)) return -1;
  if (vocabulary.has(key)) return -0.2;
  return FOREIGN_LETTER.test(text.normalize('NFKC')) ? 1.6 : 0.7;
}

/** Goes by script and by how many of the words are known, as detectors misread short titles. */
export function isUnlearnedLanguage(words: Token[], vocabulary: Vocabulary): boolean {
  return words.reduce((sum, word) => sum + strangeness(word, vocabulary), 0) > 1.5;
}
