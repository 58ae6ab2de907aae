import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const profiles = pgTable(
  'profiles',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').notNull().unique(),
    /** The tier follows from this at each request. */
    plusExpiresAt: instant('plus_expires_at'),
    /** When the checks that a lapse hid were last removed. */
    lapseClearedAt: instant('lapse_cleared_at'),
    /** Null until the app names one. */
    timezone: text('timezone'),
    nextTimezone: text('next_timezone'),
    /** The first day that is counted in `nextTimezone`. */
    nextTimezoneFrom: date('next_timezone_from'),
    /** Rises with each change to the user's history. */
    syncVersion: integer('sync_version').notNull().default(0),
    /** A phone that is behind this version has missed deletions and must start again. */
    syncFloor: integer('sync_floor').notNull().default(0),
    createdAt: instant('created_at').notNull().defaultNow(),
  },
  (table) => [index('profiles_plus_expiry').on(table.plusExpiresAt)],
);
export type ProfileRow = typeof profiles.$inferSelect;

/** The column that ties a row to its user, and removes it with the account. */
export const owner = () =>
  uuid('user_id')
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });
