import { z } from 'zod';
import { LIST_NAMES, textWithoutNul } from './manifestSchema';
import { parseList, parseValue } from './parseJson';

// The schema of history.json. docs/package-format.md describes it.

export const HISTORY_FILE_NAME = 'history.json';
export const MAX_AUTHOR_NAME_LENGTH = 60;

const id = textWithoutNul.min(1);
const authorName = textWithoutNul
  .refine((text) => text.trim() !== '' && [...text].length <= MAX_AUTHOR_NAME_LENGTH)
  .nullable();
const hash = z.string().regex(/^[0-9a-f]{64}$/);

const isIdList = (value: unknown): boolean =>
  Array.isArray(value) && value.every((item) => typeof item === 'string' && !item.includes('\0'));

const headerSchema = z.object({
  /** A review file has no transcripts or exhibits, only the work on them. */
  isReview: z.boolean(),
  sender: authorName,
  origins: z.array(id),
  revisions: z.array(z.object({ id, author: authorName })),
  exhibitSizes: z.array(z.object({ exhibitId: id, size: z.int().nonnegative() })),
  /** The citations in notes that predate a replaced transcript. */
  outdatedCitations: z.array(
    z.object({ transcriptId: id, noteCreatedAt: id, citation: id, textHash: id }),
  ),
});

const textSchema = z.object({
  transcriptId: id,
  textHash: hash,
  wordHash: hash,
  pages: z.array(z.int().nonnegative()),
  lineMasks: z.array(z.int()),
});

const versionSchema = z.object({
  list: z.enum(LIST_NAMES),
  /** Null for a tombstone. */
  recordId: id.nullable(),
  /** The transcript that owned a tombstone's record. Null for a record, which names its own. */
  transcriptId: id.nullable(),
  // z.record and z.array cost several times as much, and there is a version for each record.
  origins: z.custom<readonly string[]>((value) => isIdList(value) && (value as []).length > 0),
  /** The edit ids of each field. `true` means that they equal `origins`, as for most fields. */
  fields: z.custom<Record<string, readonly string[] | true>>(
    (value) =>
      typeof value === 'object' &&
      value !== null &&
      Object.values(value).every((version) => version === true || isIdList(version)),
  ),
  isPrivate: z.boolean(),
});

export type TextIdentity = z.infer<typeof textSchema>;

export type PackageHistory = z.infer<typeof headerSchema> & {
  texts: TextIdentity[];
  versions: z.infer<typeof versionSchema>[];
};

export async function parseHistory(json: unknown, signal?: AbortSignal): Promise<PackageHistory> {
  const header = parseValue(headerSchema, json, HISTORY_FILE_NAME);
  const { texts, versions } = json as Record<string, unknown>;
  return {
    ...header,
    texts: await parseList(textSchema, texts, `${HISTORY_FILE_NAME} › texts`, signal),
    versions: await parseList(versionSchema, versions, `${HISTORY_FILE_NAME} › versions`, signal),
  };
}
