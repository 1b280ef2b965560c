import { formatLinePosition } from '@/data/ranges/lineRange';
import { joinLines } from '@/features/testimony/quotations';
import { t } from '@/i18n';
import type { ReportHeaderField } from '@/features/reports/reportDocument';
import { formatErratum } from '@/features/testimony/errata';
import type { Listing, ListingEntry, ListingLine } from './listing';
import { splitAtMatches } from './splitAtMatches';

// TXT and spreadsheet cells have no styles. Asterisks and underscores occur in testimony; tags don't.
const addHighlightTags = (text: string): string => `[H]${text}[/H]`;
const addUnderlineTags = (text: string): string => `[U]${text}[/U]`;

/** The listing's header fields, and the statement of the tags if its testimony can have any. */
export function listPlainHeaderFields({ headerFields, emphasis }: Listing): ReportHeaderField[] {
  if (!emphasis) return headerFields;
  const value =
    emphasis === 'matches'
      ? addHighlightTags(t('reports.document.matchKey'))
      : `${addHighlightTags(t('reports.document.highlightedTestimony'))}  ` +
        addUnderlineTags(t('reports.document.underlinedTestimony'));
  return [...headerFields, { label: t('reports.facts.key'), value }];
}

function formatLineText(line: ListingLine): string {
  if (line.matches.length > 0) {
    const parts = splitAtMatches(line);
    return parts.map(({ text, isMatch }) => (isMatch ? addHighlightTags(text) : text)).join('');
  }
  const text = line.text.trimStart();
  if (text === '') return '';
  const underlinedText = line.isUnderlined ? addUnderlineTags(text) : text;
  const indentation = line.text.slice(0, line.text.length - text.length);
  return indentation + (line.isHighlighted ? addHighlightTags(underlinedText) : underlinedText);
}

export function formatPlainExcerpt({ lines, isTruncated }: ListingEntry): string {
  const excerpt = joinLines(lines, formatLineText) + (isTruncated ? ' …' : '');
  return [excerpt, ...lines.flatMap(({ errata }) => errata.map(formatErratum))].join('\n');
}

/** Returns a line's rows: `12:4  text`, then its unnumbered rows and errata aligned below the text. */
export function formatPlainLine(line: ListingLine, positionWidth: number): string[] {
  const position = formatLinePosition(line).padStart(positionWidth);
  return [...formatLineText(line).split('\n'), ...line.errata.map(formatErratum)].map(
    (row, index) => `${index === 0 ? position : ' '.repeat(position.length)}  ${row}`.trimEnd(),
  );
}
