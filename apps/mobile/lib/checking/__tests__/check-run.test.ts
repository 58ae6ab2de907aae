import { API_ERRORS, CHECK_FAILURES, CHECK_TIMEOUT_MS } from '@forelook/contract';
import { useRecentChecks } from '@/lib/history/use-recent-checks';
import { useUsage } from '@/lib/usage/use-usage';
import { perform, signedInPhone, wait } from '@/test/test-phone';
import { useCheckRun } from '../use-check-run';
import { useLinkField } from '../use-link-field';

const LINK = 'https://example.com/tides';
const POST = { route: 'POST /checks', times: 1 };

async function atHome(page = {}) {
  const { phone, server, account } = await signedInPhone();
  server.pages.set(LINK, page);
  const [field, checking, usage] = [useLinkField, useCheckRun, useUsage].map(phone.mount);
  async function check(text = LINK) {
    await perform(() => field().setText(text));
    await perform(field().submit);
  }
  const statuses = () => [...account.checks.values()].map(({ status }) => status);
  return { phone, server, account, field, checking, usage, check, statuses };
}

test('a link is scored, charged once, listed, and cleared from the field', async () => {
  const { phone, field, checking, usage, check } = await atHome({ value: 80, bait: 20, cost: 40 });
  expect(usage()).toEqual({ left: 5, limit: 5, resetsAt: '2027-03-11T00:00:00.000Z' });

  await check('  example.com/tides ');

  expect(phone.events).toEqual([{ type: 'checking' }]);
  expect(checking().run).toMatchObject({
    subject: { kind: 'url', host: 'example.com' },
    state: 'scored',
    check: { score: 75, verdict: 'worth_it' },
  });
  expect(usage().left).toBe(4);
  expect(field().text).toBe('');
  expect(phone.read(useRecentChecks).items).toEqual([checking().run.check]);

  await perform(checking().dismiss);
  expect(checking().run).toBeNull();
});

test('the counter drops even when the server cannot be asked for it', async () => {
  const { server, usage, check } = await atHome();
  server.fail(500, { route: 'GET /usage' });
  await check();
  expect(usage().left).toBe(4);
});

test('the stage follows the server, and no timer moves it', async () => {
  const { server, checking, check } = await atHome({ readMs: 9000, scoreMs: 3000 });
  await check();
  await wait(8900);
  expect(checking().run.state).toBe('reading');
  await wait(600);
  expect(checking().run.state).toBe('scoring');

  const polls = server.sent('GET /checks/:id').length;
  await wait(60_000);
  expect(checking().run.state).toBe('scored');
  expect(server.sent('GET /checks/:id')).toHaveLength(polls);
});

test('a second tap on Check, Retry or a late dismissal leaves a running check alone', async () => {
  const { server, field, checking, check } = await atHome({ readMs: 1000 });
  await check();
  for (const tap of [field().submit, checking().retry, checking().dismiss]) await perform(tap);
  await wait(1000);
  expect(server.sent('POST /checks')).toHaveLength(1);
  expect(checking().run.state).toBe('scored');
});

test('a repeat goes straight to the earlier result, and Re-check makes a new one', async () => {
  const { phone, checking, usage, check } = await atHome();
  await check();
  const first = checking().run.check;

  await check(`${LINK}?utm_source=mail#top`);
  expect(checking().run).toBeNull();
  expect(phone.events.at(-1)).toEqual({ type: 'result', id: first.id, repeat: true });
  expect(usage().left).toBe(4);

  await perform(() => checking().recheck(first));
  expect(checking().run.check.id).not.toBe(first.id);
  expect(usage().left).toBe(3);
});

test('a failed check gives its reason, costs nothing and stays out of the history', async () => {
  const { phone, field, checking, usage, check } = await atHome({ failure: 'no_preview' });
  await check();
  expect(checking().run).toMatchObject({
    state: 'failed',
    error: { code: 'no_preview', message: CHECK_FAILURES.no_preview },
  });
  expect([usage().left, field().text]).toEqual([5, LINK]);
  expect(phone.read(useRecentChecks).items).toEqual([]);
});

describe('Cancel', () => {
  test('costs nothing and keeps the link in the field', async () => {
    const { field, checking, account, check, statuses } = await atHome({ readMs: 5000 });
    await check();
    await perform(checking().cancel);
    await wait(CHECK_TIMEOUT_MS);

    expect(checking().run).toBeNull();
    expect(statuses()).toEqual(['cancelled']);
    expect([account.usage().count, field().text]).toEqual([0, LINK]);
  });

  test('holds when it overtakes the request', async () => {
    const { server, checking, check, statuses } = await atHome();
    server.delay(2000, POST);
    await check();
    await perform(checking().cancel);
    await wait(3000);
    expect(statuses()).toEqual(['cancelled']);
  });

  test.each([
    ['is on its way', 2000],
    ['has just come', 0],
  ])('says that scoring won the race when the reply %s', async (_, replyMs) => {
    const { phone, server, checking, usage, check } = await atHome();
    server.delayReply(replyMs, POST);
    await check();
    await perform(checking().cancel);

    const [{ id }] = phone.read(useRecentChecks).items;
    expect(phone.events).toEqual([{ type: 'checking' }, { type: 'finished_anyway', id }]);
    expect([checking().run, usage().left]).toEqual([null, 4]);
  });
});

