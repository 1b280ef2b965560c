import { partition, pickBy } from 'es-toolkit';
import type { Transcript, TranscriptDetails } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { getTranscript, listTranscripts } from '@/data/repositories/transcriptRepository';
import { importExhibit } from '@/features/exhibits/exhibitActions';
import { findReplacementTarget, listDuplicates } from '@/features/transcript-import/findDuplicate';
import { importTranscript } from '@/features/transcript-import/importTranscript';
import type { TranscriptFile } from '@/features/transcript-import/readTranscriptFile';
import {
  createDetailsDraft,
  validateDetailsDraft,
  type DetailsDraft,
} from '@/features/transcripts/detailsDraft';
import {
  findDuplicateItemIds,
  listReadyItems,
  type ExhibitDraft,
  type TranscriptDraft,
  type ValidItem,
} from './importItem';
import type { ImportQueue } from './ImportQueue';

export interface DuplicateQuestion {
  fileName: string;
  details: TranscriptDetails;
  /** The transcripts with the file's name and line count. */
  duplicates: Transcript[];
  /** The duplicate that the file's details identify, or null if they identify none. */
  targetId: string | null;
  /** The number of duplicate files that follow this one. */
  remainingCount: number;
}

export interface DuplicateAnswer {
  choice: 'keepBoth' | 'replace' | 'skip';
  /** The transcript to replace. */
  targetId: string | null;
  appliesToRemaining: boolean;
}

export interface DuplicateHandlers {
  /** Resolves with undefined to stop the import. */
  askAboutDuplicate(question: DuplicateQuestion): Promise<DuplicateAnswer | undefined>;
  /** Resolves with false if the user cancels. */
  replaceTranscript(
    transcript: Transcript,
    file: TranscriptFile,
    details: TranscriptDetails,
  ): Promise<boolean>;
}

/** The stored details can be corrections of the caption, so only the fields typed now override them. */
function mergeDetails(transcript: Transcript, draft: TranscriptDraft): TranscriptDetails {
  const captionDraft = createDetailsDraft(draft.summary.caption);
  const editedFields = pickBy(
    draft.details,
    (value, field) => value !== captionDraft[field as keyof DetailsDraft],
  );
  const validation = validateDetailsDraft({ ...createDetailsDraft(transcript), ...editedFields });
  return validation.details ?? transcript;
}

/**
 * Imports every ready file of the queue and resolves with the number saved. Duplicates follow the
 * other transcripts, so that a question does not block those, and exhibits follow their transcripts.
 */
export async function importReadyFiles(
  data: DataContext,
  queue: ImportQueue,
  caseId: string,
  handlers: DuplicateHandlers,
): Promise<number> {
  let transcripts = await listTranscripts(data.database, caseId);
  const readyItems = listReadyItems(queue.store.getState().items);
  const duplicateIds = findDuplicateItemIds(readyItems, transcripts);
  const [exhibitItems, transcriptItems] = partition(readyItems, ({ kind }) => kind === 'exhibit');
  const [duplicateItems, uniqueItems] = partition(transcriptItems, ({ id }) =>
    duplicateIds.has(id),
  );
  let previousAnswer: DuplicateAnswer | undefined;

  async function resolveDuplicate(
    { file }: ValidItem,
    lineCount: number,
    details: TranscriptDetails,
  ): Promise<DuplicateAnswer | undefined> {
    // Earlier files of the batch change the details and the duplicate numbers.
    transcripts = await listTranscripts(data.database, caseId);
    const duplicates = listDuplicates(transcripts, file.name, lineCount);
    const target = findReplacementTarget(duplicates, details);
    const targetId = target?.id ?? null;
    if (duplicates.length === 0) return { choice: 'keepBoth', targetId, appliesToRemaining: false };
    // A Replace that `appliesToRemaining` must not replace volume 1 with volume 2.
    const isTargetCertain = target !== null && (details.volume ?? target.volume) === target.volume;
    if (
      previousAnswer?.appliesToRemaining &&
      (previousAnswer.choice !== 'replace' || isTargetCertain)
    ) {
      return { ...previousAnswer, targetId };
    }
    previousAnswer = await handlers.askAboutDuplicate({
      fileName: file.name,
      details,
      duplicates,
      targetId,
      remainingCount: duplicateIds.size,
    });
    return previousAnswer;
  }

  /** Resolves with the id of the new or replaced transcript, or null if nothing was saved. */
  async function saveTranscriptItem(
    item: ValidItem,
    draft: TranscriptDraft,
    signal: AbortSignal,
  ): Promise<string | null> {
    const { id, file } = item;
    const { details } = validateDetailsDraft(draft.details);
    if (!details) return null;
    if (duplicateIds.delete(id)) {
      const answer = await resolveDuplicate(item, draft.summary.lineCount, details);
      if (!answer) queue.cancel();
      else if (answer.choice === 'skip') await queue.removeItem(id);
      if (!answer || answer.choice === 'skip') return null;
      if (answer.choice === 'replace') {
        const target = await getTranscript(data.database, answer.targetId ?? '');
        if (!(await handlers.replaceTranscript(target, file, mergeDetails(target, draft))))
          return null;
        await data.files.discardFile(file.uri);
        return target.id;
      }
    }
    const transcript = await importTranscript(
      data,
      { caseId, file, details },
      { signal, cache: queue.parsedFileCache },
    );
    transcripts.push(transcript);
    return transcript.id;
  }

  async function saveExhibitItem(
    { file }: ValidItem,
    { label, ownerId }: ExhibitDraft,
  ): Promise<boolean> {
    // `ownerId` is still an item's id if that transcript failed to import.
    if (ownerId !== null && !transcripts.some(({ id }) => id === ownerId)) return false;
    await importExhibit(data, { caseId, transcriptId: ownerId ?? null, label, file });
    return true;
  }

  return queue.importItems(
    [...uniqueItems, ...duplicateItems, ...exhibitItems],
    async (item, signal) => {
      if (item.draft.kind === 'exhibit') return saveExhibitItem(item, item.draft);
      const transcriptId = await saveTranscriptItem(item, item.draft, signal);
      if (transcriptId !== null) queue.relinkExhibits(item.id, transcriptId);
      return transcriptId !== null;
    },
  );
}
