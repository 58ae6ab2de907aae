import { SIGNALS, type Signal, type Signals } from '@forelook/contract';
import type { Preview } from '../../../apps/server/src/preview/preview';
import { joinFeatures } from '../../../apps/server/src/scoring/built-in/learned/features';
import {
  gatherEvidence,
  poseQuestions,
  type Evidence,
} from '../../../apps/server/src/scoring/built-in/learned/inputs';
import type { Weights } from '../../../apps/server/src/scoring/built-in/learned/weights';
import { feedShare } from '../../../apps/server/src/scoring/built-in/measured/focus';
import { likelyMinutes, timeShare } from '../../../apps/server/src/scoring/built-in/measured/time';
import { combine } from '../../../apps/server/src/scoring/built-in/shares';
import type { Vocabulary } from '../../../apps/server/src/scoring/built-in/text/vocabulary';
import { readWording, withoutWords } from '../../../apps/server/src/scoring/built-in/text/wording';
import type { PublicRow, RatedItem } from '../data';
import type { Adviser, Corpus } from './corpus';
import { fitNetwork, stretch, type Lesson } from './fit-network';
import { fitRidge } from './ridge';

interface Example {
  evidence: Evidence;
  labels: Signals;
  weight: number;
}

const FOLDS = 5;
const SEED = 0.42;

function bySignal<Value>(make: (signal: Signal) => Value): Record<Signal, Value> {
  return { value: make('value'), bait: make('bait'), cost: make('cost') };
}

function examine(preview: Preview, vocabulary: Vocabulary): Evidence {
  return gatherEvidence(preview, readWording(preview, vocabulary), vocabulary);
}

const allFeatures = ({ plain, hooks }: Evidence) =>
  joinFeatures([
    [plain, 1],
    [hooks, 1],
  ]);

/** The share of the room above `floor` that reaches `level`, weighted to keep errors in points. */
function above(floor: number, level: number, weight: number) {
  return { target: (level / 100 - floor) / (1 - floor), weight: weight * (1 - floor) ** 2 };
}

export function fitAdvisers(advice: Corpus['advice'], vocabulary: Vocabulary) {
  const fit = (rows: PublicRow[]) =>
    fitRidge(
      rows.map(({ text, label }) => ({
        features: allFeatures(examine({ sourceType: 'article', title: text }, vocabulary)),
        target: label,
        weight: 1,
      })),
      2,
    );
  return {
    teaser: fit(advice.teaser),
    viral: fit(advice.viral),
    informative: fit(advice.informative),
    gloomy: fit(advice.gloomy),
    offensive: fit(advice.offensive),
  };
}

function fitLinear(examples: Example[]) {
  const readable = examples.filter(({ evidence }) => !evidence.wording.unlearned);
  const features = readable.map(({ evidence }) => allFeatures(evidence));
  return bySignal((signal) =>
    fitRidge(
      readable.map(({ evidence: { preview, wording }, labels, weight }, at) => {
        const floor =
          signal === 'cost'
            ? combine([timeShare(likelyMinutes(preview, wording)), feedShare(preview)])
            : 0;
        return { features: features[at]!, ...above(floor, labels[signal], weight) };
      }),
      1,
    ),
  );
}

export function fitModel(
  items: RatedItem[],
  advisers: Record<Adviser, Float32Array>,
  vocabulary: Vocabulary,
): Weights {
  const examples = items.map(({ preview, labels }) => ({
    evidence: examine(preview, vocabulary),
    labels,
    weight: 1,
  }));
  const lessons = bySignal((): Lesson[] => []);
  for (let fold = 0; fold < FOLDS; fold++) {
    const linear = { ...advisers, ...fitLinear(examples.filter((_, at) => at % FOLDS !== fold)) };
    const held = examples.filter((_, at) => at % FOLDS === fold);
    const wordless = held
      .filter((_, at) => at % 4 === 0)
      .map(({ evidence, labels }) => ({
        evidence: gatherEvidence(evidence.preview, withoutWords(evidence.wording), vocabulary),
        labels,
        weight: 0.3,
      }));
    for (const { evidence, labels, weight } of [...held, ...wordless]) {
      const questions = poseQuestions(evidence, linear);
      for (const signal of SIGNALS) {
        const { inputs, floor } = questions[signal];
        lessons[signal].push({ inputs, ...above(floor, labels[signal], weight) });
      }
    }
  }
  const centres = { value: 0.38, bait: 0.2, cost: 0.15 };
  return {
    vocabulary,
    linear: { ...advisers, ...fitLinear(examples) },
    networks: bySignal((signal) =>
      stretch(fitNetwork(lessons[signal], SEED), centres[signal], 1.15),
    ),
  };
}
