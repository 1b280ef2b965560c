import { mapValues, pickBy } from 'es-toolkit';
import { computeTextHash, computeWordHash } from '@/data/core/computeTextHash';
import { createYieldPoint, forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/progress';
import type { TranscriptPage } from '@/data/core/transcriptText';
import type { SqlReader } from '@/data/database/Database';
import type { DataContext } from '@/data/dataContext';
import { createPageNumbering } from '@/data/ranges/pageNumbering';
import { listOutdatedCitations, type OutdatedCitation } from '@/data/repositories/noteRepository';
import { getPages } from '@/data/repositories/transcriptTextRepository';
import type { CaseContents } from '@/features/case-package/caseContents';
import type { PackageHistory, TextIdentity } from '@/features/case-package/historySchema';
import type { PackageSelection } from '@/features/case-package/selectContents';
import { isFieldDisclosed } from '@/features/outputs/audiences';
import { loadCaseState, writeHistory, type CaseHistory } from './caseState';
import type { RecordLists, Values } from './recordType';
import { getRecordId, getRecordType, indexRecords, listRecords, RECORD_TYPES } from './recordTypes';
import {
  computeFingerprint,
  computeFingerprints,
  EXISTENCE,
  getOwnerId,
  getRevisionId,
  type RecordVersion,
} from './versions';

export interface ExportableCase extends CaseContents {
  history: CaseHistory;
}

/** Loads a case, and stores a version for each edit, which must be stored before it is exported. */
export function loadCaseForExport(data: DataContext, caseId: string): Promise<ExportableCase> {
  return data.database.write(async (transaction) => {
    const { contents, storedHistory, history } = await loadCaseState(data, transaction, caseId);
    await writeHistory(transaction, caseId, storedHistory, history);
    return { ...contents, history };
  });
}

export async function computeTextIdentity(
  data: Pick<DataContext, 'computeSha256'>,
  transcriptId: string,
  pages: readonly TranscriptPage[],
  signal?: AbortSignal,
): Promise<TextIdentity> {
  return {
    transcriptId,
    textHash: await computeTextHash(data, pages, signal),
    wordHash: await computeWordHash(data, pages, signal),
    pages: pages.map(({ page }) => page),
    lineMasks: pages.map((page) => createPageNumbering(page).lineMask),
  };
}

interface HistoryRequest extends PackageSelection {
  caseContents: ExportableCase;
  author: string | null;
  type: 'casePackage' | 'reviewFile';
}

/** A withheld record or field is absent together with its version, so it never looks deleted. */
async function discloseVersions(
  { caseContents, audience, transcriptId: scopeId }: HistoryRequest,
  contents: CaseContents,
  signal?: AbortSignal,
): Promise<PackageHistory['versions']> {
  const recordById = indexRecords(contents);
  const storedRecordById = indexRecords(caseContents);
  const versions: PackageHistory['versions'] = [];
  const discloseVersion = (version: RecordVersion): void => {
    const { list, recordId, transcriptId, origins, fingerprints, isPrivate } = version;
    const record = fingerprints && recordById.get(recordId);
    const isInScope = transcriptId === null ? scopeId === null : recordById.has(transcriptId);
    const isTombstoneDisclosed = isInScope && (audience === 'team' || !isPrivate);
    if (fingerprints ? !record : !isTombstoneDisclosed) return;

    const isComplete = (field: string): boolean =>
      !record || computeFingerprint(field, record[field]) === fingerprints?.[field];
    const fields =
      audience === 'team' && record === storedRecordById.get(recordId)
        ? version.fields
        : pickBy(
            version.fields,
            (_, field) =>
              field === EXISTENCE || (isFieldDisclosed(list, field, audience) && isComplete(field)),
          );
    versions.push({
      list,
      recordId: record ? recordId : null,
      transcriptId: record ? null : transcriptId,
      origins,
      fields: mapValues(fields, (editIds = []) => editIds.join() === origins.join() || editIds),
      isPrivate,
    });
  };
  const { versions: storedVersions } = caseContents.history;
  await forEachInBatches(storedVersions, ROW_BATCH_SIZE, createYieldPoint(signal), discloseVersion);
  return versions;
}

/** Selects only citations of the given notes and transcripts, so that a withheld note is not revealed. */
async function selectOutdatedCitations(
  sql: SqlReader,
  { transcripts, designations, markups }: CaseContents,
): Promise<OutdatedCitation[]> {
  const transcriptIds = new Set(transcripts.map(({ id }) => id));
  const noteTimes = new Set([
    ...designations.flatMap(({ note, createdAt }) => (note === null ? [] : createdAt)),
    ...markups.flatMap(({ text, createdAt }) => (text === null ? [] : createdAt)),
  ]);
  return (await listOutdatedCitations(sql, transcripts[0]?.caseId ?? '')).filter(
    (item) => transcriptIds.has(item.transcriptId) && noteTimes.has(item.noteCreatedAt),
  );
}

/** Returns the history of `contents`, which is the part of the case that `request` selects. */
export async function createPackageHistory(
  data: Pick<DataContext, 'computeSha256'> & { database: SqlReader },
  request: HistoryRequest,
  contents: CaseContents,
  signal?: AbortSignal,
): Promise<PackageHistory> {
  const { author: sender, audience, caseContents } = request;
  const versions = await discloseVersions(request, contents, signal);
  const revisionIds = new Set<string>();
  await forEachInBatches(versions, ROW_BATCH_SIZE, createYieldPoint(signal), (version) => {
    for (const editIds of [version.origins, ...Object.values(version.fields)]) {
      if (editIds !== true) editIds.forEach((editId) => revisionIds.add(getRevisionId(editId)));
    }
  });
  // An expert learns only the sender's name: who else works on a case can be privileged.
  const revisions = caseContents.history.revisions
    .filter(({ id }) => revisionIds.has(id))
    .map(({ id, author, isLocal }) => ({
      id,
      author: isLocal ? sender : audience === 'team' || author === sender ? author : null,
    }));

  const texts: TextIdentity[] = [];
  for (const { id } of contents.transcripts) {
    texts.push(await computeTextIdentity(data, id, await getPages(data.database, id), signal));
  }
  return {
    isReview: request.type === 'reviewFile',
    sender,
    origins: [...caseContents.history.origins],
    revisions,
    texts,
    exhibitSizes: contents.exhibits.map(({ id, fileSize }) => ({ exhibitId: id, size: fileSize })),
    outdatedCitations: await selectOutdatedCitations(data.database, contents),
    versions,
  };
}

/**
 * Returns the history of a file for `records`, which are `packageRecords` in the same order with
 * new ids. A record without a version in the file has none in the result.
 */
export async function convertPackageHistory(
  history: PackageHistory,
  packageRecords: RecordLists,
  records: RecordLists,
  generateId: () => string,
  signal?: AbortSignal,
): Promise<CaseHistory> {
  const recordByKey = new Map<string, Values>();
  for (const type of RECORD_TYPES) {
    const newRecords = listRecords(records, type.list);
    listRecords(packageRecords, type.list).forEach((record, index) =>
      recordByKey.set(`${type.list} ${getRecordId(type, record)}`, newRecords[index] as Values),
    );
  }

  const versions: RecordVersion[] = [];
  const visitedRecords = new Set<Values>();
  await forEachInBatches(history.versions, ROW_BATCH_SIZE, createYieldPoint(signal), (version) => {
    const type = getRecordType(version.list);
    const fields = mapValues(version.fields, (item) => (item === true ? version.origins : item));
    if (version.recordId === null) {
      const transcript = recordByKey.get(`transcripts ${version.transcriptId}`);
      if (type.hasFile || (version.transcriptId !== null && !transcript)) return;
      const transcriptId = (transcript?.id as string | undefined) ?? null;
      const recordId = generateId();
      versions.push({ ...version, recordId, transcriptId, fields, fingerprints: null });
      return;
    }
    const record = recordByKey.get(`${type.list} ${version.recordId}`);
    if (!record || visitedRecords.has(record)) return;
    visitedRecords.add(record);
    versions.push({
      ...version,
      recordId: getRecordId(type, record),
      transcriptId: getOwnerId(type, record),
      fields,
      fingerprints: computeFingerprints(type, record),
    });
  });
  const revisionById = new Map(
    history.revisions.map((item) => [item.id, { ...item, isLocal: false }]),
  );
  return {
    origins: [...new Set(history.origins)],
    revisions: [...revisionById.values()],
    versions,
  };
}
