import type { Transcript } from '@/data/core/entities';
import type { DataContext } from '@/data/dataContext';
import { listCases } from '@/data/repositories/caseRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { loadSampleCase } from '../../dev/sample-case/loadSampleCase';

/** Adds the sample case: three depositions with codes, trial sets, markup, folders and exhibits. */
export async function addSampleCase(
  data: DataContext,
): Promise<{ caseId: string; transcripts: Transcript[]; transcript: Transcript }> {
  await loadSampleCase(data);
  const caseId = (await listCases(data.database))[0]!.id;
  const transcripts = await listTranscripts(data.database, caseId);
  return { caseId, transcripts, transcript: transcripts[0]! };
}
