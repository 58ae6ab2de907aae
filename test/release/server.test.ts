import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { parseAst } from 'rolldown/parseAst';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { dependencies } from '../../apps/server/package.json';
import { createClient, imageForm } from '../../apps/server/test/support/client';
import { createTestDatabase } from '../../apps/server/test/support/database';
import { TEST_ENV } from '../../apps/server/test/support/env';
import { startInbox } from '../../dev/inbox/inbox';
import lock from '../../package-lock.json';
import { ROOT, startServerProcess } from '../support/server-process';
import { signInByMail } from '../support/sign-in';
import { TOOLING_PATH, TOOLING_TRACE } from './tooling';

const run = promisify(execFile);
const DIST = join(ROOT, 'apps/server/dist');
const MAIN = join(DIST, 'main.js');

const built = (ending) =>
  readdirSync(DIST)
    .filter((name) => name.endsWith(ending))
    .map((name) => readFileSync(join(DIST, name), 'utf8'));

const builtFrom = () =>
  built('.map')
    .flatMap((map) => JSON.parse(map).sources)
    .map((source) => relative(ROOT, resolve(DIST, source)));

let database, inbox, env;

beforeAll(async () => {
  [database, inbox] = await Promise.all([createTestDatabase(), startInbox()]);
  env = { ...TEST_ENV, DATABASE_URL: database.url, DATABASE_TLS: 'off', SMTP_URL: inbox.smtpUrl };
  await run('npm', ['run', 'build'], { cwd: ROOT });
});
afterAll(() => Promise.all([inbox.close(), database.drop()]));

describe('the production server', () => {
  let server;
  beforeAll(async () => void (server = await startServerProcess(MAIN, env)));
  afterAll(() => server?.stop());

  test('signs a user in over SMTP', async () => {
    const { token } = await signInByMail(server.url, inbox, 'first@example.com');

    const { body } = await createClient(server.url, token).get('/me');

    expect(body).toMatchObject({ email: 'first@example.com', tier: 'free' });
  });

  test('finds its model and its OCR data', async () => {
    const { token, profile } = await signInByMail(server.url, inbox);
    await database.query(`update profiles set plus_expires_at = now() + '1 day' where id = $1`, [
      profile.id,
    ]);

    const form = imageForm(
      readFileSync(join(ROOT, 'apps/server/test/images/samples/post-light.jpg')),
    );
    const { body } = await createClient(server.url, token).post('/checks/image', form);

    expect(body).toMatchObject({ status: 'scored', scorer: 'built_in' });
  });

  test('offers no stand-in', async () => {
    const { get } = createClient(server.url);

    expect((await get('/capabilities')).body).toMatchObject({ providers: [], stores: [] });
    for (const path of ['/dev/inbox', '/dev/identity', '/dev/store/1']) {
      expect((await get(path)).status).toBe(404);
    }
  });
});

test.each([
  ['missing', '', 'AUTH_SECRET is missing'],
  ['short', 'Xk29fLq0', 'AUTH_SECRET is too weak'],
  ['monotonous', 'ab'.repeat(32), 'AUTH_SECRET is too weak'],
])('the build refuses to start with a %s secret', async (_, AUTH_SECRET, message) => {
  const start = run(process.execPath, [MAIN], {
    env: { ...env, AUTH_SECRET, HOST: '127.0.0.1', PORT: '0' },
    timeout: 45_000,
  });

  await expect(start).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining(message) });
});

test("the build imports only the server's production dependencies", () => {
  const packages = built('.js')
    .flatMap((code) => parseAst(code).body.flatMap(({ source }) => source?.value ?? []))
    .filter((path) => !isBuiltin(path) && !path.startsWith('.'))
    .map((path) => path.match(/^(@[^/]+\/)?[^/]+/)[0]);

  expect(packages).toContain('@nestjs/core');
  expect(packages.filter((name) => !(name in dependencies))).toEqual([]);
});

test('the build inlines no development dependency', () => {
  const folders = builtFrom().flatMap(
    (path) => path.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );

  expect(folders.filter((folder) => lock.packages[folder].dev)).toEqual([]);
});

test('the build has every file that it looks for beside itself', () => {
  const wanted = built('.js')
    .join()
    .matchAll(/new URL\("\.\/(.+?)", import\.meta\.url\)/g);
  const names = Array.from(wanted, ([, name]) => name);

  expect(names).toContain('pdf-process.js');
  expect(readdirSync(DIST)).toEqual(expect.arrayContaining(names));
});

test('the build holds nothing from dev or the tests', () => {
  const sources = builtFrom();

  expect(sources).toContain('apps/server/src/main.ts');
  expect(sources.filter((source) => TOOLING_PATH.test(source))).toEqual([]);
  expect(built('.js').join().match(TOOLING_TRACE)).toBeNull();
});
