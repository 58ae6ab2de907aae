import { scoreOf, verdictOf, verdictSchema, type Signals } from '@forelook/contract';
import { sampleCorrelation, sum } from 'simple-statistics';

export interface Outcome {
  labels: Signals;
  predicted: Signals;
}

/** Ranks from 1, with ties sharing their mean rank. */
function ranksOf(amounts: number[]): number[] {
  const sorted = amounts.toSorted((a, b) => a - b);
  const ranks = new Map(
    [...new Set(sorted)].map((x) => [x, (sorted.indexOf(x) + sorted.lastIndexOf(x)) / 2 + 1]),
  );
  return amounts.map((amount) => ranks.get(amount)!);
}

function spearman(a: number[], b: number[]): number {
  return sampleCorrelation(ranksOf(a), ranksOf(b));
}

/** The chance that a positive row is rated above a negative one, ties counting half. */
export function areaUnderCurve(ratings: number[], isPositive: boolean[]): number {
  const ranks = ranksOf(ratings).filter((_, at) => isPositive[at]);
  const positives = ranks.length;
  const wins = sum(ranks) - (positives * (positives + 1)) / 2;
  return wins / (positives * (ratings.length - positives));
}

export const VERDICTS = verdictSchema.options;

/** `confusion` has a row for each labelled verdict and a column for each predicted one. */
export function compareVerdicts(outcomes: Outcome[]) {
  const placeOf = (signals: Signals) => VERDICTS.indexOf(verdictOf(scoreOf(signals)));
  const confusion = VERDICTS.map(() => VERDICTS.map(() => 0));
  for (const { labels, predicted } of outcomes) confusion[placeOf(labels)]![placeOf(predicted)]!++;
  const shareApart = (steps: number) =>
    sum(confusion.flatMap((row, at) => row.filter((_, to) => Math.abs(at - to) === steps))) /
    outcomes.length;
  return {
    confusion,
    same: shareApart(0),
    swapped: shareApart(2),
    recalls: confusion.map((row, at) => row[at]! / sum(row)),
  };
}

export function correlate(outcomes: Outcome[], measure: (signals: Signals) => number): number {
  return spearman(
    outcomes.map(({ labels }) => measure(labels)),
    outcomes.map(({ predicted }) => measure(predicted)),
  );
}
