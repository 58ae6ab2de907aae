import { timezoneSchema } from '@forelook/contract';
import { format, parseISO, startOfWeek, subDays } from 'date-fns';

/** Days are `yyyy-MM-dd` in the profile's time zone, so they compare as text. */
export interface Calendar {
  today: string;
  dayOf(instant: string | number): string;
}

const DAY = 'yyyy-MM-dd';
/** Every zone's midnight falls on a quarter of an hour. */
const QUARTER_MS = 15 * 60_000;

export function dayFinder(timezone: string | undefined): Calendar['dayOf'] {
  const formatter = new Intl.DateTimeFormat('en-US', {
    // An older phone may not know a zone that a newer one set, and uses its own.
    timeZone: timezoneSchema.safeParse(timezone).data,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const known = new Map<number, string>();

  return (instant) => {
    const quarter = Math.floor(new Date(instant).getTime() / QUARTER_MS);
    const day =
      known.get(quarter) ??
      formatter.format(quarter * QUARTER_MS).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
    known.set(quarter, day);
    return day;
  };
}

/** The `count` days that end with `day`, oldest first. */
export function daysUpTo(day: string, count: number): string[] {
  const last = parseISO(day);
  return Array.from({ length: count }, (_, at) => format(subDays(last, count - 1 - at), DAY));
}

export function mondayOf(day: string): string {
  return format(startOfWeek(parseISO(day), { weekStartsOn: 1 }), DAY);
}

/** Those of `items`, given newest first, that were made on `day` or later. */
export function madeSince<Item extends { createdAt: string }>(
  day: string,
  items: Item[],
  { dayOf }: Calendar,
): Item[] {
  const end = items.findIndex(({ createdAt }) => dayOf(createdAt) < day);
  return end < 0 ? items : items.slice(0, end);
}
