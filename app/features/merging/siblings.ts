import type { Sibling } from './mergeFields';
import { deleteRecord, type RecordGroup } from './recordGroups';
import { getRecordType } from './recordTypes';
import { computeFingerprints, EXISTENCE, includesVersion } from './versions';

/** A sibling's origin is the id of the edit that wrote its value, followed by this suffix. */
export const SIBLING_SUFFIX = '+';

/** Adds a group for each of `siblings` to `groups`. Every copy derives the same origin for it. */
export function addSiblingGroups(
  groups: RecordGroup[],
  siblings: readonly Sibling[],
  createEditId: () => string,
): void {
  if (siblings.length === 0) return;
  const groupByOrigin = new Map(
    groups.flatMap((group) => group.origins.map((origin) => [origin, group])),
  );
  /** Skips the origins of deleted records, which cannot be used again. */
  function getSiblingOrigin(editId: string): string {
    let origin = editId + SIBLING_SUFFIX;
    while (groupByOrigin.get(origin)?.live === null) origin += SIBLING_SUFFIX;
    return origin;
  }

  // An unedited sibling is redundant once the first record holds its value.
  for (const { keptEditId } of siblings) {
    const origin = getSiblingOrigin(keptEditId);
    const group = groupByOrigin.get(origin);
    if (!group?.live) continue;
    const versions = Object.values(group.live.fields);
    if (!versions.every((version) => includesVersion([origin], version))) continue;
    deleteRecord(group, createEditId());
    group.isRedundant = true;
  }

  for (const { list, values, editId } of siblings) {
    const origin = getSiblingOrigin(editId);
    if (groupByOrigin.has(origin)) continue;
    const type = getRecordType(list);
    const id = createEditId();
    const names = [EXISTENCE, ...Object.keys(computeFingerprints(type, values))];
    const fields = Object.fromEntries(names.map((field) => [field, [origin]]));
    const live = { values: { ...values, id }, fields };
    const group = { type, id, origins: [origin], entries: [], live, lastValues: live.values };
    groupByOrigin.set(origin, group);
    groups.push(group);
  }
}
