import { DAY_MS } from '@forelook/contract';

/** The one source of the time. It is a class so that Nest can inject it by type. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Whole days of 24 hours, whatever the machine's time zone. */
export const daysAfter = (instant: Date, days: number): Date =>
  new Date(instant.getTime() + days * DAY_MS);

export const daysBefore = (instant: Date, days: number): Date => daysAfter(instant, -days);
