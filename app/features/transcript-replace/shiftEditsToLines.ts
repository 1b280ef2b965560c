import { rangeRight } from 'es-toolkit';
import { forEachInBatches, ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import type { Edit } from './findEdits';
import type { WordSequence } from './WordSequence';

/** About one page of words. It bounds the work for each edit in repetitive text. */
export const MAX_SHIFT_LENGTH = 200;

interface ShiftRange {
  /** The version that has the inserted or deleted words, from `start` up to `end`. */
  words: WordSequence;
  start: number;
  end: number;
  backward: number;
  forward: number;
}

/**
 * Returns by how many words an insertion or deletion can move without changing the result, because
 * it starts or ends like the adjacent text ("Did you …"). Returns null if `edit` is a replacement.
 */
export function getShiftRange(
  edit: Edit,
  oldWords: WordSequence,
  newWords: WordSequence,
): ShiftRange | null {
  if (edit.oldStart !== edit.oldEnd && edit.newStart !== edit.newEnd) return null;
  const [words, start, end] =
    edit.newStart === edit.newEnd
      ? [oldWords, edit.oldStart, edit.oldEnd]
      : [newWords, edit.newStart, edit.newEnd];
  const { wordIds } = words;
  let [backward, forward] = [0, 0];
  while (
    backward < Math.min(MAX_SHIFT_LENGTH, start) &&
    wordIds[start - 1 - backward] === wordIds[end - 1 - backward]
  )
    backward += 1;
  while (forward < MAX_SHIFT_LENGTH && wordIds[start + forward] === wordIds[end + forward])
    forward += 1;
  return { words, start, end, backward, forward };
}

/** Moves each insertion and deletion to where it covers whole turns, or else whole lines. */
export async function shiftEditsToLines(
  edits: Edit[],
  oldWords: WordSequence,
  newWords: WordSequence,
  yieldIfDue: YieldPoint,
): Promise<void> {
  await forEachInBatches(edits, ROW_BATCH_SIZE, yieldIfDue, (edit, index) => {
    const range = getShiftRange(edit, oldWords, newWords);
    if (!range || range.backward + range.forward === 0) return;
    const { words, start, end } = range;
    const minShift = Math.max(
      -range.backward,
      (edits[index - 1]?.oldEnd ?? -1) + 1 - edit.oldStart,
    );
    const maxShift = Math.min(
      range.forward,
      (edits[index + 1]?.oldStart ?? Infinity) - 1 - edit.oldEnd,
    );
    const shifts = rangeRight(minShift, Math.max(minShift, maxShift + 1));
    const findShift = (isBoundary: (wordIndex: number) => boolean): number | undefined =>
      shifts.find((shift) => isBoundary(start + shift) && isBoundary(end + shift));
    const shift =
      findShift((wordIndex) => words.isTurnBoundary(wordIndex)) ??
      findShift((wordIndex) => words.startsLine(wordIndex)) ??
      0;
    edits[index] = {
      oldStart: edit.oldStart + shift,
      oldEnd: edit.oldEnd + shift,
      newStart: edit.newStart + shift,
      newEnd: edit.newEnd + shift,
    };
  });
}
