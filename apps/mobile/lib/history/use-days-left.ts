import type { ScoredCheck } from '@forelook/contract';
import { useStore } from 'zustand';
import { useUser } from '@/lib/runtime/context';
import { daysLeft } from './days-left';

export function useDaysLeft(check: ScoredCheck): number | null {
  const user = useUser();
  const profile = useStore(user.profile.store, (state) => state.profile);
  return useStore(user.clock.store, ({ now }) => profile && daysLeft(check, profile, now));
}
