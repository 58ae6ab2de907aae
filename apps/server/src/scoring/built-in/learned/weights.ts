import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { SIGNALS } from '@forelook/contract';
import { decode } from '@msgpack/msgpack';
import { z } from 'zod';
import { createVocabulary } from '../text/vocabulary';

/** What the public sets teach. Their labels are not on our scale, so they only advise. */
export const ADVISERS = ['teaser', 'viral', 'informative', 'gloomy', 'offensive'] as const;
export const CHANNELS = [...SIGNALS, ...ADVISERS] as const;
export type Channel = (typeof CHANNELS)[number];

export const WEIGHTS_FILE = new URL('./weights.bin', import.meta.url);

const bytes = z.instanceof(Uint8Array).transform((stored) => new Int8Array(stored));
const floats = z
  .object({ step: z.number(), counts: z.custom<number[]>(Array.isArray) })
  .transform(({ step, counts }): Float32Array =>
    new Float32Array(counts).map((count) => count * step),
  );

const weightsSchema = z.object({
  vocabulary: z
    .object({ words: z.array(z.string()), ordinary: bytes, vectors: bytes })
    .transform(createVocabulary),
  linear: z.record(z.enum(CHANNELS), floats),
  networks: z.record(z.enum(SIGNALS), z.object({ direct: floats, hidden: floats, output: floats })),
  spreads: z.record(z.enum(SIGNALS), z.object({ centre: z.number(), factor: z.number() })),
});

export type Weights = z.output<typeof weightsSchema>;

let shipped: Weights | undefined;

export function shippedWeights(): Weights {
  return (shipped ??= weightsSchema.parse(
    decode(brotliDecompressSync(readFileSync(WEIGHTS_FILE))),
  ));
}
