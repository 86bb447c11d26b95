const { compilerOptions } = require('./tsconfig.json');

// Name prefixes of the packages that are published as ES modules or untranspiled source.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@exodus',
  '@noble',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'html-encoding-sniffer',
  'htmlparser2',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: Object.fromEntries(
    Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
      `^${alias.replace('*', '(.*)')}$`,
      target.replace('.', '<rootDir>').replace('*', '$1'),
    ]),
  ),
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-screen-tests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each screen test file leaves a copy of React Native on the heap, so workers are restarted.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/*.native.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
