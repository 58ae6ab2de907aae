import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const rateLimits = pgTable('rate_limits', {
  /** A keyed hash, so that the table names nobody. */
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  endsAt: instant('ends_at').notNull(),
});
