import { HISTORY_DAYS, type Check, type Tier } from '@forelook/contract';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { User } from '../auth/access';
import { daysBefore } from '../clock';
import type { Orm } from '../database/database';
import { checks } from '../database/schema/checks';
import { deletedChecks } from '../database/schema/deleted-checks';
import { reflections } from '../database/schema/reflections';
import { param, statement } from '../database/statement';
import { ApiError } from '../http/api-error';
import { presentCheck } from './present-check';

/** What names one check. Its fields fill the parameters of `isCheck`. */
export type CheckRef = { userId: string; id: string };

export const isOwn = eq(checks.userId, param('userId'));
export const isCheck = and(isOwn, eq(checks.id, param('id')));
export const isVisible = gt(checks.createdAt, param('visibleAfter'));
export const hasStatus = (status: Check['status']) => eq(checks.status, status).inlineParams();

export const visibleAfter = (tier: Tier, now: Date): Date => daysBefore(now, HISTORY_DAYS[tier]);

/** Rows as `presentCheck` takes them. */
export function selectChecks(orm: Orm) {
  const { linkKey, searchTitle, localDate, ...shown } = getTableColumns(checks);
  const { checkId, userId, ...reflection } = getTableColumns(reflections);
  return orm
    .select({ ...shown, reflection })
    .from(checks)
    .leftJoin(reflections, and(eq(checkId, checks.id), eq(userId, checks.userId)));
}

export const selectDeletion = (orm: Orm) =>
  orm
    .select({ id: deletedChecks.id })
    .from(deletedChecks)
    .where(and(eq(deletedChecks.userId, param('userId')), eq(deletedChecks.id, param('id'))));

const findDeletion = statement('find_deletion', selectDeletion);
const findCheck = statement('find_check', (orm) =>
  selectChecks(orm).where(and(isCheck, isVisible)),
);

export async function wasDeleted(orm: Orm, ref: CheckRef): Promise<boolean> {
  return (await findDeletion(orm).execute(ref)).length > 0;
}

/** A check that is someone else's, hidden or deleted is not found. */
export async function readCheck(orm: Orm, user: User, id: string, now: Date): Promise<Check> {
  const [row] = await findCheck(orm).execute({
    userId: user.id,
    id,
    visibleAfter: visibleAfter(user.tier, now),
  });
  if (!row) throw new ApiError('not_found');
  return presentCheck(row);
}
