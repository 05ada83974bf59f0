/** Packages that ship untranspiled or as ES modules only. */
const TRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@gorhom',
  '@hookform',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,testing}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED.join('|')}))`,
    '/react-native-reanimated/plugin/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
