import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call before `renderApp`. Returns a function that presses Android's back button. */
export function mockHardwareBack() {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return () => act(async () => listeners.some((listener) => listener()));
}
