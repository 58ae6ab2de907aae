import { expect, test } from 'vitest';
import { gradeScorer } from '../grading/grade';
import { areaUnderCurve, compareVerdicts, correlate } from '../grading/metrics';
import { dataFolder, labelled, rated } from './data-folder';

const scoring = (score) => ({ value: score, bait: 100 - score, cost: 100 - score });
const outcomes = (pairs) => pairs.map(([a, b]) => ({ labels: scoring(a), predicted: scoring(b) }));

test('rank correlation gives ties their mean rank', () => {
  const pairs = [10, 20, 20, 90].map((label, at) => [label, at]);
  expect(correlate(outcomes(pairs), ({ value }) => value)).toBeCloseTo(Math.sqrt(0.9));
});

test('the area under the curve counts a tie as half', () => {
  expect(areaUnderCurve([1, 2, 2, 3], [false, false, true, true])).toBe(0.875);
});

test('verdicts are compared by band', () => {
  const predicted = [70, 39, 69, 40];
  const pairs = [80, 80, 40, 39].map((label, at) => [label, predicted[at]]);
  const { confusion, ...figures } = compareVerdicts(outcomes(pairs));
  expect(confusion.map((row) => row.join(' '))).toEqual(['1 0 1', '0 1 0', '0 1 0']);
  expect(figures).toEqual({ same: 0.5, swapped: 0.25, recalls: [0.5, 1, 0] });
});

test('a grade says who answered and how many rows failed', async () => {
  const people = [labelled('long title', 1), labelled('short', 0)];
  const folder = dataFolder({
    'verdicts/test': [rated('fine'), rated('refused')],
    'signals/bait-webis17.test': people,
    'signals/bait-ta1c-es.test': people,
    'signals/cost-goodnews.test': people,
  });
  async function scorePreview({ title }) {
    if (title === 'refused') throw new Error('no answer');
    return { value: 50, bait: title.length, cost: 20 - title.length, scorer: 'language_model' };
  }
  const grade = await gradeScorer({ scorePreview }, folder);
  expect(Object.fromEntries(grade.answers)).toEqual({
    language_model: 9,
    'failed, and left out': 1,
  });
  expect(grade.outcomes).toHaveLength(1);
  expect(grade.people.map(({ auc }) => auc)).toEqual([1, 1, 1, 0]);
});
