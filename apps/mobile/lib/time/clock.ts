import { createStore } from 'zustand';

export type Clock = ReturnType<typeof createClock>;

/** The time as the stores last saw it, so that what depends on it changes without a restart. */
export function createClock() {
  const store = createStore(() => ({ now: Date.now() }));
  return { store, tick: () => store.setState({ now: Date.now() }) };
}

/**
 * Whether a deadline from the server has passed since the phone heard of it. One that seemed past
 * on arrival only shows that the phone's clock is wrong, and is left to the server.
 */
export function hasPassed(deadline: string, heardAt: number, now: number): boolean {
  const time = Date.parse(deadline);
  return heardAt < time && time <= now;
}
