import { checkSchema } from '@forelook/contract';
import { parse } from 'csv-parse/sync';
import { describe, expect, it, vi } from 'vitest';
import { idsOf, seedChecks } from './support/seed';
import { newLink } from './support/server';
import { page } from './support/stand-ins';
import { useServer } from './support/use-server';

const server = useServer();

/** A user with a row in every table. */
async function busyUser() {
  const user = await server.signIn({ plus: true });
  await user.check(newLink('?fail=unreachable'));
  await user.delete(`/checks/${(await user.check()).id}`);
  vi.spyOn(server.services, 'reader').mockResolvedValueOnce(
    page({ imageUrl: 'https://example.com/t.png' }),
  );
  vi.spyOn(server.services, 'thumbnailer').mockResolvedValue(Buffer.from('webp'));
  const { id, thumbnailUrl } = await user.check();
  await user.get(thumbnailUrl);
  const reflection = { feeling: 'regret', rating: 2, note: 'Too long' };
  const check = (await user.post(`/checks/${id}/reflection`, reflection)).body;
  await user.post('/goals', { type: 'min_avg_weekly', target: 70 });
  await server.database.query(
    `with identity as (
       insert into identities (provider, subject, user_id, created_at) values ('google', $2, $1, now()))
     insert into subscriptions (store, purchase_id, user_id, created_at)
     values ('google', 'secret-' || $2, $1, now())`,
    [user.id, id],
  );
  return { user, check };
}

const sheetOf = async (user) =>
  parse((await user.get('/me/export?format=csv')).text, { columns: true, bom: true });

describe('the export', () => {
  it("holds all of a user's own data, hidden checks too, on the free tier", async () => {
    const other = await busyUser();
    const { user, check } = await busyUser();
    const hidden = await seedChecks(server, user.id, { count: 600, daysOld: 100 });
    await server.setPlusExpiry(user.id, null);

    const { body, text, headers } = await user.get('/me/export');
    expect(headers.get('content-disposition')).toBe('attachment; filename="forelook-export.json"');
    expect(body).toMatchObject({
      version: 1,
      profile: { email: user.email, tier: 'free' },
      goals: [{ target: 70 }],
      usage: [{ count: 2 }],
      sessions: [{ createdAt: server.clock.now().toISOString() }],
      identities: [{ provider: 'google' }],
      subscriptions: [{ store: 'google' }],
      deletedChecks: [{ id: expect.any(String) }],
    });
    expect(checkSchema.array().parse(body.checks)).toHaveLength(602);
    expect(body.checks).toContainEqual(check);
    expect(idsOf(body.checks)).toEqual(expect.arrayContaining(hidden));
    expect(text).not.toMatch(new RegExp(`${other.user.id}|${other.check.id}|secret-|token`, 'i'));
  });

  it('is also one spreadsheet, with a column for every field', async () => {
    const { user, check } = await busyUser();
    const rows = await sheetOf(user);
    const { version, exportedAt, profile, checks, ...lists } = (await user.get('/me/export')).body;

    expect((await user.get('/me/export?format=csv')).text[0]).toBe('\ufeff');
    expect(rows[0]).toMatchObject({
      record: 'checks',
      id: check.id,
      score: '78',
      note: 'Too long',
      paywalled: 'false',
    });
    expect(rows).toContainEqual(expect.objectContaining({ record: 'profile', email: user.email }));
    for (const [record, [{ userId, ...fields }]] of Object.entries(lists)) {
      const row = rows.find((candidate) => candidate.record === record);
      for (const [name, value] of Object.entries(fields))
        expect(row[name]).toBe(String(value ?? ''));
    }
  });

  it.each([
    ['=HYPERLINK("https://example.com","x")', true],
    ['+1+1', true],
    ['-2', true],
    ['@SUM(A1)', true],
    ['\t=1', true],
    [' \n=1', true],
    ['3/10', true],
    ['007', true],
    ['She said "no", twice;=1\r\nand left 😅 بخير', false],
    ['10 minutes gone', false],
  ])('keeps the note %j as text in a spreadsheet', async (note, marked) => {
    const user = await server.signIn();
    const { id } = await user.check(newLink('?title=%3D1%2B1'));
    await user.post(`/checks/${id}/reflection`, { feeling: 'neutral', rating: 3, note });

    expect((await sheetOf(user))[0]).toMatchObject({
      title: "'=1+1",
      note: marked ? `'${note}` : note,
    });
  });
});

describe('deleting', () => {
  const rowsOf = async ({ id, email }) =>
    (await server.database.dump())
      .split('\n')
      .filter((row) => row.includes(id) || row.includes(email));
  const tablesOf = async (user) => [
    ...new Set((await rowsOf(user)).map((row) => row.split(' ')[0])),
  ];

  it('all history takes hidden checks too, and leaves goals and other users alone', async () => {
    const [{ user }, other] = [await busyUser(), await busyUser()];
    await seedChecks(server, user.id, { daysOld: 400 });
    const before = await rowsOf(other.user);
    expect((await user.delete('/me/history')).status).toBe(204);

    const tables = await tablesOf(user);
    expect(tables).toContain('goals');
    for (const table of ['checks', 'reflections', 'thumbnails'])
      expect(tables).not.toContain(table);
    expect(await rowsOf(other.user)).toEqual(before);
  });

  it('the account takes every row and session at once, and signing in again starts afresh', async () => {
    const [{ user }, other] = [await busyUser(), await busyUser()];
    const tablet = await server.signIn({ email: user.email });
    await server.post('/auth/email', { email: user.email });
    const before = await rowsOf(other.user);
    const owned = await server.database.query(
      `select table_name as id from information_schema.columns where column_name in ('user_id', 'email')`,
    );
    expect((await tablesOf(user)).sort()).toEqual(idsOf(owned).sort());

    expect((await user.delete('/me')).status).toBe(204);
    expect(await rowsOf(user)).toEqual([]);
    expect(await rowsOf(other.user)).toEqual(before);
    expect((await tablet.get('/me')).status).toBe(401);
    const again = await server.signIn({ email: user.email });
    expect((await again.get('/checks')).body.items).toEqual([]);
  });
});
