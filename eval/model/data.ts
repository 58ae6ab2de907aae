import { join } from 'node:path';
import { foldForSearch, sourceTypeSchema, type Signals } from '@forelook/contract';
import { z } from 'zod';
import type { Preview } from '../../apps/server/src/preview/preview';
import { readJsonl } from '../jsonl';

type Split = 'train' | 'test';

export interface RatedItem {
  preview: Preview;
  labels: Signals;
  /** For reports only: a real check does not know it. */
  lang?: string;
}

/** Exports often write an unknown field as null. */
function optional<Value>(schema: z.ZodType<Value>) {
  return schema.nullish().transform((value) => value ?? undefined);
}

export const itemSchema = z.object({
  sourceType: sourceTypeSchema,
  title: z.string(),
  description: optional(z.string()),
  host: optional(z.string().transform((host) => foldForSearch(host).replace(/^www\./, ''))),
  durationSeconds: optional(z.number().nonnegative()),
  words: optional(z.number().nonnegative()),
});

export const level = z.number().min(0).max(100);
export const ratedSchema = itemSchema
  .extend({ value: level, bait: level, cost: level, lang: optional(z.string()) })
  .transform(({ value, bait, cost, lang, ...preview }) => ({
    preview,
    labels: { value, bait, cost },
    lang,
  }));

const publicRowSchema = z.object({
  id: z.string(),
  text: z.string(),
  label: z.number(),
  description: optional(z.string()),
  host: optional(z.string()),
});
export type PublicRow = z.infer<typeof publicRowSchema>;

export function readVerdicts(folder: string, split: Split): RatedItem[] {
  return readJsonl(join(folder, 'verdicts', `${split}.jsonl.gz`), ratedSchema);
}

export function readPublicSet(folder: string, name: string, split: Split): PublicRow[] {
  return readJsonl(join(folder, 'signals', `${name}.${split}.jsonl.gz`), publicRowSchema);
}

/** Texts that differ only in case, accents, spacing or punctuation count as the same. */
export function fingerprint(text: string): string {
  return foldForSearch(text).replace(/[^\p{L}\p{N}]/gu, '');
}
