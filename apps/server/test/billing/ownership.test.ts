import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../support/clock';
import { useStores } from './use-stores';

const { server, buyer, subscriber, runJobAfter } = await useStores();

const TAKEN = { status: 409, body: { code: 'purchase_taken' } };
const tierOf = async (user) => (await user.get('/me')).body.tier;

describe.each(['apple', 'google'])('a purchase from %s', (store) => {
  test('goes to the account that paid, even when another presents it first', async () => {
    const payer = await buyer(store);
    const other = await server.signIn();
    expect(await other.post('/billing/verify', payer.request)).toMatchObject(TAKEN);
    expect((await payer.verify()).body.tier).toBe('plus');
    expect(await other.post('/billing/verify', payer.request)).toMatchObject(TAKEN);
    expect(await tierOf(other)).toBe('free');
  });

  test('that names no account goes to exactly one of those who claim it at once', async () => {
    const { request } = await buyer(store, { accountId: undefined });
    const users = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
    const replies = await Promise.all(users.map((user) => user.post('/billing/verify', request)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
    expect(await Promise.all(users.map(tierOf))).toEqual(
      replies.map(({ status }) => (status === 200 ? 'plus' : 'free')),
    );
  });

  test('can be restored to one new account once its owner is deleted', async () => {
    const owner = await subscriber(store);
    expect((await owner.delete('/me')).status).toBe(204);
    expect(await server.database.dump()).not.toContain(owner.subscription.id);

    const [heir, other] = [await server.signIn(), await server.signIn()];
    expect((await heir.post('/billing/verify', owner.request)).body.tier).toBe('plus');
    expect(await other.post('/billing/verify', owner.request)).toMatchObject(TAKEN);
  });

  test('that names something other than an account id goes to whoever presents it', async () => {
    expect(await tierOf(await subscriber(store, { accountId: "o'clock" }))).toBe('plus');
  });
});

test('an App Store subscription that is bought again from another account moves to it', async () => {
  const first = await subscriber('apple');
  first.subscription.state = 'expired';
  await runJobAfter(31 * DAY);

  const second = await subscriber('apple', { id: first.subscription.id });
  expect(await first.verify()).toMatchObject(TAKEN);
  expect([await tierOf(first), await tierOf(second)]).toEqual(['free', 'plus']);
});

test('a Play purchase stops granting Plus once its replacement is paid', async () => {
  const first = await subscriber('google');
  const second = await subscriber('google', { replaces: first.subscription.id, state: 'pending' });
  await runJobAfter(MINUTE);
  expect([await tierOf(first), await tierOf(second)]).toEqual(['plus', 'free']);

  second.subscription.state = 'active';
  await runJobAfter(5 * MINUTE);
  expect([await tierOf(first), await tierOf(second)]).toEqual(['free', 'plus']);
  expect((await first.verify()).body.tier).toBe('free');
});
