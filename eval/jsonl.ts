import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';

function problemOf(error: unknown): string {
  if (!(error instanceof z.ZodError)) return 'not valid JSON';
  return error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
}

/** The rows of a JSON Lines file, which is gzipped if its name ends in `.gz`. */
export function readJsonl<Row>(path: string, schema: z.ZodType<Row>): Row[] {
  const bytes = readFileSync(path);
  const text = new TextDecoder().decode(path.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  return text.split('\n').flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [schema.parse(JSON.parse(line))];
    } catch (cause) {
      throw new Error(`${path}, line ${index + 1}: ${problemOf(cause)}`, { cause });
    }
  });
}
