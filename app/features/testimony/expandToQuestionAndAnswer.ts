import {
  compareLinePositions,
  createLineRange,
  findOverlappingRange,
  type LineRange,
} from '@/data/ranges/lineRange';
import { findPageIndex, type PageNumbering } from '@/data/ranges/pageNumbering';
import { createYieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { getNumbering, getPages } from '@/data/repositories/transcriptTextRepository';
import { groupIntoExchanges, splitIntoTurns } from './turns';

const MARGIN_GROWTH_FACTOR = 4;

/** Consecutive pages, by index in the numbering, and the ranges that lie on them. */
interface PageWindow {
  firstIndex: number;
  lastIndex: number;
  ranges: LineRange[];
}

function groupIntoWindows(
  numbering: readonly PageNumbering[],
  sortedRanges: readonly LineRange[],
  marginPageCount: number,
): PageWindow[] {
  const windows: PageWindow[] = [];
  for (const range of sortedRanges) {
    const firstIndex = Math.max(0, findPageIndex(numbering, range.start.page) - marginPageCount);
    const lastIndex = Math.min(
      numbering.length - 1,
      findPageIndex(numbering, range.end.page) + marginPageCount,
    );
    const previous = windows.at(-1);
    if (previous && firstIndex <= previous.lastIndex + 1) {
      previous.lastIndex = Math.max(previous.lastIndex, lastIndex);
      previous.ranges.push(range);
    } else {
      windows.push({ firstIndex, lastIndex, ranges: [range] });
    }
  }
  return windows;
}

/**
 * Widens each range to the start of its first question and the end of its last answer. A range in
 * colloquy widens to the speaker's turn. The result is in the order of `ranges`.
 *
 * Only nearby pages are read. No exchange crosses a question, so a window suffices once it holds a
 * question on each side of the range; the other ranges are tried again with a wider margin.
 */
export async function expandToQuestionAndAnswer(
  sql: SqlReader,
  transcriptId: string,
  ranges: readonly LineRange[],
): Promise<LineRange[]> {
  const yieldIfDue = createYieldPoint();
  const numbering = await getNumbering(sql, transcriptId);
  const expandedRanges = new Map<LineRange, LineRange>();
  let pendingRanges = [...ranges].sort((first, second) => first.start.page - second.start.page);

  for (let margin = 1; pendingRanges.length > 0; margin *= MARGIN_GROWTH_FACTOR) {
    for (const pageWindow of groupIntoWindows(numbering, pendingRanges, margin)) {
      const { firstIndex, lastIndex } = pageWindow;
      const turns = await splitIntoTurns(
        await getPages(sql, transcriptId, numbering[firstIndex]?.page, numbering[lastIndex]?.page),
      );
      const exchanges = groupIntoExchanges(turns);
      const questions = turns.filter((turn) => turn.role === 'question');
      const firstQuestion = questions[0]?.range.start;
      const lastQuestion = questions.at(-1)?.range.start;
      for (const range of pageWindow.ranges) {
        const hasStart = firstQuestion && compareLinePositions(firstQuestion, range.start) <= 0;
        const hasEnd = lastQuestion && compareLinePositions(range.end, lastQuestion) < 0;
        if ((hasStart || firstIndex === 0) && (hasEnd || lastIndex === numbering.length - 1)) {
          expandedRanges.set(range, {
            start:
              findOverlappingRange(exchanges, createLineRange(range.start))?.start ?? range.start,
            end: findOverlappingRange(exchanges, createLineRange(range.end))?.end ?? range.end,
          });
        }
      }
      await yieldIfDue();
    }
    pendingRanges = pendingRanges.filter((range) => !expandedRanges.has(range));
  }
  return ranges.map((range) => expandedRanges.get(range) ?? range);
}
