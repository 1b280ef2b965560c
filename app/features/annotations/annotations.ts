import type { Designation, IssueCode, Markup, Transcript } from '@/data/core/entities';
import { compareLineRanges } from '@/data/ranges/lineRange';
import { createYieldPoint } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import type { SqlReader } from '@/data/database/Database';
import { listDesignations } from '@/data/repositories/designationRepository';
import { listUsedIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listMarkups } from '@/data/repositories/markupRepository';
import { formatObjections, formatRuling } from '@/features/trial-designations/trialRecord';
import { t } from '@/i18n';
import { deleteDesignations } from './designationActions';
import { deleteMarkup } from './markupActions';

export interface CodedDesignation extends Designation {
  kind: 'designation';
  issueCode: IssueCode;
}

/** Markup with a designation's `note` and `flagged`, so that no caller branches to read them. */
export type MarkupAnnotation = Omit<Markup, 'text'> & Pick<Designation, 'note' | 'flagged'>;

/** Anything that the user attaches to a range of lines. */
export type Annotation = CodedDesignation | MarkupAnnotation;

export function isDesignation(annotation: Annotation): annotation is CodedDesignation {
  return annotation.kind === 'designation';
}

interface AnnotationRows {
  designations: Designation[];
  issueCodes: IssueCode[];
  markups: Markup[];
}

/**
 * Lists a transcript's designations and markup in page order. `selectRows` can filter or redact
 * the rows first; a designation is dropped with its code.
 */
export async function listAnnotations(
  sql: SqlReader,
  transcript: Pick<Transcript, 'id'>,
  selectRows = (rows: AnnotationRows): AnnotationRows => rows,
): Promise<Annotation[]> {
  const yieldIfDue = createYieldPoint();
  const { designations, issueCodes, markups } = selectRows({
    designations: await listDesignations(sql, transcript.id),
    issueCodes: await listUsedIssueCodes(sql, transcript.id),
    markups: await listMarkups(sql, transcript.id),
  });
  await yieldIfDue();
  const markupAnnotations = markups.map(({ text, ...markup }): MarkupAnnotation => ({
    ...markup,
    note: text,
    flagged: markup.kind === 'flag',
  }));
  const issueCodeById = new Map(issueCodes.map((issueCode) => [issueCode.id, issueCode]));
  const codedDesignations = designations.flatMap((designation): CodedDesignation[] => {
    const issueCode = issueCodeById.get(designation.issueCodeId);
    return issueCode ? [{ ...designation, kind: 'designation', issueCode }] : [];
  });
  await yieldIfDue();
  return [...codedDesignations, ...markupAnnotations].sort((first, second) =>
    compareLineRanges(first.range, second.range),
  );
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

/** The issue code's name, or the kind of markup. */
export function getAnnotationName(annotation: Annotation): string {
  return isDesignation(annotation)
    ? annotation.issueCode.name
    : t(`reader.markup.${annotation.kind}`);
}

/** `402 Relevance; 802 Hearsay · Sustained` */
export function formatObjectionTag({ objections, ruling }: CodedDesignation): string {
  const grounds = formatObjections(objections);
  return ruling === null ? grounds : `${grounds} · ${formatRuling(ruling)}`;
}
