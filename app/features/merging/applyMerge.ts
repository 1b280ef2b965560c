import {
  createYieldPoint,
  forEachInBatches,
  ROW_BATCH_SIZE,
  type ProgressOptions,
} from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { formatCitation } from '@/data/ranges/lineRange';
import { createPageNumbering } from '@/data/ranges/pageNumbering';
import { insertOutdatedCitations, type OutdatedCitation } from '@/data/repositories/noteRepository';
import { insertTranscriptText } from '@/data/repositories/transcriptTextRepository';
import {
  createImportJob,
  readTranscriptPages,
  unpackExhibit,
  unpackFile,
  type ImportJob,
} from '@/features/case-package/importCasePackage';
import { createRangeValidator } from '@/features/case-package/validateRanges';
import { findRangesInProse } from '@/features/citations/findRanges';
import { storeExaminations } from '@/features/witnesses/storeExaminations';
import {
  addLocalRevision,
  loadCaseState,
  requireUnchangedCase,
  writeHistory,
  writeRecords,
  type CaseHistory,
} from './caseState';
import type { MergeResult } from './mergeRecords';
import type { MergePlan } from './planMerge';
import { createVersion, listLiveRecords } from './recordGroups';
import type { Records } from './recordType';
import { createUndo, type Undo } from './undoMerge';
import type { RecordVersion } from './versions';

/** Writes the files that the merge adds, and returns the path of each by its record's id. */
async function unpackFiles(
  job: ImportJob,
  createFilePath: (extension: string) => string,
): Promise<Map<string, string>> {
  const filePathById = new Map<string, string>();
  for (const { id, sourceEntry } of job.manifest.transcripts) {
    const filePath = createFilePath('txt');
    filePathById.set(id, filePath);
    await unpackFile(job, sourceEntry, filePath);
  }
  for (const exhibit of job.manifest.exhibits) {
    const filePath = createFilePath('pdf');
    filePathById.set(exhibit.id, filePath);
    await unpackExhibit(job, exhibit, filePath);
  }
  return filePathById;
}

/**
 * Lists the citations in incoming notes that may not match the local text: those that the sender
 * had not checked since a Replace, and all of them if the sender has another version.
 */
function listOutdatedIncomingCitations(
  { incoming, transcriptMatches, addedFileIds }: MergePlan,
  { groups }: MergeResult,
): OutdatedCitation[] {
  const { manifest, history } = incoming.casePackage;
  const getKey = (...parts: unknown[]): string => parts.join(' ');
  const markedHashByKey = new Map(
    history?.outdatedCitations.map((item) => [
      getKey(item.transcriptId, item.noteCreatedAt, item.citation),
      item.textHash,
    ]),
  );
  const texts = incoming.texts.flatMap(({ transcriptId: id, textHash }, index) => {
    const match = transcriptMatches.get(id);
    const transcriptId =
      match && 'transcript' in match ? match.transcript.id : addedFileIds.has(id) && id;
    const otherHash =
      match?.kind === 'aligned' || match?.kind === 'otherVersion' ? textHash : undefined;
    return transcriptId
      ? { transcriptId, packageId: manifest.transcripts[index]?.id, otherHash }
      : [];
  });
  if (markedHashByKey.size === 0 && !texts.some(({ otherHash }) => otherHash)) return [];

  return groups.flatMap(({ type, live, entries: [first] }) => {
    const field = { designations: 'note', markups: 'text' }[type.list as string];
    const note = field && (live?.values[field] as string | null);
    if (!note || (first?.isLocal && first.values?.[field] === note)) return [];
    const noteCreatedAt = live?.values.createdAt as string;
    return findRangesInProse(note).flatMap(({ range }) =>
      texts.flatMap(({ transcriptId, packageId, otherHash }) => {
        const citation = formatCitation(range);
        const textHash =
          markedHashByKey.get(getKey(packageId, noteCreatedAt, citation)) ?? otherHash;
        return textHash ? { transcriptId, noteCreatedAt, citation, textHash } : [];
      }),
    );
  });
}

async function createHistory(
  plan: MergePlan,
  { groups, hasEdits }: MergeResult,
): Promise<CaseHistory> {
  const mapTranscriptId = (id: string): string => {
    const match = plan.transcriptMatches.get(id);
    return match && 'transcript' in match ? match.transcript.id : id;
  };
  const versions: RecordVersion[] = [];
  await forEachInBatches(groups, ROW_BATCH_SIZE, createYieldPoint(), (group) =>
    versions.push(createVersion(group, mapTranscriptId)),
  );
  const { origins, revisions } = plan.history;
  return {
    origins,
    revisions: hasEdits ? addLocalRevision(revisions, plan.local.revisionId) : revisions,
    versions,
  };
}

/**
 * Stores `result` in one transaction, and returns the function that undoes it. After a failure or a
 * cancellation, no row or file has changed.
 */
export function applyMerge(
  data: DataContext,
  plan: MergePlan,
  result: MergeResult,
  options: ProgressOptions = {},
): Promise<Undo> {
  const { caseId, local, incoming, addedFileIds } = plan;
  const isAdded = ({ id }: { id: string }): boolean => addedFileIds.has(id);
  const transcripts = incoming.records.transcripts.filter(isAdded);
  const manifest = {
    ...incoming.records,
    transcripts,
    exhibits: incoming.records.exhibits.filter(isAdded),
  };
  const job = createImportJob(data, { ...incoming.casePackage, manifest }, options);

  return data.files.writeWithRollback(async (createFilePath) => {
    const filePathById = await unpackFiles(job, createFilePath);
    const addFilePath = <Item extends { id: string }>(record: Item): Item =>
      isAdded(record) ? { ...record, filePath: filePathById.get(record.id) } : record;
    const liveRecords = listLiveRecords(result.groups);
    const records: Records = {
      ...liveRecords,
      transcripts: liveRecords.transcripts.map(addFilePath),
      exhibits: liveRecords.exhibits.map(addFilePath),
    };
    const outdatedCitations = listOutdatedIncomingCitations(plan, result);
    let history = await createHistory(plan, result);

    await data.database.write(async (transaction) => {
      await requireUnchangedCase(data, transaction, caseId, local, local.history, 'merge');
      await writeRecords(transaction, local.contents, records);
      await writeHistory(transaction, caseId, local.storedHistory, history);
      await insertOutdatedCitations(transaction, outdatedCitations);
      if (transcripts.length === 0) return;

      const validateRanges = createRangeValidator(incoming.records);
      for (const transcript of transcripts) {
        const pages = await readTranscriptPages(
          job,
          transcript,
          filePathById.get(transcript.id) ?? '',
        );
        validateRanges(transcript, pages.map(createPageNumbering));
        await insertTranscriptText(transaction, transcript.id, pages);
      }
      if (job.formatVersion > 1) return;
      for (const { id } of transcripts) await storeExaminations(transaction, data.generateId, id);
      history = (await loadCaseState(data, transaction, caseId)).history;
    });

    return createUndo(data, {
      caseId,
      before: local,
      records,
      history,
      conflicts: result.conflicts,
      addedTranscriptIds: transcripts.map(({ id }) => id),
      addedFilePaths: [...filePathById.values()],
    });
  });
}
