import { createYieldPoint, forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/progress';
import type { TranscriptLine, TranscriptPage } from '@/data/core/transcriptText';
import { decodeText } from '@/features/transcript-parser/decodeText';
import type { Row } from '@/features/transcript-parser/parserTypes';
import { splitRows, type SplitRowsResult } from '@/features/transcript-parser/splitRows';
import { TranscriptRejectionError } from '@/features/transcript-parser/TranscriptRejectionError';
import { addLegends, type PageRowSpan } from './findLegends';

/** More than the unnumbered rows and title pages that can precede a stored line. */
const MAX_SEARCH_ROW_COUNT = 2000;
/** With its line number, this many characters identify a line among the rows that follow. */
const KEY_LENGTH = 24;

/**
 * Returns the `pages` of a transcript that was stored without legends, with the legends of its
 * original file. Stored lines are matched to rows by their text, so neither the page numbers that
 * the parser would assign today nor a rejection of the file's layout has any effect.
 */
export async function recoverLegends<Page extends TranscriptPage>(
  pages: readonly Page[],
  originalBytes: Uint8Array,
): Promise<Page[]> {
  const yieldIfDue = createYieldPoint();
  let split: SplitRowsResult;
  try {
    split = await splitRows(await decodeText(originalBytes), yieldIfDue);
  } catch (error) {
    // A file that is not text cannot be the source of `pages`, and holds no legends for them.
    if (error instanceof TranscriptRejectionError) return [...pages];
    throw error;
  }

  const { rows, keywordRowIndexes } = split;
  if (keywordRowIndexes.length === 0) return [...pages];

  const spans: PageRowSpan[] = [];
  let rowIndex = -1;
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, (page) => {
    const rowNumbers: number[] = [];
    for (const line of page.lines) {
      const lineRowIndex = findRowIndex(line, rows, rowIndex);
      if (lineRowIndex === null) continue;
      rowIndex = lineRowIndex;
      rowNumbers.push((rows[rowIndex] as Row).rowNumber);
    }
    const [firstRowNumber, lastRowNumber] = [rowNumbers[0], rowNumbers.at(-1)];
    if (firstRowNumber && lastRowNumber) spans.push({ page, firstRowNumber, lastRowNumber });
  });

  const markedPages = await addLegends(spans, split, yieldIfDue);
  const legends = new Map(markedPages.map(({ page, legend }) => [page, legend]));
  return pages.map((page) => {
    const legend = legends.get(page.page);
    return legend ? { ...page, legend } : page;
  });
}

/** Returns the index of the row of `line` that follows `previousIndex`, or null if it has no own row. */
function findRowIndex(
  { line, text }: TranscriptLine,
  rows: readonly Row[],
  previousIndex: number,
): number | null {
  const removeSpaces = (spacedText: string): string => spacedText.replace(/\s+/g, '');
  const key = removeSpaces(text.split('\n', 1)[0] ?? '').slice(0, KEY_LENGTH);
  if (key === '') return null;
  const endIndex = Math.min(rows.length, previousIndex + MAX_SEARCH_ROW_COUNT);
  for (let index = previousIndex + 1; index < endIndex; index += 1) {
    const row = rows[index] as Row;
    if (row.prefix?.line === line && removeSpaces(row.text).includes(key)) return index;
    // Two lines can share a row. The same text on a later page must not be taken for the second.
    const isFirstMiss = index === previousIndex + 1;
    if (isFirstMiss && removeSpaces(rows[previousIndex]?.text ?? '').includes(line + key)) break;
  }
  return null;
}
