import { useWindowDimensions } from 'react-native';
import { getSizeClass, type SizeClass } from '@/design/useSizeClass';
import { useFontScale } from './useFontScale';

/** Returns the size class of the window after dividing its size by the font scale. */
export function useTextSizeClass(): SizeClass {
  const { width, height } = useWindowDimensions();
  const fontScale = Math.max(1, useFontScale());
  return getSizeClass(width / fontScale, height / fontScale);
}

/** In points at the default text size. Below it, fixed headings leave too few rows visible. */
const MIN_HEIGHT = 600;

/** True in a short window or with large text, where a list's headings must scroll away with its rows. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_HEIGHT;
}
