import { APP_STORE, createAppStoreVerifier } from './apple/app-store';
import { isSetUp } from './credentials';
import { createGooglePlayVerifier, GOOGLE_PLAY } from './google/google-play';
import type { BillingSettings } from './settings';
import type { StoreVerifiers } from './store-verifier';

export function createVerifiers(
  settings: BillingSettings,
  hosts = { apple: APP_STORE, google: GOOGLE_PLAY },
): StoreVerifiers {
  const verifiers: StoreVerifiers = {};
  if (isSetUp(settings, ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'])) {
    verifiers.apple = createAppStoreVerifier(hosts.apple, {
      issuerId: settings.APP_STORE_ISSUER_ID,
      keyId: settings.APP_STORE_KEY_ID,
      privateKey: settings.APP_STORE_PRIVATE_KEY,
    });
  }
  if (isSetUp(settings, ['GOOGLE_PLAY_CLIENT_EMAIL', 'GOOGLE_PLAY_PRIVATE_KEY'])) {
    verifiers.google = createGooglePlayVerifier(hosts.google, {
      email: settings.GOOGLE_PLAY_CLIENT_EMAIL,
      privateKey: settings.GOOGLE_PLAY_PRIVATE_KEY,
    });
  }
  return verifiers;
}
