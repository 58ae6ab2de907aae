import { storeSchema } from '@forelook/contract';
import { boolean, index, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owner } from './profiles';

export const storeEnum = pgEnum('store', storeSchema.enum);

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: storeEnum('store').notNull(),
    purchaseId: text('purchase_id').notNull(),
    userId: owner(),
    /** When what the store grants ends, or ended. Null until it has granted anything. */
    expiresAt: instant('expires_at'),
    renews: boolean('renews').notNull().default(false),
    /** The purchase that this one took over from, which must grant nothing more. */
    replaces: text('replaces'),
    /** When the store was asked for the answer that is kept here. */
    checkedAt: instant('checked_at'),
    /** Null once the purchase is too long over to come back by itself. */
    nextCheckAt: instant('next_check_at'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index('subscriptions_user').on(table.userId),
    index('subscriptions_due').on(table.nextCheckAt),
    index('subscriptions_replaces').on(table.replaces),
  ],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;
