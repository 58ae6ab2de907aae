import { syncPageSchema } from '@forelook/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { RetentionService } from '../src/retention/retention.service';
import { DAY } from './support/clock';
import { idsOf, seedChecks } from './support/seed';
import { useServer } from './support/use-server';

const server = useServer();
const REGRET = { feeling: 'regret', rating: 1 };

/** Keeps checks as a phone does. `sync` resolves to the pages that it read. */
function phoneOf(user) {
  const kept = new Map();
  let cursor = '';
  async function step() {
    const page = syncPageSchema.parse((await user.get(`/sync?cursor=${cursor}`)).body);
    if (page.reset) kept.clear();
    page.items.forEach((item) => kept.set(item.id, item));
    page.deletedIds.forEach((id) => kept.delete(id));
    cursor = page.cursor;
    return page;
  }
  async function sync() {
    const pages = [await step()];
    while (pages.at(-1).hasMore) pages.push(await step());
    return pages;
  }
  return { kept, step, sync, ids: () => [...kept.keys()].sort() };
}

describe('sync', () => {
  it('starts with recent checks, and older ones that are saved, reflected on or lately opened', async () => {
    const user = await server.signIn({ plus: true });
    const recent = await seedChecks(server, user.id, { count: 450, daysOld: 30.5 });
    const saved = await seedChecks(server, user.id, { daysOld: 200, decision: 'saved' });
    const [reflected, opened] = await seedChecks(server, user.id, { count: 3, daysOld: 32 });
    await user.post(`/checks/${reflected}/reflection`, REGRET);
    await user.patch(`/checks/${opened}`, { decision: 'opened' });

    const phone = phoneOf(user);
    expect((await phone.sync()).map(({ reset }) => reset)).toEqual([true, false, false]);
    expect(phone.ids()).toEqual([...recent, ...saved, reflected, opened].sort());
    expect(await phone.sync()).toMatchObject([{ reset: false, items: [], deletedIds: [] }]);
  });

  it('then brings every change, to old checks too', async () => {
    const user = await server.signIn({ plus: true });
    const [old, reflected, deleted] = await seedChecks(server, user.id, {
      count: 4,
      daysOld: 90,
      decision: 'saved',
    });
    const phone = phoneOf(user);
    await phone.sync();

    await user.patch(`/checks/${old}`, { decision: 'skipped' });
    await user.post(`/checks/${reflected}/reflection`, REGRET);
    await user.delete(`/checks/${deleted}`);
    const fresh = await user.check();

    const [page] = await phone.sync();
    expect(idsOf(page.items)).toEqual([old, reflected, fresh.id]);
    expect(page).toMatchObject({ reset: false, deletedIds: [deleted], hasMore: false });
  });

  it('brings what changed behind an unfinished snapshot', async () => {
    const user = await server.signIn();
    await seedChecks(server, user.id, { count: 250 });
    const phone = phoneOf(user);
    const [changed, deleted] = idsOf((await phone.step()).items);
    await user.patch(`/checks/${changed}`, { decision: 'saved' });
    await user.delete(`/checks/${deleted}`);
    await phone.sync();

    expect(phone.kept.size).toBe(249);
    expect(phone.kept.get(changed).decision).toBe('saved');
  });

  it('misses nothing, whether it reads during a burst of writes or after it', async () => {
    const user = await server.signIn({ plus: true });
    const ids = await seedChecks(server, user.id, { count: 60 });
    const [during, after] = [phoneOf(user), phoneOf(user)];
    await Promise.all([during.sync(), after.sync()]);
    const writes = [
      (id) => user.patch(`/checks/${id}`, { decision: 'saved' }),
      (id) => user.patch(`/checks/${id}`, { decision: 'opened' }),
      (id) => user.patch(`/checks/${id}`, { decision: 'skipped' }),
      (id) => user.post(`/checks/${id}/reflection`, REGRET),
      (id) => (id < '4' ? user.delete(`/checks/${id}`) : user.check()),
    ];
    const plan = fc.sample(fc.tuple(fc.constantFrom(...writes), fc.constantFrom(...ids)), {
      seed: 3,
      numRuns: 280,
    });

    const writers = Array.from({ length: 6 }, async () => {
      for (let step; (step = plan.pop());) await step[0](step[1]);
    });
    while (plan.length > 0) await during.step();
    await Promise.all(writers);

    const afresh = phoneOf(user);
    await Promise.all([during.sync(), after.sync(), afresh.sync()]);
    expect(during.kept).toEqual(afresh.kept);
    expect(after.kept).toEqual(afresh.kept);
  });

  it.each([
    ['Plus lapses', (user) => server.setPlusExpiry(user.id, server.clock.now())],
    ['all history is deleted', (user) => user.delete('/me/history')],
    [
      'a deletion that it missed has been forgotten',
      async (user, id) => {
        await user.delete(`/checks/${id}`);
        await server.setPlusExpiry(user.id, server.clock.in(90 * DAY));
        server.clock.advance(31 * DAY);
        await server.app.get(RetentionService).run();
      },
    ],
  ])('starts again when %s', async (_, event) => {
    const user = await server.signIn({ plus: true });
    const ids = await seedChecks(server, user.id, { daysOld: 40, decision: 'saved' });
    const phone = phoneOf(user);
    await phone.sync();
    expect(phone.ids()).toEqual(ids);

    await event(user, ids[0]);
    expect(await phone.sync()).toMatchObject([{ reset: true, items: [] }]);
    expect(await phone.sync()).toMatchObject([{ reset: false }]);
  });

  it("starts again from a cursor that is damaged or another user's", async () => {
    const [user, other] = [await server.signIn(), await server.signIn()];
    for (const cursor of ['damaged', (await other.get('/sync')).body.cursor]) {
      expect((await user.get(`/sync?cursor=${cursor}`)).body.reset).toBe(true);
    }
  });
});
