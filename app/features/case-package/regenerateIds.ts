import { memoize } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import {
  LIST_NAMES,
  REFERENCE_TARGETS,
  type Manifest,
  type ManifestRecord,
  type Reference,
} from './manifestSchema';

/** Returns a manifest whose records have new ids and refer to each other as before. */
export async function regenerateIds(
  manifest: Manifest,
  generateId: () => string,
  signal?: AbortSignal,
): Promise<Manifest> {
  const yieldIfDue = createYieldPoint(signal);
  // Each list is its own table, so one mapping serves even if two lists use the same id.
  const mapId = memoize((_packageId: string) => generateId());
  const lists: Record<string, ManifestRecord[]> = {};
  for (const listName of LIST_NAMES) {
    const fields = ['id', ...Object.keys(REFERENCE_TARGETS[listName])];
    lists[listName] = [];
    for (const record of manifest[listName]) {
      const newRecord: ManifestRecord = { ...record };
      for (const field of fields) {
        const ids = newRecord[field] as Reference | undefined;
        if (typeof ids === 'string') newRecord[field] = mapId(ids);
        else if (ids) newRecord[field] = ids.map((id) => mapId(id));
      }
      lists[listName].push(newRecord);
      await yieldIfDue();
    }
  }
  return { ...manifest, ...lists };
}
