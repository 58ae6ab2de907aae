import { expect, test, vi } from 'vitest';
import { RevocationsService } from '../../src/auth/platform/revocations.service';
import { DAY, HOUR } from '../support/clock';
import { newPerson, useProviders } from './use-providers';

const { server, identity, signIn } = await useProviders();

const waiting = () => server.database.query('table revocations');

async function retryAfter(ms) {
  server.clock.advance(ms);
  await server.app.get(RevocationsService).retry();
}

async function openAndDelete(outage = null) {
  const person = newPerson();
  const { token, profile } = (await signIn('apple', person)).body;
  expect(identity.refreshTokens.size).toBe(1);
  identity.faults.outage = outage;
  expect((await server.as(token).delete('/me')).status).toBe(204);
  const traces = new RegExp([person.sub, person.email, profile.id].join('|'));
  expect(await server.database.dump()).not.toMatch(traces);
}

test("Apple's token is in neither the database nor the log", async () => {
  await signIn('apple');
  const [refreshToken] = identity.refreshTokens;
  const kept = (await server.database.dump()) + server.logs.join();
  expect(kept).not.toContain(refreshToken);
  expect(kept).not.toContain(Buffer.from(refreshToken).toString('base64url'));
});

test("deleting the account revokes Apple's token", async () => {
  await openAndDelete();
  expect(identity.refreshTokens.size).toBe(0);
  expect(await waiting()).toEqual([]);
});

test('while Apple is down the account still goes, and the token is revoked later, once', async () => {
  await openAndDelete(/./);
  await retryAfter(HOUR);
  expect(identity.refreshTokens.size).toBe(1);

  identity.faults.outage = null;
  const revoke = vi.spyOn(identity.providers.apple.grants, 'revoke');
  await Promise.all([retryAfter(HOUR), retryAfter(0)]);
  expect(revoke).toHaveBeenCalledOnce();
  expect(identity.refreshTokens.size).toBe(0);
  expect(await waiting()).toEqual([]);
});

test('a token that cannot be revoked is dropped within 30 days', async () => {
  await openAndDelete(/./);
  await retryAfter(27 * DAY);
  expect(await waiting()).toHaveLength(1);
  await retryAfter(2 * DAY);
  expect(await waiting()).toEqual([]);
});
