import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFreshChecks } from '@/lib/history/use-checks';
import { useUser } from '@/lib/runtime/context';
import { useCalendar } from '@/lib/time/use-calendar';
import { progressOf } from './progress';

export function useGoals() {
  const { goals, sync } = useUser();
  const known = useStore(goals.store, (state) => state.goals);
  const { checks, loading, stale } = useFreshChecks();
  const calendar = useCalendar();
  const progress = useMemo(
    () => (known ?? []).map((goal) => progressOf(goal, checks, calendar)),
    [known, checks, calendar],
  );

  return {
    goals: progress,
    loading: loading || (known === null && !stale),
    failed: known === null && stale,
    reload: sync.run,
    create: goals.create,
    update: goals.update,
    remove: goals.remove,
  };
}
