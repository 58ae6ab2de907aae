import { sql } from 'drizzle-orm';
import { check, date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { owner } from './profiles';

export const dailyUsage = pgTable(
  'daily_usage',
  {
    userId: owner(),
    localDate: date('local_date').notNull(),
    count: integer('count').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.localDate] }),
    check('daily_usage_count', sql`${table.count} >= 0`),
  ],
);
