import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APP_ID, SIGN_IN_RETURN_URL } from '@forelook/contract';
import { JSDOM } from 'jsdom';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APP, autolinking, ROOT, run } from './expo-cli';

const SCHEME = new URL(SIGN_IN_RETURN_URL).protocol.slice(0, -1);
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO = 'ios/Forelook/Info.plist';
const EXTENSION = 'ios/expo-sharing-extension';

const copy = mkdtempSync(path.join(tmpdir(), 'forelook-prebuild-'));
const read = (file) => readFileSync(path.resolve(copy, file), 'utf8');
const elements = (file, tag) => [
  ...new JSDOM(read(file), { contentType: 'text/xml' }).window.document.getElementsByTagName(tag),
];
const android = (element, name) => element.getAttribute(`android:${name}`);
const plistValue = (file, name) =>
  elements(file, 'key').find((key) => key.textContent === name).nextElementSibling;
const plistTexts = (file, name) => plistValue(file, name).textContent.trim().split(/\s+/);

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(APP, name), path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  await run('expo prebuild --no-install', copy);
});
afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  const dataFor = (action) =>
    elements(MANIFEST, 'intent-filter')
      .filter((filter) => android(filter.querySelector('action'), 'name') === action)
      .flatMap((filter) => [...filter.querySelectorAll('data')]);

  test('receives shared text, and links of its own scheme', () => {
    expect(dataFor('android.intent.action.SEND').map((data) => android(data, 'mimeType'))).toEqual([
      'text/plain',
    ]);
    expect(dataFor('android.intent.action.VIEW').map((data) => android(data, 'scheme'))).toEqual([
      SCHEME,
    ]);
  });

  test('drops an old share before the modules of a restored app start', () => {
    expect(read('android/app/src/main/java/app/forelook/MainActivity.kt')).toMatch(
      /onCreate\(savedInstanceState:.*savedInstanceState != null.*ACTION_MAIN.*super\.onCreate\(/s,
    );
  });

  test('has the package name that the server checks purchases for', () => {
    expect(read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
  });

  test("asks only for permissions that the app uses, its libraries' included", async () => {
    const { modules } = await autolinking('resolve --platform android');
    const { dependencies } = await autolinking('react-native-config --platform android');
    const libraries = [
      ...modules.flatMap((module) => module.projects),
      ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
    ].map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'));

    // As in Gradle's merge, the app's own entry for a permission wins.
    const merged = new Map(
      [...libraries.filter(existsSync), MANIFEST]
        .flatMap((file) => elements(file, 'uses-permission'))
        .map((entry) => [android(entry, 'name').split('.').at(-1), entry]),
    );
    const asked = [...merged]
      .filter(([, entry]) => entry.getAttribute('tools:node') !== 'remove')
      .map(([name]) => name);
    expect(asked.sort()).toEqual(['ACCESS_NETWORK_STATE', 'BILLING', 'INTERNET', 'VIBRATE']);
  });

  test('keeps its data out of backups, and allows no plain http', () => {
    const [application] = elements(MANIFEST, 'application');
    expect(android(application, 'allowBackup')).toBe('false');
    expect(android(application, 'dataExtractionRules')).toMatch(/^@xml\//);
    expect(android(application, 'usesCleartextTraffic')).toBeNull();
  });

  test('gives the cached history room', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });
});

describe('iOS', () => {
  test('has a share extension for text and links', () => {
    const info = `${EXTENSION}/Info.plist`;
    expect(read('ios/Forelook.xcodeproj/project.pbxproj')).toContain('product-type.app-extension');
    expect(plistTexts(info, 'NSExtensionPointIdentifier')).toEqual(['com.apple.share-services']);
    expect(plistValue(info, 'NSExtensionActivationSupportsText').tagName).toBe('true');
    expect(plistTexts(info, 'NSExtensionActivationSupportsWebURLWithMaxCount')).toEqual(['1']);
    expect(plistTexts(info, 'MainTargetUrlScheme')).toEqual([SCHEME]);
    expect(plistTexts(INFO, 'CFBundleURLSchemes')).toContain(SCHEME);
  });

  test.each(['ios/Forelook/Forelook', `${EXTENSION}/expo-sharing-extension`])(
    '%s is in the app group that carries a share',
    (target) => {
      const groups = plistTexts(`${target}.entitlements`, 'com.apple.security.application-groups');
      expect(groups).toEqual([`group.${APP_ID}`]);
    },
  );

  test('has the bundle id that the server checks receipts for', () => {
    expect(read('ios/Forelook.xcodeproj/project.pbxproj')).toMatch(
      new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APP_ID}"?;`),
    );
  });

  test('asks only for photos', () => {
    expect(read(INFO).match(/\w+UsageDescription/g)).toEqual(['NSPhotoLibraryUsageDescription']);
  });
});

test.each([
  ['a plain http server', { EXPO_PUBLIC_API_URL: 'http://api.forelook.test' }],
  ['no server', { EXPO_PUBLIC_API_URL: '', EAS_BUILD: 'true' }],
])('a build for %s is refused', async (_, env) => {
  await expect(run('expo config', copy, env)).rejects.toThrow("server's https address");
});
