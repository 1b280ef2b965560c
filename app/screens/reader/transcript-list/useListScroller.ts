import { useCallback, useMemo } from 'react';
import {
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type FrameInfo,
} from 'react-native-reanimated';
import type { RowList } from './listGeometry';

/** A larger difference means that something else moved the list, such as rows added above. */
const MAX_DRIFT = 400;

export interface ListScroller {
  listRef: AnimatedRef<RowList>;
  /** The native offset. FlashList's own is out of date for a moment after rows are added above. */
  getScrollOffset(): number;
  /** Scrolls steadily on the UI thread. Zero stops. */
  setVelocity(pointsPerSecond: number): void;
}

export function useListScroller(): ListScroller {
  const listRef = useAnimatedRef<RowList>();
  const scrollOffset = useScrollOffset(listRef);
  const velocity = useSharedValue(0);
  // Kept apart from scrollOffset, which is rounded to pixels and would lose slow movement.
  const targetOffset = useSharedValue(0);

  const scrollByFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const hasDrifted = Math.abs(scrollOffset.get() - targetOffset.get()) > MAX_DRIFT;
      const offset =
        timeSincePreviousFrame === null || hasDrifted ? scrollOffset.get() : targetOffset.get();
      const distance = (velocity.get() * (timeSincePreviousFrame ?? 0)) / 1000;
      targetOffset.set(Math.max(0, offset + distance));
      scrollTo(listRef, 0, targetOffset.get(), false);
    },
    [listRef, scrollOffset, targetOffset, velocity],
  );
  const frameCallback = useFrameCallback(scrollByFrame, false);

  return useMemo(
    () => ({
      listRef,
      getScrollOffset: () => scrollOffset.get(),
      setVelocity(pointsPerSecond) {
        velocity.set(pointsPerSecond);
        const isMoving = pointsPerSecond !== 0;
        if (frameCallback.isActive !== isMoving) frameCallback.setActive(isMoving);
      },
    }),
    [frameCallback, listRef, scrollOffset, velocity],
  );
}
