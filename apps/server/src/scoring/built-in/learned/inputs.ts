import type { Signal } from '@forelook/contract';
import type { Preview } from '../../../preview/preview';
import { exactMinutesOf, isWatched } from '../length';
import { STOP_WORDS } from '../lexicon/function-words';
import { MOODS } from '../lexicon/moods';
import { SITE_KINDS, siteKindOf } from '../lexicon/sites';
import { feedShare } from '../measured/focus';
import { likelyMinutes, timeShare } from '../measured/time';
import { combine } from '../shares';
import { isWord } from '../text/tokens';
import type { Vocabulary } from '../text/vocabulary';
import { TOPICS, type Passage, type Wording } from '../text/wording';
import { dot, formatOf, meaningOf, plainFeatures, type Features } from './features';
import { allHookFeatures, HOOKS, pullsOf } from './pull';
import { CHANNELS, type Weights } from './weights';

/** All that can be worked out from an item before any weight is applied. */
export interface Evidence {
  preview: Preview;
  wording: Wording;
  plain: Features;
  hooks: Features;
  outline: number[];
}

/** A signal is `floor`, plus the network's share of the room that is left above it. */
export interface Question {
  inputs: Float32Array;
  floor: number;
}

const SUBJECTS = [...TOPICS, ...MOODS].map(([kind]) => kind);

function mentions({ topics, moods }: Passage): Set<string> {
  return new Set([...topics, ...moods].map(({ kind }) => kind));
}

function outlineOf(preview: Preview, wording: Wording, vocabulary: Vocabulary): number[] {
  const { tokens } = wording.title;
  const words = tokens.filter(isWord);
  const shareOf = (test: (key: string) => boolean) =>
    (2 * words.filter(({ key }) => test(key)).length) / (words.length + 1);
  const has = (pattern: RegExp) => Number(tokens.some(({ key }) => pattern.test(key)));
  const site = siteKindOf(preview.host ?? '');
  const [inTitle, inDescription] = [mentions(wording.title), mentions(wording.description)];
  return [
    ...['article', 'video', 'short', 'social'].map((kind) => Number(kind === formatOf(preview))),
    ...SITE_KINDS.map((kind) => Number(kind === site)),
    ...SUBJECTS.map((kind) => (inTitle.has(kind) ? 1 : 0.4 * Number(inDescription.has(kind)))),
    Number(wording.unlearned),
    wording.unlearned ? 0 : Math.log((words.length + 1) / 10),
    shareOf((key) => STOP_WORDS.has(key)),
    shareOf((key) => !vocabulary.isOrdinary(key)),
    shareOf((key) => !vocabulary.has(key)),
    shareOf((key) => key.length >= 9),
    ...[/^(i|im|my|me)$/, /^your?$/, /^(this|these)$/, /^#$/, /^"$/, /^[|-]$/, /^\d/].map(has),
    ...meaningOf(tokens, vocabulary),
  ];
}

export function gatherEvidence(preview: Preview, wording: Wording, vocabulary: Vocabulary) {
  return {
    preview,
    wording,
    plain: plainFeatures(preview, wording, vocabulary),
    hooks: allHookFeatures(wording.hooks),
    outline: outlineOf(preview, wording, vocabulary),
  } satisfies Evidence;
}

/** Word counts are left out: so few training rows have one that it would betray their source. */
function runningTime(preview: Preview): number[] {
  const minutes = isWatched(preview) ? exactMinutesOf(preview) : null;
  return [1, 3.5, 10, 25, 70].map((typical) =>
    minutes ? Math.max(0, 1 - Math.abs(Math.log(Math.min(minutes, 70) / typical))) : 0,
  );
}

/** Bait's network never sees a hook, and Cost's never sees a length: those only raise the floor. */
export function poseQuestions(
  { preview, wording, plain, hooks, outline }: Evidence,
  linear: Weights['linear'],
): Record<Signal, Question> {
  const pulls = pullsOf(wording.hooks, linear.bait);
  const shared = [1, ...CHANNELS.map((name) => 4 * (dot(plain, linear[name]) - 0.3)), ...outline];
  const hooked = [
    ...shared,
    ...CHANNELS.map((name) => 4 * dot(hooks, linear[name])),
    ...HOOKS.map((kind) => 4 * (pulls.find((pull) => pull.kind === kind)?.share ?? 0)),
  ];
  return {
    value: { inputs: new Float32Array([...hooked, ...runningTime(preview)]), floor: 0 },
    bait: { inputs: new Float32Array(shared), floor: combine(pulls.map(({ share }) => share)) },
    cost: {
      inputs: new Float32Array(hooked),
      floor: combine([timeShare(likelyMinutes(preview, wording)), feedShare(preview)]),
    },
  };
}
