import { uniq } from 'es-toolkit';
import { forEachInBatches, PAGE_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import type { PageLegend, TranscriptPage } from '@/data/core/transcriptText';
import { hasSpeech } from '@/features/transcript-parser/findRunningRows';
import { getTextAfterPrefix, TIME_PATTERN } from '@/features/transcript-parser/parseLinePrefix';
import type { Row } from '@/features/transcript-parser/parserTypes';
import {
  MAX_MARGIN_ROW_LENGTH,
  readPrintedNumbers,
} from '@/features/transcript-parser/readMarginRow';
import type { SplitRowsResult } from '@/features/transcript-parser/splitRows';
import { readLegend, readPortionMark, type PortionMark } from './readLegend';

/** A page, with the row numbers of its first and last line in the file. */
export interface PageRowSpan {
  page: TranscriptPage;
  firstRowNumber: number;
  lastRowNumber: number;
  followsUncitedLines?: boolean;
}

const TIME_AT_EITHER_END = new RegExp(String.raw`^\s*${TIME_PATTERN}|\s\s${TIME_PATTERN}$`, 'g');
const PARTIAL_DESIGNATION = /\b(?:portions?|contains?)\b/i;
/** A reporter's note wraps over at most this many rows. */
const MAX_NOTE_ROW_COUNT = 4;
/** A page has a legend of at most this many rows. */
const MAX_PHRASE_COUNT = 3;

/**
 * Returns the pages of `spans`, each with the legend that applies to it. The rules are
 * listed in docs/transcript-layouts.md.
 */
export async function addLegends(
  spans: readonly PageRowSpan[],
  { rows, keywordRowIndexes }: SplitRowsResult,
  yieldIfDue: YieldPoint,
): Promise<TranscriptPage[]> {
  if (keywordRowIndexes.length === 0) return spans.map(({ page }) => page);
  const legendsByPage = spans.map((): PageLegend[] => []);
  const portionMarks: (PortionMark & { pageIndex: number })[] = [];
  // The first page whose last line is not before the current row, and the gap before that page.
  let pageIndex = 0;
  let gap: GapBoundaries | null = null;
  await forEachInBatches(keywordRowIndexes, PAGE_BATCH_SIZE, yieldIfDue, (rowIndex) => {
    const row = rows[rowIndex] as Row;
    while (row.rowNumber > (spans[pageIndex]?.lastRowNumber ?? Infinity)) {
      pageIndex += 1;
      gap = null;
    }
    if (row.text.length > MAX_MARGIN_ROW_LENGTH) return;
    const isInGap = row.rowNumber < (spans[pageIndex]?.firstRowNumber ?? Infinity);
    if (isInGap) gap ??= findGapBoundaries(rows, rowIndex, spans, pageIndex);
    const ownerIndexes = gap && isInGap ? findOwners(row, gap, pageIndex, spans) : [pageIndex];

    const mark = readPortionMark(getNoteText(rows, rowIndex));
    const legend = mark ? null : readLegend(getRowText(row), isInGap && !row.isLine);
    if (mark) {
      const markIndex = ownerIndexes.at(mark.boundary === 'begin' ? 0 : -1) ?? 0;
      portionMarks.push({ ...mark, pageIndex: markIndex });
    }
    if (legend) for (const index of ownerIndexes) addLegend(legendsByPage[index], legend);
  });

  const coverLegends = findCoverLegends(legendsByPage, spans, portionMarks.length > 0);
  markPortions(legendsByPage, portionMarks);
  // Uncited lines can continue the page before them, and are shown with the page after them.
  const inheritedLegends = spans.map(({ followsUncitedLines }, index) =>
    followsUncitedLines ? (legendsByPage[index - 1] ?? []) : [],
  );
  return spans.map(({ page }, index) => {
    const legend = mergeLegends(
      [legendsByPage[index] ?? [], inheritedLegends[index] ?? [], coverLegends].flat(),
    );
    return legend ? { ...page, legend } : page;
  });
}

function getRowText(row: Row): string {
  return getTextAfterPrefix(row).replace(TIME_AT_EITHER_END, '').trimEnd();
}

/** Returns the parenthetical note that includes the row at `rowIndex`, or else that row's text. */
function getNoteText(rows: readonly Row[], rowIndex: number): string {
  const getTexts = (startIndex: number, endIndex: number): string[] =>
    rows.slice(Math.max(0, startIndex), endIndex).map((row) => getRowText(row).trim());
  const [ownText = '', ...laterTexts] = getTexts(rowIndex, rowIndex + MAX_NOTE_ROW_COUNT);
  const texts = [...getTexts(rowIndex - MAX_NOTE_ROW_COUNT + 1, rowIndex), ownText];
  const startIndex = texts.findLastIndex((text) => text.startsWith('('));
  if (startIndex === -1 || texts.slice(startIndex, -1).join().includes(')')) return ownText;
  return /^[^)]*/.exec([...texts.slice(startIndex), ...laterTexts].join(' '))?.[0] ?? ownText;
}

