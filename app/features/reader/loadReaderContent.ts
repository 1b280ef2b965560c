import type { Erratum, Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { createLineRange, type LinePosition, type LineRange } from '@/data/ranges/lineRange';
import { createRangeIndex } from '@/data/ranges/rangeAlgebra';
import { getCase } from '@/data/repositories/caseRepository';
import {
  listTranscriptCitations,
  type TranscriptCitation,
} from '@/data/repositories/outlineRepository';
import { listMediaFiles } from '@/data/repositories/recordingRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { getLinesOfRanges } from '@/data/repositories/transcriptTextRepository';
import {
  isDesignation,
  listAnnotations,
  type Annotation,
  type CodedDesignation,
} from '@/features/annotations/annotations';
import type { AuthorIndex } from '@/features/merging/authors';
import { findErratumSpans, type WordSpan } from '@/features/testimony/errata';
import { loadTestimonyStatus, type TestimonyStatus } from '@/features/testimony/TestimonyStatus';
import { hasStoredMedia } from '@/features/video/recordings';
import { createDecorationFinder, type LineDecoration } from './lineDecorations';

interface ReaderDetails {
  /** Without its reading position, whose saves would otherwise render the Reader on each page. */
  transcript: Transcript;
  caseName: string;
  hasMedia: boolean;
}

interface ReaderStatus {
  status: TestimonyStatus;
  /** The original words of each erratum, or null if they are no longer on its lines. */
  spansByErratumId: ReadonlyMap<string, WordSpan[] | null>;
}

interface ReaderAnnotations {
  annotations: readonly Annotation[];
  designations: readonly CodedDesignation[];
  findAnnotations: (range: LineRange) => Annotation[];
  getDecoration: (position: LinePosition) => LineDecoration;
}

/** What the Reader shows that a write can change. The text is loaded separately, by window. */
export interface ReaderContent extends ReaderDetails, ReaderStatus, ReaderAnnotations {
  authorIndex: AuthorIndex;
  findOutlineCitations: (range: LineRange) => TranscriptCitation[];
}

/** Returns what the popover of the line at `position` lists. */
export function findLineItems(
  content: ReaderContent,
  position: LinePosition,
): { annotations: Annotation[]; errata: Erratum[]; citations: TranscriptCitation[] } {
  const range = createLineRange(position);
  return {
    annotations: content.findAnnotations(range),
    errata: content.status.findErrata(range),
    citations: content.findOutlineCitations(range),
  };
}

export async function loadReaderDetails(
  sql: SqlReader,
  transcriptId: string,
): Promise<ReaderDetails> {
  const transcript = await getTranscript(sql, transcriptId);
  const { name: caseName } = await getCase(sql, transcript.caseId);
  const hasMedia = hasStoredMedia(await listMediaFiles(sql, transcriptId));
  return {
    transcript: { ...transcript, lastPosition: null, lastReadAt: null },
    caseName,
    hasMedia,
  };
}

export async function loadReaderStatus(
  sql: SqlReader,
  transcriptId: string,
): Promise<ReaderStatus> {
  const status = await loadTestimonyStatus(sql, transcriptId);
  const ranges = status.errata.map(({ range }) => range);
  const linesOfErrata = await getLinesOfRanges(sql, transcriptId, ranges);
  const spansByErratumId = new Map(
    status.errata.map((erratum, index) => [
      erratum.id,
      findErratumSpans(erratum, linesOfErrata[index] ?? []),
    ]),
  );
  return { status, spansByErratumId };
}

export async function loadOutlineCitationIndex(
  sql: SqlReader,
  transcriptId: string,
): Promise<Pick<ReaderContent, 'findOutlineCitations'>> {
  return {
    findOutlineCitations: createRangeIndex(await listTranscriptCitations(sql, transcriptId)),
  };
}

export async function loadReaderAnnotations(
  sql: SqlReader,
  transcriptId: string,
): Promise<ReaderAnnotations> {
  const annotations = await listAnnotations(sql, { id: transcriptId });
  return {
    annotations,
    designations: annotations.filter(isDesignation),
    findAnnotations: createRangeIndex(annotations),
    getDecoration: createDecorationFinder(annotations),
  };
}
