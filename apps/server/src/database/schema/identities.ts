import { providerSchema } from '@forelook/contract';
import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owner } from './profiles';

export const providerEnum = pgEnum('provider', providerSchema.enum);

export const identities = pgTable(
  'identities',
  {
    provider: providerEnum('provider').notNull(),
    subject: text('subject').notNull(),
    userId: owner(),
    /** The provider's refresh token, encrypted. It is kept only to be revoked. */
    sealedToken: text('sealed_token'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user').on(table.userId),
  ],
);

/** Tokens of deleted accounts that their provider has yet to revoke. They name no user. */
export const revocations = pgTable('revocations', {
  id: uuid('id').primaryKey().defaultRandom(),
  provider: providerEnum('provider').notNull(),
  sealedToken: text('sealed_token').notNull(),
  nextTryAt: instant('next_try_at').notNull(),
  createdAt: instant('created_at').notNull(),
});
export type RevocationRow = typeof revocations.$inferSelect;
