import { getWitnessKey } from '@/data/core/names';
import { createYieldPoint, type YieldPoint } from '@/data/core/progress';
import { findMisplacedFolderIds, MAX_FOLDER_DEPTH } from '@/features/folders/folderHierarchy';
import { t } from '@/i18n';
import type { en } from '@/i18n/locales/en';
import {
  LIST_NAMES,
  MANIFEST_FILE_NAME,
  REFERENCE_TARGETS,
  type ListName,
  type Manifest,
  type ManifestRecord,
  type Reference,
} from './manifestSchema';
import { PackageError } from './PackageError';

type TargetName = keyof (typeof en)['casePackage']['referenceTargets'];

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

function createDanglingError(listName: ListName, target: TargetName, id: string): PackageError {
  return new PackageError('danglingReference', `${listName} refers to ${target} id ${id}`, {
    source: t(`casePackage.referenceSources.${listName}`),
    target: t(`casePackage.referenceTargets.${target}`),
  });
}

/** Returns `keys` as a set, or throws if two are equal. */
function requireUnique(subject: string, keys: readonly unknown[]): Set<unknown> {
  const keySet = new Set(keys);
  if (keySet.size === keys.length) return keySet;
  throw createInvalidDataError(subject, `has ${keys.length - keySet.size} duplicate keys`);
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
  const [folderId] = findMisplacedFolderIds(folders);
  if (folderId === undefined) return;
  throw new PackageError(
    'folderDepth',
    `The depth of folderId ${folderId} exceeds ${MAX_FOLDER_DEPTH}`,
    {
      limit: MAX_FOLDER_DEPTH,
    },
  );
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
  requireUnique(
    'lineTimes',
    lineTimes.map(({ transcriptId, page }) => `${page} ${transcriptId}`),
  );
}

async function assertResolvedReferences(
  lists: Record<ListName, ManifestRecord[]>,
  yieldIfDue: YieldPoint,
): Promise<void> {
  const idsByList = new Map<ListName, Set<unknown>>();
  for (const listName of LIST_NAMES) {
    const ids = lists[listName].map(({ id }) => id).filter((id) => id !== undefined);
    idsByList.set(listName, requireUnique(listName, ids));
    await yieldIfDue();
  }
  for (const listName of LIST_NAMES) {
    for (const [field, target] of Object.entries<TargetName>(REFERENCE_TARGETS[listName])) {
      const ids = lists[listName].flatMap((record) => (record[field] as Reference) ?? []);
      const danglingId = ids.find((id) => !idsByList.get(target)?.has(id));
      if (danglingId !== undefined) throw createDanglingError(listName, target, danglingId);
      await yieldIfDue();
    }
  }
}

/** Throws unless ids are unique, every reference resolves, and the folders form a tree. */
export async function validateReferences(manifest: Manifest, signal?: AbortSignal): Promise<void> {
  const yieldIfDue = createYieldPoint(signal);
  await assertResolvedReferences(manifest, yieldIfDue);
  const scopeByCodeId = new Map(manifest.issueCodes.map((code) => [code.id, code.transcriptId]));
  for (const { id, transcriptId, issueCodeId, answeredIds } of manifest.designations) {
    if ((scopeByCodeId.get(issueCodeId) ?? transcriptId) !== transcriptId) {
      throw createDanglingError('designations', 'issueCodes', issueCodeId);
    }
    if (answeredIds.includes(id)) {
      throw new PackageError('selfCounter', `Designation ${id} has its own id in answeredIds`);
    }
  }
  assertFolderTree(manifest.folders);
  await assertValidRecordings(manifest, yieldIfDue);
  requireUnique(
    'witnesses',
    manifest.witnesses.map(({ name }) => getWitnessKey(name)),
  );
  requireUnique(
    'folderItems',
    manifest.folderItems.map((item) => JSON.stringify([item.folderId, item.transcriptId])),
  );
  // An entry that several records shared would be unpacked several times, past the size limit.
  requireUnique('entry names', listEntryNames(manifest));
}
