import { formatLinePosition } from '@/data/ranges/lineRange';
import type { ReportHeaderField } from '@/features/reports/reportDocument';
import { formatErratum } from '@/features/testimony/errata';
import { joinLines } from '@/features/testimony/quotations';
import { t } from '@/i18n';
import { formatLineText, type LineFormat } from './describeEntry';
import type { Listing, ListingEntry, ListingLine } from './listing';

// TXT and spreadsheet cells have no styles. Asterisks and underscores occur in testimony; tags don't.
const PLAIN_FORMAT: LineFormat = {
  formatText: (text) => text,
  addHighlight: (text) => `[H]${text}[/H]`,
  addUnderline: (text) => `[U]${text}[/U]`,
};

const formatPlainText = (line: ListingLine): string => formatLineText(line, PLAIN_FORMAT);

/** Returns `headerFields`, followed by a key to the `[H]` and `[U]` tags if `emphasis` is set. */
export function listPlainHeaderFields({ headerFields, emphasis }: Listing): ReportHeaderField[] {
  if (!emphasis) return headerFields;
  const value =
    emphasis === 'matches'
      ? PLAIN_FORMAT.addHighlight(t('reports.document.matchKey'))
      : `${PLAIN_FORMAT.addHighlight(t('reports.document.highlightedTestimony'))}  ` +
        PLAIN_FORMAT.addUnderline(t('reports.document.underlinedTestimony'));
  return [...headerFields, { label: t('reports.facts.key'), value }];
}

export function formatPlainExcerpt({ lines, isTruncated }: ListingEntry): string {
  const excerpt = joinLines(lines, formatPlainText) + (isTruncated ? ' …' : '');
  return [excerpt, ...lines.flatMap(({ errata }) => errata.map(formatErratum))].join('\n');
}

/** Returns a line's rows: `12:4  text`, then its unnumbered rows and errata aligned below the text. */
export function formatPlainLine(line: ListingLine, positionWidth: number): string[] {
  const position = formatLinePosition(line).padStart(positionWidth);
  return [...formatPlainText(line).split('\n'), ...line.errata.map(formatErratum)].map(
    (row, index) => `${index === 0 ? position : ' '.repeat(position.length)}  ${row}`.trimEnd(),
  );
}
