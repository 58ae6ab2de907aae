import { SLOTS, type Features } from '../../../apps/server/src/scoring/built-in/learned/features';

interface Observation {
  features: Features;
  target: number;
  weight: number;
}

const STEPS = 60;

function inner(a: Float64Array, b: Float64Array): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at]! * b[at]!;
  return sum;
}

/** Weighted ridge regression, solved by conjugate gradients. */
export function fitRidge(observations: Observation[], penalty: number): Float32Array {
  const rows = observations.map(({ features, target, weight }) => ({
    slots: new Int32Array(features.slots),
    amounts: new Float32Array(features.amounts),
    target,
    weight,
  }));
  const residual = new Float64Array(SLOTS);
  const diagonal = new Float64Array(SLOTS).fill(penalty);
  for (const { slots, amounts, target, weight } of rows) {
    for (let at = 0; at < slots.length; at++) {
      residual[slots[at]!]! += weight * target * amounts[at]!;
      diagonal[slots[at]!]! += weight * amounts[at]! ** 2;
    }
  }

  function applyNormalMatrix(direction: Float64Array, image: Float64Array): void {
    for (let at = 0; at < SLOTS; at++) image[at] = penalty * direction[at]!;
    for (const { slots, amounts, weight } of rows) {
      let sum = 0;
      for (let at = 0; at < slots.length; at++) sum += amounts[at]! * direction[slots[at]!]!;
      for (let at = 0; at < slots.length; at++) image[slots[at]!]! += weight * sum * amounts[at]!;
    }
  }

  const solution = new Float32Array(SLOTS);
  const image = new Float64Array(SLOTS);
  const scaled = residual.map((amount, at) => amount / diagonal[at]!);
  const direction = scaled.slice();
  let error = inner(residual, scaled);
  const tolerance = error * 1e-8;
  for (let step = 0; step < STEPS && error > tolerance; step++) {
    applyNormalMatrix(direction, image);
    const stride = error / inner(direction, image);
    for (let at = 0; at < SLOTS; at++) {
      solution[at]! += stride * direction[at]!;
      residual[at]! -= stride * image[at]!;
      scaled[at] = residual[at]! / diagonal[at]!;
    }
    const before = error;
    error = inner(residual, scaled);
    for (let at = 0; at < SLOTS; at++) {
      direction[at] = scaled[at]! + (error / before) * direction[at]!;
    }
  }
  return solution;
}
