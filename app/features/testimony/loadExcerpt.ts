import { MAX_LINE_NUMBER } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import { isContentRole } from '@/data/exchanges/lineTags';
import { compareLinePositions, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { getLinesOfRanges } from '@/data/repositories/transcriptTextRepository';
import { joinLines, splitIntoParagraphs, type Paragraph } from './quotations';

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

/** Returns the first two turns, usually a question and its answer, of the passage at `position`. */
export async function loadPassageOpening(
  sql: SqlReader,
  transcriptId: string,
  position: LinePosition,
): Promise<Paragraph[]> {
  const range = {
    start: { page: position.page - 1, line: 1 },
    end: { page: position.page + 1, line: MAX_LINE_NUMBER },
  };
  const [lines = []] = await getLinesOfRanges(sql, transcriptId, [range]);
  const contentLines = lines.filter(({ tag }) => isContentRole(tag.role));
  const startIndex = contentLines.findLastIndex(
    (line) => line.tag.startsPassage && compareLinePositions(line, position) <= 0,
  );
  return splitIntoParagraphs({ contentLines: contentLines.slice(Math.max(startIndex, 0)) }).slice(
    0,
    2,
  );
}
