import { MAX_LINE_NUMBER } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import { isContentRole } from '@/data/exchanges/lineTags';
import type { LineRange } from '@/data/ranges/lineRange';
import { getLinesOfRanges } from '@/data/repositories/transcriptTextRepository';
import { joinLines } from './quotations';

/** More than the widest row of a list can show. */
const EXCERPT_LINE_COUNT = 14;

/** An excerpt needs only the first two pages of a range. */
export function limitToOpeningPages({ start, end }: LineRange): LineRange {
  return end.page <= start.page + 1
    ? { start, end }
    : { start, end: { page: start.page + 1, line: MAX_LINE_NUMBER } };
}

/** Returns the opening words of a range for a screen, never an output. Each row of a long list loads its own. */
export async function loadExcerpt(
  sql: SqlReader,
  transcriptId: string,
  range: LineRange,
): Promise<string> {
  const [lines = []] = await getLinesOfRanges(sql, transcriptId, [limitToOpeningPages(range)]);
  const contentLines = lines.filter(({ tag }) => isContentRole(tag.role));
  return joinLines(contentLines.slice(0, EXCERPT_LINE_COUNT));
}
