const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const accessibilityPlugin = require('eslint-plugin-react-native-a11y');
const globals = require('globals');

/** App directories from the top layer to the bottom. A directory never imports one above it. */
const APP_DIRECTORIES = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'db',
  'services',
  'constants',
  'domain',
];
const APP_FILES = ['App.tsx', ...APP_DIRECTORIES.map((directory) => `${directory}/**`)];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = APP_DIRECTORIES.slice(1).map((directory, index) => ({
  target: directory,
  from: APP_DIRECTORIES.slice(0, index + 1),
  message: 'Imports point down the layers; see docs/architecture.md.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results'] },
  expoConfig,
  {
    rules: {
      'no-console': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // The type checker resolves these; the lint resolver does not read package export patterns.
      'import/no-unresolved': ['error', { ignore: ['^phosphor-react-native/'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.tsx'],
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      ...accessibilityPlugin.configs.all.rules,
      // A hint is optional in both platforms' guidelines, and noise on a self-explanatory control.
      'react-native-a11y/has-accessibility-hint': 'off',
    },
  },
  {
    files: [...APP_FILES, 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['App.tsx', 'index.ts', ...APP_DIRECTORIES],
              from: ['dev', 'test', 'scripts'],
              message: 'App code never imports dev/, test/ or scripts/.',
            },
            {
              target: ['App.tsx', ...APP_DIRECTORIES.filter((name) => name !== 'services')],
              from: ['services/phone', 'modules'],
              message: 'Only an entry point imports an adapter.',
            },
            {
              target: ['navigation', 'screens', 'components', 'hooks'],
              from: 'db',
              message: 'The interface reads and writes through stores/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', '@react-*', 'expo', 'expo-*', 'node:*', 'zustand'] },
      ],
    },
  },
  {
    files: ['scripts/**', 'plugins/**', '**/*.config.{js,ts}'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
