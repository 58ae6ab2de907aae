import getPort from 'get-port';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../apps/server/test/support/database';
import { ensureDatabase } from '../database';

const ensure = (url) => ensureDatabase({ DATABASE_URL: String(url), DATABASE_TLS: 'off' });

test('creates a missing database, and accepts one that exists', async () => {
  const neighbour = await createTestDatabase();
  const url = Object.assign(new URL(neighbour.url), { pathname: `${neighbour.name}-new` });
  onTestFinished(() =>
    neighbour.query(`drop database "${neighbour.name}-new"`).finally(neighbour.drop),
  );

  await ensure(url);
  await ensure(url);

  const client = new Client(url.href);
  await client.connect();
  const { rows } = await client.query('show server_encoding').finally(() => client.end());
  expect(rows).toEqual([{ server_encoding: 'UTF8' }]);
});

test('says in one line that PostgreSQL does not answer', async () => {
  const url = `postgres://someone:secret@127.0.0.1:${await getPort()}/forelook`;

  await expect(ensure(url)).rejects.toThrow(
    /^PostgreSQL at [\d.:]+ does not answer\..*DATABASE_URL.*$/,
  );
});

test('says in one line that the login was refused', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const stranger = Object.assign(new URL(url), { username: 'forelook_nobody' });

  await expect(ensure(stranger)).rejects.toThrow(/^.* refused: .*forelook_nobody.*DATABASE_URL.*$/);
});
