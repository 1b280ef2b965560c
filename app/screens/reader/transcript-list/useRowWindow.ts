import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { BATCH_ROW_COUNT, type RowWindow } from '@/screens/reader/stores/viewportStore';
import { findKeyIndex, findRowIndex, getRows, getRowTop } from './listGeometry';
import type { ListScroller } from './useListScroller';

/** A batch loads when fewer rows than these remain beyond the viewport, before a flick gets there. */
const FORWARD_THRESHOLD_ROW_COUNT = 100;
const BACKWARD_THRESHOLD_ROW_COUNT = 60;
/** The rows first added above a jump's target. FlashList measures so few at once, so none moves it. */
const INITIAL_PRECEDING_ROW_COUNT = 12;
/** FlashList ignores scroll events for 100 ms after rows are added above the viewport. */
const VERIFICATION_DELAY_MS = 150;
/** A row that the bottom edge or a floating bar may cover does not count as in view. */
const COVERED_HEIGHT = 90;

export interface RowWindowControls {
  /** False until the window's first row is confirmed at the top, or the user scrolls. */
  isSettled: boolean;
  /** False until the rows in view are on screen, so that no other row delays them. */
  rendersOffscreen: boolean;
  handleLoad(): void;
  handleLayout(): void;
  handleUserScroll(): void;
  handleScroll(scrollOffset: number): void;
}

/** Reports the rows in view to the viewport store, and extends the window as its ends come near. */
export function useRowWindow(
  { listRef, getScrollOffset }: ListScroller,
  { id: windowId, rows: [firstRow] }: RowWindow,
  rowHeight: number,
): RowWindowControls {
  const { viewport } = useReaderStores();
  const [targetKey] = useState(() => viewport.getState().topRow.key);
  const [phase, setPhase] = useState<'loading' | 'verifying' | 'settled'>('loading');
  const [isLoaded, setIsLoaded] = useState(false);
  const [refreshCount, setRefreshCount] = useState(0);
  const previousOffsetRef = useRef(0);
  const extendForward = useAction(() => viewport.getState().extendForward());
  const extendBackward = useAction((rowCount: number) =>
    viewport.getState().extendBackward(rowCount),
  );

  /** For when the rows in view change with no scroll event: a resize, or rows added above. */
  function requestRefresh(): void {
    setRefreshCount((count) => count + 1);
  }

  function updateWindow(scrollOffset: number): void {
    const list = listRef.current;
    const { rowWindow, setVisibleRows } = viewport.getState();
    // After a jump, this list can get a timer or a scroll event before React has replaced it.
    if (!list || rowWindow.id !== windowId) return;
    const rows = getRows(list);
    const topIndex = findRowIndex(list, scrollOffset + rowHeight / 2);
    const bottomIndex = findRowIndex(
      list,
      scrollOffset + list.getWindowSize().height - COVERED_HEIGHT,
    );
    const [topRow, bottomRow] = [rows[topIndex], rows[bottomIndex]];
    if (topRow && bottomRow) setVisibleRows(topRow, bottomRow.key);

    const isMovingUp = scrollOffset < previousOffsetRef.current;
    previousOffsetRef.current = scrollOffset;
    if (rowWindow.hasRowsAfter && rows.length - bottomIndex < FORWARD_THRESHOLD_ROW_COUNT) {
      void extendForward();
    }
    if (
      rowWindow.hasRowsBefore &&
      (topIndex === 0 || (isMovingUp && topIndex < BACKWARD_THRESHOLD_ROW_COUNT))
    ) {
      void extendBackward(BATCH_ROW_COUNT).then(requestRefresh);
    }
  }

  // In an effect and not in `handleLoad`, which runs before the first frame is drawn.
  useEffect(() => {
    if (!isLoaded) return;
    void extendBackward(INITIAL_PRECEDING_ROW_COUNT).then(() =>
      setPhase((current) => (current === 'loading' ? 'verifying' : current)),
    );
  }, [extendBackward, isLoaded]);

  const verifyTarget = useEffectEvent(() => {
    const list = listRef.current;
    if (!list) return;
    const offset = getRowTop(list, findKeyIndex(list, targetKey));
    if (Math.abs(getScrollOffset() - offset) > 1) list.scrollToOffset({ offset, animated: false });
    updateWindow(offset);
    setPhase('settled');
  });

  useEffect(() => {
    if (phase !== 'verifying') return;
    const timer = setTimeout(() => verifyTarget(), VERIFICATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const refreshWindow = useEffectEvent(() => {
    if (phase === 'settled') updateWindow(getScrollOffset());
  });

  useEffect(() => {
    if (refreshCount === 0) return;
    const timer = setTimeout(() => refreshWindow(), VERIFICATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [refreshCount]);

  return {
    isSettled: phase === 'settled',
    rendersOffscreen: phase !== 'loading' || firstRow?.key !== targetKey,
    handleLoad: () => setIsLoaded(true),
    handleLayout: requestRefresh,
    handleUserScroll: () => setPhase('settled'),
    handleScroll(scrollOffset) {
      if (phase === 'settled') updateWindow(scrollOffset);
    },
  };
}