describe('Retry', () => {
  test('follows a timeout at 25 s, which cancelled the first request', async () => {
    const { server, checking, usage, check, statuses } = await atHome({ readMs: 60_000 });
    await check();
    await wait(CHECK_TIMEOUT_MS - 1);
    expect(checking().run.state).toBe('reading');
    await wait(1);
    expect(checking().run.error).toEqual({ code: 'timeout', message: CHECK_FAILURES.timeout });

    server.pages.delete(LINK);
    await perform(checking().retry);
    await wait(60_000);
    expect(statuses()).toEqual(['cancelled', 'scored']);
    expect([checking().run.state, usage().left]).toEqual(['scored', 4]);
  });

  test('of a Re-check whose reply was lost finds its result, and is not charged again', async () => {
    const { phone, server, account, checking, check } = await atHome();
    await check();
    server.loseReply(POST);
    await perform(() => checking().recheck(checking().run.check));
    expect(checking().run.error.code).toBe('network');

    await perform(checking().retry);
    expect(checking().run.check.id).toBe(server.sent('POST /checks')[1].body.id);
    expect(account.usage().count).toBe(2);
    expect(phone.events).toEqual([{ type: 'checking' }, { type: 'checking' }]);
  });

  test('sends nothing new until the old request is settled', async () => {
    const { server, checking, check } = await atHome();
    server.fail(500);
    await check();
    await perform(checking().retry);
    expect(checking().run.error).toEqual({ code: 'internal', message: API_ERRORS.internal[1] });
    expect(server.sent('POST /checks')).toHaveLength(1);

    server.heal();
    await perform(checking().retry);
    expect(checking().run.state).toBe('scored');
  });

  test('and the timeout, both learning that the check was scored, show it once', async () => {
    const { phone, server, checking, check, statuses } = await atHome();
    server.delayReply(60_000, POST);
    server.delayReply(1000, { route: 'POST /checks/:id/cancel' });
    await check();
    await wait(CHECK_TIMEOUT_MS + 500);
    await perform(checking().retry);
    await wait(CHECK_TIMEOUT_MS);

    expect([checking().run.state, ...statuses()]).toEqual(['scored', 'scored']);
    expect(phone.events).toEqual([{ type: 'checking' }]);
  });
});

describe('with no checks left', () => {
  async function spent(prepare = () => {}) {
    const home = await atHome();
    prepare(home.account);
    home.account.charge(home.account.usage().limit);
    await home.phone.comeBack();
    home.server.requests.length = 0;
    return home;
  }

  test('a free user is offered Plus, and nothing is sent', async () => {
    const { phone, server, field, check } = await spent();
    await check();
    expect(phone.events).toEqual([{ type: 'upgrade', reason: 'quota' }]);
    expect([server.requests, field().text]).toEqual([[], LINK]);
  });

  test('a repeat comes from the cache, but a Re-check does not', async () => {
    const { phone, server, checking, check } = await spent((account) =>
      account.addCheck({ id: 'earlier', url: LINK }),
    );
    await check(`${LINK}?utm_medium=social`);
    await perform(() => checking().recheck({ url: LINK }));
    expect(phone.events).toEqual([
      { type: 'result', id: 'earlier', repeat: true },
      { type: 'upgrade', reason: 'quota' },
    ]);
    expect(server.requests).toEqual([]);
  });

  test('Plus gets no offer, and the message goes at the reset, even offline', async () => {
    const { phone, field, usage, check } = await spent((account) => account.grantPlus());
    await check();
    expect(phone.events).toEqual([{ type: 'home' }]);
    expect(field().error.code).toBe('quota_exceeded');

    await phone.setOnline(false);
    jest.setSystemTime(new Date('2027-03-13T08:00:00Z'));
    await wait(30_000);
    expect(field().error).toBeNull();
    expect(usage()).toEqual({ left: 50, limit: 50, resetsAt: '2027-03-14T00:00:00.000Z' });
  });

  test("the server's refusal opens the offer, and its other 429 does not", async () => {
    const { phone, server, account, checking, usage, check } = await atHome();
    server.fail(429, POST);
    await check();
    expect(checking().run.error.code).toBe('rate_limited');
    expect(phone.events).toEqual([{ type: 'checking' }]);

    account.charge(5);
    await perform(checking().retry);
    expect(phone.events.at(-1)).toEqual({ type: 'upgrade', reason: 'quota' });
    expect([checking().run, usage().left]).toEqual([null, 0]);
  });
});
