import { useEffect } from 'react';
import { useSettings } from '@/hooks/appContext';
import { usePanels, useReaderStores } from '@/screens/reader/stores/readerStores';
import { findRowIndex, getRows, measureLineDistance } from './listGeometry';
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
