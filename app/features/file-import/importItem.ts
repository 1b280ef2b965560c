import type { Transcript } from '@/data/core/entities';
import { getUserMessage } from '@/data/core/errors';
import type { EntryRole } from '@/features/deliveries/classifyEntries';
import type { SourceFile } from '@/features/storage/sourceFile';
import { getDuplicateKey } from '@/features/transcript-import/findDuplicate';
import {
  countUncitedLines,
  type FileQuestion,
  type TranscriptSummary,
} from '@/features/transcript-import/importTranscript';
import {
  UnsupportedFormatError,
  type TranscriptFile,
  type UnsupportedFormat,
} from '@/features/transcript-import/readTranscriptFile';
import { validateDetailsDraft, type DetailsDraft } from '@/features/transcripts/detailsDraft';
import { t } from '@/i18n';

export type ImportKind = 'transcript' | 'exhibit';

export interface TranscriptDraft {
  kind: 'transcript';
  summary: TranscriptSummary;
  details: DetailsDraft;
}

export interface ExhibitDraft {
  kind: 'exhibit';
  label: string;
  /**
   * The id of a stored transcript or of a transcript item, null for the whole case, or undefined
   * until the user chooses.
   */
  ownerId: string | null | undefined;
  /** An unchecked PDF is listed but not imported. */
  isChecked: boolean;
}

/** What the user confirms about a valid file. */
export type ImportDraft = TranscriptDraft | ExhibitDraft;

interface ValidState {
  status: 'valid' | 'importing' | 'imported';
  file: TranscriptFile;
  draft: ImportDraft;
  isComplete: boolean;
  /** Why the last attempt to save the file failed. */
  errorMessage: string | null;
}

/** `failed` can be retried; `rejected` means that the file's content is invalid. */
interface ErrorState {
  status: 'failed' | 'rejected';
  error: unknown;
  errorMessage: string;
}

export type ItemState =
  | ValidState
  | ErrorState
  /** `skipped` is a file in a zip that is neither text nor a PDF. */
  | { status: 'queued' | 'checking' | 'cancelled' | 'skipped' }
  | { status: 'downloading' | 'unpacking'; percentage: number }
  | { status: 'question'; file: TranscriptFile; question: FileQuestion };

/** The fields of an item that do not depend on its state. */
export interface ItemIdentity {
  id: string;
  kind: ImportKind;
  source: SourceFile;
  /** Only for a file from a zip. */
  delivery?: { path: string; role: EntryRole; hasTranscripts: boolean };
}

export type ImportItem = ItemState & ItemIdentity;
export type ValidItem = ItemIdentity & ValidState;
export type ExhibitItem = ValidItem & { draft: ExhibitDraft };

export function createValidState(file: TranscriptFile, draft: ImportDraft): ValidState {
  const isComplete =
    draft.kind === 'exhibit'
      ? draft.isChecked && draft.ownerId !== undefined
      : validateDetailsDraft(draft.details).details !== null;
  return { status: 'valid', file, draft, isComplete, errorMessage: null };
}

export function createErrorState(status: ErrorState['status'], error: unknown): ErrorState {
  return { status, error, errorMessage: getUserMessage(error, t('fileImport.readFailed')) };
}

export function isReady(item: ImportItem): item is ValidItem {
  return item.status === 'valid' && item.isComplete;
}

/** Whether the item is a valid PDF that is not imported yet. */
export function isPendingExhibit(item: ImportItem): item is ExhibitItem {
  return item.status === 'valid' && item.draft.kind === 'exhibit';
}

/** Omits the exhibits whose transcript is in the list and not ready. */
export function listReadyItems(items: readonly ImportItem[]): ValidItem[] {
  const unreadyIds = new Set(items.filter((item) => !isReady(item)).map(({ id }) => id));
  return items
    .filter(isReady)
    .filter(({ draft }) => draft.kind !== 'exhibit' || !unreadyIds.has(draft.ownerId ?? ''));
}

/** Returns the kind of all `items`, `file` if their kinds differ, or `defaultKind` for none. */
export function getSharedKind(
  items: readonly ImportItem[],
  defaultKind: ImportKind,
): ImportKind | 'file' {
  const firstKind = items[0]?.kind ?? defaultKind;
  return items.every(({ kind }) => kind === firstKind) ? firstKind : 'file';
}

export function isRetryable({ status }: ImportItem): boolean {
  return status === 'failed' || status === 'cancelled';
}

export function getUnsupportedFormat(item: ImportItem): UnsupportedFormat | null {
  const error = item.status === 'rejected' ? item.error : null;
  return error instanceof UnsupportedFormatError ? error.format : null;
}

export function needsConversion(item: ImportItem): boolean {
  return item.status === 'question' && item.question.kind === 'convert';
}

/** Whether the item is a file of a zip that is listed but not imported. */
export function isExcluded(item: ImportItem): boolean {
  return item.status === 'skipped' || (isPendingExhibit(item) && !item.draft.isChecked);
}

/** Whether closing the queue would drop a file that can still be imported. */
export function hasUnsavedFiles(items: readonly ImportItem[]): boolean {
  return items.some(
    (item) =>
      !['imported', 'rejected'].includes(item.status) && !isRetryable(item) && !isExcluded(item),
  );
}

export function needsAttention(item: ImportItem): boolean {
  if (isExcluded(item)) return false;
  if (item.status !== 'valid') {
    return item.status === 'rejected' || item.status === 'question' || isRetryable(item);
  }
  const { isComplete, errorMessage, draft } = item;
  const hasUncitedLines = draft.kind === 'transcript' && countUncitedLines(draft.summary) > 0;
  return !isComplete || errorMessage !== null || hasUncitedLines;
}

/** Returns the ids of the items that duplicate a transcript of the case or an earlier item. */
export function findDuplicateItemIds(
  items: readonly ImportItem[],
  transcripts: readonly Transcript[],
): Set<string> {
  const knownKeys = new Set(
    transcripts.map(({ sourceFileName, lineCount }) => getDuplicateKey(sourceFileName, lineCount)),
  );
  const duplicateIds = new Set<string>();
  for (const item of items) {
    if (item.status !== 'valid' || item.draft.kind !== 'transcript') continue;
    const key = getDuplicateKey(item.file.name, item.draft.summary.lineCount);
    if (knownKeys.has(key)) duplicateIds.add(item.id);
    knownKeys.add(key);
  }
  return duplicateIds;
}
