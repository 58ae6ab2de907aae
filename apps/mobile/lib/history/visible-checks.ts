import type { ScoredCheck } from '@forelook/contract';
import { createStore } from 'zustand';
import type { UserProfile } from '@/lib/auth/profile';
import type { UserBase } from '@/lib/runtime/base';
import { applyChange } from '@/lib/sync/change';
import type { Queue } from '@/lib/sync/queue';
import type { Cache } from './cache';
import { timeOf } from './check-time';

interface Parts {
  profile: UserProfile;
  cache: Cache;
  queue: Queue;
}

export type VisibleChecks = ReturnType<typeof createVisibleChecks>;

/** What the user sees, newest first: the cache with unsent changes, as far back as their tier. */
export function createVisibleChecks({ clock }: UserBase, { profile, cache, queue }: Parts) {
  function work(): ScoredCheck[] {
    const { rows } = cache.store.getState();
    const changed = new Map<string, ScoredCheck | null>();
    const latest = (id: string) => (changed.has(id) ? changed : rows).get(id) ?? null;
    for (const { change } of queue.store.getState().entries) {
      changed.set(change.checkId, applyChange(latest(change.checkId), change));
    }

    const start = profile.historyStart();
    const checks: ScoredCheck[] = [];
    for (const row of rows.values()) {
      if (timeOf(row) < start) break;
      const check = changed.has(row.id) ? changed.get(row.id) : row;
      if (check) checks.push(check);
    }
    return checks;
  }

  const store = createStore(() => ({ checks: work() }));

  function update() {
    const before = store.getState().checks;
    const checks = work();
    const same = checks.length === before.length && checks.every((one, at) => one === before[at]);
    if (!same) store.setState({ checks });
  }
  [cache, queue, profile, clock].forEach((part) => part.store.subscribe(update));

  return { store, find: (id: string) => store.getState().checks.find((one) => one.id === id) };
}
