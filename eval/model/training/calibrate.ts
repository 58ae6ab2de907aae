import { clampSignal, type Signals } from '@forelook/contract';
import { mean, standardDeviation } from 'simple-statistics';
import { spreadOut } from '../../../apps/server/src/scoring/built-in/learned/answer';
import type { Weights } from '../../../apps/server/src/scoring/built-in/learned/weights';
import { compareVerdicts, type Outcome } from '../grading/metrics';
import { bySignal } from './fit-linear';

/** What the model answered, from 0 to 1, for an item that it had not been taught. */
interface Trial {
  labels: Signals;
  shares: Signals;
}

/** Each verdict should be found this often. It leaves a margin for other samples of items. */
const WANTED_RECALL = 0.745;

export function outcomesOf(trials: Trial[], spreads: Weights['spreads']): Outcome[] {
  return trials.map(({ labels, shares }) => ({
    labels,
    predicted: bySignal((signal) => clampSignal(100 * spreadOut(shares[signal], spreads[signal]))),
  }));
}

/** Gives each signal its labels' spread, then as much more as finding all three verdicts takes. */
export function calibrate(trials: Trial[]): Weights['spreads'] {
  const matched = bySignal((signal) => {
    const shares = trials.map((trial) => trial.shares[signal]);
    const labels = trials.map((trial) => trial.labels[signal] / 100);
    return { centre: mean(shares), factor: standardDeviation(labels) / standardDeviation(shares) };
  });

  let best = { spreads: matched, merit: -Infinity };
  for (let boost = 1; boost <= 1.3; boost += 0.025) {
    for (let shift = -0.15; shift <= 0.15; shift += 0.015) {
      const spreads = bySignal((signal) => ({
        centre: matched[signal].centre + (signal === 'value' ? shift : 0),
        factor: matched[signal].factor * (signal === 'cost' ? 1 : boost),
      }));
      const { same, recalls } = compareVerdicts(outcomesOf(trials, spreads));
      const merit = same + Math.min(WANTED_RECALL, ...recalls);
      if (merit > best.merit) best = { spreads, merit };
    }
  }
  return best.spreads;
}
