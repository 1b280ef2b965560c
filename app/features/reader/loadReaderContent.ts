import type { Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { AnnotationIndex } from '@/features/annotations/AnnotationIndex';
import { listAnnotations } from '@/features/annotations/annotations';

/** What the Reader shows that a write can change. The text is loaded separately, by window. */
export interface ReaderContent {
  transcript: Transcript;
  caseName: string;
  annotationIndex: AnnotationIndex;
}

export async function loadReaderContent(
  sql: SqlReader,
  transcriptId: string,
): Promise<ReaderContent> {
  const transcript = await getTranscript(sql, transcriptId);
  const { name: caseName } = await getCase(sql, transcript.caseId);
  const annotationIndex = new AnnotationIndex(await listAnnotations(sql, transcript));
  return { transcript, caseName, annotationIndex };
}
