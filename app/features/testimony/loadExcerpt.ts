import type { LineRange } from '@/data/ranges/lineRange';
import type { SqlReader } from '@/data/database/Database';
import { getLinesOfRanges } from '@/data/repositories/transcriptTextRepository';
import { formatExcerpt, limitToOpeningPages } from './excerpts';

const EXCERPT_LINE_COUNT = 14;

/** Returns the opening words of a range. Each row of a long list loads its own. */
export async function loadExcerpt(
  sql: SqlReader,
  transcriptId: string,
  range: LineRange,
): Promise<string> {
  const [lines = []] = await getLinesOfRanges(sql, transcriptId, [limitToOpeningPages(range)]);
  return formatExcerpt(lines, EXCERPT_LINE_COUNT);
}
