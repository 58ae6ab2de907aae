import { customType, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { onePerCheck } from './checks';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const thumbnails = pgTable(
  'thumbnails',
  {
    checkId: text('check_id').notNull(),
    userId: uuid('user_id').notNull(),
    /** A small WebP, or null when no copy could be made. */
    image: bytes('image'),
  },
  (table) => onePerCheck('thumbnails', table),
);
