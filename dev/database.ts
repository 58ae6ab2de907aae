import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { connectionConfig, type DatabaseAddress } from '../apps/server/src/database/connection';

const NO_SUCH_DATABASE = '3D000';

async function run(address: DatabaseAddress, statement: string): Promise<void> {
  const client = new Client(connectionConfig(address));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function create(address: DatabaseAddress): Promise<void> {
  const url = new URL(address.DATABASE_URL);
  const name = escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  await run(
    { ...address, DATABASE_URL: url.href },
    `create database ${name} template template0 encoding 'UTF8'`,
  );
}

/** Creates the database if it is missing. Any failure is one line that names the setting. */
export async function ensureDatabase(address: DatabaseAddress): Promise<void> {
  try {
    await run(address, 'select 1').catch((error: unknown) => {
      if (error instanceof DatabaseError && error.code === NO_SUCH_DATABASE) return create(address);
      throw error;
    });
  } catch (error) {
    const where = `PostgreSQL at ${new URL(address.DATABASE_URL).host}`;
    const unanswered =
      !(error instanceof Error) || error instanceof AggregateError || 'syscall' in error;
    throw new Error(
      unanswered
        ? `${where} does not answer. Start it, or set DATABASE_URL to where it runs.`
        : `${where} refused: ${error.message}. Set DATABASE_URL to a role that may create databases.`,
    );
  }
}
