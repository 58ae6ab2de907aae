import { hash, randomUUID } from 'node:crypto';
import { afterAll, beforeEach } from 'vitest';
import { startIdentity } from '../../../../dev/identity/start-identity';
import { stopSchedule } from '../billing/use-stores';
import { useServer } from '../support/use-server';

export const newPerson = () => ({ sub: randomUUID(), email: `${randomUUID()}@gmail.com` });

/** A server whose real providers talk to loopback ones. */
export async function useProviders() {
  const identity = await startIdentity();
  const server = useServer({ services: { identityProviders: identity.providers } });
  beforeEach(() => {
    stopSchedule(server);
    identity.faults.outage = null;
    identity.refreshTokens.clear();
  });
  afterAll(identity.close);

  /** What the app holds when the browser has come back. */
  async function approved(provider, claims = {}, key = undefined) {
    const nonce = randomUUID();
    const usual = { ...newPerson(), email_verified: true, nonce: hash('sha256', nonce) };
    return { provider, nonce, ...(await identity.approve(provider, { ...usual, ...claims }, key)) };
  }

  const signIn = async (...how) => server.post('/auth/platform', await approved(...how));
  return { server, identity, approved, signIn };
}
