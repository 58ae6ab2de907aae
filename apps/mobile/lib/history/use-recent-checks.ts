import type { ScoredCheck } from '@forelook/contract';
import { useMemo } from 'react';
import { useChecks } from './use-checks';

const RECENT = 5;

export function useRecentChecks(): { items: ScoredCheck[]; loading: boolean; failed: boolean } {
  const { checks, loading, failed } = useChecks();
  const items = useMemo(() => checks.slice(0, RECENT), [checks]);
  return { items, loading: loading && items.length === 0, failed };
}
