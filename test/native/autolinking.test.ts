import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { APP, autolinking } from './expo-cli';

const SURFACE = {
  Name: ['StoreBilling'],
  Events: ['onReceipt'],
  AsyncFunction: ['loadOffer', 'buy', 'receipts', 'finish'],
};

async function linked(platform) {
  const { modules } = await autolinking(`resolve --platform ${platform}`);
  return modules.find((module) => module.packageName === 'store-billing');
}

function surfaceOf(source) {
  const named = (kind) => source.match(new RegExp(`(?<=\\b${kind}\\(")\\w+`, 'g'));
  return Object.fromEntries(Object.keys(SURFACE).map((kind) => [kind, named(kind)]));
}

test('iOS links the billing module, and its Swift class offers what the app calls', async () => {
  const { pods, modules } = await linked('apple');
  expect(pods).toMatchObject([{ podName: 'StoreBilling' }]);

  const swift = await readFile(path.join(pods[0].podspecDir, `${modules[0].class}.swift`), 'utf8');
  expect(swift).toContain(`public class ${modules[0].class}: Module`);
  expect(surfaceOf(swift)).toEqual(SURFACE);
});

test('Android links the billing module, and its Kotlin class offers what the app calls', async () => {
  const [{ sourceDir, modules }] = (await linked('android')).projects;
  const parts = modules[0].classifier.split('.');

  const kotlin = await readFile(`${path.join(sourceDir, 'src/main/java', ...parts)}.kt`, 'utf8');
  expect(kotlin).toContain(`package ${parts.slice(0, -1).join('.')}\n`);
  expect(kotlin).toContain(`class ${parts.at(-1)} : Module()`);
  expect(surfaceOf(kotlin)).toEqual(SURFACE);
});

test("the module's TypeScript declares the same names", async () => {
  const source = await readFile(path.join(APP, 'modules/store-billing/index.ts'), 'utf8');
  expect(source.match(/(?<=^ {2})\w+(?=\()/gm)).toEqual([
    ...SURFACE.Events,
    ...SURFACE.AsyncFunction,
  ]);
  expect(source).toContain(`('${SURFACE.Name[0]}')`);
});
