import { escape } from 'es-toolkit';
import { formatCitation, formatLinePosition } from '@/data/ranges/lineRange';
import { joinLines } from '@/features/testimony/quotations';
import { t } from '@/i18n';
import {
  MONOSPACE_FONT,
  RULE_COLOR,
  SECONDARY_COLOR,
  SERIF_FONT,
} from '@/features/reports/pdf/htmlDocument';
import {
  renderEmphasis,
  renderErrata,
  renderLegend,
  renderSwatch,
  renderTestimony,
} from '@/features/reports/pdf/htmlParts';
import { listRemarks } from './describeEntry';
import type { ListingEntry, ListingLine, ListingSection } from './listing';
import { splitAtMatches } from './splitAtMatches';

export const LINE_HEIGHT = 13;

export const LISTING_CSS = `
h2{font:bold 12.5pt/1.3 ${SERIF_FONT};padding:18pt 0 4pt;border-bottom:.75pt solid}
.citation{font-weight:bold;white-space:nowrap}
.source{font-size:8pt;color:${SECONDARY_COLOR}}
.code{font-weight:bold}
.flag{display:inline-block;margin-left:6pt;padding:0 4pt;border:.75pt solid;border-radius:2pt;
  font-size:8pt;font-weight:bold;color:#8f3f00}
.flag:first-child{margin-left:0}
.remark{margin-top:3pt;font-size:9.5pt;white-space:pre-wrap}
.summary-row{display:flex;padding:7pt 0;border-bottom:.5pt solid ${RULE_COLOR}}
.summary-row>:first-child{flex:0 0 136pt;padding-right:10pt}
.summary-row>:last-child{flex:1;min-width:0}
.excerpt{margin-top:1pt;font:10pt/1.35 ${SERIF_FONT};color:#333941}
.entry-heading{display:flex;align-items:baseline;padding:13pt 0 4pt}
.entry-heading .citation{margin-right:12pt}
.entry-heading .source{flex:1 0 120pt;padding-left:12pt;text-align:right}
.quotation{border-left:2.5pt solid ${RULE_COLOR}}
.line{display:flex;font:9.5pt/${LINE_HEIGHT}pt ${MONOSPACE_FONT};break-inside:avoid}
.line>:first-child{flex:0 0 56pt;padding-right:12pt;text-align:right;white-space:nowrap;
  font-size:8pt;color:${SECONDARY_COLOR}}
.line>:last-child{flex:1;min-width:0;white-space:pre-wrap}
.remarks{margin:2pt 0 0 58.5pt}
`;

export function renderSectionHeading({ title, color }: ListingSection): string {
  return `<h2>${color ? renderSwatch(color) : ''}${escape(title)}</h2>`;
}

function renderLabels({ issueCode, isFlagged }: ListingEntry): string {
  const codeHtml = issueCode
    ? `<span class="code">${renderSwatch(issueCode.color)}${escape(issueCode.name)}</span>`
    : '';
  const flagHtml = isFlagged
    ? `<span class="flag">${escape(t('reports.document.flagged'))}</span>`
    : '';
  return `<div>${codeHtml}${flagHtml}</div>`;
}

export function renderRemarks(entry: ListingEntry): string {
  return listRemarks(entry)
    .map(({ label, text }) => `<p class="remark"><b>${escape(label)}:</b> ${escape(text)}</p>`)
    .join('');
}

function renderLineText(line: ListingLine): string {
  if (line.matches.length > 0) {
    return splitAtMatches(line)
      .map(({ text, isMatch }) => (isMatch ? `<mark>${escape(text)}</mark>` : escape(text)))
      .join('');
  }
  const text = line.text.trimStart();
  if (text === '') return '';
  const indentation = line.text.slice(0, line.text.length - text.length);
  return indentation + renderEmphasis(renderTestimony(text, line.tag), line);
}

export function renderSummaryRow(entry: ListingEntry, source: string): string {
  const excerptHtml = joinLines(entry.lines, renderLineText) + (entry.isTruncated ? ' …' : '');
  return (
    `<div class="summary-row"><div><p class="citation">${formatCitation(entry.range)}</p>` +
    `<p class="source">${escape(source)}</p></div><div>${renderLabels(entry)}` +
    `${renderLegend(entry.legend)}<p class="excerpt">${excerptHtml}</p>` +
    `${renderErrata(entry.lines.flatMap((line) => line.errata))}${renderRemarks(entry)}</div></div>`
  );
}

export function renderEntryHeading(entry: ListingEntry, source: string): string {
  return (
    `<div class="entry-heading"><span class="citation">${formatCitation(entry.range)}</span>` +
    `${renderLabels(entry)}<span class="source">${escape(source)}</span></div>` +
    renderLegend(entry.legend)
  );
}

export function renderQuotation(
  { issueCode }: ListingEntry,
  lines: readonly ListingLine[],
): string {
  const style = issueCode ? ` style="border-color:${escape(issueCode.color)}"` : '';
  const linesHtml = lines.map(
    (line) =>
      `<div class="line${line.isContext ? ' secondary' : ''}"><div>${formatLinePosition(line)}</div>` +
      `<div>${renderLineText(line)}${renderErrata(line.errata)}</div></div>`,
  );
  return `<div class="quotation"${style}>${linesHtml.join('')}</div>`;
}
