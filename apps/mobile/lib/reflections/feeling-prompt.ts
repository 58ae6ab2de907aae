import { createStore } from 'zustand';
import type { UserBase } from '@/lib/runtime/base';

export type FeelingPrompt = ReturnType<typeof createFeelingPrompt>;

/** The check that the user has just come back from. */
export function createFeelingPrompt({ system, lifetime }: UserBase) {
  const store = createStore<{ checkId: string | null }>(() => ({ checkId: null }));
  let stopWaiting: (() => void) | undefined;

  function show(checkId: string | null) {
    stopWaiting?.();
    store.setState({ checkId });
  }

  return {
    store,
    ask: (checkId: string) => show(checkId),
    askOnReturn(checkId: string) {
      show(null);
      stopWaiting = lifetime.hold(system.watchReturn(() => show(checkId)));
    },
    dismiss: () => show(null),
  };
}
