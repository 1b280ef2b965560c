import { render, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { ThemeProvider } from '@/design/theme';
import { AppText } from './AppText';
import { useChangeAnnouncement } from './useAnnouncement';

const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

function renderRow() {
  return renderHook(({ message, itemId }) => useChangeAnnouncement(message, itemId), {
    initialProps: { message: 'Stays at 4:2', itemId: 'first' },
  });
}

test('a row announces a changed message, and not its initial one', () => {
  renderRow().rerender({ message: 'Moves to 5:1', itemId: 'first' });
  expect(listAnnouncements()).toEqual(['Moves to 5:1']);
});

test('a recycled row announces nothing', () => {
  renderRow().rerender({ message: 'Moves to 5:1', itemId: 'second' });
  expect(listAnnouncements()).toEqual([]);
});

test('a change of aria-live text is announced on iOS, which has no live regions', () => {
  const renderSize = (size) => (
    <ThemeProvider preference="light">
      <AppText aria-live="polite">{size} points</AppText>
    </ThemeProvider>
  );
  render(renderSize(16)).rerender(renderSize(17));
  expect(listAnnouncements()).toEqual(Platform.OS === 'ios' ? ['17 points'] : []);
});
