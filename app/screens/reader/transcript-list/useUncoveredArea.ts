import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { getSideWidth } from '@/components/overlays/useSheetLayout';
import { compareLinePositions, containsPosition, type LinePosition } from '@/data/ranges/lineRange';
import { findLineItems } from '@/features/reader/loadReaderContent';
import { getLineKey } from '@/features/reader/readerRows';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { findKeyIndex, findRowIndex, getRowBottom, getRows, getRowTop } from './listGeometry';
import { useRowEnvironment } from './rowContext';
import type { ListScroller } from './useListScroller';

/** A popover below its testimony gets the rest of the window's height, if the testimony fits above. */
const PREFERRED_BOTTOM_FRACTION = 0.5;
/** Taller testimony leaves the popover this height, which holds one designation with its tools. */
const MIN_POPOVER_HEIGHT = 280;

/** Holds one line of caption text at HEADER_FONT_SCALE. */
export const CONTINUATION_LABEL_HEIGHT = 32;

/** Shortens the list while a popover is open below testimony that does not fit above it. */
interface ListTruncation {
  listHeight: number;
  /** The last line of that testimony. */
  endPosition: LinePosition;
}

/**
 * When a line's popover opens, publishes the window area of the testimony that it describes. Without
 * room beside the page, it scrolls that testimony above the popover, and returns a truncation if
 * the testimony does not fit there together with the tapped line.
 */
export function useUncoveredArea(
  scroller: ListScroller,
  frameRef: RefObject<View | null>,
  isSettled: boolean,
): ListTruncation | null {
  const { content, panels } = useReaderStores();
  const { metrics } = useRowEnvironment();
  const window = useWindowDimensions();
  const [truncation, setTruncation] = useState<ListTruncation | null>(null);

  const publishArea = useEffectEvent(() =>
    frameRef.current?.measure((_x, _y, width, _height, pageX, pageY) => {
      const list = scroller.listRef.current;
      const position = panels.getState().popoverRequest?.position;
      if (!list || !position) return;
      const index = findKeyIndex(list, getLineKey(position));
      if (index === -1) return;
      const items = Object.values(findLineItems(content.getState(), position)).flat();
      const isDescribed = (rowIndex: number): boolean => {
        const row = getRows(list)[rowIndex];
        return !!row && items.some(({ range }) => containsPosition(range, row.position));
      };

      // The search stops at the last measured row, beyond which offsets are estimates.
      const scrollOffset = scroller.getScrollOffset();
      const topIndex = findRowIndex(list, scrollOffset);
      let [firstIndex, lastIndex] = [index, index];
      while (firstIndex > topIndex && isDescribed(firstIndex - 1)) firstIndex -= 1;
      while (isDescribed(lastIndex + 1) && list.getLayout(lastIndex + 1)?.isHeightMeasured) {
        lastIndex += 1;
      }
      const top = getRowTop(list, firstIndex);
      const bottom = isDescribed(lastIndex + 1) ? Infinity : getRowBottom(list, lastIndex);
      const [lineTop, lineBottom] = [getRowTop(list, index), getRowBottom(list, index)];

      const left = pageX + metrics.pageMargin;
      const right = pageX + width - metrics.pageMargin - metrics.marginWidth;
      const hasSideRoom = getSideWidth({ left, right }, window.width) > 0;
      const maxHeight = Math.max(
        window.height * PREFERRED_BOTTOM_FRACTION - pageY,
        Math.min(bottom - top, window.height - MIN_POPOVER_HEIGHT - pageY),
        lineBottom - lineTop,
      );
      const isTruncated = !hasSideRoom && bottom - lineTop > maxHeight;
      // Truncated testimony starts at its first line, unless the tapped line would be below the middle.
      const revealOffset = isTruncated
        ? clamp(lineBottom - maxHeight / 2, top, lineTop)
        : bottom - maxHeight;
      const offset = hasSideRoom ? scrollOffset : Math.max(scrollOffset, revealOffset);
      if (offset > scrollOffset) list.scrollToOffset({ offset, animated: true });

      const [endPosition = position] = items
        .map(({ range }) => range.end)
        .sort((first, second) => compareLinePositions(second, first));
      const listHeight = maxHeight - CONTINUATION_LABEL_HEIGHT;
      setTruncation(isTruncated ? { listHeight, endPosition } : null);
      panels.setState({
        uncoveredArea: {
          left,
          right,
          top: pageY + Math.max(0, top - offset),
          bottom: pageY + Math.min(maxHeight, bottom - offset),
        },
      });
    }),
  );

  useEffect(
    () =>
      panels.subscribe(({ popoverRequest }, previous) => {
        if (popoverRequest === previous.popoverRequest) return;
        if (popoverRequest) publishArea();
        else setTruncation(null);
      }),
    [panels],
  );

  // A rotation mounts a new list behind an open popover.
  useEffect(() => {
    if (isSettled && panels.getState().popoverRequest) publishArea();
  }, [isSettled, panels]);

  return truncation;
}
