import { isEqual } from 'es-toolkit';
import { UserFacingError } from '@/data/core/errors';
import { forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/forEachInBatches';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { SqlTransaction } from '@/data/database/Database';
import type { DataContext } from '@/data/dataContext';
import { insertOutdatedCitations } from '@/data/repositories/noteRepository';
import {
  deleteTranscriptText,
  insertTranscriptText,
} from '@/data/repositories/transcriptTextRepository';
import { deleteUnusedWitnesses } from '@/data/repositories/witnessRepository';
import {
  createImportJob,
  readTranscriptPages,
  unpackExhibit,
  unpackFile,
  type ImportJob,
} from '@/features/case-package/importCasePackage';
import { createRangeValidator } from '@/features/case-package/validateRanges';
import { createPageNumbering } from '@/data/ranges/pageNumbering';
import { storeExaminations } from '@/features/witnesses/storeExaminations';
import { t } from '@/i18n';
import {
  addLocalRevision,
  loadCaseState,
  writeHistory,
  writeRecords,
  type CaseHistory,
  type CaseState,
} from './caseState';
import { listOutdatedIncomingCitations } from './outdatedCitations';
import { listLiveRecords, type MergeResult } from './mergeRecords';
import type { MergePlan } from './planMerge';
import { createVersion } from './recordGroups';
import type { Records } from './recordType';
import type { RecordVersion } from './versions';

/** Throws unless the case has the records of `expectedVersions`, and the texts of `plan`. */
async function requireUnchangedCase(
  data: DataContext,
  transaction: SqlTransaction,
  { caseId, local }: MergePlan,
  expectedVersions: readonly RecordVersion[],
  action: 'merge' | 'undo',
): Promise<CaseState> {
  const state = await loadCaseState(data, transaction, caseId);
  const fingerprintsById = new Map(
    state.history.versions.map(({ recordId, fingerprints }) => [recordId, fingerprints]),
  );
  const countLive = (versions: readonly RecordVersion[]): number =>
    versions.filter(({ fingerprints }) => fingerprints).length;
  const textVersionById = new Map(
    state.contents.transcripts.map((item) => [item.id, item.textVersion]),
  );
  const isUnchanged =
    countLive(state.history.versions) === countLive(expectedVersions) &&
    local.contents.transcripts.every(
      ({ id, textVersion }) => textVersionById.get(id) === textVersion,
    ) &&
    // An export since the preview has stored versions that the plan does not know.
    (action === 'undo' || isEqual(state.storedHistory.revisions, local.storedHistory.revisions)) &&
    expectedVersions.every(
      ({ recordId, fingerprints }) =>
        !fingerprints ||
        JSON.stringify(fingerprints) === JSON.stringify(fingerprintsById.get(recordId)),
    );
  if (isUnchanged) return state;
  throw new UserFacingError(
    `Cannot ${action}: case ${caseId} has changed`,
    t(`merging.errors.${action}Outdated`),
  );
}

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
): Promise<() => Promise<void>> {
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
      await requireUnchangedCase(data, transaction, plan, local.history.versions, 'merge');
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

    // Undo also restores the versions, so it deletes nothing from the sender's copy, and the same
    // file can be merged again.
    return async () => {
      await data.database.write(async (transaction) => {
        const state = await requireUnchangedCase(data, transaction, plan, history.versions, 'undo');
        for (const { id } of transcripts) await deleteTranscriptText(transaction, id);
        await writeRecords(transaction, records, local.contents);
        await deleteUnusedWitnesses(transaction, caseId);
        await writeHistory(transaction, caseId, state.storedHistory, local.history);
      });
      await data.files.deleteFiles([...filePathById.values()]);
    };
  });
}
