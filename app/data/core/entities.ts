import type { LinePosition, LineRange } from '@/data/ranges/lineRange';
import type { CloudProvider } from '@/platform/storageServices';
import type { AuthState } from '@/platform/storageSource';
import type { ProceedingKind, RestrictionLevel } from './transcriptText';

// Timestamps (`createdAt` and the like) are ISO 8601 strings in UTC.

export const MAX_CASE_NAME_LENGTH = 100;
export const MAX_CASE_NUMBER_LENGTH = 60;
export const MAX_WITNESS_NAME_LENGTH = 100;
export const MAX_ISSUE_CODE_NAME_LENGTH = 60;

export interface Case {
  id: string;
  name: string;
  /** The court's docket number. */
  caseNumber: string | null;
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

/** A person who testified. No two witnesses of a case have the same name, by getWitnessKey. */
export interface Witness {
  id: string;
  caseId: string;
  name: string;
  /** The name in citations. Null stands for the surname in `name`. */
  citedName: string | null;
  /** The witnesses with a similar name whom the user keeps apart. Either side can list the other. */
  distinctIds: string[];
}

/** In the order in which they occur while one witness is on the stand. */
export const EXAMINATION_KINDS = [
  'examination',
  'direct',
  'voirDire',
  'cross',
  'redirect',
  'recross',
] as const;
export type ExaminationKind = (typeof EXAMINATION_KINDS)[number];

/** One lawyer's questioning of one witness. */
export interface Examination {
  id: string;
  transcriptId: string;
  /** Null in a deposition, whose witness is the transcript's, and while the witness is uncertain. */
  witnessId: string | null;
  kind: ExaminationKind;
  /** Such as `Mr. Reyes`. */
  examiner: string | null;
  range: LineRange;
  /** The witness's name in the printed heading. */
  printedName: string | null;
  /** True if the user added or edited it. It is then never read from the text again. */
  isCorrected: boolean;
}

/** An examination with the `name` and `citedName` of its witness, which are null if it has none. */
export interface NamedExamination extends Examination {
  witnessName: string | null;
  citedName: string | null;
}

/** The fields of a transcript that the user confirms on import and can edit. */
export interface TranscriptDetails {
  /** The current name of a deposition's witness, or the name of a trial or hearing day. */
  deponent: string;
  /** Calendar date, `YYYY-MM-DD`. It never passes through a time zone. */
  date: string;
  volume: number | null;
  proceeding: ProceedingKind;
}

export interface Transcript extends TranscriptDetails {
  id: string;
  caseId: string;
  /** The deponent. Null for a trial or hearing day, whose witnesses are in `examinations`. */
  witnessId: string | null;
  /** The name under which it was imported, which stays when its witness is combined with another. */
  filedName: string;
  /** The deponent's `citedName`. It is derived on each read, like `examinations`. */
  citedName: string | null;
  /** In page order. */
  examinations: NamedExamination[];
  /** The `B` of `Ex. B`, if the transcript is an exhibit to a brief. */
  briefExhibit?: string | null;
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
  /** Increases whenever the lines are replaced, and never repeats. It is local to this device. */
  textVersion: number;
}

/** The fields of a transcript that an import supplies. */
export type StoredTranscript = Omit<
  Transcript,
  'deponent' | 'citedName' | 'examinations' | 'duplicateNumber' | 'textVersion'
>;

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

/** The formats of a list of testimony, among which the user chooses. */
export type ListingFormat = 'pdf' | 'txt' | 'xlsx';

export type ReportFormat = ListingFormat | 'docx';

/** The testimony that a search or a report covers. scope.ts resolves it to ranges. */
export type Scope =
  | { kind: 'case' }
  | { kind: 'witness'; witnessId: string; examinationId?: string }
  | { kind: 'transcript'; transcriptId: string; examinationId?: string };

export type StorageProvider = CloudProvider | 'webdav';

/** There is at most one for each cloud provider, and one for each WebDAV address and username. */
export interface StorageConnection {
  id: string;
  provider: StorageProvider;
  /** The cloud account's name, or the WebDAV username. */
  displayName: string;
  /** Set for WebDAV only. */
  baseUrl: string | null;
  /** The key of the secret in the secret store. Each sign-in gets a new one. */
  credentialRef: string;
  state: AuthState;
}
