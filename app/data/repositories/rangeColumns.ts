import { assertValidLineRange, type LineRange } from '@/data/ranges/lineRange';

export type RangeColumns = Record<'start_page' | 'start_line' | 'end_page' | 'end_line', number>;

export const RANGE_ORDER = 'start_page, start_line, end_page, end_line';

export function toRangeColumns(range: LineRange): RangeColumns {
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
