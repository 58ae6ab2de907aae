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

export function spearman(a: number[], b: number[]): number {
  return sampleCorrelation(ranksOf(a), ranksOf(b));
}

/** The chance that a positive row is rated above a negative one, ties counting half. */
export function areaUnderCurve(ratings: number[], isPositive: boolean[]): number {
  const ranks = ranksOf(ratings).filter((_, at) => isPositive[at]);
  const positives = ranks.length;
  const wins = sum(ranks) - (positives * (positives + 1)) / 2;
  return wins / (positives * (ratings.length - positives));
}

export type Agreement = ReturnType<typeof measureAgreement>;

export function measureAgreement(outcomes: Outcome[]) {
  const verdicts = verdictSchema.options;
  const placeOf = (signals: Signals) => verdicts.indexOf(verdictOf(scoreOf(signals)));
  const pairs = outcomes.map(({ labels, predicted }) => ({
    row: placeOf(labels),
    column: placeOf(predicted),
  }));
  /** A row for each labelled verdict, a column for each predicted one. */
  const confusion = verdicts.map((_, row) =>
    verdicts.map((_, column) => pairs.filter((p) => p.row === row && p.column === column).length),
  );
  const shareApart = (steps: number) =>
    pairs.filter(({ row, column }) => Math.abs(row - column) === steps).length / pairs.length;
  const correlate = (measure: (signals: Signals) => number) =>
    spearman(
      outcomes.map(({ labels }) => measure(labels)),
      outcomes.map(({ predicted }) => measure(predicted)),
    );
  return {
    score: correlate(scoreOf),
    value: correlate(({ value }) => value),
    bait: correlate(({ bait }) => bait),
    cost: correlate(({ cost }) => cost),
    same: shareApart(0),
    swapped: shareApart(2),
    recalls: confusion.map((row, at) => row[at]! / sum(row)),
    confusion,
  };
}
