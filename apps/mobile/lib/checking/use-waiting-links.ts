import { useStore } from 'zustand';
import { useUser } from '@/lib/runtime/context';

export function useWaitingLinks() {
  const { waiting, checker } = useUser();
  return { ...useStore(waiting.store), check: checker.checkWaiting, remove: waiting.remove };
}
