import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import type { ProceedingKind, RestrictionLevel } from './transcriptText';

// Timestamps (`createdAt` and the like) are ISO 8601 strings in UTC.

export const MAX_CASE_NAME_LENGTH = 100;
export const MAX_ISSUE_CODE_NAME_LENGTH = 60;

export interface Case {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  lastOpenedAt: string | null;
}

/** A folder that the user made. The By Deponent levels are derived from transcripts. */
export interface Folder {
  id: string;
  caseId: string;
  name: string;
  parentId: string | null;
  sortOrder: number;
}

export interface FolderItem {
  folderId: string;
  transcriptId: string;
}

/** The fields of a transcript that the user confirms on import and can edit. */
export interface TranscriptDetails {
  deponent: string;
  /** Calendar date, `YYYY-MM-DD`. It never passes through a time zone. */
  date: string;
  volume: number | null;
  proceeding: ProceedingKind;
}

export interface Transcript extends TranscriptDetails {
  id: string;
  caseId: string;
  sourceFileName: string;
  /** The reporter's original file, relative to the file store. */
  filePath: string;
  pageCount: number;
  lineCount: number;
  importedAt: string;
  /** Reading position; null until the transcript is opened. */
  lastPosition: LinePosition | null;
  lastReadAt: string | null;
  /**
   * Counts from 1, in import order, among the case's transcripts with the same deponent, date and
   * volume; null if there is no other. It is derived on each read.
   */
  duplicateNumber: number | null;
  /** Increases whenever the text is written, and never repeats. It is local to this device. */
  textVersion: number;
}

/** The fields of a transcript that an import supplies. */
export type StoredTranscript = Omit<Transcript, 'duplicateNumber' | 'textVersion'>;

export interface Exhibit {
  id: string;
  caseId: string;
  /** Null for a case-wide exhibit. */
  transcriptId: string | null;
  label: string;
  filePath: string;
  /** Null until the PDF viewer has loaded the file. */
  pageCount: number | null;
  addedAt: string;
}

export interface TrialSet {
  partyName: string;
  kind: 'affirmative' | 'counter';
}

export interface IssueCode {
  id: string;
  caseId: string;
  /** Null for a case-wide code. */
  transcriptId: string | null;
  name: string;
  color: string;
  description: string | null;
  /** Present when the code's designations are a party's trial designations. */
  trialSet: TrialSet | null;
}

export type Ruling = 'sustained' | 'overruled' | 'reserved';

/** What the parties exchange about a trial designation. It is separate from the private note. */
export interface TrialRecord {
  objections: string[];
  response: string | null;
  ruling: Ruling | null;
}

export interface Designation extends TrialRecord {
  id: string;
  transcriptId: string;
  issueCodeId: string;
  range: LineRange;
  note: string | null;
  flagged: boolean;
  /** The ids of the designations that this counter-designation answers. */
  answeredIds: string[];
  createdAt: string;
}

export type MarkupKind = 'highlight' | 'underline' | 'flag' | 'note';

export interface Markup {
  id: string;
  transcriptId: string;
  kind: MarkupKind;
  range: LineRange;
  text: string | null;
  createdAt: string;
}

/** Testimony that a party designated under a protective order after the reporter delivered it. */
export interface Restriction {
  id: string;
  transcriptId: string;
  level: RestrictionLevel;
  /** Null for the whole transcript, including any text that a later version adds. */
  range: LineRange | null;
  createdAt: string;
}

/** A witness's correction. The transcript's text stays as the reporter wrote it. */
export interface Erratum {
  id: string;
  transcriptId: string;
  /** The lines that contain `originalText`. */
  range: LineRange;
  originalText: string;
  /** Empty if the witness deleted the words. */
  correctedText: string;
  reason: string | null;
  createdAt: string;
}

export type ReportFormat = 'pdf' | 'txt' | 'xlsx';

/** The transcripts of a case that a search or a report covers. */
export type Scope =
  | { kind: 'case' }
  | { kind: 'witness'; deponent: string }
  | { kind: 'transcript'; transcriptId: string };
