import { DAY_MS, type ScoredCheck, SYNCED_DAYS } from '@forelook/contract';
import { timeOf } from './check-time';

/**
 * Decides which checks are stored: recent ones always, and older ones until the disk is full. A
 * whole year of saved checks takes about 15 of the 64 MB that the app config asks of Android.
 */
export function createBudget() {
  let olderAllowed = Infinity;
  let olderKept = 0;

  return {
    /** Takes checks newest first, and prefers saved ones to those with only a reflection. */
    fit(checks: Iterable<ScoredCheck>, queuedIds: Set<string>) {
      const recentFrom = Date.now() - SYNCED_DAYS * DAY_MS;
      const recent: ScoredCheck[] = [];
      const saved: ScoredCheck[] = [];
      const reflected: ScoredCheck[] = [];

      for (const check of checks) {
        const usedAt = Math.max(timeOf(check), check.openedAt ? Date.parse(check.openedAt) : 0);
        if (usedAt >= recentFrom || queuedIds.has(check.id)) recent.push(check);
        else if (check.decision === 'saved') saved.push(check);
        else if (check.reflection) reflected.push(check);
      }

      const older = saved.concat(reflected);
      olderKept = Math.min(older.length, olderAllowed);
      return { kept: recent.concat(older.slice(0, olderKept)), whole: olderKept === older.length };
    },
    /** Gives up half of the older checks, and says whether there were any. */
    shrink(): boolean {
      if (olderKept > 0) olderAllowed = Math.floor(olderKept / 2);
      return olderKept > 0;
    },
  };
}
