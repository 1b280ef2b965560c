import type { LineRange } from '../../data/core/lineRange';
import type { SqlReader } from '../../data/database/Database';
import { getLinesOfRanges } from '../../data/repositories/transcriptTextRepository';
import { formatExcerpt } from './excerpts';

const EXCERPT_LINE_COUNT = 14;

/** Returns the opening words of a range. Each row of a long list loads its own. */
export async function loadExcerpt(
  sql: SqlReader,
  transcriptId: string,
  { start, end }: LineRange,
): Promise<string> {
  const openingRange = {
    start,
    end: end.page > start.page + 1 ? { page: start.page + 2, line: 1 } : end,
  };
  const [lines = []] = await getLinesOfRanges(sql, transcriptId, [openingRange]);
  return formatExcerpt(lines, EXCERPT_LINE_COUNT);
}
