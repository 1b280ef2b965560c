import { isPlainObject } from 'es-toolkit';
import type { ListName, ManifestLists } from './manifestSchema';

/** The lists that format version 2 added. A version 1 manifest gets each one empty. */
const ADDED_LISTS: readonly ListName[] = [
  'restrictions',
  'errata',
  'outlines',
  'outlineItems',
  'outlineCitations',
  'mediaFiles',
  'lineTimes',
  'witnesses',
  'examinations',
];

/** The fields that format version 2 added to each list, with their values in a version 1 record. */
const ADDED_FIELDS: { [Name in ListName]?: Partial<ManifestLists[Name][number]> } = {};

function upgradeCounterLink(record: unknown): unknown {
  if (!isPlainObject(record)) return record;
  return { ...record, answeredIds: record.counterToId === null ? [] : [record.counterToId] };
}

/**
 * Converts the JSON of a version 1 manifest to the current format. It runs before validation, so
 * it passes malformed lists and records through for the schema to report.
 */
export function upgradeVersion1Manifest(json: Record<string, unknown>): Record<string, unknown> {
  const upgradedJson: Record<string, unknown> = { ...json, caseNumber: null };
  for (const listName of ADDED_LISTS) upgradedJson[listName] = [];
  for (const [listName, fields] of Object.entries(ADDED_FIELDS)) {
    const records = json[listName];
    if (!Array.isArray(records)) continue;
    upgradedJson[listName] = records.map((record: unknown) =>
      isPlainObject(record) ? { ...record, ...fields } : record,
    );
  }
  if (Array.isArray(upgradedJson.designations)) {
    upgradedJson.designations = upgradedJson.designations.map(upgradeCounterLink);
  }
  if (Array.isArray(upgradedJson.transcripts)) {
    // Import creates the witness of each deposition that has none.
    upgradedJson.transcripts = upgradedJson.transcripts.map((record: unknown) =>
      isPlainObject(record) ? { ...record, filedName: record.deponent, witnessId: null } : record,
    );
  }
  return upgradedJson;
}
