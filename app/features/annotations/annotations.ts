import type { Designation, IssueCode, Markup, Transcript } from '@/data/core/entities';
import { compareLineRanges, type LineRange } from '@/data/ranges/lineRange';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import { listDesignations } from '@/data/repositories/designationRepository';
import { listUsedIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listMarkups } from '@/data/repositories/markupRepository';
import { deleteDesignations, editDesignation } from './designationActions';
import { deleteMarkup, editMarkup } from './markupActions';

export interface CodedDesignation extends Designation {
  kind: 'designation';
  issueCode: IssueCode;
}

/** Anything that the user attaches to a range of lines. */
export type Annotation = CodedDesignation | Markup;

export function isDesignation(annotation: Annotation): annotation is CodedDesignation {
  return annotation.kind === 'designation';
}

export function getNoteText(annotation: Annotation): string | null {
  return isDesignation(annotation) ? annotation.note : annotation.text;
}

export function isFlagged(annotation: Annotation): boolean {
  return isDesignation(annotation) ? annotation.flagged : annotation.kind === 'flag';
}

/** Objections stay stored when a code stops being a trial set, but are not shown. */
export function getObjections(annotation: Annotation): string[] {
  return isDesignation(annotation) && annotation.issueCode.trialSet ? annotation.objections : [];
}

/** Lists a transcript's designations and markup in page order. */
export async function listAnnotations(
  sql: SqlReader,
  transcript: Pick<Transcript, 'id'>,
): Promise<Annotation[]> {
  const designations = await listDesignations(sql, transcript.id);
  const issueCodes = await listUsedIssueCodes(sql, transcript.id);
  const markups = await listMarkups(sql, transcript.id);
  const issueCodeById = new Map(issueCodes.map((issueCode) => [issueCode.id, issueCode]));
  const codedDesignations = designations.flatMap((designation): CodedDesignation[] => {
    const issueCode = issueCodeById.get(designation.issueCodeId);
    return issueCode ? [{ ...designation, kind: 'designation', issueCode }] : [];
  });
  return [...codedDesignations, ...markups].sort((first, second) =>
    compareLineRanges(first.range, second.range),
  );
}

export function changeAnnotationRange(
  data: DataContext,
  annotation: Annotation,
  range: LineRange,
): Promise<void> {
  return isDesignation(annotation)
    ? editDesignation(data, annotation.id, { range })
    : editMarkup(data, annotation.id, { range });
}

/** Deletes an annotation and returns the function that restores it. */
export function deleteAnnotation(
  data: DataContext,
  annotation: Annotation,
): Promise<() => Promise<void>> {
  return isDesignation(annotation)
    ? deleteDesignations(data, [annotation.id])
    : deleteMarkup(data, annotation.id);
}
