import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { getSideWidth } from '@/components/overlays/useSheetLayout';
import { containsPosition, createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import { getLineKey } from '@/features/reader/readerRows';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { findRowIndex, getRows, getRowTop } from './listGeometry';
import { useRowEnvironment } from './rowContext';
import type { ListScroller } from './useListScroller';

/** A popover below its testimony gets at least the rest of the window's height. */
const MAX_BOTTOM_FRACTION = 0.5;

/**
 * When a line's popover opens, publishes the window area of the testimony that it describes. Without
 * room beside the page, it first scrolls that testimony into the upper half of the window.
 */
export function useUncoveredArea(scroller: ListScroller, frameRef: RefObject<View | null>): void {
  const { content, panels } = useReaderStores();
  const { metrics } = useRowEnvironment();
  const window = useWindowDimensions();

  const publishArea = useEffectEvent((position: LinePosition) =>
    frameRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
      const list = scroller.listRef.current;
      const rows = list ? getRows(list) : [];
      const index = rows.findIndex(({ key }) => key === getLineKey(position));
      if (!list || index === -1) return;
      const { findAnnotations, status, findOutlineCitations } = content.getState();
      const lineRange = createLineRange(position);
      const items = [
        ...findAnnotations(lineRange),
        ...status.findErrata(lineRange),
        ...findOutlineCitations(lineRange),
      ];
      const getRowBottom = (rowIndex: number): number =>
        getRowTop(list, rowIndex) + (list.getLayout(rowIndex)?.height ?? 0);
      const isDescribed = (rowIndex: number): boolean => {
        const row = rows[rowIndex];
        return !!row && items.some(({ range }) => containsPosition(range, row.position));
      };

      // The search stops at the viewport, beyond which offsets are estimates.
      const scrollOffset = scroller.getScrollOffset();
      const topIndex = findRowIndex(list, scrollOffset);
      const bottomIndex = findRowIndex(list, scrollOffset + height);
      let [firstIndex, lastIndex] = [index, index];
      while (firstIndex > topIndex && isDescribed(firstIndex - 1)) firstIndex -= 1;
      while (lastIndex < bottomIndex && isDescribed(lastIndex + 1)) lastIndex += 1;
      const [top, bottom] = [getRowTop(list, firstIndex), getRowBottom(lastIndex)];

      const left = pageX + metrics.pageMargin;
      const right = pageX + width - metrics.pageMargin - metrics.marginWidth;
      const maxHeight = Math.max(
        window.height * MAX_BOTTOM_FRACTION - pageY,
        getRowBottom(index) - getRowTop(list, index),
      );
      // Testimony that is taller than `maxHeight` shows its start, unless that hides the tapped line.
      const revealOffset = clamp(top, getRowBottom(index) - maxHeight, bottom - maxHeight);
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
