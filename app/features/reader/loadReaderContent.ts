import type { Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { AnnotationIndex } from '@/features/annotations/AnnotationIndex';
import { listAnnotations } from '@/features/annotations/annotations';

interface ReaderDetails {
  /** Without its reading position, whose saves would otherwise render the Reader on each page. */
  transcript: Transcript;
  caseName: string;
}

/** What the Reader shows that a write can change. The text is loaded separately, by window. */
export interface ReaderContent extends ReaderDetails {
  annotationIndex: AnnotationIndex;
}

export async function loadReaderDetails(
  sql: SqlReader,
  transcriptId: string,
): Promise<ReaderDetails> {
  const transcript = await getTranscript(sql, transcriptId);
  const { name: caseName } = await getCase(sql, transcript.caseId);
  return { transcript: { ...transcript, lastPosition: null, lastReadAt: null }, caseName };
}

export async function loadAnnotationIndex(
  sql: SqlReader,
  transcriptId: string,
): Promise<AnnotationIndex> {
  return new AnnotationIndex(await listAnnotations(sql, { id: transcriptId }));
}
