import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/forelook_dev';

async function onServer(statement: string) {
  const client = new pg.Client(withName('postgres'));
  await client.connect().catch((cause) => {
    throw new Error('PostgreSQL does not answer at DATABASE_URL, or refuses the login.', { cause });
  });
  await client.query(statement).finally(() => client.end());
}

function withName(name: string) {
  return Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;
}

/** An empty, unmigrated database on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `forelook_test_${randomBytes(6).toString('hex')}`;
  await onServer(`create database ${name}`);
  const url = withName(name);
  const pool = new pg.Pool({ connectionString: url, max: 2, idleTimeoutMillis: 1000 });
  pool.on('error', () => undefined);

  /** Resolves to the rows. */
  const query = async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows;

  return {
    name,
    url,
    query,
    /** Every row of every table, as text. */
    async dump() {
      const tables = await query(`select tablename from pg_tables where schemaname = 'public'`);
      const lines = [];
      for (const { tablename } of tables) {
        const rows = await query(`select t::text as row from ${tablename} t order by 1`);
        lines.push(...rows.map(({ row }) => `${tablename} ${row}`));
      }
      return lines.join('\n');
    },
    async drop() {
      await pool.end();
      // A role that is no superuser cannot force out autovacuum, which a plain drop waits for.
      await onServer(`drop database ${name} with (force)`).catch(() =>
        onServer(`drop database ${name}`),
      );
    },
  };
}
export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
