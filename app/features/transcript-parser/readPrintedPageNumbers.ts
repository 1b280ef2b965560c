import { compact } from 'es-toolkit';
import { collapseWhitespace } from '@/data/core/names';
import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import type { PageNumberCandidate } from './findPageNumberCandidates';
import { findPageNumberSeries, type PageNumberSeries } from './findPageNumberSeries';
import { findPossibleSides, type PageNumberSide } from './findPossibleSides';
import { isSpeech } from './findRunningRows';
import { getTextAfterPrefix } from './parseLinePrefix';
import { AmbiguousReadingError } from './parseResult';
import type { LayoutContext, PageNumberForm, PageRows, Row } from './parserTypes';
import { readPageLabel } from './readMarginRow';

/** One reading of the file's page numbers. */
export interface PrintedPageNumbers {
  id: string;
  form: PageNumberForm;
  side: PageNumberSide;
  /** For each page, its printed number, or null if it has none. */
  numbers: (PageNumberCandidate | null)[];
  /** By page index, what a page prints in place of a number, such as `ii` or `45A`. */
  labels: Map<number, string>;
  /** The rows of all page numbers and labels, also those of pages without numbered lines. */
  rows: Set<Row>;
}

/** A header or footer can put this many other rows between a page number and its page. */
const MAX_ROWS_BETWEEN = 2;
/**
 * The user identifies a reading by a sample line. A shorter one, such as `A. Yes, that's correct.`,
 * can occur at both citations.
 */
