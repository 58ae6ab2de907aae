import { Inject, Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Clock } from '../clock';
import { keyedHash } from '../config/keyed-hash';
import type { Settings } from '../config/settings';
import type { Orm } from '../database/database';
import { rateLimits } from '../database/schema/rate-limits';
import { param, statement } from '../database/statement';
import { SETTINGS } from '../tokens';
import { ApiError, secondsUntil } from './api-error';

export interface HourlyLimit {
  name: string;
  max: number;
}

const HOUR_MS = 3_600_000;

const countTry = statement('count_try', (orm) => {
  const over = sql`${rateLimits.endsAt} <= ${param('now')}`;
  return orm
    .insert(rateLimits)
    .values({ key: param('key'), count: 1, endsAt: param('endsAt') })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${over} then 1 else ${rateLimits.count} + 1 end`,
        endsAt: sql`case when ${over} then excluded.ends_at else ${rateLimits.endsAt} end`,
      },
    })
    .returning();
});

/** Limits that all copies of the server count together. */
@Injectable()
export class RateLimiter {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Counts one try by `subject`. Once the hour's are used, gives the seconds until the next. */
  async count(orm: Orm, limit: HourlyLimit, subject: string): Promise<number | undefined> {
    const now = this.clock.now();
    const [hour] = await countTry(orm).execute({
      key: keyedHash(this.settings, limit.name, subject),
      now,
      endsAt: new Date(now.getTime() + HOUR_MS),
    });
    return hour && hour.count > limit.max ? secondsUntil(hour.endsAt, now) : undefined;
  }

  /** Counts one try, and refuses the request once the hour's are used. */
  async take(orm: Orm, limit: HourlyLimit, subject: string): Promise<void> {
    const retryAfterSeconds = await this.count(orm, limit, subject);
    if (retryAfterSeconds) throw new ApiError('rate_limited', { retryAfterSeconds });
  }

  async giveBack(orm: Orm, limit: HourlyLimit, subject: string): Promise<void> {
    await orm
      .update(rateLimits)
      .set({ count: sql`${rateLimits.count} - 1` })
      .where(eq(rateLimits.key, keyedHash(this.settings, limit.name, subject)));
  }
}
