const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const PROJECT_SOURCE_PATTERN = '^(?!.*node_modules).+\\.tsx?$';
// These libraries ship only ES modules, which Jest loads only after Babel has compiled them.
const ES_MODULE_LIBRARIES = '@exodus/bytes|fractional-indexing|stemmer';

function createProject(displayName, testFileExtension, babelOptions) {
  // A library loads on first use, as it does in the app. Loading them all takes longer than most tests.
  const presets = [['babel-preset-expo', { lazyImports: true }]];
  return {
    displayName,
    roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/bench'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/$1' },
    testMatch: [`**/*.test.${testFileExtension}`],
    transform: {
      [PROJECT_SOURCE_PATTERN]: ['babel-jest', { ...babelOptions, presets }],
      [`/node_modules/(?:${ES_MODULE_LIBRARIES})/.+\\.js$`]: ['babel-jest', { presets }],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_LIBRARIES}|`),
    ),
  };
}

function createPlatformProject(platform) {
  return {
    ...createProject(platform, 'tsx', { caller: { name: 'metro', bundler: 'jest', platform } }),
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpReactNative.ts'],
  };
}

// Screens differ by platform through shared components and adapters, whose tests run under both
// presets. These three screen tests also use Android's back button or its option picker.
const IOS_ONLY_TESTS =
  '/app/screens/(?!.*/(?:CaseHomeScreen|readerNavigation|ReportsScreen)\\.test)';

// Logic tests (*.test.ts) run once in Node. Tests that render (*.test.tsx) run under a preset.
module.exports = {
  // With an empty cache, a test also waits for the libraries that it uses to be compiled.
  testTimeout: 300_000,
  maxWorkers: '100%',
  // A worker's heap grows with each test file, and Jest allows it only 500 ms to free that and exit.
  workerIdleMemoryLimit: '768MB',
  projects: [
    createProject('logic', 'ts'),
    createPlatformProject('ios'),
    { ...createPlatformProject('android'), testPathIgnorePatterns: [IOS_ONLY_TESTS] },
  ],
};
