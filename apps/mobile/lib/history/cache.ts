import type { ScoredCheck, SyncPage } from '@forelook/contract';
import { createStore } from 'zustand';
import type { UserBase } from '@/lib/runtime/base';
import type { Queue } from '@/lib/sync/queue';
import { createBudget } from './cache-budget';
import { openPieces } from './cache-pieces';
import { newestFirst } from './check-time';

/** By id, newest first. */
type Rows = ReadonlyMap<string, ScoredCheck>;

interface CacheState {
  rows: Rows;
  cursor: string | null;
  /** A whole sync has finished, so an empty list means an empty history. */
  filled: boolean;
  /** Rises whenever the rows are replaced as a whole, which voids the pages fetched before. */
  edition: number;
}

function inOrder(checks: Iterable<ScoredCheck>): Rows {
  return new Map([...checks].sort(newestFirst).map((check) => [check.id, check]));
}

export type Cache = ReturnType<typeof createCache>;

/** The checks as the server last described them. Unsent changes are laid over them elsewhere. */
export function createCache({ shelf }: UserBase, queue: Queue) {
  const { stored, save } = openPieces(shelf);
  const budget = createBudget();
  const store = createStore<CacheState>(() => ({
    rows: inOrder(stored.checks),
    cursor: stored.cursor,
    filled: stored.cursor !== null,
    edition: 0,
  }));
  /** So that a late reply cannot bring a deleted check back. */
  const removed = new Set<string>();
  /** During a snapshot: the checks that it has not brought so far. */
  let missing: Set<string> | null = null;

  function persist() {
    const { rows, cursor } = store.getState();
    const queued = new Set(queue.store.getState().entries.map(({ change }) => change.checkId));
    const { kept, whole } = budget.fit(rows.values(), queued);
    // Without a cursor, the next start fetches whatever is not on the disk.
    save({ checks: kept, cursor: whole && !missing ? cursor : null });
  }

  shelf.makeRoomWith(() => {
    if (!budget.shrink()) return false;
    persist();
    return true;
  });

  function edited(checks: ScoredCheck[], deletedIds: string[]): Rows {
    const { rows } = store.getState();
    if (checks.length + deletedIds.length === 0) return rows;
    const next = new Map(rows);
    checks.forEach((check) => next.set(check.id, check));
    const grew = next.size > rows.size;
    deletedIds.forEach((id) => next.delete(id));
    return grew ? inOrder(next.values()) : next;
  }

  function commit(checks: ScoredCheck[], deletedIds: string[] = []) {
    store.setState({ rows: edited(checks, deletedIds) });
    persist();
  }

  // An old check that came with a page of history is stored from the moment that it is changed.
  queue.store.subscribe(({ entries }, before) => {
    if (entries.length > before.entries.length) persist();
  });

  return {
    store,
    /** The disk held checks, so there is something to show while the rest is fetched. */
    restored: stored.checks.length > 0,
    /** Takes in checks that are new to the phone. Syncing keeps the others up to date. */
    add(checks: ScoredCheck[]) {
      const { rows } = store.getState();
      commit(checks.filter(({ id }) => !rows.has(id) && !removed.has(id)));
    },
    replace: (check: ScoredCheck) => commit([check]),
    remove(ids: string[]) {
      ids.forEach((id) => removed.add(id));
      commit([], ids);
    },
    /** `asked` is the rows when the page was asked for: a snapshot knows nothing of later ones. */
    applyPage({ reset, items, deletedIds, cursor, hasMore }: SyncPage, asked: Rows) {
      const isNews = reset || items.length + deletedIds.length > 0;
      if (!isNews && cursor === store.getState().cursor) return;
      if (reset) {
        missing = new Set(asked.keys());
        removed.clear();
      }
      items.forEach(({ id }) => missing?.delete(id));
      deletedIds.forEach((id) => removed.add(id));

      if (missing && !hasMore) {
        const rows = edited(items, [...deletedIds, ...missing]);
        const edition = store.getState().edition + 1;
        missing = null;
        store.setState({ rows, cursor, edition, filled: true });
      } else {
        store.setState({ rows: edited(items, deletedIds), cursor });
      }
      if (!hasMore) persist();
    },
    clear() {
      store.setState(({ edition }) => ({ rows: new Map(), edition: edition + 1 }));
      persist();
    },
  };
}
