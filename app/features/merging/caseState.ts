import { isEqual, union } from 'es-toolkit';
import { UserFacingError } from '@/data/core/errors';
import { createYieldPoint, forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/progress';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import type { DataContext } from '@/data/dataContext';
import {
  changeVersionRows,
  listCaseOrigins,
  listRevisions,
  listVersionRows,
  replaceOriginsAndRevisions,
  type Revision,
  type VersionRow,
} from '@/data/repositories/historyRepository';
import { deleteRecords, upsertRecords } from '@/data/repositories/recordRepository';
import { loadCaseContents, type CaseContents } from '@/features/case-package/caseContents';
import { selectContents } from '@/features/case-package/selectContents';
import { t } from '@/i18n';
import type { Records, Values } from './recordType';
import { getRecordId, indexRecords, listRecords, RECORD_TYPES, type ListType } from './recordTypes';
import { updateVersions, type RecordVersion } from './versions';

/** The last group of a UUID has 48 random bits. */
const EDIT_SUFFIX_LENGTH = 12;

export interface CaseHistory {
  /** Ids that the copies of one case share. */
  origins: readonly string[];
  revisions: readonly Revision[];
  versions: readonly RecordVersion[];
}

export const EMPTY_HISTORY: CaseHistory = { origins: [], revisions: [], versions: [] };

export interface CaseState {
  contents: CaseContents;
  /** The revision of the edits that are not stored yet. */
  revisionId: string;
  storedHistory: CaseHistory;
  /** `storedHistory` with the edits that were made since, which are not stored yet. */
  history: CaseHistory;
}

async function listVersions(sql: SqlReader, caseId: string): Promise<RecordVersion[]> {
  const rows = await listVersionRows(sql, caseId);
  const versions: RecordVersion[] = [];
  await forEachInBatches(rows, ROW_BATCH_SIZE, createYieldPoint(), ({ content }) =>
    versions.push(JSON.parse(content) as RecordVersion),
  );
  return versions;
}

/** Loads a case, and versions the edits since its last export or merge. It writes nothing. */
export async function loadCaseState(
  { files, generateId }: DataContext,
  sql: SqlReader,
  caseId: string,
  signal?: AbortSignal,
): Promise<CaseState> {
  const contents = await loadCaseContents({ files, database: sql }, caseId);
  const storedHistory = {
    origins: await listCaseOrigins(sql, caseId),
    revisions: await listRevisions(sql, caseId),
    versions: await listVersions(sql, caseId),
  };
  const revisionId = generateId();
  let revisions = storedHistory.revisions;
  const versions = await updateVersions({
    records: contents,
    versions: storedHistory.versions,
    disclosedIds: indexRecords(
      selectContents(contents, { audience: 'expert', transcriptId: null }),
    ),
    createEditId: () => {
      if (revisions === storedHistory.revisions)
        revisions = addLocalRevision(revisions, revisionId);
      // Random, since gaps in a counter would show an expert how many records were withheld.
      return `${revisionId}/${generateId().slice(-EDIT_SUFFIX_LENGTH)}`;
    },
    yieldIfDue: createYieldPoint(signal),
  });
  const origins = storedHistory.origins.length > 0 ? storedHistory.origins : [caseId];
  return { contents, revisionId, storedHistory, history: { origins, revisions, versions } };
}

/** Throws unless the case has the fingerprints of `expected` and the text versions of `before`. */
export async function requireUnchangedCase(
  data: DataContext,
  transaction: SqlTransaction,
  caseId: string,
  before: CaseState,
  expected: CaseHistory,
  action: 'merge' | 'undo',
): Promise<CaseState> {
  const state = await loadCaseState(data, transaction, caseId);
  const fingerprintsById = new Map(
    state.history.versions.map(({ recordId, fingerprints }) => [recordId, fingerprints]),
  );
  const countLiveRecords = (versions: readonly RecordVersion[]): number =>
    versions.filter(({ fingerprints }) => fingerprints).length;
  const textVersionById = new Map(
    state.contents.transcripts.map((item) => [item.id, item.textVersion]),
  );
  const revisionIds = new Set(expected.revisions.map(({ id }) => id));
  const isUnchanged =
    countLiveRecords(state.history.versions) === countLiveRecords(expected.versions) &&
    before.contents.transcripts.every(
      ({ id, textVersion }) => textVersionById.get(id) === textVersion,
    ) &&
    // An export since then has stored edits that `expected` lacks, even if they were reverted.
    (action === 'undo'
      ? state.storedHistory.revisions.every(({ id, isLocal }) => !isLocal || revisionIds.has(id))
      : isEqual(state.storedHistory.revisions, before.storedHistory.revisions)) &&
    expected.versions.every(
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

export function addLocalRevision(revisions: readonly Revision[], id: string): Revision[] {
  return [
    ...revisions.filter((revision) => revision.id !== id),
    { id, author: null, isLocal: true },
  ];
}

/** Adds the origins and revisions of `other`. A name that `history` lacks is taken from it. */
export function mergeHistories(
  history: CaseHistory,
  other: CaseHistory,
): Omit<CaseHistory, 'versions'> {
  const revisionById = new Map(other.revisions.map((revision) => [revision.id, revision]));
  for (const revision of history.revisions) {
    const author = revision.author ?? revisionById.get(revision.id)?.author ?? null;
    revisionById.set(revision.id, { ...revision, author });
  }
  return { origins: union(history.origins, other.origins), revisions: [...revisionById.values()] };
}

/** Replaces the stored history `before` with `after`. */
export async function writeHistory(
  transaction: SqlTransaction,
  caseId: string,
  before: CaseHistory,
  after: CaseHistory,
): Promise<void> {
  await replaceOriginsAndRevisions(transaction, caseId, after.origins, after.revisions);
  const outdatedVersions = new Set(before.versions);
  const rows: VersionRow[] = [];
  await forEachInBatches(after.versions, ROW_BATCH_SIZE, createYieldPoint(), (version) => {
    if (outdatedVersions.delete(version)) return;
    const { recordId, transcriptId } = version;
    rows.push({ recordId, transcriptId, content: JSON.stringify(version) });
  });
  const outdatedIds = [...outdatedVersions].map(({ recordId }) => recordId);
  await changeVersionRows(transaction, caseId, outdatedIds, rows);
}

function isReferenced({ list }: ListType): boolean {
  return RECORD_TYPES.some(({ mergedFields, list: otherList }) =>
    mergedFields.some(([, { target }]) => target === list && otherList !== list),
  );
}

/** Replaces the stored records `before` with `after`. A record that is in both is not written. */
export async function writeRecords(
  transaction: SqlTransaction,
  before: Records,
  after: Records,
): Promise<void> {
  const diffs = RECORD_TYPES.map((type) => {
    const indexById = (records: Records): Map<string, Values> =>
      new Map(listRecords(records, type.list).map((item) => [getRecordId(type, item), item]));
    const [beforeById, afterById] = [indexById(before), indexById(after)];
    // A row with a composite key is changed by deleting and inserting it.
    const isDeleted = (id: string, record: Values): boolean =>
      type.keyFields ? afterById.get(id) !== record : !afterById.has(id);
    return {
      type,
      storedIds: new Set(beforeById.keys()),
      written: [...afterById]
        .filter(([id, item]) => beforeById.get(id) !== item)
        .map(([, item]) => item),
      deleted: [...beforeById].filter(([id, item]) => isDeleted(id, item)).map(([, item]) => item),
    };
  });

  async function deleteRemovedRecords(selectedDiffs: typeof diffs): Promise<void> {
    for (const { type, deleted } of selectedDiffs.filter((diff) => diff.deleted.length > 0)) {
      const keyFields = type.keyFields ?? ['id'];
      const keys = deleted.map((record) => keyFields.map((field) => record[field]));
      await deleteRecords(transaction, type.table, keyFields, keys);
    }
  }

  // Deleting first frees unique keys. Referenced rows are deleted last, since the deletion would
  // cascade to records whose reference is about to change.
  await deleteRemovedRecords(diffs.filter(({ type }) => !isReferenced(type)));
  for (const { type, written, storedIds } of diffs.filter((diff) => diff.written.length > 0)) {
    const fields = Object.keys(type.fields).filter((field) => field !== 'fileSize');
    await (type.write?.(transaction, written, storedIds) ??
      upsertRecords(transaction, type.table, fields, written));
  }
  await deleteRemovedRecords(diffs.filter(({ type }) => isReferenced(type)).reverse());
}
