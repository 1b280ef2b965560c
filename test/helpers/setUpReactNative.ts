import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 60_000 });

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
