import type { TrialSet } from '@/data/core/entities';
import type { SqlReader } from '@/data/database/Database';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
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
