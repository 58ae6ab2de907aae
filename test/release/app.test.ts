import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { exportPhoneBundles } from '../support/expo-export';
import { TOOLING_PATH, TOOLING_TRACE } from './tooling';

const folder = mkdtempSync(join(tmpdir(), 'forelook-bundles-'));
let bundles;

beforeAll(async () => void (bundles = await exportPhoneBundles(folder)), 20 * 60_000);
afterAll(() => rmSync(folder, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test("is made from the app's own entry and no file of dev or the tests", () => {
    const { sources } = JSON.parse(readFileSync(`${bundles[platform]}.map`, 'utf8'));

    expect(sources).toContainEqual(expect.stringMatching(/apps\/mobile\/index\.ts$/));
    expect(sources.filter((source) => TOOLING_PATH.test(source))).toEqual([]);
  });

  test('holds the compiled styles', () => {
    expect(readFileSync(bundles[platform], 'utf8').includes('"bg-scrim":{')).toBe(true);
  });

  test('uses the real store and keychain, and holds no trace of a stand-in', () => {
    const code = readFileSync(bundles[platform], 'utf8');

    expect(['StoreBilling', 'ExpoSecureStore'].filter((name) => !code.includes(name))).toEqual([]);
    expect(code.match(TOOLING_TRACE)).toBeNull();
  });
});
