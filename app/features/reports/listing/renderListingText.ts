import { compact } from 'es-toolkit';
import { formatCitation } from '@/data/ranges/lineRange';
import type { YieldPoint } from '@/data/core/progress';
import { t } from '@/i18n';
import { formatOutputTitle } from '@/features/outputs/outputNames';
import { wrapText } from '@/features/reports/pdf/textMetrics';
import { appendDateField } from '@/features/reports/reportDocument';
import { createSourceFormatter, listRemarks } from './describeEntry';
import type { Listing } from './listing';
import { formatPlainExcerpt, formatPlainLine, listPlainHeaderFields } from './plainTestimony';

const RULE_LENGTH = 78;
const FIELD_LABEL_WIDTH = 14;
const POSITION_WIDTH = 9;
const INDENTATION = '    ';
// In ems of a monospaced font: 74 characters.
const PARAGRAPH_WIDTH = 45;

function formatParagraph(text: string): string[] {
  return wrapText(text, 'monospace', PARAGRAPH_WIDTH).map((row) => (INDENTATION + row).trimEnd());
}

export async function renderListingText(
  listing: Listing,
  yieldIfDue: YieldPoint,
): Promise<string[]> {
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
