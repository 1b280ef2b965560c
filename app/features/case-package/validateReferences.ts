import { getWitnessKey } from '@/data/core/names';
import { createYieldPoint, type YieldPoint } from '@/data/core/progress';
import { t } from '@/i18n';
import { findMisplacedFolderIds, MAX_FOLDER_DEPTH } from '@/features/folders/folderDepth';
import { MANIFEST_FILE_NAME, type ListName, type Manifest } from './manifestSchema';
import { PackageError } from './PackageError';

type TargetName =
  | 'transcripts'
  | 'witnesses'
  | 'folders'
  | 'issueCodes'
  | 'exhibits'
  | 'outlines'
  | 'outlineItems'
  | 'designations';

/** Lists the zip entries that a manifest refers to. */
export function listEntryNames({ transcripts, exhibits }: Manifest): string[] {
  return [
    ...transcripts.flatMap(({ sourceEntry, pagesEntry }) => [sourceEntry, pagesEntry]),
    ...exhibits.map(({ entry }) => entry),
  ];
}

function createInvalidDataError(subject: string, problem: string): PackageError {
  const location = `${MANIFEST_FILE_NAME} › ${subject}`;
  return new PackageError('invalidData', `${location} ${problem}`, { location });
}

function assertUnique(subject: string, keys: readonly string[]): void {
  if (new Set(keys).size !== keys.length) throw createInvalidDataError(subject, 'has duplicates');
}

function assertFolderTree(folders: Manifest['folders']): void {
  const childIds = new Map<string | null, string[]>();
  for (const { id, parentId } of folders) {
    const siblingIds = childIds.get(parentId) ?? [];
    siblingIds.push(id);
    childIds.set(parentId, siblingIds);
  }
  const reachableIds = new Set(childIds.get(null));
  for (const id of reachableIds) childIds.get(id)?.forEach((childId) => reachableIds.add(childId));
  if (reachableIds.size < folders.length) throw createInvalidDataError('folders', 'has a cycle');
  if (findMisplacedFolderIds(folders).length === 0) return;
  throw new PackageError('folderDepth', `Folders are nested more than ${MAX_FOLDER_DEPTH} deep`, {
    limit: MAX_FOLDER_DEPTH,
  });
}

/** Each transcript's media files must be numbered from 0, and its line times must refer to them. */
async function assertValidRecordings(
  { mediaFiles, lineTimes }: Manifest,
  yieldIfDue: YieldPoint,
): Promise<void> {
  const fileCounts = new Map<string, number>();
  for (const { transcriptId, fileIndex } of mediaFiles) {
    if (fileIndex !== (fileCounts.get(transcriptId) ?? 0)) {
      throw createInvalidDataError('mediaFiles', `has fileIndex ${fileIndex} out of order`);
    }
    fileCounts.set(transcriptId, fileIndex + 1);
  }
  for (const { transcriptId, page, times } of lineTimes) {
    const fileCount = fileCounts.get(transcriptId) ?? 0;
    if (times.some((time) => time[2] >= fileCount)) {
      throw createInvalidDataError('lineTimes', `of page ${page} refers to no media file`);
    }
    await yieldIfDue();
  }
  assertUnique(
    'lineTimes',
    lineTimes.map(({ transcriptId, page }) => `${page} ${transcriptId}`),
  );
}

