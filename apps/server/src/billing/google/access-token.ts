import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { RefusedError } from '../refused-error';
import { STORE_TIMEOUT_MS } from '../store-verifier';

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
}

const RENEW_EARLY_SECONDS = 300;
const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Gives the service account's token for the Play Developer API, reused until it nears expiry. */
export function createAccessToken(tokenUrl: string, account: ServiceAccount) {
  let held = { token: '', renewAt: 0 };

  return async (): Promise<string> => {
    if (Date.now() < held.renewAt) return held.token;
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.email)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('30 minutes')
      .sign(account.privateKey);
    const reply = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    if (!reply.ok) throw new RefusedError(reply.status);
    const grant = grantSchema.parse(await reply.json());
    held = {
      token: grant.access_token,
      renewAt: Date.now() + (grant.expires_in - RENEW_EARLY_SECONDS) * 1000,
    };
    return held.token;
  };
}
