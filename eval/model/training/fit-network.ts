import { randomNormal } from 'd3-random';
import { mean, shuffle } from 'simple-statistics';
import {
  runNetwork,
  type Network,
} from '../../../apps/server/src/scoring/built-in/learned/network';

export interface Lesson {
  inputs: number[];
  target: number;
  weight: number;
}

const PLAN = { units: 32, epochs: 30, batch: 64, rate: 0.005 };
const LAYERS = ['direct', 'hidden', 'output'] as const;

function blank(size: number): Network {
  return {
    direct: new Float32Array(size),
    hidden: new Float32Array(size * PLAN.units),
    output: new Float32Array(PLAN.units),
  };
}

function addGradient(
  network: Network,
  lesson: Lesson,
  gradient: Network,
  sums: Float64Array<ArrayBuffer>,
) {
  const { inputs, target, weight } = lesson;
  const { direct, hidden, output } = gradient;
  const units = output.length;
  const error = weight * (runNetwork(network, inputs, sums.fill(0)) - target);
  for (let unit = 0; unit < units; unit++) {
    output[unit]! += error * Math.max(0, sums[unit]!);
    sums[unit] = sums[unit]! > 0 ? error * network.output[unit]! : 0;
  }
  for (let at = 0; at < inputs.length; at++) {
    const input = inputs[at]!;
    if (input === 0) continue;
    direct[at]! += error * input;
    for (let unit = 0; unit < units; unit++) hidden[at * units + unit]! += sums[unit]! * input;
  }
}

/** Squared error by AdamW, with a rate that falls to nothing. */
export function fitNetwork(lessons: Lesson[], decay: number, random: () => number): Network {
  const scratch = new Float64Array(PLAN.units);
  const size = lessons[0]!.inputs.length;
  const noise = randomNormal.source(random);
  const [network, gradient, drift, spread] = [blank(size), blank(size), blank(size), blank(size)];
  network.hidden = network.hidden.map(noise(0, 0.15));
  network.output = network.output.map(noise(0, 0.02));

  const steps = PLAN.epochs * Math.ceil(lessons.length / PLAN.batch);
  let step = 0;
  for (let epoch = 0; epoch < PLAN.epochs; epoch++) {
    const order = shuffle(lessons, random);
    for (let from = 0; from < order.length; from += PLAN.batch) {
      for (const lesson of order.slice(from, from + PLAN.batch)) {
        addGradient(network, lesson, gradient, scratch);
      }
      const rate = PLAN.rate * (1 - step++ / steps) * Math.min(1, step / 100);
      for (const layer of LAYERS) {
        const [weights, g, m, v] = [network[layer], gradient[layer], drift[layer], spread[layer]];
        const kept = 1 - rate * decay;
        for (let at = 0; at < weights.length; at++) {
          m[at] = 0.9 * m[at]! + 0.1 * g[at]!;
          v[at] = 0.99 * v[at]! + 0.01 * g[at]! * g[at]!;
          weights[at] = kept * weights[at]! - (rate * m[at]!) / (Math.sqrt(v[at]!) + 0.001);
        }
        g.fill(0);
      }
    }
  }
  return network;
}

/** One network that gives the mean of these, made by laying their units side by side. */
export function meanNetwork(members: Network[]): Network {
  const { direct } = members[0]!;
  const rowOf = ({ hidden, output }: Network, at: number) => [
    ...hidden.subarray(at * output.length, (at + 1) * output.length),
  ];
  return {
    direct: direct.map((_, at) => mean(members.map((member) => member.direct[at]!))),
    hidden: new Float32Array(
      [...direct.keys()].flatMap((at) => members.flatMap((member) => rowOf(member, at))),
    ),
    output: Float32Array.from(
      members.flatMap(({ output }) => [...output]),
      (weight) => weight / members.length,
    ),
  };
}
