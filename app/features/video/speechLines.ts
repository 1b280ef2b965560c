import { createYieldPoint, forEachInBatches, PAGE_BATCH_SIZE } from '@/data/core/progress';
import { findSpeakerMark } from '@/data/exchanges/speakers';
import type { TranscriptPage } from '@/data/core/transcriptText';
import { getLineTag, isContentRole } from '@/data/exchanges/lineTags';
import type { LinePosition } from '@/data/ranges/lineRange';

/** 160 words a minute with pauses, which is about the customary minute for a page of testimony. */
export const MS_PER_WORD = 375;

/** A slow speaker takes twice the average. */
export const MAX_MS_PER_WORD = 2 * MS_PER_WORD;

const HOUR_MS = 3_600_000;
/** NTSC video, whose frame number ends a time code such as `00:00:30:15`. */
const FRAMES_PER_SECOND = 30;
/** A longer silence counts as a recess even if the text names none. A false positive needs one more tap. */
const MAX_SILENCE_MS = 120_000;
/** The limit after someone has asked to go off the record: longer than an ordinary pause. */
const MAX_ANNOUNCED_SILENCE_MS = 10_000;
/** The videographer's announcement follows counsel's request within this many lines. */
const ANNOUNCEMENT_LINE_COUNT = 4;

const TIMESTAMP_PATTERN = /^(\d+):(\d\d)(?::(\d\d)(?:([.:])(\d+))?)? ?([ap])?/i;
const WORD_PATTERN = /[^\s-]+/g;
const RECESS_PATTERN = /recess|off.the.(?:video )?record|\bbreak\b|lunch|adjourn/i;

/** A line that is neither blank nor a running header. */
export interface SpeechLine extends LinePosition {
  /** 0 for the reporter's notes, which nobody speaks. */
  wordCount: number;
  /** The time stamp. Null if the line has none, or repeats the previous one. */
  stampMs: number | null;
  /** True on the last spoken line before a recess, during which a camera may have kept running. */
  precedesRecess: boolean;
}

