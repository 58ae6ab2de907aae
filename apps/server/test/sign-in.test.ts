import { sessionSchema } from '@forelook/contract';
import { describe, expect, it, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from './support/clock';
import { newEmail } from './support/server';
import { useServer } from './support/use-server';

describe('signing in by email', () => {
  const server = useServer();
  const ask = (email) => server.post('/auth/email', { email });
  const verify = (email, code) => server.post('/auth/verify', { email, code });

  async function sentCode() {
    const email = newEmail();
    expect((await ask(email)).status).toBe(204);
    const code = server.mailbox.codeFor(email);
    return { email, code, wrong: code === '000000' ? '000001' : '000000' };
  }

  it('creates a free profile, and takes a code only once', async () => {
    const { email, code } = await sentCode();
    const answers = await Promise.all([1, 2, 3].map(() => verify(email, code)));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    const { token, profile } = sessionSchema.parse(answers.find(({ body }) => body.token).body);
    expect(profile).toMatchObject({ email, tier: 'free', timezone: 'UTC', subscription: null });
    expect((await server.as(token).get('/me')).body).toEqual(profile);
  });

  it('ignores case and outer spaces in the address, and spacing in the code', async () => {
    const user = await server.signIn();
    await ask(`  ${user.email.toUpperCase()}\n`);
    const code = server.mailbox.codeFor(user.email);

    const { body } = await verify(`${user.email} `, ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(body.profile.id).toBe(user.id);
  });

  it.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९'])(
    'takes a code typed in %s',
    async (digits) => {
      const { email, code } = await sentCode();
      const typed = code.replace(/\d/g, (digit) => digits[digit]);
      expect((await verify(email, typed)).status).toBe(200);
    },
  );

  it.each([
    ['r&d@example.com', 204],
    ['ann@example.xn--p1ai', 204],
    ['ann..reed@example.com', 400],
    ['ann@example', 400],
    ['ann@example.com,bo@example.com', 400],
  ])('answers a request for a code to %s with %i', async (email, status) => {
    expect((await ask(email)).status).toBe(status);
  });

  it('stores neither codes nor tokens', async () => {
    const { token } = await server.signIn();
    const { email, code } = await sentCode();
    const [row] = await server.database.query('select * from sign_in_codes where email = $1', [
      email,
    ]);

    expect(row.code_hash).not.toContain(code);
    expect(await server.database.dump()).not.toContain(token);
  });

  it('takes a code for ten minutes', async () => {
    const [early, late] = [await sentCode(), await sentCode()];
    server.clock.advance(10 * MINUTE - 1);
    expect((await verify(early.email, early.code)).status).toBe(200);
    server.clock.advance(1);
    expect((await verify(late.email, late.code)).body.code).toBe('invalid_code');
  });

  it('takes the right code on the fifth try', async () => {
    const { email, code, wrong } = await sentCode();
    for (let tries = 0; tries < 4; tries++) expect((await verify(email, wrong)).status).toBe(400);
    expect((await verify(email, code)).status).toBe(200);
  });

  it('compares only five of fifty parallel guesses', async () => {
    const { email, code, wrong } = await sentCode();
    await Promise.all(Array.from({ length: 50 }, () => verify(email, wrong)));

    const [row] = await server.database.query('select * from sign_in_codes where email = $1', [
      email,
    ]);
    expect(row.tries).toBe(5);
    expect((await verify(email, code)).body.code).toBe('invalid_code');
  });

  it('waits 30 seconds between codes, unless the last was used', async () => {
    const { email, code } = await sentCode();
    server.clock.advance(12_000);
    const refused = await ask(email);
    expect(refused.body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 18 });
    expect(refused.headers.get('retry-after')).toBe('18');

    expect((await verify(email, code)).status).toBe(200);
    expect((await ask(email)).status).toBe(204);
  });

  it('sends one address ten codes an hour, and keeps the last one good', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 10; sent++) {
      expect((await ask(email)).status).toBe(204);
      server.clock.advance(30_000);
    }
    expect((await ask(email)).status).toBe(429);
    expect((await verify(email, server.mailbox.codeFor(email))).status).toBe(200);
    server.clock.advance(HOUR);
    expect((await ask(email)).status).toBe(204);
  });

  it('reports failed sends, and holds none of them against the user', async () => {
    const email = newEmail();
    const send = vi.spyOn(server.mailbox, 'send').mockRejectedValue(new Error('refused'));
    for (let tries = 0; tries < 11; tries++) {
      expect(await ask(email)).toMatchObject({ status: 503, body: { code: 'mail_failed' } });
    }
    send.mockRestore();
    expect((await ask(email)).status).toBe(204);
  });

  it('ends only the session that signs out', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.email });
    expect((await phone.post('/auth/sign-out')).status).toBe(204);

    expect((await phone.get('/me')).status).toBe(401);
    expect((await tablet.get('/me')).status).toBe(200);
  });

  it('keeps a session that is used, and ends one left for 180 days', async () => {
    const [used, left] = [await server.signIn(), await server.signIn()];
    server.clock.advance(100 * DAY);
    await used.get('/me');
    server.clock.advance(80 * DAY);

    expect((await used.get('/me')).status).toBe(200);
    expect((await left.get('/me')).body.code).toBe('unauthorized');
  });
});

describe.each([
  { proxy: 'none', statuses: [204, 204, 429, 429, 429, 429, 429] },
  { proxy: undefined, statuses: [204, 204, 429, 204, 204, 204, 429] },
])('the cap on codes for one caller, with TRUST_PROXY=$proxy', ({ proxy, statuses }) => {
  const server = useServer({ env: { CODES_PER_CALLER_HOURLY: '2', TRUST_PROXY: proxy } });

  it('believes only what a trusted proxy added, and counts an IPv6 network as one', async () => {
    const answers = [];
    for (const forwarded of [
      '203.0.113.7',
      '203.0.113.7',
      '198.51.100.1, 203.0.113.7',
      '203.0.113.8',
      '2001:db8::1',
      '2001:db8::2',
      '2001:db8::3',
    ]) {
      const headers = { 'x-forwarded-for': forwarded };
      answers.push(await server.post('/auth/email', { email: newEmail() }, { headers }));
    }
    expect(answers.map(({ status }) => status)).toEqual(statuses);
  });
});
