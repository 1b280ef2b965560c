import { partition } from 'es-toolkit';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { getTranscript, listTranscripts } from '@/data/repositories/transcriptRepository';
import type { PickedFile } from '@/platform/fileSystem';
import { findDuplicate } from '@/features/transcript-import/findDuplicate';
import { importTranscript } from '@/features/transcript-import/importTranscript';
import { validateDetailsDraft } from '@/features/transcripts/detailsDraft';
import { findDuplicateItemIds, isReady } from './importItem';
import type { ImportQueue } from './ImportQueue';

export interface DuplicateQuestion {
  fileName: string;
  details: TranscriptDetails;
  duplicate: Transcript;
  /** The number of duplicates that follow this one. */
  remainingCount: number;
}

export interface DuplicateAnswer {
  choice: 'keepBoth' | 'replace' | 'skip';
  appliesToRemaining: boolean;
}

export interface DuplicateHandlers {
  /** Resolves with undefined to stop the import. */
  askAboutDuplicate(question: DuplicateQuestion): Promise<DuplicateAnswer | undefined>;
  /** Resolves with false if the user cancels. */
  replaceTranscript(
    transcript: Transcript,
    file: PickedFile,
    details: TranscriptDetails,
  ): Promise<boolean>;
}

/**
 * Imports every complete transcript of the queue and resolves with the number saved. Duplicates go
 * last, so that a question never holds up the other files.
 */
export async function importReadyTranscripts(
  data: DataContext,
  queue: ImportQueue,
  caseId: string,
  handlers: DuplicateHandlers,
): Promise<number> {
  const transcripts = await listTranscripts(data.database, caseId);
  const readyItems = queue.store.getState().items.filter(isReady);
  const duplicateIds = findDuplicateItemIds(readyItems, transcripts);
  const [duplicateItems, uniqueItems] = partition(readyItems, ({ id }) => duplicateIds.has(id));
  let answer: DuplicateAnswer | undefined;

  return queue.importItems([...uniqueItems, ...duplicateItems], async (item, signal) => {
    const { id, file, draft } = item;
    if (draft.kind !== 'transcript') return false;
    const { details } = validateDetailsDraft(draft.details);
    if (!details) return false;
    const duplicate =
      duplicateIds.delete(id) &&
      findDuplicate(transcripts, { name: file.name, lineCount: draft.summary.lineCount, details });
    if (duplicate) {
      if (!answer?.appliesToRemaining) {
        const remainingCount = duplicateIds.size;
        const question = { fileName: file.name, details, duplicate, remainingCount };
        answer = await handlers.askAboutDuplicate(question);
      }
      if (!answer) queue.cancel();
      else if (answer.choice === 'skip') await queue.removeItem(id);
      if (!answer || answer.choice === 'skip') return false;
      if (answer.choice === 'replace') {
        // An earlier file of the batch can have replaced the same transcript.
        const transcript = await getTranscript(data.database, duplicate.id);
        const isReplaced = await handlers.replaceTranscript(transcript, file, details);
        if (isReplaced) await data.files.discardFile(file.uri);
        return isReplaced;
      }
    }
    transcripts.push(await importTranscript(data, { caseId, file, details }, { signal }));
    return true;
  });
}
