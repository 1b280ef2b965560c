import { t } from '@/i18n';
import { UserFacingError } from '@/data/core/errors';
import { findFirstIndex } from '@/data/core/findFirstIndex';

/** A printed page and line number. */
export interface LinePosition {
  page: number;
  line: number;
}

/** An inclusive range of lines. */
export interface LineRange {
  start: LinePosition;
  end: LinePosition;
}

export function compareLinePositions(first: LinePosition, second: LinePosition): number {
  return first.page - second.page || first.line - second.line;
}

export function compareLineRanges(first: LineRange, second: LineRange): number {
  return (
    compareLinePositions(first.start, second.start) || compareLinePositions(first.end, second.end)
  );
}

/** Returns the range between two positions given in either order. */
export function createLineRange(first: LinePosition, second: LinePosition = first): LineRange {
  const [start, end] = compareLinePositions(first, second) <= 0 ? [first, second] : [second, first];
  return { start: { page: start.page, line: start.line }, end: { page: end.page, line: end.line } };
}

export function isValidLineRange(range: LineRange): boolean {
  return compareLinePositions(range.start, range.end) <= 0;
}

export function assertValidLineRange(range: LineRange): void {
  if (isValidLineRange(range)) return;
  throw new UserFacingError(
    `Invalid line range: start ${formatLinePosition(range.start)} is after end ${formatLinePosition(range.end)}`,
    t('common.errors.reversedRange'),
  );
}

export function containsPosition(range: LineRange, position: LinePosition): boolean {
  return (
    compareLinePositions(range.start, position) <= 0 &&
    compareLinePositions(position, range.end) <= 0
  );
}

export function containsRange(outer: LineRange, inner: LineRange): boolean {
  return containsPosition(outer, inner.start) && containsPosition(outer, inner.end);
}

export function hasOverlap(first: LineRange, second: LineRange): boolean {
  return (
    compareLinePositions(first.start, second.end) <= 0 &&
    compareLinePositions(second.start, first.end) <= 0
  );
}

/** Returns the lines that `first` and `second` share. The two must overlap. */
export function intersectRanges(first: LineRange, second: LineRange): LineRange {
  return {
    start: compareLinePositions(first.start, second.start) > 0 ? first.start : second.start,
    end: compareLinePositions(first.end, second.end) < 0 ? first.end : second.end,
  };
}

/** Returns the index of the first of the sorted `lines` at or after `position`, or `lines.length`. */
export function findPositionIndex(lines: readonly LinePosition[], position: LinePosition): number {
  return findFirstIndex(
    lines.length,
    (index) => compareLinePositions(lines[index] as LinePosition, position) >= 0,
  );
}

/** Returns the indexes of the sorted `lines` that lie in a range. `end` is exclusive. */
export function findLineSpan(
  lines: readonly LinePosition[],
  { start, end }: LineRange,
): { start: number; end: number } {
  return {
    start: findPositionIndex(lines, start),
    end: findPositionIndex(lines, { page: end.page, line: end.line + 1 }),
  };
}

/** Returns the index of the first of the sorted, disjoint `ranges` that ends at or after `position`. */
export function findRangeIndex(ranges: readonly LineRange[], position: LinePosition): number {
  return findFirstIndex(
    ranges.length,
    (index) => compareLinePositions((ranges[index] as LineRange).end, position) >= 0,
  );
}

/** Returns the first of the sorted, disjoint `ranges` that overlaps `range`. */
export function findOverlappingRange(
  ranges: readonly LineRange[],
  range: LineRange,
): LineRange | null {
  const candidate = ranges[findRangeIndex(ranges, range.start)];
  return candidate && hasOverlap(candidate, range) ? candidate : null;
}

/** Returns the index of the nearest range after or before `position`, wrapping at the ends. */
export function findAdjacentRangeIndex(
  ranges: readonly LineRange[],
  position: LinePosition,
  step: 1 | -1,
): number {
  if (step === 1) {
    return Math.max(
      ranges.findIndex(({ start }) => compareLinePositions(start, position) > 0),
      0,
    );
  }
  const index = ranges.findLastIndex(({ end }) => compareLinePositions(end, position) < 0);
  return index >= 0 ? index : ranges.length - 1;
}

export function formatLinePosition({ page, line }: LinePosition): string {
  return `${page}:${line}`;
}

/** Formats `12:4–13:2`, or `5:3` for one line. */
export function formatCitation({ start, end }: LineRange): string {
  if (compareLinePositions(start, end) === 0) return formatLinePosition(start);
  return `${formatLinePosition(start)}–${formatLinePosition(end)}`;
}
