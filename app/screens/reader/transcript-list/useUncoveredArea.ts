import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { getSideWidth } from '@/components/overlays/useSheetLayout';
import { containsPosition, type LinePosition } from '@/data/ranges/lineRange';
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

/**
 * When a line's popover opens, publishes the window area of the testimony that it describes. Without
 * room beside the page, it first scrolls the last line of that testimony above the popover.
 */
export function useUncoveredArea(scroller: ListScroller, frameRef: RefObject<View | null>): void {
  const { content, panels } = useReaderStores();
  const { metrics } = useRowEnvironment();
  const window = useWindowDimensions();

  const publishArea = useEffectEvent((position: LinePosition) =>
    frameRef.current?.measure((_x, _y, width, _height, pageX, pageY) => {
      const list = scroller.listRef.current;
      const index = list ? findKeyIndex(list, getLineKey(position)) : -1;
      if (!list || index === -1) return;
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
      const [top, bottom] = [getRowTop(list, firstIndex), getRowBottom(list, lastIndex)];

      const left = pageX + metrics.pageMargin;
      const right = pageX + width - metrics.pageMargin - metrics.marginWidth;
      const maxHeight = Math.max(
        window.height * PREFERRED_BOTTOM_FRACTION - pageY,
        Math.min(bottom - top, window.height - MIN_POPOVER_HEIGHT - pageY),
        getRowBottom(list, index) - getRowTop(list, index),
      );
      // Testimony that continues for further screens cannot fit, so it fills the area from the tapped line.
      const revealOffset = isDescribed(lastIndex + 1) ? getRowTop(list, index) : bottom - maxHeight;
      const hasSideRoom = getSideWidth({ left, right }, window.width) > 0;
      const offset = hasSideRoom ? scrollOffset : Math.max(scrollOffset, revealOffset);
      if (offset > scrollOffset) list.scrollToOffset({ offset, animated: true });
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
        if (popoverRequest && popoverRequest !== previous.popoverRequest) {
          publishArea(popoverRequest.position);
        }
      }),
    [panels],
  );
}
