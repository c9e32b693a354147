const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@quidone',
  '@shopify',
  '@kingstinct',
  'phosphor-react-native',
  'react-error-boundary',
  'standard-navigation',
];

const commonOptions = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
  transform: {
    '\\.svg$': '<rootDir>/test/svgTransformer.js',
    '\\.(wav|m4a)$': '<rootDir>/test/audioTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    },
    {
      ...commonOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: [
        '<rootDir>/test/acceptance/**/*.test.{ts,tsx}',
        '<rootDir>/services/phone/**/*.test.ts',
      ],
    },
  ],
};
