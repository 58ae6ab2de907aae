import { MAX_SEARCH_LENGTH, type ScoredCheck } from '@forelook/contract';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useIsPlus } from '@/lib/auth/use-session';
import { useOnline } from '@/lib/network/use-online';
import { useUser } from '@/lib/runtime/context';
import { createOlderPages } from './older-pages';
import { selectChecks } from './select-checks';
import { useChecks } from './use-checks';

export type HistoryFilter = 'all' | 'saved' | 'skipped' | 'opened';

interface HistoryOptions {
  filter: HistoryFilter;
  query: string;
  withinMinutes?: number;
}

interface History {
  items: ScoredCheck[];
  loading: boolean;
  loadingMore: boolean;
  refreshing: boolean;
  /** Checks may be missing from the list, because the server could not be asked for them. */
  failed: boolean;
  loadMore(): void;
  refresh(): Promise<void>;
}

/** A shorter list may not scroll, and so would never ask for more by itself. */
const SCREENFUL = 20;
const TYPING_PAUSE_MS = 150;

export function useHistory({ filter, query, withinMinutes }: HistoryOptions): History {
  const { api, cache, sync } = useUser();
  const { checks, ...status } = useChecks();
  const edition = useStore(cache.store, (state) => state.edition);
  const isPlus = useIsPlus();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  const decision = filter === 'all' ? undefined : filter;
  const q =
    query
      .trim()
      .slice(0, MAX_SEARCH_LENGTH)
      .replace(/\p{Cs}/gu, '') || undefined;
  const pages = useMemo(
    () => createOlderPages(api, cache, { decision, q, edition }),
    [api, cache, decision, q, edition],
  );
  const older = useStore(pages.store);

  // The cache holds all that a free user can see, and every saved check.
  const hasOlder = online && isPlus && filter !== 'saved' && !older.done;
  const isPaging = hasOlder && !older.failed;
  // Cached checks from beyond the last page wait for it, or rows would land between them.
  const from = isPaging ? older.reached : 0;
  const items = useMemo(
    () => selectChecks(checks, { decision, q, withinMinutes, from }),
    [checks, decision, q, withinMinutes, from],
  );

  const isShort = isPaging && !status.loading && items.length < SCREENFUL;
  useEffect(() => {
    if (!isShort || older.loading) return;
    const timer = setTimeout(pages.load, q ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [isShort, older, pages, q]);

  const loadMore = useCallback(() => {
    if (hasOlder && !isShort) void pages.load();
  }, [hasOlder, isShort, pages]);

  const refresh = useCallback(async () => {
    setRefreshing(true);
    await Promise.all([sync.run(), pages.store.getState().failed && pages.load()]);
    setRefreshing(false);
  }, [sync, pages]);

  const loading = items.length === 0 && (status.loading || isShort);
  return {
    items,
    loading,
    loadingMore: !loading && older.loading,
    refreshing,
    failed: status.failed || (hasOlder && older.failed),
    loadMore,
    refresh,
  };
}
