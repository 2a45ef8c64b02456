const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.ts?(x)'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/*.test.ts'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
