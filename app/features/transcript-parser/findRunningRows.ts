import {
  forEachInBatches,
  PAGE_BATCH_SIZE,
  ROW_BATCH_SIZE,
  type YieldPoint,
} from '@/data/core/progress';
import type { TranscriptLine } from '@/data/core/transcriptText';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import { readLegend } from './legends/readLegend';
import { getTextAfterPrefix } from './parseLinePrefix';
import type { Row } from './parserTypes';
import { blankStamps, MAX_MARGIN_ROW_LENGTH } from './readMarginRow';

/** A row can be equal in two consecutive gaps by chance, but in three it is a header or footer. */
const MIN_CONSECUTIVE_GAP_COUNT = 3;

interface Recurrence {
  gapCount: number;
  lastGapIndex: number;
  lastText: string;
  consecutiveCount: number;
  hasRun: boolean;
}

/**
 * Returns the running headers and footers: rows that recur between half of the pages with only their
 * digits changing, or unchanged on several pages in a row (`Doe - direct`). A stamp or a
 * confidentiality legend counts even if it occurs once.
 */
export async function findRunningRows(
  gaps: readonly (readonly Row[])[],
  yieldIfDue: YieldPoint,
): Promise<Set<Row>> {
  const recurrences = new Map<string, Recurrence>();
  // Most rows repeat a header or footer exactly, so each distinct text is classified once.
  const recurrencesByText = new Map<string, Recurrence | null>();
  function getRecurrence(row: Row): Recurrence | null {
    if (row.text.length > MAX_MARGIN_ROW_LENGTH) return null;
    const signature = getSignature(row);
    if (!recurrences.has(signature)) {
      if (isSpeech(row.text)) return null;
      recurrences.set(signature, createRecurrence());
    }
    return recurrences.get(signature) ?? null;
  }

  const occurrences: { row: Row; recurrence: Recurrence }[] = [];
  await forEachInBatches(gaps, PAGE_BATCH_SIZE, yieldIfDue, (gap, gapIndex) => {
    for (const row of gap) {
      let recurrence = recurrencesByText.get(row.text);
      if (recurrence === undefined) {
        recurrence = getRecurrence(row);
        recurrencesByText.set(row.text, recurrence);
      }
      if (!recurrence) continue;
      occurrences.push({ row, recurrence });
      countOccurrence(recurrence, gapIndex, row.text.trimStart());
    }
  });

  const minGapCount = Math.max(2, (gaps.length - 1) / 2);
  const runningRows = new Set<Row>();
  await forEachInBatches(occurrences, ROW_BATCH_SIZE, yieldIfDue, ({ row, recurrence }) => {
    const isRunning = recurrence.hasRun || recurrence.gapCount >= minGapCount;
    if (isRunning || isStampOrLegend(row.text)) runningRows.add(row);
  });
  return runningRows;
}

function isStampOrLegend(text: string): boolean {
  const legendText = readLegend(text.trimStart(), false)?.text;
  const unstampedText = blankStamps(text);
  if (legendText === undefined) return unstampedText === '';
  return !/\w/.test(unstampedText.replace(/\s+/g, ' ').replace(legendText, ''));
}

/**
 * True if `text` starts with a speaker's mark. Such a row is content even if it recurs, as `BY MR.
 * REYES:` can below the last line of many pages.
 */
export function isSpeech(text: string): boolean {
  return (findSpeakerMark(text.trimStart())?.endOffset ?? 0) > 0;
}

export function isSpeechRow(row: Row): boolean {
  return isSpeech(getTextAfterPrefix(row));
}

export function hasSpeech(lines: readonly TranscriptLine[]): boolean {
  return lines.some(({ text }) => isSpeech(text));
}

/**
 * Returns the text of `row` without spaces and digits, which change from page to page. A row
 * without letters keeps its digits, since it can be a ZIP code.
 */
export function getSignature(row: Row): string {
  const words = row.text.trimStart();
  return (row.signature ??= words.replace(/[A-Za-z]/.test(words) ? /[\d\s]+/g : /\s+/g, ''));
}

function createRecurrence(): Recurrence {
  return { gapCount: 0, lastGapIndex: -1, lastText: '', consecutiveCount: 0, hasRun: false };
}

function countOccurrence(recurrence: Recurrence, gapIndex: number, text: string): void {
  if (recurrence.lastGapIndex === gapIndex) return;
  const continuesRun = recurrence.lastGapIndex === gapIndex - 1 && recurrence.lastText === text;
  recurrence.consecutiveCount = continuesRun ? recurrence.consecutiveCount + 1 : 1;
  recurrence.hasRun ||= recurrence.consecutiveCount >= MIN_CONSECUTIVE_GAP_COUNT;
  recurrence.gapCount += 1;
  recurrence.lastGapIndex = gapIndex;
  recurrence.lastText = text;
}
