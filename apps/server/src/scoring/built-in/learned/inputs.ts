import { SIGNALS, type Signal } from '@forelook/contract';
import type { Preview } from '../../../preview/preview';
import { exactMinutesOf, isWatched } from '../length';
import { ENGLISH_STOP_WORDS, STOP_WORDS } from '../lexicon/function-words';
import { MOODS } from '../lexicon/moods';
import { SITE_KINDS, siteKindOf } from '../lexicon/sites';
import { feedShare } from '../measured/focus';
import { likelyMinutes, timeShare } from '../measured/time';
import { combine } from '../shares';
import { isWord } from '../text/tokens';
import type { Vocabulary } from '../text/vocabulary';
import { TOPICS, type Passage, type Wording } from '../text/wording';
import {
  dot,
  formatFeatures,
  formatOf,
  meaningOf,
  passageFeatures,
  SCALE,
  scaled,
  siteFeatures,
  type Features,
} from './features';
import { allHookFeatures, HOOKS, pullsOf } from './pull';
import { CHANNELS, type Channel, type Weights } from './weights';

/** All that can be worked out from an item before any weight is applied. */
export interface Evidence {
  preview: Preview;
  wording: Wording;
  features: Record<'format' | 'site' | 'title' | 'description' | 'hooks', Features>;
  outline: number[];
  /** The share of Cost that length and the surrounding feed account for. */
  burden: number;
}

/** A signal is `floor`, plus a share of the room above it: `guess` as the network corrects it. */
export interface Question {
  inputs: number[];
  guess: number;
  floor: number;
}

/** Word vectors start with the axes along which titles differ most. More of them only add noise. */
const MAIN_AXES = 8;
const FORMATS = ['article', 'video', 'short', 'social'];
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
    ...FORMATS.map((kind) => Number(kind === formatOf(preview))),
    ...SITE_KINDS.map((kind) => Number(kind === site)),
    ...SUBJECTS.map((kind) => (inTitle.has(kind) ? 1 : 0.4 * Number(inDescription.has(kind)))),
    Number(wording.unlearned),
    wording.unlearned ? 0 : Math.log((words.length + 1) / 10),
    shareOf((key) => ENGLISH_STOP_WORDS.has(key)),
    shareOf((key) => STOP_WORDS.has(key) && !ENGLISH_STOP_WORDS.has(key)),
    shareOf((key) => !vocabulary.isOrdinary(key)),
    shareOf((key) => !vocabulary.has(key)),
    shareOf((key) => key.length >= 9),
    ...[/^(i|im|my|me)$/, /^your?$/, /^(this|these)$/, /^#$/, /^"$/, /^[|-]$/, /^\d/].map(has),
    ...meaningOf(
      words.filter(({ key }) => !STOP_WORDS.has(key)),
      vocabulary,
    )
      .slice(0, MAIN_AXES)
      .map((amount) => 0.4 * amount),
  ];
}

export function gatherEvidence(
  preview: Preview,
  wording: Wording,
  vocabulary: Vocabulary,
): Evidence {
  return {
    preview,
    wording,
    features: {
      format: formatFeatures(preview),
      site: siteFeatures(preview.host),
      title: passageFeatures(wording.title, vocabulary),
      description: scaled(passageFeatures(wording.description, vocabulary), SCALE.description),
      hooks: allHookFeatures(wording.hooks),
    },
    outline: outlineOf(preview, wording, vocabulary),
    burden: combine([timeShare(likelyMinutes(preview, wording)), feedShare(preview)]),
  };
}

/** Word counts are left out: so few training rows have one that it would betray their source. */
function runningTime(preview: Preview): number[] {
  const minutes = isWatched(preview) ? exactMinutesOf(preview) : null;
  return [1, 3.5, 10, 25, 70].map((typical) =>
    minutes ? Math.max(0, 1 - Math.abs(Math.log(Math.min(minutes, 70) / typical))) : 0,
  );
}

/** Brings shares of a scale to about the size of the inputs that are 0 or 1. */
const amplified = (shares: number[]) => shares.map((share) => 4 * share);

/** Bait's network never sees a hook, and Cost's never sees a length: those only raise the floor. */
export function poseQuestions(
  { preview, wording, features, outline, burden }: Evidence,
  linear: Weights['linear'],
): Record<Signal, Question> {
  const { format, site, title, description, hooks } = features;
  const plain = (name: Channel) =>
    [format, site, title, description].reduce((sum, part) => sum + dot(part, linear[name]), 0);
  const whole = (name: Channel) => plain(name) + dot(hooks, linear[name]);
  const pulls = pullsOf(wording.hooks, linear.bait);

  const unhooked = [
    1,
    ...outline,
    ...amplified([
      ...CHANNELS.map((name) => plain(name) - 0.3),
      ...[site, title].flatMap((part) => SIGNALS.map((name) => dot(part, linear[name]))),
    ]),
  ];
  const hooked = [
    ...unhooked,
    ...amplified([
      ...CHANNELS.map((name) => dot(hooks, linear[name])),
      ...HOOKS.map((kind) => pulls.find((pull) => pull.kind === kind)?.share ?? 0),
    ]),
  ];
  const timed = runningTime(preview);
  const pull = combine(pulls.map(({ share }) => share));
  return {
    value: { inputs: [...hooked, ...timed], guess: whole('value'), floor: 0 },
    bait: { inputs: [...unhooked, ...timed], guess: plain('bait'), floor: pull },
    cost: { inputs: hooked, guess: whole('cost'), floor: burden },
  };
}
