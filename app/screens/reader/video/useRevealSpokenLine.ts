import { useEffect, useEffectEvent } from 'react';
import { createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import { getLineKey } from '@/features/reader/readerRows';
import { useToast } from '@/hooks/useToast';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { getRows, getRowTop } from '@/screens/reader/transcript-list/listGeometry';
import type { ListScroller } from '@/screens/reader/transcript-list/useListScroller';

/** The list scrolls once the spoken line is this far down, so that the next lines stay readable. */
const MAX_VIEW_FRACTION = 0.7;
const TARGET_VIEW_FRACTION = 0.25;

/** Scrolls to the line of each `revealRequest`, or jumps if it is farther than one screen. */
export function useRevealSpokenLine(scroller: ListScroller, viewportHeight: number): void {
  const { panels, viewport } = useReaderStores();
  const { showError } = useToast();

  async function jumpToLine(position: LinePosition): Promise<void> {
    const { jumpToRange, clearFocus, clearReturnPoint } = viewport.getState();
    await jumpToRange(createLineRange(position), { isCovered: true });
    clearFocus();
    clearReturnPoint();
  }

  const revealLine = useEffectEvent((position: LinePosition) => {
    const list = scroller.listRef.current;
    const key = getLineKey(position);
    const index = list ? getRows(list).findIndex((row) => row.key === key) : -1;
    const rowTop = list && index !== -1 ? getRowTop(list, index) : Infinity;
    const viewFraction = (rowTop - scroller.getScrollOffset()) / viewportHeight;
    if (viewFraction >= 0 && viewFraction <= MAX_VIEW_FRACTION) return;
    if (viewFraction < 0 || viewFraction > 2) jumpToLine(position).catch(showError);
    else
      list?.scrollToOffset({
        offset: rowTop - viewportHeight * TARGET_VIEW_FRACTION,
        animated: true,
      });
  });

  useEffect(
    () =>
      panels.subscribe(({ revealRequest }, previous) => {
        if (revealRequest && revealRequest !== previous.revealRequest)
          revealLine(revealRequest.position);
      }),
    [panels],
  );
}
