import { chunk, sumBy } from 'es-toolkit';
import type { YieldPoint } from '@/data/core/progress';
import { createTitleBlock } from '@/features/reports/pdf/htmlParts';
import { PORTRAIT_PAGE } from '@/features/reports/pdf/pageSetups';
import { estimateRowCount } from '@/features/reports/pdf/textMetrics';
import type { PdfBlock, PdfContent } from '@/features/reports/reportDocument';
import { createSourceFormatter } from './describeEntry';
import type { Listing, ListingEntry } from './listing';
import {
  LINE_HEIGHT,
  LISTING_CSS,
  renderEntryHeading,
  renderQuotation,
  renderRemarks,
  renderSectionHeading,
  renderSummaryRow,
} from './listingHtml';

const HEADING_HEIGHT = 32;
const CHARACTERS_PER_ROW = 80;
// An entry up to this height, under a third of a page, is not split across pages. A taller one
// keeps its citation with its first LEADING_LINE_COUNT lines.
const MAX_UNBROKEN_HEIGHT = 200;
const LEADING_LINE_COUNT = 3;
// A long quotation is several blocks, so that no block exceeds a print batch.
const LINES_PER_BLOCK = 100;

function estimateNotesHeight({ notes }: ListingEntry): number {
  return sumBy(notes, ({ text }) => estimateRowCount(text, CHARACTERS_PER_ROW)) * LINE_HEIGHT;
}

// WebKit ignores `break-after: avoid`, so what must stay together shares an unbreakable element.
const keepTogether = (html: string): string => `<div class="unbroken">${html}</div>`;

function createSummaryBlocks(entry: ListingEntry, source: string, prefixHtml: string): PdfBlock[] {
  const height = HEADING_HEIGHT + 2 * LINE_HEIGHT + estimateNotesHeight(entry);
  const renderHtml = (): string => keepTogether(prefixHtml + renderSummaryRow(entry, source));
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
    const renderHtml = (): string => keepTogether(renderOpening(LINES_PER_BLOCK) + renderClosing());
    return [{ height: firstHeight + notesHeight, renderHtml }];
  }
  return [
    {
      height: firstHeight,
      renderHtml: () =>
        keepTogether(renderOpening(LEADING_LINE_COUNT)) +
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
