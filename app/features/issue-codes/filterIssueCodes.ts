import { orderBy } from 'es-toolkit';
import { getNameKey } from '@/data/core/names';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';

/** A list of more codes than this gets a filter field. */
export const MAX_UNFILTERED_CODE_COUNT = 8;

const RECENT_CODE_COUNT = 5;

export function filterIssueCodes(
  issueCodes: readonly IssueCodeWithUsage[],
  filterText: string,
): IssueCodeWithUsage[] {
  const filterKey = getNameKey(filterText);
  return issueCodes.filter(({ name }) => getNameKey(name).includes(filterKey));
}

/** Moves the most recently used codes to the front. The others keep their order. */
export function putRecentCodesFirst(
  issueCodes: readonly IssueCodeWithUsage[],
): IssueCodeWithUsage[] {
  const usedCodes = issueCodes.filter(({ lastUsedAt }) => lastUsedAt !== null);
  const recentCodes = orderBy(usedCodes, ['lastUsedAt'], ['desc']).slice(0, RECENT_CODE_COUNT);
  return [...new Set([...recentCodes, ...issueCodes])];
}
