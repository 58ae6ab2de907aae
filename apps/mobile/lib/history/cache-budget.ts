import { DAY_MS, type ScoredCheck, SYNCED_DAYS } from '@forelook/contract';
import { onceEach } from '@/lib/stores/once-each';
import { timeOf } from './check-time';

/** The app config gives AsyncStorage 64 MB on Android. A year of saved checks takes about 15. */
const BUDGET_BYTES = 40_000_000;

const encoder = new TextEncoder();
const sizeOf = onceEach(
  (check: ScoredCheck) => encoder.encode(JSON.stringify(Object.values(check))).length,
);

/** Decides which checks are stored. Recent ones always are, and older ones while there is room. */
export function createBudget() {
  let budget = BUDGET_BYTES;
  let spent = 0;

  return {
    /** Takes checks newest first, and prefers saved ones to those with only a reflection. */
    fit(checks: Iterable<ScoredCheck>, queuedIds: Set<string>) {
      const recentFrom = Date.now() - SYNCED_DAYS * DAY_MS;
      const kept: ScoredCheck[] = [];
      const saved: ScoredCheck[] = [];
      const reflected: ScoredCheck[] = [];

      for (const check of checks) {
        const usedAt = Math.max(timeOf(check), check.openedAt ? Date.parse(check.openedAt) : 0);
        if (usedAt >= recentFrom || queuedIds.has(check.id)) kept.push(check);
        else if (check.decision === 'saved') saved.push(check);
        else if (check.reflection) reflected.push(check);
      }

      spent = 0;
      for (const check of saved.concat(reflected)) {
        if (spent + sizeOf(check) > budget) return { kept, whole: false };
        spent += sizeOf(check);
        kept.push(check);
      }
      return { kept, whole: true };
    },
    /** Halves the room that older checks have, and says whether they had any. */
    shrink(): boolean {
      if (spent > 0) budget = spent / 2;
      return spent > 0;
    },
  };
}
