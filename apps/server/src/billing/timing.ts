import { clamp, DAY_MS } from '@forelook/contract';

const MINUTE_MS = 60_000;
export const RETRY_MS = 5 * MINUTE_MS;
/** A refund is noticed within this time. */
const ROUTINE_CHECK_MS = DAY_MS / 2;
const CHECK_BEFORE_EXPIRY_MS = 15 * MINUTE_MS;
/** Longer than the three months for which Play lets a subscription be paused. */
const FOLLOW_AFTER_EXPIRY_MS = 100 * DAY_MS;

// A store may report a renewal late, or be down when it is due. Until it says otherwise, a
// subscription that is set to renew is kept a little ahead of the clock, for a day at most.
const BRIDGE_MS = 30 * MINUTE_MS;
const LONGEST_BRIDGE_MS = DAY_MS;

interface Standing {
  expiresAt: Date | null;
  renews: boolean;
}

function accessEnd({ expiresAt, renews }: Standing, now: Date): number {
  const end = expiresAt?.getTime() ?? 0;
  return renews ? clamp(now.getTime() + BRIDGE_MS, end, end + LONGEST_BRIDGE_MS) : end;
}

/** An expiry, brought forward to now if it has not passed yet. */
export function endedBy(expiry: Date | null, now: Date): Date | null {
  return expiry && expiry > now ? now : expiry;
}

/** A user's `plusExpiresAt`, from its present value and all of their subscriptions. */
export function plusExpiry(present: Date | null, standings: Standing[], now: Date): Date | null {
  const end = Math.max(...standings.map((standing) => accessEnd(standing, now)));
  return end > now.getTime() ? new Date(end) : endedBy(present, now);
}

/** When to ask the store again: often around the expiry, rarely far from it, and at last never. */
export function nextCheck(expiry: Date, now: Date): Date | null {
  const left = expiry.getTime() - now.getTime();
  if (-left > FOLLOW_AFTER_EXPIRY_MS) return null;
  const wait = left > 0 ? left - CHECK_BEFORE_EXPIRY_MS : -left / 4;
  return new Date(now.getTime() + clamp(wait, RETRY_MS, ROUTINE_CHECK_MS));
}
