import { compact, escape, sumBy } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import type { ReportDetails } from '@/data/core/report';
import type { WordContent, WordParagraph } from '@/data/core/wordContent';
import { getContentWidth, PORTRAIT_PAGE, SERIF_FONT } from '@/features/reports/pdf/htmlDocument';
import { createTitleBlock } from '@/features/reports/pdf/htmlParts';
import { layOutTables } from '@/features/reports/pdf/layOutTables';
import { estimateTextHeight } from '@/features/reports/pdf/textMetrics';
import type { PdfBlock, PdfContent } from '@/features/reports/reportDocument';

const FONT_SIZE = 11;

const CSS = `
.word p{font:${FONT_SIZE}pt/1.35 ${SERIF_FONT};white-space:pre-wrap;margin:0 36pt 3pt 60pt}
.word .heading{font-weight:bold;margin:16pt 0 4pt;break-after:avoid}
.word .numbered{margin:9pt 0 5pt 30pt;text-indent:-30pt}
.word .numbered span{display:inline-block;width:30pt;text-indent:0}
.word .legend{font-weight:bold;font-size:9pt}
.word .erratum{font-style:italic;font-size:9pt}
.word .citation{margin-bottom:8pt}`;

function formatPlainText({ number, mark, text }: WordParagraph): string {
  return compact([number && `${number}.`, mark, text]).join(' ');
}

function renderParagraph({ style, number, mark, text }: WordParagraph): string {
  const numberHtml = number === undefined ? '' : `<span>${number}.</span>`;
  const markHtml = mark ? `<b>${escape(mark)}</b> ` : '';
  return `<p class="${style}">${numberHtml}${markHtml}${escape(text)}</p>`;
}

function createBlock(texts: readonly string[], renderHtml: () => string): PdfBlock {
  const width = getContentWidth(PORTRAIT_PAGE);
  return {
    height: sumBy(texts, (text) => estimateTextHeight(text, FONT_SIZE, width)),
    renderHtml: () => `<div class="word">${renderHtml()}</div>`,
  };
}

/** Lays out the content of a Word file as a PDF, which is all that the system can print. */
export async function layOutWordContent(
  details: ReportDetails,
  { subtitles, columns, sections }: WordContent,
  signal?: AbortSignal,
): Promise<PdfContent> {
  const headerFields = subtitles
    .filter((subtitle) => subtitle !== details.caseName)
    .map((value) => ({ label: '', value }));
  if (columns) {
    const worksheets = sections.map(({ heading, rows }) => ({
      name: '',
      titleRows: compact([heading]),
      columns,
      rows: rows.map((row) => row.map((cell) => cell.map(formatPlainText).join('\n'))),
    }));
    return layOutTables(details, headerFields, worksheets, signal);
  }
  const yieldIfDue = createYieldPoint(signal);
  const blocks = [createTitleBlock(details, headerFields, PORTRAIT_PAGE)];
  for (const { heading, rows } of sections) {
    if (heading !== null) {
      blocks.push(createBlock([heading], () => `<p class="heading">${escape(heading)}</p>`));
    }
    for (const paragraphs of rows.map((row) => row.flat())) {
      const texts = paragraphs.map(formatPlainText);
      blocks.push(createBlock(texts, () => paragraphs.map(renderParagraph).join('')));
      await yieldIfDue();
    }
  }
  return { format: 'pdf', pageSetup: PORTRAIT_PAGE, css: CSS, blocks };
}
