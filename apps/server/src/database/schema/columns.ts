import { timestamp } from 'drizzle-orm/pg-core';

/** Kept to the millisecond, so that a value survives the trip through a `Date` or a cursor. */
export const instant = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });
