import { escape, sumBy } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import type { ReportDetails, Worksheet, WorksheetCell } from '@/data/core/report';
import {
  formatCell,
  type PdfBlock,
  type PdfContent,
  type ReportHeaderField,
} from '@/features/reports/reportDocument';
import { t } from '@/i18n';
import {
  getContentHeight,
  getContentWidth,
  LANDSCAPE_PAGE,
  RULE_COLOR,
  SERIF_FONT,
} from './htmlDocument';
import { createTitleBlock } from './htmlParts';
import { estimateTextHeight, wrapText } from './textMetrics';

// WebKit neither repeats <thead> on later pages nor keeps a <tr> on one page. So this module wraps
// the cells and breaks the pages itself, and gives each page a table with its own headings.

// Lengths are in points.
const FONT_SIZE = 8.5;
const LINE_HEIGHT = 12;
const CELL_PADDING = 3.75;
// A row's padding, and its border as the renderer rounds it up to a pixel.
const ROW_SPACING = 2 * CELL_PADDING + 0.75;
const TITLE_FONT_SIZE = 11.5;
const TABLE_MARGIN = 12;
// Two lines stay free, in case the renderer wraps lines that were estimated to fit.
const PAGE_HEIGHT = getContentHeight(LANDSCAPE_PAGE) - 2 * LINE_HEIGHT;
// A row with more lines is split, which avoids leaving over a third of a page empty before it.
const MAX_UNBROKEN_LINE_COUNT = 14;
// Each part of a split row has at least this many lines, so that it can repeat its short cells.
const MIN_PART_LINE_COUNT = 3;

const CSS = `
table{width:100%;table-layout:fixed;border-collapse:collapse;margin-top:${TABLE_MARGIN}pt;
  font-size:${FONT_SIZE}pt;line-height:${LINE_HEIGHT}pt}
th,td{text-align:left;vertical-align:top;padding:${CELL_PADDING}pt;white-space:pre-wrap;
  border:.5pt solid ${RULE_COLOR}}
th{background:#eef0f3}
.table-title{font:bold ${TITLE_FONT_SIZE}pt/1.35 ${SERIF_FONT};background:none;border:0;padding-left:0}
`;

/** The wrapped lines of each cell. */
type TableRow = string[][];

interface TableLayout {
  /** The width of each column's text. */
  textWidths: number[];
  /** Opens the table, with its title and column headers. */
  openingHtml: string;
  openingHeight: number;
}

interface TablePage {
  usedHeight: number;
  tables: { layout: TableLayout; rows: TableRow[] }[];
}

/** Shares the page width among the columns. Each gets a minimum first, so that none is too narrow. */
function getColumnWidths({ columns }: Worksheet): number[] {
  const minWidth = 4 * CELL_PADDING;
  const sharedWidth = getContentWidth(LANDSCAPE_PAGE) - columns.length * minWidth;
  const totalCharacterCount = sumBy(columns, (column) => column.width);
  return columns.map(({ width }) => minWidth + (sharedWidth * width) / totalCharacterCount);
}

function createTableLayout(worksheet: Worksheet): TableLayout {
  const { titleRows, columns } = worksheet;
  const columnWidths = getColumnWidths(worksheet);
  const textWidths = columnWidths.map((width) => width - ROW_SPACING);
  const title = titleRows.join('\n');
  const titleHtml =
    title && `<tr><th class="table-title" colspan="${columns.length}">${escape(title)}</th></tr>`;
  const titleHeight = title
    ? estimateTextHeight(title, TITLE_FONT_SIZE, getContentWidth(LANDSCAPE_PAGE)) + ROW_SPACING
    : 0;
  const headerHeights = columns.map(({ header }, index) =>
    estimateTextHeight(header, FONT_SIZE, textWidths[index] ?? 0),
  );
  const columnsHtml = columnWidths.map((width) => `<col style="width:${width.toFixed(1)}pt">`);
  const headersHtml = columns.map(({ header }) => `<th>${escape(header)}</th>`);
  return {
    textWidths,
    openingHtml: `<table>${columnsHtml.join('')}${titleHtml}<tr>${headersHtml.join('')}</tr>`,
    openingHeight: TABLE_MARGIN + titleHeight + Math.max(...headerHeights) + ROW_SPACING,
  };
}

function wrapRow(cells: readonly WorksheetCell[], { textWidths }: TableLayout): TableRow {
  return textWidths.map((width, index) => {
    // The renderer would widen a tab to the next tab stop.
    const text = formatCell(cells[index] ?? '').replaceAll('\t', ' ');
    return wrapText(text, 'sans', width / FONT_SIZE);
  });
}

function getLineCount(row: TableRow): number {
  return Math.max(...row.map((lines) => lines.length));
}

/** Returns what follows the first `lineCount` lines. Short cells repeat, since they identify the row. */
function getContinuation(row: TableRow, lineCount: number): TableRow {
  return row.map((lines) => {
    if (lines.length > lineCount) {
      return [t('reports.document.cellContinued'), ...lines.slice(lineCount)];
    }
    const isShort =
      lines.length < MIN_PART_LINE_COUNT && lines[0] !== t('reports.document.cellContinued');
    return isShort ? lines : [];
  });
}

function getOpeningHeight({ tables }: TablePage, layout: TableLayout): number {
  return tables.at(-1)?.layout === layout ? 0 : layout.openingHeight;
}

function getFreeLineCount(page: TablePage, layout: TableLayout): number {
  const freeHeight = PAGE_HEIGHT - page.usedHeight - getOpeningHeight(page, layout) - ROW_SPACING;
  return Math.floor(freeHeight / LINE_HEIGHT);
}

function appendToPage(page: TablePage, layout: TableLayout, row: TableRow): void {
  page.usedHeight += getOpeningHeight(page, layout) + getLineCount(row) * LINE_HEIGHT + ROW_SPACING;
  const table = page.tables.at(-1);
  if (table?.layout === layout) table.rows.push(row);
  else page.tables.push({ layout, rows: [row] });
}

/** Adds `row` to the last of `pages`, or moves or continues it on new ones. */
function appendRow(pages: TablePage[], layout: TableLayout, row: TableRow): void {
  let remainder = row;
  for (let page = pages.at(-1); page; page = pages.at(-1)) {
    // An empty page always takes some lines, so that the loop ends even below a very long title.
    const minLineCount = page.usedHeight === 0 ? MIN_PART_LINE_COUNT : 0;
    const freeLineCount = Math.max(getFreeLineCount(page, layout), minLineCount);
    const lineCount = getLineCount(remainder);
    if (lineCount <= freeLineCount) return appendToPage(page, layout, remainder);

    const isSplittable = lineCount > MAX_UNBROKEN_LINE_COUNT || page.usedHeight === 0;
    if (isSplittable && freeLineCount >= MIN_PART_LINE_COUNT) {
      appendToPage(
        page,
        layout,
        remainder.map((lines) => lines.slice(0, freeLineCount)),
      );
      remainder = getContinuation(remainder, freeLineCount);
    }
    pages.push({ usedHeight: 0, tables: [] });
  }
}

function renderTables({ tables }: TablePage): string {
  const renderRow = (row: TableRow): string =>
    `<tr>${row.map((lines) => `<td>${escape(lines.join('\n'))}</td>`).join('')}</tr>`;
  return tables
    .map(({ layout, rows }) => `${layout.openingHtml}${rows.map(renderRow).join('')}</table>`)
    .join('');
}

/** Lays out worksheets as tables on landscape pages, below a title block. */
export async function layOutTables(
  details: ReportDetails,
  headerFields: readonly ReportHeaderField[],
  worksheets: readonly Worksheet[],
  signal?: AbortSignal,
): Promise<PdfContent> {
  const yieldIfDue = createYieldPoint(signal);
  const titleBlock = createTitleBlock(details, headerFields, LANDSCAPE_PAGE);
  const pages: TablePage[] = [{ usedHeight: titleBlock.height, tables: [] }];
  for (const worksheet of worksheets) {
    const layout = createTableLayout(worksheet);
    for (const cells of worksheet.rows) {
      appendRow(pages, layout, wrapRow(cells, layout));
      await yieldIfDue();
    }
  }
  const blocks = pages.map((page, index): PdfBlock => ({
    height: getContentHeight(LANDSCAPE_PAGE),
    renderHtml: () =>
      `<div class="new-page">${index === 0 ? titleBlock.renderHtml() : ''}${renderTables(page)}</div>`,
  }));
  return { format: 'pdf', pageSetup: LANDSCAPE_PAGE, css: CSS, blocks };
}
