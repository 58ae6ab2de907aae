import { parseLink } from '@forelook/contract';
import { z } from 'zod';
import { assessPreview } from '../../apps/server/src/scoring/built-in/assess';
import { readJsonl } from '../jsonl';
import { readSavedPages } from './saved-pages';

export async function* predictLinks(file: string) {
  for (const { input } of readJsonl(file, z.object({ input: z.string() }))) {
    const link = parseLink(input);
    yield link.ok
      ? { url: link.url, sourceType: link.sourceType, key: link.key }
      : { error: link.error };
  }
}

export async function* predictPages(folder: string) {
  for await (const { preview, failure } of readSavedPages(folder)) {
    if (failure) {
      yield { error: failure.code };
      continue;
    }
    const { value, bait, cost, reasons } = assessPreview(preview);
    yield {
      title: preview.title,
      description: preview.description ?? null,
      image: preview.imageUrl ?? null,
      durationSeconds: preview.durationSeconds ?? null,
      words: preview.words ?? null,
      value,
      bait,
      cost,
      reasons,
    };
  }
}
