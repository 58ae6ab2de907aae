import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useUser } from '@/lib/runtime/context';
import { type Calendar, dayFinder } from './calendar';

export function useCalendar(): Calendar {
  const { profile, clock } = useUser();
  const timezone = useStore(profile.store, (state) => state.profile?.timezone);
  const dayOf = useMemo(() => dayFinder(timezone), [timezone]);
  const today = useStore(clock.store, ({ now }) => dayOf(now));
  return useMemo(() => ({ today, dayOf }), [today, dayOf]);
}
