const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  globalSetup: './test/support/startServer.js',
  globalTeardown: './test/support/stopServer.js',
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/hermes.ts'],
    setupFilesAfterEnv: ['./test/support/native.ts', './test/support/network.ts'],
    // Metro takes its source too: the compiled copy hides its worklets from Babel.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@formatjs|@gorhom|'),
    ),
  })),
};
