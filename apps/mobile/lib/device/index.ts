import { SIGN_IN_RETURN_URL } from '@forelook/contract';
import { openSettings } from 'expo-linking';
import type { AppServices } from '../services';
import { shareFile, thumbnails } from './files';
import { incomingShares } from './incoming-shares';
import { createPlatformSignIn } from './platform-sign-in';
import { storeClient } from './store-client';
import { tokenStore } from './token-store';

export function createDeviceServices(apiUrl: string): Omit<AppServices, 'api'> {
  return {
    storeClient,
    platformSignIn: createPlatformSignIn(`${apiUrl}/auth/platform/start`, SIGN_IN_RETURN_URL),
    incomingShares,
    tokenStore,
    thumbnails,
    shareFile,
    openSystemSettings: openSettings,
  };
}
