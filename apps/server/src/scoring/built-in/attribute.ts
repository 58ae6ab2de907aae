import type { Cause, Hook, Mood, Topic } from './causes';
import { dot, passageFeatures, SCALE } from './learned/features';
import { STOP_WORDS } from './lexicon/function-words';
import type { Match } from './text/phrases';
import { isWord, type Token } from './text/tokens';
import type { Vocabulary } from './text/vocabulary';
import type { Passage, Wording } from './text/wording';

/** The points by which each token of the title and description moved one signal. */
type Influence = (token: Token) => number;

const QUOTED_FROM_POINTS = 3;
const NAMED_FROM_POINTS = 6;

export function measureInfluence({ title, description }: Wording, vocabulary: Vocabulary) {
  const inTitle = new Map(
    title.tokens.map((token) => [token, passageFeatures(title, vocabulary, token)]),
  );
  return (weights: Float32Array): Influence =>
    (token) => {
      const features = inTitle.get(token);
      if (features) return 100 * dot(features, weights);
      return (
        100 * SCALE.description * dot(passageFeatures(description, vocabulary, token), weights)
      );
    };
}

/** Only spaces, or the small words of a shouted phrase. */
const JOINING_GAP = /^ ?(\p{Lu}{1,2} )*$/u;

/** In the order of the matches, with those that overlap or run on joined into one quote. */
export function quotesOf(source: string, matches: Match<unknown>[]): string[] {
  const spans = matches.map(({ tokens }) => {
    const last = tokens.at(-1)!;
    return { from: tokens[0]!.start, to: last.start + last.text.length };
  });
  const joined: typeof spans = [];
  for (const { from, to } of spans.toSorted((a, b) => a.from - b.from)) {
    const open = joined.at(-1);
    if (open && JOINING_GAP.test(source.slice(open.to, from))) open.to = Math.max(open.to, to);
    else joined.push({ from, to });
  }
  const whole = spans.map(({ from }) => joined.find(({ to }) => to > from)!);
  return [...new Set(whole.map(({ from, to }) => source.slice(from, to)))];
}

/** One cause for each topic or mood that is mentioned. The title is quoted before the description. */
export function mentionCauses<Kind extends Topic | Mood>(
  { title, description }: Wording,
  matchesIn: (passage: Passage) => Match<Kind>[],
  influence: Influence,
): Cause<Kind>[] {
  const all = [...matchesIn(title), ...matchesIn(description)];
  return [...new Set(all.map(({ kind }) => kind))].map((kind) => {
    const isOfKind = (match: Match<Kind>) => match.kind === kind;
    const tokens = new Set(all.filter(isOfKind).flatMap((match) => match.tokens));
    const quoted = matchesIn(title).some(isOfKind) ? title : description;
    return {
      kind,
      points: [...tokens].reduce((sum, token) => sum + influence(token), 0),
      quotes: quotesOf(quoted.source, matchesIn(quoted).filter(isOfKind)),
    };
  });
}

function isQuotable(token: Token, source: string): boolean {
  const before = source.slice(Math.max(0, token.start - 2), token.start);
  const after = source.slice(token.start + token.text.length).slice(0, 2);
  const isFragment = /(\S[-./*_]|@)$/.test(before) || /^[-./*_]\S/.test(after);
  return isWord(token) && token.key.length >= 4 && !STOP_WORDS.has(token.key) && !isFragment;
}

/** The title's telling words: one cause for those that raised the signal, one for the rest. */
export function wordingCauses(
  { title }: Wording,
  influence: Influence,
  vocabulary: Vocabulary,
): Cause<'wording'>[] {
  const words = title.tokens
    .filter((token) => vocabulary.isOrdinary(token.key) && isQuotable(token, title.source))
    .map((token) => ({ text: token.text, points: influence(token) }))
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
  return [1, -1].map((direction) => {
    const moving = words.filter(({ points }) => points * direction >= QUOTED_FROM_POINTS);
    return {
      kind: 'wording',
      points: moving.reduce((sum, { points }) => sum + points, 0),
      quotes: [...new Set(moving.map(({ text }) => text))],
    };
  });
}

/** Small words that pull without making a phrase, and so are never quoted. */
const MANNERS: [Hook, RegExp][] = [
  ['withholds', /^(this|these|here|what|why|it|she|he|then|est[aeo]s?|asi|cual(es)?)$/],
  ['flatters', /^(you|your|youre|youll|youve|te|tus?)$/],
];

export function mannerCauses({ title }: Wording, influence: Influence): Cause<Hook>[] {
  return MANNERS.map(([kind, pattern]) => {
    const tokens = title.tokens.filter(({ key }) => pattern.test(key));
    return { kind, points: tokens.reduce((sum, token) => sum + influence(token), 0), quotes: [] };
  }).filter(({ points }) => points >= NAMED_FROM_POINTS);
}
