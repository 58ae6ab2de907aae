import { pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tries: smallint('tries').notNull().default(0),
  sentAt: instant('sent_at').notNull(),
});
