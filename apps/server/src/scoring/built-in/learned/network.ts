/** One hidden layer of rectified units, beside a direct path. */
export type Network = Record<'direct' | 'hidden' | 'output', Float32Array>;

/** `hidden` holds a row of unit weights for each input. `sums` is left with what each unit got. */
export function runNetwork(
  { direct, hidden, output }: Network,
  inputs: number[],
  sums = new Float64Array(output.length),
): number {
  const units = output.length;
  let result = 0;
  for (let at = 0; at < inputs.length; at++) {
    const input = inputs[at]!;
    if (input === 0) continue;
    result += direct[at]! * input;
    for (let unit = 0; unit < units; unit++) sums[unit]! += hidden[at * units + unit]! * input;
  }
  for (let unit = 0; unit < units; unit++) result += Math.max(0, sums[unit]!) * output[unit]!;
  return result;
}
