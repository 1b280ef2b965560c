import { compact, groupBy } from 'es-toolkit';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { DataContext } from '@/data/dataContext';
import { t } from '@/i18n';
import {
  loadAnnotations,
  loadIssueCodeFilter,
  type IssueCodeFilter,
} from '@/features/reports/loadAnnotations';
import { formatTranscriptHeading, loadReportScope } from '@/features/reports/loadReportScope';
import type { ReportHeaderField } from '@/features/reports/reportDocument';
import type { ReportRequest } from '@/features/reports/reportRequest';
import { createEntries } from './createEntries';
import type { Listing, ListingEntry, ListingSection } from './listing';

const NO_ISSUE_CODE = '';

function groupByIssueCode(entries: ListingEntry[], filter: IssueCodeFilter): ListingSection[] {
  const entriesByCodeId = groupBy(entries, (entry) => entry.issueCode?.id ?? NO_ISSUE_CODE);
  const uncodedGroup = {
    id: NO_ISSUE_CODE,
    name: t('reports.document.notesAndFlags'),
    color: null,
  };
  return [...filter.issueCodeById.values(), uncodedGroup].flatMap(({ id, name, color }) => {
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

/** Reads a Summary or Detailed report. Returns null if it has no entry. */
export async function loadDesignationListing(
  { database }: DataContext,
  request: ReportRequest,
  { signal, onProgress }: ProgressOptions,
): Promise<Listing | null> {
  const yieldIfDue = createYieldPoint(signal);
  const { details, scopeField, transcripts } = await loadReportScope(database, request);
  const filter = await loadIssueCodeFilter(database, request);
  const testimonyStyle = request.type === 'summary' ? 'excerpt' : 'lines';
  // A note or flag that stands alone has no code, so it cannot match a filter.
  const includeStandalone = request.type === 'summary' && !filter.isActive;

  const sections: ListingSection[] = [];
  for (const [index, transcript] of transcripts.entries()) {
    const annotations = await loadAnnotations(database, transcript.id, request, filter, yieldIfDue);
    const entries = await createEntries(database, transcript, annotations, {
      testimonyStyle,
      includeStandalone,
      yieldIfDue,
    });
    if (entries.length > 0) {
      sections.push({ title: formatTranscriptHeading(transcript), color: null, entries });
    }
    onProgress?.((index + 1) / transcripts.length);
  }
  if (sections.length === 0) return null;

  const allEntries = sections.flatMap((section) => section.entries);
  return {
    details,
    headerFields: [scopeField, filter.headerField, createContentsField(allEntries)],
    testimonyStyle,
    emphasis: request.includeMarkup ? 'markup' : null,
    sections: request.groupBy === 'issueCode' ? groupByIssueCode(allEntries, filter) : sections,
  };
}
