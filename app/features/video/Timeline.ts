import { findFirstIndex } from '@/data/core/findFirstIndex';
import type { LineTime } from '@/data/core/recording';
import { findPositionIndex, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { MAX_MS_PER_WORD, MS_PER_WORD, type SpeechLine } from './speechLines';

/**
 * `relative` is a time stamp that nothing has aligned with the recording yet. The difference
 * between two such times is measured, but each one is an estimate.
 */
type Precision = 'exact' | 'relative' | 'estimated';

export interface TimePoint {
  /** From the start of the first file, with all files played one after another. */
  timeMs: number;
  precision: Precision;
  /** On a start that the user has moved: where the line before it ends. */
  previousEnd?: TimePoint;
}

export interface TimeSpan {
  start: TimePoint;
  end: TimePoint;
  /** The first and last lines of the range that are neither blank nor a header. */
  speechRange: LineRange;
}

/** The best source of times that a transcript has. */
export type SyncSource = 'syncFile' | 'timeCodes' | 'stamps' | 'taps' | 'none';

export interface StretchStatus {
  /** The first line with a stamp. A tap on a line without one makes the stretch an estimate. */
  position: LinePosition;
  isAligned: boolean;
}

/** Returns the sum of the `lengths` before each index, and then their total. */
export function computeOffsets(lengths: readonly number[]): number[] {
  const offsets = [0];
  lengths.forEach((length, index) => offsets.push((offsets[index] as number) + length));
  return offsets;
}

/** When each line of a transcript is spoken. Every lookup is a binary search. */
export class Timeline {
  constructor(
    readonly lines: readonly SpeechLine[],
    /** One for each of `lines`. The times never decrease. */
    readonly starts: readonly TimePoint[],
    /** The ends that the user has trimmed or confirmed, by line index. */
    private readonly endMsByIndex: ReadonlyMap<number, number>,
    /** The start of each file, and then the end of the last. */
    readonly fileOffsets: readonly number[],
    readonly source: SyncSource,
    /** Empty unless the stamps need taps: clock times, or time codes that do not fit the files. */
    readonly stretches: readonly StretchStatus[],
  ) {}

  get durationMs(): number {
    return this.fileOffsets.at(-1) ?? 0;
  }

  /** Returns the index of the line that is spoken at `timeMs`, or -1 before the first. */
  findLineIndex(timeMs: number): number {
    const { starts } = this;
    return (
      findFirstIndex(starts.length, (index) => (starts[index] as TimePoint).timeMs > timeMs) - 1
    );
  }

  /** Converts `timeMs` to a time within one file. A time on a boundary belongs to the later file. */
  locateTime(timeMs: number): Pick<LineTime, 'fileIndex' | 'timeMs'> {
    const { fileOffsets } = this;
    const fileIndex = findFirstIndex(
      fileOffsets.length - 2,
      (index) => (fileOffsets[index + 1] as number) > timeMs,
    );
    return { fileIndex, timeMs: Math.max(0, Math.round(timeMs - (fileOffsets[fileIndex] ?? 0))) };
  }

  /** Returns null if the range has only blank lines. */
  getSpan({ start, end }: LineRange): TimeSpan | null {
    const firstIndex = findPositionIndex(this.lines, start);
    const lastIndex = findPositionIndex(this.lines, { page: end.page, line: end.line + 1 }) - 1;
    if (lastIndex < firstIndex) return null;
    const getPosition = (index: number): LinePosition => {
      const { page, line } = this.lines[index] as SpeechLine;
      return { page, line };
    };
    return {
      start: this.starts[firstIndex] as TimePoint,
      end: this.getEnd(lastIndex),
      speechRange: { start: getPosition(firstIndex), end: getPosition(lastIndex) },
    };
  }

  /** True if a stretch starts within the span. Stamps do not measure the time between stretches. */
  spansStretches(start: TimePoint, end: TimePoint): boolean {
    return this.stretches.slice(1).some(({ position }) => {
      const { timeMs } = this.starts[findPositionIndex(this.lines, position)] as TimePoint;
      return start.timeMs < timeMs && timeMs <= end.timeMs;
    });
  }

  /** A line ends where the next one starts, unless a recess or the end of a file comes first. */
  private getEnd(index: number): TimePoint {
    const start = this.starts[index] as TimePoint;
    const trimmedEndMs = this.endMsByIndex.get(index);
    if (trimmedEndMs !== undefined && trimmedEndMs > start.timeMs) {
      return { timeMs: trimmedEndMs, precision: 'exact' };
    }
    const next = this.starts[index + 1];
    const getFileIndex = ({ timeMs }: TimePoint): number => this.locateTime(timeMs).fileIndex;
    const { wordCount, precedesRecess } = this.lines[index] as SpeechLine;
    if (next && getFileIndex(next) === getFileIndex(start)) {
      const end = next.previousEnd ?? next;
      const latestMs = start.timeMs + wordCount * MAX_MS_PER_WORD;
      return precedesRecess && end.timeMs > latestMs
        ? { timeMs: latestMs, precision: 'estimated' }
        : end;
    }
    const spokenMs = wordCount * MS_PER_WORD;
    const limitMs = next ? (this.fileOffsets[getFileIndex(start) + 1] as number) : Infinity;
    return { timeMs: Math.min(start.timeMs + spokenMs, limitMs), precision: 'estimated' };
  }
}
