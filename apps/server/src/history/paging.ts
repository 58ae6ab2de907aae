import { isScored, type ScoredCheck } from '@forelook/contract';
import { and, desc, sql } from 'drizzle-orm';
import { hasStatus, isOwn, isVisible } from '../checks/check-queries';
import { presentCheck, type StoredCheck } from '../checks/present-check';
import { checks } from '../database/schema/checks';
import { param } from '../database/statement';
import { positionOf, type Position } from './cursor';

export const inHistory = and(isOwn, hasStatus('scored'), isVisible);
export const newestFirst = [desc(checks.createdAt), desc(checks.id)];

export const isPastPosition = sql`(${checks.createdAt}, ${checks.id}) < (${param('positionTime')}, ${param('positionId')})`;

export const positionValues = ([time, id]: Position) => ({
  positionTime: new Date(time),
  positionId: id,
});

export const presentScored = (rows: StoredCheck[]): ScoredCheck[] =>
  rows.map(presentCheck).filter(isScored);

/** Takes rows that were read with a limit of one more than `size`. */
export function pageOf(rows: StoredCheck[], size: number) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: presentScored(rows.slice(0, size)), next: last && positionOf(last) };
}
