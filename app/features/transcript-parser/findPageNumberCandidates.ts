import { forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import { MAX_RUNNING_ROW_LENGTH } from './findRunningRows';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { PageLayout, PageRows, Row } from './parserTypes';
import { getLastLine, getUsualLineCount } from './splitPages';

/** Where a number stands on its row. */
export type PageNumberForm =
  | 'joined' // 00012:01
  | 'labelled' // Page 12
  | 'margin' // alone, at the left margin
  | 'indented' // alone, centred or right-aligned
  | 'rowEnd' // Doe - direct      12
  | 'rowStart' // 12 HARBOR REPORTING
  | 'rowMiddle' // JORDAN DOE      12      03/03/2026
  | 'firstLineEnd'; // at the right margin of line 1

export interface PageNumberCandidate {
  row: Row;
  value: number;
  form: PageNumberForm;
  isZeroPadded: boolean;
  /** The row is the first or last line of a page, unless this number proves to be a page number. */
  isLineRow: boolean;
  /** A number of the same form on a neighbouring page is one more or one less. */
  isInSequence: boolean;
}

const BARE_NUMBER = /^(?:[-–—[(] ?|(?:[IVX]{1,4}|\d\d?)-(?!\d{4}))?(\d{1,6})(?: ?[-–—\])])?$/;
const LABELLED_NUMBER = /(?:^|\s)(?:page|pg\.?|p\.)(?: no\.)?[ :#]{0,6}(\d{1,6})(?![\d:,-])/i;
const NUMBER_AT_START = /^(\d{1,6})\s/;
const NUMBER_AT_END = /\s(\d{1,6})$/;
const NUMBER_IN_MIDDLE = /\s\s(\d{1,6})\s\s/;
export const NUMBER_AT_LINE_END = /\s{4}(?:page )?(\d{1,6})$/i;
const MAX_MARGIN_INDENT = 3;

/** Such a number is believed without a neighbour in sequence: it has no other likely meaning. */
export function isExplicitForm(form: PageNumberForm): boolean {
  return form === 'joined' || form === 'labelled' || form === 'margin' || form === 'indented';
}

/** Returns, for each gap, the numbers in file order that could be a page number. */
export async function findPageNumberCandidates(
  { pages, gaps }: PageLayout,
  runningRows: ReadonlySet<Row>,
  includeLineRows: boolean,
  yieldIfDue: YieldPoint,
): Promise<PageNumberCandidate[][]> {
  // Many addresses begin with a number, so these forms count only in a row that recurs.
  const isPossible = ({ form, row }: PageNumberCandidate): boolean =>
    (form !== 'rowStart' && form !== 'rowMiddle') || runningRows.has(row);
  const candidatesByGap: PageNumberCandidate[][] = [];
  const keysByGap: Set<string>[] = [];
  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldIfDue, (gap, gapIndex) => {
    const previousPage = pages[gapIndex - 1];
    const nextPage = pages[gapIndex];
    const candidates = [
      ...(previousPage && includeLineRows ? readEmptyLine(getLastLine(previousPage).row) : []),
      ...gap.flatMap(readPageNumbers).filter(isPossible),
      ...(nextPage && includeLineRows ? readEmptyLine(nextPage[0].row) : []),
      ...(nextPage ? readFirstLine(nextPage) : []),
    ];
    candidatesByGap.push(candidates);
    const evidence = candidates.filter(({ isLineRow }) => !isLineRow);
    keysByGap.push(new Set(evidence.map(({ form, value }) => `${form} ${value}`)));
  });

  const usualLineCount = getUsualLineCount(pages);
  await forEachInBatches(candidatesByGap, PAGE_BATCH_SIZE, yieldIfDue, (candidates, gapIndex) => {
    const hasNumber = (gapOffset: number, form: PageNumberForm, value: number): boolean =>
      keysByGap[gapIndex + gapOffset]?.has(`${form} ${value}`) ?? false;
    for (const candidate of candidates) {
      const { form, value } = candidate;
      candidate.isInSequence = hasNumber(-1, form, value - 1) || hasNumber(1, form, value + 1);
    }
    candidatesByGap[gapIndex] = candidates.filter(({ form, value, isLineRow, isInSequence }) => {
      // A footer's suite number is the same on every page.
      if (!isExplicitForm(form)) return !hasNumber(-1, form, value) && !hasNumber(1, form, value);
      if (!isLineRow) return true;
      if (isInSequence) return !hasNumber(0, form, value);
      return (
        value > usualLineCount &&
        !candidates.some((other) => other.form === form && !other.isLineRow)
      );
    });
  });
  return candidatesByGap;
}

export function readPageNumbers(row: Row): PageNumberCandidate[] {
  if (row.text.length > MAX_RUNNING_ROW_LENGTH) return [];
  const text = row.text.trimStart();
  const bareDigits = BARE_NUMBER.exec(text)?.[1];
  if (bareDigits !== undefined) {
    const isAtMargin = row.text.length - text.length <= MAX_MARGIN_INDENT;
    return createCandidates(row, isAtMargin ? 'margin' : 'indented', bareDigits);
  }
  const labelledDigits = LABELLED_NUMBER.exec(text)?.[1];
  if (labelledDigits !== undefined) return createCandidates(row, 'labelled', labelledDigits);
  return [
    ...createCandidates(row, 'rowStart', NUMBER_AT_START.exec(text)?.[1]),
    ...createCandidates(row, 'rowMiddle', NUMBER_IN_MIDDLE.exec(text)?.[1]),
    ...createCandidates(row, 'rowEnd', NUMBER_AT_END.exec(text)?.[1]),
  ];
}

/** A bare page number that happens to continue the line numbers is first taken for an empty line. */
function readEmptyLine(row: Row): PageNumberCandidate[] {
  if (!/^\s*\d+$/.test(row.text)) return [];
  return readPageNumbers(row).map((candidate) => ({ ...candidate, isLineRow: true }));
}

function readFirstLine([{ row }]: PageRows): PageNumberCandidate[] {
  if (row.prefix.page !== null) return createCandidates(row, 'joined', String(row.prefix.page));
  return createCandidates(
    row,
    'firstLineEnd',
    NUMBER_AT_LINE_END.exec(getTextAfterPrefix(row).slice(-20))?.[1],
  );
}

function createCandidates(
  row: Row,
  form: PageNumberForm,
  digits: string | undefined,
): PageNumberCandidate[] {
  const value = Number(digits);
  if (digits === undefined || value === 0) return [];
  return [
    {
      row,
      value,
      form,
      isZeroPadded: digits.startsWith('0'),
      isLineRow: false,
      isInSequence: false,
    },
  ];
}
