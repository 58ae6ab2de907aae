import { hash } from 'node:crypto';
import { emailSchema } from '@forelook/contract';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { type IdentityProvider, PROVIDER_TIMEOUT_MS } from './identity-provider';

export interface OpenIdHost {
  issuers: string[];
  authorizeUrl: string;
  keysUrl: string;
}

export interface OpenIdClient {
  clientId: string;
  returnUrl: string;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.optional().catch(undefined),
  // Apple may send it as text, and "false" is truthy.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  hd: z.string().optional(),
});

interface Dialect {
  parameters: Record<string, string>;
  /** Whether an address that the provider once verified can be trusted today. */
  vouchesFor(claims: z.infer<typeof claimsSchema>): boolean;
}

/** Any other error comes from fetching the provider's keys. */
const TOKEN_FAULTS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export function createOpenIdProvider(
  host: OpenIdHost,
  client: OpenIdClient,
  dialect: Dialect,
): IdentityProvider {
  const keys = createRemoteJWKSet(new URL(host.keysUrl), { timeoutDuration: PROVIDER_TIMEOUT_MS });

  async function claimsOf(identityToken: string) {
    try {
      const { payload } = await jwtVerify(identityToken, keys, {
        algorithms: ['RS256'],
        issuer: host.issuers,
        audience: client.clientId,
        requiredClaims: ['exp'],
        clockTolerance: '30 seconds',
      });
      return claimsSchema.safeParse(payload).data;
    } catch (error) {
      if (TOKEN_FAULTS.some((fault) => error instanceof fault)) return undefined;
      throw error;
    }
  }

  return {
    authorizationUrl({ state, nonce }) {
      const query = new URLSearchParams({
        client_id: client.clientId,
        redirect_uri: client.returnUrl,
        response_mode: 'form_post',
        state,
        nonce,
        ...dialect.parameters,
      });
      // Apple asks for spaces as %20.
      return `${host.authorizeUrl}?${query.toString().replaceAll('+', '%20')}`;
    },

    async verify(identityToken, rawNonce) {
      const claims = await claimsOf(identityToken);
      if (claims?.nonce !== hash('sha256', rawNonce)) return null;
      const isVouchedFor = claims.email_verified && dialect.vouchesFor(claims);
      return { subject: claims.sub, verifiedEmail: isVouchedFor ? (claims.email ?? null) : null };
    },
  };
}
