import type { Mutex } from 'es-toolkit';
import { CancellationError, throwIfCancelled, UserFacingError } from '@/data/core/errors';
import type { DataContext } from '@/data/dataContext';
import { loadZip } from '@/features/case-package/loadZip';
import { MANIFEST_FILE_NAME } from '@/features/case-package/manifestSchema';
import { PackageError } from '@/features/case-package/PackageError';
import {
  assertDeliverySize,
  hasCaseManifest,
  isZipArchive,
  unpackDelivery,
  type DeliveredFile,
} from '@/features/deliveries/unpackDelivery';
import { suggestExhibitLabel } from '@/features/exhibits/exhibitLabels';
import {
  assertExhibitSize,
  isPdfHeader,
  readFileHeader,
  validateExhibitFile,
} from '@/features/exhibits/validateExhibitFile';
import type { DownloadBatch } from '@/features/storage/sourceFile';
import { checkTranscriptFile } from '@/features/transcript-import/importTranscript';
import {
  assertTranscriptCandidate,
  type ParsedFileCache,
} from '@/features/transcript-import/readTranscriptFile';
import { createDetailsDraft } from '@/features/transcripts/detailsDraft';
import type { PickedFile } from '@/platform/fileSystem';
import {
  createErrorState,
  createValidState,
  type ImportKind,
  type ItemIdentity,
  type ItemState,
} from './importItem';

/** Returns the id of the transcript to which an exhibit belongs, or null for the whole case. */
export type SuggestOwner = (label: string) => Promise<string | null>;

interface CheckOptions {
  signal: AbortSignal;
  batch: DownloadBatch;
  /** Held while a transcript or a zip is in memory. */
  memoryLock: Mutex;
  cache: ParsedFileCache;
  suggestOwner: SuggestOwner;
  onProgress: (state: ItemState) => void;
}

/** The files of a zip replace its item. */
export type CheckResult = ItemState | { status: 'unpacked'; files: DeliveredFile[] };

/** Decides by content which importer receives a file that another app sent. */
export async function detectFileKind(
  data: DataContext,
  file: PickedFile,
): Promise<ImportKind | 'package' | 'delivery'> {
  if (!(await isZipArchive(data, file))) {
    return isPdfHeader(await readFileHeader(data, file)) ? 'exhibit' : 'transcript';
  }
  try {
    const entries = await loadZip(data.files.fileSystem, file.uri);
    return hasCaseManifest(entries) ? 'package' : 'delivery';
  } catch (error) {
    if (!(error instanceof PackageError)) throw error;
    // A package's first entry is its manifest, whose name survives truncation and encryption.
    const header = await readFileHeader(data, file);
    return header.includes(MANIFEST_FILE_NAME) ? 'package' : 'delivery';
  }
}

async function checkLocalFile(
  data: DataContext,
  { kind, delivery }: ItemIdentity,
  file: PickedFile,
  { signal, memoryLock, cache, suggestOwner, onProgress }: CheckOptions,
): Promise<CheckResult> {
  // A zip inside a zip is never unpacked, so that nesting cannot multiply the limits.
  const isZip = !delivery && (await isZipArchive(data, file));
  if (kind === 'exhibit' && !isZip) {
    await validateExhibitFile(data, file);
    const label = suggestExhibitLabel(file.name);
    const ownerId = delivery?.hasTranscripts ? undefined : await suggestOwner(label);
    return createValidState(file, {
      kind,
      label,
      ownerId,
      isChecked: delivery?.role !== 'otherPdf',
    });
  }
  await memoryLock.acquire();
  try {
    throwIfCancelled(signal);
    if (isZip) {
      const files = await unpackDelivery(data, file, {
        signal,
        onProgress: (fraction) =>
          onProgress({ status: 'unpacking', percentage: Math.round(fraction * 100) }),
      });
      await data.files.discardFile(file.uri);
      return { status: 'unpacked', files };
    }
    const result = await checkTranscriptFile(data, file, { signal, cache });
    if ('question' in result) return { status: 'question', file, question: result.question };
    const { summary } = result;
    const details = createDetailsDraft(summary.caption);
    return createValidState(file, { kind: 'transcript', summary, details });
  } finally {
    memoryLock.release();
  }
}

/** Fetches and validates one file. It never throws: a failure is a state. */
export async function checkSourceFile(
  data: DataContext,
  item: ItemIdentity,
  options: CheckOptions,
): Promise<CheckResult> {
  const { source, kind } = item;
  const { signal, batch, onProgress } = options;
  let file: PickedFile | null = null;
  let isFetching = false;
  try {
    throwIfCancelled(signal);
    // Validating the name and size first avoids a download.
    if (/\.zip$/i.test(source.name)) assertDeliverySize(source.size);
    else if (kind === 'exhibit') assertExhibitSize(source.size);
    else assertTranscriptCandidate(source);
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
    return await checkLocalFile(data, item, file, options);
  } catch (error) {
    if (error instanceof CancellationError) return { status: 'cancelled' };
    const isRejected = !isFetching && error instanceof UserFacingError;
    // After any other failure the copy stays, since Retry cannot pick a device file again.
    if (isRejected && file) await data.files.discardFile(file.uri);
    return createErrorState(isRejected ? 'rejected' : 'failed', error);
  }
}
