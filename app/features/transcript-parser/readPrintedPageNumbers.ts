import { forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import { decidePageNumberSide, type PageNumberSide } from './decidePageNumberSide';
import {
  findPageNumberCandidates,
  isExplicitForm,
  type PageNumberCandidate,
  type PageNumberForm,
} from './findPageNumberCandidates';
import type { PageLayout, Row } from './parserTypes';
import { isPlausibleAlone, selectPageNumberForm } from './selectPageNumberForm';

export interface PrintedPageNumbers {
  form: PageNumberForm;
  side: PageNumberSide;
  /** For each page, its printed number, or null if it has none. */
  numbers: (PageNumberCandidate | null)[];
  /** The rows of all page numbers, also those of pages without numbered lines. */
  rows: Set<Row>;
}

interface ReadOptions {
  runningRows: ReadonlySet<Row>;
  wordIndexEndRowNumber: number;
  /** Whether a page's first or last line may turn out to be a page number. */
  includeLineRows: boolean;
}

/** A header or footer can put this many other rows between a page number and its page. */
const MAX_ROWS_BETWEEN = 2;

/** Finds the number that each page carries. Returns null if the file prints no page numbers. */
export async function readPrintedPageNumbers(
  layout: PageLayout,
  { runningRows, wordIndexEndRowNumber, includeLineRows }: ReadOptions,
  yieldIfDue: YieldPoint,
): Promise<PrintedPageNumbers | null> {
  const candidatesByGap = await findPageNumberCandidates(
    layout,
    runningRows,
    includeLineRows,
    yieldIfDue,
  );
  const form = await selectPageNumberForm(candidatesByGap, runningRows, yieldIfDue);
  if (form === null) return null;

  const numbersByGap: PageNumberCandidate[][] = [];
  const rows = new Set<Row>();
  await forEachInBatches(candidatesByGap, PAGE_BATCH_SIZE, yieldIfDue, (candidates) => {
    numbersByGap.push(selectNumbers(candidates, form, runningRows));
  });
  const side = await decidePageNumberSide(
    { layout, form, numbersByGap, runningRows, wordIndexEndRowNumber },
    yieldIfDue,
  );

  const numbers: (PageNumberCandidate | null)[] = [];
  await forEachInBatches(numbersByGap, PAGE_BATCH_SIZE, yieldIfDue, (gapNumbers, gapIndex) => {
    const nearestNumber = side === 'above' ? gapNumbers.at(-1) : gapNumbers[0];
    const numberBeyondPage =
      side === 'above' ? numbersByGap[gapIndex + 1]?.[0] : numbersByGap[gapIndex - 1]?.at(-1);
    const isOwnNumber =
      nearestNumber &&
      (isBesidePage(nearestNumber, layout.gaps[gapIndex] ?? [], side, runningRows) ||
        (numberBeyondPage
          ? Math.abs(numberBeyondPage.value - nearestNumber.value) === 1
          : nearestNumber.isInSequence));
    const pageIndex = side === 'above' ? gapIndex : gapIndex - 1;
    if (layout.pages[pageIndex]) numbers.push(isOwnNumber ? nearestNumber : null);
    for (const number of gapNumbers) rows.add(number.row);
  });
  return { form, side, numbers, rows };
}

/**
 * Keeps the gap's numbers that are in sequence, with those of pages without line numbers that count
 * on from them. A gap with none keeps what is plausible alone: a page of an excerpt.
 */
function selectNumbers(
  candidates: readonly PageNumberCandidate[],
  form: PageNumberForm,
  runningRows: ReadonlySet<Row>,
): PageNumberCandidate[] {
  const sameForm = candidates.filter((candidate) => candidate.form === form);
  if (!sameForm.some(({ isInSequence }) => isInSequence)) {
    const plausible = sameForm.filter(
      (candidate) => form === 'firstLineEnd' || isPlausibleAlone(candidate, runningRows),
    );
    return plausible.length > 0 || form === 'joined'
      ? plausible
      : candidates.filter((candidate) => isExplicitForm(candidate.form) && !candidate.isLineRow);
  }
  const selected = new Set(sameForm.filter(({ isInSequence }) => isInSequence));
  for (const [ordered, step] of [
    [sameForm, 1],
    [[...sameForm].reverse(), -1],
  ] as const) {
    let expectedValue: number | null = null;
    for (const candidate of ordered) {
      if (candidate.value === expectedValue) selected.add(candidate);
      if (selected.has(candidate)) expectedValue = candidate.value + step;
    }
  }
  return sameForm.filter((candidate) => selected.has(candidate));
}

/** False if so much text lies between the number and the lines that it may be a page of its own. */
function isBesidePage(
  { row }: PageNumberCandidate,
  gap: readonly Row[],
  side: PageNumberSide,
  runningRows: ReadonlySet<Row>,
): boolean {
  const rowsBetween = gap.filter(({ rowNumber }) =>
    side === 'above' ? rowNumber > row.rowNumber : rowNumber < row.rowNumber,
  );
  return rowsBetween.filter((between) => !runningRows.has(between)).length <= MAX_ROWS_BETWEEN;
}
