import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** The second Expo root, whose entry hands the stand-ins to the app. */
export const DEV_APP = fileURLToPath(new URL('../apps/mobile/dev', import.meta.url));

/** With these, Expo calls nobody, downloads nothing and opens no window. */
export const OFFLINE_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
