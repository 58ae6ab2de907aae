import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { RetentionJob } from '../src/retention/retention.job';
import { DAY, HOUR } from './support/clock';
import { newLink, startTestServer } from './support/server';
import { holdReads, until, useServer } from './support/use-server';

const server = useServer();
let twin;
beforeAll(async () => {
  twin = await startTestServer({ database: server.database, services: { clock: server.clock } });
});
afterAll(() => twin.close());

/** Sends `count` checks at once, half of them to each server. */
function inParallel(user, count, request = () => ({ url: newLink() })) {
  const clients = [user, twin.as(user.token)];
  return Promise.all(
    Array.from({ length: count }, (_, n) => clients[n % 2].post('/checks', request())),
  );
}

const tally = (answers, outcome) =>
  answers.filter(({ body }) => (body.code ?? body.status) === outcome).length;

describe('the daily quota', () => {
  it('lets exactly five of twelve parallel checks through', async () => {
    const user = await server.signIn();
    const answers = await inParallel(user, 12);

    expect([tally(answers, 'scored'), tally(answers, 'quota_exceeded')]).toEqual([5, 7]);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(7);
    expect(await user.used()).toBe(5);
  });

  it('is fifty with Plus, and says when it resets', async () => {
    const user = await server.signIn({ plus: true });
    const answers = await inParallel(user, 53);
    const usage = (await user.get('/usage')).body;

    expect(tally(answers, 'scored')).toBe(50);
    expect(usage).toMatchObject({ count: 50, limit: 50 });
    expect((await user.check()).retryAfterSeconds).toBe(
      Math.ceil((Date.parse(usage.resetsAt) - +server.clock.now()) / 1000),
    );
  });

  it('follows the expiry of Plus at each request', async () => {
    const user = await server.signIn();
    await server.setPlusExpiry(user.id, server.clock.in(1));
    expect((await user.get('/usage')).body.limit).toBe(50);
    server.clock.advance(1);

    expect((await user.get('/usage')).body.limit).toBe(5);
    expect((await user.get('/me')).body.tier).toBe('free');
  });

  it('gives nothing back for deleted checks', async () => {
    const user = await server.signIn();
    const [first] = await inParallel(user, 5);
    await user.delete(`/checks/${first.body.id}`);
    await user.delete('/me/history');

    expect((await user.check()).code).toBe('quota_exceeded');
  });

  it('limits free failures by a code of its own', async () => {
    const user = await server.signIn({ plus: true });
    const failing = () => ({ url: newLink('?fail=unreachable') });
    for (let round = 0; round < 3; round++) {
      expect(tally(await inParallel(user, 40, failing), 'failed')).toBe(40);
    }

    expect((await user.check()).code).toBe('rate_limited');
    server.clock.advance(HOUR);
    expect((await user.check()).status).toBe('scored');
  });
});

describe('one item sent many times at once', () => {
  it.each([
    { same: 'link', extra: {}, repeats: 7 },
    { same: 'id', extra: { id: 'resent', recheck: true }, repeats: 0 },
  ])('is read and charged once, by its $same', async ({ extra, repeats }) => {
    const user = await server.signIn();
    const gate = holdReads(server, twin);
    const url = newLink();
    const sending = inParallel(user, 8, () => ({ url, ...extra }));
    await until(() => gate.arrivals);
    gate.open();
    const answers = await sending;

    expect(tally(answers, 'scored')).toBe(8);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect(answers.filter(({ body }) => body.repeat)).toHaveLength(repeats);
    expect([gate.arrivals, await user.used()]).toEqual([1, 1]);
  });

  it('is still checked for the second caller when the first cancels', async () => {
    const { user, gate, url } = await pendingCheck('first');
    const second = user.check(url, { id: 'second' });
    await user.post('/checks/first/cancel');
    gate.open();

    expect(await second).toMatchObject({ id: 'second', status: 'scored' });
    expect(await user.used()).toBe(1);
  });
});

