// These tests run Expo's prebuild and export. They take minutes, so `npm test` omits them.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/build'],
  testMatch: ['**/*.build.ts'],
  testTimeout: 1_800_000,
};
