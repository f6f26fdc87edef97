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

const project = {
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
};

module.exports = {
  projects: [
    { ...project, displayName: 'ios' },
    {
      ...project,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/tests/integration/productionEntry/*.test.tsx'],
    },
  ],
  // React Native loads its modules lazily, so a file's first test includes their compilation.
  testTimeout: 120_000,
};
