import { ENGLISH_STOP_WORDS, FOREIGN_WORDS, STOP_WORDS } from '../lexicon/function-words';
import type { Token } from './tokens';
import type { Vocabulary } from './vocabulary';

const OTHER_SCRIPT = /[^\p{Script=Latin}\d_]/u;
/** Scripts without spaces pack about a word into two characters. */
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;
const FOREIGN_LETTER = /[^\P{L}a-záéíóúñ]/iu;

/** Above zero, the word speaks for a language that the model has not learned. */
function strangeness({ key, text }: Token, vocabulary: Vocabulary): number {
  if (OTHER_SCRIPT.test(key)) return UNSPACED_SCRIPT.test(key) ? Math.max(2, key.length / 2) : 2;
  if (FOREIGN_WORDS.has(key)) return STOP_WORDS.has(key) ? 0 : 1.5;
  if (FOREIGN_LETTER.test(text.normalize('NFKC'))) return 1.5;
  if (ENGLISH_STOP_WORDS.has(key)) return key.length > 2 ? -1.5 : -0.3;
  if (key.length <= 2 || /\d/.test(key)) return 0;
  // Spanish shares its small words with its neighbours, and names belong to no language.
  if (vocabulary.isOrdinary(key) && !STOP_WORDS.has(key)) return -0.6;
  return vocabulary.has(key) ? -0.15 : 0.55;
}

/** Goes by script and by how many of the words are known, as detectors misread short titles. */
export function isUnlearnedLanguage(words: Token[], vocabulary: Vocabulary): boolean {
  return words.reduce((sum, word) => sum + strangeness(word, vocabulary), 0) > 1.25;
}
