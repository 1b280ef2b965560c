import type { LineRange } from '../../data/core/lineRange';
import { MAX_LINE_NUMBER } from '../../data/core/transcriptText';
import type { SqlReader } from '../../data/database/Database';
import { getLinesOfRanges } from '../../data/repositories/transcriptTextRepository';
import { formatExcerpt } from '../testimony/excerpts';

/** Returns the opening words of `range`. It reads at most two pages, however long the range is. */
export async function loadExcerpt(
  sql: SqlReader,
  transcriptId: string,
  { start, end }: LineRange,
): Promise<string> {
  const clippedEnd =
    end.page > start.page + 1 ? { page: start.page + 1, line: MAX_LINE_NUMBER } : end;
  const [lines = []] = await getLinesOfRanges(sql, transcriptId, [{ start, end: clippedEnd }]);
  return formatExcerpt(lines);
}
