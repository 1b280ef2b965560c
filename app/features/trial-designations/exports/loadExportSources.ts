import type { Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import { listTranscriptIdsOfCode } from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { listTrialSets, type TrialSetCode } from '@/features/trial-designations/trialSets';

export interface ExportSources {
  caseName: string;
  sets: TrialSetCode[];
  /** Those with a designation in one of the sets. */
  transcripts: Transcript[];
}

export async function loadExportSources(sql: SqlReader, caseId: string): Promise<ExportSources> {
  const sets = await listTrialSets(sql, caseId);
  const idsBySet = await Promise.all(sets.map(({ id }) => listTranscriptIdsOfCode(sql, id)));
  const transcriptIds = new Set(idsBySet.flat());
  return {
    caseName: (await getCase(sql, caseId)).name,
    sets,
    transcripts: (await listTranscripts(sql, caseId)).filter(({ id }) => transcriptIds.has(id)),
  };
}
