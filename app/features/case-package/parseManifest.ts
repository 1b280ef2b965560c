import type { z } from 'zod';
import {
  FORMAT_VERSION,
  headerSchema,
  MANIFEST_FILE_NAME,
  recordSchemas,
  versionSchema,
  type ListName,
  type Manifest,
} from './manifestSchema';
import { PackageError } from './PackageError';
import { parseList, parseValue } from './parseJson';
import { upgradeVersion1Manifest } from './upgradeManifest';
import { validateReferences } from './validateReferences';

/** Returns the JSON of case.json in the current format, or throws if its version is unsupported. */
function convertToCurrentFormat(value: unknown): Record<string, unknown> {
  const { data } = versionSchema.safeParse(value);
  if (!data) throw new PackageError('notPackage', 'case.json has no format and formatVersion');
  if (data.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion ${data.formatVersion} is above ${FORMAT_VERSION}`;
    throw new PackageError('newerFormat', message);
  }
  const json = value as Record<string, unknown>;
  return data.formatVersion === 1 ? upgradeVersion1Manifest(json) : json;
}

/** Validates the content of case.json, and drops every field that the schema does not declare. */
export async function parseManifest(value: unknown, signal?: AbortSignal): Promise<Manifest> {
  const json = convertToCurrentFormat(value);
  const parseRecords = <Item>(listName: ListName, schema: z.ZodType<Item>): Promise<Item[]> =>
    parseList(schema, json[listName], `${MANIFEST_FILE_NAME} › ${listName}`, signal);

  const manifest: Manifest = {
    ...parseValue(headerSchema, json, MANIFEST_FILE_NAME),
    transcripts: await parseRecords('transcripts', recordSchemas.transcripts),
    witnesses: await parseRecords('witnesses', recordSchemas.witnesses),
    examinations: await parseRecords('examinations', recordSchemas.examinations),
    folders: await parseRecords('folders', recordSchemas.folders),
    folderItems: await parseRecords('folderItems', recordSchemas.folderItems),
    issueCodes: await parseRecords('issueCodes', recordSchemas.issueCodes),
    designations: await parseRecords('designations', recordSchemas.designations),
    markups: await parseRecords('markups', recordSchemas.markups),
    restrictions: await parseRecords('restrictions', recordSchemas.restrictions),
    errata: await parseRecords('errata', recordSchemas.errata),
    mediaFiles: await parseRecords('mediaFiles', recordSchemas.mediaFiles),
    lineTimes: await parseRecords('lineTimes', recordSchemas.lineTimes),
    exhibits: await parseRecords('exhibits', recordSchemas.exhibits),
    outlines: await parseRecords('outlines', recordSchemas.outlines),
    outlineItems: await parseRecords('outlineItems', recordSchemas.outlineItems),
    outlineCitations: await parseRecords('outlineCitations', recordSchemas.outlineCitations),
  };
  await validateReferences(manifest, signal);
  return manifest;
}
