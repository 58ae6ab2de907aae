import { makeRedirectUri } from 'expo-auth-session';
import { openSettings } from 'expo-linking';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { shareFile, thumbnails } from '@/lib/device/files';
import { createPlatformSignIn } from '@/lib/device/platform-sign-in';
import { tokenStore } from '@/lib/device/token-store';
import type { AppServices } from '@/lib/services';
import { browserSystem } from './browser';
import { createShares } from './shares';
import { createStore } from './store';

/** Services for a browser and for Expo Go, which has neither our billing module nor a share target. */
export function createStandIns(apiUrl: string): Omit<AppServices, 'api'> {
  // In a browser the sign-in popup returns to this same page, which hands the result to its opener.
  maybeCompleteAuthSession();

  const system =
    Platform.OS === 'web'
      ? browserSystem
      : { tokenStore, thumbnails, shareFile, openSystemSettings: openSettings };
  const { incomingShares, share } = createShares();
  const { storeClient, controls } = createStore(apiUrl, system.tokenStore);
  Object.assign(globalThis, { forelookDev: { share, ...controls } });

  return {
    ...system,
    storeClient,
    incomingShares,
    platformSignIn: createPlatformSignIn(`${apiUrl}/dev/identity`, makeRedirectUri()),
  };
}
