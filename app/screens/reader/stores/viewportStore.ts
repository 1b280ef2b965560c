import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import type { DataContext } from '@/data/dataContext';
import { loadRowsBefore, loadRowsFrom, type RowSource } from '@/features/reader/loadRows';
import { getTopRowKey } from '@/features/reader/pageNavigation';
import { getLineKey, type ReaderRow } from '@/features/reader/readerRows';

/**
 * FlashList corrects its estimates for 250 rows at a time. The first batch, and a batch added above
 * the viewport, must stay within that for the visible rows to keep their offsets.
 */
export const BATCH_ROW_COUNT = 150;
const CONTEXT_LINE_COUNT = 2;

/**
 * The consecutive rows that the list holds. A jump starts a new window with its target as the first
 * row, so landing depends on no estimated height. Scrolling extends the window at either end.
 */
export interface RowWindow {
  id: number;
  rows: ReaderRow[];
  hasRowsBefore: boolean;
  hasRowsAfter: boolean;
}

/** Consecutive jumps through search hits or exhibit mentions return to where the first began. */
type JumpSeries = 'search' | 'exhibit';

export interface ReturnPoint {
  key: number;
  position: LinePosition;
  series?: JumpSeries;
}

export interface ViewportState {
  rowWindow: RowWindow;
  /** The first row in view. Its position is the reading position. */
  topRow: ReaderRow;
  /** Null until a new window is measured. */
  bottomRowKey: number | null;
  /** The lines that the last jump led to. */
  focusRange: LineRange | null;
  returnPoint: ReturnPoint | null;

  /** Called for every scroll event, so subscribers can follow the list's movement. */
  setVisibleRows(topRow: ReaderRow, bottomRowKey: number): void;
  /** Starts a new window at the top row, for a change that alters the heights of rows. */
  restartWindow(): void;
  extendForward(): Promise<void>;
  extendBackward(rowCount: number): Promise<void>;
  /** Puts `position` at the top. */
  jumpToPosition(position: LinePosition): Promise<void>;
  /** Brings `range` into view below a little context, and marks it. */
  jumpToRange(range: LineRange, series?: JumpSeries): Promise<void>;
  jumpBack(): Promise<void>;
  clearReturnPoint(): void;
  clearFocus(): void;
}

export interface ViewportStart {
  /** The saved reading position; null starts at the very top, with any cover pages. */
  lastPosition: LinePosition | null;
  /** Lines to show instead of the saved position. */
  range?: LineRange;
}

/** The line that the last jump led to while it is in view, or else the reading position. */
export function getCurrentPosition({
  focusRange,
  topRow,
  bottomRowKey,
}: ViewportState): LinePosition {
  if (!focusRange) return topRow.position;
  const focusKey = getLineKey(focusRange.start);
  const isInView = topRow.key <= focusKey && (bottomRowKey === null || focusKey <= bottomRowKey);
  return isInView ? focusRange.start : topRow.position;
}

type WindowStart = Pick<ViewportState, 'rowWindow' | 'topRow' | 'bottomRowKey'>;

function startWindow(id: number, rows: ReaderRow[], hasRowsAfter: boolean): WindowStart {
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

  return createStore<ViewportState>((set, get) => {
    function getReturnPoint(series?: JumpSeries): ReturnPoint {
      const { returnPoint, topRow } = get();
      if (series && returnPoint?.series === series) return returnPoint;
      return { key: topRow.key, position: topRow.position, series };
    }

    async function jumpToKey(key: number, changes: Partial<ViewportState>): Promise<void> {
      const jumpId = ++lastJumpId;
      const { rows, hasMore } = await loadRowsFrom(data, source, key, BATCH_ROW_COUNT);
      if (jumpId !== lastJumpId) return;
      set({ ...startWindow(get().rowWindow.id + 1, rows, hasMore), ...changes });
    }

    return {
      ...startWindow(0, initialBatch.rows, initialBatch.hasMore),
      focusRange: initialRange ?? null,
      returnPoint: initialRange && savedPoint?.key !== initialKey ? savedPoint : null,

      setVisibleRows: (topRow, bottomRowKey) => set({ topRow, bottomRowKey }),

      restartWindow() {
        const { rowWindow, topRow } = get();
        const rows = rowWindow.rows.filter((row) => row.key >= topRow.key);
        const hasRowsAfter = rowWindow.hasRowsAfter || rows.length > BATCH_ROW_COUNT;
        set(startWindow(rowWindow.id + 1, rows.slice(0, BATCH_ROW_COUNT), hasRowsAfter));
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
          returnPoint: getReturnPoint(),
        }),

      async jumpToRange(range, series) {
        const { topRow, bottomRowKey, focusRange } = get();
        // A window that is not measured yet shows the range at which it was started.
        const isInView =
          bottomRowKey === null
            ? isEqual(range, focusRange)
            : topRow.key < getLineKey(range.start) && getLineKey(range.end) < bottomRowKey;
        if (isInView) {
          lastJumpId += 1;
          set({ focusRange: range });
          return;
        }
        await jumpToKey(getTopRowKey(numbering, range.start, CONTEXT_LINE_COUNT), {
          focusRange: range,
          returnPoint: getReturnPoint(series),
        });
      },

      async jumpBack() {
        const { returnPoint } = get();
        if (returnPoint) await jumpToKey(returnPoint.key, { focusRange: null, returnPoint: null });
      },

      clearReturnPoint: () => set({ returnPoint: null }),
      clearFocus: () => set({ focusRange: null }),
    };
  });
}
