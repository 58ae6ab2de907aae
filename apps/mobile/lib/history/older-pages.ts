import { DAY_MS, SYNCED_DAYS } from '@forelook/contract';
import { createStore } from 'zustand';
import type { HistoryRequest, UserApi } from '@/lib/api/api';
import type { Cache } from './cache';
import { timeOf } from './check-time';

const PAGE_SIZE = 100;

interface Listing extends Pick<HistoryRequest, 'decision' | 'q'> {
  /** The edition of the cache that these pages extend. */
  edition: number;
}

/** Fetches one list's checks from before the synced days, a page at a time, into the cache. */
export function createOlderPages(api: UserApi, cache: Cache, { edition, ...request }: Listing) {
  // A day of overlap covers the difference between the phone's clock and the server's.
  const start = Date.now() - (SYNCED_DAYS - 1) * DAY_MS;
  const before = new Date(start).toISOString();
  let cursor: string | undefined;

  const store = createStore(() => ({
    /** Back to this time, the cache has the list without a gap. */
    reached: start,
    done: false,
    loading: false,
    failed: false,
  }));

  async function load(): Promise<void> {
    const { done, loading, reached } = store.getState();
    if (done || loading) return;
    store.setState({ loading: true });
    try {
      const page = await api.history({ ...request, before, cursor, limit: PAGE_SIZE });
      if (cache.store.getState().edition !== edition) return;
      const oldest = page.items.at(-1);
      cursor = page.nextCursor ?? undefined;
      cache.add(page.items);
      store.setState({
        reached: oldest ? timeOf(oldest) : reached,
        done: page.nextCursor === null,
        loading: false,
        failed: false,
      });
    } catch {
      store.setState({ loading: false, failed: true });
    }
  }

  return { store, load };
}
