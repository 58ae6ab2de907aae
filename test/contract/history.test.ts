import { expect, test } from 'vitest';
import { daysAgo } from '../../apps/mobile/test/memory-api';
import { idsOf } from '../../apps/server/test/support/seed';
import { onBothServers, refused } from './servers';

onBothServers((server) => {
  test('the later decision wins in either order, and an Open is never erased', async () => {
    const { api, check } = await server.signIn();
    const opened = { decision: 'opened', decidedAt: daysAgo(0.2) };
    const skipped = { decision: 'skipped', decidedAt: daysAgo(0.1) };

    for (const [first, second] of [
      [opened, skipped],
      [skipped, opened],
    ]) {
      const { id } = await check();
      await api.decide(id, first);
      expect(await api.decide(id, second)).toMatchObject({
        ...skipped,
        openedAt: opened.decidedAt,
      });
    }
  });

  test('a time in the future counts as now', async () => {
    const { api, check } = await server.signIn();
    const { id } = await check();
    await api.decide(id, { decision: 'saved', decidedAt: daysAgo(-1) });
    expect((await api.decide(id, { decision: 'none' })).decision).toBe('none');
  });

  test('a check has one reflection, and its latest edit wins', async () => {
    const { api, check } = await server.signIn();
    const { id } = await check();
    const early = { feeling: 'regret', rating: 2, note: '🌊'.repeat(280), reflectedAt: daysAgo(1) };
    const late = { feeling: 'neutral', rating: 3, note: '', reflectedAt: daysAgo(0.5) };

    const { reflection } = await api.reflect(id, early);
    await api.reflect(id, late);
    expect((await api.reflect(id, early)).reflection).toEqual({ ...reflection, ...late });
    await refused(api.reflect(id, { ...late, note: 'a'.repeat(281) }), 400, 'invalid_request');
  });

  test('the history is filtered and searched, with % and _ as text', async () => {
    const { api, check } = await server.signIn();
    const [cafe, sale] = [await check('Le CAFÉ'), await check('50% off')];
    await api.decide(sale.id, { decision: 'skipped' });
    const found = async (query) => idsOf((await api.history(query)).items);

    expect(await found({ q: ' cafe ' })).toEqual([cafe.id]);
    expect(await found({ q: '%' })).toEqual([sale.id]);
    expect(await found({ q: '_' })).toEqual([]);
    expect(await found({ decision: 'skipped' })).toEqual([sale.id]);
    await refused(api.history({ cursor: 'nonsense' }), 400, 'invalid_request');
  });

  test('pages start before a given time, and miss nothing among equal times', async () => {
    const { api, profile } = await server.signIn({ plus: true });
    await server.seed(profile, { daysOld: 5 });
    await server.seed(profile, { daysOld: 400 });
    const tied = await server.seed(profile, { count: 3, daysOld: 40 });
    const [oldest] = await server.seed(profile, { daysOld: 300 });

    const query = { before: daysAgo(30), limit: 2 };
    const first = await api.history(query);
    const second = await api.history({ ...query, cursor: first.nextCursor });
    const ids = idsOf([...first.items, ...second.items]);
    expect([ids.pop(), ids.sort(), second.nextCursor]).toEqual([oldest, tied.sort(), null]);
  });

  test('a snapshot brings recent, saved, reflected and lately opened checks, in pages', async () => {
    const { api, profile } = await server.signIn({ plus: true });
    const recent = await server.seed(profile, { count: 230, daysOld: 30.5 });
    const [saved, reflected, opened] = await server.seed(profile, { count: 4, daysOld: 90 });
    await api.decide(saved, { decision: 'saved' });
    await api.decide(opened, { decision: 'opened' });
    await api.reflect(reflected, { feeling: 'neutral', rating: 3 });

    const first = await api.sync();
    const second = await api.sync(first.cursor);
    expect([first, second]).toMatchObject([
      { reset: true, hasMore: true },
      { reset: false, hasMore: false },
    ]);
    expect(idsOf([...first.items, ...second.items]).sort()).toEqual(
      [...recent, saved, reflected, opened].sort(),
    );
  });

  test('a sync brings each change and deletion once, of old checks too', async () => {
    const { api, profile, check } = await server.signIn({ plus: true });
    const [old] = await server.seed(profile, { daysOld: 90, decision: 'saved' });
    const doomed = await check();
    const { cursor } = await api.sync();

    await api.decide(old, { decision: 'skipped' });
    await api.deleteCheck(doomed.id);
    await api.deleteCheck(doomed.id);
    await refused(api.decide(doomed.id, { decision: 'saved' }), 404, 'not_found');

    const page = await api.sync(cursor);
    expect(page).toMatchObject({
      reset: false,
      items: [{ id: old, decision: 'skipped' }],
      deletedIds: [doomed.id],
    });
    expect(await api.sync(page.cursor)).toMatchObject({ reset: false, items: [], deletedIds: [] });
  });

  test('a sync starts again after a bad cursor, and after the history is deleted', async () => {
    const { api, check } = await server.signIn();
    const { id } = await check();
    const page = await api.sync('nonsense');
    expect(page).toMatchObject({ reset: true, items: [{ id }] });
    await api.deleteHistory();
    expect(await api.sync(page.cursor)).toMatchObject({ reset: true, items: [], hasMore: false });
  });

  test('a lapse hides old checks everywhere, and renewing brings them back', async () => {
    const { api, profile } = await server.signIn({ plus: true });
    const [id] = await server.seed(profile, { daysOld: 40, decision: 'saved', title: 'hidden' });
    const asPlus = await api.sync();

    await server.setPlusDays(profile, -1);
    const asFree = await api.sync(asPlus.cursor);
    expect(asFree).toMatchObject({ reset: true, items: [], deletedIds: [] });
    expect((await api.history({ q: 'hidden' })).items).toEqual([]);
    await refused(api.check(id), 404, 'not_found');

    await server.setPlusDays(profile, 30);
    expect(await api.sync(asFree.cursor)).toMatchObject({ reset: true, items: [{ id }] });
  });
});
