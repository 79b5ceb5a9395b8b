/* global module, process, require */

// Expo otherwise swaps in a native fetch, which gives empty replies under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function project(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src/phone', '<rootDir>/src/common'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.ts'],
    // lucide, dinero.js and fast-check ship ES modules, which the preset leaves as they are.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|standard-navigation|lucide-react-native|dinero|fast-check|pure-rand))',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The platforms differ only in how screens are drawn, so Android runs only the main flows.
  projects: [
    project('ios', ['**/*.test.{ts,tsx}']),
    project('android', [
      '**/{sign-in,home,scan,quick-scan}-screen.test.tsx',
      '**/scan-{codes,permissions,position}.test.tsx',
      '**/asset-form.test.tsx',
    ]),
  ],
  globalSetup: '<rootDir>/testing/start-server.mjs',
  globalTeardown: '<rootDir>/testing/stop-server.mjs',
  // With a cold cache, a run's first render also compiles much of React Native.
  testTimeout: 600_000,
  // Each takes about 800 MB, so a machine with more cores gets no more.
  maxWorkers: 4,
  // On a busy machine, a worker of 800 MB takes longer to end than the half second after which
  // Jest would report a leak.
  workerGracefulExitTimeout: 10_000,
};
