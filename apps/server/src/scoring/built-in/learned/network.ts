/** One hidden layer of rectified units, beside a direct path. The first input is always 1. */
export interface Network {
  direct: Float32Array;
  /** A row of input weights for each hidden unit. */
  hidden: Float32Array;
  output: Float32Array;
}

/** Training passes `activations` to learn what each hidden unit gave. */
export function runNetwork(
  { direct, hidden, output }: Network,
  inputs: Float32Array,
  activations?: Float32Array,
): number {
  const size = inputs.length;
  let result = 0;
  for (let at = 0; at < size; at++) result += direct[at]! * inputs[at]!;
  for (let unit = 0; unit < output.length; unit++) {
    let sum = 0;
    for (let at = 0, from = unit * size; at < size; at++) sum += hidden[from + at]! * inputs[at]!;
    const activation = Math.max(0, sum);
    if (activations) activations[unit] = activation;
    result += activation * output[unit]!;
  }
  return result;
}
