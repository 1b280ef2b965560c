import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import {
  createDeviceWithCase,
  PHONE_SIZE,
  pressControl,
  renderApp,
} from '../../../test/helpers/renderApp';

const KEYBOARD_HEIGHT = 300;

async function showKeyboard(testId) {
  const layout = { x: 0, y: 0, ...PHONE_SIZE };
  await act(async () => {
    fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout }, persist() {} });
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: PHONE_SIZE.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    });
  });
}

test('a dialog that opens over a visible keyboard stays above it', async () => {
  await renderApp();
  await showKeyboard('keyboard-avoider');

  await pressControl('Create Case');

  const keyboardAvoider = screen.getByTestId('keyboard-avoider');
  expect(keyboardAvoider).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  expect(keyboardAvoider).toContainElement(screen.getByRole('button', { name: 'Cancel' }));
});

test('the toast layer follows the keyboard before a toast appears', async () => {
  await renderApp();
  await showKeyboard('toast-layer');
  expect(screen.getByTestId('toast-layer')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('the error of a field is announced', async () => {
  await renderApp();
  await pressControl('Create Case');

  await pressControl('Create');

  const { children } = (await screen.findByRole('alert')).props;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(children);
});

describe('a toast', () => {
  beforeEach(async () => {
    await renderApp((await createDeviceWithCase()).services);
    await pressControl('Actions for Smith v. Acme');
    await pressControl('Delete case');
    await pressControl('Delete');
    await screen.findByText('Case deleted');
    await pressControl('Create Case');
  });

  test('moves to the top while an overlay is open', () => {
    expect(screen.getByTestId('toast-layer')).toHaveStyle({ justifyContent: 'flex-start' });
  });

  test('returns to the bottom when the overlay closes', async () => {
    await pressControl('Cancel');
    expect(screen.getByTestId('toast-layer')).toHaveStyle({ justifyContent: 'flex-end' });
  });
});
