import { compact, uniq } from 'es-toolkit';
import type { ListingFormat, Transcript } from '@/data/core/entities';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { LineRange } from '@/data/ranges/lineRange';
import { formatListing } from '@/features/reports/listing/formatListing';
import {
  UNANNOTATED_ENTRY_FIELDS,
  type ListingEntry,
  type ListingRemark,
} from '@/features/reports/listing/listing';
import { loadReportScope } from '@/features/reports/loadReportScope';
import type { ReportDocument } from '@/features/reports/reportDocument';
import { loadQuotations, type Quotation } from '@/features/testimony/quotations';
import { isRedacting, redactText, type OutputContext } from '@/features/testimony/quoteLines';
import { createPageRange } from '@/features/testimony/TestimonyStatus';
import { t } from '@/i18n';
import type { Finding } from './checkBrief';
import type { TextPart } from './compareQuotation';
import {
  describeAlteration,
  describeMissingLines,
  formatFindingLabel,
  getVerdict,
  listWarnings,
  needsAttention,
} from './describeFinding';

export interface CiteCheckReportRequest {
  type: 'citeCheck';
  format: ListingFormat;
  caseId: string;
  briefName: string;
  findings: readonly Finding[];
}

/** Two transcript pages. A citation of many pages would otherwise fill the report. */
const MAX_QUOTED_LINE_COUNT = 50;

function formatParts(parts: readonly TextPart[]): string {
  return parts.map(({ text, isChanged }) => (isChanged ? `«${text}»` : text)).join(' ');
}

function listRemarks(finding: Finding): ListingRemark[] {
  const createRemark = (
    key: 'citation' | 'result' | 'sentence' | 'brief' | 'transcript' | 'change' | 'warning',
    text: string,
  ): ListingRemark => ({ label: t(`citeCheck.report.${key}`), text });
  return [
    createRemark('citation', formatFindingLabel(finding)),
    createRemark(
      'result',
      finding.status === 'noLines' ? describeMissingLines(finding) : getVerdict(finding).label,
    ),
    createRemark('sentence', finding.sentence),
    ...finding.checks.flatMap(({ comparison, alterations }) => [
      ...(comparison?.transcriptParts.length
        ? [
            createRemark('brief', formatParts(comparison.briefParts)),
            createRemark('transcript', formatParts(comparison.transcriptParts)),
          ]
        : []),
      ...alterations.map((alteration) => createRemark('change', describeAlteration(alteration))),
    ]),
    ...listWarnings(finding).map(({ message }) => createRemark('warning', message)),
  ];
}

interface Passage {
  transcript: Transcript;
  range: LineRange;
}

/** Lists the cited ranges, or else one that does not exist, and then where quotations were found. */
function listPassages({ transcript, ranges, missingPinpoints, checks }: Finding): Passage[] {
  if (!transcript) return [];
  const missingRanges = missingPinpoints.map((pinpoint) =>
    'range' in pinpoint ? pinpoint.range : createPageRange(pinpoint.firstPage),
  );
  return [
    ...(ranges.length > 0 ? ranges : missingRanges.slice(0, 1)).map((range) => ({
      transcript,
      range,
    })),
    ...checks.flatMap(({ status, location }) => (status === 'elsewhere' && location) || []),
  ];
}

/** Returns one entry for each passage of `finding`, with the remarks on the first. */
async function createEntries(
  { database }: OutputContext,
  finding: Finding,
): Promise<ListingEntry[]> {
  // The brief's sentence and the comparison repeat the testimony, so they are withheld with it.
  const isWithheld = isRedacting(database) && finding.legend !== null;
  const remarks = listRemarks(finding).map(({ label, text }, index) => ({
    label,
    text: isWithheld && index > 1 ? t('testimony.redacted') : redactText(database, text),
  }));
  const maxLineCount = finding.ranges.length > 0 ? MAX_QUOTED_LINE_COUNT : 0;
  const entries: ListingEntry[] = [];
  for (const { transcript, range } of listPassages(finding)) {
    const [quotation] = await loadQuotations(database, transcript.id, [range], (lines) =>
      lines.slice(0, maxLineCount),
    );
    const { lines, legend } = quotation as Quotation;
    entries.push({
      ...UNANNOTATED_ENTRY_FIELDS,
      transcript,
      range,
      legend,
      remarks: entries.length === 0 ? remarks : remarks.slice(0, 1),
      lines,
      isTruncated: lines.length === MAX_QUOTED_LINE_COUNT,
    });
  }
  return entries;
}

/** Lists the findings that need attention and then the others, each with its cited lines. */
export async function buildCiteCheckReport(
  data: OutputContext,
  { type, format, caseId, briefName, findings }: CiteCheckReportRequest,
  { signal }: ProgressOptions,
): Promise<ReportDocument | null> {
  const { details } = await loadReportScope(data.database, {
    caseId,
    type,
    scope: { kind: 'case' },
    audience: 'team',
  });
  const yieldIfDue = createYieldPoint(signal);
  const entriesByFinding = new Map<Finding, ListingEntry[]>();
  for (const finding of findings.filter(({ transcript }) => transcript)) {
    entriesByFinding.set(finding, await createEntries(data, finding));
    await yieldIfDue();
  }
  if (entriesByFinding.size === 0) return null;
  const sections = [true, false].map((isToCheck) => ({
    title: t(isToCheck ? 'citeCheck.report.toCheck' : 'citeCheck.report.others'),
    color: null,
    entries: findings
      .filter((finding) => needsAttention(getVerdict(finding)) === isToCheck)
      .flatMap((finding) => entriesByFinding.get(finding) ?? []),
  }));
  const unresolvedLabels = uniq(
    findings.filter(({ transcript }) => !transcript).map(formatFindingLabel),
  );
  const subject = redactText(data.database, briefName);
  return formatListing(
    {
      // A lawyer's findings about a brief are attorney work product.
      details: { ...details, subject, hasWorkProduct: true },
      headerFields: compact([
        { label: t('citeCheck.report.briefName'), value: subject },
        {
          label: t('reports.facts.contents'),
          value: t('citeCheck.citationCount', { count: findings.length }),
        },
        unresolvedLabels.length > 0 && {
          label: t('citeCheck.report.unresolved'),
          value: redactText(data.database, unresolvedLabels.join('; ')),
        },
        { label: t('reports.facts.limit'), value: t('citeCheck.disclaimer') },
      ]),
      testimonyStyle: 'lines',
      omittedColumns: ['issueCode', 'flagged'],
      emphasis: null,
      sections: sections.filter(({ entries }) => entries.length > 0),
    },
    format,
    signal,
  );
}
