import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { CheckFailure } from '@forelook/contract';
import { z } from 'zod';
import { createReader } from '../../apps/server/src/preview/create-reader';
import type { Fetcher } from '../../apps/server/src/preview/net/fetcher';
import type { Preview } from '../../apps/server/src/preview/preview';
import { readJsonl } from '../jsonl';

export const savedRowSchema = z.object({
  file: z.string(),
  url: z.url(),
  contentType: z.string().nullish(),
  status: z.int().nullish(),
});
export type SavedRow = z.infer<typeof savedRowSchema>;

export type Outcome =
  { preview: Preview; failure?: never } | { preview?: never; failure: CheckFailure };

export function savedRows(folder: string): SavedRow[] {
  return readJsonl(join(folder, 'index.jsonl'), savedRowSchema);
}

export function savedBytes(folder: string, { file }: SavedRow): Buffer {
  const stored = readFileSync(join(folder, file));
  return file.endsWith('.gz') ? gunzipSync(stored) : stored;
}

/** A web of one response, given to the first request for a page. All else is unreachable. */
function savedFetcher({ url, contentType, status }: SavedRow, body: Buffer): Fetcher {
  let served = false;
  return {
    visit: () => ({
      async get(_address, accept) {
        if (served || !accept.includes('text/html')) throw new CheckFailure('unreachable');
        served = true;
        return {
          url,
          status: status ?? 200,
          header: (name) => (name === 'content-type' ? (contentType ?? undefined) : undefined),
          read: async (max) => ({ bytes: body.subarray(0, max), complete: body.length <= max }),
          discard: () => undefined,
        };
      },
    }),
    close: async () => undefined,
  };
}

/** Reads one saved response through the server's own reader, with no network. */
export async function readSavedPage(row: SavedRow, body: Buffer): Promise<Outcome> {
  const read = createReader(savedFetcher(row, body));
  try {
    const reading = await read(row.url, { signal: new AbortController().signal, pictures: false });
    return reading.kind === 'page'
      ? { preview: reading.preview }
      : { failure: new CheckFailure('plus_required') };
  } catch (error) {
    if (error instanceof CheckFailure) return { failure: error };
    throw error;
  }
}

/** Each row of a folder's `index.jsonl`, in order, with its Preview or its failure. */
export async function* readSavedPages(folder: string): AsyncGenerator<{ row: SavedRow } & Outcome> {
  for (const row of savedRows(folder)) {
    yield { row, ...(await readSavedPage(row, savedBytes(folder, row))) };
  }
}
