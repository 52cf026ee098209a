// Date faults hide in UTC, so the tests run in the users' time zone.
process.env.TZ = 'Europe/Berlin';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'color',
  'lineclip',
  'nanoid',
  'react-error-boundary',
  'suncalc',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'scripts', 'test', 'dev'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setUpJest.ts'],
  moduleNameMapper: { '^yaml$': '<rootDir>/node_modules/yaml/dist/index.js' },
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};
