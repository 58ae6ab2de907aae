import { clampSignal, type Signal } from '@forelook/contract';
import type { Preview } from '../../preview/preview';
import { measureInfluence, mentionCauses, quotesOf, wordingCauses } from './attribute';
import type { Cause, CauseKinds, Judgement } from './causes';
import { dot, siteFeatures } from './learned/features';
import { gatherEvidence, poseQuestions } from './learned/inputs';
import { runNetwork } from './learned/network';
import { pullsOf } from './learned/pull';
import { shippedWeights, type Weights } from './learned/weights';
import { readBody } from './measured/body';
import { feedShare, pageDistractions } from './measured/focus';
import { likelyMinutes, timeShare } from './measured/time';
import { clamp, combine } from './shares';
import { readWording } from './text/wording';

/** How far each network's answer is trusted. No title alone earns either end of a scale. */
const LEARNED_RANGE: Record<Signal, [number, number]> = {
  value: [0.03, 0.9],
  bait: [0.02, 0.8],
  cost: [0, 0.75],
};

function cause<Kind>(kind: Kind, points: number, quotes: string[] = []): Cause<Kind> {
  return { kind, points, quotes };
}

function ranked<Kind>(causes: Cause<Kind>[]): Cause<Kind>[] {
  return causes
    .filter(({ points }) => points !== 0)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
}

/** The three signals and what moved each, before any of it is put into words. */
export function judgePreview(preview: Preview, weights: Weights = shippedWeights()): Judgement {
  const { vocabulary, linear, networks } = weights;
  const wording = readWording(preview, vocabulary);
  const wordingJudged = !wording.unlearned && /\p{L}/u.test(preview.title);
  const body = readBody(preview, !wording.unlearned);
  const distractions = pageDistractions(preview);
  const influenceOn = measureInfluence(wording, vocabulary);

  const questions = poseQuestions(gatherEvidence(preview, wording, vocabulary), linear);
  function level(signal: Signal, measured: number[] = []): number {
    const { inputs, floor } = questions[signal];
    const learned = clamp(runNetwork(networks[signal], inputs), ...LEARNED_RANGE[signal]);
    return 100 * combine([floor, learned, ...measured]);
  }

  const strains = [...distractions.map(([, share]) => share), ...body.moods.map((m) => m.share)];
  return {
    value: clampSignal(body.traits.reduce((sum, [, points]) => sum + points, level('value'))),
    bait: clampSignal(level('bait')),
    cost: clampSignal(level('cost', strains)),
    wordingJudged,
    causes: {
      value: ranked<CauseKinds['value']>([
        ...mentionCauses(wording, ({ topics }) => topics, influenceOn(linear.value)),
        ...wordingCauses(wording, influenceOn(linear.value)),
        cause('site', 100 * dot(siteFeatures(preview.host), linear.value)),
        ...body.traits.map(([kind, points]) => cause(kind, points)),
      ]),
      bait: ranked<CauseKinds['bait']>([
        ...pullsOf(wording.hooks, linear.bait).map(({ kind, share, hooks }) =>
          cause(kind, 100 * share, quotesOf(preview.title, hooks)),
        ),
        ...wordingCauses(wording, influenceOn(linear.bait)),
      ]),
      cost: ranked<CauseKinds['cost']>([
        cause('time', 100 * timeShare(likelyMinutes(preview, wording))),
        cause('feed', 100 * feedShare(preview)),
        ...distractions.map(([kind, share]) => cause(kind, 100 * share)),
        ...mentionCauses(wording, ({ moods }) => moods, influenceOn(linear.cost)),
        ...body.moods.map(({ kind, share, matches }) =>
          cause(kind, 100 * share, quotesOf(preview.text ?? '', matches)),
        ),
      ]),
    },
  };
}
