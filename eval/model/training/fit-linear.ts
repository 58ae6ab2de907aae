import type { Signal } from '@forelook/contract';
import { joined } from '../../../apps/server/src/scoring/built-in/learned/features';
import type { Evidence } from '../../../apps/server/src/scoring/built-in/learned/inputs';
import type { Example } from './examples';
import { fitRidge } from './ridge';

interface Advice {
  evidence: Evidence;
  label: number;
}

const SIGNAL_PENALTY = 1;
const ADVISER_PENALTY = 2.5;

export function bySignal<Value>(make: (signal: Signal) => Value): Record<Signal, Value> {
  return { value: make('value'), bait: make('bait'), cost: make('cost') };
}

/** The share of the room above `floor` that reaches `level`, weighted to keep errors in points. */
export function above(floor: number, level: number, weight: number) {
  return { target: (level / 100 - floor) / (1 - floor), weight: weight * (1 - floor) ** 2 };
}

const featuresOf = ({ features }: Evidence) => joined(Object.values(features));

export function fitAdviser(advice: Advice[]): Float32Array {
  const observations = advice.map(({ evidence, label }) => ({
    features: featuresOf(evidence),
    target: label,
    weight: 1,
  }));
  return fitRidge(observations, ADVISER_PENALTY);
}

export function fitReaders(examples: Example[]): Record<Signal, Float32Array> {
  const readable = examples
    .filter(({ evidence }) => !evidence.wording.unlearned)
    .map((example) => ({ ...example, features: featuresOf(example.evidence) }));
  return bySignal((signal) => {
    const observations = readable.map(({ features, evidence, labels, weight }) => ({
      features,
      ...above(signal === 'cost' ? evidence.burden : 0, labels[signal], weight),
    }));
    return fitRidge(observations, SIGNAL_PENALTY);
  });
}
