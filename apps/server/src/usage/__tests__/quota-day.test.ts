import fc from 'fast-check';
import { expect, it } from 'vitest';
import { movedTo, quotaDay, resetOf } from '../quota-day';

const HOUR = 3_600_000;
const zone = fc.oneof(
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', 'America/Havana', 'europe/lisbon', 'UTC'),
);
const time = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2032, 0) });
const settledIn = (timezone) => ({ timezone, nextTimezone: null, nextTimezoneFrom: null });

it('agrees with Intl on the date, and on the instant at which it ends', () => {
  fc.assert(
    fc.property(zone, time, (timeZone, now) => {
      const { format } = new Intl.DateTimeFormat('sv', { timeZone });
      const day = quotaDay(settledIn(timeZone), new Date(now));
      const reset = resetOf(day).getTime();

      expect([format(now), format(reset - 1)]).toEqual([day.date, day.date]);
      expect(format(reset) > day.date).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('starts a new day only at the announced reset, however the zone is changed', () => {
  const moves = fc.array(fc.tuple(zone, fc.nat(30 * HOUR)), { maxLength: 12 });
  fc.assert(
    fc.property(zone, time, moves, (first, start, steps) => {
      let zones = settledIn(first);
      let now = new Date(start);
      for (const [next, wait] of steps) {
        const before = quotaDay(zones, now);
        zones = movedTo(next, zones, now);
        expect(quotaDay(zones, now)).toEqual(before);

        now = new Date(+now + wait);
        const after = quotaDay(zones, now);
        expect(after.date.localeCompare(before.date)).toBe(now >= resetOf(before) ? 1 : 0);
        expect(Date.parse(after.date)).toBeLessThanOrEqual(+now + 14 * HOUR);
      }
    }),
    { seed: 2, numRuns: 150 },
  );
});
