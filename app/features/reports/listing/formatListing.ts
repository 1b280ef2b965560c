import { compact } from 'es-toolkit';
import type { ListingFormat } from '@/data/core/entities';
import { createYieldPoint, type YieldPoint } from '@/data/core/progress';
import { formatCitation } from '@/data/ranges/lineRange';
import { formatOutputTitle } from '@/features/outputs/outputNames';
import { wrapText } from '@/features/reports/pdf/textMetrics';
import { appendDateField, type ReportDocument } from '@/features/reports/reportDocument';
import { t } from '@/i18n';
import { createSourceFormatter, listRemarks } from './describeEntry';
import { layOutListing } from './layOutListing';
import type { Listing } from './listing';
import { formatPlainExcerpt, formatPlainLine, listPlainHeaderFields } from './plainTestimony';
import { renderListingWorksheets } from './renderListingWorksheets';

// These three are in characters. A TXT report fits a terminal or printer of 80 columns.
const RULE_LENGTH = 78;
const FIELD_LABEL_WIDTH = 14;
const POSITION_WIDTH = 9;
const INDENTATION = '    ';
// In ems of a monospaced font: 74 characters.
const PARAGRAPH_WIDTH = 45;

function formatParagraph(text: string): string[] {
  return wrapText(text, 'monospace', PARAGRAPH_WIDTH).map((row) => (INDENTATION + row).trimEnd());
}

async function renderListingText(listing: Listing, yieldIfDue: YieldPoint): Promise<string[]> {
  const { details, sections, testimonyStyle } = listing;
  const formatSource = createSourceFormatter();
  const lines = [
    details.caseName,
    formatOutputTitle(details),
    '='.repeat(RULE_LENGTH),
    ...appendDateField(details, listPlainHeaderFields(listing)).map(
      ({ label, value }) => `${label}:`.padEnd(FIELD_LABEL_WIDTH) + value,
    ),
  ];
  const appendLines = (newLines: string[]): void => newLines.forEach((line) => lines.push(line));

  for (const section of sections) {
    lines.push('', '', section.title, '-'.repeat(RULE_LENGTH));
    for (const entry of section.entries) {
      const headingParts = [
        formatCitation(entry.range),
        entry.issueCode?.name,
        entry.isFlagged && t('reports.document.flagged'),
        formatSource(entry.transcript),
      ];
      lines.push('', compact(headingParts).join('  |  '));
      if (entry.legend) lines.push(INDENTATION + entry.legend.text);
      if (testimonyStyle === 'excerpt') {
        appendLines(formatParagraph(formatPlainExcerpt(entry)));
      } else {
        for (const line of entry.lines) appendLines(formatPlainLine(line, POSITION_WIDTH));
      }
      for (const { label, text } of listRemarks(entry)) {
        appendLines(formatParagraph(`${label}: ${text}`));
      }
      await yieldIfDue();
    }
  }
  return lines;
}

/** Returns `listing` as the content of a file in `format`. */
export async function formatListing(
  listing: Listing,
  format: ListingFormat,
  signal?: AbortSignal,
): Promise<ReportDocument> {
  const yieldIfDue = createYieldPoint(signal);
  const { details } = listing;
  switch (format) {
    case 'pdf':
      return { details, content: await layOutListing(listing, yieldIfDue) };
    case 'txt':
      return { details, content: { format, lines: await renderListingText(listing, yieldIfDue) } };
    case 'xlsx':
      return {
        details,
        content: { format, worksheets: await renderListingWorksheets(listing, yieldIfDue) },
      };
  }
}
