import type { ScoredCheck } from '@forelook/contract';
import { useStore } from 'zustand';
import { useCheck } from '@/lib/history/use-check';
import { useUser } from '@/lib/runtime/context';

export function useFeelingPrompt(): { check: ScoredCheck | null; dismiss(): void } {
  const { prompt } = useUser();
  const check = useCheck(useStore(prompt.store, ({ checkId }) => checkId));
  return { check: check && !check.reflection ? check : null, dismiss: prompt.dismiss };
}
