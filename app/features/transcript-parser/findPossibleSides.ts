import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { isAttachmentText } from './caption/headings';
import type { PageNumberSeries } from './findPageNumberSeries';
import { isSpeech, isSpeechRow } from './findRunningRows';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { LayoutContext, PageLayout, Row } from './parserTypes';
import { isExplicitForm, readPageLabel } from './readMarginRow';
import { getLastLine } from './splitPages';

export type PageNumberSide = 'above' | 'below';

const HEADER_WORDS = /\b(?:(?:re-?)?(?:direct|cross)|examination|voir dire)\b/i;
const FOOTER_WORDS = /\breport(?:ing|ers?)\b|\d{3}[-.]\d{4}\b|www\./i;
const COVER_WORDS = /\b(?:court|plaintiffs?|petitioners?|deposition|before the|volume)\b/i;

/**
 * Returns the side of its page on which each number of `series` stands. The wrong side would shift
 * every citation, so both are returned if the file has evidence for neither or for both.
 */
export async function findPossibleSides(
  series: PageNumberSeries,
  context: LayoutContext,
  yieldIfDue: YieldPoint,
): Promise<PageNumberSide[]> {
  if (series.form === 'joined' || series.form === 'firstLineEnd') return ['above'];
  const findSide = (getBalance: GetBalance): Promise<PageNumberSide | null> =>
    findMajoritySide(series, context, getBalance, yieldIfDue);

  // A form feed is a sheet's edge. A filing stamp is only usually the first row of its sheet.
  const sheetSide = await findSide(compareSheetStarts);
  if (sheetSide && !context.hasFilingStamps) return [sheetSide];
  // `0012` at the margin is the standard ASCII layout, which has no variant with numbers below.
  if (series.form === 'margin' && series.numbersByGap.some(([number]) => number?.isZeroPadded)) {
    return ['above'];
  }

  const endSide = findSideFromFileEnds(series, context);
  const wordSide =
    isExplicitForm(series.form) && series.form !== 'labelled'
      ? null
      : await findSide(compareRowWords);
  const sides = new Set([sheetSide, wordSide, endSide]);
  sides.add(findSideFromPageOne(series, context));
  // An excerpt can start or end at a page number by chance, which makes `endSide` wrong. Spacing is
  // too weak to select a side, but it can contradict `endSide`, and then the user is asked.
  if (endSide && !sheetSide && isCutAtOtherEnd(endSide, context)) {
    sides.add(await findSide(compareSpacing));
  }
  // A wide margin before each number is evidence for `above`. It counts only against an `endSide`
  // of `below`, or for an excerpt whose first page is partial.
  const isMarginRelevant = endSide ? endSide === 'below' && !sheetSide : isCutOnlyAtStart(context);
  if (isMarginRelevant && (await findSide(compareSheetMargins)) === 'above') sides.add('above');
  if (sides.has('above') === sides.has('below')) return ['above', 'below'];
  return [sides.has('above') ? 'above' : 'below'];
}

/**
 * Compares a gap's rows up to and including its number with the rows from there to the next line.
 * The result is positive for `above`, negative for `below` and otherwise 0.
 */
type GetBalance = (rowsUpTo: readonly Row[], rowsAfter: readonly Row[]) => number;

const compareSheetStarts: GetBalance = (rowsUpTo, rowsAfter) => {
  const hasSheetStart = (rows: readonly Row[]): boolean => rows.some((row) => row.startsSheet);
  return Number(hasSheetStart(rowsUpTo)) - Number(hasSheetStart(rowsAfter));
};

const compareRowWords: GetBalance = (rowsUpTo) => {
  const text = rowsUpTo.at(-1)?.text.trim() ?? '';
  return Number(HEADER_WORDS.test(text)) - Number(FOOTER_WORDS.test(text));
};

// The margin between two sheets is usually the longest run of blank rows.
const compareSpacing: GetBalance = (rowsUpTo, rowsAfter) => {
  const getMaxSpacing = (rows: readonly Row[]): number =>
    Math.max(0, ...rows.map(({ blankRowsBefore }) => blankRowsBefore));
  return getMaxSpacing(rowsUpTo) - getMaxSpacing(rowsAfter);
};

// Double spacing alone accounts for a difference of one blank row.
const compareSheetMargins: GetBalance = (rowsUpTo, rowsAfter) =>
  Math.trunc(compareSpacing(rowsUpTo, rowsAfter) / 2);

/** Returns the side that `getBalance` gives for most of the numbers between two pages, or null. */
async function findMajoritySide(
  { numbersByGap }: PageNumberSeries,
  { pages, gaps }: PageLayout,
  getBalance: GetBalance,
  yieldIfDue: YieldPoint,
): Promise<PageNumberSide | null> {
  let balance = 0;
  let numberCount = 0;
  await forEachInBatches(numbersByGap, PAGE_BATCH_SIZE, yieldIfDue, (numbers, gapIndex) => {
    const number = numbers[0];
    const nextRow = pages[gapIndex]?.[0].row;
    if (!number || numbers.length > 1 || !nextRow || gapIndex === 0) return;
    const rows = (gaps[gapIndex] ?? []).concat(nextRow);
    const splitIndex = rows.indexOf(number.row) + 1;
    balance += Math.sign(getBalance(rows.slice(0, splitIndex), rows.slice(splitIndex)));
    numberCount += 1;
  });
  if (Math.abs(balance) <= numberCount / 2) return null;
  return balance > 0 ? 'above' : 'below';
}

