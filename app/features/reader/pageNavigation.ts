import { sumBy } from 'es-toolkit';
import { UserFacingError } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import {
  compareLinePositions,
  containsPosition,
  createLineRange,
  formatLinePosition,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { findPageIndex, getLineNumbers, type PageNumbering } from '@/data/ranges/pageNumbering';
import { updateTranscript } from '@/data/repositories/transcriptRepository';
import type { CodedDesignation } from '@/features/annotations/annotations';
import { parseLineReference } from '@/features/citations/findRanges';
import { t } from '@/i18n';
import { getLineKey } from './readerRows';

type Numbering = readonly PageNumbering[];

function getPositions(pageNumbering: PageNumbering): LinePosition[] {
  return getLineNumbers(pageNumbering).map((line) => ({ page: pageNumbering.page, line }));
}

export function getPageStart(numbering: Numbering, pageIndex: number): LinePosition {
  const pageNumbering = numbering[pageIndex];
  const [position] = pageNumbering ? getPositions(pageNumbering) : [];
  if (!position)
    throw new Error(`Invalid pageIndex ${pageIndex}: numbering has ${numbering.length} pages`);
  return position;
}

export function countLinesInRange(numbering: Numbering, range: LineRange): number {
  const pages = numbering.slice(
    findPageIndex(numbering, range.start.page),
    findPageIndex(numbering, range.end.page + 1),
  );
  return sumBy(pages, (pageNumbering) => {
    const isBoundary =
      pageNumbering.page === range.start.page || pageNumbering.page === range.end.page;
    return isBoundary
      ? getPositions(pageNumbering).filter((position) => containsPosition(range, position)).length
      : getLineNumbers(pageNumbering).length;
  });
}

/**
 * Returns the selection after a tap on `position`, on every screen that selects lines. The tap
 * moves the nearer end, and a tap on the only selected line clears the selection.
 */
export function extendSelection(
  numbering: Numbering,
  selection: LineRange | null,
  position: LinePosition,
): LineRange | null {
  if (!selection) return createLineRange(position);
  const { start, end } = selection;
  if (compareLinePositions(start, end) === 0 && containsPosition(selection, position)) return null;
  const keepingStart = createLineRange(start, position);
  const keepingEnd = createLineRange(position, end);
  return countLinesInRange(numbering, keepingStart) >= countLinesInRange(numbering, keepingEnd)
    ? keepingStart
    : keepingEnd;
}

/**
 * Returns the key of the row to put at the top so that `position` follows `contextLineCount` lines.
 * A position past the end gives the last line.
 */
export function getTopRowKey(
  numbering: Numbering,
  position: LinePosition,
  contextLineCount = 0,
): number {
  const pageIndex = Math.min(findPageIndex(numbering, position.page), numbering.length - 1);
  const positions = numbering
    .slice(Math.max(0, pageIndex - 1), pageIndex + 2)
    .flatMap(getPositions);
  const foundIndex = positions.findIndex((other) => getLineKey(other) >= getLineKey(position));
  const targetIndex = foundIndex === -1 ? positions.length - 1 : foundIndex;
  const topIndex = Math.max(0, targetIndex - contextLineCount);
  return getLineKey(positions[topIndex] ?? position);
}

/**
 * Returns the line that the user typed, or the first line of the page if `lineText` is empty.
 * `pageText` can also hold both numbers, as `22:10`.
 */
export function parseTypedPosition(
  numbering: Numbering,
  pageText: string,
  lineText: string,
): LinePosition {
  const reference = pageText.trim() === '' ? null : parseLineReference(`${pageText} ${lineText}`);
  if (!reference) {
    throw new UserFacingError(
      `Invalid position: pageText "${pageText}", lineText "${lineText}"`,
      t('reader.goTo.unreadable'),
    );
  }
  const { page } = reference;
  const pageNumbering = numbering[findPageIndex(numbering, page)];
  if (pageNumbering?.page !== page) {
    throw new UserFacingError(
      `Page not found: page ${page}`,
      t('reader.goTo.missingPage', { page }),
    );
  }
  const lineNumbers = getLineNumbers(pageNumbering);
  const position = { page, line: reference.line ?? lineNumbers[0] ?? 1 };
  if (!lineNumbers.includes(position.line)) {
    throw new UserFacingError(
      `Line not found: position ${formatLinePosition(position)}`,
      t('reader.goTo.missingLine', { ...position, lastLine: lineNumbers.at(-1) }),
    );
  }
  return position;
}

/** More marks than this would overlap on the widest slider. */
const MAX_SLIDER_MARK_COUNT = 200;

interface SliderMark {
  /** From 0 at the start of the first page to 1 at the start of the last. */
  fraction: number;
  color: string;
}

/** Returns a mark for the start of each designation. Those that would coincide share the first one's. */
export function getSliderMarks(
  numbering: Numbering,
  designations: readonly CodedDesignation[],
): SliderMark[] {
  const colorBySlot = new Map<number, string>();
  const lastIndex = Math.max(1, numbering.length - 1);
  for (const { range, issueCode } of designations) {
    const pageIndex = findPageIndex(numbering, range.start.page);
    const pageNumbering = numbering[pageIndex];
    const lastLine = (pageNumbering && getLineNumbers(pageNumbering).at(-1)) ?? 1;
    const fraction = Math.min(1, (pageIndex + (range.start.line - 1) / lastLine) / lastIndex);
    const slot = Math.round(fraction * MAX_SLIDER_MARK_COUNT);
    if (!colorBySlot.has(slot)) colorBySlot.set(slot, issueCode.color);
  }
  return [...colorBySlot].map(([slot, color]) => ({
    fraction: slot / MAX_SLIDER_MARK_COUNT,
    color,
  }));
}

export function saveReadingPosition(
  data: DataContext,
  transcriptId: string,
  position: LinePosition,
): Promise<void> {
  const changes = { lastPosition: position, lastReadAt: new Date().toISOString() };
  return data.database.write((transaction) => updateTranscript(transaction, transcriptId, changes));
}
