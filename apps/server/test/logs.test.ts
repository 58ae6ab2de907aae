import { describe, expect, it, vi } from 'vitest';
import { until, useServer } from './support/use-server';

const server = useServer();
const LINK = 'https://wombat.example.com/wombat?title=Wombat';
const entries = () => server.logs.map((line) => JSON.parse(line));

describe('the log', () => {
  it('has a line for each request, by its route', async () => {
    const user = await server.signIn();
    await user.get('/checks/some-id');

    await until(() => entries().some(({ route }) => route === '/checks/:id'));
    expect(entries().at(-1)).toMatchObject({ method: 'GET', status: 404, ms: expect.any(Number) });
  });

  it('holds nothing of a user, even when everything fails', async () => {
    const user = await server.signIn({ email: 'wombat@example.com' });
    const { id } = await user.check(LINK, { id: 'wombat' });
    const useEverything = async () => [
      await user.post('/checks', { url: LINK, recheck: true }),
      await user.post(`/checks/${id}/reflection`, {
        feeling: 'regret',
        rating: 1,
        note: 'x\n    at wombat (wombat.ts:1:1)\n',
      }),
      await user.get('/checks?q=wombat'),
      await server.post('/auth/email', { email: user.email }),
      await user.post('/checks', '{"url": wombat'),
      await user.get('/wombat?wombat'),
      await user.get('/checks/wombat%'),
    ];
    await useEverything();

    server.clock.advance(60_000);
    const telling = Object.assign(new Error(LINK, { cause: new Error(user.email) }), {
      code: LINK,
      response: user.email,
    });
    vi.spyOn(server.services, 'reader').mockRejectedValue(telling);
    vi.spyOn(server.mailbox, 'send').mockRejectedValue(telling);
    await useEverything();

    await server.database.query(`
      alter table reflections add check (false) not valid;
      alter table sign_in_codes add check (false) not valid;
      alter table checks drop column link_key, drop column search_title`);
    const failures = (await useEverything()).slice(0, 4);
    expect(failures.map(({ body }) => body.code)).toEqual(Array(4).fill('internal'));
    expect(JSON.stringify(failures)).not.toMatch(/wombat|select|insert/i);

    const causes = entries()
      .filter(({ msg }) => msg === 'request failed')
      .map(({ error }) => error.cause.code);
    expect(causes).toEqual(['42703', '23514', '42703', '23514']);
    const written = JSON.stringify(entries().map(({ pid, hostname, ...entry }) => entry));
    expect(written).not.toMatch(/wombat|127\.0\.0\.1/i);
    for (const secret of [user.token, server.mailbox.codeFor(user.email)]) {
      expect(written).not.toContain(secret);
    }
  });
});
