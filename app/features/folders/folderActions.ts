import type { Folder } from '@/data/core/entities';
import { UserFacingError } from '@/data/core/errors';
import { getNameKey, requireName } from '@/data/core/names';
import type { DataContext } from '@/data/dataContext';
import {
  deleteFolderItemsOfTranscript,
  deleteFolderRow,
  insertFolderItems,
  insertFolders,
  listFolders,
  updateFolder,
} from '@/data/repositories/folderRepository';
import { t } from '@/i18n';
import { findMisplacedFolderIds, flattenFolders, MAX_FOLDER_DEPTH } from './folderHierarchy';

const MAX_FOLDER_NAME_LENGTH = 100;

function assertUniqueName(folders: readonly Folder[], folder: Folder): void {
  const reservedName = [t('folders.byDeponent'), t('caseHome.courtDays')].find(
    (name) => folder.parentId === null && getNameKey(name) === getNameKey(folder.name),
  );
  if (reservedName) {
    throw new UserFacingError(
      `Reserved top-level folder name: ${reservedName}`,
      t('caseHome.reservedFolderName', { name: reservedName }),
    );
  }
  const conflict = folders.find(
    ({ id, parentId, name }) =>
      id !== folder.id &&
      parentId === folder.parentId &&
      getNameKey(name) === getNameKey(folder.name),
  );
  if (!conflict) return;
  throw new UserFacingError(
    `Duplicate folder name: folderId ${conflict.id} has the same name and parentId`,
    t('folders.errors.nameUsed', { name: conflict.name }),
  );
}

/** Throws if `folder` would exceed MAX_FOLDER_DEPTH, above which an import refuses the package. */
function assertDepth(folders: readonly Folder[], folder: Folder): void {
  const otherFolders = folders.filter(({ id }) => id !== folder.id);
  const countTooDeep = (items: readonly Folder[]): number => findMisplacedFolderIds(items).length;
  if (countTooDeep([...otherFolders, folder]) <= countTooDeep(folders)) return;
  throw new UserFacingError(
    `Invalid parentId ${folder.parentId}: the depth would exceed ${MAX_FOLDER_DEPTH}`,
    t('folders.errors.tooDeep', { limit: MAX_FOLDER_DEPTH }),
  );
}

function getNextSortOrder(folders: readonly Folder[]): number {
  return Math.max(-1, ...folders.map((folder) => folder.sortOrder)) + 1;
}

export function createFolder(
  data: DataContext,
  fields: Pick<Folder, 'caseId' | 'parentId' | 'name'>,
): Promise<Folder> {
  return data.database.write(async (transaction) => {
    const folders = await listFolders(transaction, fields.caseId);
    const folder: Folder = {
      ...fields,
      id: data.generateId(),
      name: requireName(fields.name, MAX_FOLDER_NAME_LENGTH),
      sortOrder: getNextSortOrder(folders),
    };
    assertUniqueName(folders, folder);
    assertDepth(folders, folder);
    await insertFolders(transaction, [folder]);
    return folder;
  });
}

export function renameFolder(data: DataContext, folder: Folder, typedName: string): Promise<void> {
  return data.database.write(async (transaction) => {
    const name = requireName(typedName, MAX_FOLDER_NAME_LENGTH);
    assertUniqueName(await listFolders(transaction, folder.caseId), { ...folder, name });
    await updateFolder(transaction, folder.id, { name });
  });
}

/** Moves a folder to the end of another folder or, with null, of the top level. */
export function moveFolder(
  data: DataContext,
  folder: Folder,
  parentId: string | null,
): Promise<void> {
  return data.database.write(async (transaction) => {
    const folders = await listFolders(transaction, folder.caseId);
    const subtreeIds = [folder.id, ...flattenFolders(folders, folder.id).map(({ id }) => id)];
    if (parentId !== null && subtreeIds.includes(parentId)) {
      throw new Error(
        `Invalid move: parentId ${parentId} is in the subtree of folderId ${folder.id}`,
      );
    }
    assertUniqueName(folders, { ...folder, parentId });
    assertDepth(folders, { ...folder, parentId });
    await updateFolder(transaction, folder.id, { parentId, sortOrder: getNextSortOrder(folders) });
  });
}

export function swapFolders(data: DataContext, first: Folder, second: Folder): Promise<void> {
  return data.database.write(async (transaction) => {
    const ids = (await listFolders(transaction, first.caseId)).map(({ id }) => id);
    const swappedIds = new Map([
      [first.id, second.id],
      [second.id, first.id],
    ]);
    for (const [sortOrder, id] of ids.entries()) {
      await updateFolder(transaction, swappedIds.get(id) ?? id, { sortOrder });
    }
  });
}

/** Deletes a folder and its subfolders. Their transcripts stay in the case. */
export function deleteFolder(data: DataContext, folderId: string): Promise<void> {
  return data.database.write((transaction) => deleteFolderRow(transaction, folderId));
}

export function setTranscriptFolders(
  data: DataContext,
  transcriptId: string,
  folderIds: readonly string[],
): Promise<void> {
  return data.database.write(async (transaction) => {
    await deleteFolderItemsOfTranscript(transaction, transcriptId);
    await insertFolderItems(
      transaction,
      folderIds.map((folderId) => ({ folderId, transcriptId })),
    );
  });
}
