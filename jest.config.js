// Dates in tests are the same on every machine. Tests of other zones call setTimeZone().
process.env.TZ = 'Asia/Tokyo';

const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@ui-kitten',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/adapters/'],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/adapters/**/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/mockNativeLibraries.ts',
      ],
      transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    },
  ],
};
