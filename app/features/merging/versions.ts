import { str as computeCrc32 } from 'crc-32';
import { forEachInBatches, ROW_BATCH_SIZE, type YieldPoint } from '@/data/core/progress';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import type { ListName } from '@/features/case-package/manifestSchema';
import type { RecordLists, Values } from './recordType';
import {
  getRecordId,
  getRecordType,
  listRecords,
  RECORD_TYPES,
  type ListType,
} from './recordTypes';

/**
 * The ids of the edits that led to a field's value. The first wrote the value. A field that has
 * always been empty, or that a file withholds, has none, so every other version includes it.
 */
export type Version = readonly string[];

/** The name of the version that creating, deleting and restoring a record add to. */
export const EXISTENCE = 'existence';

const IDENTITY = 'identity';

export type Fingerprints = Record<string, string | number>;

export interface RecordVersion {
  list: ListName;
  recordId: string;
  transcriptId: string | null;
  /** The edits that created the record: several if separate records became one. */
  origins: readonly string[];
  fields: Partial<Record<string, Version>>;
  /** What each field held when its version was last updated. Null for a tombstone. */
  fingerprints: Fingerprints | null;
  /** An expert cannot receive the record, and therefore not its tombstone either. */
  isPrivate: boolean;
}

/** An edit id is `<revision id>/<suffix>`, and belongs to one record. */
export function getRevisionId(editId: string): string {
  return editId.slice(0, editId.indexOf('/'));
}

export function includesVersion(version: Version = [], other: Version = []): boolean {
  return version === other || other.every((editId) => version.includes(editId));
}

/** Returns the union of both, in which the first edit of `version` stays first. */
export function mergeVersions(version: Version = [], other: Version = []): Version {
  return includesVersion(version, other) ? version : [...new Set([...version, ...other])];
}

export function isEmptyValue(value: unknown): boolean {
  return !value ? value !== 0 : Array.isArray(value) && value.length === 0;
}

/** Text is reduced to a checksum, so that the history holds no copy of a deleted note. */
export function computeFingerprint(field: string, value: unknown): string | number | undefined {
  if (isEmptyValue(value)) return undefined;
  if (field === 'range') return formatCitation(value as LineRange);
  if (field.endsWith('Id')) return value as string;
  return computeCrc32(typeof value === 'string' ? value : JSON.stringify(value));
}

export function computeFingerprints(type: ListType, record: Values): Fingerprints {
  const fingerprints: Fingerprints = {};
  for (const [field] of type.mergedFields) {
    const fingerprint = computeFingerprint(field, record[field]);
    if (fingerprint !== undefined) fingerprints[field] = fingerprint;
  }
  if (type.getIdentity) fingerprints[IDENTITY] = type.getIdentity(record);
  return fingerprints;
}

/** Returns the transcript with which `record` is deleted. */
export function getOwnerId(type: ListType, record: Values): string | null {
  const field = type.fields.transcriptId;
  return field && field !== 'fixed' && !field.isOptional
    ? (record.transcriptId as string | null)
    : null;
}

interface VersionUpdate {
  records: RecordLists;
  versions: readonly RecordVersion[];
  /** The ids of the records that an expert can receive. */
  disclosedIds: Pick<ReadonlySet<string>, 'has'>;
  createEditId: (recordId: string) => string;
  yieldIfDue: YieldPoint;
}

/**
 * Returns `versions` with an edit for each record that was created, changed or deleted since they
 * were stored. Edits are found by comparison, so no write to a case has to report them. A version
 * that does not change is returned as the same object.
 */
export async function updateVersions(update: VersionUpdate): Promise<RecordVersion[]> {
  const { records, disclosedIds, createEditId, yieldIfDue } = update;
  const unvisitedById = new Map(update.versions.map((version) => [version.recordId, version]));
  const replacedIds = new Set<unknown>();
  const versions: RecordVersion[] = [];

  /** Undo can insert a deleted record again, so its tombstone keeps the id unless `isIdReused`. */
  function createTombstone(version: RecordVersion, isIdReused: boolean): RecordVersion {
    const editId = createEditId(version.recordId);
    return {
      ...version,
      recordId: isIdReused ? editId : version.recordId,
      fields: {
        ...version.fields,
        [EXISTENCE]: mergeVersions([editId], version.fields[EXISTENCE]),
      },
      fingerprints: null,
    };
  }

  const fileIds = new Set(
    RECORD_TYPES.flatMap(({ list, hasFile }) => (hasFile ? listRecords(records, list) : [])).map(
      ({ id }) => id,
    ),
  );

  /** True if `field` was cleared because its transcript or exhibit was deleted from this copy. */
  function isClearedByFileDeletion(
    previous: RecordVersion | undefined,
    field: string,
    record: Values,
  ): boolean {
    const rule = previous && getRecordType(previous.list).fields[field];
    if (!rule || rule === 'fixed' || !rule.isOptional || !rule.target) return false;
    const previousId = previous.fingerprints?.[field];
    return (
      !!getRecordType(rule.target).hasFile && record[field] === null && !fileIds.has(previousId)
    );
  }

  function updateVersion(type: ListType, record: Values): RecordVersion {
    const recordId = getRecordId(type, record);
    const fingerprints = computeFingerprints(type, record);
    let previous = unvisitedById.get(recordId);
    unvisitedById.delete(recordId);
    if (previous?.fingerprints && previous.fingerprints[IDENTITY] !== fingerprints[IDENTITY]) {
      versions.push(createTombstone(previous, true));
      replacedIds.add(recordId);
      previous = undefined;
    }

    const editedFields = previous?.fingerprints ? [] : [EXISTENCE];
    for (const [field, { target }] of type.mergedFields) {
      const isEdited = fingerprints[field] !== previous?.fingerprints?.[field];
      if (isEdited || (target && replacedIds.has(record[field]))) editedFields.push(field);
    }
    const isPrivate = !disclosedIds.has(recordId);
    if (previous && editedFields.length === 0) {
      return previous.isPrivate === isPrivate ? previous : { ...previous, isPrivate };
    }
    const edit = [createEditId(recordId)];
    const fields = { ...previous?.fields };
    for (const field of editedFields) fields[field] = mergeVersions(edit, fields[field]);
    for (const field of editedFields.filter((name) =>
      isClearedByFileDeletion(previous, name, record),
    )) {
      // As if it were withheld, so that a copy that still has the file keeps its reference.
      delete fields[field];
      if (field !== 'transcriptId') continue;
      delete fields.range;
      for (const [name, rule] of type.mergedFields) {
        const value = rule.removeDetachedMark?.(record[name]);
        if (value && computeFingerprint(name, value) === previous?.fingerprints?.[name])
          delete fields[name];
      }
    }
    const origins = previous?.origins ?? edit;
    const transcriptId = getOwnerId(type, record);
    return { list: type.list, recordId, transcriptId, origins, fields, fingerprints, isPrivate };
  }

  for (const type of RECORD_TYPES) {
    await forEachInBatches(listRecords(records, type.list), ROW_BATCH_SIZE, yieldIfDue, (record) =>
      versions.push(updateVersion(type, record)),
    );
  }

  // Removing a transcript or an exhibit from one device creates no tombstones for it or its records.
  for (const version of unvisitedById.values()) {
    const type = getRecordType(version.list);
    if (type.hasFile || type.existsOnlyIfUsed || type.isPartOfRecording) continue;
    if (version.transcriptId !== null && !fileIds.has(version.transcriptId)) continue;
    versions.push(version.fingerprints ? createTombstone(version, !!type.keyFields) : version);
  }
  return versions;
}
