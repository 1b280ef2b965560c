import { isEqual, uniqBy } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import {
  packLineTimes,
  unpackLineTimes,
  type LineTime,
  type LineTimeLog,
} from '@/data/core/recording';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import { tagLines } from '@/data/exchanges/tagLines';
import { createLineRange, type LinePosition } from '@/data/ranges/lineRange';
import { listMediaFiles, listPageTimes } from '@/data/repositories/recordingRepository';
import type { Alignment } from '@/features/transcript-replace/Alignment';
import { loadRecording } from './recordings';
import { analyzeSpeech, MS_PER_WORD } from './speechLines';

interface MovedTimes {
  lineTimes: LineTime[];
  /** Of `lineTimes`, those that were exact and no longer are. */
  estimatedCount: number;
  /** Old lines whose time has no certain position in the new text. */
  lostPositions: LinePosition[];
}

/** A start stays exact only on a line that starts with the same word, and an end likewise. */
function moveLineTime(alignment: Alignment, lineTime: LineTime): LineTime | null {
  const { oldWords, newWords } = alignment;
  const oldRange = createLineRange(lineTime);
  const { kind } = alignment.matchRange(oldRange);
  if (kind !== 'same' && kind !== 'reworded') return null;
  const oldSpan = oldWords.getWordSpan(oldRange);
  const span = { start: alignment.mapStart(oldSpan.start), end: alignment.mapEnd(oldSpan.end) };
  const newRange = newWords.getLineRange(span);
  const linesSpan = newWords.getWordSpan(newRange);
  if (lineTime.kind === 'end') {
    return linesSpan.end === span.end ? { ...lineTime, ...newRange.end } : null;
  }
  const precedingWordCount = span.start - linesSpan.start;
  if (precedingWordCount === 0) return { ...lineTime, ...newRange.start };
  const timeMs = Math.max(0, lineTime.timeMs - precedingWordCount * MS_PER_WORD);
  return { ...lineTime, ...newRange.start, kind: 'estimate', timeMs };
}

/** Moves each of `oldTimes` to the line that has its words in the new text of `alignment`. */
export async function moveLineTimes(
  alignment: Alignment,
  oldTimes: readonly LineTime[],
  signal?: AbortSignal,
): Promise<MovedTimes> {
  const yieldIfDue = createYieldPoint(signal);
  const movedTimes: MovedTimes = { lineTimes: [], estimatedCount: 0, lostPositions: [] };
  const keys = new Set<string>();
  for (const oldTime of oldTimes) {
    const newTime = moveLineTime(alignment, oldTime);
    const key = `${newTime?.page}:${newTime?.line} ${newTime?.kind}`;
    if (!newTime || keys.has(key)) {
      movedTimes.lostPositions.push({ page: oldTime.page, line: oldTime.line });
    } else {
      keys.add(key);
      movedTimes.lineTimes.push(newTime);
      if (newTime.kind !== oldTime.kind) movedTimes.estimatedCount += 1;
    }
    await yieldIfDue();
  }
  return movedTimes;
}

export interface LineTimePlan extends MovedTimes, LineTimeLog {}

/** Returns the exact times that the current text's stamps give, as if a sync file had stated them. */
async function listStampedTimes(sql: SqlReader, transcriptId: string): Promise<LineTime[]> {
  const { timeline } = await loadRecording(sql, transcriptId);
  return timeline.lines.flatMap(({ page, line, stampMs }, index): LineTime[] => {
    const start = timeline.starts[index];
    if (stampMs === null || start?.precision !== 'exact') return [];
    return [{ page, line, kind: 'syncFile', ...timeline.locateTime(start.timeMs) }];
  });
}

/**
 * Plans what replacing the text with `newPages` does to the line times. `alignment` is null if the
 * words are equal. `undoLog` is that of the Replace which is being undone.
 */
export async function planLineTimes(
  sql: SqlReader,
  transcriptId: string,
  newPages: readonly TranscriptPage[],
  alignment: Alignment | null,
  { undoLog, signal }: { undoLog?: LineTimeLog; signal?: AbortSignal },
): Promise<LineTimePlan> {
  const before = await listPageTimes(sql, transcriptId);
  const fileCount = (await listMediaFiles(sql, transcriptId)).length;
  const createPlan = (lineTimes: LineTime[], moved?: MovedTimes): LineTimePlan => {
    const after = packLineTimes(transcriptId, lineTimes).sort((a, b) => a.page - b.page);
    return { estimatedCount: 0, lostPositions: [], ...moved, lineTimes, before, after };
  };
  if (fileCount === 0) return createPlan([]);
  if (undoLog && isEqual(undoLog.after, before)) {
    return createPlan(
      unpackLineTimes(undoLog.before).filter(({ fileIndex }) => fileIndex < fileCount),
    );
  }
  // A final transcript often lacks the stamps of the rough draft.
  const { stampKind } = await analyzeSpeech(await tagLines(newPages));
  const oldTimes = uniqBy(
    [...unpackLineTimes(before), ...(stampKind ? [] : await listStampedTimes(sql, transcriptId))],
    ({ page, line, kind }) => `${page}:${line} ${kind}`,
  );
  if (!alignment) return createPlan(oldTimes);
  const movedTimes = await moveLineTimes(alignment, oldTimes, signal);
  return createPlan(movedTimes.lineTimes, movedTimes);
}
