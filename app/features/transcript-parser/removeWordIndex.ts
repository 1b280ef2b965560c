import { ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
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
/** About one printed page of an index, which is searched for its heading and misread entries. */
const MAX_LEADING_ROW_COUNT = 60;
/** Wider than an index of five columns. It bounds the cost of the patterns. */
const MAX_INDEX_ROW_LENGTH = 250;
/** An unnumbered entry scores 1. Two rows with references can be times on a certificate. */
const MIN_INDEX_SCORE = 3;
/** One line of testimony cancels two entries, so that the index never extends into testimony. */
const TESTIMONY_LINE_PENALTY = 2;
/** An empty line, or a line with references, is weaker evidence of testimony. */
const UNCERTAIN_LINE_PENALTY = 0.5;
/** An entry has a headword and at most a count or a note for each reference. */
const MAX_WORDS_PER_REFERENCE = 2;
/**
 * The search stops after this many lines of testimony from the end of the file: 4 pages, which is
 * enough for a certificate and errata after the index.
 */
const MAX_TRAILING_LINE_COUNT = 100;

export interface WordIndexRemoval {
  rows: Row[];
  /** The row number of the index's last row. */
  lastRowNumber: number;
}

/**
 * Removes the word index at the end of a file, or returns null if there is none. The index is the
 * range of `rows` with the highest score: unnumbered rows of page:line references add to the score,
 * and numbered lines subtract from it.
 */
export async function removeWordIndex(
  rows: readonly Row[],
  yieldIfDue: YieldPoint,
): Promise<WordIndexRemoval | null> {
  const bestRange = { score: 0, startIndex: 0, endIndex: 0 };
  let score = 0;
  let endIndex: number | null = null;
  let testimonyLineCount = 0;

  for (let index = rows.length - 1; index >= 0; index -= 1) {
    if (testimonyLineCount >= MAX_TRAILING_LINE_COUNT) break;
    const row = rows[index] as Row;
    const text = getTextAfterPrefix(row);
    const isEntry = countReferences(text) > 0;
    if (isEntry) endIndex ??= index + 1;
    if (!row.isLine) {
      // Prose lowers `score`, which keeps a certificate before the index out of `bestRange`.
      score = isEntry ? score + 1 : Math.max(0, score - Number(isProse(text)));
      if (score === 0 && isProse(text)) endIndex = null;
    } else if (isEntry || text === '') {
      // The index's entries for numbers can be misread as consecutive lines.
      if (!ENTRY_FOR_NUMBER.test(text)) score = Math.max(0, score - UNCERTAIN_LINE_PENALTY);
    } else {
      score = Math.max(0, score - TESTIMONY_LINE_PENALTY);
      testimonyLineCount += 1;
      if (score === 0) endIndex = null;
    }
    if (score > bestRange.score) Object.assign(bestRange, { score, startIndex: index, endIndex });
    if (index % ROW_BATCH_SIZE === 0) await yieldIfDue();
  }
  if (bestRange.score < MIN_INDEX_SCORE) return null;

  return {
    rows: rows
      .slice(0, findStartIndex(rows, bestRange.startIndex))
      .concat(rows.slice(bestRange.endIndex)),
    lastRowNumber: rows[bestRange.endIndex - 1]?.rowNumber ?? 0,
  };
}

function isProse(text: string): boolean {
  return PROSE.test(text.slice(0, MAX_INDEX_ROW_LENGTH));
}

/** Returns the number of page:line references in `text`, or 0 if it is not an index entry. */
function countReferences(text: string): number {
  if (text.length > MAX_INDEX_ROW_LENGTH) return 0;
  const referenceCount = text.match(REFERENCE)?.length ?? 0;
  if (referenceCount === 0 || (referenceCount === 1 && ERRATA_ENTRY.test(text))) return 0;
  const wordCount = text.match(WORD)?.length ?? 0;
  return wordCount <= referenceCount * MAX_WORDS_PER_REFERENCE ? referenceCount : 0;
}

/** Returns the index of the heading or first entry before `entryIndex`, which can be misread as a line. */
function findStartIndex(rows: readonly Row[], entryIndex: number): number {
  let startIndex = entryIndex;
  const minIndex = Math.max(0, entryIndex - MAX_LEADING_ROW_COUNT);
  for (let index = entryIndex - 1; index >= minIndex; index -= 1) {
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