/** The file begins with a number and ends with a page (`above`), or the reverse (`below`). */
function findSideFromFileEnds(
  { numbersByGap }: PageNumberSeries,
  context: LayoutContext,
): PageNumberSide | null {
  const { pages, gaps, runningRows, wordIndexEndRowNumber } = context;
  // Pages with roman numerals and attached papers are outside the series.
  const frontGaps = gaps.slice(0, numbersByGap.findIndex(({ length }) => length > 0) + 1);
  let firstGapIndex = frontGaps.flat().filter(isRomanLabel).length;
  while (!numbersByGap[firstGapIndex]?.length && isAttachment(firstGapIndex, context)) {
    firstGapIndex += 1;
  }
  let lastGapIndex = pages.length;
  while (!numbersByGap[lastGapIndex]?.length && isAttachment(lastGapIndex - 1, context)) {
    lastGapIndex -= 1;
  }

  const leadingRow = numbersByGap[firstGapIndex]?.[0]?.row;
  const trailingRow = numbersByGap[lastGapIndex]?.at(-1)?.row;
  const isText = (row: Row): boolean => !runningRows.has(row) && /\w/.test(row.text);
  const firstTextRowNumber = gaps[firstGapIndex]?.find(isText)?.rowNumber ?? Infinity;
  const lastTextRowNumber = gaps[lastGapIndex]?.findLast(isText)?.rowNumber ?? 0;
  const startsWithNumber = !!leadingRow && leadingRow.rowNumber <= firstTextRowNumber;
  const endsWithNumber =
    !!trailingRow && trailingRow.rowNumber >= Math.max(lastTextRowNumber, wordIndexEndRowNumber);
  if (startsWithNumber !== endsWithNumber) return startsWithNumber ? 'above' : 'below';
  // After front matter, `above` gives every page a number, and `below` leaves the last without one.
  return leadingRow && !trailingRow ? 'above' : null;
}

function isRomanLabel(row: Row): boolean {
  return /^[ivx]+$/i.test(readPageLabel(row) ?? '');
}

function isAttachment(pageIndex: number, { pages, gaps, usualLineCount }: LayoutContext): boolean {
  const page = pages[pageIndex];
  if (page?.[0].row.prefix.line !== 1) return false;
  const rows = [...(gaps[pageIndex] ?? []), ...page.map(({ row }) => row)];
  const extraLineCount = getLastLine(page).row.prefix.line - usualLineCount;
  return isAttachmentText(rows.map(getTextAfterPrefix), extraLineCount);
}

/** Returns the side that makes the file's first page page 1, if that page's content agrees. */
function findSideFromPageOne(
  { numbersByGap }: PageNumberSeries,
  context: LayoutContext,
): PageNumberSide | null {
  const { pages, gaps, runningRows } = context;
  const gapIndex = numbersByGap.findIndex(({ length }) => length > 0);
  const firstNumber = numbersByGap[gapIndex]?.[0];
  const texts = (pages[0] ?? []).map(({ row }) => getTextAfterPrefix(row));
  if (gapIndex < 1 || !firstNumber?.isInSequence) return null;
  // No testimony precedes page 1.
  if (gapIndex === 1 && firstNumber.value === 1 && texts.some(isSpeech)) return 'below';
  // Text before the first line could be page 1 itself.
  const hasFrontText = gaps[0]?.some((row) => !runningRows.has(row) && /[a-z]/i.test(row.text));
  if (firstNumber.value !== gapIndex + 1 || hasFrontText || isAttachment(0, context)) return null;
  const isCover = texts.some((text) => COVER_WORDS.test(text)) && !texts.some(isSpeech);
  const isUncut = !isCutAtOtherEnd('above', context) && !isCutAtOtherEnd('below', context);
  return isCover || (isUncut && numbersByGap.at(-1)?.length === 0) ? 'above' : null;
}

/** True if the first page is partial, and the last is a whole page of testimony. */
function isCutOnlyAtStart(context: LayoutContext): boolean {
  const lastPage = context.pages.findLast((_, pageIndex) => !isAttachment(pageIndex, context));
  if (!lastPage?.some(({ row }) => isSpeechRow(row))) return false;
  return isCutAtOtherEnd('below', context) && !isCutAtOtherEnd('above', context);
}

/** True if the file's last page is partial (`side` is `above`), or its first page (`below`). */
function isCutAtOtherEnd(side: PageNumberSide, context: LayoutContext): boolean {
  const { pages } = context;
  const isOwnPage = (_: unknown, pageIndex: number): boolean => !isAttachment(pageIndex, context);
  if (side === 'below') return pages.find(isOwnPage)?.[0].row.prefix.line !== 1;
  const lastPage = pages.findLast(isOwnPage);
  return !!lastPage && getLastLine(lastPage).row.prefix.line < context.usualLineCount;
}
