import type { ScoredCheck } from '@forelook/contract';
import { onceEach } from '@/lib/stores/once-each';

export const timeOf = onceEach((check: ScoredCheck) => Date.parse(check.createdAt));

export function newestFirst(a: ScoredCheck, b: ScoredCheck): number {
  return timeOf(b) - timeOf(a) || (a.id < b.id ? 1 : -1);
}
