import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.{test,spec}.*', '**/{__tests__,testing,e2e}/**'];
const typedSource = [
  '{apps,packages}/*/src/**/*.{ts,tsx}',
  '{cli/src,bench}/**/*.ts',
];
const runsOnHermes = [
  'apps/mobile/{App.tsx,index.js}',
  '{apps/mobile,packages/domain}/src/**',
];
const message = 'Hermes lacks this, though Jest and Chromium have it.';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '.data',
    '**/openapi.d.ts',
    'test-results',
    'playwright-report',
    'apps/mobile/{android,ios}',
  ]),
  js.configs.recommended,
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'apps/{sandbox/page,desk}/**/*.tsx'],
    extends: [reactNative],
  },
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      'eqeqeq': ['error', 'smart'],
      // Frames, ciphers and checksums are all bit work.
      'no-bitwise': 'off',
      'no-void': 'off',
      'curly': 'off',
      'react/react-in-jsx-scope': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['apps/desk/**/*.tsx'],
    rules: {
      // A browser's own question is the one that can stand over a modal dialog.
      'no-alert': 'off',
      // A table's cells are called as functions, never mounted.
      'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
    },
  },
  {
    files: typedSource,
    ignores: tests,
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: runsOnHermes,
    ignores: [...tests, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'crypto',
          'TextDecoder',
          'structuredClone',
          'Buffer',
          'document',
          'localStorage',
        ].map(name => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        ...['Object', 'Map'].map(object => ({
          object,
          property: 'groupBy',
          message,
        })),
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map(
          property => ({ object: 'Intl', property, message }),
        ),
      ],
    },
  },
  {
    files: tests,
    ignores: ['**/*.{mocked,reference}.test.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'vi',
          property: 'mock',
          message: 'Only a *.mocked.test.ts file has modules of its own.',
        },
      ],
    },
  },
  {
    // Metro, Babel and Jest read CommonJS, and React Native finds assets by `require`.
    files: ['apps/mobile/**', '**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
