import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { LayoutContext, PrintedNumber, Row } from './parserTypes';
import { isExplicitForm, readFirstLineNumbers, readPrintedNumbers } from './readMarginRow';
import { getLastLine } from './splitPages';
import { ValueCounter } from './ValueCounter';

export interface PageNumberCandidate extends PrintedNumber {
  /** Numbers with the same style (form and volume prefix) can belong to one series. */
  style: string;
  /** The row is the first or last line of a page, unless this number proves to be a page number. */
  isLineRow: boolean;
  /** An adjacent gap has the preceding or the following number in the same style. */
  isInSequence: boolean;
}

/** For each gap, its numbers in file order. */
export type NumbersByGap = PageNumberCandidate[][];

/**
 * Later copies of an identical row are a footer and are skipped. The first copies are kept, so that
 * a page number that repeats across volumes or excerpts is detected and rejected.
 */
const MAX_REPEAT_COUNT = 4;

/** Returns the numbers in each gap that could be a page number. */
export async function findPageNumberCandidates(
  { pages, gaps, runningRows, usualLineCount }: LayoutContext,
  includeLineRows: boolean,
  yieldIfDue: YieldPoint,
): Promise<NumbersByGap> {
  const candidatesByGap: NumbersByGap = [];
  const keysByGap: Set<string>[] = [];
  const keyCounts = new ValueCounter<string>();
  const repeatCounts = new ValueCounter<string>();
  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldIfDue, (gap, gapIndex) => {
    const candidates: PageNumberCandidate[] = [];
    const keys = new Set<string>();
    function addCandidates(numbers: readonly PrintedNumber[], isLineRow: boolean): void {
      for (const { row, value, form, volumePrefix, isZeroPadded } of numbers) {
        // Many addresses begin with a number, so these forms count only in a row that recurs.
        if ((form === 'rowStart' || form === 'rowMiddle') && !runningRows.has(row)) continue;
        const style = form + volumePrefix;
        const number = { row, value, form, volumePrefix, isZeroPadded };
        candidates.push(Object.assign(number, { style, isLineRow, isInSequence: false }));
        if (!isLineRow) keys.add(`${style} ${value}`);
      }
    }
    // A bare page number that happens to continue the line numbers was classified as an empty line.
    function addEmptyLine(row: Row | undefined): void {
      if (!includeLineRows || !row || row.text.length !== row.prefix?.endOffset) return;
      if (/^\s*\d+$/.test(row.text)) addCandidates(readPrintedNumbers(row), true);
    }
    const previousPage = pages[gapIndex - 1];
    const nextRow = pages[gapIndex]?.[0].row;
    addEmptyLine(previousPage && getLastLine(previousPage).row);
    for (const row of gap) {
      if (repeatCounts.getCount(row.text) >= MAX_REPEAT_COUNT) continue;
      repeatCounts.add(row.text);
      addCandidates(readPrintedNumbers(row), false);
    }
    addEmptyLine(nextRow);
    if (nextRow) addCandidates(readFirstLineNumbers(nextRow), false);
    candidatesByGap.push(candidates);
    keysByGap.push(keys);
    keys.forEach((key) => keyCounts.add(key));
  });

  await forEachInBatches(candidatesByGap, PAGE_BATCH_SIZE, yieldIfDue, (candidates, gapIndex) => {
    const hasNumber = (gapOffset: number, style: string, value: number): boolean =>
      keysByGap[gapIndex + gapOffset]?.has(`${style} ${value}`) ?? false;
    candidatesByGap[gapIndex] = candidates.filter((candidate) => {
      const { style, value } = candidate;
      candidate.isInSequence = hasNumber(-1, style, value - 1) || hasNumber(1, style, value + 1);
      // A footer's suite number is the same on many pages. A page number recurs only in a second
      // volume, where it is in sequence.
      if (!isExplicitForm(candidate.form)) {
        const isRepeated = keyCounts.getCount(`${style} ${value}`) > 1 && !candidate.isInSequence;
        return !isRepeated && !hasNumber(-1, style, value) && !hasNumber(1, style, value);
      }
      if (!candidate.isLineRow) return true;
      // The last of several empty lines is a line, as on pleading paper with 28 of them.
      const rowAbove = pages[gapIndex - 1]?.at(-2)?.row;
      const followsEmptyLine =
        rowAbove?.prefix.line === value - 1 && getTextAfterPrefix(rowAbove) === '';
      if (followsEmptyLine && value > usualLineCount + 1) return false;
      if (candidate.isInSequence) return !hasNumber(0, style, value);
      return (
        value > usualLineCount &&
        !followsEmptyLine &&
        !candidates.some((other) => other.style === style && !other.isLineRow)
      );
    });
  });
  return candidatesByGap;
}
