export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A clock that stands still until it is moved. */
export function createTestClock(start = new Date()) {
  let time = start.getTime();
  return {
    now: () => new Date(time),
    /** The time `ms` from now. */
    in: (ms: number) => new Date(time + ms),
    set: (to: Date | string) => void (time = new Date(to).getTime()),
    advance: (ms: number) => void (time += ms),
  };
}
