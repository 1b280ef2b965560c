import { createYieldPoint } from '@/data/core/progress';
import type { TranscriptPage } from '@/data/core/transcriptText';
import { getLineTag, isContentRole, type LineRole, type LineTag } from '@/data/exchanges/lineTags';
import { tagLines } from '@/data/exchanges/tagLines';
import type { LineRange } from '@/data/ranges/lineRange';
import { createPageNumbering, getLineNumbers } from '@/data/ranges/pageNumbering';
import type { PageStructure } from '@/data/repositories/transcriptTextRepository';

/** What one speaker says without interruption, or one reporter's note. */
export interface Turn {
  role: LineRole;
  range: LineRange;
}

/** A turn or a passage, with the tag of its first line. It starts and ends on lines with text. */
interface Segment {
  tag: LineTag;
  range: LineRange;
}

/** Splits `pages` before each line whose tag has `boundary` set. */
export async function listSegments(
  pages: readonly PageStructure[],
  boundary: 'startsTurn' | 'startsPassage',
): Promise<Segment[]> {
  const yieldIfDue = createYieldPoint();
  const segments: Segment[] = [];
  let openSegment: Segment | undefined;
  for (const structure of pages) {
    const { page, lineTags } = structure;
    getLineNumbers(structure).forEach((line, index) => {
      const tag = getLineTag(lineTags, index);
      if (tag[boundary]) {
        openSegment = { tag, range: { start: { page, line }, end: { page, line } } };
        segments.push(openSegment);
      } else if (openSegment && isContentRole(tag.role)) {
        openSegment.range.end = { page, line };
      }
    });
    await yieldIfDue();
  }
  return segments;
}

/** Returns the turns of a whole transcript that need not be stored yet. */
export async function splitIntoTurns(pages: readonly TranscriptPage[]): Promise<Turn[]> {
  const structures = (await tagLines(pages)).map((page) => ({
    ...createPageNumbering(page),
    lineTags: page.lineTags,
  }));
  const segments = await listSegments(structures, 'startsTurn');
  return segments.map(({ tag, range }) => ({ role: tag.role, range }));
}
