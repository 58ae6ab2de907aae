import { HISTORY_DAYS, LAPSE_GRACE_DAYS, statusSchema } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, isNull, lt, lte, max, or, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { CODE_MINUTES } from '../auth/sign-in-code.service';
import { BillingService } from '../billing/billing.service';
import { hasStatus, visibleAfter } from '../checks/check-queries';
import { abandonedBefore, isAbandoned, TIMED_OUT } from '../checks/ending';
import { Clock, daysBefore } from '../clock';
import { Database } from '../database/database';
import { deleteBatch } from '../database/delete-batch';
import { checks } from '../database/schema/checks';
import { dailyUsage } from '../database/schema/daily-usage';
import { deletedChecks } from '../database/schema/deleted-checks';
import { profiles } from '../database/schema/profiles';
import { rateLimits } from '../database/schema/rate-limits';
import { sessions } from '../database/schema/sessions';
import { signInCodes } from '../database/schema/sign-in-codes';

/** For what no screen shows: unscored checks, daily counts and the ids of deleted checks. */
export const BOOKKEEPING_DAYS = 30;

function expiredRows(now: Date): [PgTable, SQL | undefined][] {
  const bookkeeping = daysBefore(now, BOOKKEEPING_DAYS);
  return [
    ...statusSchema.options.map((status): [PgTable, SQL | undefined] => {
      const cutoff = status === 'scored' ? daysBefore(now, HISTORY_DAYS.plus) : bookkeeping;
      return [checks, and(hasStatus(status), lte(checks.createdAt, cutoff))];
    }),
    [dailyUsage, lt(dailyUsage.localDate, bookkeeping.toISOString())],
    [sessions, lte(sessions.expiresAt, now)],
    [signInCodes, lte(signInCodes.sentAt, subMinutes(now, CODE_MINUTES))],
    [rateLimits, lte(rateLimits.endsAt, now)],
  ];
}

const lapseIsDue = (now: Date) =>
  and(
    lte(profiles.plusExpiresAt, daysBefore(now, LAPSE_GRACE_DAYS)),
    or(isNull(profiles.lapseClearedAt), lt(profiles.lapseClearedAt, profiles.plusExpiresAt)),
  );

/** Each step commits by itself, so a run can be cut short, repeated or overlapped without harm. */
@Injectable()
export class RetentionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly billing: BillingService,
  ) {}

  async run(signal?: AbortSignal): Promise<void> {
    const { orm } = this.database;
    const now = this.clock.now();
    const repeat = async (step: () => Promise<boolean | void>) => {
      while (!signal?.aborted && (await step()));
    };

    for (const [table, where] of expiredRows(now)) {
      await repeat(() => deleteBatch(orm, table, where));
    }

    const isOld = lte(deletedChecks.deletedAt, daysBefore(now, BOOKKEEPING_DAYS));
    const deleters = orm.selectDistinct({ id: deletedChecks.userId }).from(deletedChecks);
    for (const { id } of await deleters.where(isOld)) {
      await repeat(() => this.forgetDeletions(id, isOld));
    }

    const lapsed = await orm.select({ id: profiles.id }).from(profiles).where(lapseIsDue(now));
    for (const { id } of lapsed) {
      if (signal?.aborted || !(await this.billing.confirmLapse(id))) continue;
      await repeat(() => this.removeHiddenByLapse(id, now));
    }
  }

  async failAbandonedChecks(): Promise<void> {
    await this.database.orm
      .update(checks)
      .set(TIMED_OUT)
      .where(isAbandoned)
      .execute({ abandonedBefore: abandonedBefore(this.clock.now()) });
  }

  /** A phone that has not heard of these deletions now falls below the floor, and starts again. */
  private forgetDeletions(userId: string, isOld: SQL): Promise<void> {
    const where = and(eq(deletedChecks.userId, userId), isOld);
    return this.database.transaction(async (tx) => {
      const newest = tx.select({ version: max(deletedChecks.version) }).from(deletedChecks);
      await tx
        .update(profiles)
        .set({ syncFloor: sql`greatest(${profiles.syncFloor}, ${newest.where(where)})` })
        .where(eq(profiles.id, userId));
      await tx.delete(deletedChecks).where(where);
    });
  }

  /** One batch, with the profile locked, so that a renewal stops the removal at once. */
  private removeHiddenByLapse(userId: string, now: Date): Promise<boolean> {
    const isUser = eq(profiles.id, userId);
    const raised = sql`${profiles.syncVersion} + 1`;
    return this.database.transaction(async (tx) => {
      const [profile] = await tx
        .update(profiles)
        .set({ syncVersion: raised, syncFloor: raised })
        .where(and(isUser, lapseIsDue(now)))
        .returning();
      if (!profile?.plusExpiresAt) return false;
      const hidden = and(
        eq(checks.userId, userId),
        hasStatus('scored'),
        lte(checks.createdAt, visibleAfter('free', profile.plusExpiresAt)),
      );
      const more = await deleteBatch(tx, checks, hidden);
      if (!more) await tx.update(profiles).set({ lapseClearedAt: now }).where(isUser);
      return more;
    });
  }
}
