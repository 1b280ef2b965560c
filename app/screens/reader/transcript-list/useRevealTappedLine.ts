import { useEffect, useRef } from 'react';
import { getLineKey } from '@/features/reader/readerRows';
import { useReaderStores, useSelection } from '@/screens/reader/stores/readerStores';
import { getRows, getRowTop } from './listGeometry';
import type { ListScroller } from './useListScroller';

/**
 * Scrolls the line of the last tap out from under the selection bar, which that tap opened.
 * `uncoveredHeight` is the height of the list above the bar.
 */
export function useRevealTappedLine(scroller: ListScroller, uncoveredHeight: number): void {
  const { selection } = useReaderStores();
  const tappedPosition = useSelection((state) => state.tappedPosition);
  const tapOffsetRef = useRef<number | null>(null);

  useEffect(
    () =>
      selection.subscribe((state, previous) => {
        if (state.tappedPosition === previous.tappedPosition) return;
        tapOffsetRef.current = scroller.getScrollOffset();
      }),
    [scroller, selection],
  );

  useEffect(() => {
    const list = scroller.listRef.current;
    const scrollOffset = scroller.getScrollOffset();
    // Once the list has scrolled, the tapped line is no longer what the user looks at.
    if (!list || !tappedPosition || scrollOffset !== tapOffsetRef.current) return;
    const index = getRows(list).findIndex(({ key }) => key === getLineKey(tappedPosition));
    if (index === -1) return;
    const rowTop = getRowTop(list, index);
    const rowBottom = rowTop + (list.getLayout(index)?.height ?? 0);
    const offset = Math.min(rowTop, rowBottom - uncoveredHeight);
    if (offset > scrollOffset) list.scrollToOffset({ offset, animated: true });
  }, [scroller, tappedPosition, uncoveredHeight]);
}
