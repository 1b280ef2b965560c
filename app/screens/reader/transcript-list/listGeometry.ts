import type { FlashListRef } from '@shopify/flash-list';
import type { ReaderRow } from '@/features/reader/readerRows';

export type RowList = FlashListRef<ReaderRow>;

/** The rows that the list's layouts belong to. The store's rows can be one render ahead. */
export function getRows(list: RowList): readonly ReaderRow[] {
  return list.props.data ?? [];
}

/** Returns the index of the row with `key`, or -1. */
export function findKeyIndex(list: RowList, key: number): number {
  return getRows(list).findIndex((row) => row.key === key);
}

export function getRowTop(list: RowList, index: number): number {
  return list.getLayout(index)?.y ?? Infinity;
}

export function getRowBottom(list: RowList, index: number): number {
  return getRowTop(list, index) + (list.getLayout(index)?.height ?? 0);
}

/**
 * Returns the index of the row at `contentY`, or of the nearest row. It searches outwards from the
 * viewport, because the offsets of distant rows are estimates and need not be in order.
 */
export function findRowIndex(list: RowList, contentY: number): number {
  const lastIndex = getRows(list).length - 1;
  let index = Math.max(0, list.getFirstVisibleIndex());
  while (index > 0 && getRowTop(list, index) > contentY) index -= 1;
  while (index < lastIndex && getRowTop(list, index + 1) <= contentY) index += 1;
  return index;
}

/** Returns the average height of the lines in view, with wrapped lines and page headers. */
export function measureLineDistance(list: RowList, scrollOffset: number): number {
  const firstIndex = findRowIndex(list, scrollOffset);
  const lastIndex = findRowIndex(list, scrollOffset + list.getWindowSize().height);
  const rows = getRows(list).slice(firstIndex, lastIndex + 1);
  const lineCount = rows.filter((row) => row.kind !== 'band').length;
  return (getRowBottom(list, lastIndex) - getRowTop(list, firstIndex)) / Math.max(1, lineCount);
}
