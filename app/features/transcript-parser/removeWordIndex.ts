import { ROW_BATCH_SIZE } from './forEachInBatches';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { Row, YieldPoint } from './parserTypes';

// `12:4` or `12/4`, but no time with seconds and no date.
const REFERENCE = /(?<![\d:/])\d{1,5}[:/]\d\d?(?![\d:/])/g;
const WORD = /[A-Za-z]{2,}/g;
const HEADING =
  /^\s*(?:(?:word |key ?word |alphabetical )?index|concordance|[-<[ ]{0,3}[A-Z$#&'][->\] ]{0,3})$/i;
const MAX_INDEX_ROW_LENGTH = 250;
const MIN_INDEX_POINTS = 3;
/** The search stops after this many lines of testimony, counted from the end of the file. */
const MAX_TRAILING_LINE_COUNT = 100;

export interface WordIndexRemoval {
  rows: Row[];
  /** The row number of the index's last row. */
  lastRowNumber: number;
}

/**
 * Removes the word index at the end of a file, or returns null if there is none. The index is the
 * stretch in which unnumbered rows of page:line references most outweigh numbered lines.
 */
export async function removeWordIndex(
  rows: readonly Row[],
  lineRows: ReadonlySet<Row>,
  yieldPoint: YieldPoint,
): Promise<WordIndexRemoval | null> {
  const best = { points: 0, startIndex: 0, endIndex: 0 };
  let points = 0;
  let endIndex = rows.length;
  let testimonyLineCount = 0;

  for (
    let index = rows.length - 1;
    index >= 0 && testimonyLineCount < MAX_TRAILING_LINE_COUNT;
    index -= 1
  ) {
    const row = rows[index] as Row;
    const text = getTextAfterPrefix(row);
    if (!lineRows.has(row)) {
      if (isIndexText(text)) points += 1;
    } else if (text === '' || isIndexText(text)) {
      // The index's entries for numbers can pass for a run of lines.
      points -= 0.5;
    } else {
      points -= 2;
      testimonyLineCount += 1;
    }
    if (points <= 0) {
      points = 0;
      endIndex = index;
    } else if (points > best.points) {
      Object.assign(best, { points, startIndex: index, endIndex });
    }
    if (index % (ROW_BATCH_SIZE / 8) === 0) await yieldPoint();
  }
  if (best.points < MIN_INDEX_POINTS) return null;

  const startIndex = findHeadingIndex(rows, best.startIndex);
  return {
    rows: rows.slice(0, startIndex).concat(rows.slice(best.endIndex)),
    lastRowNumber: rows[best.endIndex - 1]?.rowNumber ?? 0,
  };
}

// An errata sheet cites page:line too, but has several words for each reference.
function isIndexText(text: string): boolean {
  if (text.length > MAX_INDEX_ROW_LENGTH) return false;
  const referenceCount = text.match(REFERENCE)?.length ?? 0;
  return referenceCount > 0 && (text.match(WORD)?.length ?? 0) <= referenceCount * 2;
}

/** Looks a few rows up for the index's heading, which its first entries for numbers can follow. */
function findHeadingIndex(rows: readonly Row[], firstEntryIndex: number): number {
  let headingIndex = firstEntryIndex;
  for (let index = firstEntryIndex - 1; index >= Math.max(0, firstEntryIndex - 3); index -= 1) {
    const row = rows[index] as Row;
    if (row.prefix && getTextAfterPrefix(row) !== '') break;
    if (HEADING.test(row.text)) headingIndex = index;
  }
  return headingIndex;
}