/** Rows up to `previousEnd` belong to the page before a gap, and rows from `nextStart` to the next. */
interface GapBoundaries {
  previousEnd: number;
  nextStart: number;
}

/** `rowIndex` is that of any row in the gap before the page at `nextPageIndex`. */
function findGapBoundaries(
  rows: readonly Row[],
  rowIndex: number,
  spans: readonly PageRowSpan[],
  nextPageIndex: number,
): GapBoundaries {
  const [previous, next] = [spans[nextPageIndex - 1], spans[nextPageIndex]];
  const boundaries = { previousEnd: 0, nextStart: Infinity };
  if (!previous || !next) return boundaries;
  let startIndex = rowIndex;
  while ((rows[startIndex - 1]?.rowNumber ?? 0) > previous.lastRowNumber) startIndex -= 1;
  for (let index = startIndex; index < rows.length; index += 1) {
    const row = rows[index] as Row;
    if (row.startsSheet) return { previousEnd: row.rowNumber - 1, nextStart: row.rowNumber };
    if (row.rowNumber >= next.firstRowNumber) break;
    // Uncited lines are shown with the next page, so a legend after them cannot be assigned.
    if (row.isLine) break;
    const values = readPrintedNumbers(row).map(({ value }) => value);
    if (values.includes(previous.page.page)) boundaries.previousEnd = row.rowNumber;
    else if (values.includes(next.page.page)) boundaries.nextStart = row.rowNumber;
  }
  return boundaries;
}

/** Returns the indexes of the one or two pages to which a row between pages can belong. */
function findOwners(
  { rowNumber }: Row,
  { previousEnd, nextStart }: GapBoundaries,
  nextPageIndex: number,
  spans: readonly PageRowSpan[],
): number[] {
  return [
    ...(rowNumber < nextStart ? [nextPageIndex - 1] : []),
    ...(rowNumber > previousEnd ? [nextPageIndex] : []),
  ].filter((index) => spans[index]);
}

/** Returns the legends of the cover that designate the whole transcript. */
function findCoverLegends(
  [firstLegends = [], ...otherLegends]: readonly PageLegend[][],
  [firstSpan]: readonly PageRowSpan[],
  hasPortions: boolean,
): PageLegend[] {
  const hasCover = firstSpan?.page.textBefore !== null || !hasSpeech(firstSpan.page.lines);
  const hasMarkedPages = hasPortions || otherLegends.some(({ length }) => length > 0);
  const isPartial = firstLegends.some(({ text }) => PARTIAL_DESIGNATION.test(text));
  if (!hasCover || (isPartial && hasMarkedPages)) return [];
  // A running header applies only where it is printed. It must be on pages 2 and 3, since
  // the cover's footer is also assigned to page 2.
  const isRunning = ({ text }: PageLegend): boolean =>
    [0, 1].every((index) => otherLegends[index]?.some((other) => other.text === text));
  return firstLegends.filter((legend) => !isRunning(legend));
}

/** Marks the pages from each `begin` to its `end`. An unpaired mark extends to that end of the file. */
function markPortions(
  legendsByPage: readonly PageLegend[][],
  marks: readonly (PortionMark & { pageIndex: number })[],
): void {
  const markPages = (startIndex: number, endIndex: number, legend: PageLegend): void => {
    for (let index = startIndex; index <= endIndex; index += 1) {
      addLegend(legendsByPage[index], legend);
    }
  };
  // By level, because an attorneys'-eyes-only portion can lie within a confidential one.
  const openMarks = new Map<string, (typeof marks)[number]>();
  for (const mark of marks) {
    const { boundary, legend, pageIndex } = mark;
    if (boundary === 'begin') {
      if (!openMarks.has(legend.level)) openMarks.set(legend.level, mark);
      continue;
    }
    const begin = openMarks.get(legend.level) ?? [...openMarks.values()][0];
    if (begin) {
      markPages(begin.pageIndex, pageIndex, begin.legend);
      openMarks.delete(begin.legend.level);
    } else if (mark === marks[0] && !legendsByPage[Math.max(0, pageIndex - 1)]?.length) {
      markPages(0, pageIndex, legend);
    }
  }
  for (const { pageIndex, legend } of openMarks.values()) {
    markPages(pageIndex, legendsByPage.length - 1, legend);
  }
}

function addLegend(legends: PageLegend[] | undefined, legend: PageLegend): void {
  if (!legends?.some(({ text }) => text === legend.text)) legends?.push(legend);
}

/** Returns the highest level of `legends`, with the words of those that have it. */
function mergeLegends(legends: readonly PageLegend[]): PageLegend | null {
  const highestLegends = legends.filter(({ level }) => level === 'attorneysEyesOnly');
  const selectedLegends = (highestLegends.length > 0 ? highestLegends : legends).slice(
    0,
    MAX_PHRASE_COUNT,
  );
  const texts = uniq(selectedLegends.map(({ text }) => text));
  const text = texts
    .filter((own) => !texts.some((other) => other !== own && other.includes(own)))
    .join(' - ');
  return selectedLegends[0] ? { text, level: selectedLegends[0].level } : null;
}
