import { historyPageSchema } from '@forelook/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { DAY } from './support/clock';
import { idsOf, seedChecks } from './support/seed';
import { newLink } from './support/server';
import { useServer } from './support/use-server';

const server = useServer();
const list = async (user, query = {}) =>
  historyPageSchema.parse((await user.get(`/checks?${new URLSearchParams(query)}`)).body);

describe('History', () => {
  it('starts empty', async () => {
    expect(await list(await server.signIn())).toEqual({ items: [], nextCursor: null });
  });

  it.each([{}, { q: 'story' }, { decision: 'none' }])(
    'pages newest first through equal times and new arrivals, with %o',
    async (filter) => {
      const user = await server.signIn();
      const older = await seedChecks(server, user.id, { count: 9, daysOld: 2 });
      const newer = await seedChecks(server, user.id, { count: 12, daysOld: 1 });

      const pages = [await list(user, { ...filter, limit: 7 })];
      await seedChecks(server, user.id);
      while (pages.at(-1).nextCursor) {
        pages.push(await list(user, { ...filter, limit: 7, cursor: pages.at(-1).nextCursor }));
      }

      const ids = idsOf(pages.flatMap(({ items }) => items));
      expect(pages).toHaveLength(3);
      expect([ids.slice(0, 12).sort(), ids.slice(12).sort()]).toEqual([newer.sort(), older.sort()]);
    },
  );

  it('filters by decision and by time', async () => {
    const user = await server.signIn();
    const saved = await seedChecks(server, user.id, { decision: 'saved', daysOld: 1 });
    const skipped = await seedChecks(server, user.id, { decision: 'skipped', daysOld: 2 });

    expect(idsOf((await list(user, { decision: 'saved' })).items)).toEqual(saved);
    expect((await list(user, { decision: 'saved', q: 'tides' })).items).toEqual([]);
    const before = server.clock.in(-DAY).toISOString();
    expect(idsOf((await list(user, { before })).items)).toEqual(skipped);
  });

  it('refuses a cursor that it did not make', async () => {
    const user = await server.signIn();
    expect((await user.get('/checks?cursor=nonsense')).status).toBe(400);
  });
});

describe('search', () => {
  const TITLES = [
    'Crème Brûlée at home',
    '100% wrong',
    'snake_case',
    'Große Straße',
    'C:\\dos',
    '東京の天気',
  ];
  let user;
  beforeAll(async () => {
    user = await server.signIn({ plus: true });
    for (const title of TITLES) await user.check(newLink(`?${new URLSearchParams({ title })}`));
  });

  it.each([
    ['  CREME   brulee ', 0],
    ['brûl\0ée', 0],
    ['home creme', 0],
    ['%', 1],
    ['_', 2],
    ['strasse', 3],
    ['\\', 4],
    ['東京', 5],
  ])('for %j finds just its title', async (q, index) => {
    expect((await list(user, { q })).items.map(({ title }) => title)).toEqual([TITLES[index]]);
  });

  it('needs every word', async () => {
    expect((await list(user, { q: 'creme wrong' })).items).toEqual([]);
  });

  it('for blanks finds everything', async () => {
    expect((await list(user, { q: '  ' })).items).toHaveLength(TITLES.length);
  });
});

describe.each([
  { plus: false, days: 30 },
  { plus: true, days: 365 },
])('a check older than $days days, with Plus $plus', ({ plus, days }) => {
  it('is hidden from lists, search, sync and its id', async () => {
    const user = await server.signIn({ plus });
    const shown = await seedChecks(server, user.id, { daysOld: days - 0.01, decision: 'saved' });
    const [hidden] = await seedChecks(server, user.id, { daysOld: days + 0.01, decision: 'saved' });

    for (const path of ['/checks', '/checks?q=story', '/checks?decision=saved', '/sync']) {
      expect(idsOf((await user.get(path)).body.items)).toEqual(shown);
    }
    const answers = await Promise.all([
      user.get(`/checks/${hidden}`),
      user.patch(`/checks/${hidden}`, { decision: 'opened' }),
      user.post(`/checks/${hidden}/reflection`, { feeling: 'regret', rating: 1 }),
      user.post(`/checks/${hidden}/cancel`),
      user.post('/checks', { id: hidden, url: newLink() }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(404));
  });
});
