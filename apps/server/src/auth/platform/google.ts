import type { IdentityProvider } from './identity-provider';
import { createOpenIdProvider, type OpenIdClient, type OpenIdHost } from './open-id';

export const GOOGLE_ACCOUNTS: OpenIdHost = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function createGoogleProvider(host: OpenIdHost, client: OpenIdClient): IdentityProvider {
  return createOpenIdProvider(host, client, {
    parameters: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
    // A mailbox that Google does not host may have changed hands since Google verified it.
    vouchesFor: ({ email = '', hd }) => email.endsWith('@gmail.com') || hd !== undefined,
  });
}
