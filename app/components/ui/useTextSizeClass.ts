import { useWindowDimensions } from 'react-native';
import { getSizeClass, type SizeClass } from '@/design/useSizeClass';
import { useFontScale } from './useFontScale';

/** Returns the size class of the window after dividing its size by the font scale. */
export function useTextSizeClass(): SizeClass {
  const { width, height } = useWindowDimensions();
  const fontScale = Math.max(1, useFontScale());
  return getSizeClass(width / fontScale, height / fontScale);
}
