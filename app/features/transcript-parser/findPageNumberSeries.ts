import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import {
  findPageNumberCandidates,
  type NumbersByGap,
  type PageNumberCandidate,
} from './findPageNumberCandidates';
import type { LayoutContext, PageNumberForm, PrintedNumber, Row } from './parserTypes';
import { isExplicitForm } from './readMarginRow';
import { ValueCounter } from './ValueCounter';

/** Numbers of one style that rise through the file. */
export interface PageNumberSeries {
  form: PageNumberForm;
  numbersByGap: NumbersByGap;
}

/** A file has a few styles. The limit bounds the work for one with thousands of volume prefixes. */
const MAX_STYLE_COUNT = 8;
const WIDE_GAP_BEFORE_NUMBER = /\s\s\S+$/;
/** A centered or right-aligned number moves by up to this many columns as it gains digits. */
const MAX_COLUMN_DRIFT = 3;

/**
 * Returns the series that could be the page numbers: the one that covers the most gaps, and each
 * other rising one in the same gaps. `includeLineRows` allows a bare first or last line of
 * a page to be a page number.
 */
export async function findPageNumberSeries(
  context: LayoutContext,
  includeLineRows: boolean,
  yieldIfDue: YieldPoint,
): Promise<PageNumberSeries[]> {
  const { runningRows } = context;
  const candidatesByGap = await findPageNumberCandidates(context, includeLineRows, yieldIfDue);
  const gapCounts = new ValueCounter<string>();
  await forEachInBatches(candidatesByGap, PAGE_BATCH_SIZE, yieldIfDue, (candidates) => {
    const plausibleCandidates = candidates.filter((candidate) =>
      isPlausible(candidate, runningRows),
    );
    for (const style of new Set(plausibleCandidates.map(({ style }) => style)))
      gapCounts.add(style);
  });

  const risingSeries: NumbersByGap[] = [];
  const hasJoinedNumbers = gapCounts.getCount('joined') > 0;
  const styles = [...gapCounts.counts]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_STYLE_COUNT);
  for (const [style] of styles) {
    if (hasJoinedNumbers && style !== 'joined') continue;
    const numbersByGap = selectNumbers(candidatesByGap, style, runningRows);
    const twoSeries = splitInterleaved(candidatesByGap, style, runningRows);
    risingSeries.push(
      ...(twoSeries ?? [numbersByGap].filter((series) => isRising(series, runningRows))),
    );
    await yieldIfDue();
  }

  const [longest] = risingSeries.sort((first, second) => countGaps(second) - countGaps(first));
  if (!longest) return [];
  const isInRunningRow = (series: NumbersByGap): boolean =>
    series.some(([number]) => number && runningRows.has(number.row));
  // A series that covers other pages than the longest is no alternative to it. Nor is a single
  // number beside a series of 3 or more, unless it is in a header or footer.
  const overlapsLongest = (series: NumbersByGap): boolean => {
    const overlapCount = countGaps(series.filter((_, gapIndex) => longest[gapIndex]?.length));
    const isOutlier = countGaps(series) === 1 && countGaps(longest) > 2 && !isInRunningRow(series);
    return overlapCount >= countGaps(series) / 2 && !isOutlier;
  };
  return risingSeries
    .filter((series) => series === longest || overlapsLongest(series))
    .map((series) => ({
      form: (series.find(({ length }) => length > 0)?.[0] as PageNumberCandidate).form,
      numbersByGap: extendSeries(series, candidatesByGap),
    }));
}

function isPlausible(
  { row, form, isInSequence }: PageNumberCandidate,
  runningRows: ReadonlySet<Row>,
): boolean {
  if (isInSequence || isExplicitForm(form)) return true;
  if (form === 'firstLineEnd') return false;
  return runningRows.has(row) || (form === 'rowEnd' && WIDE_GAP_BEFORE_NUMBER.test(row.text));
}

/**
 * Keeps each gap's numbers of `style` that are in sequence. A gap without any, such as one in an
 * excerpt, keeps the numbers that are printed like those in sequence.
 */
function selectNumbers(
  candidatesByGap: NumbersByGap,
  style: string,
  runningRows: ReadonlySet<Row>,
): NumbersByGap {
  const referencesByWidth = new Map<number, PageNumberCandidate>();
  const inSequenceByGap = candidatesByGap.map((candidates) =>
    candidates.filter((candidate) => candidate.style === style && candidate.isInSequence),
  );
  for (const [number] of inSequenceByGap) {
    if (number) referencesByWidth.set(number.row.text.length, number);
  }
  const references = [...referencesByWidth.values()];
  const isSelected = (candidate: PageNumberCandidate): boolean =>
    candidate.style === style &&
    (candidate.form === 'firstLineEnd' || isPlausible(candidate, runningRows)) &&
    (references.length === 0 || references.some((other) => isPrintedAlike(candidate, other)));
  return inSequenceByGap.map((numbers, gapIndex) =>
    numbers.length > 0 ? numbers : (candidatesByGap[gapIndex] ?? []).filter(isSelected),
  );
}

