import { ROW_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { Row } from './parserTypes';

// `12:4` or `12/4`, but no time with seconds and no date.
const REFERENCE = /(?<![\d:/])\d{1,5}[:/]\d\d?(?![\d:/])/g;
const WORD = /[A-Za-z]{2,}/g;
const HEADING =
  /^\s*(?:(?:word |key ?word |alphabetical )?index|concordance|[-<[ ]{0,3}[A-Z$#&'][->\] ]{0,3})$/i;
const ENTRY_FOR_NUMBER = /^[\s\d:/,;()[\]]+(?:$|\s\s)/;
// `12:4  red  read`
const ERRATA_ENTRY = /^\s*\d+[:/]\d+\s+[^\d\s]/;
const PROSE = /\b[a-z]+,? [a-z]+,? [a-z]+/i;
const MAX_LEADING_ROW_COUNT = 60;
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
  yieldIfDue: YieldPoint,
): Promise<WordIndexRemoval | null> {
  const best = { points: 0, startIndex: 0, endIndex: 0 };
  let points = 0;
  let endIndex: number | null = null;
  let testimonyLineCount = 0;

  for (
    let index = rows.length - 1;
    index >= 0 && testimonyLineCount < MAX_TRAILING_LINE_COUNT;
    index -= 1
  ) {
    const row = rows[index] as Row;
    const text = getTextAfterPrefix(row);
    const isEntry = countReferences(text) > 0;
    if (isEntry) endIndex ??= index + 1;
    if (!row.isLine) {
      // A certificate between the testimony and the index is no part of it.
      points = isEntry ? points + 1 : Math.max(0, points - Number(isProse(text)));
      if (points === 0 && isProse(text)) endIndex = null;
    } else if (isEntry || text === '') {
      // The index's entries for numbers can pass for a run of lines.
      if (!ENTRY_FOR_NUMBER.test(text)) points = Math.max(0, points - 0.5);
    } else {
      points = Math.max(0, points - 2);
      testimonyLineCount += 1;
      if (points === 0) endIndex = null;
    }
    if (points > best.points) Object.assign(best, { points, startIndex: index, endIndex });
    if (index % ROW_BATCH_SIZE === 0) await yieldIfDue();
  }
  if (best.points < MIN_INDEX_POINTS) return null;

  return {
    rows: rows.slice(0, findStartIndex(rows, best.startIndex)).concat(rows.slice(best.endIndex)),
    lastRowNumber: rows[best.endIndex - 1]?.rowNumber ?? 0,
  };
}

function isProse(text: string): boolean {
  return PROSE.test(text.slice(0, MAX_INDEX_ROW_LENGTH));
}

/** Returns 0 for text that is no index entry. An entry has few words for each reference. */
function countReferences(text: string): number {
  if (text.length > MAX_INDEX_ROW_LENGTH) return 0;
  const referenceCount = text.match(REFERENCE)?.length ?? 0;
  if (referenceCount === 1 && ERRATA_ENTRY.test(text)) return 0;
  return referenceCount > 0 && (text.match(WORD)?.length ?? 0) <= referenceCount * 2
    ? referenceCount
    : 0;
}

/** Moves the start up over the index's heading and its first entries, which can pass for lines. */
function findStartIndex(rows: readonly Row[], entryIndex: number): number {
  let startIndex = entryIndex;
  for (
    let index = entryIndex - 1;
    index >= Math.max(0, entryIndex - MAX_LEADING_ROW_COUNT);
    index -= 1
  ) {
    const row = rows[index] as Row;
    const text = getTextAfterPrefix(row);
    const referenceCount = countReferences(text);
    if (HEADING.test(row.text)) {
      startIndex = index;
    } else if (referenceCount > 1 || (referenceCount === 1 && ENTRY_FOR_NUMBER.test(text))) {
      // `24  between 10:30 and 10:45` after line 23 is testimony.
      if (!row.prefix || rows[index - 1]?.prefix?.line !== row.prefix.line - 1) startIndex = index;
    } else if (text !== '') {
      break;
    }
  }
  return startIndex;
}
