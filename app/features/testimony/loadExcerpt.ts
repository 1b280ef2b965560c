import { MAX_LINE_NUMBER } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import type { LineRange } from '@/data/ranges/lineRange';
import { joinLines, loadQuotation } from './quotations';

/** More than the widest row of a list can show. */
const EXCERPT_LINE_COUNT = 14;

/** An excerpt needs only the first two pages of a range. */
export function limitToOpeningPages({ start, end }: LineRange): LineRange {
  return end.page <= start.page + 1
    ? { start, end }
    : { start, end: { page: start.page + 1, line: MAX_LINE_NUMBER } };
}

/** Returns the opening words of a range. Each row of a long list loads its own. */
export async function loadExcerpt(
  sql: SqlReader,
  transcriptId: string,
  range: LineRange,
): Promise<string> {
  const { contentLines } = await loadQuotation(sql, transcriptId, limitToOpeningPages(range));
  return joinLines(contentLines.slice(0, EXCERPT_LINE_COUNT));
}
