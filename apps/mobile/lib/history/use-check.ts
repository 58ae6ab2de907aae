import type { ScoredCheck } from '@forelook/contract';
import { useStore } from 'zustand';
import { useUser } from '@/lib/runtime/context';

export function useCheck(id: string | null): ScoredCheck | undefined {
  const { visible } = useUser();
  return useStore(visible.store, () => (id === null ? undefined : visible.find(id)));
}
