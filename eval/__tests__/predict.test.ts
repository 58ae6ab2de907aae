import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { assessPreview } from '../../apps/server/src/scoring/built-in/assess';

const folder = mkdtempSync(join(tmpdir(), 'predict-'));
afterAll(() => rmSync(folder, { recursive: true }));

function predict(mode, rows) {
  const file = join(folder, 'rows.jsonl');
  writeFileSync(file, rows.map((row) => JSON.stringify(row)).join('\n'));
  const script = ['--import', '@swc-node/register/esm-register', 'eval/predict.ts'];
  return spawnSync(process.execPath, [...script, mode, file], { encoding: 'utf8' });
}

test('prints what the server would say of each item, in order', () => {
  const recipe = { sourceType: 'article', title: 'Leek soup', host: 'bbcgoodfood.com' };
  const short = { sourceType: 'short', title: 'wait for it', durationSeconds: 20 };
  const exported = { ...recipe, host: 'WWW.bbcgoodfood.com', description: null, lang: 'en' };
  const { stdout } = predict('items', [exported, short]);
  const expected = [recipe, short]
    .map(assessPreview)
    .map(({ value, bait, cost, reasons }) => `${JSON.stringify({ value, bait, cost, reasons })}\n`);
  expect(stdout).toBe(expected.join(''));
});

test.each([
  ['a row without a title', 'items', /^\S+rows\.jsonl, line 1: title: .+\n$/],
  ['an unknown mode', 'titles', /^Usage: /],
])('refuses %s in one line', (_, mode, message) => {
  const { status, stdout, stderr } = predict(mode, [{ sourceType: 'video' }]);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(message);
});
