import { clamp } from 'es-toolkit';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createLineRange, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import type { ReaderRow } from '@/features/reader/readerRows';
import { pauseHandsFree } from '@/screens/reader/stores/panelStore';
import { useReaderStores } from '@/screens/reader/stores/readerStores';
import { findRowIndex, getRows } from './listGeometry';
import { useRowEnvironment } from './rowContext';
import type { ListScroller } from './useListScroller';

/** In points. A finger that moves less has tapped. */
const DRAG_THRESHOLD = 6;
/** A long press on a number also selects its line, so a tap has almost no time limit. */
const MAX_TAP_DURATION_MS = 10_000;

/** A drag within this many points of the top or bottom scrolls the list. */
const EDGE_HEIGHT = 56;
/** In points a second, for a finger at the edge or beyond. */
const MAX_EDGE_VELOCITY = 700;

interface Drag {
  startPosition: LinePosition;
  startY: number;
  /** Null until the finger has moved far enough to be a drag. */
  currentY: number | null;
}

/** Turns touches on the line numbers into lines. `y` is measured from the top of the viewport. */
class GutterSelector {
  private drag: Drag | null = null;

  constructor(
    private readonly scroller: ListScroller,
    private readonly onSelect: (range: LineRange) => void,
  ) {}

  findRow(y: number): ReaderRow | undefined {
    const list = this.scroller.listRef.current;
    if (!list) return undefined;
    const viewportY = clamp(y, 0, list.getWindowSize().height);
    return getRows(list)[findRowIndex(list, this.scroller.getScrollOffset() + viewportY)];
  }

  beginDrag(y: number): void {
    const row = this.findRow(y);
    this.drag = row ? { startPosition: row.position, startY: y, currentY: null } : null;
  }

  moveDrag(y: number): void {
    if (!this.drag) return;
    this.drag.currentY = y;
    this.scroller.setVelocity(this.getEdgeVelocity(y, this.drag.startY));
    this.updateSelection();
  }

  /** Call also when the list scrolls, which moves the lines under a resting finger. */
  updateSelection(): void {
    if (!this.drag || this.drag.currentY === null) return;
    const row = this.findRow(this.drag.currentY);
    if (row?.kind === 'line') this.onSelect(createLineRange(this.drag.startPosition, row.position));
  }

  endDrag(): void {
    this.drag = null;
    this.scroller.setVelocity(0);
  }

  /** A drag that starts near an edge scrolls only once it moves towards that edge. */
  private getEdgeVelocity(y: number, startY: number): number {
    const height = this.scroller.listRef.current?.getWindowSize().height ?? 0;
    const topDepth = Math.min(EDGE_HEIGHT, startY) - y;
    const bottomDepth = y - Math.max(height - EDGE_HEIGHT, startY);
    const depth = Math.max(bottomDepth, 0) - Math.max(topDepth, 0);
    return MAX_EDGE_VELOCITY * clamp(depth / EDGE_HEIGHT, -1, 1);
  }
}

/**
 * The touch area over the line numbers. It lies above the list rather than in its rows, so that a
 * drag never competes with scrolling and survives the recycling of the row where it began.
 */
export function Gutter({ scroller }: { scroller: ListScroller }): ReactNode {
  const { selection, viewport, panels } = useReaderStores();
  const { metrics, actions } = useRowEnvironment();
  const selector = useMemo(
    () => new GutterSelector(scroller, selection.getState().selectRange),
    [scroller, selection],
  );

  useEffect(() => viewport.subscribe(() => selector.updateSelection()), [selector, viewport]);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('gutter-drag')
      .runOnJS(true)
      .minDistance(DRAG_THRESHOLD)
      .onBegin(({ y }) => selector.beginDrag(y))
      .onStart(({ y }) => {
        pauseHandsFree(panels);
        viewport.getState().clearFocus();
        selector.moveDrag(y);
      })
      .onUpdate(({ y }) => selector.moveDrag(y))
      .onFinalize(() => selector.endDrag());
    const tap = Gesture.Tap()
      .withTestId('gutter-tap')
      .runOnJS(true)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onStart(({ y }) => {
        const row = selector.findRow(y);
        if (row?.kind === 'line') actions.selectLine(row.position);
      });
    return Gesture.Race(drag, tap);
  }, [actions, panels, selector, viewport]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[
          styles.gutter,
          { left: metrics.pageMargin, width: metrics.numberWidth + metrics.barsWidth },
        ]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ gutter: { position: 'absolute', top: 0, bottom: 0 } });
