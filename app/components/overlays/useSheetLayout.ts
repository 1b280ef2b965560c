import { clamp } from 'es-toolkit';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { SPACING } from '@/design/tokens';
import { useSizeClass } from '@/design/useSizeClass';
import { useOverlayInsets } from './ToastProvider';

interface SheetLayout {
  containerStyle: ViewStyle;
  cardStyle: ViewStyle;
  /** A popover's distance from the top margin or, if it opens upward, from the bottom margin. */
  offset?: number;
}

/** In points from the window's top left corner. */
export interface WindowArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The width of the narrowest phone, which every sheet supports. */
const MIN_SIDE_WIDTH = 320;
/** The height of a sheet's header and one row. */
const MIN_SHEET_HEIGHT = 180;

/** Returns the width that a popover has on the wider side of `area`, or 0 below MIN_SIDE_WIDTH. */
export function getSideWidth(
  area: Pick<WindowArea, 'left' | 'right'>,
  windowWidth: number,
): number {
  const width = Math.max(area.left, windowWidth - area.right) - 2 * SPACING.sm;
  return width >= MIN_SIDE_WIDTH ? width : 0;
}

/**
 * Positions a sheet: at the bottom, centered, as a popover at `anchor`, or beside or below
 * `uncoveredArea`.
 */
export function useSheetLayout(
  width: number,
  anchor: { x: number; y: number } | undefined,
  uncoveredArea: WindowArea | undefined,
): SheetLayout {
  const { isCompact, isShort } = useSizeClass();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const insets = useOverlayInsets(!isCompact && !anchor && !uncoveredArea);
  const sideWidth = uncoveredArea ? Math.min(width, getSideWidth(uncoveredArea, windowWidth)) : 0;
  const paddingTop =
    uncoveredArea && sideWidth === 0
      ? Math.min(uncoveredArea.bottom + SPACING.sm, windowHeight - MIN_SHEET_HEIGHT)
      : insets.top + SPACING.md;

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
  if (uncoveredArea && sideWidth > 0) {
    const { left, right, top } = uncoveredArea;
    const marginLeft =
      left > windowWidth - right ? left - SPACING.sm - sideWidth : right + SPACING.sm;
    return {
      containerStyle: { paddingTop, paddingBottom },
      cardStyle: { width: sideWidth, marginLeft },
      offset: Math.max(top - paddingTop, 0),
    };
  }
  if (uncoveredArea) return { containerStyle: { ...margins, alignItems: 'center' }, cardStyle };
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