async function pendingCheck(id, init?) {
  const user = await server.signIn();
  const gate = holdReads(server);
  const url = newLink();
  const answer = user.post('/checks', { url, id }, init).catch((error) => error);
  await until(() => gate.arrivals);
  const status = async () => (await user.get(`/checks/${id}`)).body.status;
  return { user, gate, url, answer, status };
}

describe('cancelling', () => {
  it('stops a check that runs on another server, free of charge', async () => {
    const { user, answer } = await pendingCheck('elsewhere');
    const cancel = await twin.as(user.token).post('/checks/elsewhere/cancel');

    expect(cancel.body.status).toBe('cancelled');
    expect((await answer).body).toMatchObject({ status: 'cancelled', score: null });
    expect(await user.used()).toBe(0);
  });

  it('holds when it arrives before the check', async () => {
    const user = await server.signIn();
    const reader = vi.spyOn(server.services, 'reader');
    expect((await user.post('/checks/early/cancel')).body.status).toBe('cancelled');

    expect((await user.check(newLink(), { id: 'early' })).status).toBe('cancelled');
    expect(reader).not.toHaveBeenCalled();
  });

  it('answers with the verdict when scoring won', async () => {
    const user = await server.signIn();
    const check = await user.check();

    expect(check).toMatchObject((await user.post(`/checks/${check.id}/cancel`)).body);
    expect(await user.used()).toBe(1);
  });

  it('follows from hanging up', async () => {
    const caller = new AbortController();
    const { user, status } = await pendingCheck('dropped', { signal: caller.signal });
    caller.abort();

    await until(async () => (await status()) === 'cancelled');
    expect(await user.used()).toBe(0);
  });

  it('agrees with the check and with the charge, whichever wins a race', async () => {
    const user = await server.signIn({ plus: true });
    let scored = 0;
    for (let n = 0; n < 40; n++) {
      const checking = user.check(newLink(), { id: `race-${n}` });
      await new Promise((resolve) => setTimeout(resolve, n / 2));
      const cancel = await twin.as(user.token).post(`/checks/race-${n}/cancel`);
      expect(['scored', 'cancelled']).toContain(cancel.body.status);
      expect((await checking).status).toBe(cancel.body.status);
      if (cancel.body.status === 'scored') scored++;
    }
    expect(await user.used()).toBe(scored);
  });

  it.each(['/checks/doomed', '/me/history', '/me'])(
    'follows from DELETE %s, and the check does not come back',
    async (path) => {
      const { user, gate, url, answer } = await pendingCheck('doomed');
      await user.delete(path);
      gate.open();

      expect((await answer).status).toBe(404);
      const stored = await server.database.dump();
      expect(stored).not.toContain(url);
      expect(stored).not.toContain(`daily_usage (${user.id}`);
    },
  );
});

describe('a hold whose server has gone quiet', () => {
  it('is free again after 30 seconds, and its late verdict is not charged', async () => {
    server.clock.set(new Date(server.clock.in(DAY).setUTCHours(12)));
    const { user, gate, answer } = await pendingCheck('stuck');
    const elsewhere = () => twin.as(user.token).post('/checks', { url: newLink() });
    for (let n = 0; n < 4; n++) await elsewhere();
    expect((await elsewhere()).status).toBe(429);

    server.clock.advance(30_000);
    expect((await elsewhere()).body.status).toBe('scored');
    gate.open();
    expect((await answer).body).toMatchObject({ status: 'failed', errorCode: 'timeout' });
    expect(await user.used()).toBe(5);
  });

  it('reads as failed', async () => {
    const { status } = await pendingCheck('polled');
    server.clock.advance(30_000);
    expect(await status()).toBe('failed');
  });

  it('is ended by the sweep when its user never returns', async () => {
    const { answer } = await pendingCheck('swept');
    server.clock.advance(30_000);
    await twin.app.get(RetentionJob).failAbandonedChecks();

    expect(await server.database.query(`select 1 from checks where status = 'pending'`)).toEqual(
      [],
    );
    expect((await answer).body.errorCode).toBe('timeout');
  });
});
