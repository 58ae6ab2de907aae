import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.forelook';
const BLACK = '#000000';

// Tools read this file without the address too. Only a build must have it.
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
if ((apiUrl || process.env.EAS_BUILD) && !apiUrl.startsWith('https://')) {
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's https address.");
}

const collected = (kind: string) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const config: ExpoConfig = {
  name: 'Forelook',
  slug: 'forelook',
  version: '1.0.0',
  scheme: 'forelook',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.applesignin': ['Default'] },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        'EmailAddress',
        'UserID',
        'BrowsingHistory',
        'OtherUserContent',
        'PurchaseHistory',
      ].map(collected),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BLACK },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BLACK },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          extensionBundleIdentifier: `${APP_ID}.share`,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Forelook reads only the picture that you pick, to score it. It is never stored on the server.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    // Its backup rules also keep files and databases out of Android's phone-to-phone transfer,
    // which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    'expo-web-browser',
    './plugins/with-fresh-intents',
    ['./plugins/with-storage-size', { megabytes: 64 }],
  ],
};

export default config;
