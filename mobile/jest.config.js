// Not the agencies' zone, so that a time shown in the device's zone fails a test.
process.env.TZ = 'America/New_York';

module.exports = {
  // With an empty cache, a worker's first test also compiles React Native's lazy imports.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-08T14:00Z') },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/$1',
    },
  })),
};
