import { DAILY_CHECKS, REPEAT_WINDOW_MS, tierAt } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, exists, gt, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database, type Orm } from '../database/database';
import { checks, type CheckRow } from '../database/schema/checks';
import { param, params, statement } from '../database/statement';
import { ApiError, secondsUntil } from '../http/api-error';
import { RateLimiter, type HourlyLimit } from '../http/rate-limiter';
import { lockProfile } from '../profile/lock-profile';
import { quotaDay, resetOf } from '../usage/quota-day';
import { selectCharged } from '../usage/usage.service';
import { hasStatus, isCheck, isOwn, selectDeletion, type CheckRef } from './check-queries';
import { abandonedBefore, isAbandoned, TIMED_OUT } from './ending';

/** What is known of a check before anything is read. */
export type Draft = CheckRef &
  Pick<CheckRow, 'inputKind' | 'url' | 'linkKey' | 'host' | 'sourceType' | 'stage'>;

export type Admission =
  /** One of today's checks is held for the draft, which is now pending. */
  | { kind: 'held' }
  /** The check with this id answers the request: the same one sent again, or a repeat. */
  | { kind: 'answered'; id: string }
  /** The same id or link is being checked, and its outcome decides this request. */
  | { kind: 'busy' };

/** Failed checks are free, so starting one has a limit of its own. */
const ATTEMPTS: HourlyLimit = { name: 'checks started', max: 120 };

const findStanding = statement('find_standing', (orm) => {
  const where = (...conditions: (SQL | undefined)[]) =>
    orm
      .select({ id: checks.id })
      .from(checks)
      .where(and(isOwn, ...conditions));
  const sameLink = eq(checks.linkKey, param('repeatKey'));
  const sameDay = eq(checks.localDate, param('localDate'));
  const own = orm.select({ status: checks.status }).from(checks).where(isCheck);
  const repeat = where(hasStatus('scored'), gt(checks.createdAt, param('repeatAfter')), sameLink)
    .orderBy(desc(checks.createdAt))
    .limit(1);
  return orm
    .select({
      status: sql<CheckRow['status'] | null>`${own}`,
      deleted: sql<boolean>`${exists(selectDeletion(orm))}`,
      repeatId: sql<string | null>`${repeat}`,
      linkPending: sql<boolean>`${exists(where(hasStatus('pending'), sameLink))}`,
      abandoned: sql<boolean>`${exists(where(isAbandoned))}`,
      held: orm.$count(checks, and(isOwn, hasStatus('pending'), sameDay)),
      charged: sql<number>`coalesce(${selectCharged(orm)}, 0)`,
    })
    .from(sql`(select) as one_row`);
});

const failAbandoned = statement('fail_abandoned', (orm) =>
  orm.update(checks).set(TIMED_OUT).where(and(isOwn, isAbandoned)),
);

const insertPending = statement('insert_pending', (orm) =>
  orm.insert(checks).values({
    id: param('id'),
    userId: param('userId'),
    inputKind: param('inputKind'),
    sourceType: param('sourceType'),
    status: 'pending',
    ...params('url', 'linkKey', 'host', 'stage', 'localDate', 'createdAt'),
  }),
);

/** Decides whether a check may start. A pending row is a hold on one of the day's checks. */
@Injectable()
export class AdmissionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
  ) {}

  admit(draft: Draft, recheck: boolean): Promise<Admission> {
    return this.database.transaction((tx) => this.decide(tx, draft, recheck));
  }

  async releaseAbandoned(userId: string, orm: Orm = this.database.orm): Promise<void> {
    const now = this.clock.now();
    await failAbandoned(orm).execute({ userId, abandonedBefore: abandonedBefore(now) });
  }

  private async decide(tx: Orm, draft: Draft, recheck: boolean): Promise<Admission> {
    const profile = await lockProfile(tx, draft.userId);
    const now = this.clock.now();
    const day = quotaDay(profile, now);
    const [standing] = await findStanding(tx).execute({
      ...draft,
      localDate: day.date,
      repeatKey: recheck ? null : draft.linkKey,
      repeatAfter: new Date(now.getTime() - REPEAT_WINDOW_MS),
      abandonedBefore: abandonedBefore(now),
    });

    if (!standing || standing.deleted) throw new ApiError('not_found');
    if (standing.abandoned) {
      await this.releaseAbandoned(draft.userId, tx);
      return this.decide(tx, draft, recheck);
    }
    if (standing.status === 'pending') return { kind: 'busy' };
    if (standing.status) return { kind: 'answered', id: draft.id };
    if (standing.repeatId) return { kind: 'answered', id: standing.repeatId };
    if (standing.linkPending) return { kind: 'busy' };
    if (standing.charged + standing.held >= DAILY_CHECKS[tierAt(profile.plusExpiresAt, now)]) {
      throw new ApiError('quota_exceeded', { retryAfterSeconds: secondsUntil(resetOf(day), now) });
    }

    await this.limiter.take(tx, ATTEMPTS, draft.userId);
    await insertPending(tx).execute({ ...draft, localDate: day.date, createdAt: now });
    return { kind: 'held' };
  }
}
