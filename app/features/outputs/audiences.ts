import type {
  Designation,
  Erratum,
  Examination,
  Exhibit,
  Folder,
  IssueCode,
  Markup,
  MarkupKind,
  Restriction,
  Transcript,
  Witness,
} from '@/data/core/entities';
import type { LineTimeKind, MediaFile, PageTimes } from '@/data/core/recording';
import { sanitizeFileName } from '@/data/files/sanitizeFileName';
import { t } from '@/i18n';
import type { ListName } from '@/features/case-package/manifestSchema';

// The allowlists: which records and fields each audience can receive. Every output passes its
// records through this module. Each table is exhaustive, so an unclassified field is a type error.

/** `court` includes opposing counsel, since whatever is filed is also served. */
export type Audience = 'team' | 'expert' | 'court';

const TEAM: readonly Audience[] = ['team'];
const TEAM_AND_EXPERT: readonly Audience[] = ['team', 'expert'];
const TEAM_AND_COURT: readonly Audience[] = ['team', 'court'];

interface FieldRule<Entity, Value> {
  audiences: readonly Audience[];
  /** Returns the value that every other audience receives. */
  getSubstitute: (record: Entity) => Value;
}

/** `everyone` marks a field that contains no attorney work product. */
type FieldRules<Entity> = {
  [Field in keyof Entity]-?: 'everyone' | FieldRule<Entity, Entity[Field]>;
};

function allowOnly<Value>(
  audiences: readonly Audience[],
  substitute: Value,
): FieldRule<unknown, Value> {
  return { audiences, getSubstitute: () => substitute };
}

const TRANSCRIPT_FIELDS: FieldRules<Transcript> = {
  id: 'everyone',
  caseId: 'everyone',
  deponent: 'everyone',
  witnessId: 'everyone',
  // The user may have combined witnesses in order to stop using this name.
  filedName: { audiences: TEAM, getSubstitute: ({ deponent }) => deponent },
  citedName: 'everyone',
  examinations: 'everyone',
  date: 'everyone',
  volume: 'everyone',
  proceeding: 'everyone',
  briefExhibit: allowOnly(TEAM_AND_COURT, null),
  duplicateNumber: 'everyone',
  // A lawyer can have renamed the reporter's file with a private comment.
  sourceFileName: {
    audiences: TEAM,
    getSubstitute: ({ deponent, date }) => sanitizeFileName(`${deponent} ${date}.txt`),
  },
  filePath: 'everyone',
  textVersion: 'everyone',
  pageCount: 'everyone',
  lineCount: 'everyone',
  importedAt: 'everyone',
  lastPosition: allowOnly(TEAM, null),
  lastReadAt: allowOnly(TEAM, null),
};

const WITNESS_FIELDS: FieldRules<Witness> = {
  id: 'everyone',
  caseId: 'everyone',
  name: 'everyone',
  citedName: 'everyone',
  distinctIds: 'everyone',
};

const EXAMINATION_FIELDS: FieldRules<Examination> = {
  id: 'everyone',
  transcriptId: 'everyone',
  witnessId: 'everyone',
  kind: 'everyone',
  examiner: 'everyone',
  range: 'everyone',
  printedName: 'everyone',
  isCorrected: 'everyone',
};

const ISSUE_CODE_FIELDS: FieldRules<IssueCode> = {
  id: 'everyone',
  caseId: 'everyone',
  transcriptId: 'everyone',
  // The court identifies a trial set by its party and kind.
  name: allowOnly(TEAM_AND_EXPERT, ''),
  color: 'everyone',
  description: allowOnly(TEAM, null),
  trialSet: allowOnly(TEAM_AND_COURT, null),
};

const DESIGNATION_FIELDS: FieldRules<Designation> = {
  id: 'everyone',
  transcriptId: 'everyone',
  issueCodeId: 'everyone',
  range: 'everyone',
  note: allowOnly(TEAM, null),
  flagged: allowOnly(TEAM, false),
  // A code that was once a trial set leaves these fields on ordinary designations.
  objections: allowOnly(TEAM_AND_COURT, []),
  response: allowOnly(TEAM_AND_COURT, null),
  ruling: allowOnly(TEAM_AND_COURT, null),
  answeredIds: allowOnly(TEAM_AND_COURT, []),
  createdAt: 'everyone',
};

const MARKUP_FIELDS: FieldRules<Markup> = {
  id: 'everyone',
  transcriptId: 'everyone',
  kind: 'everyone',
  range: 'everyone',
  text: allowOnly(TEAM, null),
  createdAt: 'everyone',
};

// Restrictions and errata are part of the record, which every party has.
const RESTRICTION_FIELDS: FieldRules<Restriction> = {
  id: 'everyone',
  transcriptId: 'everyone',
  level: 'everyone',
  range: 'everyone',
  createdAt: 'everyone',
};

const ERRATUM_FIELDS: FieldRules<Erratum> = {
  id: 'everyone',
  transcriptId: 'everyone',
  range: 'everyone',
  originalText: 'everyone',
  correctedText: 'everyone',
  reason: 'everyone',
  createdAt: 'everyone',
};

const MEDIA_FILE_FIELDS: FieldRules<MediaFile> = {
  transcriptId: 'everyone',
  fileIndex: 'everyone',
  name: {
    audiences: TEAM,
    getSubstitute: ({ fileIndex }) => t('video.unnamedFile', { number: fileIndex + 1 }),
  },
  size: 'everyone',
  durationMs: 'everyone',
  hasVideo: 'everyone',
  filePath: 'everyone',
};

