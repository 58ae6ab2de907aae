import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from './support/clock';
import { newLink } from './support/server';
import { useServer } from './support/use-server';

const server = useServer();
const at = (ms) => server.clock.in(ms).toISOString();

async function aCheck(link?) {
  const user = await server.signIn();
  const path = `/checks/${(await user.check(link)).id}`;
  return {
    user,
    path,
    decide: async (decision, decidedAt?) => (await user.patch(path, { decision, decidedAt })).body,
    reflect: async (form = {}) =>
      (await user.post(`${path}/reflection`, { feeling: 'regret', rating: 2, ...form })).body,
  };
}

describe('a decision', () => {
  it('needs no time, and answers with the check', async () => {
    const { decide } = await aCheck();
    expect(await decide('saved')).toMatchObject({
      decision: 'saved',
      decidedAt: at(0),
      openedAt: null,
      score: 78,
    });
  });

  it('cannot erase an open', async () => {
    const { decide } = await aCheck();
    await decide('opened', at(-MINUTE));
    expect(await decide('skipped')).toMatchObject({ decision: 'skipped', openedAt: at(-MINUTE) });
  });

  it('loses to a later one that arrived first, but still counts as an open', async () => {
    const { decide } = await aCheck();
    await decide('saved', at(-MINUTE));
    await decide('opened', at(-HOUR));

    expect(await decide('opened', '0000-01-01T00:00:00Z')).toMatchObject({
      decision: 'saved',
      decidedAt: at(-MINUTE),
      openedAt: at(-HOUR),
    });
  });

  it("is dated no later than the server's now", async () => {
    const { decide } = await aCheck();
    expect((await decide('saved', at(DAY))).decidedAt).toBe(at(0));
    server.clock.advance(1);
    expect((await decide('skipped')).decision).toBe('skipped');
  });

  it('needs a verdict, as a reflection does', async () => {
    const { decide, reflect } = await aCheck(newLink('?fail=no_preview'));
    expect((await decide('saved')).code).toBe('invalid_request');
    expect((await reflect()).code).toBe('invalid_request');
  });
});

describe('a reflection', () => {
  it('is one for a check, open to a free user, and the latest writing wins', async () => {
    const { reflect } = await aCheck();
    const first = (await reflect({ reflectedAt: at(-HOUR) })).reflection;
    expect(first).toMatchObject({ feeling: 'regret', rating: 2, note: '' });

    const edit = { feeling: 'worth_it', rating: 5, note: 'It grew on me.' };
    await reflect(edit);
    const { reflection } = await reflect({
      note: 'From the other phone',
      reflectedAt: at(-MINUTE),
    });
    expect(reflection).toEqual({ ...first, ...edit, reflectedAt: at(0) });
  });

  it('has a note of up to 280 code points', async () => {
    const { reflect } = await aCheck();
    const note = '😅'.repeat(280);

    expect((await reflect({ note })).reflection.note).toBe(note);
    expect((await reflect({ note: `${note}!` })).message).toBe(
      'A note can be up to 280 characters.',
    );
  });
});

describe('a deletion', () => {
  it('can be sent twice, beats later actions, and leaves only an id and a time', async () => {
    const { user, path, decide, reflect } = await aCheck(newLink('?title=Forgettable'));
    await reflect({ note: 'Forgettable too' });

    expect([(await user.delete(path)).status, (await user.delete(path)).status]).toEqual([
      204, 204,
    ]);
    expect((await decide('saved')).code).toBe('not_found');
    expect((await user.post(`${path}/cancel`)).status).toBe(404);
    expect(await server.database.dump()).not.toMatch(/forgettable/i);
  });

  it('of an unknown check is not found', async () => {
    expect((await (await server.signIn()).delete('/checks/unknown')).status).toBe(404);
  });
});