/** Throws unless ids are unique, every reference resolves, and the folders form a tree. */
export async function validateReferences(manifest: Manifest, signal?: AbortSignal): Promise<void> {
  const yieldIfDue = createYieldPoint(signal);

  async function collectIds(
    listName: Exclude<ListName, 'folderItems' | 'mediaFiles' | 'lineTimes'>,
  ): Promise<Set<string>> {
    const ids = new Set(manifest[listName].map(({ id }) => id));
    if (ids.size < manifest[listName].length) {
      throw createInvalidDataError(listName, 'has duplicate ids');
    }
    await yieldIfDue();
    return ids;
  }

  const idsByList = {
    transcripts: await collectIds('transcripts'),
    witnesses: await collectIds('witnesses'),
    examinations: await collectIds('examinations'),
    folders: await collectIds('folders'),
    issueCodes: await collectIds('issueCodes'),
    designations: await collectIds('designations'),
    markups: await collectIds('markups'),
    restrictions: await collectIds('restrictions'),
    errata: await collectIds('errata'),
    exhibits: await collectIds('exhibits'),
    outlines: await collectIds('outlines'),
    outlineItems: await collectIds('outlineItems'),
    outlineCitations: await collectIds('outlineCitations'),
  };

  function createDanglingError(listName: ListName, target: TargetName, id: string): PackageError {
    return new PackageError('danglingReference', `${listName} refers to ${target} id ${id}`, {
      source: t(`casePackage.referenceSources.${listName}`),
      target: t(`casePackage.referenceTargets.${target}`),
    });
  }

  async function assertResolved<Name extends ListName>(
    listName: Name,
    target: TargetName,
    getIds: (record: Manifest[Name][number]) => string | string[] | null,
  ): Promise<void> {
    for (const record of manifest[listName]) {
      const danglingId = [getIds(record) ?? []].flat().find((id) => !idsByList[target].has(id));
      if (danglingId !== undefined) throw createDanglingError(listName, target, danglingId);
    }
    await yieldIfDue();
  }

  await assertResolved('transcripts', 'witnesses', (transcript) => transcript.witnessId);
  await assertResolved('witnesses', 'witnesses', (witness) => witness.distinctIds);
  await assertResolved('examinations', 'transcripts', (examination) => examination.transcriptId);
  await assertResolved('examinations', 'witnesses', (examination) => examination.witnessId);
  await assertResolved('folders', 'folders', (folder) => folder.parentId);
  await assertResolved('folderItems', 'folders', (item) => item.folderId);
  await assertResolved('folderItems', 'transcripts', (item) => item.transcriptId);
  await assertResolved('issueCodes', 'transcripts', (code) => code.transcriptId);
  await assertResolved('designations', 'transcripts', (designation) => designation.transcriptId);
  await assertResolved('designations', 'issueCodes', (designation) => designation.issueCodeId);
  await assertResolved('designations', 'designations', (designation) => designation.answeredIds);
  await assertResolved('markups', 'transcripts', (markup) => markup.transcriptId);
  await assertResolved('restrictions', 'transcripts', (restriction) => restriction.transcriptId);
  await assertResolved('errata', 'transcripts', (erratum) => erratum.transcriptId);
  await assertResolved('mediaFiles', 'transcripts', (file) => file.transcriptId);
  await assertResolved('lineTimes', 'transcripts', (page) => page.transcriptId);
  await assertResolved('exhibits', 'transcripts', (exhibit) => exhibit.transcriptId);
  await assertResolved('outlineItems', 'outlines', (item) => item.outlineId);
  await assertResolved('outlineCitations', 'outlineItems', (citation) => citation.itemId);
  await assertResolved('outlineCitations', 'transcripts', (citation) => citation.transcriptId);
  await assertResolved('outlineCitations', 'exhibits', (citation) => citation.exhibitId);

  const scopeByCodeId = new Map(manifest.issueCodes.map((code) => [code.id, code.transcriptId]));
  for (const { transcriptId, issueCodeId } of manifest.designations) {
    if ((scopeByCodeId.get(issueCodeId) ?? transcriptId) !== transcriptId) {
      throw createDanglingError('designations', 'issueCodes', issueCodeId);
    }
  }
  assertFolderTree(manifest.folders);
  if (manifest.designations.some(({ id, answeredIds }) => answeredIds.includes(id))) {
    throw new PackageError('selfCounter', 'A designation has its own id in answeredIds');
  }
  await assertValidRecordings(manifest, yieldIfDue);
  assertUnique(
    'witnesses',
    manifest.witnesses.map(({ name }) => getWitnessKey(name)),
  );
  assertUnique(
    'folderItems',
    manifest.folderItems.map((item) => JSON.stringify([item.folderId, item.transcriptId])),
  );
  // An entry that several records shared would be unpacked several times, past the size limit.
  assertUnique('entry names', listEntryNames(manifest));
}
