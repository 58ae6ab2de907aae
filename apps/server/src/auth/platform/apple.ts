import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { RefusedError } from '../../billing/refused-error';
import { type Grants, type IdentityProvider, PROVIDER_TIMEOUT_MS } from './identity-provider';
import { createOpenIdProvider, type OpenIdClient } from './open-id';

export const APPLE_ID = 'https://appleid.apple.com';

interface AppleClient extends OpenIdClient {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const refusalSchema = z.object({ error: z.string() });

function createGrants(url: string, client: AppleClient): Grants {
  /** Null when Apple refuses the code or token itself, rather than our credentials. */
  async function post(path: string, fields: Record<string, string>): Promise<Response | null> {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: client.keyId })
      .setIssuer(client.teamId)
      .setSubject(client.clientId)
      .setAudience(url)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(client.privateKey);
    const reply = await fetch(url + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: client.clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    if (reply.ok) return reply;
    const cause =
      reply.status === 400 ? refusalSchema.parse(await reply.json()).error : reply.status;
    if (cause === 'invalid_grant') return null;
    throw new RefusedError(cause);
  }

  return {
    async exchange(code, subject) {
      const reply = await post('/auth/token', {
        grant_type: 'authorization_code',
        code,
        redirect_uri: client.returnUrl,
      });
      if (!reply) return null;
      const tokens = tokensSchema.parse(await reply.json());
      return decodeJwt(tokens.id_token).sub === subject ? tokens.refresh_token : null;
    },

    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}

export function createAppleProvider(url: string, client: AppleClient): IdentityProvider {
  const host = {
    issuers: [url],
    authorizeUrl: `${url}/auth/authorize`,
    keysUrl: `${url}/auth/keys`,
  };
  return {
    ...createOpenIdProvider(host, client, {
      parameters: { response_type: 'code id_token', scope: 'email' },
      vouchesFor: () => true,
    }),
    grants: createGrants(url, client),
  };
}
