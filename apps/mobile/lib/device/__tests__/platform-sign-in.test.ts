import { hash } from 'node:crypto';
import { platformRequestSchema } from '@forelook/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createDeviceServices } from '..';

jest.mock('@/modules/store-billing', () => ({}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
    getRandomValues: crypto.randomFillSync,
    randomUUID: crypto.randomUUID,
  };
});

const { platformSignIn } = createDeviceServices('https://api.forelook.test');

function browserReturns(fields) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}#${new URLSearchParams({ state, ...fields })}` };
  });
}

test("the browser sees only the nonce's hash, and the server gets the nonce", async () => {
  browserReturns({ id_token: 'a.b.c', code: 'once' });
  const identity = await platformSignIn('apple');

  expect(platformRequestSchema.parse(identity)).toMatchObject({
    provider: 'apple',
    identityToken: 'a.b.c',
    authorizationCode: 'once',
  });
  const [url, returnUrl] = openAuthSessionAsync.mock.lastCall;
  expect(url).toContain('https://api.forelook.test/auth/platform/start?provider=apple&');
  expect(url).toContain(`nonce=${hash('sha256', identity.nonce)}`);
  expect(url).not.toContain(identity.nonce);
  expect(returnUrl).toBe('forelook://sign-in');
});

test('each sign-in has its own nonce', async () => {
  browserReturns({ id_token: 'a.b.c' });
  expect((await platformSignIn('google')).nonce).not.toBe((await platformSignIn('google')).nonce);
});

test.each(['cancel', 'dismiss'])('closing the browser (%s) is backing out', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await platformSignIn('google')).toBeNull();
});

test.each(['access_denied', 'user_cancelled_authorize'])('%s is backing out', async (error) => {
  browserReturns({ error });
  expect(await platformSignIn('apple')).toBeNull();
});

test.each([
  ["another request's answer", { id_token: 'a.b.c', state: 'other' }, /state/],
  ["the provider's error", { error: 'server_error' }, /server/],
  ['an answer without a token', {}, /identity token/],
])('%s fails', async (_, fields, message) => {
  browserReturns(fields);
  await expect(platformSignIn('google')).rejects.toThrow(message);
});
