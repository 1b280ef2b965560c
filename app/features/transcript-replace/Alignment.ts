import { isEqual, sumBy } from 'es-toolkit';
import { findFirstIndex } from '@/data/core/findFirstIndex';
import { compareLineRanges, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { TranscriptPage } from '@/data/core/transcriptText';
import { findEdits, getNewSpan, getOldSpan, type Edit } from './findEdits';
import { RepeatDetector } from './RepeatDetector';
import { getShiftRange, MAX_SHIFT_LENGTH, shiftEditsToLines } from './shiftEditsToLines';
import { WordSequence, type Span } from './WordSequence';

/**
 * `same`: the turns that the range touches have the same words, figures and speakers.
 * `reworded`: certainly the same testimony, with corrections in those turns.
 * `uncertain`: `range` is only a suggestion. `missing`: the testimony was not found.
 */
export type RangeMatch =
  { kind: 'same' | 'reworded' | 'uncertain'; range: LineRange } | { kind: 'missing'; range: null };

/** The word count of a typical correction. A longer edit is added, cut or rewritten text. */
const MAX_CORRECTION_LENGTH = 4;
/** The limit for an edit at least CONTEXT_LENGTH words from both ends: about one parenthetical. */
const MAX_INNER_EDIT_LENGTH = 12;
/** Below this share of equal words, a range was rewritten. One correction in 3 words is above it. */
const MIN_SIMILARITY = 0.6;
/** A shorter range, such as "Yes.", is not unique, so the words before it must match too. */
const MIN_DISTINCTIVE_LENGTH = 12;
/** The context that is compared around a range or an edit: about one line of testimony. */
const CONTEXT_LENGTH = 10;
/** Drafts of one testimony share far more than half of their words, and unrelated ones far fewer. */
const MIN_VERSION_SIMILARITY = 0.5;

/** The correspondence between the words of two versions of a transcript. */
export class Alignment {
  /** False below MIN_VERSION_SIMILARITY, in which case no match is certain. */
  readonly isRelated: boolean;

  private constructor(
    readonly oldWords: WordSequence,
    readonly newWords: WordSequence,
    readonly edits: readonly Edit[],
    private readonly cutText: RepeatDetector,
    private readonly addedText: RepeatDetector,
  ) {
    const [oldLength, newLength] = [oldWords.wordIds.length, newWords.wordIds.length];
    const equalCount = oldLength - sumBy(edits, (edit) => edit.oldEnd - edit.oldStart);
    this.isRelated = equalCount >= Math.min(oldLength, newLength) * MIN_VERSION_SIMILARITY;
  }

  static async create(
    oldPages: readonly TranscriptPage[],
    newPages: readonly TranscriptPage[],
    { signal, onProgress }: ProgressOptions = {},
  ): Promise<Alignment> {
    const yieldIfDue = createYieldPoint(signal);
    const idByWord = new Map<string, number>();
    const oldWords = await WordSequence.create(oldPages, idByWord, yieldIfDue);
    onProgress?.(0.3);
    const newWords = await WordSequence.create(newPages, idByWord, yieldIfDue);
    onProgress?.(0.6);
    const edits = await findEdits(oldWords.wordIds, newWords.wordIds, yieldIfDue);
    await shiftEditsToLines(edits, oldWords, newWords, yieldIfDue);
    const cutText = await RepeatDetector.create(oldWords, edits.map(getOldSpan), yieldIfDue);
    const addedText = await RepeatDetector.create(newWords, edits.map(getNewSpan), yieldIfDue);
    return new Alignment(oldWords, newWords, edits, cutText, addedText);
  }

  /** Returns the new line nearest to the old `position`, without checking the match. */
  mapPosition(position: LinePosition): LinePosition {
    const start = this.mapStart(
      this.oldWords.getWordSpan({ start: position, end: position }).start,
    );
    return this.newWords.getLineRange({ start, end: start }).start;
  }

  /** Returns the new lines nearest to `oldRange`, even if its words are gone. */
  mapRange(oldRange: LineRange): LineRange {
    const start = this.mapPosition(oldRange.start);
    return this.matchRange(oldRange).range ?? { start, end: start };
  }

  matchRange(oldRange: LineRange): RangeMatch {
    const span = this.oldWords.getWordSpan(oldRange);
    if (span.start === span.end) {
      const position = this.mapPosition(oldRange.start);
      return { kind: 'uncertain', range: { start: position, end: position } };
    }
    const mappedSpan = { start: this.mapStart(span.start), end: this.mapEnd(span.end) };
    const edits = this.getEditsWithin(span);
    const isReplacedWhole = edits.some(
      (edit) =>
        edit.oldStart <= span.start &&
        edit.oldEnd >= span.end &&
        getEditLength(edit) > MAX_INNER_EDIT_LENGTH,
    );
    if (mappedSpan.end <= mappedSpan.start || isReplacedWhole)
      return { kind: 'missing', range: null };

    // A range that reached the end of a turn includes the words that were added to that turn.
    const newSpan = this.oldWords.isTurnBoundary(span.end)
      ? { ...mappedSpan, end: this.newWords.getTurnSpan(mappedSpan).end }
      : mappedSpan;
    const range = this.keepBlankLines(oldRange, span, this.newWords.getLineRange(newSpan));
    const isCertain =
      this.isRelated &&
      newSpan.end - mappedSpan.end <= MAX_CORRECTION_LENGTH &&
      this.isMatchCertain(span, mappedSpan, edits);
    if (!isCertain) return { kind: 'uncertain', range };
    const isSame = this.hasEqualTurns(span, newSpan) && !this.findAddedContinuation(span);
    return { kind: isSame ? 'same' : 'reworded', range };
  }

  /**
   * Returns the edit that adds turns directly after `span`, unless they start a new question. They
   * can qualify its testimony: an objection, or the rest of an interrupted answer.
   */
  findAddedContinuation({ end }: Span): Edit | undefined {
    const edit = this.edits[this.findEditIndex(({ oldStart }) => oldStart >= end)];
    if (edit?.oldStart !== end || edit.newStart === edit.newEnd) return undefined;
    const { newWords } = this;
    const isContinuation =
      newWords.isTurnBoundary(edit.newStart) && !newWords.startsQuestion(edit.newStart);
    return isContinuation ? edit : undefined;
  }

  private hasEqualTurns(span: Span, newSpan: Span): boolean {
    const oldTurns = this.oldWords.getTurnSpan(span);
    const newTurns = this.newWords.getTurnSpan(newSpan);
    return (
      this.getEditsWithin(oldTurns).length === 0 &&
      this.mapStart(oldTurns.start) === newTurns.start &&
      this.mapEnd(oldTurns.end) === newTurns.end
    );
  }

  private isMatchCertain(span: Span, newSpan: Span, edits: readonly Edit[]): boolean {
    const length = span.end - span.start;
    const isInner = (edit: Edit): boolean =>
      edit.oldStart - span.start >= CONTEXT_LENGTH && span.end - edit.oldEnd >= CONTEXT_LENGTH;
    const isTooLong = (edit: Edit): boolean =>
      getEditLength(edit) > (isInner(edit) ? MAX_INNER_EDIT_LENGTH : MAX_CORRECTION_LENGTH);
    const minEqualCount = Math.max(length, newSpan.end - newSpan.start) * MIN_SIMILARITY;
    if (edits.some(isTooLong) || countEqualWords(span, edits) < minEqualCount) return false;
    if (this.isInRepeatedText(span) || this.hasUnmatchedCopy(span, newSpan)) return false;
    return length >= MIN_DISTINCTIVE_LENGTH || this.isContextIntact(span);
  }

  private isContextIntact({ start }: Span): boolean {
    const context = { start: Math.max(0, start - CONTEXT_LENGTH), end: start };
    // `start + 1` includes an insertion directly before the span.
    const edits = this.getEditsWithin({ start: context.start, end: start + 1 });
    if (edits.some((edit) => getEditLength(edit) > MAX_CORRECTION_LENGTH)) return false;
    return countEqualWords(context, edits) >= (context.end - context.start) * MIN_SIMILARITY;
  }

  /** True if an insertion or deletion could equally be positioned over more than half of `span`. */
  private isInRepeatedText(span: Span): boolean {
    return this.getEditsWithin(widenSpan(span)).some((edit) => {
      const shift = getShiftRange(edit, this.oldWords, this.newWords);
      if (!shift) return false;
      const overlap =
        Math.min(span.end, edit.oldEnd + shift.forward) -
        Math.max(span.start, edit.oldStart - shift.backward);
      return overlap > (span.end - span.start) / 2;
    });
  }

  /** True if the words have a copy that the diff could as well have paired them with. */
  private hasUnmatchedCopy(span: Span, newSpan: Span): boolean {
    const { oldWords, newWords, addedText, cutText } = this;
    if (addedText.hasExactCopy(oldWords, span) || cutText.hasExactCopy(newWords, newSpan))
      return true;
    const nearbyEdits = this.getEditsWithin(widenSpan(span));
    if (nearbyEdits.every((edit) => getEditLength(edit) <= MAX_CORRECTION_LENGTH)) return false;
    const addedSpans = nearbyEdits.map((edit) => clipSpan(getNewSpan(edit), widenSpan(newSpan)));
    const cutSpans = nearbyEdits.map((edit) => clipSpan(getOldSpan(edit), widenSpan(span)));
    return (
      addedText.hasSimilarCopy(oldWords, span, addedSpans) ||
      cutText.hasSimilarCopy(newWords, newSpan, cutSpans)
    );
  }

  /** Returns the edits that change a word of the span or add words between two of them. */
  private getEditsWithin({ start, end }: Span): Edit[] {
    return this.edits.slice(
      this.findEditIndex((edit) => edit.oldEnd > start),
      this.findEditIndex((edit) => edit.oldStart >= end),
    );
  }

  private findEditIndex(isReached: (edit: Edit) => boolean): number {
    return findFirstIndex(this.edits.length, (index) => isReached(this.edits[index] as Edit));
  }

  /** Maps a span's start. Inside an edit, it keeps its distance from the edit's end. */
  mapStart(oldIndex: number): number {
    const edit = this.edits[this.findEditIndex(({ oldStart }) => oldStart > oldIndex) - 1];
    if (!edit) return oldIndex;
    const isWholeCorrection =
      oldIndex === edit.oldStart &&
      oldIndex < edit.oldEnd &&
      getEditLength(edit) <= MAX_CORRECTION_LENGTH;
    return isWholeCorrection
      ? edit.newStart
      : Math.max(edit.newStart, edit.newEnd + oldIndex - edit.oldEnd);
  }

  /** Maps a span's end. Inside an edit, it keeps its distance from the edit's start. */
  mapEnd(oldIndex: number): number {
    const edit = this.edits[this.findEditIndex(({ oldStart }) => oldStart >= oldIndex) - 1];
    if (!edit) return oldIndex;
    const isWholeCorrection =
      oldIndex === edit.oldEnd && getEditLength(edit) <= MAX_CORRECTION_LENGTH;
    if (oldIndex > edit.oldEnd || isWholeCorrection) return edit.newEnd + oldIndex - edit.oldEnd;
    return Math.min(edit.newEnd, edit.newStart + oldIndex - edit.oldStart);
  }

  /** Returns `oldRange`, with any blank lines at its ends, if its words have not moved. */
  private keepBlankLines(oldRange: LineRange, span: Span, newRange: LineRange): LineRange {
    const countLines = (words: WordSequence): number => {
      const { start, end } = words.getLineSpan(oldRange);
      return end - start;
    };
    const isUnmoved =
      compareLineRanges(this.oldWords.getLineRange(span), newRange) === 0 &&
      countLines(this.oldWords) === countLines(this.newWords) &&
      isEqual(this.newWords.getWordSpan(oldRange), this.newWords.getWordSpan(newRange));
    return isUnmoved ? oldRange : newRange;
  }
}

function widenSpan({ start, end }: Span): Span {
  return { start: start - MAX_SHIFT_LENGTH, end: end + MAX_SHIFT_LENGTH };
}

function clipSpan(span: Span, bounds: Span): Span {
  return { start: Math.max(span.start, bounds.start), end: Math.min(span.end, bounds.end) };
}

function getEditLength(edit: Edit): number {
  return Math.max(edit.oldEnd - edit.oldStart, edit.newEnd - edit.newStart);
}

function countEqualWords({ start, end }: Span, edits: readonly Edit[]): number {
  const countEditedWords = (edit: Edit): number =>
    Math.max(0, Math.min(end, edit.oldEnd) - Math.max(start, edit.oldStart));
  return end - start - sumBy(edits, countEditedWords);
}
