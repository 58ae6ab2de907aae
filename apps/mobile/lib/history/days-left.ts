import { DAY_MS, HISTORY_DAYS, type Profile, type ScoredCheck } from '@forelook/contract';
import { timeOf } from './check-time';

const NOTICE_DAYS = 7;

function leavesAt(check: ScoredCheck, { tier, plusExpiresAt, subscription }: Profile): number {
  const asFree = timeOf(check) + HISTORY_DAYS.free * DAY_MS;
  if (tier === 'free') return asFree;
  const lapse = plusExpiresAt && !subscription?.renews ? Date.parse(plusExpiresAt) : Infinity;
  return Math.min(timeOf(check) + HISTORY_DAYS.plus * DAY_MS, Math.max(lapse, asFree));
}

/** The days until a saved check leaves the history, once that is near. Its last day counts as 1. */
export function daysLeft(check: ScoredCheck, profile: Profile, now: number): number | null {
  if (check.decision !== 'saved') return null;
  const days = Math.ceil((leavesAt(check, profile) - now) / DAY_MS);
  return days <= NOTICE_DAYS ? Math.max(1, days) : null;
}
