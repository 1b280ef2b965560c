import { partition } from 'es-toolkit';
import type { Designation, IssueCode, MarkupKind } from '@/data/core/entities';
import type { YieldPoint } from '@/data/core/progress';
import type { ReportDetails } from '@/data/core/report';
import { getScopeRanges, isRangeInScope } from '@/data/core/scope';
import type { SqlReader } from '@/data/database/Database';
import { createRangeIndex } from '@/data/ranges/createRangeIndex';
import { compareLinePositions, type LineRange } from '@/data/ranges/lineRange';
import { mergeOverlaps } from '@/data/ranges/rangeAlgebra';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import {
  isDesignation,
  listAnnotations,
  type Annotation,
  type CodedDesignation,
  type MarkupAnnotation,
} from '@/features/annotations/annotations';
import {
  discloseDesignations,
  discloseIssueCodes,
  discloseMarkups,
} from '@/features/outputs/audiences';
import { loadQuoter, redactText } from '@/features/testimony/quoteLines';
import { t } from '@/i18n';
import type { ReportHeaderField } from './reportDocument';
import type { ReportRequest } from './reportRequest';

/** What a request's audience, filter and options let into a report. */
export interface Annotations {
  designations: CodedDesignation[];
  notesAndFlags: MarkupAnnotation[];
  highlights: MarkupAnnotation[];
  underlines: MarkupAnnotation[];
}

export interface IssueCodeFilter {
  /** The codes that pass, in name order. */
  issueCodes: IssueCode[];
  isActive: boolean;
  headerField: ReportHeaderField;
}

export async function loadIssueCodeFilter(
  sql: SqlReader,
  { caseId, issueCodeIds, audience }: ReportRequest,
): Promise<IssueCodeFilter> {
  const selectedIds = new Set(issueCodeIds);
  const isActive = selectedIds.size > 0;
  const issueCodes = discloseIssueCodes(await listIssueCodes(sql, caseId), audience)
    .filter(({ id }) => !isActive || selectedIds.has(id))
    .map((issueCode) => ({ ...issueCode, name: redactText(sql, issueCode.name) }));
  const value = isActive
    ? issueCodes.map(({ name }) => name).join(', ')
    : t('reports.facts.allIssueCodes');
  return { issueCodes, isActive, headerField: { label: t('reports.facts.issueCodes'), value } };
}

/** Names an active filter in the subject, and labels a report that names a trial set in it. */
export function addFilterDetails(
  details: ReportDetails,
  { isActive, issueCodes, headerField }: IssueCodeFilter,
): ReportDetails {
  if (!isActive) return details;
  return {
    ...details,
    subject: `${details.subject} – ${headerField.value}`,
    hasWorkProduct: details.hasWorkProduct || issueCodes.some(({ trialSet }) => trialSet),
  };
}

export function includesNotes({ audience, includeNotes }: ReportRequest): boolean {
  return includeNotes && audience === 'team';
}

function normalizeNote(text: string | null): string | null {
  return text?.trim() ? text.replace(/\r\n?/g, '\n').trim() : null;
}

function intersectRanges(first: LineRange, second: LineRange): LineRange {
  return {
    start: compareLinePositions(first.start, second.start) > 0 ? first.start : second.start,
    end: compareLinePositions(first.end, second.end) < 0 ? first.end : second.end,
  };
}

/** Keeps the markups that overlap `designations`, and cuts highlights and underlines to their lines. */
function limitToDesignations(
  markups: readonly MarkupAnnotation[],
  designations: readonly Designation[],
): MarkupAnnotation[] {
  const designatedRanges = mergeOverlaps(designations.map(({ range }) => range));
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

/** The only place where a report reads annotations, so no format can print one that is withheld. */
export async function loadAnnotations(
  sql: SqlReader,
  transcriptId: string,
  request: ReportRequest,
  { issueCodes, isActive }: IssueCodeFilter,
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
  const discloseNote = ({ note, range }: Annotation): string | null => {
    const text = includeNotes ? normalizeNote(note) : null;
    return text && redactComment(text, range);
  };
  await yieldIfDue();
  const [designations, allMarkups] = partition(
    annotations.map((annotation) => ({
      ...annotation,
      note: discloseNote(annotation),
      flagged: includeNotes && annotation.flagged,
    })),
    isDesignation,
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
