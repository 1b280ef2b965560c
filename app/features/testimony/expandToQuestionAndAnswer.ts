import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { getLineTag, isContentRole } from '@/data/exchanges/lineTags';
import { createLineRange, findOverlappingRange, type LineRange } from '@/data/ranges/lineRange';
import { getLineNumbers } from '@/data/ranges/pageNumbering';
import {
  getPageStructures,
  type PageStructure,
} from '@/data/repositories/transcriptTextRepository';

/** Returns the range of each passage in `pages`. It starts and ends on lines with text. */
async function listPassages(pages: readonly PageStructure[]): Promise<LineRange[]> {
  const yieldIfDue = createYieldPoint();
  const passages: LineRange[] = [];
  let openPassage: LineRange | undefined;
  for (const structure of pages) {
    const { page, lineTags } = structure;
    getLineNumbers(structure).forEach((line, index) => {
      const tag = getLineTag(lineTags, index);
      if (tag.startsPassage) {
        openPassage = { start: { page, line }, end: { page, line } };
        passages.push(openPassage);
      } else if (openPassage && isContentRole(tag.role)) {
        openPassage.end = { page, line };
      }
    });
    await yieldIfDue();
  }
  return passages;
}

/**
 * Widens each range to the start of its first question and the end of its last answer. Outside
 * exchanges, a range widens to its paragraph. The result is in the order of `ranges`.
 */
export async function expandToQuestionAndAnswer(
  sql: SqlReader,
  transcriptId: string,
  ranges: readonly LineRange[],
): Promise<LineRange[]> {
  const passages = await listPassages(await getPageStructures(sql, transcriptId));
  return ranges.map(({ start, end }) => ({
    start: findOverlappingRange(passages, createLineRange(start))?.start ?? start,
    end: findOverlappingRange(passages, createLineRange(end))?.end ?? end,
  }));
}
