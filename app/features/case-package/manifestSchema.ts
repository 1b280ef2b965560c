import { z } from 'zod';
import {
  EXAMINATION_KINDS,
  MAX_CASE_NAME_LENGTH,
  MAX_ISSUE_CODE_NAME_LENGTH,
} from '@/data/core/entities';
import { MAX_OUTLINE_TITLE_LENGTH, OUTLINE_KINDS } from '@/data/core/outline';
import { LINE_TIME_KINDS } from '@/data/core/recording';
import { MAX_LINE_NUMBER, RESTRICTION_LEVELS } from '@/data/core/transcriptText';
import { isValidLineRange } from '@/data/ranges/lineRange';
import { isPartialDate } from '@/features/outlines/partialDates';
import { isSortKey } from '@/features/outlines/sortKeys';

// The schema of case.json. docs/package-format.md describes it, and says when to raise the version.

export const MANIFEST_FILE_NAME = 'case.json';
export const FORMAT_NAME = 'pageline-case';
export const FORMAT_VERSION = 2;

/** SQLite on iOS cuts text at a NUL character. */
export const textWithoutNul = z.string().refine((text) => !text.includes('\0'));

const id = z.string().min(1);
const entryName = z.string().min(1);
const name = textWithoutNul.refine((text) => text.trim() !== '');
const timestamp = z.iso.datetime();
const sortKey = z.string().refine(isSortKey);
const optionalText = z.string().nullable();
const position = z.object({ page: z.int(), line: z.int() });
const range = z.object({ start: position, end: position });

function limitName(maxLength: number): z.ZodString {
  return name.refine((text) => [...text].length <= maxLength);
}

export const versionSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

export const headerSchema = versionSchema.extend({
  exportedAt: timestamp,
  caseName: limitName(MAX_CASE_NAME_LENGTH),
  caseNumber: name.nullable(),
});

/** The schema of one record of each list in case.json. */
export const recordSchemas = {
  transcripts: z.object({
    id,
    deponent: name,
    filedName: name,
    witnessId: id.nullable(),
    date: z.iso.date(),
    volume: z.int().positive().nullable(),
    proceeding: z.enum(['deposition', 'trial', 'hearing']),
    briefExhibit: name.nullish(),
    sourceFileName: z.string(),
    sourceEntry: entryName,
    pagesEntry: entryName,
    pageCount: z.int().positive(),
    lineCount: z.int().positive(),
    importedAt: timestamp,
    lastPosition: position.nullable(),
    lastReadAt: timestamp.nullable(),
  }),
  witnesses: z.object({ id, name, citedName: name.nullable(), distinctIds: z.array(id) }),
  examinations: z.object({
    id,
    transcriptId: id,
    witnessId: id.nullable(),
    kind: z.enum(EXAMINATION_KINDS),
    examiner: name.nullable(),
    range,
    printedName: name.nullable(),
    isCorrected: z.boolean(),
  }),
  folders: z.object({ id, name, parentId: id.nullable(), sortOrder: z.int() }),
  folderItems: z.object({ folderId: id, transcriptId: id }),
  issueCodes: z.object({
    id,
    transcriptId: id.nullable(),
    name: limitName(MAX_ISSUE_CODE_NAME_LENGTH),
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
    description: optionalText,
    trialSet: z
      .object({ partyName: z.string(), kind: z.enum(['affirmative', 'counter']) })
      .nullable(),
  }),
  designations: z.object({
    id,
    transcriptId: id,
    issueCodeId: id,
    range,
    note: optionalText,
    flagged: z.boolean(),
    objections: z.array(z.string()),
    response: optionalText,
    ruling: z.enum(['sustained', 'overruled', 'reserved']).nullable(),
    answeredIds: z.array(id),
    createdAt: timestamp,
  }),
  markups: z.object({
    id,
    transcriptId: id,
    kind: z.enum(['highlight', 'underline', 'flag', 'note']),
    range,
    text: optionalText,
    createdAt: timestamp,
  }),
  restrictions: z.object({
    id,
    transcriptId: id,
    level: z.enum(RESTRICTION_LEVELS),
    range: range.nullable(),
    createdAt: timestamp,
  }),
  errata: z.object({
    id,
    transcriptId: id,
    range,
    originalText: name,
    correctedText: z.string(),
    reason: optionalText,
    createdAt: timestamp,
  }),
  mediaFiles: z.object({
    transcriptId: id,
    fileIndex: z.int().nonnegative(),
    name: textWithoutNul,
    size: z.int().nonnegative().nullable(),
    durationMs: z.int().positive().nullable(),
    hasVideo: z.boolean(),
  }),
  lineTimes: z.object({
    transcriptId: id,
    page: z.int(),
    times: z
      .array(
        z.tuple([z.int(), z.enum(LINE_TIME_KINDS), z.int().nonnegative(), z.int().nonnegative()]),
      )
      .max(MAX_LINE_NUMBER * LINE_TIME_KINDS.length),
  }),
  exhibits: z.object({
    id,
    transcriptId: id.nullable(),
    label: name,
    entry: entryName,
    pageCount: z.int().nonnegative().nullable(),
    addedAt: timestamp,
  }),
  outlines: z.object({
    id,
    title: limitName(MAX_OUTLINE_TITLE_LENGTH),
    kind: z.enum(OUTLINE_KINDS),
    createdAt: timestamp,
  }),
  outlineItems: z.object({
    id,
    outlineId: id,
    kind: z.enum(['heading', 'item']),
    text: textWithoutNul,
    date: z.string().refine(isPartialDate).nullable(),
    isChecked: z.boolean(),
    sortKey,
    createdAt: timestamp,
  }),
  outlineCitations: z
    .object({
      id,
      itemId: id,
      transcriptId: id.nullable(),
      range: range.refine(isValidLineRange).nullable(),
      exhibitId: id.nullable(),
      deletedSourceName: optionalText,
      sortKey,
      createdAt: timestamp,
    })
    .refine((citation) => (citation.range ? citation.exhibitId : citation.transcriptId) === null),
};

