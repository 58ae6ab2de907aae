import { feelingSchema, MAX_NOTE_LENGTH } from '@forelook/contract';
import { sql } from 'drizzle-orm';
import { check, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { onePerCheck } from './checks';
import { instant } from './columns';

export const feeling = pgEnum('feeling', feelingSchema.enum);

export const reflections = pgTable(
  'reflections',
  {
    id: uuid('id').notNull().defaultRandom(),
    checkId: text('check_id').notNull(),
    userId: uuid('user_id').notNull(),
    feeling: feeling('feeling').notNull(),
    rating: smallint('rating').notNull(),
    note: text('note').notNull().default(''),
    createdAt: instant('created_at').notNull().defaultNow(),
    /** When the user last wrote it. */
    reflectedAt: instant('reflected_at').notNull().defaultNow(),
  },
  (table) => [
    ...onePerCheck('reflections', table),
    check('reflections_rating', sql`rating between 1 and 5`),
    check('reflections_note', sql.raw(`char_length(note) <= ${MAX_NOTE_LENGTH}`)),
  ],
);
export type ReflectionRow = typeof reflections.$inferSelect;
