import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/test/**', 'e2e/**'];
const UNSHIPPED = [...TESTS, 'apps/mobile/dev/**'];

const noTooling = {
  regex: '(^|/)(dev|e2e|eval|test|__tests__)(/|$)',
  message: 'Shipped source knows no tooling. A dev entry point hands stand-ins in.',
};
const noServer = { regex: '(@forelook|\\.\\.|apps)/server(/|$)', message: 'Use the contract.' };
const noMobile = { regex: '(@forelook|\\.\\.|apps)/mobile(/|$)', message: 'Use the contract.' };
const noAxios = { group: ['axios'], message: 'Only lib/api knows axios.' };
const noFramework = {
  group: ['@nestjs/*', 'drizzle-orm', 'drizzle-orm/*', 'pg', '**/database/*'],
  message: 'Reading and scoring know neither the framework nor the database.',
};
const noIconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon by its own path, or all of them are bundled.',
};
const phone = [noTooling, noServer, noIconBarrel];

const boundary = (files, patterns) => ({
  files,
  ignores: UNSHIPPED,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    'no-restricted-globals': ['error', '__DEV__'],
    'no-restricted-properties': ['error', { property: 'NODE_ENV' }],
  },
});

export default defineConfig(
  { ignores: ['**/dist/', '**/coverage/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/**/*.js', 'apps/mobile/test/**', 'apps/mobile/**/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  boundary(['packages/**'], [noTooling, noServer, noMobile, { group: ['node:*'] }]),
  boundary(['apps/server/src/**'], [noTooling, noMobile]),
  boundary(['apps/server/src/{preview,scoring}/**'], [noTooling, noMobile, noFramework]),
  boundary(['apps/mobile/**'], [...phone, noAxios]),
  boundary(['apps/mobile/lib/api/**'], phone),
);