const MIN_SAMPLE_LENGTH = 30;
// A text editor prints `doe.txt  Page 1` on its own sheets, and a production stamps `Acme 12`. A
// reporter's header has several words, or a wide gap before the number.
const POSSIBLE_STAMP =
  /\w\.(?:txt|asc|docx?|pdf|rtf)\b|^(?!(?:pa?ge?|p|tr|rt|proceedings|colloquy)\b)[a-z][\w.&'-]*(?: no\.| ?#)? \d+$/i;

/** Returns the readings that fit the file and differ in a citation: none if it prints no numbers. */
export async function readPrintedPageNumbers(
  context: LayoutContext,
  includeLineRows: boolean,
  yieldIfDue: YieldPoint,
): Promise<PrintedPageNumbers[]> {
  const allSeries = await findPageNumberSeries(context, includeLineRows, yieldIfDue);
  const readings: PrintedPageNumbers[] = [];
  for (const [seriesIndex, series] of allSeries.entries()) {
    for (const side of await findPossibleSides(series, context, yieldIfDue)) {
      const id = `${side}-${seriesIndex}`;
      const reading = { id, ...(await attachNumbers(series, side, context, yieldIfDue)) };
      if (!reading.numbers.some(Boolean)) continue;
      // A page can print its number both above and below.
      const duplicate = readings.find((other) => hasSameNumbers(other, reading));
      if (duplicate) reading.rows.forEach((row) => duplicate.rows.add(row));
      else readings.push(reading);
    }
  }
  // A possible stamp is offered as a reading only together with another series.
  if (readings.every(isPossibleStamp)) return [];
  return readings.flatMap((reading) => compact([reading, readAsVolumeAndPage(reading)]));
}

function isPossibleStamp({ numbers }: PrintedPageNumbers): boolean {
  return numbers.every((number) => !number || POSSIBLE_STAMP.test(number.row.text.trimStart()));
}

/** `2.201` can be page 2201 or page 201 of volume 2, unless the numbers pass a multiple of 1,000. */
function readAsVolumeAndPage(reading: PrintedPageNumbers): PrintedPageNumbers | null {
  const volume = Math.floor((reading.numbers.find(Boolean)?.value ?? 0) / 1000);
  const getPage = ({ value }: PageNumberCandidate): number => value - volume * 1000;
  const hasVolume = (number: PageNumberCandidate): boolean =>
    getPage(number) > 0 &&
    number.row.text.includes(`${volume}.${String(getPage(number)).padStart(3, '0')}`);
  if (volume === 0 || !reading.numbers.every((number) => !number || hasVolume(number))) return null;
  const numbers = reading.numbers.map((number) => number && { ...number, value: getPage(number) });
  return { ...reading, id: `${reading.id}-volume`, numbers };
}

/** Returns the only reading or the one with `readingId`. Throws an AmbiguousReadingError otherwise. */
export function selectReading(
  readings: readonly PrintedPageNumbers[],
  readingId: string | undefined,
  pages: readonly PageRows[],
): PrintedPageNumbers | null {
  const selectedReading =
    readings.length > 1 ? readings.find(({ id }) => id === readingId) : readings[0];
  if (selectedReading || readings.length === 0) return selectedReading ?? null;

  const getPage = ({ numbers }: PrintedPageNumbers, pageIndex: number): number | undefined =>
    numbers[pageIndex]?.value ??
    (numbers[pageIndex - 1] ? (numbers[pageIndex - 1]?.value ?? 0) + 1 : undefined);
  const differingIndexes = [...pages.keys()].filter((pageIndex) => {
    const values = new Set(readings.map((reading) => getPage(reading, pageIndex)));
    return values.size > 1 && !values.has(undefined);
  });
  const printedIndexes = differingIndexes.filter((pageIndex) =>
    readings.every(({ numbers }) => numbers[pageIndex]),
  );
  // Adding 1 to the previous number is wrong after omitted pages. It is needed only if a single
  // number stands between two pages, so that no page has a number in every reading.
  const pageIndexes = printedIndexes.length > 0 ? printedIndexes : differingIndexes;
  const findLine = (pageIndex: number, isMatch: (text: string) => boolean): Row | undefined =>
    pages[pageIndex]?.find(({ row }) => isMatch(getTextAfterPrefix(row)))?.row;
  const isLong = (text: string): boolean => collapseWhitespace(text).length >= MIN_SAMPLE_LENGTH;
  const isSample = (text: string): boolean => isLong(text) && isSpeech(text);
  const pageIndex = pageIndexes.find((index) => findLine(index, isSample)) ?? pageIndexes[0] ?? 0;
  const row =
    findLine(pageIndex, isSample) ??
    findLine(pageIndex, isLong) ??
    findLine(pageIndex, (text) => /\w/.test(text));
  throw new AmbiguousReadingError(
    row ? collapseWhitespace(getTextAfterPrefix(row)) : '',
    readings.map((reading) => ({
      id: reading.id,
      page: getPage(reading, pageIndex) ?? reading.numbers.find(Boolean)?.value ?? 0,
      line: row?.prefix?.line ?? 1,
    })),
  );
}

function hasSameNumbers(first: PrintedPageNumbers, second: PrintedPageNumbers): boolean {
  const matches = first.numbers.flatMap((number, pageIndex) => {
    const other = second.numbers[pageIndex];
    return number && other ? [number.value === other.value] : [];
  });
  return matches.length > 0 && matches.every(Boolean);
}

/** Gives each page the nearest number or label on its `side`. */
async function attachNumbers(
  { form, numbersByGap }: PageNumberSeries,
  side: PageNumberSide,
  { pages, gaps, runningRows }: LayoutContext,
  yieldIfDue: YieldPoint,
): Promise<Omit<PrintedPageNumbers, 'id'>> {
  const numbers: (PageNumberCandidate | null)[] = [];
  const labels = new Map<number, string>();
  const rows = new Set<Row>();
  const isAbove = side === 'above';
  await forEachInBatches(numbersByGap, PAGE_BATCH_SIZE, yieldIfDue, (gapNumbers, gapIndex) => {
    for (const number of gapNumbers) rows.add(number.row);
    const pageIndex = isAbove ? gapIndex : gapIndex - 1;
    if (!pages[pageIndex]) return;
    const nearest = gapNumbers.at(isAbove ? -1 : 0);
    const oppositeNumber = numbersByGap[isAbove ? gapIndex + 1 : gapIndex - 1]?.at(
      isAbove ? 0 : -1,
    );
    const rowsBetween = (gaps[gapIndex] ?? []).filter(
      (row) =>
        !runningRows.has(row) &&
        (!nearest || (row.rowNumber - nearest.row.rowNumber) * (isAbove ? 1 : -1) > 0),
    );
    if (nearest && rowsBetween.length <= MAX_ROWS_BETWEEN) {
      numbers.push(nearest);
      return;
    }
    const labelRow = (isAbove ? rowsBetween.reverse() : rowsBetween)
      .slice(0, MAX_ROWS_BETWEEN + 1)
      .find(readPageLabel);
    // With more than MAX_ROWS_BETWEEN rows, the number can belong to a page without line numbers.
    // It is used only if it is consecutive with the number on the page's other side.
    const isOwnNumber =
      nearest &&
      oppositeNumber &&
      !labelRow &&
      Math.abs(oppositeNumber.value - nearest.value) === 1;
    numbers.push(isOwnNumber ? nearest : null);
    if (!labelRow) return;
    labels.set(pageIndex, readPageLabel(labelRow) ?? '');
    rows.add(labelRow);
  });
  return { form, side, numbers, labels, rows };
}
