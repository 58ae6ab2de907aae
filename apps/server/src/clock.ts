/** The one source of the time. It is a class so that Nest can inject it by type. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
