import { isSetUp } from '../../billing/credentials';
import { APPLE_ID, createAppleProvider } from './apple';
import { createGoogleProvider, GOOGLE_ACCOUNTS } from './google';
import type { IdentityProviders } from './identity-provider';
import type { PlatformSettings } from './settings';

function returnUrlOf({ PUBLIC_URL }: PlatformSettings): string {
  if (!PUBLIC_URL) throw new Error('PUBLIC_URL must be set for sign-in with Apple or Google.');
  return `${PUBLIC_URL.replace(/\/$/, '')}/auth/platform/return`;
}

export function createProviders(
  settings: PlatformSettings,
  hosts = { apple: APPLE_ID, google: GOOGLE_ACCOUNTS },
): IdentityProviders {
  const providers: IdentityProviders = {};
  if (
    isSetUp(settings, [
      'APPLE_SIGN_IN_SERVICES_ID',
      'APPLE_SIGN_IN_TEAM_ID',
      'APPLE_SIGN_IN_KEY_ID',
      'APPLE_SIGN_IN_PRIVATE_KEY',
    ])
  ) {
    providers.apple = createAppleProvider(hosts.apple, {
      clientId: settings.APPLE_SIGN_IN_SERVICES_ID,
      returnUrl: returnUrlOf(settings),
      teamId: settings.APPLE_SIGN_IN_TEAM_ID,
      keyId: settings.APPLE_SIGN_IN_KEY_ID,
      privateKey: settings.APPLE_SIGN_IN_PRIVATE_KEY,
    });
  }
  if (settings.GOOGLE_SIGN_IN_CLIENT_ID) {
    providers.google = createGoogleProvider(hosts.google, {
      clientId: settings.GOOGLE_SIGN_IN_CLIENT_ID,
      returnUrl: returnUrlOf(settings),
    });
  }
  return providers;
}
