import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owner } from './profiles';

/** All that is left of a deleted check, so that the deletion reaches the user's other phones. */
export const deletedChecks = pgTable(
  'deleted_checks',
  {
    id: text('id').notNull(),
    userId: owner(),
    version: integer('version').notNull(),
    deletedAt: instant('deleted_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.userId] }),
    index('deleted_checks_changes').on(table.userId, table.version),
    index('deleted_checks_age').on(table.deletedAt),
  ],
);
