import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import type { KeyValueStorage } from '@/lib/storage/shelf';

/** What the operating system has one of. Each `watch` returns the function that stops it. */
export interface System {
  storage: KeyValueStorage;
  watchOnline(probeUrl: string, listener: (online: boolean) => void): () => void;
  /** Calls back whenever the user returns to the app. */
  watchReturn(listener: () => void): () => void;
  timezone(): string | undefined;
}

export const phoneSystem: System = {
  storage: AsyncStorage,
  watchOnline(probeUrl, listener) {
    // The default probe goes to a third party. Any reply from our own server proves a connection.
    NetInfo.configure({
      reachabilityUrl: probeUrl,
      reachabilityTest: async () => true,
    });
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
  },
  watchReturn(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  timezone: () => getCalendars()[0].timeZone ?? undefined,
};
