import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '@/App';
import { createCase } from '@/features/cases/caseActions';
import { createTestData } from './testData';
import { createTestServices } from './testServices';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

/**
 * Returns a device's services and a DataContext on its database. Use `data` to add rows before
 * `renderApp` and to read them afterwards; the app does not observe writes made through it.
 */
export async function createTestDevice() {
  const services = createTestServices();
  return { services, data: await createTestData(services) };
}

/** As createTestDevice, with the case "Smith v. Acme". */
export async function createDeviceWithCase() {
  const { services, data } = await createTestDevice();
  return { services, data, caseId: (await createCase(data, 'Smith v. Acme')).id };
}

export function setWindowSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Launches the whole app and waits for the Case List. */
export async function renderApp(services = createTestServices(), size = PHONE_SIZE) {
  setWindowSize(size);
  // The app starts once for each services object, so a relaunch needs a new one.
  render(<App services={Object.create(services)} />);
  await screen.findByRole('heading', { name: 'Cases' });
}

/** Launches the app and opens a case. */
export async function openCase(services, { name = 'Smith v. Acme', size = PHONE_SIZE } = {}) {
  await renderApp(services, size);
  await pressText(name);
  await screen.findByRole('heading', { name });
}

export async function pressElement(element) {
  await act(async () => void fireEvent.press(element));
}

/** Waits for an enabled control with this role and accessible name, and presses it. */
export async function pressControl(name, role = 'button') {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits for this text and presses the control around it. */
export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
