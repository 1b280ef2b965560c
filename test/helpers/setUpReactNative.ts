import { setTimeout as delay } from 'node:timers/promises';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 60_000 });

const IDLE_CHECK_INTERVAL_MS = 10;
// An action can be between two file operations at one check, so several in a row must find none.
const REQUIRED_IDLE_CHECK_COUNT = 3;

// A test can end while the app is finishing an action, such as deleting a temporary file. If that
// action loads a module after Jest has torn down the environment, the worker process crashes.
afterAll(async () => {
  for (let idleCheckCount = 0; idleCheckCount < REQUIRED_IDLE_CHECK_COUNT;) {
    await delay(IDLE_CHECK_INTERVAL_MS);
    const isBusy = process.getActiveResourcesInfo().some((type) => /^(FSReq|CloseReq)/.test(type));
    idleCheckCount = isBusy ? 0 : idleCheckCount + 1;
  }
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so every list gets a tall viewport and rows of one height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 30 }),
  };
});

const LIBRARY_WARNINGS = [
  // The stack navigator reads a deprecated export of React Native.
  'InteractionManager has been deprecated',
  // The test renderer has no native views.
  '[Reanimated] animatedRef is not initialized',
  '[Reanimated] scrollTo() is not supported with Jest',
];
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some((warning) => String(message).startsWith(warning)))
    logWarning(message, ...details);
};
