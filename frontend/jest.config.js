const keptReal = [
  'Date',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

module.exports = {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/native/*.test.ts'],
    setupFiles: ['<rootDir>/test/native/fakes/install.js'],
    setupFilesAfterEnv: ['<rootDir>/test/native/fakes/runtime.js'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Jest has no native networking, so requests leave through Node's.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws', { paths: [require.resolve('engine.io-client')] }),
    },
    // renderRouter calls jest.useFakeTimers(), and a real server needs real timers.
    fakeTimers: { doNotFake: keptReal },
  })),
};
