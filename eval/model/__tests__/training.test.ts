import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';
import { runNetwork } from '../../../apps/server/src/scoring/built-in/learned/network';
import { compareVerdicts } from '../grading/metrics';
import { calibrate, outcomesOf } from '../training/calibrate';
import { readCorpus } from '../training/corpus';
import { fitNetwork, meanNetwork } from '../training/fit-network';
import { fitRidge } from '../training/ridge';
import { dataFolder, labelled, rated } from './data-folder';

test('twins of test rows stay out of training, and rated items away from the advisers', () => {
  const corpus = readCorpus(
    dataFolder({
      'verdicts/test': [rated('Café opens today')],
      'verdicts/train': [rated('Kept title'), rated('A held-out teaser')],
      'signals/bait-webis17.test': [labelled('a held out teaser!')],
      'signals/bait-webis17.train': ['CAFE opens, today', 'Kept title', 'Kept teaser'].map(
        labelled,
      ),
      'signals/bait-ta1c-es.train': [],
      'signals/bait-chakraborty.train': [],
      'signals/value-crisislex.train': [],
      'signals/cost-tweeteval-emotion.train': [],
      'signals/cost-tweeteval-offensive.train': [],
    }),
  );
  expect(corpus.verdicts.map(({ preview }) => preview.title)).toEqual(['Kept title']);
  expect(corpus.advice.teaser.map(({ text }) => text)).toEqual(['Kept teaser']);
});

test('ridge regression finds the exact weighted solution', () => {
  const weights = fitRidge(
    [
      { features: { slots: [0, 1], amounts: [1, 1] }, target: 3, weight: 1 },
      { features: { slots: [0], amounts: [1] }, target: 1, weight: 2 },
    ],
    1,
  );
  expect([...weights.slice(0, 3)]).toEqual([expect.closeTo(1), expect.closeTo(1), 0]);
});

const EITHER_BUT_NOT_BOTH = Array.from({ length: 2000 }, (_, at) => {
  const [a, b] = [at & 1, (at >> 1) & 1];
  return { inputs: [1, a, b], target: a ^ b, weight: 1 };
});
const learn = (seed) => fitNetwork(EITHER_BUT_NOT_BOTH, 0.01, randomLcg(seed));

test('a network learns what no line can, and the same seed gives the same weights', () => {
  const network = learn(0.1);
  for (const { inputs, target } of EITHER_BUT_NOT_BOTH.slice(0, 4)) {
    expect(runNetwork(network, inputs)).toBeCloseTo(target, 1);
  }
  expect(learn(0.1)).toEqual(network);
});

test('merged networks answer with the mean of their members', () => {
  const members = [learn(0.1), learn(0.2)];
  const inputs = [1, 3, -2];
  const [a, b] = members.map((member) => runNetwork(member, inputs));
  expect(runNetwork(meanNetwork(members), inputs)).toBeCloseTo((a + b) / 2, 5);
});

test('calibration brings a hedging model out of the middle', () => {
  const trials = Array.from({ length: 61 }, (_, at) => {
    const level = 20 + at;
    const share = 0.5 + (level - 50) / 400;
    return {
      labels: { value: level, bait: 100 - level, cost: 100 - level },
      shares: { value: share, bait: 1 - share, cost: 1 - share },
    };
  });
  const { recalls } = compareVerdicts(outcomesOf(trials, calibrate(trials)));
  expect(Math.min(...recalls)).toBeGreaterThan(0.9);
});
