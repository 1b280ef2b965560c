import { compact, sumBy } from 'es-toolkit';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import { getScopeRanges } from '@/data/core/scope';
import { getNumbering } from '@/data/repositories/transcriptTextRepository';
import {
  addFilterDetails,
  loadAnnotations,
  loadIssueCodeFilter,
  type Annotations,
} from '@/features/reports/loadAnnotations';
import { formatTranscriptHeading, loadReportScope } from '@/features/reports/loadReportScope';
import { assertPageCountWithinLimit } from '@/features/reports/pdf/printPdf';
import type { ReportDocument, ReportRequest } from '@/features/reports/reportDocument';
import { loadQuotedPages } from '@/features/testimony/quotations';
import type { OutputContext } from '@/features/testimony/quoteLines';
import { t } from '@/i18n';
import { layOutMarkedTranscripts } from './layOutMarkedTranscripts';
import { listTouchedPages, type MarkedTranscript, type TranscriptMark } from './markedTranscript';

function hasWorkProduct({ designations, notesAndFlags }: Annotations): boolean {
  return (
    notesAndFlags.length > 0 ||
    designations.some(
      ({ note, flagged, issueCode, authorName }) =>
        note || flagged || authorName || issueCode.trialSet,
    )
  );
}

function createMarks({ designations, notesAndFlags }: Annotations): TranscriptMark[] {
  const flagLabel = t('reports.document.flagged');
  const noteLabel = t('reports.document.note');
  return [
    ...designations.map(({ range, issueCode, flagged, note, authorName }) => ({
      range,
      color: issueCode.color,
      label: authorName
        ? t('merging.authors.signedLabel', { label: issueCode.name, name: authorName })
        : issueCode.name,
      paragraphs: compact([flagged && flagLabel, note]),
    })),
    ...notesAndFlags.map(({ range, flagged, note }) => ({
      range,
      color: null,
      label: flagged ? flagLabel : noteLabel,
      paragraphs: compact([note]),
    })),
  ];
}

/** Prints every page in scope, marked or not, unless an issue code filter matches nothing. */
export async function buildAnnotatedTranscript(
  { database }: OutputContext,
  request: ReportRequest,
  { signal, onProgress }: ProgressOptions,
): Promise<ReportDocument | null> {
  const scope = await loadReportScope(database, request);
  const { scopeField, transcripts } = scope;
  const pageNumberSets: (Set<number> | undefined)[] = [];
  for (const transcript of transcripts) {
    const ranges = getScopeRanges(transcript, request.scope);
    const numbering = ranges && (await getNumbering(database, transcript.id));
    pageNumberSets.push(numbering ? new Set(listTouchedPages(numbering, ranges)) : undefined);
  }
  const pageCount = sumBy(
    transcripts,
    (transcript, index) => pageNumberSets[index]?.size ?? transcript.pageCount,
  );
  assertPageCountWithinLimit(pageCount);

  const yieldIfDue = createYieldPoint(signal);
  const filter = await loadIssueCodeFilter(database, request);
  const details = addFilterDetails(scope.details, filter);
  const countByCodeId = new Map<string, number>();
  const markedTranscripts: MarkedTranscript[] = [];
  for (const [index, transcript] of transcripts.entries()) {
    const annotations = await loadAnnotations(database, transcript.id, request, filter, yieldIfDue);
    for (const { issueCodeId } of annotations.designations) {
      countByCodeId.set(issueCodeId, (countByCodeId.get(issueCodeId) ?? 0) + 1);
    }
    const marks = createMarks(annotations);
    details.hasWorkProduct ||= hasWorkProduct(annotations);
    await yieldIfDue();
    markedTranscripts.push({
      title: formatTranscriptHeading(transcript),
      marks,
      highlights: annotations.highlights.map(({ range }) => range),
      underlines: annotations.underlines.map(({ range }) => range),
      pages: await loadQuotedPages(database, transcript.id, pageNumberSets[index]),
    });
    onProgress?.(markedTranscripts.length / transcripts.length);
  }
  if (transcripts.length === 0 || (filter.isActive && countByCodeId.size === 0)) return null;

  const legend = filter.issueCodes.flatMap(({ id, name, color }) => {
    const count = countByCodeId.get(id);
    return count ? { color, label: name, detail: t('common.designationCount', { count }) } : [];
  });
  const { isCondensed } = request;
  const countKey = isCondensed ? 'condensedPage' : 'transcriptPage';
  const contents = t(`reports.counts.${countKey}`, { count: pageCount });
  const headerFields = [
    scopeField,
    filter.headerField,
    ...filter.authorFields,
    { label: t('reports.facts.contents'), value: contents },
  ];
  const content = layOutMarkedTranscripts({
    details,
    headerFields,
    legend,
    transcripts: markedTranscripts,
    isCondensed,
  });
  return { details, content };
}
