import type { SqlReader } from '@/data/database/Database';
import { createLineRange, findOverlappingRange, type LineRange } from '@/data/ranges/lineRange';
import { getPageStructures } from '@/data/repositories/transcriptTextRepository';
import { listSegments } from './turns';

/**
 * Widens each range to the start of its first question and the end of its last answer. Outside
 * exchanges, a range widens to its paragraph. The result is in the order of `ranges`.
 */
export async function expandToQuestionAndAnswer(
  sql: SqlReader,
  transcriptId: string,
  ranges: readonly LineRange[],
): Promise<LineRange[]> {
  const segments = await listSegments(await getPageStructures(sql, transcriptId), 'startsPassage');
  const passages = segments.map(({ range }) => range);
  return ranges.map(({ start, end }) => ({
    start: findOverlappingRange(passages, createLineRange(start))?.start ?? start,
    end: findOverlappingRange(passages, createLineRange(end))?.end ?? end,
  }));
}
