import { z } from 'zod';
import { clamp } from './clamp';

export const SIGNALS = ['value', 'bait', 'cost'] as const;
export type Signal = (typeof SIGNALS)[number];
export type Signals = Record<Signal, number>;
export type Reasons = Record<Signal, string>;

export const verdictSchema = z.enum(['worth_it', 'maybe_later', 'skip_it']);
export type Verdict = z.infer<typeof verdictSchema>;

export const WORTH_IT_FROM = 70;
export const LOW_SCORE_BELOW = 40;

export function clampSignal(level: number): number {
  return Math.round(clamp(level, 0, 100));
}

/** The points that each signal adds to the score. */
export function scoreParts({ value, bait, cost }: Signals): Signals {
  return {
    value: 0.5 * clampSignal(value),
    bait: 0.25 * (100 - clampSignal(bait)),
    cost: 0.25 * (100 - clampSignal(cost)),
  };
}

export function scoreOf(signals: Signals): number {
  const parts = scoreParts(signals);
  return Math.round(parts.value + parts.bait + parts.cost);
}

export function verdictOf(score: number): Verdict {
  if (score >= WORTH_IT_FROM) return 'worth_it';
  return score < LOW_SCORE_BELOW ? 'skip_it' : 'maybe_later';
}
