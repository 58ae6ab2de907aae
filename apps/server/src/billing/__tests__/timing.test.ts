import { DAY_MS } from '@forelook/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextCheck, plusExpiry } from '../timing';

const MINUTE_MS = 60_000;
const now = new Date('2027-03-01T12:00:00Z');
const fromNow = (ms) => new Date(+now + ms);
const time = (min, max) => fc.integer({ min, max }).map(fromNow);
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 500 });

test('a renewing subscription is asked about again before its access ends', () => {
  check(time(-DAY_MS / 48, 2 * DAY_MS), (expiresAt) => {
    const accessEnds = plusExpiry(null, [{ expiresAt, renews: true }], now);
    expect(+nextCheck(expiresAt, now) + MINUTE_MS).toBeLessThan(+accessEnds);
  });
});

test('access covers what was paid for, and at most a day more', () => {
  const standing = fc.record({ expiresAt: time(-3 * DAY_MS, 3 * DAY_MS), renews: fc.boolean() });
  check(fc.array(standing, { minLength: 1 }), (standings) => {
    const paid = Math.max(...standings.map(({ expiresAt }) => +expiresAt));
    const accessEnds = +plusExpiry(null, standings, now);
    expect(accessEnds).toBeLessThanOrEqual(paid + DAY_MS);
    expect(accessEnds).toBeGreaterThanOrEqual(paid > +now ? paid : 0);
  });
});

test('a cancelled subscription ends exactly when its store says', () => {
  const expiresAt = fromNow(MINUTE_MS);
  expect(plusExpiry(null, [{ expiresAt, renews: false }], now)).toEqual(expiresAt);
});

test('with nothing granted, Plus ends now, or keeps the date on which it ended', () => {
  const ended = [{ expiresAt: fromNow(-DAY_MS), renews: false }];
  expect(plusExpiry(fromNow(DAY_MS), ended, now)).toEqual(now);
  expect(plusExpiry(fromNow(-MINUTE_MS), ended, now)).toEqual(fromNow(-MINUTE_MS));
  expect(plusExpiry(null, ended, now)).toBeNull();
});

test('checks are 5 minutes to 12 hours apart, and stop 100 days after the end', () => {
  check(time(-100 * DAY_MS, 400 * DAY_MS), (expiresAt) => {
    const wait = nextCheck(expiresAt, now) - now;
    expect(wait).toBeGreaterThanOrEqual(5 * MINUTE_MS);
    expect(wait).toBeLessThanOrEqual(DAY_MS / 2);
  });
  expect(nextCheck(fromNow(-101 * DAY_MS), now)).toBeNull();
});
