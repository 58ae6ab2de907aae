import fc from 'fast-check';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startIdentity } from '../../../../dev/identity/start-identity';
import { issueKey } from '../../../../dev/store/loopback';
import { newEmail } from '../support/server';
import { useServer } from '../support/use-server';
import { newPerson, useProviders } from './use-providers';

const { server, identity, approved, signIn } = await useProviders();

const REFUSED = { status: 401, body: { code: 'invalid_identity' } };
const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };
const USE_A_CODE = { status: 401, body: { message: expect.stringContaining('code by email') } };
const post = (request) => server.post('/auth/platform', request);
const accountOf = async (...how) => (await signIn(...how)).body.profile.id;

describe.each(['apple', 'google'])('signing in with %s', (provider) => {
  test('opens a free account in the time zone of the phone', async () => {
    const person = newPerson();
    const request = { ...(await approved(provider, person)), timezone: 'Europe/Lisbon' };
    const { status, body } = await post(request);
    expect(status).toBe(200);
    expect((await server.as(body.token).get('/me')).body).toMatchObject({
      email: person.email,
      tier: 'free',
      timezone: 'Europe/Lisbon',
    });
    for (const secret of [person.email, request.identityToken, request.nonce]) {
      expect(server.logs.join()).not.toContain(secret);
    }
  });

  test('finds the same account when the address has changed or is withheld', async () => {
    const { sub } = newPerson();
    const id = await accountOf(provider, { sub });
    expect(await accountOf(provider, { sub })).toBe(id);
    expect(await accountOf(provider, { sub, email: undefined })).toBe(id);
  });

  test('twice at once opens one account', async () => {
    const person = newPerson();
    const [first, second] = await Promise.all([
      accountOf(provider, person),
      accountOf(provider, person),
    ]);
    expect(first).toBe(second);
  });

  test.each([true, 'true'])('joins the account of an address verified as %j', async (verified) => {
    const owner = await server.signIn({ email: newPerson().email });
    const claims = { email: owner.email.toUpperCase(), email_verified: verified };
    expect(await accountOf(provider, claims)).toBe(owner.id);
  });

  test.each([false, 'false', undefined])(
    'neither joins nor opens an account for an address verified as %j',
    async (verified) => {
      const owner = await server.signIn({ email: newPerson().email });
      const stranger = { ...newPerson(), email_verified: verified };
      expect(await signIn(provider, { ...stranger, email: owner.email })).toMatchObject(USE_A_CODE);
      expect(await signIn(provider, stranger)).toMatchObject(USE_A_CODE);
      expect(await server.database.dump()).not.toMatch(
        new RegExp(`${stranger.sub}|${stranger.email}`),
      );
    },
  );

  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ["another app's audience", { aud: 'com.example.other' }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 60 }],
    ['no expiry', { exp: undefined }],
    ["another sign-in's nonce", { nonce: 'f'.repeat(64) }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['no address', { email: undefined }],
  ])('refuses a token with %s', async (_, claims) => {
    expect(await signIn(provider, claims)).toMatchObject(REFUSED);
  });

  test('refuses a token signed by another key, or by none', async () => {
    expect(await signIn(provider, {}, issueKey('rsa').privateKey)).toMatchObject(REFUSED);
    const request = await approved(provider);
    const identityToken = new UnsecuredJWT(decodeJwt(request.identityToken)).encode();
    expect(await post({ ...request, identityToken })).toMatchObject(REFUSED);
  });

  test('refuses an intercepted token, whose holder knows only the hashed nonce', async () => {
    const request = await approved(provider);
    const { nonce } = decodeJwt(request.identityToken);
    expect(await post({ ...request, nonce })).toMatchObject(REFUSED);
  });

  test('refuses a token that is damaged anywhere', async () => {
    const request = await approved(provider);
    const damage = fc.tuple(fc.nat(), fc.string({ unit: 'binary', minLength: 1 }));
    for (const [n, text] of fc.sample(damage, { seed: 1, numRuns: 30 })) {
      const identityToken =
        request.identityToken.slice(0, n % (request.identityToken.length - 2)) + text;
      expect(await post({ ...request, identityToken })).toMatchObject(REFUSED);
    }
  });

  test('reports an outage, not a bad token, when the keys cannot be fetched', async () => {
    const down = await startIdentity();
    onTestFinished(down.close);
    down.faults.outage = /keys/;
    vi.spyOn(identity.providers[provider], 'verify').mockImplementation(
      down.providers[provider].verify,
    );
    expect(await signIn(provider)).toMatchObject(UNAVAILABLE);
  });
});

test("one provider's token is no good with the other", async () => {
  expect(await post({ ...(await approved('google')), provider: 'apple' })).toMatchObject(REFUSED);
});

test('Google vouches for an address outside Gmail only when it hosts the domain', async () => {
  const owner = await server.signIn({ email: newEmail() });
  expect(await signIn('google', { email: owner.email })).toMatchObject(USE_A_CODE);
  expect(await accountOf('google', { email: owner.email, hd: 'example.com' })).toBe(owner.id);
});

test("Apple's code works once, and only with its own token", async () => {
  const [request, other] = [await approved('apple'), await approved('apple')];
  expect(await post({ ...request, authorizationCode: other.authorizationCode })).toMatchObject(
    REFUSED,
  );
  expect((await post(request)).status).toBe(200);
  expect(await post(request)).toMatchObject(REFUSED);
});

test("no account is opened while Apple's code cannot be exchanged", async () => {
  const person = newPerson();
  identity.faults.outage = /token/;
  expect(await signIn('apple', person)).toMatchObject(UNAVAILABLE);
  expect(await server.database.dump()).not.toContain(person.email);
});

describe('with no provider set up', () => {
  const bare = useServer();

  test('a good token signs nobody in', async () => {
    expect(await bare.post('/auth/platform', await approved('google'))).toMatchObject(USE_A_CODE);
  });
});
