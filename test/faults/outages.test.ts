import { API_ERRORS, CHECK_FAILURES, CHECK_TIMEOUT_MS } from '@forelook/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient } from '../../apps/server/test/support/client';
import { startInbox } from '../../dev/inbox/inbox';
import { startProxy } from './support/proxy';
import { newLink, startWorld } from './support/world';

let world, proxy, server;

beforeAll(async () => {
  world = await startWorld();
  proxy = await startProxy(world.database.url);
  server = await world.startServer({ DATABASE_URL: proxy.url });
});
afterAll(() => world.close().then(proxy.close));

const refusal = (code) => ({
  status: API_ERRORS[code][0],
  body: { code, message: API_ERRORS[code][1] },
});

test('with the database cut off, requests get a clear error until it is back', async () => {
  const user = await world.signIn(server);
  const api = user.at(server);

  proxy.cut();
  const during = await Promise.all([
    api.get('/health'),
    api.get('/usage'),
    api.post('/checks', { url: newLink() }),
    api.post('/auth/email', { email: 'early@example.com' }),
  ]).finally(proxy.mend);

  expect(during).toMatchObject(Array(4).fill(refusal('unavailable')));
  expect((await api.get('/health')).status).toBe(200);
  expect((await api.post('/checks', { url: newLink() })).body.status).toBe('scored');
  expect(await user.charged()).toBe(1);
});

test('a check that loses the database halfway costs nothing, and can be tried again', async () => {
  const user = await world.signIn(server);
  const api = user.at(server);
  const site = world.holdSite();
  const url = site.newLink();
  const running = api.post('/checks', { id: 'halfway', url });
  await site.reached();

  proxy.cut();
  site.release();

  expect(await running.finally(proxy.mend)).toMatchObject(refusal('unavailable'));
  expect(await user.charged()).toBe(0);
  await api.post('/checks/halfway/cancel');
  await api.post('/checks', { url });
  expect(await user.stored()).toEqual({ cancelled: 1, scored: 1 });
});

test('connections that PostgreSQL ends under load never part a charge from its check', async () => {
  const user = await world.signIn(server, { plus: true });
  const check = () => user.at(server).post('/checks', { url: newLink() });
  const outcomes = new Set();

  for (let round = 0; round < 4; round++) {
    const checks = Array.from({ length: 10 }, check);
    await Promise.race(checks);
    await world.database.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = 'forelook'`,
    );
    for (const { body } of await Promise.all(checks)) outcomes.add(body.status ?? body.code);
  }

  expect(['scored', 'unavailable']).toEqual(expect.arrayContaining([...outcomes]));
  await expect.poll(async () => (await check()).body.status, { timeout: 10_000 }).toBe('scored');
  expect(await user.charged()).toBe((await user.stored()).scored);
});

test('with SMTP down, asking for a code is an error, and works as soon as it is back', async () => {
  const visitor = createClient(server.url);
  const email = 'patient@example.com';
  const { port } = world.inbox;

  await world.inbox.close();
  const during = await visitor.post('/auth/email', { email });
  world.inbox = await startInbox({ port });

  expect(during).toMatchObject(refusal('mail_failed'));
  expect((await visitor.post('/auth/email', { email })).status).toBe(204);
  const code = world.inbox.latestCode(email);
  expect((await visitor.post('/auth/verify', { email, code })).body.profile.email).toBe(email);
});

test('a hanging site fails free of charge before the phone gives up, and blocks nothing', async () => {
  const user = await world.signIn(server);
  const api = user.at(server);
  const site = world.holdSite();
  const url = site.newLink();

  const hanging = api.post('/checks', { url }, { signal: AbortSignal.timeout(CHECK_TIMEOUT_MS) });
  await site.reached();
  await api.post('/checks', { url: newLink() });
  expect(await user.stored()).toEqual({ pending: 1, scored: 1 });

  expect((await hanging).body).toMatchObject({
    status: 'failed',
    errorCode: 'timeout',
    errorMessage: CHECK_FAILURES.timeout,
  });
  expect(await user.charged()).toBe(1);
  site.release();
  expect((await api.post('/checks', { url })).body.status).toBe('scored');
});
