import { useEffect, useEffectEvent, useRef } from 'react';
import { getLineKey } from '@/features/reader/readerRows';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { getRows, getRowTop } from './listGeometry';
import type { ListScroller } from './useListScroller';

/**
 * Scrolls the line of the last tap out from under the selection bar, which that tap opened.
 * `uncoveredHeight` is the height of the list above the bar.
 */
export function useRevealTappedLine(scroller: ListScroller, uncoveredHeight: number): void {
  const { selection } = useReaderStores();
  /** From the offset at the last tap to the offset that this hook has scrolled to since. */
  const ownScrollRef = useRef({ startOffset: NaN, endOffset: NaN });

  const revealLine = useEffectEvent(() => {
    const { tappedPosition } = selection.getState();
    const list = scroller.listRef.current;
    const scrollOffset = scroller.getScrollOffset();
    const ownScroll = ownScrollRef.current;
    // Once the user has scrolled, the tapped line is no longer what they look at. The bar can
    // still grow after this hook's own scroll has begun.
    const isOwnScroll =
      ownScroll.startOffset <= scrollOffset && scrollOffset <= ownScroll.endOffset;
    if (!list || !tappedPosition || !isOwnScroll) return;
    const index = getRows(list).findIndex(({ key }) => key === getLineKey(tappedPosition));
    if (index === -1) return;
    const rowTop = getRowTop(list, index);
    const rowBottom = rowTop + (list.getLayout(index)?.height ?? 0);
    const offset = Math.min(rowTop, rowBottom - uncoveredHeight);
    if (offset <= scrollOffset) return;
    ownScroll.endOffset = Math.ceil(offset);
    list.scrollToOffset({ offset, animated: true });
  });

  useEffect(
    () =>
      selection.subscribe((state, previous) => {
        if (state.tappedPosition === previous.tappedPosition) return;
        const offset = scroller.getScrollOffset();
        ownScrollRef.current = { startOffset: offset, endOffset: offset };
        revealLine();
      }),
    [scroller, selection],
  );

  useEffect(() => revealLine(), [uncoveredHeight]);
}
