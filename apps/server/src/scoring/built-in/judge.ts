import { clampSignal, type Signal } from '@forelook/contract';
import type { Preview } from '../../preview/preview';
import {
  mannerCauses,
  measureInfluence,
  mentionCauses,
  quotesOf,
  wordingCauses,
} from './attribute';
import type { Cause, CauseKinds, Judgement } from './causes';
import { answer, spreadOut } from './learned/answer';
import { dot, siteFeatures, topicFeatures } from './learned/features';
import { gatherEvidence, poseQuestions } from './learned/inputs';
import { allHookFeatures, pullsOf } from './learned/pull';
import { shippedWeights, type Weights } from './learned/weights';
import { bareValue } from './measured/bare';
import { readBody } from './measured/body';
import { declaredValue } from './measured/declared';
import { feedShare, pageDistractions } from './measured/focus';
import { likelyMinutes, timeShare } from './measured/time';
import { combine, ramp } from './shares';
import { readWording } from './text/wording';

/** With less to read than this, the model is left to hedge. */
const SURE_FROM_WORDS = 3;

function cause<Kind>(kind: Kind, points: number, quotes: string[] = []): Cause<Kind> {
  return { kind, points, quotes };
}

function ranked<Kind>(causes: Cause<Kind>[]): Cause<Kind>[] {
  return causes
    .filter(({ points }) => points !== 0)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
}

/** Points count for less towards either end of the scale. */
function nudge(level: number, points: number): number {
  return level + points * ramp(points > 0 ? 100 - level : level, 0, 35);
}

/** The three signals and what moved each, before any of it is put into words. */
export function judgePreview(preview: Preview, weights: Weights = shippedWeights()): Judgement {
  const { vocabulary, linear, networks, spreads } = weights;
  const wording = readWording(preview, vocabulary);
  const wordingJudged = !wording.unlearned && /\p{L}/u.test(preview.title);
  const body = readBody(preview, !wording.unlearned);
  const distractions = pageDistractions(preview);
  const influenceOn = measureInfluence(wording, vocabulary);

  const wordsRead = wording.title.tokens.length + wording.description.tokens.length;
  const questions = poseQuestions(gatherEvidence(preview, wording, vocabulary), linear);
  function learned(signal: Signal): number {
    const hedged = answer(questions[signal], networks[signal]);
    const isUnsure = wording.unlearned || (signal === 'value' && wordsRead < SURE_FROM_WORDS);
    return isUnsure ? hedged : spreadOut(hedged, spreads[signal]);
  }

  const promised = 100 * learned('value');
  const found: Cause<CauseKinds['value']>[] = [
    ...declaredValue(preview, promised).map(([kind, points]) => cause(kind, points)),
    cause('thin', bareValue(preview, promised)),
    ...body.traits.map(([kind, points]) => cause(kind, points)),
    ...body.topics.map(({ kind, weight, matches }) => {
      const points = 100 * weight * dot(topicFeatures(kind), linear.value);
      return cause(kind, points, quotesOf(preview.text ?? '', matches));
    }),
  ];
  const strains = [...distractions.map(([, part]) => part), ...body.moods.map((m) => m.weight)];
  const provoking = wording.hooks.filter(({ kind }) => kind === 'provokes');
  const provocation = 100 * dot(allHookFeatures(provoking), linear.cost);

  return {
    value: clampSignal(found.reduce((level, { points }) => nudge(level, points), promised)),
    bait: clampSignal(100 * learned('bait')),
    cost: clampSignal(100 * combine([learned('cost'), ...strains])),
    wordingJudged,
    causes: {
      value: ranked<CauseKinds['value']>([
        ...mentionCauses(wording, ({ topics }) => topics, influenceOn(linear.value)),
        ...wordingCauses(wording, influenceOn(linear.value), vocabulary),
        cause('site', 100 * dot(siteFeatures(preview.host), linear.value)),
        ...found,
      ]),
      bait: ranked<CauseKinds['bait']>([
        ...pullsOf(wording.hooks, linear.bait).map(({ kind, share, hooks }) =>
          cause(kind, 100 * share, quotesOf(preview.title, hooks)),
        ),
        ...mannerCauses(wording, influenceOn(linear.bait)),
        ...wordingCauses(wording, influenceOn(linear.bait), vocabulary),
      ]),
      cost: ranked<CauseKinds['cost']>([
        cause('time', 100 * timeShare(likelyMinutes(preview, wording))),
        cause('feed', 100 * feedShare(preview)),
        ...distractions.map(([kind, share]) => cause(kind, 100 * share)),
        ...mentionCauses(wording, ({ moods }) => moods, influenceOn(linear.cost)),
        cause('anger', provocation, quotesOf(preview.title, provoking)),
        ...body.moods.map(({ kind, weight, matches }) =>
          cause(kind, 100 * weight, quotesOf(preview.text ?? '', matches)),
        ),
      ]),
    },
  };
}
