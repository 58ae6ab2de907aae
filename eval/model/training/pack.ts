import { brotliCompressSync } from 'node:zlib';
import { encode } from '@msgpack/msgpack';
import type { Weights } from '../../../apps/server/src/scoring/built-in/learned/weights';
import type { VocabularyData } from '../../../apps/server/src/scoring/built-in/text/vocabulary';

const LINEAR_STEP = 0.004;
const NETWORK_STEP = 0.0001;

function rounded(layers: Record<string, Float32Array>, step: number) {
  return Object.fromEntries(
    Object.entries(layers).map(([name, weights]) => [
      name,
      { step, counts: Array.from(weights, (weight) => Math.round(weight / step)) },
    ]),
  );
}

export function packWeights(
  { linear, networks, spreads }: Weights,
  vocabulary: VocabularyData,
): Buffer {
  const stored = {
    vocabulary,
    spreads,
    linear: rounded(linear, LINEAR_STEP),
    networks: Object.fromEntries(
      Object.entries(networks).map(([name, layers]) => [name, rounded(layers, NETWORK_STEP)]),
    ),
  };
  return brotliCompressSync(encode(stored));
}
