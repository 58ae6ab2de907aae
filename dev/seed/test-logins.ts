import { randomUUID } from 'node:crypto';
import { DAILY_CHECKS, DAY_MS } from '@forelook/contract';
import { eq, max } from 'drizzle-orm';
import { checks } from '../../apps/server/src/database/schema/checks';
import { goals } from '../../apps/server/src/database/schema/goals';
import type { Seeder } from './seeder';

export const TEST_LOGINS = {
  free: { email: 'free@forelook.example', about: 'free, starts empty' },
  spent: { email: 'spent@forelook.example', about: 'free, 0 checks left today' },
  plus: { email: 'plus@forelook.example', about: 'Plus, with 60 days of history and two goals' },
};

const HISTORY_MS = 60 * DAY_MS;
const CHECKS_A_DAY = 3;

async function seedSpent(seeder: Seeder): Promise<void> {
  const { userId, isNew } = await seeder.ensureAccount(TEST_LOGINS.spent.email);
  await seeder.spend(userId, DAILY_CHECKS.free);
  const anHourAgo = new Date(Date.now() - DAY_MS / 24);
  if (isNew) await seeder.addHistory({ userId, count: DAILY_CHECKS.free, since: anHourAgo });
}

async function seedPlus(seeder: Seeder): Promise<void> {
  const { userId, isNew } = await seeder.ensureAccount(TEST_LOGINS.plus.email);
  await seeder.subscribe(userId);
  if (isNew) {
    await seeder.orm.insert(goals).values([
      { id: randomUUID(), userId, type: 'max_low_opens_daily', target: 2 },
      { id: randomUUID(), userId, type: 'min_avg_weekly', target: 60 },
    ]);
  }

  const [latest] = await seeder.orm
    .select({ at: max(checks.createdAt) })
    .from(checks)
    .where(eq(checks.userId, userId));
  const gap = Math.min(HISTORY_MS, Date.now() - (latest?.at?.getTime() ?? 0));
  const count = Math.floor(gap / DAY_MS) * CHECKS_A_DAY;
  await seeder.addHistory({ userId, count, since: new Date(Date.now() - gap) });
}

/** On a later run, this spends today's checks again and fills the days since Plus was last used. */
export async function seedTestLogins(seeder: Seeder): Promise<void> {
  await seeder.ensureAccount(TEST_LOGINS.free.email);
  await seedSpent(seeder);
  await seedPlus(seeder);
}
