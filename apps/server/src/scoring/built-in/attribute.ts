import type { Cause, Mood, Topic } from './causes';
import { dot, passageFeatures, SCALE } from './learned/features';
import { STOP_WORDS } from './lexicon/function-words';
import type { Match } from './text/phrases';
import { isWord, quote, type Token } from './text/tokens';
import type { Vocabulary } from './text/vocabulary';
import type { Passage, Wording } from './text/wording';

/** The points by which each token of the title and description moved one signal. */
export type Influence = (token: Token) => number;

const QUOTED_FROM_POINTS = 3;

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

/** Keeps the order, widens each match to the longest that overlaps it, and drops repeats. */
export function quotesOf(source: string, matches: Match<unknown>[]): string[] {
  const longestFirst = matches.toSorted((a, b) => b.tokens.length - a.tokens.length);
  const quotes = matches.map((match) => {
    const widest = longestFirst.find(({ tokens }) => tokens.some((t) => match.tokens.includes(t)));
    return quote(source, (widest ?? match).tokens);
  });
  return [...new Set(quotes)];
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
export function wordingCauses({ title }: Wording, influence: Influence): Cause<'wording'>[] {
  const words = title.tokens
    .filter((token) => isQuotable(token, title.source))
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
