import type { Provider } from '@forelook/contract';

interface Identity {
  /** The provider's lasting id for the person. */
  subject: string;
  /** Null unless the provider vouches that the person owns the address. */
  verifiedEmail: string | null;
}

/** The standing permission that a provider wants withdrawn when the account is deleted. */
export interface Grants {
  /** The refresh token for a sign-in's code. Null when the code is spent or someone else's. */
  exchange(authorizationCode: string, subject: string): Promise<string | null>;
  revoke(refreshToken: string): Promise<void>;
}

/** Each call rejects only when the provider cannot be asked. */
export interface IdentityProvider {
  /** The provider's sign-in page, set to post its result to this server's return route. */
  authorizationUrl(request: { state: string; nonce: string }): string;
  /** Null unless the signature, issuer, audience, expiry and nonce all hold. */
  verify(identityToken: string, rawNonce: string): Promise<Identity | null>;
  grants?: Grants;
}

/** A provider that is not set up is absent. */
export type IdentityProviders = Partial<Record<Provider, IdentityProvider>>;

export const PROVIDER_TIMEOUT_MS = 5000;
