import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { scoredCheckSchema } from '@forelook/contract';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { migrateDatabase, MIGRATIONS_FOLDER } from '../src/database/migrate';
import { createTestClock } from './support/clock';
import { createTestDatabase } from './support/database';
import { idsOf, seedChecks } from './support/seed';
import { startTestServer } from './support/server';

const journal = JSON.parse(readFileSync(join(MIGRATIONS_FOLDER, 'meta/_journal.json'), 'utf8'));

let database;
beforeEach(async () => void (database = await createTestDatabase()));
afterEach(() => database.drop());
const migrate = (folder?) =>
  migrateDatabase({ DATABASE_URL: database.url, DATABASE_TLS: 'off' }, folder);

async function applyFirstMigration() {
  const folder = mkdtempSync(join(tmpdir(), 'forelook-migrations-'));
  cpSync(MIGRATIONS_FOLDER, folder, { recursive: true });
  const first = { ...journal, entries: journal.entries.slice(0, 1) };
  writeFileSync(join(folder, 'meta/_journal.json'), JSON.stringify(first));
  await migrate(folder).finally(() => rmSync(folder, { recursive: true }));
}

describe('migrations', () => {
  it('are applied once when several servers start together', async () => {
    await Promise.all([1, 2, 3, 4].map(() => migrate()));
    const applied = await database.query('select hash from drizzle.__drizzle_migrations');
    expect(applied).toHaveLength(journal.entries.length);
  });

  it('leave a check from before the evidence columns whole', async () => {
    await applyFirstMigration();
    await expect(database.query('select gist from checks')).rejects.toThrow('does not exist');
    const email = 'early@example.com';
    const [profile] = await database.query(
      'insert into profiles (email) values ($1) returning id',
      [email],
    );
    const [id] = await seedChecks({ database, clock: createTestClock() }, profile.id, {
      decision: 'saved',
    });

    const server = await startTestServer({ database });
    const user = await server.signIn({ email });
    const [opened, found] = [await user.get(`/checks/${id}`), await user.get('/checks?q=story')];
    await server.close();

    expect(scoredCheckSchema.parse(opened.body)).toMatchObject({
      title: 'an old story',
      score: 50,
      decision: 'saved',
      ...{
        minutes: null,
        basis: null,
        paywalled: false,
        baitPhrases: [],
        gist: null,
        author: null,
      },
    });
    expect(idsOf(found.body.items)).toEqual([id]);
  });
});
