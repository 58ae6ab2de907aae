import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { onTestFinished } from 'vitest';

/** A folder of gzipped sets, such as `verdicts/test`, that goes when the test ends. */
export function dataFolder(sets) {
  const folder = mkdtempSync(join(tmpdir(), 'sets-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, rows] of Object.entries(sets)) {
    const file = join(folder, `${name}.jsonl.gz`);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, gzipSync(rows.map((row) => JSON.stringify(row)).join('\n')));
  }
  return folder;
}

export const rated = (title) => ({ sourceType: 'article', title, value: 50, bait: 10, cost: 20 });
export const labelled = (text, label = 1) => ({ id: text, text, label });
