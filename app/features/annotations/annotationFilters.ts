import type { IssueCode } from '@/data/core/entities';
import { compareNames } from '@/data/core/names';
import { isDesignation, type Annotation, type CodedDesignation } from './annotations';

export interface IssueCodeUsage {
  issueCode: IssueCode;
  designationCount: number;
}

/** Keeps the designations with any of `issueCodeIds`. An empty filter keeps everything. */
export function filterByIssueCodes<Item extends Annotation>(
  annotations: readonly Item[],
  issueCodeIds: readonly string[],
): readonly Item[] {
  if (issueCodeIds.length === 0) return annotations;
  const idSet = new Set(issueCodeIds);
  return annotations.filter(
    (annotation) => isDesignation(annotation) && idSet.has(annotation.issueCodeId),
  );
}

export function hasNoteOrFlag(annotation: Annotation): boolean {
  return annotation.flagged || annotation.note !== null;
}

/** Lists the codes that `designations` use, by name. */
export function countByIssueCode(designations: readonly CodedDesignation[]): IssueCodeUsage[] {
  const usageById = new Map<string, IssueCodeUsage>();
  for (const { issueCode } of designations) {
    const designationCount = (usageById.get(issueCode.id)?.designationCount ?? 0) + 1;
    usageById.set(issueCode.id, { issueCode, designationCount });
  }
  return [...usageById.values()].sort((first, second) =>
    compareNames(first.issueCode.name, second.issueCode.name),
  );
}
