import { clamp } from '@forelook/contract';

/** Each share, from 0 to 1, takes that much of the room that the others leave. */
export function combine(shares: number[]): number {
  return 1 - shares.reduce((room, share) => room * (1 - share), 1);
}

/** 0 at `from`, 1 at `to`, a straight line between them and flat outside. */
export function ramp(amount: number, from: number, to: number): number {
  return clamp((amount - from) / (to - from), 0, 1);
}
