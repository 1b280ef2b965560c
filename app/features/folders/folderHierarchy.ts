import { groupBy } from 'es-toolkit';
import type { Folder } from '@/data/core/entities';

/** Deleting a folder cascades through its descendants, and SQLite limits that recursion. */
export const MAX_FOLDER_DEPTH = 50;

/**
 * Returns the folders that must move to the top level for `folders` to be a tree of at most
 * MAX_FOLDER_DEPTH levels: one of each cycle, and each that is too deep.
 */
export function findMisplacedFolderIds(
  folders: readonly Pick<Folder, 'id' | 'parentId'>[],
): string[] {
  const parentIdById = new Map(folders.map(({ id, parentId }) => [id, parentId]));
  const depthById = new Map<string, number>();
  const misplacedIds: string[] = [];
  for (const folder of folders) {
    const path = new Set<string>();
    let id: string | null = folder.id;
    while (id !== null && !depthById.has(id) && !path.has(id)) {
      path.add(id);
      id = parentIdById.get(id) ?? null;
    }
    // An `id` without a depth is in `path`, which is then a cycle. Its last folder is reported.
    let depth = id === null ? 0 : (depthById.get(id) ?? MAX_FOLDER_DEPTH);
    for (const pathId of [...path].reverse()) {
      if (depth === MAX_FOLDER_DEPTH) misplacedIds.push(pathId);
      depth = (depth % MAX_FOLDER_DEPTH) + 1;
      depthById.set(pathId, depth);
    }
  }
  return misplacedIds;
}

interface NestedFolder extends Folder {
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
