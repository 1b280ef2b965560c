import { orderBy } from 'es-toolkit';
import { getNameKey } from '@/data/core/names';
import type { IssueCodeWithUsage } from '@/data/repositories/issueCodeRepository';

/** Few enough that the picker also shows the start of the alphabetical list without scrolling. */

const RECENT_CODE_COUNT = 5;

export function filterIssueCodes(
  issueCodes: readonly IssueCodeWithUsage[],
  filterText: string,
): IssueCodeWithUsage[] {
  const filterKey = getNameKey(filterText);
  return issueCodes.filter(({ name }) => getNameKey(name).includes(filterKey));
}

/** Moves the most recently used codes to the front. The others keep their order. */
export function sortByRecentUse(issueCodes: readonly IssueCodeWithUsage[]): IssueCodeWithUsage[] {
  const usedCodes = issueCodes.filter(({ lastUsedAt }) => lastUsedAt !== null);
  const recentCodes = orderBy(usedCodes, ['lastUsedAt'], ['desc']).slice(0, RECENT_CODE_COUNT);
  return [...new Set([...recentCodes, ...issueCodes])];
}
