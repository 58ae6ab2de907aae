import { clamp } from '@forelook/contract';
import { combine } from '../shares';
import type { Question } from './inputs';
import { runNetwork, type Network } from './network';

/** A fitted model hedges towards the middle, where every verdict is "maybe later". */
interface Spread {
  centre: number;
  factor: number;
}

const oddsOf = (share: number) => share / (1 - share);

/** Moves a share `factor` times as far from the centre in log-odds, so order and range hold. */
export function spreadOut(share: number, { centre, factor }: Spread): number {
  return 1 / (1 + (oddsOf(centre) / oddsOf(share)) ** factor / oddsOf(centre));
}

/** From 0 to 1. Words alone never earn either end of a scale. */
export function answer({ inputs, guess, floor }: Question, network: Network): number {
  return combine([floor, clamp(guess + runNetwork(network, inputs), 0.02, 0.85)]);
}
