import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createClient } from '../../apps/server/test/support/client';
import { createTestDatabase } from '../../apps/server/test/support/database';
import { noNetwork } from '../../test/support/no-network';
import { signInByMail } from '../../test/support/sign-in';
import { createDevServer } from '../create-dev-server';
import { startInbox } from '../inbox/inbox';
import { INBOX_PATH } from '../inbox/page';
import { SAMPLES, SCORABLE_SAMPLES } from '../sample-web/samples';
import { seedTestLogins, TEST_LOGINS } from '../seed/test-logins';

const outside = { ...noNetwork, resolve: vi.fn(noNetwork.resolve) };
let database, inbox, dev, url;

beforeAll(async () => {
  [database, inbox] = await Promise.all([createTestDatabase(), startInbox()]);
  vi.stubEnv('DATABASE_URL', database.url);
  dev = await createDevServer(inbox, outside);
  await seedTestLogins(dev.seeder);
  await dev.app.listen(0, '127.0.0.1');
  url = await dev.app.getUrl();
});
afterAll(async () => {
  await dev?.app.close();
  await Promise.all([inbox.close(), database.drop()]);
});

async function signIn(email) {
  const { token, profile } = await signInByMail(url, inbox, email);
  const api = createClient(url, token);
  const read = async (path) => (await api.get(path)).body;
  const check = async (link) => (await api.post('/checks', { url: link })).body;
  return { ...api, profile, read, check };
}

describe('the sample web', () => {
  test('scores every sample link, with every verdict and kind of source among them', async () => {
    const user = await signIn();
    await dev.seeder.subscribe(user.profile.id);

    const checks = await Promise.all(SCORABLE_SAMPLES.map((sample) => user.check(sample.url)));

    const kinds = (field) => [...new Set(checks.map((check) => check[field]))].sort();
    expect(checks).toMatchObject(
      SCORABLE_SAMPLES.map(({ title }) => ({ status: 'scored', title })),
    );
    expect(kinds('verdict')).toEqual(['maybe_later', 'skip_it', 'worth_it']);
    expect(kinds('sourceType')).toEqual(['article', 'short', 'social', 'video']);
    expect(kinds('paywalled')).toEqual([false, true]);
    expect(checks[0]).toMatchObject({
      verdict: 'worth_it',
      gist: expect.stringContaining('starch'),
    });
    for (const check of checks) expect((await user.get(check.thumbnailUrl)).status).toBe(200);
  });

  test.each([
    ['privatePost', 'no_preview'],
    ['wall', 'no_preview'],
    ['missing', 'page_missing'],
  ])('fails the %s sample as %s', async (name, errorCode) => {
    expect(await (await signIn()).check(SAMPLES[name].url)).toMatchObject({ errorCode });
  });

  test('serves an article with another query as a new item', async () => {
    const { check } = await signIn();
    const { url: link, title } = SAMPLES.article;
    await check(link);

    expect(await check(`${link}?n=2`)).toMatchObject({ title, repeat: false });
  });

  test("leaves a platform's other items to the outside network", async () => {
    const { check } = await signIn();
    await check('https://youtu.be/sample-puncture');
    expect(outside.resolve).not.toHaveBeenCalled();

    const other = await check('https://www.youtube.com/watch?v=AAAAAAAAAAA');

    expect(other.errorCode).toBe('unreachable');
    expect(outside.resolve).toHaveBeenCalledWith('www.youtube.com');
  });
});

describe('the test logins', () => {
  test('Plus has 60 days of history, with decisions, reflections and goals', async () => {
    const plus = await signIn(TEST_LOGINS.plus.email);
    const first = await plus.read('/checks?limit=100');
    const { items } = await plus.read(`/checks?limit=100&cursor=${first.nextCursor}`);

    expect(plus.profile).toMatchObject({ tier: 'plus', subscription: { renews: true } });
    expect((Date.now() - Date.parse(items.at(-1).createdAt)) / 86_400_000).toBeGreaterThan(59);
    expect(new Set(items.map(({ decision }) => decision)).size).toBe(4);
    expect(items.map(({ reflection }) => reflection?.feeling)).toContain('regret');
    expect((await plus.read('/goals')).items).toHaveLength(2);
    expect(await plus.check(SAMPLES.article.url)).toMatchObject({ repeat: false });
  });

  test('a run weeks later spends the day again, fills the gap and keeps all that was there', async () => {
    const free = await signIn(TEST_LOGINS.free.email);
    expect((await free.read('/checks')).items).toEqual([]);
    await free.check(SAMPLES.video.url);
    await database.query(`update checks set created_at = created_at - interval '20 days'`);
    await database.query('update daily_usage set local_date = local_date - 20');
    const before = await database.query('select id from checks');

    await seedTestLogins(dev.seeder);
    await seedTestLogins(dev.seeder);

    const after = await database.query('select id from checks');
    expect(after).toEqual(expect.arrayContaining(before));
    expect(after).toHaveLength(before.length + 60);
    const spent = await signIn(TEST_LOGINS.spent.email);
    expect(await spent.read('/usage')).toMatchObject({ count: 5, limit: 5 });
  });
});

test('the inbox page shows the latest code', async () => {
  const { get, profile } = await signIn();

  expect((await get(INBOX_PATH)).text).toContain(`<output>${inbox.latestCode(profile.email)}<`);
});
