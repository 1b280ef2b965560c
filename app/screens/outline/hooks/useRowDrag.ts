import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import { useEffect, useState, type RefObject } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { findFirstIndex } from '@/data/core/findFirstIndex';
import type { OutlineRow } from '@/features/outlines/loadOutline';

/** Within this many points of the list's top or bottom, a drag scrolls it. */
const EDGE_HEIGHT = 64;
/** The distance of one scroll step, in points, when the pointer is at the edge. */
const MAX_SCROLL_STEP = 28;
/** One frame at 60 Hz. */
const SCROLL_INTERVAL_MS = 16;
/** The center of a row's handle, in points from the top of the row. */
const HANDLE_CENTER = 22;

/** `pointerY` and `gapY` are relative to the visible part of the list. */
interface DragState {
  index: number;
  pointerY: number;
  /** The row would be inserted before the row with this index. */
  gapIndex: number;
  gapY: number;
}

type List = FlashListRef<OutlineRow>;

/** Tracks the drag of one row. Rows stay in position until the drop, so FlashList can recycle them. */
export class RowDrag {
  readonly store: StoreApi<DragState | null> = createStore<DragState | null>(() => null);
  private startY = 0;
  private pressWindowY = 0;
  private scrollOffset = 0;
  private intervalId: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly listRef: RefObject<List | null>) {}

  /** A gesture's own translation omits the distance that the finger covers before it activates. */
  recordPress(windowY: number): void {
    this.pressWindowY = windowY;
  }

  start(index: number): void {
    const list = this.listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout) return;
    this.stop();
    this.scrollOffset = list.getAbsoluteLastScrollOffset();
    this.startY = layout.y + HANDLE_CENTER - this.scrollOffset;
    this.setPointer(index, this.startY);
    this.intervalId = setInterval(() => this.scrollAtEdge(), SCROLL_INTERVAL_MS);
  }

  updatePointer(windowY: number): void {
    const state = this.store.getState();
    if (state) this.setPointer(state.index, this.startY + windowY - this.pressWindowY);
  }

  /** Ends the drag, and returns its last state. */
  stop(): DragState | null {
    const state = this.store.getState();
    clearInterval(this.intervalId);
    this.store.setState(null, true);
    return state;
  }

  private setPointer(index: number, pointerY: number): void {
    const list = this.listRef.current;
    if (!list) return;
    const rowCount = list.props.data?.length ?? 0;
    const contentY = pointerY + this.scrollOffset;
    const gapIndex = findFirstIndex(rowCount, (rowIndex) => {
      const { y = 0, height = 0 } = list.getLayout(rowIndex) ?? {};
      return y + height / 2 > contentY;
    });
    const { y = 0, height = 0 } = list.getLayout(Math.min(gapIndex, rowCount - 1)) ?? {};
    const gapY = (gapIndex < rowCount ? y : y + height) - this.scrollOffset;
    this.store.setState({ index, pointerY, gapIndex, gapY }, true);
  }

  private scrollAtEdge(): void {
    const [list, state] = [this.listRef.current, this.store.getState()];
    if (!list || !state) return;
    const { height } = list.getWindowSize();
    const edgeDistance = state.pointerY - clamp(state.pointerY, EDGE_HEIGHT, height - EDGE_HEIGHT);
    // A drag that starts near an edge scrolls only once it moves towards that edge.
    if (edgeDistance * (state.pointerY - this.startY) <= 0) return;
    const step = clamp(edgeDistance / EDGE_HEIGHT, -1, 1) * MAX_SCROLL_STEP;
    const maxOffset = Math.max(0, list.getChildContainerDimensions().height - height);
    this.scrollOffset = clamp(this.scrollOffset + step, 0, maxOffset);
    list.scrollToOffset({ offset: this.scrollOffset, animated: false });
    this.setPointer(state.index, state.pointerY);
  }
}

export function useRowDrag(listRef: RefObject<List | null>): RowDrag {
  const [drag] = useState(() => new RowDrag(listRef));
  useEffect(() => () => void drag.stop(), [drag]);
  return drag;
}
