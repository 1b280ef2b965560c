import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

/** In points at the default text size. Below it, fixed headings leave too few rows visible. */
const MIN_HEIGHT = 600;

/** True in a short window or with large text, where a list's headings must scroll away with its rows. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_HEIGHT;
}
