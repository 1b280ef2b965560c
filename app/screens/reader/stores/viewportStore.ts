import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import { compareLinePositions, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import type { DataContext } from '@/data/dataContext';
import { loadRowsBefore, loadRowsFrom, type RowSource } from '@/features/reader/loadRows';
import { countLinesInRange, getTopRowKey } from '@/features/reader/pageNavigation';
import { getLineKey, type ReaderRow } from '@/features/reader/readerRows';

/**
 * FlashList corrects its estimates for 250 rows at a time. The first batch, and a batch added above
 * the viewport, must stay within that for the visible rows to keep their offsets.
 */
export const BATCH_ROW_COUNT = 150;
/** The lines shown above a jump's range, which usually hold the question of an answer. */
const CONTEXT_LINE_COUNT = 2;
/** After a jump, scrolling forward by more lines than a page holds counts as resumed reading. */
const RESUME_LINE_COUNT = 30;

/**
 * The consecutive rows that the list holds. A jump starts a new window with its target as the first
 * row, so the target's offset depends on no estimated height. Scrolling extends the window at either end.
 */
export interface RowWindow {
  id: number;
  rows: ReaderRow[];
  hasRowsBefore: boolean;
  hasRowsAfter: boolean;
}

/** Where reading stopped before a jump. */
export interface ReturnPoint {
  key: number;
  position: LinePosition;
}

export type ViewportSnapshot = Pick<ViewportState, 'topRow' | 'returnPoint' | 'isTemporaryJump'>;

export interface ViewportState {
  rowWindow: RowWindow;
  /** The first row in view. */
  topRow: ReaderRow;
  /** Null until a new window is measured. */
  bottomRowKey: number | null;
  /** The lines that the last jump led to. */
  focusRange: LineRange | null;
  /** A jump away from the reading position sets it to that position. Resumed reading clears it. */
  returnPoint: ReturnPoint | null;
  /**
   * True from a jump to a range until reading resumes. Meanwhile the reading position is
   * `returnPoint`; otherwise it is `topRow`.
   */
  isTemporaryJump: boolean;

  /** Called for every scroll event, so subscribers can follow the list's movement. */
  setVisibleRows(topRow: ReaderRow, bottomRowKey: number): void;
  /** Starts a new window at the top row, for a change that alters the heights of rows. */
  restartWindow(): void;
  extendForward(): Promise<void>;
  extendBackward(rowCount: number): Promise<void>;
  /** Puts `position` at the top, as the new reading position. */
  jumpToPosition(position: LinePosition): Promise<void>;
  /**
   * Brings `range` into view below a little context, and marks it. `isCovered` moves the list even
   * if the range is in view, for a pane that is about to open over it.
   */
  jumpToRange(range: LineRange, options?: { isCovered: boolean }): Promise<void>;
  jumpBack(): Promise<void>;
  restoreSnapshot(snapshot: ViewportSnapshot): Promise<void>;
  /** Makes the top row the reading position. */
  clearReturnPoint(): void;
  clearFocus(): void;
}

export interface ViewportStart {
  /** The saved reading position; null starts at the very top, with any cover pages. */
  lastPosition: LinePosition | null;
  /** Lines to show instead of the saved position. */
  range?: LineRange;
}

export function isLineInView(
  { topRow, bottomRowKey }: ViewportState,
  position: LinePosition,
): boolean {
  const key = getLineKey(position);
  return topRow.key <= key && (bottomRowKey === null || key <= bottomRowKey);
}

/** The line that the last jump led to while it is in view, or else the top line. */
export function getCurrentPosition(state: ViewportState): LinePosition {
  const { focusRange, topRow } = state;
  return focusRange && isLineInView(state, focusRange.start) ? focusRange.start : topRow.position;
}

type WindowStart = Pick<ViewportState, 'rowWindow' | 'topRow' | 'bottomRowKey'>;

function createWindowStart(id: number, rows: ReaderRow[], hasRowsAfter: boolean): WindowStart {
  const [topRow] = rows;
  if (!topRow) throw new Error(`Cannot start row window ${id}: rows is empty`);
  const rowWindow = { id, rows, hasRowsBefore: true, hasRowsAfter };
  return { rowWindow, topRow, bottomRowKey: null };
}

/** Loads the first window and returns the store of what the Reader shows. */
export async function createViewportStore(
  data: DataContext,
  source: RowSource,
  { lastPosition, range: initialRange }: ViewportStart,
): Promise<StoreApi<ViewportState>> {
  const { numbering } = source;
  const savedPoint = lastPosition && {
    key: getTopRowKey(numbering, lastPosition),
    position: lastPosition,
  };
  const initialKey = initialRange
    ? getTopRowKey(numbering, initialRange.start, CONTEXT_LINE_COUNT)
    : (savedPoint?.key ?? 0);
  const initialBatch = await loadRowsFrom(data, source, initialKey, BATCH_ROW_COUNT);
  let lastJumpId = 0;
  /** The earliest top line since the last jump, from which RESUME_LINE_COUNT is counted. */
  let earliestPosition = initialBatch.rows[0]?.position;

  return createStore<ViewportState>((set, get) => {
    function getReadingPoint(): ReturnPoint | null {
      const { isTemporaryJump, returnPoint, topRow } = get();
      return isTemporaryJump ? returnPoint : { key: topRow.key, position: topRow.position };
    }

    function hasResumedReading(position: LinePosition): boolean {
      if (!earliestPosition || compareLinePositions(position, earliestPosition) < 0) {
        earliestPosition = position;
      }
      const scrolledRange = { start: earliestPosition, end: position };
      return countLinesInRange(numbering, scrolledRange) > RESUME_LINE_COUNT;
    }

    async function jumpToKey(key: number, changes: Partial<ViewportState>): Promise<void> {
      const jumpId = ++lastJumpId;
      const { rows, hasMore } = await loadRowsFrom(data, source, key, BATCH_ROW_COUNT);
      if (jumpId !== lastJumpId) return;
      earliestPosition = rows[0]?.position;
      set({ ...createWindowStart(get().rowWindow.id + 1, rows, hasMore), ...changes });
      const { returnPoint, clearReturnPoint } = get();
      if (returnPoint && isEqual(returnPoint.position, earliestPosition)) clearReturnPoint();
    }

    return {
      ...createWindowStart(0, initialBatch.rows, initialBatch.hasMore),
      focusRange: initialRange ?? null,
      returnPoint: initialRange && savedPoint?.key !== initialKey ? savedPoint : null,
      isTemporaryJump: initialRange !== undefined && savedPoint?.key !== initialKey,

      setVisibleRows(topRow, bottomRowKey) {
        set({ topRow, bottomRowKey });
        const { returnPoint, isTemporaryJump, clearReturnPoint } = get();
        if ((returnPoint || isTemporaryJump) && hasResumedReading(topRow.position))
          clearReturnPoint();
      },

      restartWindow() {
        const { rowWindow, topRow } = get();
        const rows = rowWindow.rows.filter((row) => row.key >= topRow.key);
        const hasRowsAfter = rowWindow.hasRowsAfter || rows.length > BATCH_ROW_COUNT;
        set(createWindowStart(rowWindow.id + 1, rows.slice(0, BATCH_ROW_COUNT), hasRowsAfter));
      },

      async extendForward() {
        const lastRow = get().rowWindow.rows.at(-1);
        if (!lastRow || !get().rowWindow.hasRowsAfter) return;
        const batch = await loadRowsFrom(data, source, lastRow.key + 1, BATCH_ROW_COUNT);
        const { rowWindow } = get();
        if (rowWindow.rows.at(-1) !== lastRow) return;
        const rows = rowWindow.rows.concat(batch.rows);
        set({ rowWindow: { ...rowWindow, rows, hasRowsAfter: batch.hasMore } });
      },

      async extendBackward(rowCount) {
        const [firstRow] = get().rowWindow.rows;
        if (!firstRow || !get().rowWindow.hasRowsBefore) return;
        const batch = await loadRowsBefore(data, source, firstRow.key, rowCount);
        const { rowWindow } = get();
        if (rowWindow.rows[0] !== firstRow) return;
        const rows = batch.rows.concat(rowWindow.rows);
        set({ rowWindow: { ...rowWindow, rows, hasRowsBefore: batch.hasMore } });
      },

      jumpToPosition: (position) =>
        jumpToKey(getTopRowKey(numbering, position), {
          focusRange: null,
          returnPoint: getReadingPoint(),
          isTemporaryJump: false,
        }),

      async jumpToRange(range, options) {
        const { topRow, bottomRowKey, focusRange } = get();
        // A window that is not measured yet shows the range at which it was started.
        const isInView =
          bottomRowKey === null
            ? isEqual(range, focusRange)
            : topRow.key < getLineKey(range.start) && getLineKey(range.end) < bottomRowKey;
        if (isInView && !options?.isCovered) {
          lastJumpId += 1;
          set({ focusRange: range });
          return;
        }
        await jumpToKey(getTopRowKey(numbering, range.start, CONTEXT_LINE_COUNT), {
          focusRange: range,
          returnPoint: getReadingPoint(),
          isTemporaryJump: true,
        });
      },

      async jumpBack() {
        const { returnPoint } = get();
        if (returnPoint)
          await jumpToKey(returnPoint.key, {
            focusRange: null,
            returnPoint: null,
            isTemporaryJump: false,
          });
      },

      restoreSnapshot: ({ topRow, returnPoint, isTemporaryJump }) =>
        jumpToKey(topRow.key, { focusRange: null, returnPoint, isTemporaryJump }),

      clearReturnPoint: () => set({ returnPoint: null, isTemporaryJump: false }),
      clearFocus: () => set({ focusRange: null }),
    };
  });
}
