import { randomLcg, randomNormal } from 'd3-random';
import { shuffle } from 'simple-statistics';
import {
  runNetwork,
  type Network,
} from '../../../apps/server/src/scoring/built-in/learned/network';

export interface Lesson {
  inputs: Float32Array;
  target: number;
  weight: number;
}

export const PLAN = { members: 4, units: 16, epochs: 12, batch: 32, rate: 0.003, decay: 0.3 };
const LAYERS = ['direct', 'hidden', 'output'] as const;

function blank(size: number): Network {
  return {
    direct: new Float32Array(size),
    hidden: new Float32Array(size * PLAN.units),
    output: new Float32Array(PLAN.units),
  };
}

function addGradient(network: Network, lesson: Lesson, gradient: Network): void {
  const { inputs, target, weight } = lesson;
  const size = inputs.length;
  const activations = new Float32Array(PLAN.units);
  const error = weight * (runNetwork(network, inputs, activations) - target);
  const { direct, hidden, output } = gradient;
  for (let at = 0; at < size; at++) direct[at]! += error * inputs[at]!;
  for (let unit = 0; unit < PLAN.units; unit++) {
    if (activations[unit] === 0) continue;
    output[unit]! += error * activations[unit]!;
    const blame = error * network.output[unit]!;
    for (let at = 0, from = unit * size; at < size; at++) hidden[from + at]! += blame * inputs[at]!;
  }
}

/** Squared error by AdamW, with a rate that falls to nothing. */
function fitMember(lessons: Lesson[], random: () => number): Network {
  const size = lessons[0]!.inputs.length;
  const noise = randomNormal.source(random)(0, 0.06);
  const [network, gradient, drift, spread] = [blank(size), blank(size), blank(size), blank(size)];
  network.hidden = network.hidden.map(noise);
  network.output = network.output.map(noise);

  const steps = PLAN.epochs * Math.ceil(lessons.length / PLAN.batch);
  let step = 0;
  for (let epoch = 0; epoch < PLAN.epochs; epoch++) {
    const order = shuffle(lessons, random);
    for (let from = 0; from < order.length; from += PLAN.batch) {
      for (const lesson of order.slice(from, from + PLAN.batch)) {
        addGradient(network, lesson, gradient);
      }
      const rate = PLAN.rate * (1 - step++ / steps) * Math.min(1, step / 100);
      for (const layer of LAYERS) {
        const [weights, g, m, v] = [network[layer], gradient[layer], drift[layer], spread[layer]];
        const kept = 1 - rate * PLAN.decay;
        for (let at = 0; at < weights.length; at++) {
          m[at] = 0.9 * m[at]! + 0.1 * g[at]!;
          v[at] = 0.99 * v[at]! + 0.01 * g[at]! * g[at]!;
          weights[at] = kept * weights[at]! - (rate * m[at]!) / (Math.sqrt(v[at]!) + 0.01);
        }
        g.fill(0);
      }
    }
  }
  return network;
}

/** The mean of several small networks, laid side by side as one. */
export function fitNetwork(lessons: Lesson[], seed: number): Network {
  const random = randomLcg(seed);
  const members = Array.from({ length: PLAN.members }, () => fitMember(lessons, random));
  return {
    direct: members[0]!.direct.map(
      (_, at) => members.reduce((sum, { direct }) => sum + direct[at]!, 0) / PLAN.members,
    ),
    hidden: new Float32Array(members.flatMap(({ hidden }) => [...hidden])),
    output: new Float32Array(members.flatMap(({ output }) => [...output])).map(
      (weight) => weight / PLAN.members,
    ),
  };
}

/** Moves every answer `factor` times as far from `centre`. */
export function stretch(network: Network, centre: number, factor: number): Network {
  const direct = network.direct.map((weight) => weight * factor);
  direct[0]! += centre * (1 - factor);
  return { ...network, direct, output: network.output.map((weight) => weight * factor) };
}
