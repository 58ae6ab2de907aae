import fc from 'fast-check';
import { dayFinder } from '@/lib/time/calendar';
import { daysAgo, reflection, scoredCheck } from '@/test/memory-api';
import { perform, signedInPhone, wait } from '@/test/test-phone';
import { patternsOf } from '../patterns';
import { usePatterns } from '../use-patterns';

test("a week is summed up by the profile's days, after fetching what is new", async () => {
  const { phone, account } = await signedInPhone((account) => {
    account.grantPlus().moveTo('America/Los_Angeles');
  });
  const skipped = { decision: 'skipped', sourceType: 'video' };
  account.addCheck({ createdAt: '2027-03-10T08:00:00.000Z', score: 80 });
  account.addCheck({ createdAt: '2027-03-10T07:59:00.000Z', score: 20, ...skipped, minutes: 42 });
  account.addCheck({ createdAt: '2027-03-09T20:00:00.000Z', score: 35, ...skipped });
  account.addCheck({ createdAt: '2027-03-04T07:59:00.000Z', score: 1, ...skipped, minutes: 9 });

  const [week, month] = [7, 30].map((days) => phone.mount(usePatterns, days));
  await wait();
  expect(week()).toMatchObject({ loading: false, stale: false });
  expect(week().patterns).toMatchObject({
    total: 3,
    average: 45,
    decisions: { none: 1, skipped: 2, saved: 0 },
    sources: { article: 1, video: 2, image: 0 },
    regretRate: null,
    skippedMinutes: 42,
  });
  expect(week().patterns.daily.slice(-3)).toEqual([
    { date: '2027-03-08', average: null, count: 0 },
    { date: '2027-03-09', average: 28, count: 2 },
    { date: '2027-03-10', average: 80, count: 1 },
  ]);
  expect(month().patterns).toMatchObject({ total: 4, skippedMinutes: 51 });
});

test('the regret rate counts an unsent reflection, and an edited one once', async () => {
  const { phone, seeded } = await signedInPhone((account) => {
    account.grantPlus().addCheck({ reflection: reflection('worth_it') });
    return account.addCheck();
  });
  await phone.setOnline(false);
  const week = phone.mount(usePatterns, 7);
  const feel = (feeling) =>
    perform(() => phone.actions().reflect(seeded, { feeling, rating: 2, note: '' }));

  await feel('regret');
  expect(week()).toMatchObject({ stale: true, patterns: { regretRate: 0.5 } });
  await feel('neutral');
  expect(week().patterns.feelings).toEqual({ worth_it: 1, neutral: 1, regret: 0 });
});

test('in any zone and across clock changes, each check lands on its own local day', () => {
  const zone = fc.constantFrom('Asia/Kathmandu', 'America/Santiago', 'Australia/Lord_Howe', 'UTC');
  const now = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
  const ages = fc.array(fc.integer({ min: 0, max: 40 * 86_400_000 }), { maxLength: 30 });

  const holds = fc.property(zone, now, ages, (timeZone, now, ages) => {
    const localDay = (time) => new Date(time).toLocaleDateString('sv-SE', { timeZone });
    const times = ages.map((age) => now - age).sort((a, b) => b - a);
    const checks = times.map((time) => scoredCheck({ createdAt: new Date(time).toISOString() }));
    const calendar = { today: localDay(now), dayOf: dayFinder(timeZone) };
    const { daily, total } = patternsOf(checks, 30, calendar);

    expect([daily.length, daily.at(-1).date]).toEqual([30, calendar.today]);
    const days = daily.flatMap(({ date, count }) => Array(count).fill(date)).reverse();
    expect(days).toEqual(times.map(localDay).filter((day) => day >= daily[0].date));
    expect(total).toBe(days.length);
  });
  fc.assert(holds, { seed: 7 });
});

test("a zone that this phone does not know falls back on the phone's own", () => {
  expect(dayFinder('Mars/Olympus')(daysAgo(0))).toBe(dayFinder(undefined)(daysAgo(0)));
});
