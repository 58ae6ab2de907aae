import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { readJsonl } from '../jsonl';

const folder = mkdtempSync(join(tmpdir(), 'jsonl-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(name, content) {
  writeFileSync(join(folder, name), content);
  return readJsonl(join(folder, name), z.object({ title: z.string() }));
}

test.each([
  ['clean.jsonl', '{"title":"a"}\n{"title":"é"}\n'],
  ['windows.jsonl', '\uFEFF{"title":"a"}\r\n\r\n  \r\n{"title":"é"}'],
  ['packed.jsonl.gz', gzipSync('{"title":"a"}\n{"title":"é"}\n')],
])('reads %s', (name, content) => {
  expect(read(name, content)).toEqual([{ title: 'a' }, { title: 'é' }]);
});

test('names the line that is not JSON', () => {
  expect(() => read('cut.jsonl', '{"title":"a"}\n\n{"tit')).toThrow(
    'cut.jsonl, line 3: not valid JSON',
  );
});

test('names the line and the field that do not fit', () => {
  expect(() => read('wrong.jsonl', '{"title":4}')).toThrow('wrong.jsonl, line 1: title: ');
});
