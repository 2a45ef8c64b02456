module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/release/*.test.ts'],
  // Bundling both platforms from a cold cache takes minutes on two cores.
  testTimeout: 900_000,
};
