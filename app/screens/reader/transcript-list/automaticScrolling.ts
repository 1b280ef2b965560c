import { useEffect, useEffectEvent, useRef } from 'react';
import { createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import { getLineKey } from '@/features/reader/readerRows';
import { useSettings } from '@/hooks/appContext';
import { useToast } from '@/hooks/useToast';
import { usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import {
  findKeyIndex,
  findRowIndex,
  getRowBottom,
  getRows,
  getRowTop,
  measureLineDistance,
} from './listGeometry';
import type { ListScroller } from './useListScroller';

/** Scrolls at the set number of lines a second, until the last line reaches the middle. */
export function useHandsFreeScroll(scroller: ListScroller, isSettled: boolean): void {
  const { viewport, panels } = useReaderStores();
  const isRunning = usePanels((state) => state.handsFreeMode === 'running');
  const linesPerSecond = useSettings((settings) => settings.handsFreeSpeed);

  useEffect(() => {
    const list = scroller.listRef.current;
    if (!isRunning || !isSettled || !list) return;

    // Lines wrap to different heights, so the velocity follows the lines in view.
    const updateVelocity = (): void => {
      const scrollOffset = scroller.getScrollOffset();
      const middleIndex = findRowIndex(list, scrollOffset + list.getWindowSize().height / 2);
      if (middleIndex === getRows(list).length - 1 && !viewport.getState().rowWindow.hasRowsAfter) {
        panels.setState({ handsFreeMode: 'off' });
      } else {
        scroller.setVelocity(linesPerSecond * measureLineDistance(list, scrollOffset));
      }
    };

    const unsubscribe = viewport.subscribe(updateVelocity);
    updateVelocity();
    return () => {
      unsubscribe();
      scroller.setVelocity(0);
    };
  }, [isRunning, isSettled, linesPerSecond, panels, scroller, viewport]);
}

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
    const index = findKeyIndex(list, getLineKey(tappedPosition));
    if (index === -1) return;
    const offset = Math.min(getRowTop(list, index), getRowBottom(list, index) - uncoveredHeight);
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

/** The list scrolls once the spoken line is this far down, so that the next lines stay readable. */
const MAX_VIEW_FRACTION = 0.7;
/** The scroll puts the line this far down, below a few lines of context. */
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
    const index = list ? findKeyIndex(list, getLineKey(position)) : -1;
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
