// These tests run Expo's generators on the production entry. They take minutes, so `npm test` leaves them out.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/build'],
  testMatch: ['**/*.build.ts'],
  testTimeout: 1_800_000,
};