/** True if two numbers of one form have the same padding, decoration (`- 12 -`) and column. */
export function isPrintedAlike(first: PrintedNumber, second: PrintedNumber): boolean {
  if (first.form === 'joined' || first.form === 'firstLineEnd') return true;
  const [firstText, secondText] = [first.row.text, second.row.text];
  const getWords = (text: string): string => text.replace(/[\d\s,.]+/g, '');
  if (getWords(firstText) === getWords(secondText)) {
    if (/[a-z]/i.test(firstText)) return true;
    const isEitherPadded = first.isZeroPadded || second.isZeroPadded;
    if (isEitherPadded && firstText.trim().length > secondText.trim().length) {
      return !first.isZeroPadded;
    }
    if (isEitherPadded && firstText.trim().length < secondText.trim().length) {
      return !second.isZeroPadded;
    }
    if (first.form === 'margin') return true;
  } else if (first.form !== 'rowEnd' && first.form !== 'labelled') {
    // Only a header changes its words, as from `Doe - direct` to `Doe - cross`.
    return false;
  }
  return Math.abs(firstText.length - secondText.length) <= MAX_COLUMN_DRIFT;
}

/** Returns two series if most gaps have two numbers of `style` and both rise, and otherwise null. */
function splitInterleaved(
  candidatesByGap: NumbersByGap,
  style: string,
  runningRows: ReadonlySet<Row>,
): NumbersByGap[] | null {
  const pairsByGap = candidatesByGap.map((candidates) => {
    if (candidates.length < 2) return [];
    const numbers = candidates.filter((candidate) => candidate.style === style);
    return numbers.length === 2 ? numbers : [];
  });
  // The first and the last gap border only one page each, so they are not counted.
  if (countGaps(pairsByGap) < Math.max(2, (pairsByGap.length - 2) / 2)) return null;
  const twoSeries = [0, 1].map((index) => pairsByGap.map((pair) => pair.slice(index, index + 1)));
  return twoSeries.every((series) => isRising(series, runningRows)) ? twoSeries : null;
}

function countGaps(numbersByGap: NumbersByGap): number {
  return numbersByGap.filter(({ length }) => length > 0).length;
}

/**
 * True if at least half of the steps rise, which tolerates a restart or a misread number, and the
 * numbers are not a few outliers in a long file.
 */
function isRising(numbersByGap: NumbersByGap, runningRows: ReadonlySet<Row>): boolean {
  const numbers = numbersByGap.filter(({ length }) => length > 0).map(([number]) => number);
  const risingCount = numbers.filter(
    (number, index) => (number?.value ?? 0) > (numbers[index - 1]?.value ?? Infinity),
  ).length;
  const isOutlier =
    numbers.length < (numbersByGap.length - 2) / 2 &&
    !numbers.some(
      (number) =>
        number && (number.isInSequence || number.isZeroPadded || runningRows.has(number.row)),
    );
  return numbers.length > 0 && risingCount >= (numbers.length - 1) / 2 && !isOutlier;
}

/**
 * Adds each candidate that is consecutive with a number of `series`: that of a page without line
 * numbers, or one that is printed in another form, as on a cover.
 */
function extendSeries(series: NumbersByGap, candidatesByGap: NumbersByGap): NumbersByGap {
  const extendedSeries = [...series];
  for (const step of [1, -1]) {
    let last: PageNumberCandidate | undefined;
    for (let count = 0; count < extendedSeries.length; count += 1) {
      const gapIndex = step === 1 ? count : extendedSeries.length - 1 - count;
      const numbers = extendedSeries[gapIndex] ?? [];
      const candidates = candidatesByGap[gapIndex] ?? [];
      if (numbers.length < candidates.length) {
        const selectedNumbers = new Set(numbers);
        for (const candidate of step === 1 ? candidates : [...candidates].reverse()) {
          const isNext = last && isNextNumber(last, candidate, step, numbers.length === 0);
          if (isNext && !numbers.some(({ value }) => value === candidate.value)) {
            selectedNumbers.add(candidate);
          }
          if (selectedNumbers.has(candidate)) last = candidate;
        }
        extendedSeries[gapIndex] = candidates.filter((candidate) => selectedNumbers.has(candidate));
      }
      last = extendedSeries[gapIndex]?.at(step === 1 ? -1 : 0);
    }
  }
  return extendedSeries;
}

function isNextNumber(
  last: PageNumberCandidate,
  candidate: PageNumberCandidate,
  step: number,
  allowOtherForm: boolean,
): boolean {
  if (candidate.value !== last.value + step) return false;
  // `3-100` before page 101 of a file without volume prefixes is a range of pages.
  if ((candidate.volumePrefix === '') !== (last.volumePrefix === '')) return false;
  if (candidate.form === last.form) return true;
  return allowOtherForm && isExplicitForm(candidate.form) && !candidate.isLineRow;
}
