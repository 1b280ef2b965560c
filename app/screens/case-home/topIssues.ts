import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';
import type { CaseOverview } from '@/features/cases/loadCaseOverview';
import { t } from '@/i18n';

/** The Issue Codes list has the rest. */
const MAX_TOP_ISSUE_COUNT = 12;

export function listTopIssues({ issueCodes }: CaseOverview): IssueCodeWithUsage[] {
  return issueCodes.filter(({ usageCount }) => usageCount > 0).slice(0, MAX_TOP_ISSUE_COUNT);
}

export function formatIssueLabel({ name, usageCount }: IssueCodeWithUsage): string {
  return `${name}, ${t('common.designationCount', { count: usageCount })}`;
}
