import type { Check, DecideRequest, ReflectRequest } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { clamp } from 'date-fns/clamp';
import { and, eq, lte } from 'drizzle-orm';
import type { User } from '../auth/access';
import { readCheck } from '../checks/check-queries';
import { Clock } from '../clock';
import { Database, type Orm } from '../database/database';
import { checks, type CheckRow } from '../database/schema/checks';
import { reflections } from '../database/schema/reflections';
import { ApiError } from '../http/api-error';
import { nextVersion } from '../profile/lock-profile';

/** Capped at now, or a phone with a fast clock would win against everything that follows. */
const actionTime = (claimed: string | undefined, now: Date): Date =>
  claimed ? clamp(claimed, { start: 0, end: now }) : now;

const supersedes = (time: Date, earlier: string | null) => !earlier || time >= new Date(earlier);

/** What a user does with a verdict. Actions may come late, twice or out of order: the latest wins. */
@Injectable()
export class ActionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  decide(user: User, id: string, { decision, decidedAt }: DecideRequest): Promise<Check> {
    const time = actionTime(decidedAt, this.clock.now());
    const opens = decision === 'opened';
    return this.change(user, id, async (check) => {
      if (opens && check.inputKind === 'image') {
        throw new ApiError('invalid_request', { message: 'An image has no link to open.' });
      }
      return {
        ...(supersedes(time, check.decidedAt) && { decision, decidedAt: time }),
        ...(opens && supersedes(time, check.openedAt) && { openedAt: time }),
      };
    });
  }

  reflect(user: User, id: string, request: ReflectRequest): Promise<Check> {
    const reflectedAt = actionTime(request.reflectedAt, this.clock.now());
    const written = { ...request, reflectedAt };
    return this.change(user, id, async (_check, tx) => {
      await tx
        .insert(reflections)
        .values({ ...written, checkId: id, userId: user.id, createdAt: reflectedAt })
        .onConflictDoUpdate({
          target: [reflections.checkId, reflections.userId],
          set: written,
          setWhere: lte(reflections.reflectedAt, reflectedAt),
        });
      return {};
    });
  }

  /** Runs `act` on a scored check, stores the fields that it returns, and marks the check for sync. */
  private change(
    user: User,
    id: string,
    act: (check: Check, tx: Orm) => Promise<Partial<CheckRow>>,
  ): Promise<Check> {
    const now = this.clock.now();
    return this.database.transaction(async (tx) => {
      const version = await nextVersion(tx, user.id);
      const check = await readCheck(tx, user, id, now);
      if (check.status !== 'scored') {
        throw new ApiError('invalid_request', { message: 'That check has no verdict to act on.' });
      }
      await tx
        .update(checks)
        .set({ ...(await act(check, tx)), version })
        .where(and(eq(checks.userId, user.id), eq(checks.id, id)));
      return readCheck(tx, user, id, now);
    });
  }
}