// The lines that a lawyer has tapped or trimmed show what a party means to play.
const LINE_TIME_AUDIENCES: Record<LineTimeKind, readonly Audience[]> = {
  syncFile: TEAM_AND_EXPERT,
  tap: TEAM,
  start: TEAM,
  end: TEAM,
  estimate: TEAM,
};

const EXHIBIT_FIELDS: FieldRules<Exhibit> = {
  id: 'everyone',
  caseId: 'everyone',
  transcriptId: 'everyone',
  label: allowOnly(TEAM_AND_EXPERT, ''),
  filePath: 'everyone',
  pageCount: 'everyone',
  addedAt: 'everyone',
};

const MARKUP_AUDIENCES: Record<MarkupKind, readonly Audience[]> = {
  highlight: TEAM_AND_EXPERT,
  underline: TEAM_AND_EXPERT,
  flag: TEAM,
  note: TEAM,
};

/** Null for a list that only the team receives. */
const FIELD_RULES_BY_LIST: Record<
  ListName,
  Record<string, 'everyone' | { audiences: readonly Audience[] }> | null
> = {
  witnesses: WITNESS_FIELDS,
  transcripts: TRANSCRIPT_FIELDS,
  exhibits: EXHIBIT_FIELDS,
  outlines: null,
  outlineItems: null,
  outlineCitations: null,
  folders: null,
  folderItems: null,
  issueCodes: ISSUE_CODE_FIELDS,
  designations: DESIGNATION_FIELDS,
  markups: MARKUP_FIELDS,
  restrictions: RESTRICTION_FIELDS,
  errata: ERRATUM_FIELDS,
  examinations: EXAMINATION_FIELDS,
  mediaFiles: MEDIA_FILE_FIELDS,
  // discloseLineTimes filters `times`, and a filtered value has no version.
  lineTimes: { transcriptId: 'everyone', times: 'everyone' },
};

/** Decides whether a field's version is exported. A withheld note's version would show that it exists. */
export function isFieldDisclosed(list: ListName, field: string, audience: Audience): boolean {
  const rule = FIELD_RULES_BY_LIST[list]?.[field] ?? { audiences: TEAM };
  return rule === 'everyone' || rule.audiences.includes(audience);
}

/** Returns `records` with a substitute in each field that `audience` cannot receive. */
type Discloser<Entity> = <Item extends Entity>(
  records: readonly Item[],
  audience: Audience,
) => Item[];

function createDiscloser<Entity>(rules: FieldRules<Entity>): Discloser<Entity> {
  const entries = Object.entries(rules as Record<string, 'everyone' | FieldRule<Entity, unknown>>);
  return (records, audience) => {
    const withheldFields = entries.flatMap(([field, rule]) =>
      rule === 'everyone' || rule.audiences.includes(audience) ? [] : { field, ...rule },
    );
    if (withheldFields.length === 0) return [...records];
    return records.map((record) => {
      const substitutes: Record<string, unknown> = {};
      for (const { field, getSubstitute } of withheldFields)
        substitutes[field] = getSubstitute(record);
      return { ...record, ...substitutes };
    });
  };
}

export const discloseTranscripts = createDiscloser(TRANSCRIPT_FIELDS);
export const discloseWitnesses = createDiscloser(WITNESS_FIELDS);
export const discloseExaminations = createDiscloser(EXAMINATION_FIELDS);
export const discloseRestrictions = createDiscloser(RESTRICTION_FIELDS);
export const discloseErrata = createDiscloser(ERRATUM_FIELDS);
export const discloseMediaFiles = createDiscloser(MEDIA_FILE_FIELDS);
export const discloseExhibits = createDiscloser(EXHIBIT_FIELDS);

/** An expert receives no trial set: its ranges alone show what a party means to offer at trial. */
export function discloseIssueCodes<Item extends IssueCode>(
  issueCodes: readonly Item[],
  audience: Audience,
): Item[] {
  const allowedCodes = issueCodes.filter(({ trialSet }) =>
    (trialSet ? TEAM_AND_COURT : TEAM_AND_EXPERT).includes(audience),
  );
  return createDiscloser(ISSUE_CODE_FIELDS)(allowedCodes, audience);
}

/** Keeps the designations of `disclosedCodes`, which come from discloseIssueCodes. */
export function discloseDesignations<Item extends Designation>(
  designations: readonly Item[],
  disclosedCodes: readonly IssueCode[],
  audience: Audience,
): Item[] {
  const codeIds = new Set(disclosedCodes.map(({ id }) => id));
  const allowedDesignations = designations.filter(({ issueCodeId }) => codeIds.has(issueCodeId));
  return createDiscloser(DESIGNATION_FIELDS)(allowedDesignations, audience);
}

export function discloseMarkups(markups: readonly Markup[], audience: Audience): Markup[] {
  const allowedMarkups = markups.filter(({ kind }) => MARKUP_AUDIENCES[kind].includes(audience));
  return createDiscloser(MARKUP_FIELDS)(allowedMarkups, audience);
}

export function discloseLineTimes(pages: readonly PageTimes[], audience: Audience): PageTimes[] {
  return pages.flatMap(({ transcriptId, page, times }) => {
    const allowedTimes = times.filter((time) => LINE_TIME_AUDIENCES[time[1]].includes(audience));
    return allowedTimes.length > 0 ? { transcriptId, page, times: allowedTimes } : [];
  });
}

/** A folder's name and members both show how the lawyer has organized the case. */
export function discloseFolders(folders: readonly Folder[], audience: Audience): Folder[] {
  return TEAM.includes(audience) ? [...folders] : [];
}

/** Outlines, their items and their citations are attorney work product in every field. */
export function discloseOutlineRecords<Item>(records: readonly Item[], audience: Audience): Item[] {
  return TEAM.includes(audience) ? [...records] : [];
}
