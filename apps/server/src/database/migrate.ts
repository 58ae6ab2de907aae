import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { connectionConfig, type DatabaseAddress } from './connection';

/** Found from the package, since this file's own place differs between source and build. */
export const MIGRATIONS_FOLDER = join(
  dirname(createRequire(import.meta.url).resolve('@forelook/server/package.json')),
  'drizzle',
);

/** Applies what is missing. Copies that start together take turns. */
export async function migrateDatabase(
  address: DatabaseAddress,
  migrationsFolder = MIGRATIONS_FOLDER,
): Promise<void> {
  const client = new Client(connectionConfig(address));
  await client.connect();
  try {
    // The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('forelook migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
