const UNTRANSPILED_PACKAGES = [
  '(@[^/]+/)?[^/]*react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@open-draft',
  'kdbush',
  'msw',
  'react-error-boundary',
  'rettime',
  'supercluster',
  'until-async',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/tests/support/resolver.js',
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/tests/support/libraryMocks.ts',
  ],
  clearMocks: true,
  // React Native loads its modules lazily, so a file's first test includes their compilation.
  testTimeout: 120_000,
};
