import { useWindowDimensions } from 'react-native';
import { getSizeClass, type SizeClass } from '@/design/useSizeClass';
import { useFontScale } from './useFontScale';

/** The size class for columns of text, to which enlarged text makes the window smaller. */
export function useTextSizeClass(): SizeClass {
  const { width, height } = useWindowDimensions();
  const fontScale = Math.max(1, useFontScale());
  return getSizeClass(width / fontScale, height / fontScale);
}
