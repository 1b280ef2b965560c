import type { Designation, IssueCode, Markup, MarkupKind } from '@/data/core/entities';
import { forEachInBatches, ROW_BATCH_SIZE } from '@/data/core/forEachInBatches';
import type { YieldPoint } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import { listDesignations } from '@/data/repositories/designationRepository';
import { listIssueCodes } from '@/data/repositories/issueCodeRepository';
import { listMarkups } from '@/data/repositories/markupRepository';
import { t } from '@/i18n';
import type { ReportHeaderField } from './reportDocument';
import type { ReportRequest } from './reportRequest';

export type ReportDesignation = Designation & { issueCode: IssueCode };

/** What a request lets into a report. No other code reads notes, so none can leak past its options. */
export interface Annotations {
  designations: ReportDesignation[];
  notesAndFlags: Markup[];
  highlights: Markup[];
  underlines: Markup[];
}

export interface IssueCodeFilter {
  /** The codes that pass, in name order. */
  issueCodeById: Map<string, IssueCode>;
  isActive: boolean;
  headerField: ReportHeaderField;
}

export async function loadIssueCodeFilter(
  sql: SqlReader,
  { caseId, issueCodeIds }: ReportRequest,
): Promise<IssueCodeFilter> {
  const selectedIds = new Set(issueCodeIds);
  const isActive = selectedIds.size > 0;
  const issueCodes = (await listIssueCodes(sql, caseId)).filter(
    ({ id }) => !isActive || selectedIds.has(id),
  );
  const value = isActive
    ? issueCodes.map(({ name }) => name).join(', ')
    : t('reports.facts.allIssueCodes');
  return {
    issueCodeById: new Map(issueCodes.map((issueCode) => [issueCode.id, issueCode])),
    isActive,
    headerField: { label: t('reports.facts.issueCodes'), value },
  };
}

export async function loadAnnotations(
  sql: SqlReader,
  transcriptId: string,
  { includeMarkup, includeNotes }: ReportRequest,
  { issueCodeById }: IssueCodeFilter,
  yieldIfDue: YieldPoint,
): Promise<Annotations> {
  const filterNote = (text: string | null): string | null =>
    includeNotes && text?.trim() ? text.replace(/\r\n?/g, '\n').trim() : null;

  const allDesignations = await listDesignations(sql, transcriptId);
  await yieldIfDue();
  const designations: ReportDesignation[] = [];
  await forEachInBatches(allDesignations, ROW_BATCH_SIZE, yieldIfDue, (designation) => {
    const issueCode = issueCodeById.get(designation.issueCodeId);
    if (!issueCode) return;
    designations.push({ ...designation, issueCode, note: filterNote(designation.note) });
  });
  const markups = (await listMarkups(sql, transcriptId)).map((markup) => ({
    ...markup,
    text: filterNote(markup.text),
  }));
  const selectMarkup = (kind: MarkupKind): Markup[] =>
    includeMarkup ? markups.filter((markup) => markup.kind === kind) : [];
  return {
    designations,
    notesAndFlags: markups.filter(({ kind, text }) => kind === 'flag' || (kind === 'note' && text)),
    highlights: selectMarkup('highlight'),
    underlines: selectMarkup('underline'),
  };
}
