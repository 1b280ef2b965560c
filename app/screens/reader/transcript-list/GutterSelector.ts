import { clamp } from 'es-toolkit';
import { createLineRange, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import type { ReaderRow } from '@/features/reader/readerRows';
import { findRowIndex, getRows } from './listGeometry';
import type { ListScroller } from './useListScroller';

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
export class GutterSelector {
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
