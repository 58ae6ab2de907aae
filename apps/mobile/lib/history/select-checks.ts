import { type Decision, foldForSearch, type ScoredCheck, searchWords } from '@forelook/contract';
import { onceEach } from '@/lib/stores/once-each';
import { newestFirst, timeOf } from './check-time';

interface Selection {
  decision?: Decision;
  q?: string;
  withinMinutes?: number;
  from: number;
}

const searchText = onceEach((check: ScoredCheck) => foldForSearch(check.title));

/** Keeps the order, except that checks which fit into some minutes come best score first. */
export function selectChecks(checks: ScoredCheck[], selection: Selection): ScoredCheck[] {
  const { decision, withinMinutes, from } = selection;
  const words = searchWords(selection.q);
  const matches = checks.filter(
    (check) =>
      (!decision || check.decision === decision) &&
      timeOf(check) >= from &&
      words.every((word) => searchText(check).includes(word)),
  );
  if (withinMinutes === undefined) return matches;

  return matches
    .filter(({ minutes }) => minutes !== null && minutes <= withinMinutes)
    .sort((a, b) => b.score - a.score || newestFirst(a, b));
}
