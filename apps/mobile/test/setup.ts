import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// The first render of a screen waits for Babel, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 15_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true }],
  getLocales: () => [{ languageTag: 'en-US', languageCode: 'en' }],
}));

jest.mock('@react-native-community/netinfo', () => {
  const netInfo = require('@react-native-community/netinfo/jest/netinfo-mock');
  // The real one tells each new listener the current state, and the published mock does not.
  netInfo.addEventListener.mockImplementation((listener) => {
    void netInfo.fetch().then(listener);
    return () => {};
  });
  return netInfo;
});
