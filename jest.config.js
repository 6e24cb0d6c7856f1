const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'heroui-native',
  'uniwind',
  'lucide-react-native',
  '@gorhom',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  '@exodus/bytes',
  '@noble/hashes',
];

const sharedConfig = {
  setupFiles: ['<rootDir>/test/support/removeApisMissingInHermes.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

function createNodeProject(displayName, timeZone, directories) {
  return {
    ...sharedConfig,
    displayName,
    // Global lookups are slow in Jest's sandbox, and Drizzle makes many.
    sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
    testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
    testEnvironmentOptions: { timeZone },
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: ['/node_modules/(?!(expo|@exodus/bytes|@noble/hashes))'],
  };
}

function createPhoneProject(platform, directories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/support/reactNativeEnvironment.js',
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts?(x)`),
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', 'UTC', ['domain', 'lib', 'db', 'services', 'store']),
    ...['America/New_York', 'Europe/Stockholm', 'Pacific/Auckland'].map((timeZone) =>
      createNodeProject(timeZone, timeZone, ['domain']),
    ),
    createPhoneProject('ios', ['acceptance', 'platform', 'screens']),
    createPhoneProject('android', ['acceptance', 'platform']),
  ],
};
