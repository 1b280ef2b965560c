import { isPlainObject } from 'es-toolkit';
import {
  FORMAT_VERSION,
  headerSchema,
  LIST_NAMES,
  MANIFEST_FILE_NAME,
  recordSchemas,
  versionSchema,
  type ListName,
  type Manifest,
  type ManifestLists,
} from './manifestSchema';
import { PackageError } from './PackageError';
import { parseList, parseValue } from './parseJson';
import { validateReferences } from './validateReferences';

type JsonObject = Record<string, unknown>;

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

/** Passes a malformed list or record through, for the schema to report. */
function addFields(records: unknown, getFields: (record: JsonObject) => JsonObject): unknown {
  if (!Array.isArray(records)) return records;
  return records.map((record: unknown) =>
    isPlainObject(record) ? { ...record, ...getFields(record) } : record,
  );
}

function upgradeVersion1Manifest(json: JsonObject): JsonObject {
  return {
    ...json,
    ...Object.fromEntries(ADDED_LISTS.map((listName) => [listName, []])),
    caseNumber: null,
    designations: addFields(json.designations, ({ counterToId }) => ({
      answeredIds: counterToId === null ? [] : [counterToId],
    })),
    // Import creates the witness of each deposition that has none.
    transcripts: addFields(json.transcripts, ({ deponent }) => ({
      filedName: deponent,
      witnessId: null,
    })),
  };
}

/** Returns the JSON of case.json in the current format, or throws if its version is unsupported. */
function convertToCurrentFormat(value: unknown): JsonObject {
  const { data } = versionSchema.safeParse(value);
  if (!data) throw new PackageError('notPackage', 'case.json has no format and formatVersion');
  if (data.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion ${data.formatVersion} is above ${FORMAT_VERSION}`;
    throw new PackageError('newerFormat', message);
  }
  const json = value as JsonObject;
  return data.formatVersion === 1 ? upgradeVersion1Manifest(json) : json;
}

/** Validates the content of case.json, and drops every field that the schema does not declare. */
export async function parseManifest(value: unknown, signal?: AbortSignal): Promise<Manifest> {
  const json = convertToCurrentFormat(value);
  const header = parseValue(headerSchema, json, MANIFEST_FILE_NAME);
  const lists: JsonObject = {};
  for (const name of LIST_NAMES) {
    const location = `${MANIFEST_FILE_NAME} › ${name}`;
    lists[name] = await parseList<unknown>(recordSchemas[name], json[name], location, signal);
  }
  const manifest = { ...header, ...(lists as ManifestLists) };
  await validateReferences(manifest, signal);
  return manifest;
}
