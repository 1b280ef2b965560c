import { assertValidLineRange, type LineRange } from '@/data/ranges/lineRange';

export type RangeColumns = Record<'start_page' | 'start_line' | 'end_page' | 'end_line', number>;

/** The columns of a table in which the range is optional. */
export type NullableRangeColumns = RangeColumns | Record<keyof RangeColumns, null>;

export const RANGE_ORDER = 'start_page, start_line, end_page, end_line';

export function toRangeColumns(range: LineRange | null): NullableRangeColumns {
  if (!range) return { start_page: null, start_line: null, end_page: null, end_line: null };
  assertValidLineRange(range);
  return {
    start_page: range.start.page,
    start_line: range.start.line,
    end_page: range.end.page,
    end_line: range.end.line,
  };
}

export function toLineRange(row: RangeColumns): LineRange {
  return {
    start: { page: row.start_page, line: row.start_line },
    end: { page: row.end_page, line: row.end_line },
  };
}
