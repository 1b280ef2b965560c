import type { Folder, FolderItem } from '@/data/core/entities';
import type { SqlReader, SqlTransaction } from '@/data/database/Database';
import { insertRows } from '@/data/database/insertRows';
import { updateRow } from '@/data/database/updateRow';

export function listFolders(sql: SqlReader, caseId: string): Promise<Folder[]> {
  return sql.getAll(
    `SELECT id, case_id AS caseId, name, parent_id AS parentId, sort_order AS sortOrder
     FROM folders WHERE case_id = ? ORDER BY sort_order, rowid`,
    [caseId],
  );
}

export function listFolderItems(sql: SqlReader, caseId: string): Promise<FolderItem[]> {
  return sql.getAll(
    `SELECT folder_id AS folderId, transcript_id AS transcriptId FROM folder_items
     WHERE folder_id IN (SELECT id FROM folders WHERE case_id = ?)`,
    [caseId],
  );
}

export function insertFolders(
  transaction: SqlTransaction,
  folders: readonly Folder[],
): Promise<void> {
  return insertRows(transaction, 'folders', folders, (folder) => ({
    id: folder.id,
    case_id: folder.caseId,
    parent_id: folder.parentId,
    name: folder.name,
    sort_order: folder.sortOrder,
  }));
}

export function updateFolder(
  transaction: SqlTransaction,
  folderId: string,
  changes: Partial<Pick<Folder, 'name' | 'parentId' | 'sortOrder'>>,
): Promise<void> {
  return updateRow(transaction, 'folders', folderId, {
    name: changes.name,
    parent_id: changes.parentId,
    sort_order: changes.sortOrder,
  });
}

export async function deleteFolderRow(
  transaction: SqlTransaction,
  folderId: string,
): Promise<void> {
  await transaction.run('DELETE FROM folders WHERE id = ?', [folderId]);
}

export function insertFolderItems(
  transaction: SqlTransaction,
  items: readonly FolderItem[],
): Promise<void> {
  return insertRows(transaction, 'folder_items', items, (item) => ({
    folder_id: item.folderId,
    transcript_id: item.transcriptId,
  }));
}

export async function deleteFolderItemsOfTranscript(
  transaction: SqlTransaction,
  transcriptId: string,
): Promise<void> {
  await transaction.run('DELETE FROM folder_items WHERE transcript_id = ?', [transcriptId]);
}
