import { useStore } from 'zustand';
import { useRuntime } from '@/lib/runtime/context';

export function useOnline(): boolean {
  return useStore(useRuntime().network, ({ online }) => online !== false);
}
