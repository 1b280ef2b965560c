import type { TranscriptPage } from '@/data/core/transcriptText';
import type { SqlTransaction } from '@/data/database/Database';
import {
  containsPosition,
  createLineRange,
  type LinePosition,
  type LineRange,
} from '@/data/ranges/lineRange';
import { findPageIndex } from '@/data/ranges/pageNumbering';
import { insertRestrictions } from '@/data/repositories/restrictionRepository';
import {
  findStrictest,
  loadTestimonyStatus,
  type LegendRange,
  type TestimonyStatus,
} from '@/features/testimony/TestimonyStatus';
import type { ReplacementPlan } from './planReplacement';

/** Returns the lines of the new text that have the words of the old pages of `range`. */
function mapPages({ oldText, alignment }: ReplacementPlan, range: LineRange): LineRange {
  const getOldPosition = (page: number, lineIndex: 0 | -1): LinePosition => ({
    page,
    line: oldText.pages[findPageIndex(oldText.pages, page)]?.lines.at(lineIndex)?.line ?? 1,
  });
  const [start, end] = [getOldPosition(range.start.page, 0), getOldPosition(range.end.page, -1)];
  if (!alignment) return { start, end };
  return (
    alignment.matchRange({ start, end }).range ??
    createLineRange(alignment.mapPosition(start), alignment.mapPosition(end))
  );
}

/** Returns the runs of lines in `legend.range` that `status` restricts less than `legend` does. */
function findUnprotectedRanges(
  pages: readonly TranscriptPage[],
  status: TestimonyStatus,
  legend: LegendRange,
): LineRange[] {
  const ranges: LineRange[] = [];
  let isInRun = false;
  for (const { page, lines } of pages) {
    if (page < legend.range.start.page || page > legend.range.end.page) continue;
    for (const { line } of lines) {
      const position = { page, line };
      const current = status.getLegend(createLineRange(position));
      const isProtected = current !== null && findStrictest([current, legend]) === current;
      const isUnprotected = !isProtected && containsPosition(legend.range, position);
      if (isUnprotected && isInRun) (ranges.at(-1) as LineRange).end = position;
      else if (isUnprotected) ranges.push(createLineRange(position));
      isInRun = isUnprotected;
    }
  }
  return ranges;
}

/**
 * Restricts the lines that lose their printed legend in the new file, as they can in a final
 * transcript. Only the user can say that the testimony is no longer protected.
 */
export async function keepDroppedLegends(
  transaction: SqlTransaction,
  plan: ReplacementPlan,
  oldLegends: readonly LegendRange[],
  generateId: () => string,
): Promise<void> {
  const transcriptId = plan.transcript.id;
  const status = await loadTestimonyStatus(transaction, transcriptId);
  const createdAt = new Date().toISOString();
  const restrictions = oldLegends.flatMap((legend) =>
    findUnprotectedRanges(plan.newText.pages, status, {
      ...legend,
      range: mapPages(plan, legend.range),
    }).map((range) => ({ id: generateId(), transcriptId, level: legend.level, range, createdAt })),
  );
  await insertRestrictions(transaction, restrictions);
}
