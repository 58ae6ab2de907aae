import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { signTransaction } from '../../../../dev/store/app-store';
import { mintChain } from '../../../../dev/store/certificates';
import { DAY, MINUTE } from '../support/clock';
import { useServer } from '../support/use-server';
import { useStores } from './use-stores';

const { server, stores, buyer, subscriber, runJobAfter } = await useStores();

const NEVER_PLUS = { tier: 'free', plusExpiresAt: null, subscription: null };
const INVALID = { status: 400, body: { code: 'invalid_receipt' } };

describe.each(['apple', 'google'])('a receipt from %s', (store) => {
  test('grants Plus for the paid period, however often it is sent', async () => {
    const user = await buyer(store);
    for (const reply of [await user.verify(), await user.verify()]) {
      expect(reply.status).toBe(200);
      expect(reply.body).toMatchObject({
        tier: 'plus',
        plusExpiresAt: user.subscription.paidUntil.toISOString(),
        subscription: { store, renews: true },
      });
    }
    expect((await user.get('/usage')).body.limit).toBe(50);
  });

  test.each(['expired', 'refunded', 'hold'])(
    'grants nothing once the store says %s',
    async (state) => {
      const user = await buyer(store);
      user.subscription.state = state;
      expect(await user.verify()).toMatchObject({ status: 200, body: NEVER_PLUS });
      expect(user.subscription.acknowledged).toBe(false);
    },
  );

  test.each([
    ['app', { appId: 'com.example.other' }],
    ['product', { productId: 'app.forelook.tip' }],
  ])('is refused when it is for another %s', async (_, terms) => {
    const user = await buyer(store, terms);
    expect(await user.verify()).toMatchObject(INVALID);
    expect(await user.profile()).toMatchObject(NEVER_PLUS);
  });

  test('is refused when the store does not know it', async () => {
    const user = await buyer(store);
    stores.books.delete(user.subscription.id);
    expect(await user.verify()).toMatchObject(INVALID);
    expect(await server.database.query('table subscriptions')).toEqual([]);
  });

  test('that has expired takes nothing from a newer subscription', async () => {
    const user = await subscriber(store);
    const old = await stores.sell(store, { state: 'expired', paidUntil: server.clock.in(-DAY) });
    expect((await user.verify(old.request)).body).toMatchObject({
      plusExpiresAt: user.subscription.paidUntil.toISOString(),
      subscription: { renews: true },
    });
  });

  test('that meets an outage is settled later, without the phone', async () => {
    const user = await buyer(store);
    stores.faults.outage = /./;
    expect(await user.verify()).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
    await runJobAfter(DAY);
    expect(await user.profile()).toMatchObject(NEVER_PLUS);

    stores.faults.outage = null;
    await runJobAfter(5 * MINUTE);
    expect((await user.profile()).tier).toBe('plus');
    expect(server.logs.join()).toContain('"code":"503"');
    expect(server.logs.join()).not.toContain(user.subscription.id);
  });

  test('that is malformed gets 400, and the store is not asked', async () => {
    const user = await buyer(store);
    const lookUp = vi.spyOn(stores.verifiers[store], 'lookUp');
    const awkward = [
      '',
      '../../orders/aaaaaaaaaaaaaaaaaaaaaaaa',
      'eyJ.eyJ.x',
      'eyJhIjoxfQ.eyJ9.AAAA',
      'a\0'.repeat(20),
      'a'.repeat(20_001),
    ];
    const random = fc.sample(fc.string({ unit: 'binary' }), { seed: 1, numRuns: 30 });
    for (const receipt of [...awkward, ...random, 5, null]) {
      expect((await user.verify({ store, receipt })).status).toBe(400);
    }
    expect(lookUp).not.toHaveBeenCalled();
  });
});

describe('the App Store', () => {
  test('a forged receipt is refused, even when it names a real purchase', async () => {
    const user = await buyer('apple');
    const receipt = await signTransaction(await mintChain(), user.subscription);
    expect(await user.verify({ store: 'apple', receipt })).toMatchObject(INVALID);
    expect(await user.profile()).toMatchObject(NEVER_PLUS);
  });

  test("a reviewer's sandbox purchase is confirmed with the sandbox", async () => {
    const user = await buyer('apple', { environment: 'Sandbox' });
    expect((await user.verify()).body.tier).toBe('plus');
  });

  test.each(['Xcode', 'LocalTesting'])('a receipt from %s is refused', async (environment) => {
    const user = await buyer('apple', { environment });
    expect(await user.verify()).toMatchObject(INVALID);
  });
});

describe('Google Play', () => {
  test('a paid purchase is acknowledged', async () => {
    expect((await subscriber('google')).subscription.acknowledged).toBe(true);
  });

  test('an acknowledgement that fails holds nothing back, and is sent again', async () => {
    const user = await buyer('google');
    stores.faults.outage = /acknowledge/;
    expect((await user.verify()).body.tier).toBe('plus');
    expect(user.subscription.acknowledged).toBe(false);

    stores.faults.outage = null;
    await runJobAfter(5 * MINUTE);
    expect(user.subscription.acknowledged).toBe(true);
  });

  test('a pending payment grants Plus only when it clears', async () => {
    const user = await buyer('google', { state: 'pending' });
    expect(await user.verify()).toMatchObject({ status: 200, body: NEVER_PLUS });
    expect(user.subscription.acknowledged).toBe(false);

    user.subscription.state = 'active';
    await runJobAfter(5 * MINUTE);
    expect((await user.profile()).tier).toBe('plus');
    expect(user.subscription.acknowledged).toBe(true);
  });

  test('made-up tokens sent during an outage neither pile up nor grant anything', async () => {
    const user = await buyer('google');
    stores.faults.outage = /./;
    for (const letter of 'abc') await user.verify({ store: 'google', receipt: letter.repeat(40) });
    expect(await server.database.query('table subscriptions')).toHaveLength(1);

    stores.faults.outage = null;
    await runJobAfter(MINUTE);
    expect(await server.database.query('table subscriptions')).toEqual([]);
    expect(await user.profile()).toMatchObject(NEVER_PLUS);
  });
});

test("one user cannot use up the stores' answers", async () => {
  const user = await buyer('google');
  await Promise.all(
    Array.from({ length: 120 }, () => user.verify({ store: 'google', receipt: '?' })),
  );
  expect(await user.verify()).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

describe('with no store set up', () => {
  const bare = useServer();

  test.each(['apple', 'google'])('buying from %s is unavailable, never free', async (store) => {
    const user = await bare.signIn();
    const { request } = await stores.sell(store, { accountId: user.id });
    expect(await user.post('/billing/verify', request)).toMatchObject({
      status: 503,
      body: { code: 'billing_unavailable' },
    });
    expect(await user.post('/billing/verify', { store, receipt: 'not a receipt' })).toMatchObject(
      INVALID,
    );
    expect((await user.get('/me')).body).toMatchObject(NEVER_PLUS);
  });
});
