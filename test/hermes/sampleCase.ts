import type { Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { listCases } from '@/data/repositories/caseRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import type { ReportRequest } from '@/features/reports/reportDocument';
import { loadSampleCase } from '../../dev/sample-case/loadSampleCase';

/** Adds the sample case: three depositions and a trial day, with annotations and exhibits. */
export async function addSampleCase(
  data: DataContext,
): Promise<{ caseId: string; transcripts: Transcript[]; transcript: Transcript }> {
  await loadSampleCase(data);
  const caseId = (await listCases(data.database))[0]!.id;
  const transcripts = await listTranscripts(data.database, caseId);
  return { caseId, transcripts, transcript: transcripts[0]! };
}

export function createReportRequest(
  { id: transcriptId, caseId }: Transcript,
  type: ReportRequest['type'],
  format: ReportRequest['format'],
): ReportRequest {
  return {
    caseId,
    type,
    audience: 'team',
    format,
    scope: { kind: 'transcript', transcriptId },
    issueCodeIds: [],
    includeMarkup: true,
    includeNotes: true,
    groupBy: 'transcript',
    isCondensed: false,
  };
}
