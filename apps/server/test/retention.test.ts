import { describe, expect, it, vi } from 'vitest';
import { BillingService } from '../src/billing/billing.service';
import { RetentionJob } from '../src/retention/retention.job';
import { RetentionService } from '../src/retention/retention.service';
import { DAY, HOUR } from './support/clock';
import { idsOf, seedChecks } from './support/seed';
import { newEmail, newLink, startTestServer } from './support/server';
import { useServer } from './support/use-server';

const server = useServer();
const run = () => server.app.get(RetentionService).run();
const stored = async (user) =>
  idsOf(await server.database.query('select id from checks where user_id = $1', [user.id]));
const askStore = () => vi.spyOn(server.app.get(BillingService), 'confirmLapse');

describe('the retention job', () => {
  it('in time leaves nothing of an idle user but the profile', async () => {
    const user = await server.signIn();
    await user.post(`/checks/${(await user.check()).id}/reflection`, {
      feeling: 'neutral',
      rating: 3,
    });
    await user.delete(`/checks/${(await user.check()).id}`);
    await user.check(newLink('?fail=unreachable'));
    await server.post('/auth/email', { email: newEmail() });
    const tablesAfter = async (days) => {
      server.clock.advance(days * DAY);
      await run();
      return (await server.database.dump()).match(/^\w+/gm).sort();
    };

    expect(await tablesAfter(32)).toEqual(['checks', 'profiles', 'reflections', 'sessions']);
    expect(await tablesAfter(333)).toEqual(['profiles']);
  });

  it('removes thousands of checks older than 365 days, with runs overlapping', async () => {
    const user = await server.signIn();
    await seedChecks(server, user.id, { count: 4500, daysOld: 365.01 });
    const kept = await seedChecks(server, user.id, { daysOld: 364.99 });

    await Promise.all([run(), run(), run()]);
    expect(await stored(user)).toEqual(kept);
  });

  it('is run by one server an hour', async () => {
    const twin = await startTestServer({
      database: server.database,
      services: { clock: server.clock },
    });
    const runs = vi.spyOn(RetentionService.prototype, 'run');
    const tick = () =>
      Promise.all([server, twin].map(({ app }) => app.get(RetentionJob).removeExpired()));

    await tick();
    await tick();
    server.clock.advance(HOUR);
    await tick();
    await twin.close();
    expect(runs).toHaveBeenCalledTimes(2);
  });
});

describe('when Plus lapses', () => {
  async function lapsedUser() {
    const user = await server.signIn();
    const hidden = await seedChecks(server, user.id, { count: 1200, daysOld: 31 });
    const recent = await seedChecks(server, user.id, { daysOld: 29 });
    await server.setPlusExpiry(user.id, server.clock.now());
    const removalDate = async () => (await user.get('/me')).body.hiddenHistoryRemovedAt;
    return { user, hidden, recent, removalDate };
  }

  it('the checks that it hid, and only those, go on the date that the profile shows', async () => {
    const { user, recent, removalDate } = await lapsedUser();
    expect(await removalDate()).toBe(server.clock.in(30 * DAY).toISOString());
    server.clock.advance(30 * DAY - 1);
    await run();
    expect(await stored(user)).toHaveLength(1201);

    const asked = askStore();
    server.clock.advance(1);
    await run();
    await run();
    expect(await stored(user)).toEqual(recent);
    expect(asked).toHaveBeenCalledExactlyOnceWith(user.id);
    expect(await removalDate()).toBeNull();
  });

  it('a renewal brings them back', async () => {
    const { user, hidden, removalDate } = await lapsedUser();
    server.clock.advance(29 * DAY);
    await server.setPlusExpiry(user.id, server.clock.in(30 * DAY));
    server.clock.advance(2 * DAY);
    await run();

    expect((await user.get(`/checks/${hidden[0]}`)).status).toBe(200);
    expect(await removalDate()).toBeNull();
  });

  it.each([
    ['the store does not confirm it', async () => false],
    [
      'the user renews just as it is confirmed',
      (id) => server.setPlusExpiry(id, server.clock.in(DAY)).then(() => true),
    ],
  ])('nothing goes if %s', async (_, answer) => {
    const { user } = await lapsedUser();
    askStore().mockImplementation(answer);
    server.clock.advance(40 * DAY);
    await run();

    expect(await stored(user)).toHaveLength(1201);
  });
});
