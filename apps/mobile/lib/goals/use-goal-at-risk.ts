import type { Goal, ScoredCheck } from '@forelook/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsPlus } from '@/lib/auth/use-session';
import { useChecks } from '@/lib/history/use-checks';
import { useUser } from '@/lib/runtime/context';
import { useCalendar } from '@/lib/time/use-calendar';
import { goalAtRisk } from './progress';

export function useGoalAtRisk(check: ScoredCheck): Goal | null {
  const goals = useStore(useUser().goals.store, (state) => state.goals);
  const isPlus = useIsPlus();
  const { checks } = useChecks();
  const calendar = useCalendar();
  return useMemo(
    () => (isPlus && goals ? goalAtRisk(check, goals, checks, calendar) : null),
    [isPlus, check, goals, checks, calendar],
  );
}
