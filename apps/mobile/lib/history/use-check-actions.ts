import { useUser } from '@/lib/runtime/context';

export { UNDO_MS } from './check-actions';

export function useCheckActions() {
  return useUser().actions;
}
