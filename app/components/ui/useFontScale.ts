import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './AppText';

/** The factor by which the system text size enlarges an AppText whose limit is `maxScale`. */
export function useFontScale(maxScale = MAX_FONT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, maxScale);
}
