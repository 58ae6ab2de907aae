import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newLink, startWorld, tally } from './support/world';

let world, one, other;

beforeAll(async () => {
  world = await startWorld();
  [one, other] = await Promise.all([world.startServer(), world.startServer()]);
});
afterAll(() => world.close());

const checkOnBoth = (user, count, request) =>
  Promise.all(
    Array.from({ length: count }, (_, i) =>
      user.at(i % 2 ? one : other).post('/checks', request()),
    ),
  );

test.each([
  { plus: false, limit: 5 },
  { plus: true, limit: 50 },
])('of 200 parallel checks on two servers, exactly $limit are scored', async ({ plus, limit }) => {
  const user = await world.signIn(one, { plus });

  const replies = await checkOnBoth(user, 200, () => ({ url: newLink() }));

  expect(tally(replies.map(({ status, body }) => body.status ?? `${status} ${body.code}`))).toEqual(
    {
      scored: limit,
      '429 quota_exceeded': 200 - limit,
    },
  );
  expect(await user.stored()).toEqual({ scored: limit });
  expect(await user.charged()).toBe(limit);
});

test('one link sent to both servers at once is charged once', async () => {
  const user = await world.signIn(one);
  const url = newLink();

  const replies = await checkOnBoth(user, 20, () => ({ url }));

  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect(tally(replies.map(({ body }) => body.repeat))).toEqual({ false: 1, true: 19 });
  expect(await user.charged()).toBe(1);
});

test('a cancel on one server ends the check that the other is running', async () => {
  const user = await world.signIn(one);
  const site = world.holdSite();
  const id = randomUUID();
  const running = user.at(one).post('/checks', { id, url: site.newLink() });
  await site.reached();

  const cancel = await user.at(other).post(`/checks/${id}/cancel`);
  site.release();

  expect(cancel.body.status).toBe('cancelled');
  expect((await running).body.status).toBe('cancelled');
  expect(await user.stored()).toEqual({ cancelled: 1 });
  expect(await user.charged()).toBe(0);
});

test('a cancel holds when its check reaches the other server later', async () => {
  const user = await world.signIn(one);
  const id = randomUUID();

  await user.at(other).post(`/checks/${id}/cancel`);
  const late = await user.at(one).post('/checks', { id, url: newLink() });

  expect(late.body.status).toBe('cancelled');
  expect(await user.charged()).toBe(0);
});
