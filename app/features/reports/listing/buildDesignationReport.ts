import { compact, groupBy } from 'es-toolkit';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import {
  addFilterDetails,
  includesNotes,
  loadAnnotations,
  loadIssueCodeFilter,
  type IssueCodeFilter,
} from '@/features/reports/loadAnnotations';
import { formatTranscriptHeading, loadReportScope } from '@/features/reports/loadReportScope';
import type {
  ReportDocument,
  ReportHeaderField,
  ReportRequest,
} from '@/features/reports/reportDocument';
import type { OutputContext } from '@/features/testimony/quoteLines';
import { t } from '@/i18n';
import { createEntries } from './createEntries';
import { formatListing } from './formatListing';
import type { Listing, ListingEntry, ListingSection } from './listing';

const NO_ISSUE_CODE = '';

function groupByIssueCode(entries: ListingEntry[], filter: IssueCodeFilter): ListingSection[] {
  const entriesByCodeId = groupBy(entries, (entry) => entry.issueCode?.id ?? NO_ISSUE_CODE);
  const uncodedGroup = {
    id: NO_ISSUE_CODE,
    name: t('reports.document.uncodedEntries'),
    color: null,
  };
  return [...filter.issueCodes, uncodedGroup].flatMap(({ id, name, color }) => {
    const codeEntries = entriesByCodeId[id];
    return codeEntries ? { title: name, color, entries: codeEntries } : [];
  });
}

function createContentsField(entries: readonly ListingEntry[]): ReportHeaderField {
  const designationCount = entries.filter((entry) => entry.issueCode).length;
  const standaloneCount = entries.length - designationCount;
  const parts = compact([
    designationCount > 0 && t('common.designationCount', { count: designationCount }),
    standaloneCount > 0 && t('reports.counts.standalone', { count: standaloneCount }),
  ]);
  return { label: t('reports.facts.contents'), value: parts.join('; ') };
}

function hasWorkProduct({
  issueCode,
  authorName,
  notes,
  isFlagged,
  flagRanges,
}: ListingEntry): boolean {
  return (
    Boolean(issueCode?.trialSet ?? authorName) || isFlagged || notes.length + flagRanges.length > 0
  );
}

/** Builds a Summary or Detailed report. Returns null if it has no entry. */
export async function buildDesignationReport(
  { database }: OutputContext,
  request: ReportRequest,
  { signal, onProgress }: ProgressOptions,
): Promise<ReportDocument | null> {
  const yieldIfDue = createYieldPoint(signal);
  const { details, scopeField, transcripts } = await loadReportScope(database, request);
  const filter = await loadIssueCodeFilter(database, request);
  const testimonyStyle = request.type === 'summary' ? 'excerpt' : 'lines';

  const sections: ListingSection[] = [];
  for (const [index, transcript] of transcripts.entries()) {
    const annotations = await loadAnnotations(database, transcript.id, request, filter, yieldIfDue);
    const entries = await createEntries(database, transcript, annotations, {
      testimonyStyle,
      includeStandaloneNotes: request.type === 'summary',
      // An entry without an issue code cannot match a filter.
      includeStandaloneEmphasis: !filter.isActive,
      yieldIfDue,
    });
    if (entries.length > 0) {
      sections.push({ title: formatTranscriptHeading(transcript), color: null, entries });
    }
    onProgress?.((index + 1) / transcripts.length);
  }
  if (sections.length === 0) return null;

  const allEntries = sections.flatMap((section) => section.entries);
  const listing: Listing = {
    details: addFilterDetails(
      { ...details, hasWorkProduct: allEntries.some(hasWorkProduct) },
      filter,
    ),
    headerFields: [
      scopeField,
      filter.headerField,
      ...filter.authorFields,
      createContentsField(allEntries),
    ],
    testimonyStyle,
    omittedColumns: includesNotes(request) ? [] : ['note', 'flagged'],
    emphasis: request.includeMarkup ? 'markup' : null,
    sections: request.groupBy === 'issueCode' ? groupByIssueCode(allEntries, filter) : sections,
  };
  return formatListing(listing, request.format, signal);
}
