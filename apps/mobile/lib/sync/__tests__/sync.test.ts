import { API_ERRORS } from '@forelook/contract';
import { UNDO_MS } from '@/lib/history/use-check-actions';
import { useCheck } from '@/lib/history/use-check';
import { useRecentChecks } from '@/lib/history/use-recent-checks';
import { daysAgo } from '@/test/memory-api';
import { perform, signedInPhone, wait } from '@/test/test-phone';

const PATCH = 'PATCH /checks/:id';
const REGRET = { feeling: 'regret', rating: 2, note: 'Too long' };

async function withOneCheck() {
  const { seeded: check, ...rest } = await signedInPhone((account) => account.addCheck());
  const on = (phone) => ({
    shown: () => phone.read(useCheck, check.id),
    decide: (decision) => perform(() => phone.actions().decide(check, decision)),
    reflect: (form) => perform(() => phone.actions().reflect(check, form)),
    remove: () => perform(() => phone.actions().remove(check)),
  });
  async function secondPhone() {
    const { phone } = await signedInPhone(undefined, rest.server);
    return { phone, ...on(phone) };
  }
  const stored = () => rest.account.checks.get(check.id);
  return { ...rest, ...on(rest.phone), check, stored, secondPhone };
}

test('offline changes show at once, survive a restart, and are sent on reconnecting', async () => {
  const { phone, shown, stored, decide, reflect } = await withOneCheck();
  await phone.setOnline(false);
  await decide('skipped');
  await reflect(REGRET);
  await phone.restart();
  expect(shown()).toMatchObject({ decision: 'skipped', reflection: REGRET });
  expect(stored()).toMatchObject({ decision: 'none', reflection: null });

  await phone.setOnline(true);
  expect(stored()).toMatchObject({ decision: 'skipped', reflection: REGRET });
  expect(shown()).toEqual(stored());
});

test('after a 5xx the waits grow, and later taps do not jump the queue', async () => {
  const { server, stored, decide } = await withOneCheck();
  server.fail(500, { route: PATCH, times: 3 });
  await decide('saved');
  await decide('skipped');
  await wait(1000 + 2000 + 4000 - 1);
  expect(stored().decision).toBe('none');
  await wait(1);
  const sent = server.sent(PATCH).map(({ body }) => body.decision);
  expect(sent).toEqual(['saved', 'saved', 'saved', 'saved', 'skipped']);
});

test('after a 429 the queue waits for as long as the server asks', async () => {
  const { server, stored, decide } = await withOneCheck();
  server.fail(429, { times: 1, retryAfterSeconds: 90 });
  await decide('saved');
  await wait(89_000);
  expect(server.sent(PATCH)).toHaveLength(1);
  await wait(1000);
  expect(stored().decision).toBe('saved');
});

test("a proxy's own 404 drops nothing", async () => {
  const { phone, server, stored, decide } = await withOneCheck();
  server.answerWith({ status: 404, body: '<h1>No such backend</h1>' }, { times: 1 });
  await decide('saved');
  await wait(1000);
  expect([stored().decision, phone.events]).toEqual(['saved', []]);
});

test('a change that the server refuses is dropped with a word, and the next one goes', async () => {
  const { phone, server, shown, stored, decide, reflect } = await withOneCheck();
  await phone.setOnline(false);
  await decide('saved');
  await reflect(REGRET);
  server.fail('invalid_request', { route: PATCH });
  await phone.setOnline(true);

  expect(phone.events).toEqual([
    { type: 'change_dropped', message: API_ERRORS.invalid_request[1] },
  ]);
  expect(stored()).toMatchObject({ decision: 'none', reflection: REGRET });
  expect(shown()).toEqual(stored());
});

test('a change that keeps failing does not stop news from arriving', async () => {
  const { phone, server, account, decide } = await withOneCheck();
  server.fail(500, { route: PATCH });
  await decide('saved');
  account.addCheck();
  await phone.comeBack();
  expect(phone.read(useRecentChecks).items).toHaveLength(2);
});

test('a page that was read before a change does not undo it', async () => {
  const { phone, server, account, shown, stored, decide } = await withOneCheck();
  account.save({ ...stored(), decision: 'saved', decidedAt: daysAgo(0.1) });
  server.delayReply(2000, { route: 'GET /sync', times: 1 });
  await phone.comeBack();
  await decide('skipped');
  await wait(2000);
  expect([shown().decision, stored().decision]).toEqual(['skipped', 'skipped']);
});

test('a phone with a slow clock can still change what it has seen', async () => {
  const { phone, account, shown, stored, decide } = await withOneCheck();
  account.save({ ...stored(), decision: 'saved', decidedAt: daysAgo(-0.01) });
  await phone.comeBack();
  await phone.setOnline(false);
  await decide('skipped');
  expect(shown().decision).toBe('skipped');

  await wait(3_600_000);
  await phone.setOnline(true);
  expect(stored().decision).toBe('skipped');
});

describe('between two phones', () => {
  test('the later action wins, though it arrives first', async () => {
    const first = await withOneCheck();
    const second = await first.secondPhone();
    await first.phone.setOnline(false);
    await first.decide('opened');
    await wait(60_000);
    await second.decide('skipped');

    await first.phone.setOnline(true);
    await second.phone.comeBack();
    const agreed = { decision: 'skipped', openedAt: '2027-03-10T12:00:00.000Z' };
    expect([first.shown(), second.shown()]).toMatchObject([agreed, agreed]);
  });

  test('a deletion wins over a later change', async () => {
    const first = await withOneCheck();
    const second = await first.secondPhone();
    await first.remove();
    await wait(2 * UNDO_MS);
    await second.decide('saved');
    expect([first.stored(), second.shown()]).toEqual([undefined, undefined]);
    expect(second.phone.events).toMatchObject([{ type: 'change_dropped' }]);
  });
});

describe('a deletion', () => {
  test('can be undone for as long as Undo is offered, and is then never sent', async () => {
    const { phone, server, check, shown, remove } = await withOneCheck();
    const { undo } = await remove();
    expect(shown()).toBeUndefined();
    await phone.comeBack();
    await wait(UNDO_MS);
    await perform(undo);
    await phone.restart();
    await wait(60_000);
    expect([shown(), server.sent('DELETE /checks/:id')]).toEqual([check, []]);
  });

  test('survives a restart inside its Undo time', async () => {
    const { phone, shown, stored, remove } = await withOneCheck();
    await remove();
    await phone.restart();
    expect([shown(), stored()]).toEqual([undefined, undefined]);
  });
});
