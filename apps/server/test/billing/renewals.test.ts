import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { BillingService } from '../../src/billing/billing.service';
import { RenewalsJob } from '../../src/billing/renewals.job';
import { DAY, HOUR, MINUTE } from '../support/clock';
import { startTestServer } from '../support/server';
import { createGate } from '../support/stand-ins';
import { until } from '../support/use-server';
import { stopSchedule, useStores } from './use-stores';

const { server, stores, subscriber, runJobAfter } = await useStores();

const confirmLapse = (user) => server.app.get(BillingService).confirmLapse(user.id);
const plusUntil = (date) => ({ tier: 'plus', plusExpiresAt: date.toISOString() });

describe.each(['apple', 'google'])('a subscription with %s', (store) => {
  test('stays Plus without a gap when the store reports its renewal late', async () => {
    const user = await subscriber(store);
    await runJobAfter(30 * DAY - HOUR);
    for (let minutes = 0; minutes < 120; minutes += 5) {
      server.clock.advance(5 * MINUTE);
      expect((await user.profile()).tier).toBe('plus');
      await runJobAfter(0);
    }
    user.subscription.paidUntil = server.clock.in(30 * DAY);
    await runJobAfter(HOUR);
    expect(await user.profile()).toMatchObject(plusUntil(user.subscription.paidUntil));
  });

  test('runs to the end of its period when cancelled, and no further', async () => {
    const user = await subscriber(store);
    user.subscription.renews = false;
    await runJobAfter(30 * DAY - MINUTE);
    expect(await user.profile()).toMatchObject({
      ...plusUntil(user.subscription.paidUntil),
      subscription: { store, renews: false },
    });
    server.clock.advance(MINUTE);
    expect((await user.profile()).tier).toBe('free');
  });

  test('keeps Plus in grace, loses it on hold, and regains it when the payment goes through', async () => {
    const user = await subscriber(store);
    const graceUntil = server.clock.in(36 * DAY);
    Object.assign(user.subscription, { state: 'grace', graceUntil });
    await runJobAfter(30 * DAY);
    expect(await user.profile()).toMatchObject(plusUntil(graceUntil));

    Object.assign(user.subscription, { state: 'hold', graceUntil: undefined });
    await runJobAfter(7 * DAY);
    expect(await user.profile()).toMatchObject({ ...plusUntil(graceUntil), tier: 'free' });

    Object.assign(user.subscription, { state: 'active', paidUntil: server.clock.in(30 * DAY) });
    await runJobAfter(12 * HOUR);
    expect(await user.profile()).toMatchObject(plusUntil(user.subscription.paidUntil));
  });

  test('ends within 12 hours of a refund, and its old receipt does not bring it back', async () => {
    const user = await subscriber(store);
    user.subscription.state = 'refunded';
    await runJobAfter(12 * HOUR);
    const ended = { tier: 'free', plusExpiresAt: server.clock.now().toISOString() };
    expect(await user.profile()).toMatchObject(ended);

    server.clock.advance(HOUR);
    expect((await user.verify()).body).toMatchObject(ended);
  });

  test('outlasts an outage at renewal by a day at most', async () => {
    const user = await subscriber(store);
    stores.faults.outage = /./;
    await runJobAfter(30 * DAY + 23 * HOUR);
    expect((await user.profile()).tier).toBe('plus');
    await runJobAfter(HOUR);
    expect((await user.profile()).tier).toBe('free');
  });

  test('keeps what was paid for when the store no longer knows it', async () => {
    const user = await subscriber(store);
    stores.books.delete(user.subscription.id);
    await runJobAfter(DAY);
    expect(await user.profile()).toMatchObject(plusUntil(user.subscription.paidUntil));
    await runJobAfter(29 * DAY);
    expect((await user.profile()).tier).toBe('free');
  });

  test('is confirmed as lapsed only by an answer from the store', async () => {
    const user = await subscriber(store);
    user.subscription.state = 'expired';
    server.clock.advance(60 * DAY);
    stores.faults.outage = /./;
    expect(await confirmLapse(user)).toBe(false);
    stores.faults.outage = null;
    expect(await confirmLapse(user)).toBe(true);
  });

  test('that was renewed unnoticed is no lapse', async () => {
    const user = await subscriber(store);
    server.clock.advance(60 * DAY);
    user.subscription.paidUntil = server.clock.in(DAY);
    expect(await confirmLapse(user)).toBe(false);
    expect(await user.profile()).toMatchObject(plusUntil(user.subscription.paidUntil));
  });
});

test("a refund by one store leaves the other's subscription standing", async () => {
  const user = await subscriber('apple');
  const other = await stores.sell('google', {
    accountId: user.id,
    paidUntil: server.clock.in(9 * DAY),
  });
  await user.verify(other.request);
  user.subscription.state = 'refunded';
  await runJobAfter(DAY);
  expect(await user.profile()).toMatchObject({
    ...plusUntil(other.subscription.paidUntil),
    subscription: { store: 'google', renews: true },
  });
});

test('a slow, older answer does not undo a newer one', async () => {
  const user = await subscriber('google');
  const gate = createGate();
  const stale = await stores.verifiers.google.lookUp(user.subscription.id);
  vi.spyOn(stores.verifiers.google, 'lookUp').mockImplementationOnce(() =>
    gate.pass().then(() => stale),
  );
  const slow = user.verify();
  await until(() => gate.arrivals);

  user.subscription.state = 'refunded';
  await runJobAfter(DAY);
  gate.open();
  expect((await slow).body.tier).toBe('free');
});

test('two servers ask about each due subscription once', async () => {
  const { database, clock } = server;
  const twin = await startTestServer({ database, services: { stores: stores.verifiers, clock } });
  onTestFinished(twin.close);
  stopSchedule(twin);
  const users = await Promise.all(Array.from({ length: 23 }, () => subscriber('google')));

  const lookUp = vi.spyOn(stores.verifiers.google, 'lookUp');
  clock.advance(12 * HOUR);
  await Promise.all([server, twin].map(({ app }) => app.get(RenewalsJob).run()));
  expect(lookUp.mock.calls.flat().sort()).toEqual(users.map((user) => user.subscription.id).sort());
});
