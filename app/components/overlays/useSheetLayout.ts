import { clamp } from 'es-toolkit';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';

interface SheetLayout {
  containerStyle: ViewStyle;
  cardStyle: ViewStyle;
  /** A popover's distance from the top margin or, if it opens upward, from the bottom margin. */
  offset?: number;
}

/** Positions a sheet: at the bottom, centred, or as a popover at `anchor`. */
export function useSheetLayout(
  width: number,
  anchor: { x: number; y: number } | undefined,
): SheetLayout {
  const { isCompact, isShort } = useSizeClass();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + SPACING.md;

  if (isCompact) {
    return {
      containerStyle: { justifyContent: 'flex-end', paddingTop },
      cardStyle: {
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      },
    };
  }

  const paddingBottom = insets.bottom + SPACING.md;
  const paddingHorizontal = Math.max(insets.left, insets.right) + SPACING.md;
  const margins = { paddingTop, paddingBottom, paddingHorizontal };
  const cardStyle = { width, maxWidth: '100%' } as const;
  if (!anchor || isShort) {
    return {
      containerStyle: { ...margins, alignItems: 'center', justifyContent: 'center' },
      cardStyle,
    };
  }

  const maxMarginLeft = Math.max(windowWidth - width - 2 * paddingHorizontal, 0);
  const opensDownward = anchor.y < windowHeight / 2;
  const anchorDistance = opensDownward
    ? anchor.y - paddingTop
    : windowHeight - anchor.y - paddingBottom;
  return {
    containerStyle: { ...margins, flexDirection: opensDownward ? 'column' : 'column-reverse' },
    cardStyle: { ...cardStyle, marginLeft: clamp(anchor.x - width / 2, 0, maxMarginLeft) },
    offset: Math.max(anchorDistance + SPACING.xl, 0),
  };
}
