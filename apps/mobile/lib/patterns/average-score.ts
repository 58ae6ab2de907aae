import type { ScoredCheck } from '@forelook/contract';

/** A whole number, or null for no checks: a day without any is not a day of zeros. */
export function averageScore(checks: ScoredCheck[]): number | null {
  if (checks.length === 0) return null;
  return Math.round(checks.reduce((sum, { score }) => sum + score, 0) / checks.length);
}
