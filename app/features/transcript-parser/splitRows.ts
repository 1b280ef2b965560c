import type { YieldPoint } from '@/data/core/progress';
import { LEGEND_KEYWORD_PARTS } from './legends/readLegend';
import { parseLinePrefix } from './parseLinePrefix';
import type { Row } from './parserTypes';
import { TranscriptRejectionError } from './TranscriptRejectionError';

/** Enough for a whole page that a word processor merged into one row. */
const MAX_ROW_LENGTH = 2000;
/** More than the rows of a real transcript of the largest accepted size. It bounds memory use. */
const MAX_ROW_COUNT = 1_000_000;
/** Allows for triple spacing. */
const MAX_ROW_COUNT_WITH_BLANKS = 3 * MAX_ROW_COUNT;
/** About 300 rows are split between two yields. It must exceed MAX_ROW_LENGTH. */
const CHUNK_LENGTH = 16_384;

const PLAIN_TEXT = /^[ -~\t\n\f]*$/;
const UNICODE_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;
// Some programs write a middle dot for every other space: `·1· · · ·Q.· Yes?`
const DOTTED_LINE_NUMBER = /\d· ·/;
// A terminal's (`ESC[1;32m`), a PCL printer's (`ESC(s0p10H`), or one of a single character (`ESC E`).
const ESCAPE_SEQUENCE = /\x1b(?:\[[\d;:?]{0,40}[@-~]|[!-/][a-z\d.+-]{0,40}[@-Z]|[=>@-Z])/g;
// Ctrl-Z, other control characters, zero-width spaces, direction marks and byte-order marks.
const INVISIBLE_CHARACTER =
  /[\x01-\x08\x0b\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// `Case 2:19-cv-00123 Document 329 Filed 10/09/20 Page 79 of 156 PageID #: 18462`. The number that
// follows `PageID` can wrap onto the next row.
// A bankruptcy court's stamp continues with `Main Document  Page 79 of 156`.
const FILING_STAMP =
  /^\s*(?:(?:(?:USCA\d* )?Case\b|\d\d-\d{4,5}\b).{0,60}?\b(?:Doc|Filed|ECF|Dkt|Entry|ID).{0,120}?|(?:Main )?Document +)\b(?:Page|Pg):? {0,3}\d+ {1,3}of {1,3}\d+(?: +Page ?ID\b[ #:.]{0,4}\d*)?/i;
const WRAPPED_PAGE_ID = /^\s*(?:(?:Page ?)?ID ?)?#: ?\d+$/i;
const BARE_NUMBER = /^\s*\d+$/;

export interface SplitRowsResult {
  rows: Row[];
  /** The indexes in `rows` of those that can hold a confidentiality legend. */
  keywordRowIndexes: number[];
  hasFilingStamps: boolean;
}

/** Returns the non-blank rows, classified by their prefix, without control characters and filing stamps. */
export async function splitRows(text: string, yieldIfDue: YieldPoint): Promise<SplitRowsResult> {
  const rows: Row[] = [];
  const keywordRowIndexes: number[] = [];
  let hasFilingStamps = false;
  let rowNumber = 0;
  let blankRowsBefore = 0;
  let startsSheet = false;
  let wrappedStampPattern: RegExp | null = null;

  function addRow(rawText: string): void {
    let rowText = rawText.trimEnd();
    if (rowText === '') {
      blankRowsBefore += 1;
      return;
    }
    if (rowText.length > MAX_ROW_LENGTH) {
      throw new TranscriptRejectionError(
        'notTranscript',
        `Row ${rowNumber} has ${rowText.length} characters, more than ${MAX_ROW_LENGTH}`,
      );
    }
    if (wrappedStampPattern) {
      const isWrappedStamp = wrappedStampPattern.test(rowText);
      wrappedStampPattern = null;
      if (isWrappedStamp) return;
    }

    const prefix = parseLinePrefix(rowText);
    const stamp = prefix || !rowText.includes(' of ') ? null : FILING_STAMP.exec(rowText);
    if (stamp) {
      hasFilingStamps = true;
      startsSheet = true;
      wrappedStampPattern = /#:?\s*$/.test(stamp[0]) ? BARE_NUMBER : WRAPPED_PAGE_ID;
      // The printed page number can share the stamp's row.
      rowText = ' '.repeat(stamp[0].length) + rowText.slice(stamp[0].length);
      if (!/^ +(?:Page )?\d+$/i.test(rowText)) return;
    }
    rows.push({ text: rowText, rowNumber, blankRowsBefore, startsSheet, prefix, isLine: false });
    blankRowsBefore = 0;
    startsSheet = false;
  }

  for (let offset = 0; offset < text.length;) {
    const chunk = getChunk(text, offset);
    offset += chunk.length;
    const rawRows = normalizeCharacters(chunk).split('\n');
    if (offset < text.length) rawRows.pop();
    const firstRowIndex = rows.length;
    const hasFormFeed = chunk.includes('\f');
    for (let index = 0; index < rawRows.length; index += 1) {
      const rawRow = rawRows[index] as string;
      rowNumber += 1;
      if (rawRow === '') {
        blankRowsBefore += 1;
        continue;
      }
      if (!hasFormFeed || !rawRow.includes('\f')) {
        addRow(rawRow);
        continue;
      }
      rawRow.split('\f').forEach((part, partIndex) => {
        startsSheet ||= partIndex > 0;
        if (part !== '') addRow(part);
      });
    }
    const keywords = LEGEND_KEYWORD_PARTS.filter((part) => chunk.includes(part));
    for (let index = firstRowIndex; keywords.length > 0 && index < rows.length; index += 1) {
      const { text: rowText } = rows[index] as Row;
      if (keywords.some((part) => rowText.includes(part))) keywordRowIndexes.push(index);
    }
    assertRowCount(rows.length, rowNumber);
    await yieldIfDue();
  }
  return { rows, keywordRowIndexes, hasFilingStamps };
}

/** Returns the whole rows that start at `offset` and fit in a chunk. */
function getChunk(text: string, offset: number): string {
  const candidate = text.slice(offset, offset + CHUNK_LENGTH);
  if (offset + candidate.length === text.length) return candidate;
  // A CR at the very end could be the first half of a CRLF.
  const lastBreakIndex = Math.max(
    candidate.lastIndexOf('\n'),
    candidate.lastIndexOf('\r', candidate.length - 2),
  );
  if (lastBreakIndex >= 0) return candidate.slice(0, lastBreakIndex + 1);
  throw new TranscriptRejectionError(
    'notTranscript',
    `No row break within ${CHUNK_LENGTH} characters of offset ${offset}`,
  );
}

function normalizeCharacters(chunk: string): string {
  const text = chunk.includes('\r') ? chunk.replace(/\r\n?/g, '\n') : chunk;
  if (PLAIN_TEXT.test(text)) return text;
  if (text.includes('\ufffd')) {
    throw new TranscriptRejectionError(
      'damagedCharacters',
      `chunk contains U+FFFD at offset ${text.indexOf('\ufffd')}`,
    );
  }
  const spacedText = DOTTED_LINE_NUMBER.test(text) ? text.replaceAll('·', ' ') : text;
  return spacedText
    .replace(UNICODE_SPACE, ' ')
    .replace(ESCAPE_SEQUENCE, '')
    .replace(INVISIBLE_CHARACTER, '');
}

function assertRowCount(nonBlankCount: number, totalCount: number): void {
  if (nonBlankCount <= MAX_ROW_COUNT && totalCount <= MAX_ROW_COUNT_WITH_BLANKS) return;
  throw new TranscriptRejectionError(
    'tooLong',
    `Too many rows: totalCount ${totalCount}, nonBlankCount ${nonBlankCount}`,
  );
}
