import type { Mutex } from 'es-toolkit';
import {
  CancellationError,
  getUserMessage,
  throwIfCancelled,
  UserFacingError,
} from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/fileSystem';
import { suggestExhibitLabel } from '@/features/exhibits/exhibitLabels';
import { assertExhibitSize, validateExhibitFile } from '@/features/exhibits/validateExhibitFile';
import type { DownloadBatch, SourceFile } from '@/features/storage/sourceFile';
import { hasFailureReason } from '@/features/storage/StorageError';
import { summarizeTranscriptFile } from '@/features/transcript-import/summarizeTranscriptFile';
import { assertImportableFile } from '@/features/transcript-parser/parseTranscriptFile';
import { createDetailsDraft } from '@/features/transcripts/detailsDraft';
import { isDraftComplete, type ImportDraft, type ImportKind, type ItemState } from './importItem';

interface CheckOptions {
  kind: ImportKind;
  signal: AbortSignal;
  batch: DownloadBatch;
  /** Held while the file is in memory. */
  parserLock: Mutex;
  onProgress: (state: ItemState) => void;
}

async function createDraft(
  data: DataContext,
  file: PickedFile,
  { kind, signal, parserLock }: CheckOptions,
): Promise<ImportDraft> {
  if (kind === 'exhibit') {
    await validateExhibitFile(data, file);
    return { kind, label: suggestExhibitLabel(file.name) };
  }
  await parserLock.acquire();
  try {
    throwIfCancelled(signal);
    const summary = await summarizeTranscriptFile(data, file, { signal });
    return { kind, summary, details: createDetailsDraft(summary.caption) };
  } finally {
    parserLock.release();
  }
}

/** Fetches and validates one file. It never throws: a failure is a state. */
export async function checkSourceFile(
  data: DataContext,
  source: SourceFile,
  options: CheckOptions,
): Promise<ItemState> {
  const { kind, signal, batch, onProgress } = options;
  let file: PickedFile | null = null;
  let isFetching = false;
  try {
    throwIfCancelled(signal);
    // Judging by name and size first spares a download.
    if (kind === 'exhibit') assertExhibitSize(source.size);
    else assertImportableFile(source);
    isFetching = true;
    onProgress({ status: 'checking' });
    file = await source.getLocalFile(
      {
        signal,
        onProgress: (fraction) =>
          onProgress({ status: 'downloading', percentage: Math.round(fraction * 100) }),
      },
      batch,
    );
    isFetching = false;
    onProgress({ status: 'checking' });
    const draft = await createDraft(data, file, options);
    return { status: 'valid', file, draft, isComplete: isDraftComplete(draft), errorMessage: null };
  } catch (error) {
    if (error instanceof CancellationError) return { status: 'cancelled' };
    const isRejected = !isFetching && error instanceof UserFacingError;
    // After any other failure the copy stays, since Retry cannot pick a device file again.
    if (isRejected && file) await data.files.discardFile(file.uri);
    const errorMessage = getUserMessage(error, t('fileImport.readFailed'));
    const isSignInExpired = hasFailureReason(error, 'authExpired');
    return { status: isRejected ? 'rejected' : 'failed', errorMessage, isSignInExpired };
  }
}