/** The lines between two recesses, in which the clock and the recording advance together. */
export interface Stretch {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export interface Speech {
  lines: SpeechLine[];
  /** A time code counts from the start of the recording, and a clock time from midnight. */
  stampKind: 'timeCode' | 'clock' | null;
  /** False if the stamps have only hours and minutes. */
  hasSeconds: boolean;
  /** Each has at least one stamp. A time code starts a new one only where it restarts. */
  stretches: Stretch[];
}

function parseTimestamp(match: RegExpExecArray): number {
  const digits = match[5] ?? '0';
  const isFrameNumber = match[4] === ':' && digits.length === 2;
  const fraction = isFrameNumber ? Number(digits) / FRAMES_PER_SECOND : Number(`0.${digits}`);
  const meridiem = match[6]?.toLowerCase();
  const hour = meridiem ? (Number(match[1]) % 12) + (meridiem === 'p' ? 12 : 0) : Number(match[1]);
  const seconds = Number(match[2]) * 60 + Number(match[3] ?? 0) + fraction;
  return hour * HOUR_MS + Math.round(seconds * 1000);
}

/** `recessIndexes` are the lines whose text mentions a recess. */
function findStretches(
  { lines, stampKind, hasSeconds }: Omit<Speech, 'stretches'>,
  recessIndexes: ReadonlySet<number>,
): Stretch[] {
  const roundingMs = hasSeconds ? 1000 : 60_000;
  const startIndexes: number[] = [];
  let previous: { index: number; stampMs: number } | null = null;
  let wordCount = 0;
  let addedMs = 0;
  let mentionIndex = -Infinity;
  let noteIndex = -Infinity;
  lines.forEach((line, index) => {
    if (line.stampMs !== null) {
      // A clock without AM and PM goes from 12:59 to 1:00.
      const dropMs = previous ? previous.stampMs - line.stampMs - addedMs : 0;
      if (stampKind === 'clock' && dropMs > 11 * HOUR_MS) addedMs += 12 * HOUR_MS;
      line.stampMs += addedMs;
      if (!previous) {
        startIndexes.push(0);
      } else {
        const elapsedMs = line.stampMs - previous.stampMs;
        const silenceMs = elapsedMs - roundingMs - wordCount * MAX_MS_PER_WORD;
        const isAnnounced = mentionIndex >= previous.index - ANNOUNCEMENT_LINE_COUNT;
        const isRecess =
          noteIndex > previous.index ||
          silenceMs > (isAnnounced ? MAX_ANNOUNCED_SILENCE_MS : MAX_SILENCE_MS);
        const hasRestarted = elapsedMs < -MAX_ANNOUNCED_SILENCE_MS;
        if (hasRestarted || (stampKind === 'clock' && isRecess)) {
          const recessIndex = noteIndex > previous.index ? noteIndex : mentionIndex;
          startIndexes.push(recessIndex >= previous.index ? recessIndex + 1 : index);
        }
      }
      previous = { index, stampMs: line.stampMs };
      wordCount = 0;
    }
    wordCount += line.wordCount;
    if (!recessIndexes.has(index)) return;
    mentionIndex = index;
    if (line.wordCount === 0) noteIndex = index;
  });
  return startIndexes.map((startIndex, index) => ({
    startIndex,
    endIndex: startIndexes[index + 1] ?? lines.length,
  }));
}

/** Marks the last spoken line before each recess note, and before each stretch but the first. */
function markRecesses({ lines, stretches }: Speech, recessIndexes: ReadonlySet<number>): void {
  const startIndexes = new Set(stretches.map(({ startIndex }) => startIndex));
  let spokenLine: SpeechLine | undefined;
  lines.forEach((line, index) => {
    const isRecess = startIndexes.has(index) || (line.wordCount === 0 && recessIndexes.has(index));
    if (isRecess && spokenLine) spokenLine.precedesRecess = true;
    if (line.wordCount > 0) spokenLine = line;
  });
}

/** Returns the word counts, time stamps and recesses of `pages`. */
export async function analyzeSpeech(
  pages: readonly (TranscriptPage & { lineTags: string })[],
): Promise<Speech> {
  const speech: Omit<Speech, 'stretches'> = { lines: [], stampKind: null, hasSeconds: false };
  const recessIndexes = new Set<number>();
  let previousTimestamp: string | null = null;

  function readStamp(timestamp: string | null): number | null {
    const match = timestamp !== previousTimestamp && TIMESTAMP_PATTERN.exec(timestamp ?? '');
    if (!match) return null;
    previousTimestamp = timestamp;
    const stampMs = parseTimestamp(match);
    // Firms print 00:00:00 on the pages that were not recorded, also among clock times.
    if (speech.stampKind === null && stampMs > 0) {
      speech.hasSeconds = match[3] !== undefined;
      // No deposition starts in the hour after midnight. Time codes that start later count as clock times.
      speech.stampKind = speech.hasSeconds && !match[6] && stampMs < HOUR_MS ? 'timeCode' : 'clock';
    }
    return stampMs;
  }

  const yieldIfDue = createYieldPoint();
  await forEachInBatches(pages, PAGE_BATCH_SIZE, yieldIfDue, ({ page, lines, lineTags }) => {
    lines.forEach(({ line, text, timestamp }, lineIndex) => {
      const { role, startsTurn } = getLineTag(lineTags, lineIndex);
      if (!isContentRole(role)) return;
      if (RECESS_PATTERN.test(text)) recessIndexes.add(speech.lines.length);
      const spokenText = startsTurn ? text.slice(findSpeakerMark(text)?.endOffset ?? 0) : text;
      const wordCount =
        role === 'note' ? 0 : Math.max(1, spokenText.match(WORD_PATTERN)?.length ?? 0);
      // The stamp of a recess note can be from either side of the recess.
      const isRecessNote = wordCount === 0 && speech.stampKind === 'clock';
      speech.lines.push({
        page,
        line,
        wordCount,
        stampMs: isRecessNote ? null : readStamp(timestamp),
        precedesRecess: false,
      });
    });
  });
  if (speech.stampKind !== 'timeCode') {
    for (const line of speech.lines) if (line.stampMs === 0) line.stampMs = null;
  }
  await yieldIfDue();
  const analyzedSpeech = { ...speech, stretches: findStretches(speech, recessIndexes) };
  markRecesses(analyzedSpeech, recessIndexes);
  return analyzedSpeech;
}
