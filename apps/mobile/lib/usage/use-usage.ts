import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUser } from '@/lib/runtime/context';
import { checksLeft } from './usage';

export function useUsage(): { left: number; limit: number; resetsAt: string } | null {
  return useStore(
    useUser().usage.store,
    useShallow(
      ({ usage }) =>
        usage && { left: checksLeft(usage), limit: usage.limit, resetsAt: usage.resetsAt },
    ),
  );
}
