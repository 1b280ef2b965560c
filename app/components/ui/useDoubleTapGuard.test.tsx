import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { useDoubleTapGuard } from './useDoubleTapGuard';

let startTime = 0;
let onPress;

function GuardedButton({ label }) {
  const handlePress = useDoubleTapGuard(() => onPress(label), label);
  return <Pressable role="button" onPress={handlePress} />;
}

function tapButton({ delayMs = 0, pageX = 200 } = {}) {
  const event = { timeStamp: startTime + delayMs, nativeEvent: { pageX, pageY: 800 } };
  fireEvent.press(screen.getByRole('button'), event);
}

beforeEach(() => {
  startTime += 10_000;
  onPress = jest.fn();
  render(<GuardedButton label="Import" />, { wrapper: View });
  tapButton();
});

test.each([
  ['a new label', { label: 'Cancel' }],
  ['a new instance', { key: 'other', label: 'Import' }],
])('a control with %s ignores the second tap of a double tap', (_, { key, label }) => {
  screen.rerender(<GuardedButton key={key} label={label} />);
  tapButton({ delayMs: 150 });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['a later tap', { delayMs: 600 }],
  ['a quick tap at another position', { delayMs: 150, pageX: 260 }],
])('a new control accepts %s', (_, tap) => {
  screen.rerender(<GuardedButton label="Cancel" />);
  tapButton(tap);
  expect(onPress).toHaveBeenLastCalledWith('Cancel');
});

test('an unchanged control accepts both taps', () => {
  tapButton({ delayMs: 150 });
  expect(onPress).toHaveBeenCalledTimes(2);
});
