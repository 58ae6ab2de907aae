import { afterAll, beforeAll, expect, test } from 'vitest';
import { newLink, startWorld } from './support/world';

let world;

beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

/** A server with all five of a free user's checks under way. */
async function busyServer() {
  const server = await world.startServer();
  const user = await world.signIn(server);
  const site = world.holdSite();
  const checks = Promise.allSettled(
    Array.from({ length: 5 }, () => user.at(server).post('/checks', { url: site.newLink() })),
  );
  await site.reached(5);
  return { server, user, site, checks };
}

test('a server killed in mid-check charges nothing and leaves nothing pending', async () => {
  const { server, user, checks } = await busyServer();

  await server.stop('SIGKILL');
  expect((await checks).map(({ status }) => status)).toEqual(Array(5).fill('rejected'));
  expect(await user.stored()).toEqual({ pending: 5 });

  const next = await world.startServer({ CLOCK_AHEAD_MS: '30000' });
  await expect.poll(user.stored, { timeout: 40_000, interval: 250 }).toEqual({ failed: 5 });
  expect(await user.charged()).toBe(0);
  expect((await user.at(next).post('/checks', { url: newLink() })).body.status).toBe('scored');
}, 180_000);

test('SIGTERM turns new callers away, finishes running checks and exits cleanly', async () => {
  const { server, user, site, checks } = await busyServer();
  const isOpen = () =>
    user
      .at(server)
      .get('/health')
      .then(
        ({ status }) => status === 200,
        () => false,
      );

  let exit;
  server.stop('SIGTERM').then((code) => (exit = code));
  await expect.poll(isOpen, { timeout: 10_000 }).toBe(false);
  site.release();

  expect((await checks).map(({ value }) => value?.body.status)).toEqual(Array(5).fill('scored'));
  // The callers keep their connections open, which must not hold the process back.
  await expect.poll(() => exit, { timeout: 15_000 }).toBe(0);
  expect(await user.charged()).toBe(5);
}, 120_000);
