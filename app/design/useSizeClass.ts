import { useWindowDimensions } from 'react-native';

export interface SizeClass {
  /** Narrower than 700 points: a phone in portrait, or a narrow split view. */
  isCompact: boolean;
  /** From 1000 points, where sidebars stay open. */
  isWide: boolean;
  /** Lower than 500 points: a phone in landscape. */
  isShort: boolean;
}

export function getSizeClass(width: number, height: number): SizeClass {
  return { isCompact: width < 700, isWide: width >= 1000, isShort: height < 500 };
}

export function useSizeClass(): SizeClass {
  const { width, height } = useWindowDimensions();
  return getSizeClass(width, height);
}
