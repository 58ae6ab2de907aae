import { expect, test } from 'vitest';
import { issueKey } from '../../../../dev/store/loopback';
import { createProviders } from '../../src/auth/platform/create-providers';
import { createVerifiers } from '../../src/billing/create-verifiers';
import { loadSettings } from '../../src/config/settings';
import { TEST_ENV } from '../support/env';

const [ec, rsa] = ['ec', 'rsa'].map((type) =>
  issueKey(type).privateKey.export({ type: 'pkcs8', format: 'pem' }),
);
const ALL = {
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_PRIVATE_KEY: ec,
  GOOGLE_PLAY_CLIENT_EMAIL: 'billing@example.com',
  GOOGLE_PLAY_PRIVATE_KEY: rsa,
  PUBLIC_URL: 'https://api.example.com/',
  APPLE_SIGN_IN_SERVICES_ID: 'service',
  APPLE_SIGN_IN_TEAM_ID: 'team',
  APPLE_SIGN_IN_KEY_ID: 'key',
  APPLE_SIGN_IN_PRIVATE_KEY: ec,
  GOOGLE_SIGN_IN_CLIENT_ID: 'client',
};

function setUp(env) {
  const settings = loadSettings({ ...TEST_ENV, DATABASE_URL: 'postgres://localhost/none', ...env });
  return { settings, stores: createVerifiers(settings), providers: createProviders(settings) };
}

test('without their settings there is no store and no provider', () => {
  const { stores, providers } = setUp({});
  expect([stores, providers]).toEqual([{}, {}]);
});

test('with their settings there are both, and sign-in returns to the public address', () => {
  const { stores, providers } = setUp(ALL);
  expect(Object.keys(stores)).toEqual(['apple', 'google']);

  const pages = Object.values(providers).map(
    (provider) => new URL(provider.authorizationUrl({ state: 's', nonce: 'n' })),
  );
  expect(pages.map((page) => [page.host, page.searchParams.get('redirect_uri')])).toEqual([
    ['appleid.apple.com', 'https://api.example.com/auth/platform/return'],
    ['accounts.google.com', 'https://api.example.com/auth/platform/return'],
  ]);
});

test.each(Object.keys(ALL).slice(0, -1))(
  'a group that lacks %s is refused by that name',
  (name) => {
    expect(() => setUp({ ...ALL, [name]: '' })).toThrow(`${name} must be set`);
  },
);

test.each([
  ['written-out line breaks', ec.replaceAll('\n', '\\n')],
  ['Windows line breaks', ec.replaceAll('\n', '\r\n')],
])('a key with %s is the same key', (_, pem) => {
  const { settings } = setUp({ ...ALL, APP_STORE_PRIVATE_KEY: pem });
  expect(settings.APP_STORE_PRIVATE_KEY.equals(settings.APPLE_SIGN_IN_PRIVATE_KEY)).toBe(true);
});

test.each([
  ['a path', '/keys/AuthKey.p8', 'must be the whole text of the key file'],
  ["Google's key", rsa, 'must be an EC key'],
])("%s in place of Apple's key is refused with the cause", (_, value, cause) => {
  expect(() => setUp({ ...ALL, APP_STORE_PRIVATE_KEY: value })).toThrow(
    `APP_STORE_PRIVATE_KEY ${cause}`,
  );
});
