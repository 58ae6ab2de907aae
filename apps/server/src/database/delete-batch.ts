import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Orm } from './database';

const BATCH_SIZE = 1000;

/** Deletes some matching rows, passing over any that are in use. True while more may be left. */
export async function deleteBatch(orm: Orm, table: PgTable, where?: SQL): Promise<boolean> {
  const batch = sql`select ctid from ${table} where ${where} limit ${BATCH_SIZE} for update skip locked`;
  const { rowCount } = await orm.delete(table).where(sql`ctid = any(array(${batch}))`);
  return rowCount === BATCH_SIZE;
}
