import { compact } from 'es-toolkit';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { WordParagraph, WordRow, WordSection } from '@/data/core/wordContent';
import { compareLineRanges, formatCitation } from '@/data/ranges/lineRange';
import { isDesignation } from '@/features/annotations/annotations';
import {
  addFilterDetails,
  includesNotes,
  loadAnnotations,
  loadIssueCodeFilter,
} from '@/features/reports/loadAnnotations';
import { formatTranscriptHeading, loadReportScope } from '@/features/reports/loadReportScope';
import type { ReportDocument, ReportRequest } from '@/features/reports/reportDocument';
import type { OutputContext } from '@/features/testimony/quoteLines';
import { loadTestimonyStatus } from '@/features/testimony/TestimonyStatus';
import { t } from '@/i18n';

const COLUMN_WIDTHS = { citation: 20, issue: 25, note: 55 };

/** Builds a table of page:line, issue and note for each transcript. It quotes no testimony. */
export async function buildDigest(
  { database }: OutputContext,
  request: ReportRequest,
  { signal }: ProgressOptions,
): Promise<ReportDocument | null> {
  const yieldIfDue = createYieldPoint(signal);
  const { details, scopeField, transcripts } = await loadReportScope(database, request);
  const filter = await loadIssueCodeFilter(database, request);
  const columnNames = (['citation', 'issue', 'note'] as const).filter(
    (name) => name !== 'note' || includesNotes(request),
  );
  const sections: WordSection[] = [];
  let hasWorkProduct = false;
  for (const transcript of transcripts) {
    const annotations = await loadAnnotations(database, transcript.id, request, filter, yieldIfDue);
    const status = await loadTestimonyStatus(database, transcript.id);
    const entries = [
      ...annotations.designations,
      ...annotations.notesAndFlags.filter(({ note }) => note),
    ];
    entries.sort((first, second) => compareLineRanges(first.range, second.range));
    const rows = entries.map((entry): WordRow => {
      const issueCode = isDesignation(entry) ? entry.issueCode : null;
      // A note can paraphrase restricted testimony, so its row states the legend.
      const legend = entry.note ? status.getLegend(entry.range) : null;
      hasWorkProduct ||= Boolean(entry.note ?? issueCode?.trialSet);
      const cells: Record<keyof typeof COLUMN_WIDTHS, WordParagraph[]> = {
        citation: [{ style: 'citation', text: formatCitation(entry.range) }],
        issue: [{ style: 'body', text: issueCode?.name ?? '' }],
        note: compact<WordParagraph | null>([
          legend && { style: 'legend', text: legend.text },
          { style: 'body', text: entry.note ?? '' },
        ]),
      };
      return columnNames.map((name) => cells[name]);
    });
    if (rows.length > 0) sections.push({ heading: formatTranscriptHeading(transcript), rows });
  }
  if (sections.length === 0) return null;

  const fields = [scopeField, filter.headerField];
  const wordContent = {
    title: details.title,
    subtitles: [details.caseName, ...fields.map(({ label, value }) => `${label}: ${value}`)],
    isLandscape: false,
    repeatsHeadings: true,
    columns: columnNames.map((name) => ({
      header: t(`outlines.columns.${name}`),
      width: COLUMN_WIDTHS[name],
    })),
    sections,
  };
  return {
    details: addFilterDetails({ ...details, hasWorkProduct }, filter),
    content: { format: 'docx', wordContent },
  };
}
