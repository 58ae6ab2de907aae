import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { grade } from '../grade';
import { predictLinks, predictPages } from '../predict';

const folder = mkdtempSync(join(tmpdir(), 'forelook-pages-'));
afterAll(() => rmSync(folder, { recursive: true }));

const save = (name, content) => writeFileSync(join(folder, name), content);
const lines = (...rows) => rows.map((row) => JSON.stringify(row)).join('\n');

it('predicts each link, in order', async () => {
  save('links.jsonl', lines({ input: 'see youtu.be/a?si=1' }, { input: 'hello' }));
  expect(await Readable.from(predictLinks(join(folder, 'links.jsonl'))).toArray()).toEqual([
    { url: 'https://youtu.be/a?si=1', sourceType: 'video', key: 'YouTube:a' },
    { error: 'no_link' },
  ]);
});

it('reads and scores each saved page, in order', async () => {
  save(
    'a.html.gz',
    gzipSync('<title>Tides - YouTube</title><meta itemprop="duration" content="PT2M">'),
  );
  const row = { file: 'a.html.gz', url: 'https://youtu.be/a', contentType: 'text/html' };
  save('index.jsonl', lines(row, { ...row, status: 404 }));
  expect(await Readable.from(predictPages(folder)).toArray()).toMatchObject([
    { title: 'Tides', durationSeconds: 120, words: null, value: expect.any(Number) },
    { error: 'page_missing' },
  ]);
});

it('grades only what a row states, and counts a refusal as a miss', () => {
  const row = { expect: { title: 'Other', titleAlso: ['how tides work'], words: 100 } };
  const rights = (outcome) => grade(row, outcome).map(({ right }) => right);
  expect(rights({ preview: { title: 'How Tides Work!', words: 125 } })).toEqual([true, true, true]);
  expect(rights({ preview: { title: 'Tides', words: 126 } })).toEqual([false, false, true]);
  expect(rights({ failure: new Error() })).toEqual([false, false, false]);
});
