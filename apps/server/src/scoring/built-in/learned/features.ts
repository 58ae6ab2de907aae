import type { SourceType } from '@forelook/contract';
import type { Preview } from '../../../preview/preview';
import type { Topic } from '../causes';
import { STOP_WORDS } from '../lexicon/function-words';
import { domainsOf, siteKindOf } from '../lexicon/sites';
import type { HookMatch } from '../text/hooks';
import { isWord, type Token } from '../text/tokens';
import { VECTOR_SIZE, VECTOR_STEPS, type Vocabulary } from '../text/vocabulary';
import type { Passage } from '../text/wording';

/** A sparse vector: `amounts[i]` belongs at `slots[i]`. */
export interface Features {
  slots: number[];
  amounts: number[];
}

const HASHED_SLOTS = 2 ** 17;
export const SLOTS = HASHED_SLOTS + VECTOR_SIZE;

/** How freely each family of features may move a prediction. Chosen by cross-validation. */
export const SCALE = {
  constant: 2,
  word: 0.7,
  pair: 0.6,
  letters: 0.22,
  meaning: 0.14,
  edge: 0.3,
  topic: 0.3,
  description: 0.35,
  format: 0.5,
  domain: 0.25,
  site: 0.5,
  siteLetters: 0.18,
  hookKind: 0.5,
  hook: 0.3,
};

function slotOf(name: string, from = 0, to = name.length): number {
  let hash = 0x811c9dc5;
  for (let at = from; at < to; at++) hash = Math.imul(hash ^ name.charCodeAt(at), 0x01000193);
  return (hash ^ (hash >>> 17)) & (HASHED_SLOTS - 1);
}

function add(features: Features, slot: number, amount: number): void {
  features.slots.push(slot);
  features.amounts.push(amount);
}

function addSpelling(features: Features, word: string, amount: number): void {
  const spelling = `<${word.slice(0, 30)}>`;
  for (let from = 0; from + 4 <= spelling.length; from++) {
    add(features, slotOf(spelling, from, from + 4), amount);
  }
}

function named(amounts: [name: string, amount: number][]): Features {
  return { slots: amounts.map(([name]) => slotOf(name)), amounts: amounts.map((pair) => pair[1]) };
}

/** Training has no rows for screenshots or files: one reads like a post, the other an article. */
export function formatOf({ sourceType }: Preview): SourceType {
  if (sourceType === 'image') return 'social';
  return sourceType === 'other' ? 'article' : sourceType;
}

/** The mean word vector, shrunk for few words. `among` counts the words of the whole passage. */
export function meaningOf(tokens: Token[], vocabulary: Vocabulary, among = tokens): number[] {
  const weightOf = ({ key }: Token) => (STOP_WORDS.has(key) ? 0.4 : 1);
  const total = among.filter(isWord).reduce((sum, token) => sum + weightOf(token), 1.5);
  const meaning = new Array<number>(VECTOR_SIZE).fill(0);
  for (const token of tokens) {
    const vector = vocabulary.vectorOf(token.key);
    if (!vector) continue;
    const share = weightOf(token) / total / VECTOR_STEPS;
    for (let at = 0; at < VECTOR_SIZE; at++) meaning[at]! += share * vector[at]!;
  }
  return meaning;
}

/** A passage's features. With `only`, just that token's share of them: the shares sum to the whole. */
export function passageFeatures(passage: Passage, vocabulary: Vocabulary, only?: Token): Features {
  const { tokens } = passage;
  const features: Features = { slots: [], amounts: [] };
  const each = 1 / Math.sqrt(tokens.length + 4);
  tokens.forEach((token, at) => {
    if (only && token !== only) return;
    const { key } = token;
    add(features, slotOf(`word ${key}`), each * SCALE.word);
    if (at === 0) add(features, slotOf(`first ${key}`), SCALE.edge);
    else add(features, slotOf(`pair ${tokens[at - 1]!.key} ${key}`), each * SCALE.pair);
    if (isWord(token)) addSpelling(features, key, each * SCALE.letters);
  });

  const matches = [...passage.topics, ...passage.moods];
  for (const { kind, tokens: matched } of matches) {
    if (only && !matched.includes(only)) continue;
    const repeats = matches.filter((other) => other.kind === kind).length;
    const share = only ? 1 / matched.length : 1;
    add(features, slotOf(`about ${kind}`), (share * SCALE.topic) / Math.sqrt(repeats));
  }

  meaningOf(only ? [only] : tokens, vocabulary, tokens).forEach((amount, at) => {
    if (amount) add(features, HASHED_SLOTS + at, amount * SCALE.meaning);
  });
  return features;
}

export function topicFeatures(topic: Topic): Features {
  return named([[`about ${topic}`, SCALE.topic]]);
}

export function siteFeatures(host = ''): Features {
  const domains = domainsOf(host).filter((domain) => domain !== 'com');
  const features = named(domains.map((domain) => [`domain ${domain}`, SCALE.domain]));
  const kind = siteKindOf(host);
  if (kind) add(features, slotOf(`site ${kind}`), SCALE.site);
  // Capitals keep the pieces of a site's name apart from those of a title's words.
  addSpelling(features, host.replace(/\.[^.]*$/, '').toUpperCase(), SCALE.siteLetters);
  return features;
}

export function hookFeatures({ kind, strong, tokens }: HookMatch): Features {
  const phrase = kind === 'list' ? tokens.slice(-1) : tokens;
  return named([
    [`hook ${kind} ${strong}`, SCALE.hookKind],
    [`hook ${kind} ${phrase.map(({ key }) => key).join(' ')}`, SCALE.hook],
  ]);
}

export function scaled({ slots, amounts }: Features, scale: number): Features {
  return { slots, amounts: amounts.map((amount) => amount * scale) };
}

export function joined(parts: Features[]): Features {
  const none: number[] = [];
  return {
    slots: none.concat(...parts.map(({ slots }) => slots)),
    amounts: none.concat(...parts.map(({ amounts }) => amounts)),
  };
}

export function formatFeatures(preview: Preview): Features {
  return named([
    ['constant', SCALE.constant],
    [`format ${formatOf(preview)}`, SCALE.format],
  ]);
}

export function dot({ slots, amounts }: Features, weights: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < slots.length; at++) sum += amounts[at]! * weights[slots[at]!]!;
  return sum;
}
