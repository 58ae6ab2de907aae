import { DAILY_CHECKS, type Usage } from '@forelook/contract';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { User } from '../auth/access';
import { Clock } from '../clock';
import { Database, type Orm } from '../database/database';
import { dailyUsage } from '../database/schema/daily-usage';
import { param, statement } from '../database/statement';
import { quotaDay, resetOf } from './quota-day';

export const selectCharged = (orm: Orm) =>
  orm
    .select({ count: dailyUsage.count })
    .from(dailyUsage)
    .where(
      and(eq(dailyUsage.userId, param('userId')), eq(dailyUsage.localDate, param('localDate'))),
    );

const findCharged = statement('find_charged', selectCharged);

@Injectable()
export class UsageService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async of(user: User): Promise<Usage> {
    const day = quotaDay(user, this.clock.now());
    const [charged] = await findCharged(this.database.orm).execute({
      userId: user.id,
      localDate: day.date,
    });
    return {
      count: charged?.count ?? 0,
      limit: DAILY_CHECKS[user.tier],
      resetsAt: resetOf(day).toISOString(),
    };
  }
}
