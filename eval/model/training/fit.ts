import type { Signals } from '@forelook/contract';
import { randomLcg } from 'd3-random';
import { answer } from '../../../apps/server/src/scoring/built-in/learned/answer';
import {
  poseQuestions,
  type Question,
} from '../../../apps/server/src/scoring/built-in/learned/inputs';
import type { Weights } from '../../../apps/server/src/scoring/built-in/learned/weights';
import type { Vocabulary } from '../../../apps/server/src/scoring/built-in/text/vocabulary';
import type { PublicRow } from '../data';
import type { Outcome } from '../grading/metrics';
import { calibrate, outcomesOf } from './calibrate';
import { teaserPreview, type Corpus } from './corpus';
import { examine, examplesOf, FOLDS } from './examples';
import { above, bySignal, fitAdviser, fitReaders } from './fit-linear';
import { fitNetwork, meanNetwork, type Lesson } from './fit-network';

const SEED = 0.42;
const DECAY: Signals = { value: 0.9, bait: 0.55, cost: 0.9 };

function lessonOf({ inputs, guess, floor }: Question, level: number, importance: number): Lesson {
  const { target, weight } = above(floor, level, importance);
  return { inputs, target: target - guess, weight };
}

/**
 * People's clickbait ratings, put on the Bait scale. They count for little, as their "clickbait"
 * takes in most of what is not hard news. TA1C's yes or no covers even a mild tease.
 */
function baitOfTeaser({ id, label }: PublicRow, turn: number) {
  if (id.startsWith('bait-ta1c')) return { level: 12 + 40 * label, weight: 1 };
  return { level: 10 + 55 * label, weight: turn % 3 > 0 ? 0.45 : 0 };
}

/**
 * Linear readers first, then networks that learn from what the readers said of rows that they had
 * not seen. `unseen` holds each rated row's result from the network that was not taught it.
 */
export function fitModel(corpus: Corpus, vocabulary: Vocabulary): [Weights, unseen: Outcome[]] {
  const adviceOf = (rows: PublicRow[]) =>
    rows.map((row, at) => ({ ...row, evidence: examine(teaserPreview(row.text, at), vocabulary) }));
  const advisers = {
    viral: fitAdviser(adviceOf(corpus.advice.viral)),
    informative: fitAdviser(adviceOf(corpus.advice.informative)),
    gloomy: fitAdviser(adviceOf(corpus.advice.gloomy)),
    offensive: fitAdviser(adviceOf(corpus.advice.offensive)),
  };
  const teasers = adviceOf(corpus.advice.teaser).map((row, at) => ({
    ...row,
    ...baitOfTeaser(row, at),
    fold: at % FOLDS,
  }));
  const rated = examplesOf(corpus.verdicts, vocabulary);
  const extra = examplesOf(corpus.extra, vocabulary);
  const examples = [...rated, ...extra.map((example) => ({ ...example, graded: false }))];

  const linearWithout = (left?: number) => ({
    ...advisers,
    ...fitReaders(examples.filter(({ fold }) => fold !== left)),
    teaser: fitAdviser(teasers.filter(({ fold }) => fold !== left)),
  });

  const folds = Array.from({ length: FOLDS }, (_, held) => {
    const linear = linearWithout(held);
    const posed = examples
      .filter(({ fold }) => fold === held)
      .map((example) => ({ ...example, questions: poseQuestions(example.evidence, linear) }));
    const lessons = bySignal((signal) =>
      posed.map((item) => lessonOf(item.questions[signal], item.labels[signal], item.weight)),
    );
    for (const { evidence, level, weight, fold } of teasers) {
      if (fold !== held || weight === 0) continue;
      lessons.bait.push(lessonOf(poseQuestions(evidence, linear).bait, level, weight));
    }
    return { lessons, graded: posed.filter(({ graded }) => graded) };
  });

  const random = randomLcg(SEED);
  const members = folds.map((held) =>
    bySignal((signal) => {
      const taught = folds.flatMap((fold) => (fold === held ? [] : fold.lessons[signal]));
      return fitNetwork(taught, DECAY[signal], random);
    }),
  );
  const trials = folds.flatMap(({ graded }, at) =>
    graded.map(({ questions, labels }) => ({
      labels,
      shares: bySignal((signal) => answer(questions[signal], members[at]![signal])),
    })),
  );

  const spreads = calibrate(trials);
  const networks = bySignal((signal) => meanNetwork(members.map((member) => member[signal])));
  return [{ vocabulary, linear: linearWithout(), networks, spreads }, outcomesOf(trials, spreads)];
}
