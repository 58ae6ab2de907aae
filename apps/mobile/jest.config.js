const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...alsoUntransformed] = transformIgnorePatterns;
const SHIPPED_AS_SOURCE = '@gluestack-ui|@shopify/flash-list|lucide-react-native|nativewind';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  clearMocks: true,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/no-styles.js', '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`${untransformed}(?!${SHIPPED_AS_SOURCE})`, ...alsoUntransformed],
  collectCoverageFrom: ['lib/**/*.{ts,tsx}'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { global: { lines: 92 } },
};
