import { useSession } from '@/lib/auth/use-session';
import { useUsage } from '@/lib/usage/use-usage';
import { perform, signedInPhone, wait } from '@/test/test-phone';
import { useBilling } from '../use-billing';

const VERIFY = 'POST /billing/verify';

async function atUpgrade(prepare) {
  const { phone, server, account } = await signedInPhone(prepare);
  const billing = phone.mount(useBilling);
  await wait();
  const isPlus = () => phone.read(useSession).isPlus;
  return { phone, server, account, billing, isPlus, appStore: phone.appStore };
}

test('a purchase is verified, finished, and raises the limit at once', async () => {
  const { phone, server, billing, isPlus, appStore } = await atUpgrade();
  expect(billing()).toMatchObject({
    offerState: 'ready',
    offer: { price: '$3.99' },
    store: 'apple',
  });

  expect(await perform(billing().purchase)).toBe('purchased');
  expect([isPlus(), phone.read(useUsage).limit]).toEqual([true, 50]);
  await phone.comeBack();
  expect([appStore.finished, server.sent(VERIFY).length]).toEqual([appStore.held, 1]);
});

test('nothing is sold when the server cannot verify this store', async () => {
  const { server, billing, appStore } = await atUpgrade((_, server) => {
    server.capabilities.stores = ['google'];
  });
  expect(billing()).toMatchObject({ offerState: 'unavailable', offer: null });
  await expect(perform(billing().purchase)).rejects.toMatchObject({ code: 'billing_unavailable' });
  expect(appStore.held).toEqual([]);

  server.capabilities.stores.push('apple');
  await perform(billing().reloadOffer);
  expect(billing().offerState).toBe('ready');
});

test('the offer follows the connection', async () => {
  const { phone, billing } = await atUpgrade();
  await phone.setOnline(false);
  expect(billing().offerState).toBe('unavailable');
  await phone.setOnline(true);
  expect(billing().offerState).toBe('ready');
});

test('cancelled, failed and pending purchases grant nothing, until an approval comes', async () => {
  const { account, billing, isPlus, appStore } = await atUpgrade();
  for (const outcome of ['cancelled', 'pending']) {
    appStore.outcome = outcome;
    expect(await perform(billing().purchase)).toBe(outcome);
  }
  appStore.outcome = new Error('Declined');
  await expect(perform(billing().purchase)).rejects.toMatchObject({ code: 'billing_unavailable' });
  expect(isPlus()).toBe(false);

  await perform(() => appStore.announce(appStore.sell(account.id)));
  expect([isPlus(), appStore.finished.length]).toEqual([true, 1]);
});

test.each([
  ['at the next start', (phone) => phone.restart()],
  ['on return to the app', (phone) => phone.comeBack()],
  ['after a minute', () => wait(60_000)],
])('a purchase that meets an outage stays unfinished, and is settled %s', async (_, later) => {
  const { phone, server, billing, isPlus, appStore } = await atUpgrade();
  server.fail('store_unavailable', { route: VERIFY, times: 1 });
  await expect(perform(billing().purchase)).rejects.toMatchObject({ code: 'store_unavailable' });
  expect([isPlus(), appStore.finished]).toEqual([false, []]);

  await later(phone);
  expect([isPlus(), appStore.finished]).toEqual([true, appStore.held]);
});

test("Restore finds nothing in an ended purchase, refuses another's, and takes a live one", async () => {
  const { account, billing, isPlus, appStore } = await atUpgrade();
  appStore.sell(account.id, -1);
  expect(await perform(billing().restore)).toBe('nothing');

  const foreign = appStore.sell('somebody-else');
  await expect(perform(billing().restore)).rejects.toMatchObject({ code: 'purchase_taken' });

  appStore.sell(account.id);
  expect([await perform(billing().restore), isPlus()]).toEqual(['restored', true]);
  expect(appStore.finished).not.toContain(foreign);
});
