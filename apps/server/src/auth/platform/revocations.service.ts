import { Inject, Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { addMinutes } from 'date-fns/addMinutes';
import { eq, lte } from 'drizzle-orm';
import { Clock, daysBefore } from '../../clock';
import { Database } from '../../database/database';
import { identities, type RevocationRow, revocations } from '../../database/schema/identities';
import { describeError } from '../../logging/describe-error';
import type { ServerServices } from '../../services';
import { SERVICES } from '../../tokens';
import { TokenSeal } from './token-seal';

const RETRY_MINUTES = 30;
/** Nothing of a deleted account may be kept for 30 days. */
const GIVE_UP_DAYS = 28;

@Injectable()
export class RevocationsService {
  private readonly logger = new Logger('Revocations');

  constructor(
    @Inject(SERVICES) private readonly services: ServerServices,
    private readonly database: Database,
    private readonly tokenSeal: TokenSeal,
    private readonly clock: Clock,
  ) {}

  /** Call before deleting the user. What a provider cannot revoke now is tried again later. */
  async revokeFor(userId: string): Promise<void> {
    const { orm } = this.database;
    const createdAt = this.clock.now();
    const nextTryAt = addMinutes(createdAt, RETRY_MINUTES);
    const owned = await orm.select().from(identities).where(eq(identities.userId, userId));
    const tokens = owned.flatMap(({ provider, sealedToken }) =>
      sealedToken ? [{ provider, sealedToken, createdAt, nextTryAt }] : [],
    );
    if (tokens.length > 0)
      await this.attempt(await orm.insert(revocations).values(tokens).returning());
  }

  @Cron(CronExpression.EVERY_10_MINUTES, { waitForCompletion: true })
  async retry(): Promise<void> {
    const { orm } = this.database;
    const now = this.clock.now();
    try {
      await orm
        .delete(revocations)
        .where(lte(revocations.createdAt, daysBefore(now, GIVE_UP_DAYS)));
      const due = await orm
        .update(revocations)
        .set({ nextTryAt: addMinutes(now, RETRY_MINUTES) })
        .where(lte(revocations.nextTryAt, now))
        .returning();
      await this.attempt(due);
    } catch (error) {
      this.logger.error({ msg: 'job failed', error: describeError(error) });
    }
  }

  private async attempt(rows: RevocationRow[]): Promise<void> {
    for (const { id, provider, sealedToken } of rows) {
      const grants = this.services.identityProviders[provider]?.grants;
      if (!grants) continue;
      try {
        await grants.revoke(await this.tokenSeal.open(sealedToken));
        await this.database.orm.delete(revocations).where(eq(revocations.id, id));
      } catch (error) {
        this.logger.warn({ msg: 'token not revoked', provider, error: describeError(error) });
      }
    }
  }
}
