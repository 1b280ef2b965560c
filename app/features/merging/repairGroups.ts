import { partition } from 'es-toolkit';
import { forEachInBatches, ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { mergeFieldVersions, type VersionedValues } from './mergeFields';
import { deleteRecord, listLiveRecords, mapReferences, type RecordGroup } from './recordGroups';
import type { Values } from './recordType';
import { RECORD_TYPES } from './recordTypes';

type GroupById = Map<unknown, RecordGroup>;

function editRecord(group: RecordGroup, changes: Values, editId: string): void {
  const { values, fields } = group.live as VersionedValues;
  const edits = Object.fromEntries(Object.keys(changes).map((field) => [field, [editId]]));
  group.live = { values: { ...values, ...changes }, fields: mergeFieldVersions(edits, fields) };
}

/** Clears the references of `group` to deleted records. Returns true if that deletes its record. */
function dropDeletedTargets(
  group: RecordGroup,
  groupById: GroupById,
  createEditId: () => string,
): boolean {
  const isDeleted = (id: unknown): boolean => groupById.get(id)?.live === null;
  for (const [field, { target, isOptional }] of group.type.mergedFields) {
    if (!target || !group.live) continue;
    const value = group.live.values[field];
    if (Array.isArray(value)) {
      if (!value.some(isDeleted)) continue;
      editRecord(group, { [field]: value.filter((id) => !isDeleted(id)) }, createEditId());
    } else if (isDeleted(value) && isOptional) {
      editRecord(group, { [field]: null }, createEditId());
    } else if (isDeleted(value)) {
      deleteRecord(group, createEditId());
      return true;
    }
  }
  return false;
}

/** Returns `groups` without the unreferenced records of a type with `existsOnlyIfUsed`. */
function dropUnusedRecords(groups: RecordGroup[], groupById: GroupById): RecordGroup[] {
  const usedIds = new Set<unknown>();
  for (const { type, live } of groups) {
    for (const [field] of type.references) usedIds.add(live?.values[field]);
  }
  const [unusedGroups, usedGroups] = partition(
    groups,
    ({ type, id }) => !!type.existsOnlyIfUsed && !usedIds.has(id),
  );
  if (unusedGroups.length === 0) return groups;
  for (const { id } of unusedGroups) groupById.delete(id);
  for (const group of usedGroups) group.live &&= mapReferences(group.type, group.live, groupById);
  return usedGroups;
}

/** Cascades the deletions in merged `groups`, applies each type's `repair`, and returns the rest. */
export async function repairGroups(
  groups: RecordGroup[],
  groupById: GroupById,
  createEditId: () => string,
  yieldIfDue: YieldPoint,
): Promise<RecordGroup[]> {
  for (let hasDeleted = true; hasDeleted;) {
    hasDeleted = false;
    await forEachInBatches(groups, ROW_BATCH_SIZE, yieldIfDue, (group) => {
      if (dropDeletedTargets(group, groupById, createEditId)) hasDeleted = true;
    });
  }
  const usedGroups = dropUnusedRecords(groups, groupById);
  const records = listLiveRecords(usedGroups);
  for (const { id, changes } of RECORD_TYPES.flatMap((type) => type.repair?.(records) ?? [])) {
    const group = groupById.get(id) as RecordGroup;
    if (changes) editRecord(group, changes, createEditId());
    else if (group.live) deleteRecord(group, createEditId());
  }
  return usedGroups;
}
