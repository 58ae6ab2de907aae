import { MAX_TITLE_LENGTH } from '@forelook/contract';
import type { Preview } from '../../../preview/preview';
import type { Mood, Topic } from '../causes';
import { EVERYDAY_TOPICS } from '../lexicon/everyday-topics';
import { LASTING_TOPICS } from '../lexicon/lasting-topics';
import { MOODS } from '../lexicon/moods';
import { PASSING_TOPICS } from '../lexicon/passing-topics';
import { findList, findPhraseHooks, findShouts, findSymbolHooks, type HookMatch } from './hooks';
import { isUnlearnedLanguage } from './language';
import { createPhraseFinder, type Match } from './phrases';
import { isWord, tokenize, type Token } from './tokens';
import type { Vocabulary } from './vocabulary';

export interface Passage {
  source: string;
  tokens: Token[];
  topics: Match<Topic>[];
  moods: Match<Mood>[];
}

export interface Wording {
  /** The title with its hooks taken out, so that adding one leaves this just as it was. */
  title: Passage;
  description: Passage;
  hooks: HookMatch[];
  /** In a language that the model has not learned, both passages are left empty. */
  unlearned: boolean;
}

export const TOPICS = [...LASTING_TOPICS, ...EVERYDAY_TOPICS, ...PASSING_TOPICS];
export const findTopics = createPhraseFinder(TOPICS);
export const findMoods = createPhraseFinder(MOODS);

/** As much of a description as the training rows hold. */
const DESCRIPTION_LENGTH = 160;
/** A title with fewer words is too short to tell its language alone. */
const TELLING_WORDS = 12;

/** A text this long with an ellipsis was most likely cut to fit, and is not teasing. */
const CUT_FROM_WORDS = 20;

function passage(source: string, tokens: Token[]): Passage {
  return { source, tokens, topics: findTopics(tokens), moods: findMoods(tokens) };
}

function trimMarks(tokens: Token[]): Token[] {
  const isContent = (token: Token) => token.kind !== 'mark';
  return tokens.slice(tokens.findIndex(isContent), tokens.findLastIndex(isContent) + 1);
}

function openingOf(text: string): Token[] {
  const tokens = tokenize(text.slice(0, 2 * DESCRIPTION_LENGTH));
  return tokens.filter(({ start }) => start < DESCRIPTION_LENGTH);
}

/** What is left to go on when the words cannot be read: capitals, punctuation and emoji. */
export function withoutWords({ title, hooks }: Wording): Wording {
  return {
    title: passage(title.source, []),
    description: passage('', []),
    hooks: hooks.filter(({ kind, tokens }) => kind === 'shouts' || !tokens.some(isWord)),
    unlearned: true,
  };
}

export function readWording(preview: Preview, vocabulary: Vocabulary): Wording {
  const tokens = tokenize(preview.title.slice(0, 2 * MAX_TITLE_LENGTH));
  const lures = [...findPhraseHooks(tokens), ...findSymbolHooks(tokens)];
  const taken = new Set(lures.flatMap((hook) => hook.tokens));
  const plain = trimMarks(tokens.filter((token) => !taken.has(token)));
  const words = plain.filter(isWord);
  const meant = lures.filter(
    (hook) => words.length < CUT_FROM_WORDS || hook.tokens[0]?.key !== '…',
  );
  const summary = (preview.description?.trim() || preview.text) ?? '';
  const opening = openingOf(summary);

  const wording = {
    title: passage(preview.title, plain),
    description: passage(summary, opening),
    hooks: [...meant, ...findShouts(tokens, vocabulary), ...findList(plain)],
    unlearned: false,
  };
  const sample = words.length >= TELLING_WORDS ? words : [...words, ...opening.filter(isWord)];
  return isUnlearnedLanguage(sample, vocabulary) ? withoutWords(wording) : wording;
}
