import { escape, sumBy } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import type { ReportDetails, Worksheet, WorksheetCell } from '@/data/core/report';
import type { PdfBlock, PdfContent, ReportHeaderField } from '@/features/reports/reportDocument';
import { formatCell } from '@/features/reports/workbook/formatCell';
import { RULE_COLOR, SERIF_FONT } from './htmlDocument';
import { createTitleBlock } from './htmlParts';
import { getContentWidth, LANDSCAPE_PAGE } from './pageSetups';
import { estimateRowCount } from './textMetrics';

const LINE_HEIGHT = 11.5;
const CELL_PADDING = 4;
const CHARACTER_WIDTH = 4.4;
// A taller row may break across pages, which avoids leaving most of a page empty before it.
const MAX_UNBROKEN_HEIGHT = 180;

const CSS = `
table{width:100%;table-layout:fixed;border-collapse:collapse;margin-top:12pt;
  font-size:8.5pt;line-height:${LINE_HEIGHT}pt}
th,td{text-align:left;vertical-align:top;padding:${CELL_PADDING}pt;white-space:pre-wrap;
  border:.5pt solid ${RULE_COLOR}}
th{background:#eef0f3}
.sheet-title{font:bold 11.5pt/1.35 ${SERIF_FONT};background:none;border:0;padding-left:0}
`;

/** Lays out worksheets as tables on landscape pages, below a title block. */
export async function layOutTables(
  details: ReportDetails,
  headerFields: readonly ReportHeaderField[],
  worksheets: readonly Worksheet[],
  signal?: AbortSignal,
): Promise<PdfContent> {
  const yieldIfDue = createYieldPoint(signal);
  const blocks = [createTitleBlock(details, headerFields)];
  for (const worksheet of worksheets) {
    const columnWidths = getColumnWidths(worksheet);
    const container = {
      openingHtml: renderTableOpening(worksheet, columnWidths),
      closingHtml: '</tbody></table>',
    };
    for (const row of worksheet.rows) {
      blocks.push({ ...createRowBlock(row, columnWidths), container });
      await yieldIfDue();
    }
  }
  return { format: 'pdf', pageSetup: LANDSCAPE_PAGE, css: CSS, blocks };
}

/** Shares the page width among the columns. Each gets its padding first, so that none is crushed. */
function getColumnWidths({ columns }: Worksheet): number[] {
  const padding = 4 * CELL_PADDING;
  const sharedWidth = getContentWidth(LANDSCAPE_PAGE) - columns.length * padding;
  const totalCharacterCount = sumBy(columns, (column) => column.width);
  return columns.map(({ width }) => padding + (sharedWidth * width) / totalCharacterCount);
}

function renderTableOpening({ titleRows, columns }: Worksheet, columnWidths: number[]): string {
  const columnsHtml = columnWidths.map((width) => `<col style="width:${width.toFixed(1)}pt">`);
  const titleHtml =
    titleRows.length === 0
      ? ''
      : `<tr><th class="worksheet-title" colspan="${columns.length}">${escape(titleRows.join('\n'))}</th></tr>`;
  const headersHtml = columns.map(({ header }) => `<th>${escape(header)}</th>`).join('');
  return `<table>${columnsHtml.join('')}<thead>${titleHtml}<tr>${headersHtml}</tr></thead><tbody>`;
}

function createRowBlock(row: readonly WorksheetCell[], columnWidths: number[]): PdfBlock {
  const texts = row.map(formatCell);
  const rowCounts = columnWidths.map((width, columnIndex) =>
    estimateRowCount(texts[columnIndex] ?? '', width / CHARACTER_WIDTH),
  );
  const height = Math.max(...rowCounts) * LINE_HEIGHT + 2 * CELL_PADDING;
  const className = height <= MAX_UNBROKEN_HEIGHT ? 'unbroken' : '';
  return {
    height,
    renderHtml: () =>
      `<tr class="${className}">${texts.map((text) => `<td>${escape(text)}</td>`).join('')}</tr>`,
  };
}
