// A zone with daylight saving, so that a mix-up of local time and UTC fails a test.
process.env.TZ = 'America/New_York';

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/dist'],
  // Tests pass their own clock in. Jest's fake Date cannot be subclassed, which breaks TZDate.
  fakeTimers: { doNotFake: ['Date'] },
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/{app,src/platform,src/ui}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupNativeModules.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: [
        '<rootDir>/__tests__/{constants,scripts,src/db,src/domain,src/state}/**/*.test.ts',
      ],
      // The path alias of tsconfig.json.
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      // @exodus/bytes is published as ES modules only.
      transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
    },
  ],
};