export type ListName = keyof typeof recordSchemas;

export const LIST_NAMES = Object.keys(recordSchemas) as ListName[];

export type ManifestLists = { [Name in ListName]: z.infer<(typeof recordSchemas)[Name]>[] };

export type Manifest = z.infer<typeof headerSchema> & ManifestLists;

export type ManifestTranscript = Manifest['transcripts'][number];

/** A record of any list, for code that treats all lists alike. */
export type ManifestRecord = Record<string, unknown>;

/** The value of a reference field. */
export type Reference = string | string[] | null;

type ReferenceField<Name extends ListName> = keyof Manifest[Name][number] &
  `${string}Id${'' | 's'}`;

/** For each list, the list that each reference field refers to. A missing field is a type error. */
export const REFERENCE_TARGETS = {
  transcripts: { witnessId: 'witnesses' },
  witnesses: { distinctIds: 'witnesses' },
  examinations: { transcriptId: 'transcripts', witnessId: 'witnesses' },
  folders: { parentId: 'folders' },
  folderItems: { folderId: 'folders', transcriptId: 'transcripts' },
  issueCodes: { transcriptId: 'transcripts' },
  designations: {
    transcriptId: 'transcripts',
    issueCodeId: 'issueCodes',
    answeredIds: 'designations',
  },
  markups: { transcriptId: 'transcripts' },
  restrictions: { transcriptId: 'transcripts' },
  errata: { transcriptId: 'transcripts' },
  mediaFiles: { transcriptId: 'transcripts' },
  lineTimes: { transcriptId: 'transcripts' },
  exhibits: { transcriptId: 'transcripts' },
  outlines: {},
  outlineItems: { outlineId: 'outlines' },
  outlineCitations: { itemId: 'outlineItems', transcriptId: 'transcripts', exhibitId: 'exhibits' },
} as const satisfies { [Name in ListName]: Record<ReferenceField<Name>, ListName> };
