import { chunk, escape, sumBy } from 'es-toolkit';
import type { YieldPoint } from '@/data/core/progress';
import { findTestimonyMarkEnd } from '@/data/exchanges/lineTags';
import { formatCitation, formatLinePosition } from '@/data/ranges/lineRange';
import {
  MONOSPACE_FONT,
  PORTRAIT_PAGE,
  RULE_COLOR,
  SECONDARY_COLOR,
  SERIF_FONT,
  WARNING_COLOR,
} from '@/features/reports/pdf/htmlDocument';
import { createTitleBlock, renderErrata, renderLegend } from '@/features/reports/pdf/htmlParts';
import type { PdfBlock, PdfContent } from '@/features/reports/reportDocument';
import { joinLines } from '@/features/testimony/quotations';
import { t } from '@/i18n';
import {
  createSourceFormatter,
  formatLineText,
  listRemarks,
  type LineFormat,
} from './describeEntry';
import type { Listing, ListingEntry, ListingLine, ListingSection } from './listing';

const LINE_HEIGHT = 13;

const LISTING_CSS = `
h2{font:bold 12.5pt/1.3 ${SERIF_FONT};padding:18pt 0 4pt;border-bottom:.75pt solid}
.citation{font-weight:bold;white-space:nowrap}
.source{font-size:8pt;color:${SECONDARY_COLOR}}
.code{font-weight:bold}
.flag{display:inline-block;margin-left:6pt;padding:0 4pt;border:.75pt solid;border-radius:2pt;
  font-size:8pt;font-weight:bold;color:${WARNING_COLOR}}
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

const HTML_FORMAT: LineFormat = {
  // The `Q.` or `A.` that opens a line is bold.
  formatText(text, tag) {
    const markEnd = tag ? findTestimonyMarkEnd(text, tag) : 0;
    if (markEnd === 0) return escape(text);
    return `<b>${escape(text.slice(0, markEnd))}</b>${escape(text.slice(markEnd))}`;
  },
  addHighlight: (html) => `<mark>${html}</mark>`,
  addUnderline: (html) => `<u>${html}</u>`,
};

function renderSwatch(color: string): string {
  return `<span class="swatch" style="color:${escape(color)}"></span>`;
}

function renderSectionHeading({ title, color }: ListingSection): string {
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

function renderRemarks(entry: ListingEntry): string {
  return listRemarks(entry)
    .map(({ label, text }) => `<p class="remark"><b>${escape(label)}:</b> ${escape(text)}</p>`)
    .join('');
}

const renderLineText = (line: ListingLine): string => formatLineText(line, HTML_FORMAT);

function renderSummaryRow(entry: ListingEntry, source: string): string {
  const excerptHtml = joinLines(entry.lines, renderLineText) + (entry.isTruncated ? ' …' : '');
  return (
    `<div class="summary-row"><div><p class="citation">${formatCitation(entry.range)}</p>` +
    `<p class="source">${escape(source)}</p></div><div>${renderLabels(entry)}` +
    `${renderLegend(entry.legend)}<p class="excerpt">${excerptHtml}</p>` +
    `${renderErrata(entry.lines.flatMap((line) => line.errata))}${renderRemarks(entry)}</div></div>`
  );
}

function renderEntryHeading(entry: ListingEntry, source: string): string {
  return (
    `<div class="entry-heading"><span class="citation">${formatCitation(entry.range)}</span>` +
    `${renderLabels(entry)}<span class="source">${escape(source)}</span></div>` +
    renderLegend(entry.legend)
  );
}

function renderQuotation({ issueCode }: ListingEntry, lines: readonly ListingLine[]): string {
  const style = issueCode ? ` style="border-color:${escape(issueCode.color)}"` : '';
  const linesHtml = lines.map(
    (line) =>
      `<div class="line${line.isContext ? ' secondary' : ''}"><div>${formatLinePosition(line)}</div>` +
      `<div>${renderLineText(line)}${renderErrata(line.errata)}</div></div>`,
  );
  return `<div class="quotation"${style}>${linesHtml.join('')}</div>`;
}

// These two estimate heights in points, which decide the print batches but not the page breaks.
const HEADING_HEIGHT = 32;
const CHARACTERS_PER_ROW = 80;
// An entry up to this height, under a third of a page, is not split across pages. A taller one
// keeps its citation with its first LEADING_LINE_COUNT lines.
const MAX_UNBROKEN_HEIGHT = 200;
const LEADING_LINE_COUNT = 3;
// A long quotation is several blocks, so that no block exceeds a print batch.
const LINES_PER_BLOCK = 100;

function estimateNotesHeight({ notes }: ListingEntry): number {
  const rows = notes.flatMap(({ text }) => text.split('\n'));
  return (
    sumBy(rows, (row) => Math.max(1, Math.ceil(row.length / CHARACTERS_PER_ROW))) * LINE_HEIGHT
  );
}

// WebKit ignores `break-after: avoid`, so content for one page shares an unbreakable element.
const renderUnbroken = (html: string): string => `<div class="unbroken">${html}</div>`;

function createSummaryBlocks(entry: ListingEntry, source: string, prefixHtml: string): PdfBlock[] {
  const height = HEADING_HEIGHT + 2 * LINE_HEIGHT + estimateNotesHeight(entry);
  const renderHtml = (): string => renderUnbroken(prefixHtml + renderSummaryRow(entry, source));
  return [{ height, renderHtml }];
}

function createQuotationBlocks(
  entry: ListingEntry,
  source: string,
  prefixHtml: string,
): PdfBlock[] {
  const [firstLines = [], ...laterChunks] = chunk(entry.lines, LINES_PER_BLOCK);
  const notesHeight = estimateNotesHeight(entry);
  const firstHeight = HEADING_HEIGHT + firstLines.length * LINE_HEIGHT;
  const renderOpening = (lineCount: number): string =>
    prefixHtml +
    renderEntryHeading(entry, source) +
    renderQuotation(entry, firstLines.slice(0, lineCount));
  const renderClosing = (): string => `<div class="remarks">${renderRemarks(entry)}</div>`;

  if (firstHeight + notesHeight <= MAX_UNBROKEN_HEIGHT) {
    const renderHtml = (): string =>
      renderUnbroken(renderOpening(LINES_PER_BLOCK) + renderClosing());
    return [{ height: firstHeight + notesHeight, renderHtml }];
  }
  return [
    {
      height: firstHeight,
      renderHtml: () =>
        renderUnbroken(renderOpening(LEADING_LINE_COUNT)) +
        renderQuotation(entry, firstLines.slice(LEADING_LINE_COUNT)),
    },
    ...laterChunks.map((lines) => ({
      height: lines.length * LINE_HEIGHT,
      renderHtml: () => renderQuotation(entry, lines),
    })),
    { height: notesHeight, renderHtml: renderClosing },
  ];
}

/** Every entry names its transcript, so that any page of the report can be read on its own. */
export async function layOutListing(
  { details, headerFields, sections, testimonyStyle }: Listing,
  yieldIfDue: YieldPoint,
): Promise<PdfContent> {
  const createBlocks = testimonyStyle === 'excerpt' ? createSummaryBlocks : createQuotationBlocks;
  const formatSource = createSourceFormatter();
  const blocks = [createTitleBlock(details, headerFields, PORTRAIT_PAGE)];
  for (const section of sections) {
    for (const [index, entry] of section.entries.entries()) {
      const prefixHtml = index === 0 ? renderSectionHeading(section) : '';
      blocks.push(...createBlocks(entry, formatSource(entry.transcript), prefixHtml));
      await yieldIfDue();
    }
  }
  return { format: 'pdf', pageSetup: PORTRAIT_PAGE, css: LISTING_CSS, blocks };
}
