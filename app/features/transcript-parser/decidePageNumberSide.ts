import { forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import type { PageNumberCandidate, PageNumberForm } from './findPageNumberCandidates';
import type { PageLayout, Row } from './parserTypes';
import { TranscriptRejectionError } from './TranscriptRejectionError';

export type PageNumberSide = 'above' | 'below';

export interface SideEvidence {
  layout: PageLayout;
  form: PageNumberForm;
  /** For each gap, the page numbers of that form. */
  numbersByGap: readonly (readonly PageNumberCandidate[])[];
  runningRows: ReadonlySet<Row>;
  /** The row number at which a removed word index ended, or 0. */
  wordIndexEndRowNumber: number;
}

// Positive points speak for "above" and negative points for "below".
const DECISIVE_POINTS = 10;
const MIN_POINT_MARGIN = 2;
const POINTS_BY_FORM: Record<PageNumberForm, number> = {
  joined: 100,
  firstLineEnd: 100,
  labelled: 2,
  rowEnd: 2,
  margin: 1,
  indented: 0,
  rowMiddle: 0,
  rowStart: -2,
};
const ZERO_PADDED_POINTS = 7;
const CAPTION_WORD = /\b(?:plaintiffs?|petitioners?|deposition of|volume)\b/i;
const CENTRED_POINTS = -1;
const MAX_CENTRED_ROW_LENGTH = 45;

/**
 * Decides once for the file whether a number between two pages belongs to the page after or before
 * it. The wrong side would shift every citation, so a file whose evidence is balanced is rejected.
 */
export async function decidePageNumberSide(
  evidence: SideEvidence,
  yieldIfDue: YieldPoint,
): Promise<PageNumberSide> {
  const { layout, form, numbersByGap } = evidence;
  let sheetVotes = 0;
  let spacingVotes = 0;
  let zeroPaddedCount = 0;
  let centredCount = 0;
  let numberCount = 0;
  await forEachInBatches(numbersByGap, PAGE_BATCH_SIZE, yieldIfDue, (numbers, gapIndex) => {
    const [number] = numbers;
    const nextRow = layout.pages[gapIndex]?.[0].row;
    if (!number || numbers.length > 1 || !nextRow || gapIndex === 0) return;
    const rows = [...(layout.gaps[gapIndex] ?? []), nextRow];
    const splitIndex = rows.indexOf(number.row) + 1;
    const [rowsUpTo, rowsAfter] = [rows.slice(0, splitIndex), rows.slice(splitIndex)];
    sheetVotes += Number(hasSheetStart(rowsUpTo)) - Number(hasSheetStart(rowsAfter));
    spacingVotes += Math.sign(getWidestSpacing(rowsUpTo) - getWidestSpacing(rowsAfter));
    zeroPaddedCount += Number(number.isZeroPadded);
    centredCount += Number(form === 'indented' && number.row.text.length <= MAX_CENTRED_ROW_LENGTH);
    numberCount += 1;
  });

  const getMajority = (votes: number): number =>
    Math.abs(votes) > numberCount / 2 ? Math.sign(votes) : 0;
  const points =
    POINTS_BY_FORM[form] +
    getMajority(sheetVotes) * DECISIVE_POINTS +
    getMajority(zeroPaddedCount) * ZERO_PADDED_POINTS +
    getMajority(centredCount) * CENTRED_POINTS +
    getMajority(spacingVotes) +
    scoreFileStart(evidence) +
    scoreFileEnd(evidence);
  if (Math.abs(points) >= MIN_POINT_MARGIN) return points > 0 ? 'above' : 'below';
  throw new TranscriptRejectionError(
    'pageNumbersAmbiguous',
    `The evidence for the side of the page numbers has ${points} points`,
  );
}

function hasSheetStart(rows: readonly Row[]): boolean {
  return rows.some(({ startsSheet }) => startsSheet);
}

// The margin between two sheets is usually the widest run of blank rows.
function getWidestSpacing(rows: readonly Row[]): number {
  return Math.max(0, ...rows.map(({ blankRowsBefore }) => blankRowsBefore));
}

function scoreFileStart({ layout, numbersByGap, runningRows }: SideEvidence): number {
  const firstGapIndex = numbersByGap.findIndex((numbers) => numbers.length > 0);
  const numbers = numbersByGap[firstGapIndex] ?? [];
  const firstContentRow = layout.gaps[0]?.find(
    (row) => !runningRows.has(row) && /\w/.test(row.text),
  );
  if (firstGapIndex === 0) {
    // A number that no content precedes cannot stand below a page.
    const firstContentRowNumber = firstContentRow?.rowNumber ?? Infinity;
    return (numbers[0]?.row.rowNumber ?? 0) <= firstContentRowNumber ? DECISIVE_POINTS : 2;
  }
  // A transcript is more likely to start at page 1 than at page 2 or before page 1.
  const firstPageIfAbove = (numbers[0]?.value ?? 0) - firstGapIndex;
  if (firstPageIfAbove < 1) return -2;
  if (firstContentRow) return firstPageIfAbove === 1 ? -1 : 0;
  if (firstPageIfAbove === 1) return 3;
  // A later volume's title page often has no number either.
  return layout.pages[0]?.some(({ row }) => CAPTION_WORD.test(row.text)) ? 1 : 0;
}

function scoreFileEnd({
  layout,
  numbersByGap,
  runningRows,
  wordIndexEndRowNumber,
}: SideEvidence): number {
  const lastNumber = numbersByGap.at(-1)?.at(-1);
  if (!lastNumber) return 0;
  const lastContentRow = layout.gaps
    .at(-1)
    ?.findLast((row) => !runningRows.has(row) && /\w/.test(row.text));
  // A number that no content follows stands below a page, unless the file was cut off there.
  const isLastContent =
    lastNumber.row.rowNumber >= Math.max(lastContentRow?.rowNumber ?? 0, wordIndexEndRowNumber);
  return isLastContent ? -5 : -1;
}
