// Logic tests (*.test.ts) run once in Node. Tests that render (*.test.tsx) run under both presets.
const sharedOptions = {
  roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/bench'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpReactNative.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedOptions, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
