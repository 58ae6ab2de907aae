import { useStore } from 'zustand';
import { useUser } from '@/lib/runtime/context';

export function useCheckRun() {
  const { runner, recheck } = useUser().checker;
  const { cancel, retry, dismiss } = runner;
  return { run: useStore(runner.store, ({ run }) => run), cancel, retry, dismiss, recheck };
}
