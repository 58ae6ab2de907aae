import { goalTypeSchema } from '@forelook/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, pgEnum, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owner } from './profiles';

export const goalType = pgEnum('goal_type', goalTypeSchema.enum);

export const goals = pgTable(
  'goals',
  {
    id: text('id').notNull(),
    userId: owner(),
    type: goalType('type').notNull(),
    target: smallint('target').notNull(),
    active: boolean('active').notNull().default(true),
    createdAt: instant('created_at').notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    check('goals_target', sql`${table.target} between 0 and 100`),
  ],
);
