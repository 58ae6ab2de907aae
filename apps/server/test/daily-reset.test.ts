import { describe, expect, it } from 'vitest';
import { holdReads, until, useServer } from './support/use-server';

const server = useServer();
const usageOf = async (user) => (await user.get('/usage')).body;

async function checkedOnce(time, timezone?) {
  server.clock.set(time);
  const user = await server.signIn({ timezone });
  await user.check();
  return user;
}

describe('the daily reset', () => {
  it.each([
    ['a 23-hour day', 'America/New_York', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
    ['a 25-hour day', 'America/New_York', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
    ['a skipped midnight', 'America/Santiago', '2024-09-07T15:00Z', '2024-09-08T04:00Z'],
    ['a midnight that comes twice', 'America/Havana', '2024-11-02T15:00Z', '2024-11-03T04:00Z'],
    ['a last hour that comes twice', 'America/Santiago', '2024-04-06T15:00Z', '2024-04-07T04:00Z'],
    ['an offset of 5:45', 'Asia/Kathmandu', '2027-01-07T10:00Z', '2027-01-07T18:15Z'],
  ])('is the first instant of the next local date, with %s', async (_, zone, now, reset) => {
    const user = await checkedOnce(now, zone);
    expect((await usageOf(user)).resetsAt).toBe(new Date(reset).toISOString());

    server.clock.set(new Date(Date.parse(reset) - 1));
    expect(await user.used()).toBe(1);
    server.clock.advance(1);
    expect(await user.used()).toBe(0);
  });

  it('charges a check that spans midnight to the day that held it', async () => {
    server.clock.set('2027-01-07T23:59:58Z');
    const user = await server.signIn();
    const gate = holdReads(server);
    const checking = user.check();
    await until(() => gate.arrivals);
    server.clock.advance(5000);
    gate.open();

    expect((await checking).status).toBe('scored');
    expect((await user.get('/me/export')).body.usage).toEqual([
      { localDate: '2027-01-07', count: 1 },
    ]);
  });
});

describe('a time zone', () => {
  it('applies at once when it is the first', async () => {
    const user = await checkedOnce('2027-01-07T10:00Z');
    const { body } = await user.patch('/me', { timezone: 'Asia/Tokyo' });

    expect(body).toMatchObject({ timezone: 'Asia/Tokyo', nextTimezone: null });
    expect((await usageOf(user)).resetsAt).toBe('2027-01-07T15:00:00.000Z');
  });

  it('waits for the reset after that, also when it comes with a sign-in', async () => {
    const { email } = await checkedOnce('2027-01-07T20:00Z', 'Europe/Lisbon');
    const user = await server.signIn({ email, timezone: 'Asia/Tokyo' });
    expect((await user.get('/me')).body).toMatchObject({
      timezone: 'Europe/Lisbon',
      nextTimezone: 'Asia/Tokyo',
    });
    expect(await usageOf(user)).toMatchObject({ count: 1, resetsAt: '2027-01-08T00:00:00.000Z' });

    server.clock.set('2027-01-08T00:00Z');
    expect((await user.get('/me')).body).toMatchObject({
      timezone: 'Asia/Tokyo',
      nextTimezone: null,
    });
    expect(await usageOf(user)).toMatchObject({ count: 0, resetsAt: '2027-01-08T15:00:00.000Z' });
  });

  it('keeps the promised reset after a move west, and gives no second one', async () => {
    const user = await checkedOnce('2027-01-07T10:00Z', 'Asia/Tokyo');
    await user.patch('/me', { timezone: 'Europe/Lisbon' });
    server.clock.set('2027-01-07T15:00Z');
    expect(await usageOf(user)).toMatchObject({ count: 0, resetsAt: '2027-01-09T00:00:00.000Z' });

    await user.check();
    server.clock.set('2027-01-08T00:00Z');
    expect(await user.used()).toBe(1);
  });

  it('is refused when unknown', async () => {
    const user = await server.signIn();
    const { body } = await user.patch('/me', { timezone: 'Mars/Olympus' });
    expect(body.message).toBe('Give a time zone by name, such as Europe/Lisbon.');
  });
});
