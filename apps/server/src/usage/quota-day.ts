import { DAY_MS } from '@forelook/contract';
import { tzOffset } from '@date-fns/tz';
import type { ProfileRow } from '../database/schema/profiles';

type Zones = Pick<ProfileRow, 'timezone' | 'nextTimezone' | 'nextTimezoneFrom'>;

interface QuotaDay {
  /** The date that checks are charged to, as YYYY-MM-DD. */
  date: string;
  timezone: string;
}

const MINUTE_MS = 60_000;

const isoDate = (time: number) => new Date(time).toISOString().slice(0, 10);
const shift = (date: string, days: number) => isoDate(Date.parse(date) + days * DAY_MS);
const dateIn = (timezone: string, time: number) =>
  isoDate(time + tzOffset(timezone, new Date(time)) * MINUTE_MS);

/**
 * The date never runs backwards. After a move west the new zone is still in the day that just
 * ended, so the day that began at the reset simply lasts longer.
 */
export function quotaDay(zones: Zones, now: Date): QuotaDay {
  const dayIn = (timezone: string, earliest = ''): QuotaDay => {
    const date = dateIn(timezone, now.getTime());
    return { timezone, date: date > earliest ? date : earliest };
  };
  const { nextTimezone, nextTimezoneFrom } = zones;
  const timezone = zones.timezone ?? 'UTC';
  if (!nextTimezone || !nextTimezoneFrom) return dayIn(timezone);
  const day = dayIn(timezone, shift(nextTimezoneFrom, -1));
  return day.date < nextTimezoneFrom ? day : dayIn(nextTimezone, nextTimezoneFrom);
}

/**
 * The first instant of the next date. It is searched for, because where clocks change at
 * midnight, 00:00 comes twice or not at all.
 */
export function resetOf({ date, timezone }: QuotaDay): Date {
  let before = Date.parse(date) / MINUTE_MS;
  let after = Date.parse(shift(date, 2)) / MINUTE_MS;
  while (after - before > 1) {
    const minute = Math.floor((before + after) / 2);
    if (dateIn(timezone, minute * MINUTE_MS) > date) after = minute;
    else before = minute;
  }
  return new Date(after * MINUTE_MS);
}

/** The first zone applies at once. A later one waits for the reset, or moving would buy checks. */
export function movedTo(timezone: string, zones: Zones, now: Date): Zones {
  if (!zones.timezone) return { timezone, nextTimezone: null, nextTimezoneFrom: null };
  const today = quotaDay(zones, now);
  return {
    timezone: today.timezone,
    nextTimezone: timezone,
    nextTimezoneFrom: shift(today.date, 1),
  };
}
