import type { TrialSet, Transcript } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import { getCase } from '@/data/repositories/caseRepository';
import {
  type IssueCodeWithUsage,
  listTranscriptIdsOfCode,
} from '@/data/repositories/issueCodeRepository';
import { listTranscripts } from '@/data/repositories/transcriptRepository';
import { listLabeledIssueCodes } from '@/features/issue-codes/issueCodeScopes';
import { t } from '@/i18n';

export type TrialSetCode = IssueCodeWithUsage & { trialSet: TrialSet };

/** Lists a case's issue codes that are trial designation sets, affirmative sets first. */
export async function listTrialSets(sql: SqlReader, caseId: string): Promise<TrialSetCode[]> {
  return (await listLabeledIssueCodes(sql, caseId))
    .filter((issueCode): issueCode is TrialSetCode => issueCode.trialSet !== null)
    .sort((first, second) => first.trialSet.kind.localeCompare(second.trialSet.kind));
}

/** `Acme counter-designations`. Exports use this, since the code's own name can be private. */
export function formatTrialSetLabel({ partyName, kind }: TrialSet): string {
  return t(`trial.setLabel.${kind}`, { partyName });
}

export interface ExportSources {
  caseName: string;
  sets: TrialSetCode[];
  /** The transcripts with a designation in one of `sets`. */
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
