import { groupBy } from 'es-toolkit';
import type { Folder } from '@/data/core/entities';

export interface NestedFolder extends Folder {
  depth: number;
}

/** Lists the folders below `rootId` in tree order. Siblings keep the order of `folders`. */
export function flattenFolders(
  folders: readonly Folder[],
  rootId: string | null = null,
): NestedFolder[] {
  const foldersByParentId = groupBy(folders, (folder) => String(folder.parentId));
  const listDescendants = (parentId: string | null, depth: number): NestedFolder[] =>
    (foldersByParentId[String(parentId)] ?? []).flatMap((folder) => [
      { ...folder, depth },
      ...listDescendants(folder.id, depth + 1),
    ]);
  return listDescendants(rootId, 0);
}
