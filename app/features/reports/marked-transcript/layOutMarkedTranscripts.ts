import { chunk, escape, sumBy } from 'es-toolkit';
import { createYieldPoint } from '@/data/core/progress';
import type { ReportDetails } from '@/data/core/report';
import { t } from '@/i18n';
import { RULE_COLOR, SERIF_FONT } from '@/features/reports/pdf/htmlDocument';
import { createTitleBlock, renderSwatch } from '@/features/reports/pdf/htmlParts';
import { getContentHeight, WIDE_PORTRAIT_PAGE } from '@/features/reports/pdf/pageSetups';
import { assertPageCountWithinLimit } from '@/features/reports/pdf/printPdf';
import type { PdfBlock, PdfContent, ReportHeaderField } from '@/features/reports/reportDocument';
import { createPanels, type Panel } from './createPanels';
import type { LegendEntry, MarkedTranscript } from './markedTranscript';
import { CONDENSED_LAYOUT, FULL_SIZE_LAYOUT, type PanelLayout } from './panelLayouts';
import { createPanelCss, renderPanel } from './renderPanel';

export interface MarkedTranscriptDocument {
  details: ReportDetails;
  headerFields: readonly ReportHeaderField[];
  legend: readonly LegendEntry[];
  transcripts: readonly MarkedTranscript[];
  /** Four transcript pages on each PDF page, in columns. */
  isCondensed: boolean;
}

const LEGEND_ROW_HEIGHT = 26;

const LEGEND_CSS = `
.legend h2{font:bold 13pt/1.3 ${SERIF_FONT};margin-top:24pt;padding-bottom:5pt;border-bottom:.75pt solid}
.legend p{display:flex;justify-content:space-between;padding:6pt 0;border-bottom:.5pt solid ${RULE_COLOR}}
.legend .secondary{flex:none;margin-left:16pt}`;

/** Lays out a cover with the legend, then each page with its bars, emphasis and margin text. */
export async function layOutMarkedTranscripts(
  { details, headerFields, legend, transcripts, isCondensed }: MarkedTranscriptDocument,
  signal?: AbortSignal,
): Promise<PdfContent> {
  assertPageCountWithinLimit(sumBy(transcripts, ({ pages }) => pages.length));
  const yieldIfDue = createYieldPoint(signal);
  const layout = isCondensed ? CONDENSED_LAYOUT : FULL_SIZE_LAYOUT;
  const blocks = [
    createTitleBlock(details, headerFields, WIDE_PORTRAIT_PAGE),
    createLegendBlock(legend, transcripts),
  ];
  for (const transcript of transcripts) {
    const panels = await createPanels(transcript, layout, yieldIfDue);
    for (const pagePanels of chunk(panels, layout.panelsPerPdfPage)) {
      blocks.push(createPdfPageBlock(pagePanels, layout));
    }
  }
  const css = LEGEND_CSS + createPanelCss(layout);
  return { format: 'pdf', pageSetup: WIDE_PORTRAIT_PAGE, css, blocks };
}

function createPdfPageBlock(panels: readonly Panel[], layout: PanelLayout): PdfBlock {
  const renderColumn = (columnPanels: Panel[]): string =>
    `<div>${columnPanels.map((panel) => renderPanel(panel, layout)).join('')}</div>`;
  return {
    height: getContentHeight(WIDE_PORTRAIT_PAGE),
    renderHtml: () =>
      `<div class="pdf-page new-page">${chunk(panels, 2).map(renderColumn).join('')}</div>`,
  };
}

function createLegendBlock(
  legend: readonly LegendEntry[],
  transcripts: readonly MarkedTranscript[],
): PdfBlock {
  const rows = legend.map(
    ({ color, label, detail = '' }) =>
      `<span>${renderSwatch(color)}<b>${escape(label)}</b></span>` +
      `<span class="secondary">${escape(detail)}</span>`,
  );
  if (transcripts.some(({ highlights }) => highlights.length > 0)) {
    rows.push(`<mark>${escape(t('reports.document.highlightedTestimony'))}</mark>`);
  }
  if (transcripts.some(({ underlines }) => underlines.length > 0)) {
    rows.push(`<u>${escape(t('reports.document.underlinedTestimony'))}</u>`);
  }
  const rowsHtml = rows.map((row) => `<p class="unbroken">${row}</p>`).join('');
  return {
    height: (rows.length + 2) * LEGEND_ROW_HEIGHT,
    renderHtml: () =>
      rows.length === 0
        ? ''
        : `<div class="legend"><h2>${escape(t('reports.document.legend'))}</h2>${rowsHtml}</div>`,
  };
}
