import { chunk, compact, groupBy, sumBy } from 'es-toolkit';
import type { ListingFormat, Scope, Transcript } from '@/data/core/entities';
import type { ProgressOptions } from '@/data/core/progress';
import type { SearchHit } from '@/features/search/findHits';
import { loadHitContexts, type ContextLine } from '@/features/search/loadHitContexts';
import {
  isRedacting,
  loadQuoter,
  type OutputContext,
  type QuotedLines,
} from '@/features/testimony/quoteLines';
import { t } from '@/i18n';
import { formatListing } from './listing/formatListing';
import {
  UNANNOTATED_ENTRY_FIELDS,
  type ListingEntry,
  type ListingSection,
} from './listing/listing';
import { formatTranscriptHeading, loadReportScope } from './loadReportScope';
import type { ReportDocument } from './reportDocument';

export interface SearchReportRequest {
  type: 'searchResults';
  format: ListingFormat;
  caseId: string;
  query: string;
  scope: Scope;
  /** The options that narrowed the search, in the user's words, such as `Whole word`. */
  optionLabels: readonly string[];
  /** True if the search stopped at its cap, which the report then states. */
  isCapped: boolean;
  hits: readonly SearchHit[];
}

// Limits the transcript pages that are in memory at once.
const HITS_PER_READ = 200;

function createEntry(
  transcript: Transcript,
  hit: SearchHit,
  { lines, legend }: QuotedLines<ContextLine>,
): ListingEntry {
  return {
    ...UNANNOTATED_ENTRY_FIELDS,
    transcript,
    range: hit.range,
    lines: lines.map((line) => ({ ...line, isContext: !line.isInHit })),
    legend,
    isTruncated: false,
  };
}

/** Quotes each hit with its context. It reads no annotations and creates none. */
export async function buildSearchReport(
  data: OutputContext,
  { type, format, caseId, scope, query, optionLabels, isCapped, hits }: SearchReportRequest,
  { signal, onProgress }: ProgressOptions,
): Promise<ReportDocument | null> {
  const { details, scopeField, transcripts } = await loadReportScope(data.database, {
    caseId,
    scope,
    type,
    audience: 'team',
  });
  const hitsByTranscriptId = groupBy(hits, (hit) => hit.transcriptId);
  const sections: ListingSection[] = [];
  for (const [index, transcript] of transcripts.entries()) {
    const entries: ListingEntry[] = [];
    const transcriptHits = hitsByTranscriptId[transcript.id];
    if (!transcriptHits) continue;
    const { quoteLines, isRedacted } = await loadQuoter(data.database, transcript.id);
    // Listing a hit, even as a redaction mark, would say that the query occurs on its lines.
    const disclosedHits = transcriptHits.filter(({ range }) => !isRedacted(range));
    for (const batch of chunk(disclosedHits, HITS_PER_READ)) {
      const contexts = await loadHitContexts(data, batch, signal);
      entries.push(
        ...batch.map((hit, hitIndex) =>
          createEntry(transcript, hit, quoteLines(contexts[hitIndex] ?? [])),
        ),
      );
    }
    if (entries.length > 0) {
      sections.push({ title: formatTranscriptHeading(transcript), color: null, entries });
    }
    onProgress?.((index + 1) / transcripts.length);
  }
  if (sections.length === 0) return null;

  const isRedacted = isRedacting(data.database);
  const quotedQuery = isRedacted ? t('testimony.redacted') : t('reports.facts.query', { query });
  const count = sumBy(sections, (section) => section.entries.length);
  const headerFields = compact([
    { label: t('reports.facts.search'), value: [quotedQuery, ...optionLabels].join(' · ') },
    scopeField,
    { label: t('reports.facts.contents'), value: t('reports.counts.match', { count }) },
    isRedacted && {
      label: t('reports.facts.redaction'),
      value: t('reports.facts.redactedMatches'),
    },
    isCapped && { label: t('reports.facts.limit'), value: t('reports.facts.capped') },
  ]);
  return formatListing(
    {
      details: { ...details, subject: quotedQuery },
      headerFields,
      testimonyStyle: 'lines',
      omittedColumns: ['issueCode', 'note', 'flagged'],
      emphasis: 'matches',
      sections,
    },
    format,
    signal,
  );
}
