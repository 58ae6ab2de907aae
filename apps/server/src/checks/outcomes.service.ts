import type { Check, Stage } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { checks } from '../database/schema/checks';
import { dailyUsage } from '../database/schema/daily-usage';
import { params, statement } from '../database/statement';
import { lockProfile, raiseVersion } from '../profile/lock-profile';
import { hasStatus, isCheck, wasDeleted, type CheckRef } from './check-queries';
import type { Ending } from './ending';
import { FINDING_FIELDS, type Findings } from './findings';
import { presentCheck } from './present-check';

const isPending = and(isCheck, hasStatus('pending'));

/** One statement, so the score and its charge are stored together or not at all. */
const scoreAndCharge = statement('score_and_charge', (orm) => {
  const raised = orm.$with('raised').as(raiseVersion(orm));
  const scored = orm.$with('scored').as(
    orm
      .update(checks)
      .set({ ...params(...FINDING_FIELDS), status: 'scored', stage: null, version: raised.version })
      .from(raised)
      .where(isPending)
      .returning(getTableColumns(checks)),
  );
  const charged = orm.$with('charged').as(
    orm
      .insert(dailyUsage)
      .select(sql`select ${scored.userId}, ${scored.localDate}, 1 from ${scored}`)
      .onConflictDoUpdate({
        target: [dailyUsage.userId, dailyUsage.localDate],
        set: { count: sql`${dailyUsage.count} + 1` },
      }),
  );
  return orm.with(raised, scored, charged).select().from(scored);
});

const endPending = statement('end_pending', (orm) =>
  orm
    .update(checks)
    .set(params('status', 'stage', 'errorCode', 'errorMessage'))
    .where(isPending),
);

const findStage = statement('find_stage', (orm) =>
  orm.select({ stage: checks.stage }).from(checks).where(isPending),
);

const setStage = statement('set_stage', (orm) =>
  orm.update(checks).set(params('stage')).where(isPending),
);

/** Each write here needs the check to be pending, so exactly one of them ends it. */
@Injectable()
export class OutcomesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Undefined when the check had already ended. */
  async score(ref: CheckRef, findings: Findings): Promise<Check | undefined> {
    const [row] = await scoreAndCharge(this.database.orm).execute({ ...ref, ...findings });
    return row && presentCheck({ ...row, reflection: null });
  }

  async end(ref: CheckRef, ending: Ending): Promise<void> {
    await endPending(this.database.orm).execute({ ...ref, ...ending });
  }

  /** Ends a check that may not have arrived yet. If it comes later, it finds itself ended. */
  forestall({ userId, id }: CheckRef, ending: Ending): Promise<void> {
    return this.database.transaction(async (tx) => {
      await lockProfile(tx, userId);
      // An id that is another user's check is left alone, and so is not found.
      const started = await tx.$count(
        checks,
        and(eq(checks.id, id), ne(checks.status, 'cancelled')),
      );
      if (started) {
        await endPending(tx).execute({ userId, id, ...ending });
      } else if (!(await wasDeleted(tx, { userId, id }))) {
        const createdAt = this.clock.now();
        await tx
          .insert(checks)
          .values({ userId, id, inputKind: 'url', sourceType: 'other', createdAt, ...ending })
          .onConflictDoNothing();
      }
    });
  }

  /** Shows the stage to those who poll. False once the check has ended, on whichever server. */
  async report(ref: CheckRef, stage: Stage | null): Promise<boolean> {
    const { orm } = this.database;
    const [pending] = await findStage(orm).execute(ref);
    if (pending && pending.stage !== stage) await setStage(orm).execute({ ...ref, stage });
    return pending !== undefined;
  }
}
