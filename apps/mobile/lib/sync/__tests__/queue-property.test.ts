import fc from 'fast-check';
import { useSession } from '@/lib/auth/use-session';
import { useCheckActions } from '@/lib/history/use-check-actions';
import { useRecentChecks } from '@/lib/history/use-recent-checks';
import { perform, signedInPhone, wait } from '@/test/test-phone';

const IDS = ['a', 'b', 'c', 'd'];

const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), on: fc.nat(1), ...fields });
const id = fc.constantFrom(...IDS);
const decision = fc.constantFrom('none', 'opened', 'skipped', 'saved');
const form = fc.record({
  feeling: fc.constantFrom('worth_it', 'neutral', 'regret'),
  rating: fc.integer({ min: 1, max: 5 }),
  note: fc.string({ unit: 'grapheme' }),
});
const fault = fc.constantFrom(
  'loseReply',
  'loseRequest',
  'delay',
  'delayReply',
  401,
  429,
  500,
  503,
);

const steps = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: step('decide', { id, decision }) },
    { weight: 3, arbitrary: step('reflect', { id, form }) },
    { weight: 1, arbitrary: step('remove', { id, undo: fc.boolean() }) },
    { weight: 4, arbitrary: step('fault', { fault, times: fc.integer({ min: 1, max: 6 }) }) },
    { weight: 2, arbitrary: step('restart') },
    { weight: 2, arbitrary: step('network', { online: fc.boolean() }) },
    { weight: 2, arbitrary: step('wait', { ms: fc.nat(8000) }) },
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);

const shownOn = (phone) => phone.read(useRecentChecks).items;

async function signInIfExpired(phone) {
  if (phone.read(useSession).status === 'signed_in') return;
  phone.server.heal();
  await phone.setOnline(true);
  await phone.signIn();
}

/** Does one thing to a check, and notes in `expected` what the last word on it now is. */
async function actOn(phone, action, expected, actionTimes) {
  await signInIfExpired(phone);
  const find = () => shownOn(phone).find((check) => check.id === action.id);
  const [check, actions, at] = [find(), phone.read(useCheckActions), new Date().toISOString()];
  if (!check) return;

  if (action.kind === 'remove') {
    const { undo } = await perform(() => actions.remove(check));
    expect(find()).toBeUndefined();
    return action.undo ? perform(undo) : expected.delete(check.id);
  }

  const { decision, form } = action;
  await perform(() => (form ? actions.reflect(check, form) : actions.decide(check, decision)));
  const outcome = form
    ? { reflection: { ...form, reflectedAt: at } }
    : { decision, decidedAt: at, ...(decision === 'opened' && { openedAt: at }) };
  if (find()) expect(find()).toMatchObject(outcome);
  if (expected.has(check.id)) Object.assign(expected.get(check.id), outcome);
  actionTimes.push(at);
}

async function play(script) {
  const first = await signedInPhone((account) => IDS.forEach((id) => account.addCheck({ id })));
  const { server, account } = first;
  const phones = [first.phone, (await signedInPhone(undefined, server)).phone];
  const expected = new Map(account.history().map((check) => [check.id, { ...check }]));
  const actionTimes = [[], []];
  server.syncPageSize = 3;

  for (const next of script) {
    const { kind, on, fault, times } = next;
    await wait(next.ms ?? 0);
    await wait(5);
    if (next.id) await actOn(phones[on], next, expected, actionTimes[on]);
    else if (kind === 'restart') await phones[on].restart();
    else if (kind === 'network') await phones[on].setOnline(next.online);
    else if (typeof fault === 'number') server.fail(fault, { times });
    else if (fault?.startsWith('delay')) server[fault](3000, { times });
    else if (fault) server[fault]({ times });
  }

  server.heal();
  for (const phone of phones) {
    await phone.setOnline(true);
    await signInIfExpired(phone);
  }
  // The queues must empty by themselves. Only hearing of the other phone takes a return to the app.
  await wait(120_000);
  expect(account.history()).toMatchObject([...expected.values()]);

  const sentTimes = server.requests.flatMap(
    ({ body }) => body?.decidedAt ?? body?.reflectedAt ?? [],
  );
  const firstSends = [...new Set(sentTimes)];
  // Each action went out under one time, however often it was replayed, so it counted once.
  expect([...firstSends].sort()).toEqual(actionTimes.flat().sort());

  for (const [at, phone] of phones.entries()) {
    expect(firstSends.filter((time) => actionTimes[at].includes(time))).toEqual(actionTimes[at]);
    await phone.comeBack();
    await phone.setOnline(false);
    await phone.restart();
    expect(shownOn(phone)).toEqual(account.history());
    expect(phone.storage.text()).not.toContain('/queue/');
    await phone.stop();
  }
}

test('any mix of actions, restarts and faults ends with two phones and the server agreeing', async () => {
  await fc.assert(fc.asyncProperty(steps, play), { seed: 20270310, numRuns: 60 });
}, 180_000);
