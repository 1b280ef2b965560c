import { sortBy } from 'es-toolkit';
import { compareNames } from '@/data/core/names';
import { splitPath } from '@/features/deliveries/classifyEntries';
import type { DeliveredTranscript } from '@/features/deliveries/findExhibitOwner';
import type { DeliveredFile } from '@/features/deliveries/unpackDelivery';
import { toSourceFile } from '@/features/storage/sourceFile';
import { UnsupportedFormatError } from '@/features/transcript-import/readTranscriptFile';
import { TranscriptRejectionError } from '@/features/transcript-parser/TranscriptRejectionError';
import { createErrorState, type ImportItem, type ItemIdentity } from './importItem';

const ROLE_ORDER = ['transcript', 'exhibit', 'otherPdf', 'zip', 'otherFile', 'otherFormat'];

/** Returns one item for each file of a zip: transcripts first, and each role in natural order. */
export function createDeliveryItems(
  files: readonly DeliveredFile[],
  generateId: () => string,
): ImportItem[] {
  const hasTranscripts = files.some(({ role }) => role === 'transcript');
  const sortedFiles = sortBy(
    [...files].sort((first, second) => compareNames(first.path, second.path)),
    [({ role }) => ROLE_ORDER.indexOf(role)],
  );
  return sortedFiles.map(({ path, role, file, error }) => {
    const identity: ItemIdentity = {
      id: generateId(),
      kind: role === 'transcript' ? role : 'exhibit',
      source: file
        ? toSourceFile(file)
        : { name: splitPath(path).name, size: null, getLocalFile: () => Promise.reject(error) },
      delivery: { path, role, hasTranscripts },
    };
    if (error) return { ...identity, ...createErrorState('rejected', error) };
    return { ...identity, status: file ? 'queued' : 'skipped' };
  });
}

/** A read-me or a word index, as opposed to a transcript that is damaged or in another format. */
function isOtherText(item: ImportItem): boolean {
  const error = item.status === 'rejected' ? item.error : null;
  return (
    error instanceof TranscriptRejectionError &&
    error.reason === 'notTranscript' &&
    !(error instanceof UnsupportedFormatError)
  );
}

/** Includes the refused transcripts, so that their exhibits are not linked to another witness. */
export function listDeliveredTranscripts(items: readonly ImportItem[]): DeliveredTranscript[] {
  return items.flatMap((item) => {
    if (item.kind !== 'transcript' || !item.delivery || isOtherText(item)) return [];
    const { deponent = '', proceeding = 'deposition' } =
      'draft' in item && item.draft.kind === 'transcript' ? item.draft.details : {};
    return { id: item.id, path: item.delivery.path, deponent, proceeding };
  });
}
