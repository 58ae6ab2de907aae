import { LAPSE_GRACE_DAYS, tierAt, type Profile } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { BillingService } from '../billing/billing.service';
import { Clock, daysAfter } from '../clock';
import { Database } from '../database/database';
import { profiles, type ProfileRow } from '../database/schema/profiles';
import { movedTo, quotaDay } from '../usage/quota-day';
import { lockProfile, ofLiveAccount } from './lock-profile';

function hiddenHistoryRemovedAt({ plusExpiresAt, lapseClearedAt }: ProfileRow, now: Date) {
  if (!plusExpiresAt || plusExpiresAt > now) return null;
  if (lapseClearedAt && lapseClearedAt >= plusExpiresAt) return null;
  return daysAfter(plusExpiresAt, LAPSE_GRACE_DAYS).toISOString();
}

@Injectable()
export class ProfileService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly billing: BillingService,
  ) {}

  /** `email` has passed the contract's schema, which lowers its case. */
  async findOrCreate(email: string): Promise<ProfileRow> {
    return ofLiveAccount(
      await this.database.orm
        .insert(profiles)
        .values({ email, createdAt: this.clock.now() })
        .onConflictDoUpdate({ target: profiles.email, set: { email } })
        .returning(),
    );
  }

  async present(userId: string): Promise<Profile> {
    const now = this.clock.now();
    const row = ofLiveAccount(
      await this.database.orm.select().from(profiles).where(eq(profiles.id, userId)),
    );
    const { timezone } = quotaDay(row, now);
    return {
      id: row.id,
      email: row.email,
      tier: tierAt(row.plusExpiresAt, now),
      plusExpiresAt: row.plusExpiresAt?.toISOString() ?? null,
      subscription: await this.billing.subscriptionOf(userId),
      hiddenHistoryRemovedAt: hiddenHistoryRemovedAt(row, now),
      timezone,
      nextTimezone: row.nextTimezone === timezone ? null : row.nextTimezone,
      createdAt: row.createdAt.toISOString(),
    };
  }

  changeTimezone(userId: string, timezone: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const zones = movedTo(timezone, await lockProfile(tx, userId), this.clock.now());
      await tx.update(profiles).set(zones).where(eq(profiles.id, userId));
    });
  }
}
