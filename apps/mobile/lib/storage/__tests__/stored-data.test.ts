import { useHistory } from '@/lib/history/use-history';
import { daysAgo } from '@/test/memory-api';
import { perform, signedInPhone, wait } from '@/test/test-phone';

const listOn = (phone, filter = 'all') => phone.read(useHistory, { filter, query: '' }).items;
const isPiece = (key) => /history\/\d+$/.test(key);

function fill(account, count, days) {
  account.grantPlus();
  for (let at = 0; at < count; at++) {
    const createdAt = daysAgo((at / count) * days);
    account.addCheck({ decision: 'saved', gist: 'The moon pulls. '.repeat(20), createdAt });
  }
}

async function restartOffline(phone) {
  await phone.setOnline(false);
  await phone.restart();
}

test("a year of full use, all saved, fits Android's limits, and a tap rewrites one piece", async () => {
  const { phone, account } = await signedInPhone((account, server) => {
    server.syncPageSize = 5000;
    fill(account, 18_250, 364);
  });
  const { items, written, size } = phone.storage;
  expect(size()).toBeLessThan(32_000_000);
  expect(Math.max(...[...items.values()].map(({ length }) => length))).toBeLessThan(500_000);

  await phone.restart();
  written.length = 0;
  await perform(() => phone.actions().decide(account.history()[3], 'skipped'));
  expect(written.filter(isPiece)).toHaveLength(1);

  await restartOffline(phone);
  expect(listOn(phone, 'saved').length).toBe(18_249);
});

test('a restart goes on from the stored cursor', async () => {
  const { phone, server } = await signedInPhone((account) => fill(account, 3, 1));
  await phone.restart();
  expect(server.sent('GET /sync').map(({ query }) => 'cursor' in query)).toEqual([false, true]);
});

test('a snapshot that is cut short by a restart still drops what is gone', async () => {
  const { phone, server, account } = await signedInPhone((account) => fill(account, 3, 1));
  account.deleteHistory();
  fill(account, 4, 1);
  server.syncPageSize = 2;
  server.delay(1000, { route: 'GET /sync', times: 2 });
  await phone.comeBack();
  await wait(1500);
  await perform(() => phone.share('https://example.com/meanwhile'));

  await phone.restart();
  expect(listOn(phone)).toEqual(account.history());
});

test.each([
  ['cut short', (text) => text.slice(0, 40)],
  ['of a later version', (text) => text.replace('"version":1', '"version":2')],
  ['holding a bad check', (text) => text.replace('"scored"', '"lost"')],
  [
    'older than its index',
    (text) => text.replace(/"revision":1(.*)"saved"/, '"revision":0$1"none"'),
  ],
])('a piece that is %s costs only itself, and is fetched again', async (_, damage) => {
  const { phone, account } = await signedInPhone((account) => fill(account, 100, 20));
  const [key, text] = [...phone.storage.items].find(([key]) => isPiece(key));
  phone.storage.items.set(key, damage(text));

  await restartOffline(phone);
  expect(listOn(phone).length).toBeGreaterThan(80);
  expect(listOn(phone)).not.toEqual(account.history());

  await phone.setOnline(true);
  await restartOffline(phone);
  expect(listOn(phone)).toEqual(account.history());
});

test('a full disk gives up old checks for recent ones and for the queue', async () => {
  const { phone, account } = await signedInPhone((account) => fill(account, 600, 300));
  await phone.setOnline(false);
  phone.storage.capacity = phone.storage.size();
  await perform(() => phone.actions().decide(account.history()[0], 'skipped'));
  await phone.restart();

  const shown = listOn(phone);
  expect([shown[0].decision, phone.events]).toEqual(['skipped', []]);
  expect(shown.slice(1, 300)).toEqual(account.history().slice(1, 300));
  expect(shown.length).toBeLessThan(600);

  await phone.setOnline(true);
  expect(listOn(phone, 'saved')).toHaveLength(599);
});

test('a save that fails is reported once, and made when the disk has room again', async () => {
  const { phone, account } = await signedInPhone((account) => fill(account, 3, 1));
  await phone.setOnline(false);
  const skip = (check) => perform(() => phone.actions().decide(check, 'skipped'));

  phone.storage.capacity = 0;
  for (const check of account.history()) await skip(check);
  expect(phone.events).toEqual([{ type: 'storage_failed' }]);

  phone.storage.capacity = Infinity;
  await phone.restart();
  expect(listOn(phone, 'skipped')).toHaveLength(3);
});

test('a queued change that cannot be read at one start is kept for the next', async () => {
  const { phone, account } = await signedInPhone((account) => fill(account, 2, 1));
  const [first, second] = account.history();
  await phone.setOnline(false);
  await perform(() => phone.actions().decide(first, 'skipped'));

  const { getItem } = phone.storage;
  phone.storage.getItem = (key) => (/queue/.test(key) ? Promise.reject(new Error()) : getItem(key));
  await phone.restart();
  await perform(() => phone.actions().decide(second, 'skipped'));
  expect(phone.events).toEqual([{ type: 'storage_failed' }]);

  phone.storage.getItem = getItem;
  await phone.restart();
  expect(listOn(phone, 'skipped')).toHaveLength(2);
});
