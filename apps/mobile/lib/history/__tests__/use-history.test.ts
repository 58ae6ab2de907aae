import { useState } from 'react';
import { useSession } from '@/lib/auth/use-session';
import { daysAgo } from '@/test/memory-api';
import { perform, signedInPhone, wait } from '@/test/test-phone';
import { useCheck } from '../use-check';
import { useHistory } from '../use-history';
import { useRecentChecks } from '../use-recent-checks';
import { useThumbnail } from '../use-thumbnail';

const PAGES = 'GET /checks';

async function inHistory(prepare) {
  const signedIn = await signedInPhone(prepare);
  const list = signedIn.phone.mount(function useList() {
    const [options, setOptions] = useState({});
    return { ...useHistory({ filter: 'all', query: '', ...options }), setOptions };
  });
  await wait();
  const ids = () => list().items.map(({ id }) => id);
  const show = (options) => perform(() => list().setOptions(options)).then(ids);
  return { ...signedIn, list, ids, show };
}

/** One check a day for 250 days, of which the 200th is saved. */
function longHistory(account) {
  account.grantPlus();
  for (let day = 0; day < 250; day++) {
    const decision = day === 200 ? 'saved' : 'none';
    account.addCheck({
      id: `${day}`,
      title: `Day ${day}.`,
      decision,
      createdAt: daysAgo(day + 0.5),
    });
  }
}
const firstDays = (count) => Array.from({ length: count }, (_, day) => `${day}`);

test('an empty history is told from one that is loading or could not be fetched', async () => {
  const { list } = await inHistory((_, server) => {
    server.fail(500, { route: 'GET /sync', times: 1 });
    server.delay(300, { route: 'GET /goals', times: 1 });
  });
  expect(list()).toMatchObject({ loading: true, failed: false });
  await wait(300);
  expect(list()).toMatchObject({ loading: false, failed: true });
  await perform(list().refresh);
  expect(list()).toMatchObject({ items: [], loading: false, failed: false, refreshing: false });
});

test('filters and search work offline, in any case and without accents', async () => {
  const { phone, list, show } = await inHistory((account) => {
    account.addCheck({ id: 'cafe', title: 'Le CAFÉ', decision: 'saved', createdAt: daysAgo(1) });
    account.addCheck({ id: 'sale', title: '50% off', decision: 'skipped', createdAt: daysAgo(2) });
    account.addCheck({ id: 'tide', decision: 'opened' });
  });
  await phone.setOnline(false);

  expect(await show({})).toEqual(['tide', 'cafe', 'sale']);
  expect(await show({ filter: 'saved' })).toEqual(['cafe']);
  expect(await show({ filter: 'opened' })).toEqual(['tide']);
  expect(await show({ query: ' le  cafe ' })).toEqual(['cafe']);
  expect(await show({ query: '%' })).toEqual(['sale']);
  expect(await show({ query: '%', filter: 'saved' })).toEqual([]);
  expect(list()).toMatchObject({ loading: false, failed: false });
});

test('saved checks that fit into some minutes come best first', async () => {
  const { show } = await inHistory((account) => {
    const saved = { fair: [5, 50], best: [15, 90], long: [16, 99], unknown: [null, 99] };
    for (const [id, [minutes, score]] of Object.entries(saved)) {
      account.addCheck({ id, minutes, score, decision: 'saved' });
    }
  });
  expect(await show({ filter: 'saved', withinMinutes: 15 })).toEqual(['best', 'fair']);
});

test('a free history needs no pages, and its checks leave it on their 30th day', async () => {
  const { phone, server, list, ids } = await inHistory((account) => {
    account.addCheck({ id: 'old', createdAt: daysAgo(29.999) });
  });
  await perform(list().loadMore);
  expect([ids(), server.sent(PAGES)]).toEqual([['old'], []]);
  await wait(120_000);
  expect([ids(), phone.read(useCheck, 'old')]).toEqual([[], undefined]);
});

describe('a long Plus history', () => {
  test('pages on from where the cache ends, without gaps', async () => {
    const { phone, server, list, ids, show } = await inHistory(longHistory);
    expect(phone.read(useRecentChecks).items.map(({ id }) => id)).toEqual(firstDays(5));
    expect(await show({ filter: 'saved' })).toEqual(['200']);
    expect(await show({})).toEqual(firstDays(30));

    for (const count of [130, 230, 250, 250]) {
      await perform(list().loadMore);
      expect(ids()).toEqual(firstDays(count));
    }
    expect(server.sent(PAGES)).toHaveLength(3);
  });

  test('is searched on the server once typing pauses', async () => {
    const { server, list, ids, show } = await inHistory(longHistory);
    await show({ query: 'day 24' });
    await show({ query: 'DAY 249' });
    expect(list().loading).toBe(true);
    await wait(250);
    expect(ids()).toEqual(['249']);
    expect(server.sent(PAGES).map(({ query }) => query.q)).toEqual(['DAY 249']);
  });

  test('shows all that is cached when a page fails, until a refresh gets it', async () => {
    const { server, list, ids } = await inHistory(longHistory);
    server.fail(503, { route: PAGES, times: 1 });
    await perform(list().loadMore);
    expect([list().failed, ids()]).toEqual([true, [...firstDays(31), '200']]);
    await perform(list().refresh);
    expect([list().failed, ids()]).toEqual([false, firstDays(130)]);
  });

  test('does not get deleted checks back from a late page', async () => {
    const { phone, server, account, list, ids } = await inHistory(longHistory);
    server.delayReply(10_000, { route: PAGES, times: 2 });
    await perform(list().loadMore);
    await perform(() => phone.actions().remove(account.find('30')));
    await wait(10_000);
    expect(ids()).toEqual(firstDays(130).filter((id) => id !== '30'));

    await perform(list().loadMore);
    account.deleteHistory();
    await phone.comeBack();
    await wait(10_000);
    expect(list()).toMatchObject({ items: [], loading: false });
  });

  test('keeps an old check that is saved offline', async () => {
    const { phone, list } = await inHistory(longHistory);
    await perform(list().loadMore);
    await phone.setOnline(false);
    await perform(() => phone.actions().decide(list().items[100], 'saved'));
    await phone.restart();
    expect(phone.read(useCheck, '100').decision).toBe('saved');
    expect(phone.read(useCheck, '101')).toBeUndefined();
  });

  test('is hidden when Plus ends, even offline, and comes back with a renewal', async () => {
    const { phone, account, ids, show } = await inHistory((account) => {
      longHistory(account);
      account.grantPlus({ days: 0.001 });
    });
    await phone.setOnline(false);
    await wait(120_000);
    expect(phone.read(useSession).isPlus).toBe(false);
    expect(phone.read(useCheck, '200')).toBeUndefined();
    expect(await show({ query: 'day 200' })).toEqual([]);

    account.grantPlus();
    await phone.setOnline(true);
    await wait(250);
    expect(ids()).toEqual(['200']);
  });
});

test("a thumbnail comes from our own server, with the user's token, or not at all", async () => {
  const { phone } = await signedInPhone();
  const sourceOf = (thumbnailUrl) => phone.read(useThumbnail, { id: 'a', thumbnailUrl });
  expect(sourceOf('/checks/a/thumbnail')).toEqual({
    uri: `${phone.services.api.baseUrl}/checks/a/thumbnail`,
    headers: { Authorization: `Bearer ${phone.keychain.token}` },
  });
  expect([null, '.example.com/a.jpg'].map(sourceOf)).toEqual([null, null]);
});
