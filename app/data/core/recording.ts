import type { LinePosition } from '@/data/ranges/lineRange';

/** The extensions under which media is stored. iOS chooses a decoder by the extension. */
export const MEDIA_EXTENSIONS = ['mp4', 'mov', 'mp3', 'aac', 'wav', 'flac'] as const;
export type MediaExtension = (typeof MEDIA_EXTENSIONS)[number];

/** One video or audio file of a transcript. The record is kept without the file, for its times. */
export interface MediaFile {
  transcriptId: string;
  /** Counts from 0 in playing order, without gaps. */
  fileIndex: number;
  name: string;
  /** Null for a file that only a sync file has named. */
  size: number | null;
  /** Null for such a file if the sync file states no duration. */
  durationMs: number | null;
  hasVideo: boolean;
  /** Null while the file is not on this device. */
  filePath: string | null;
}

/**
 * `syncFile` and `tap` give the start of a line, and align the time stamps around it. `start` and
 * `end` are the user's correction of that line alone. `estimate` is a start whose word Replace has
 * moved into the middle of a line.
 */
export const LINE_TIME_KINDS = ['syncFile', 'tap', 'start', 'end', 'estimate'] as const;
export type LineTimeKind = (typeof LINE_TIME_KINDS)[number];

export interface LineTime extends LinePosition {
  kind: LineTimeKind;
  fileIndex: number;
  /** From the start of the file at `fileIndex`. */
  timeMs: number;
}

/** The stored and packaged form of one page's line times. */
export interface PageTimes {
  transcriptId: string;
  page: number;
  times: [line: number, kind: LineTimeKind, fileIndex: number, timeMs: number][];
}

export function packLineTimes(transcriptId: string, lineTimes: readonly LineTime[]): PageTimes[] {
  const timesByPage = new Map<number, PageTimes['times']>();
  for (const { page, line, kind, fileIndex, timeMs } of lineTimes) {
    if (!timesByPage.has(page)) timesByPage.set(page, []);
    timesByPage.get(page)?.push([line, kind, fileIndex, timeMs]);
  }
  return [...timesByPage].map(([page, times]) => ({ transcriptId, page, times }));
}

export function unpackLineTimes(pages: readonly PageTimes[]): LineTime[] {
  return pages.flatMap(({ page, times }) =>
    // Indexing, because destructuring an array allocates an iterator in Hermes.
    times.map((time) => ({
      page,
      line: time[0],
      kind: time[1],
      fileIndex: time[2],
      timeMs: time[3],
    })),
  );
}

/** The stored times before and after a Replace. */
export type LineTimeLog = Record<'before' | 'after', PageTimes[]>;
