import { computeTextHash } from '@/data/core/computeTextHash';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { DataContext } from '@/data/dataContext';
import { compareLineRanges, containsPosition, type LineRange } from '@/data/ranges/lineRange';
import { findPageIndex } from '@/data/ranges/pageNumbering';
import {
  getReplacedPages,
  getUndoLog,
  type ReplacedVersion,
  type UndoLog,
} from '@/data/repositories/replacedVersionRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { getPages, listPositionedLines } from '@/data/repositories/transcriptTextRepository';
import { findWords } from '@/features/testimony/errata';
import { readTranscriptFile } from '@/features/transcript-import/readTranscriptFile';
import { extractCaption } from '@/features/transcript-parser/caption/extractCaption';
import { planLineTimes, type LineTimePlan } from '@/features/video/moveLineTimes';
import type { PickedFile } from '@/platform/fileSystem';
import { Alignment, type RangeMatch } from './Alignment';
import { findCaptionConflicts, type CaptionConflict } from './findCaptionConflicts';
import { listRangeRecords, type RangeRecord } from './rangeHandlers';

export interface RecordMatch {
  record: RangeRecord;
  match: RangeMatch;
}

interface VersionText {
  pages: TranscriptPage[];
  textHash: string;
}

/** The effects of replacing a transcript's text. Creating a plan writes nothing. */
export interface ReplacementPlan {
  transcript: Transcript;
  source:
    | { kind: 'file'; fileName: string; bytes: Uint8Array; details: TranscriptDetails | undefined }
    | { kind: 'replacedVersion'; fileName: string; version: ReplacedVersion; undoLog: UndoLog };
  oldText: VersionText;
  newText: VersionText;
  conflicts: CaptionConflict[];
  /** Null if both versions have the same text on every page and line. */
  alignment: Alignment | null;
  matches: RecordMatch[];
  lineTimes: LineTimePlan;
}

type ReplacementOptions = Parameters<typeof readTranscriptFile>[2] & {
  /** Saved with the new text. */
  details?: TranscriptDetails;
};

/** The share of the progress bar for reading the new version; the comparison has the rest. */
const READING_SHARE = 0.3;

/** Plans replacing the text of `transcriptId` with `file`. */
export async function planReplacement(
  data: DataContext,
  transcriptId: string,
  file: PickedFile,
  { details, ...options }: ReplacementOptions = {},
): Promise<ReplacementPlan> {
  const { pages, bytes, caption } = await readTranscriptFile(data, file, {
    ...options,
    onProgress: (fraction) => options.onProgress?.(fraction * READING_SHARE),
  });
  const source = { kind: 'file', fileName: file.name, bytes, details } as const;
  const plan = await createPlan(data, transcriptId, source, pages, options);
  const conflicts = findCaptionConflicts(
    plan.transcript,
    extractCaption(plan.oldText.pages).deponent,
    {
      deponent: caption.deponent ?? details?.deponent ?? null,
      date: caption.date ?? details?.date ?? null,
      volume: caption.volume ?? details?.volume ?? null,
    },
  );
  return { ...plan, conflicts };
}

/**
 * Plans undoing the Replace that superseded `version`. A range that is still where that Replace put
 * it returns to its earlier lines. A range that was added or changed since is matched by its words.
 */
export async function planRestoration(
  data: DataContext,
  version: ReplacedVersion,
  options: ProgressOptions = {},
): Promise<ReplacementPlan> {
  const undoLog = await getUndoLog(data.database, version.id);
  const pages = await getReplacedPages(data.database, version.id);
  const source = {
    kind: 'replacedVersion',
    fileName: version.sourceFileName,
    version,
    undoLog,
  } as const;
  return createPlan(data, version.transcriptId, source, pages, options);
}

function countOccurrences(pages: TranscriptPage[], range: LineRange, words: string): number {
  const rangePages = pages.slice(
    findPageIndex(pages, range.start.page),
    findPageIndex(pages, range.end.page + 1),
  );
  const lines = listPositionedLines(rangePages).filter((line) => containsPosition(range, line));
  return findWords(lines, words).length;
}

/** Matches a range in `newPages`. It is uncertain unless its `requiredText` occurs there once. */
export function matchRecordRange(
  alignment: Alignment,
  { range, requiredText }: RangeRecord,
  newPages: TranscriptPage[],
): RangeMatch {
  const match = alignment.matchRange(range);
  return match.range && requiredText && countOccurrences(newPages, match.range, requiredText) !== 1
    ? { kind: 'uncertain', range: match.range }
    : match;
}

async function createPlan(
  data: DataContext,
  transcriptId: string,
  source: ReplacementPlan['source'],
  newPages: TranscriptPage[],
  { signal, onProgress }: ProgressOptions,
): Promise<ReplacementPlan> {
  const { database } = data;
  const transcript = await getTranscript(database, transcriptId);
  const oldPages = await getPages(database, transcriptId);
  const oldText = { pages: oldPages, textHash: await computeTextHash(data, oldPages, signal) };
  const newText = { pages: newPages, textHash: await computeTextHash(data, newPages, signal) };
  const alignment =
    oldText.textHash === newText.textHash
      ? null
      : await Alignment.create(oldPages, newPages, {
          signal,
          onProgress: (fraction) => onProgress?.(READING_SHARE + fraction * (1 - READING_SHARE)),
        });

  // After a further Replace, the logged ranges refer to a text that is no longer the current one.
  const isLogValid =
    source.kind === 'replacedVersion' && source.undoLog.successorHash === oldText.textHash;
  const loggedMoves = new Map(
    isLogValid ? source.undoLog.ranges.map((move) => [move.id, move]) : [],
  );
  function matchRecord(record: RangeRecord): RangeMatch {
    const { id, range } = record;
    const move = loggedMoves.get(id);
    if (move && compareLineRanges(move.after, range) === 0)
      return { kind: 'same', range: move.before };
    return alignment ? matchRecordRange(alignment, record, newPages) : { kind: 'same', range };
  }

  const yieldIfDue = createYieldPoint(signal);
  const matches: RecordMatch[] = [];
  for (const record of await listRangeRecords(database, transcript)) {
    matches.push({ record, match: matchRecord(record) });
    await yieldIfDue();
  }
  const undoLog = isLogValid ? source.undoLog.lineTimes : undefined;
  const lineTimes = await planLineTimes(database, transcriptId, newPages, alignment, {
    undoLog,
    signal,
  });
  return { transcript, source, oldText, newText, conflicts: [], alignment, matches, lineTimes };
}
