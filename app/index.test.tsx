import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { App } from './App';
import './index';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('./App', () => ({ App: jest.fn(() => null) }));
jest.mock('./platform/device/createDeviceServices', () => ({ createDeviceServices: () => ({}) }));
jest.mock('./platform/device/deviceStorageAdapters', () => ({
  createDeviceStorageAdapters: jest.fn(),
}));
jest.mock('./features/storage/createStorageServices');

const [Root] = registerRootComponent.mock.lastCall;
const getLastServices = () => App.mock.lastCall[0].services;

test('the root of a second Android activity gets its own services', () => {
  render(<Root />);
  const firstServices = getLastServices();
  render(<Root />);
  expect(getLastServices()).not.toBe(firstServices);
});

test('a root keeps its services when it renders again', () => {
  const { rerender } = render(<Root />);
  const firstServices = getLastServices();
  rerender(<Root />);
  expect(getLastServices()).toBe(firstServices);
});
