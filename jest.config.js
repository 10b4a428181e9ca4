const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@formatjs',
  'rn-mlkit-ocr',
  'fast-mlkit-translate-text',
  'eld',
  'p-queue',
  'p-retry',
  'p-timeout',
  'is-network-error',
];

function createPhoneProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.js'],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    moduleNameMapper: { '^eld/extrasmall$': '<rootDir>/node_modules/eld/src/entries/static.extrasmall.js' },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Runs untransformed as ES modules, which proves that these layers need neither Babel nor React Native.
      displayName: 'node',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['<rootDir>/test/{services,database,pdf,scripts,plugins,locales,dev}/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpNodeTests.js'],
      transform: {},
    },
    createPhoneProject('ios', ['acceptance', 'adapters', 'screens', 'components']),
    createPhoneProject('android', ['acceptance', 'adapters']),
  ],
};
