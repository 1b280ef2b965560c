import { groupBy } from 'es-toolkit';
import type { DataContext } from '@/data/dataContext';
import { deleteTranscriptText } from '@/data/repositories/transcriptTextRepository';
import { deleteUnusedWitnesses } from '@/data/repositories/witnessRepository';
import {
  requireUnchangedCase,
  writeHistory,
  writeRecords,
  type CaseHistory,
  type CaseState,
} from './caseState';
import type { Conflict } from './mergeFields';
import type { Records } from './recordType';
import { EXISTENCE, mergeVersions } from './versions';

export type Undo = () => Promise<void>;

/** It has no reference to the merged file, whose bytes would otherwise stay in memory. */
interface StoredMerge {
  caseId: string;
  before: CaseState;
  records: Records;
  history: CaseHistory;
  conflicts: readonly Conflict[];
  addedTranscriptIds: readonly string[];
  addedFilePaths: readonly string[];
}

const lastMergeByData = new WeakMap<DataContext, { caseId: string; undo: Undo }>();

/** Returns the Undo of the last merge since the app started, if that merge was into `caseId`. */
export function getLastMergeUndo(data: DataContext, caseId: string): Undo | undefined {
  const lastMerge = lastMergeByData.get(data);
  return lastMerge?.caseId === caseId ? lastMerge.undo : undefined;
}

export function setLastMergeUndo(data: DataContext, caseId: string, undo: Undo): void {
  lastMergeByData.set(data, { caseId, undo });
}

/**
 * Returns the versions from before the merge, with a new edit on each field that had a conflict. A
 * decision that was exported before Undo then returns as a conflict, and overwrites nothing.
 */
function createRevertedHistory(
  { before: { history, revisionId }, conflicts }: StoredMerge,
  generateId: () => string,
): CaseHistory {
  const conflictsById = groupBy(conflicts, ({ record }) => record.id as string);
  const versions = history.versions.map((version) => {
    const recordConflicts = conflictsById[version.recordId];
    if (!recordConflicts) return version;
    const edit = [`${revisionId}/${generateId()}`];
    const fields = { ...version.fields };
    for (const { field } of recordConflicts) {
      const name = field ?? EXISTENCE;
      fields[name] = mergeVersions(fields[name], edit);
    }
    return { ...version, fields };
  });
  return { ...history, versions };
}

/** Undo removes the merged versions and adds no tombstones, so the file can be merged again. */
export function createUndo(data: DataContext, merge: StoredMerge): Undo {
  const { caseId, before, records, history } = merge;
  return async function undo() {
    await data.database.write(async (transaction) => {
      const state = await requireUnchangedCase(data, transaction, caseId, before, history, 'undo');
      for (const id of merge.addedTranscriptIds) await deleteTranscriptText(transaction, id);
      await writeRecords(transaction, records, before.contents);
      await deleteUnusedWitnesses(transaction, caseId);
      const revertedHistory = createRevertedHistory(merge, data.generateId);
      await writeHistory(transaction, caseId, state.storedHistory, revertedHistory);
    });
    if (getLastMergeUndo(data, caseId) === undo) lastMergeByData.delete(data);
    await data.files.deleteFiles([...merge.addedFilePaths]);
  };
}
