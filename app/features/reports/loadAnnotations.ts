import { partition } from 'es-toolkit';
import type { Designation, IssueCode, MarkupKind } from '@/data/core/entities';
import type { YieldPoint } from '@/data/core/progress';
import type { ReportDetails } from '@/data/core/report';
import { getScopeRanges, isRangeInScope } from '@/data/core/scope';
import type { SqlReader } from '@/data/database/Database';
import { intersectRanges, type LineRange } from '@/data/ranges/lineRange';
import { createRangeIndex, mergeItemRanges } from '@/data/ranges/rangeAlgebra';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import {
  isDesignation,
  listAnnotations,
  type Annotation,
  type CodedDesignation,
  type MarkupAnnotation,
} from '@/features/annotations/annotations';
import { filterByAuthor, listAuthors, loadAuthorIndex } from '@/features/merging/authors';
import {
  discloseDesignations,
  discloseIssueCodes,
  discloseMarkups,
} from '@/features/outputs/audiences';
import { loadQuoter, redactText } from '@/features/testimony/quoteLines';
import { t } from '@/i18n';
import type { ReportHeaderField, ReportRequest } from './reportDocument';

/** `authorName` is null unless the report is for the team and the case has several authors. */
export type WithAuthor<Item> = Item & { authorName: string | null };

/** The annotations that remain after a request's audience, filter and options are applied. */
export interface Annotations {
  designations: WithAuthor<CodedDesignation>[];
  notesAndFlags: WithAuthor<MarkupAnnotation>[];
  highlights: MarkupAnnotation[];
  underlines: MarkupAnnotation[];
}

export interface IssueCodeFilter {
  /** The codes that match the filter, in name order. */
  issueCodes: IssueCode[];
  isActive: boolean;
  headerField: ReportHeaderField;
  /** Empty unless the report is limited to one author. */
  authorFields: ReportHeaderField[];
}

export async function loadIssueCodeFilter(
  sql: SqlReader,
  { caseId, issueCodeIds, audience, authorKey, ownName = null }: ReportRequest,
): Promise<IssueCodeFilter> {
  const selectedIds = new Set(issueCodeIds);
  const isActive = selectedIds.size > 0;
  const issueCodes = discloseIssueCodes(await listIssueCodes(sql, caseId), audience)
    .filter(({ id }) => !isActive || selectedIds.has(id))
    .map((issueCode) => ({ ...issueCode, name: redactText(sql, issueCode.name) }));
  const value = isActive
    ? issueCodes.map(({ name }) => name).join(', ')
    : t('reports.facts.allIssueCodes');
  const authors = audience === 'team' && authorKey ? await listAuthors(sql, caseId, ownName) : [];
  const authorFields = authors
    .filter(({ key }) => key === authorKey)
    .map(({ name }) => ({ label: t('merging.authors.filter'), value: name }));
  const headerField = { label: t('reports.facts.issueCodes'), value };
  return { issueCodes, isActive, headerField, authorFields };
}

/** Appends an active filter to `subject`. Sets `hasWorkProduct` if it names a trial set or an author. */
export function addFilterDetails(
  details: ReportDetails,
  { isActive, issueCodes, headerField, authorFields }: IssueCodeFilter,
): ReportDetails {
  const fields = isActive ? [headerField, ...authorFields] : authorFields;
  const hasTrialSet = isActive && issueCodes.some(({ trialSet }) => trialSet);
  return {
    ...details,
    subject: [details.subject, ...fields.map(({ value }) => value)].join(' – '),
    hasWorkProduct: details.hasWorkProduct || hasTrialSet || authorFields.length > 0,
  };
}

export function includesNotes({ audience, includeNotes }: ReportRequest): boolean {
  return includeNotes && audience === 'team';
}

function normalizeNote(text: string | null): string | null {
  return text?.trim() ? text.replace(/\r\n?/g, '\n').trim() : null;
}

/** Keeps the markups that overlap `designations`, and cuts highlights and underlines to their lines. */
function limitToDesignations(
  markups: readonly WithAuthor<MarkupAnnotation>[],
  designations: readonly Designation[],
): WithAuthor<MarkupAnnotation>[] {
  const designatedRanges = mergeItemRanges(designations);
  const findDesignated = createRangeIndex(designatedRanges.map((range) => ({ range })));
  return markups.flatMap((markup) => {
    const overlaps = findDesignated(markup.range);
    if (markup.kind === 'note' || markup.kind === 'flag') return overlaps.length > 0 ? markup : [];
    return overlaps.map(({ range }) => ({
      ...markup,
      range: intersectRanges(range, markup.range),
    }));
  });
}

/** Every report reads annotations through this function, so no format can print a withheld one. */
export async function loadAnnotations(
  sql: SqlReader,
  transcriptId: string,
  request: ReportRequest,
  { issueCodes, isActive, authorFields }: IssueCodeFilter,
  yieldIfDue: YieldPoint,
): Promise<Annotations> {
  const { audience, includeMarkup, includeNotes } = request;
  const scopeRanges = getScopeRanges(await getTranscript(sql, transcriptId), request.scope);
  const selectInScope = <Item extends { range: LineRange }>(items: readonly Item[]): Item[] =>
    items.filter(({ range }) => isRangeInScope(scopeRanges, range));
  const annotations = await listAnnotations(sql, { id: transcriptId }, (rows) => ({
    issueCodes,
    designations: discloseDesignations(selectInScope(rows.designations), issueCodes, audience),
    markups: discloseMarkups(selectInScope(rows.markups), audience),
  }));
  const { redactComment } = await loadQuoter(sql, transcriptId);
  const authorIndex = await loadAuthorIndex(sql, transcriptId, request.ownName ?? null);
  // Who works on a case can be privileged, so only the team sees names.
  const showsAuthors = audience === 'team' && authorIndex.authors.length > 1;
  const authorKey = (authorFields.length > 0 && request.authorKey) || null;
  function discloseAnnotation(annotation: Annotation): WithAuthor<Annotation> {
    const { author, noteAuthor } = showsAuthors
      ? authorIndex.getAuthorship(annotation)
      : { author: null, noteAuthor: null };
    const isNoteIncluded = includeNotes && (authorKey === null || noteAuthor?.key === authorKey);
    const typedText = isNoteIncluded ? normalizeNote(annotation.note) : null;
    const text = typedText && redactComment(typedText, annotation.range);
    return {
      ...annotation,
      note:
        text && noteAuthor
          ? t('merging.authors.signedNote', { text, name: noteAuthor.name })
          : text,
      flagged: includeNotes && annotation.flagged,
      authorName: author?.name ?? null,
    };
  }
  await yieldIfDue();
  const [designations, allMarkups] = partition(
    filterByAuthor(annotations, authorIndex, authorKey).map(discloseAnnotation),
    (annotation): annotation is WithAuthor<CodedDesignation> => isDesignation(annotation),
  );
  const markups = isActive ? limitToDesignations(allMarkups, designations) : allMarkups;
  const selectEmphasis = (kind: MarkupKind): MarkupAnnotation[] =>
    includeMarkup ? markups.filter((markup) => markup.kind === kind) : [];
  return {
    designations,
    notesAndFlags: markups.filter(
      ({ kind, note, flagged }) => flagged || (kind === 'note' && note),
    ),
    highlights: selectEmphasis('highlight'),
    underlines: selectEmphasis('underline'),
  };
}
