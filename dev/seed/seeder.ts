import type { INestApplication } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { BillingService } from '../../apps/server/src/billing/billing.service';
import { daysAfter } from '../../apps/server/src/clock';
import { Database } from '../../apps/server/src/database/database';
import { dailyUsage } from '../../apps/server/src/database/schema/daily-usage';
import { profiles } from '../../apps/server/src/database/schema/profiles';
import type { ServerServices } from '../../apps/server/src/services';
import type { startDevStore } from '../store';
import { addHistory, type HistoryPlan } from './history';
import { scoreLibrary, type ScoredItem } from './library';

export type Seeder = ReturnType<typeof createSeeder>;

/** From yesterday, for every time zone, to a week on, for a server that is left running. */
const SPENT_DAYS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** Puts accounts into a given state. It only ever adds. */
export function createSeeder(
  app: INestApplication,
  services: ServerServices,
  store: Awaited<ReturnType<typeof startDevStore>>,
) {
  const database = app.get(Database);
  const { orm } = database;
  let library: Promise<ScoredItem[]> | undefined;

  return {
    orm,

    async ensureAccount(email: string) {
      const created = await orm
        .insert(profiles)
        .values({ email })
        .onConflictDoNothing()
        .returning();
      const [profile] = await orm.select().from(profiles).where(eq(profiles.email, email));
      return { userId: profile!.id, isNew: created.length > 0 };
    },

    async subscribe(userId: string) {
      await app.get(BillingService).redeem(userId, await store.subscribe(userId));
    },

    async spend(userId: string, count: number) {
      const dates = SPENT_DAYS.map((days) =>
        daysAfter(new Date(), days).toISOString().slice(0, 10),
      );
      await orm
        .insert(dailyUsage)
        .values(dates.map((localDate) => ({ userId, localDate, count })))
        .onConflictDoUpdate({
          target: [dailyUsage.userId, dailyUsage.localDate],
          set: { count: sql`greatest(${dailyUsage.count}, ${count})` },
        });
    },

    async addHistory(plan: HistoryPlan) {
      if (plan.count < 1) return;
      const items = await (library ??= scoreLibrary(services));
      await database.transaction((tx) => addHistory(tx, plan, items));
    },
  };
}
