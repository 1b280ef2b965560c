import type { Transcript } from '@/data/core/entities';
import type { PickedFile } from '@/platform/fileSystem';
import type { SourceFile } from '@/features/storage/sourceFile';
import { getDuplicateKey } from '@/features/transcript-import/findDuplicate';
import type { TranscriptSummary } from '@/features/transcript-import/summarizeTranscriptFile';
import { validateDetailsDraft, type DetailsDraft } from '@/features/transcripts/detailsDraft';

export type ImportKind = 'transcript' | 'exhibit';

export interface TranscriptDraft {
  kind: 'transcript';
  summary: TranscriptSummary;
  details: DetailsDraft;
}

interface ExhibitDraft {
  kind: 'exhibit';
  label: string;
}

/** What the user confirms about a valid file. */
export type ImportDraft = TranscriptDraft | ExhibitDraft;

interface ValidState {
  status: 'valid' | 'importing' | 'imported';
  file: PickedFile;
  draft: ImportDraft;
  isComplete: boolean;
  /** Why the last attempt to save the file failed. */
  errorMessage: string | null;
}

export type ItemState =
  | ValidState
  | { status: 'queued' | 'checking' | 'cancelled' }
  | { status: 'downloading'; percentage: number }
  /** `failed` can be retried; `rejected` means that the file's content is invalid. */
  | { status: 'failed' | 'rejected'; errorMessage: string; isSignInExpired: boolean };

export type ImportItem = ItemState & { id: string; source: SourceFile };
export type ValidItem = ImportItem & ValidState;

export function isDraftComplete(draft: ImportDraft): boolean {
  return draft.kind === 'exhibit' || validateDetailsDraft(draft.details).details !== null;
}

export function isReady(item: ImportItem): item is ValidItem {
  return item.status === 'valid' && item.isComplete;
}

export function isRetryable({ status }: ImportItem): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** Whether closing the queue would drop a file that can still be imported. */
export function hasUnsavedFiles(items: readonly ImportItem[]): boolean {
  return items.some(
    (item) => !['imported', 'rejected'].includes(item.status) && !isRetryable(item),
  );
}

export function needsAttention(item: ImportItem): boolean {
  if (item.status === 'valid') return !item.isComplete || item.errorMessage !== null;
  return item.status === 'rejected' || isRetryable(item);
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
