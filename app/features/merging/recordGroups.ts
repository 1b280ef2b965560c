import { forEachInBatches, ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { mergeFieldVersions, type VersionedValues } from './mergeFields';
import type { RecordLists, Records, Values } from './recordType';
import { getRecordId, indexRecords, RECORD_TYPES, type ListType } from './recordTypes';
import {
  computeFingerprints,
  EXISTENCE,
  getOwnerId,
  isEmptyValue,
  mergeVersions,
  type RecordVersion,
} from './versions';

/** One copy's state of a record. `values` is null for a tombstone. */
export interface Entry {
  values: Values | null;
  version: RecordVersion;
  isLocal: boolean;
}

/** The entries that are one record, and the result of merging them. */
export interface RecordGroup {
  type: ListType;
  id: string;
  origins: readonly string[];
  /** A stored record, if there is one, comes first. */
  entries: Entry[];
  /** Null if the record is deleted. */
  live: VersionedValues | null;
  deletedFields?: RecordVersion['fields'];
  /** A second record from "Keep both" that is deleted because the first one holds its value. */
  isRedundant?: true;
  /** What the record held before it was deleted, for the preview. */
  lastValues?: Values;
}

export function createEntries(
  records: RecordLists,
  versions: readonly RecordVersion[],
  isLocal: boolean,
): Entry[] {
  const recordById = indexRecords(records);
  return versions.map((version) => ({
    values: (version.fingerprints && recordById.get(version.recordId)) ?? null,
    version,
    isLocal,
  }));
}

/** Local entries sort before incoming ones, and on each side live records before tombstones. */
function getPriority({ isLocal, values }: Entry): number {
  return (isLocal ? 0 : 2) + (values ? 0 : 1);
}

/** Groups the entries that share an origin, directly or through other entries. */
export async function createGroups(
  type: ListType,
  entries: readonly Entry[],
  yieldIfDue: YieldPoint,
): Promise<RecordGroup[]> {
  const groupByOrigin = new Map<string, RecordGroup>();
  const groups = new Set<RecordGroup>();
  const sortedEntries = [0, 1, 2, 3].flatMap((priority) =>
    entries.filter((entry) => getPriority(entry) === priority),
  );
  await forEachInBatches(sortedEntries, ROW_BATCH_SIZE, yieldIfDue, (entry) => {
    const { origins, recordId } = entry.version;
    let group: RecordGroup = { type, id: recordId, origins, entries: [entry], live: null };
    for (const other of new Set(origins.map((origin) => groupByOrigin.get(origin)))) {
      if (!other) continue;
      const isOtherFirst =
        getPriority(other.entries[0] as Entry) <= getPriority(group.entries[0] as Entry);
      const [survivor, absorbed] = isOtherFirst ? [other, group] : [group, other];
      survivor.entries.push(...absorbed.entries);
      survivor.origins = mergeVersions(survivor.origins, absorbed.origins);
      groups.delete(absorbed);
      group = survivor;
    }
    groups.add(group);
    for (const origin of group.origins) groupByOrigin.set(origin, group);
  });
  return [...groups];
}

/** Returns the version to store for `group`, which is the stored object if nothing changed. */
export function createVersion(
  { type, id, origins, entries, live, deletedFields = {} }: RecordGroup,
  mapTranscriptId: (transcriptId: string) => string | null,
): RecordVersion {
  const [first] = entries;
  const fields = live?.fields ?? deletedFields;
  if (first?.isLocal && first.values === (live?.values ?? null)) {
    const isSame =
      entries.length === 1 ||
      (fields === first.version.fields && origins === first.version.origins);
    if (isSame && (live || !first.version.fingerprints)) return first.version;
  }
  const ownerId = first?.version.transcriptId ?? null;
  return {
    list: type.list,
    // A composite key can be used again by a new record, so its tombstone is stored by origin.
    recordId: live ? getRecordId(type, live.values) : type.keyFields ? `${id} ${origins[0]}` : id,
    transcriptId: live ? getOwnerId(type, live.values) : ownerId && mapTranscriptId(ownerId),
    origins,
    fields,
    fingerprints: live && computeFingerprints(type, live.values),
    isPrivate: first?.version.isPrivate ?? true,
  };
}

export function listLiveRecords(groups: readonly RecordGroup[]): Records {
  const lists = new Map(RECORD_TYPES.map(({ list }) => [list, [] as Values[]]));
  for (const { type, live } of groups) if (live) lists.get(type.list)?.push(live.values);
  return Object.fromEntries(lists) as unknown as Records;
}

/** Replaces each reference in `state` with the id of its group, and drops those without one. */
export function mapReferences(
  type: ListType,
  state: VersionedValues,
  groupById: ReadonlyMap<unknown, RecordGroup>,
): VersionedValues {
  let { values } = state;
  for (const [field] of type.references) {
    const value = values[field];
    if (isEmptyValue(value)) continue;
    if (Array.isArray(value)) {
      const ids = [...new Set(value.map((id) => groupById.get(id)?.id))].filter(
        (id) => id !== undefined && id !== groupById.get(values.id)?.id,
      );
      if (ids.join() !== value.join()) values = { ...values, [field]: ids };
    } else {
      const id = groupById.get(value)?.id;
      if (id !== value) values = { ...values, [field]: id };
    }
  }
  return values === state.values ? state : { values, fields: state.fields };
}

/** Turns the live record of `group` into a tombstone, as the edit `editId`. */
export function deleteRecord(group: RecordGroup, editId: string): void {
  const fields = mergeFieldVersions({ [EXISTENCE]: [editId] }, group.live?.fields ?? {});
  group.deletedFields = mergeFieldVersions(fields, group.deletedFields ?? {});
  group.live = null;
}
