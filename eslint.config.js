import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/test/**'];

const developmentImports = ['@rotaloom/dev*', '**/dev/**', '**/test/**'];
const serverImports = ['@rotaloom/server', '**/server/**'];
const mobileImports = ['@rotaloom/mobile', '**/mobile/**'];

function restrictImports(files, group) {
  const message = 'Imports point one way: see docs/architecture.md.';
  return {
    files,
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
    },
  };
}

const propertiesMissingFromHermes = [
  ...[
    'supportedValuesOf',
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'DisplayNames',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((restriction) => ({
  ...restriction,
  message: 'Hermes does not implement it.',
}));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/dist-native',
    '**/.expo',
    '**/*.generated.ts',
    '.data',
    'test-results',
  ]),
  expo,
  {
    // tsc and the test runners already resolve every import.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  restrictImports(
    ['core/**/*.ts'],
    [...developmentImports, ...serverImports, ...mobileImports, 'node:*'],
  ),
  restrictImports(
    ['server/**/*.ts'],
    [...developmentImports, ...mobileImports],
  ),
  restrictImports(
    ['server/platform/**/*.ts'],
    [...developmentImports, ...mobileImports, '**/features/**'],
  ),
  restrictImports(
    ['mobile/**/*.{ts,tsx}'],
    [...developmentImports, ...serverImports],
  ),
  {
    files: ['core/**', 'mobile/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': ['error', ...propertiesMissingFromHermes],
    },
  },
  {
    // A Playwright fixture must destructure its first argument, and calls a function named `use`.
    files: ['test/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['test/browser/*.spec.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Date', message: 'Use server.services.clock or a fixed date.' },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'browser',
          message: 'Use the openDevice fixture, which sets the clock.',
        },
      ],
    },
  },
);
