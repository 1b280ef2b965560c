import type { ReportDetails } from '@/data/core/report';
import { formatOutputTitle } from '@/features/outputs/outputNames';
import type { DrawnPdf } from '@/features/reports/pdf/DrawnPdf';
import { RULE_COLOR, SECONDARY_COLOR, TEXT_COLOR } from '@/features/reports/pdf/htmlDocument';
import type { TextStyle } from '@/features/reports/pdf/EmbeddedFont';
import { wrapText } from '@/features/reports/pdf/textMetrics';
import { appendDateField, type ReportHeaderField } from '@/features/reports/reportDocument';
import { t } from '@/i18n';
import { drawHighlight, drawSwatch, drawUnderline } from './drawPanel';
import type { LegendEntry, MarkedTranscript } from './markedTranscript';
import { CONTENT_AREA } from './panelLayouts';

export interface Cover {
  details: ReportDetails;
  headerFields: readonly ReportHeaderField[];
  legend: readonly LegendEntry[];
  transcripts: readonly MarkedTranscript[];
}

interface ParagraphOptions {
  indent?: number;
  maxWidth?: number;
  /** Draws on the first row, before its text. */
  decorate?: (rowWidth: number) => void;
}

const BODY_STYLE: TextStyle = { font: 'regular', size: 10.5, color: TEXT_COLOR };
const SECONDARY_STYLE: TextStyle = { ...BODY_STYLE, color: SECONDARY_COLOR };
const BOLD_STYLE: TextStyle = { ...BODY_STYLE, font: 'semibold' };
const ROW_HEIGHT_IN_EMS = 1.4;
const FIELD_LABEL_WIDTH = 76;
const LEGEND_LABEL_INDENT = 14;
const LEGEND_DETAIL_WIDTH = 110;

/** Draws the title, the header fields and the key to the marks, on as many pages as they need. */
export async function drawCover(
  pdf: DrawnPdf,
  { details, headerFields, legend, transcripts }: Cover,
): Promise<void> {
  const { x: left, y: top, width, height } = CONTENT_AREA;
  let canvas = pdf.createCanvas();
  let baseline = top;

  async function drawParagraph(
    text: string,
    style: TextStyle,
    { indent = 0, maxWidth = width - indent, decorate }: ParagraphOptions = {},
  ): Promise<void> {
    const rows = wrapText(text, pdf.fonts[style.font].measureText, maxWidth / style.size);
    for (const [index, row] of rows.entries()) {
      const rowHeight = style.size * ROW_HEIGHT_IN_EMS;
      if (baseline + rowHeight > top + height) {
        await pdf.addPage(canvas);
        canvas = pdf.createCanvas();
        baseline = top;
      }
      baseline += rowHeight;
      if (index === 0) decorate?.(canvas.measureText(row, style));
      canvas.drawText(row, left + indent, baseline, style);
    }
  }

  function drawRule(thickness: number, color: string): void {
    canvas.fillRectangle({ x: left, y: baseline + 9, width, height: thickness }, color);
    baseline += 12;
  }

  await drawParagraph(details.caseName, { ...BODY_STYLE, size: 14 });
  await drawParagraph(formatOutputTitle(details), { ...BOLD_STYLE, size: 23 });
  drawRule(1.5, TEXT_COLOR);
  for (const { label, value } of appendDateField(details, headerFields)) {
    baseline += 2;
    await drawParagraph(value, BODY_STYLE, {
      indent: FIELD_LABEL_WIDTH,
      decorate: () => canvas.drawText(label, left, baseline, SECONDARY_STYLE),
    });
  }

  const hasHighlights = transcripts.some(({ highlights }) => highlights.length > 0);
  const hasUnderlines = transcripts.some(({ underlines }) => underlines.length > 0);
  if (legend.length > 0 || hasHighlights || hasUnderlines) {
    baseline += 24;
    await drawParagraph(t('reports.document.legend'), { ...BOLD_STYLE, size: 14 });
    drawRule(0.75, TEXT_COLOR);
  }
  for (const { color, label, detail = '' } of legend) {
    await drawParagraph(label, BOLD_STYLE, {
      indent: LEGEND_LABEL_INDENT,
      maxWidth: width - LEGEND_LABEL_INDENT - LEGEND_DETAIL_WIDTH,
      decorate: () => drawSwatch(canvas, color, left, baseline, BOLD_STYLE.size),
    });
    canvas.drawRightAlignedText(detail, left + width, baseline, SECONDARY_STYLE);
    drawRule(0.5, RULE_COLOR);
  }
  if (hasHighlights) {
    await drawParagraph(t('reports.document.highlightedTestimony'), BODY_STYLE, {
      decorate: (rowWidth) =>
        drawHighlight(canvas, { x: left, width: rowWidth, height: BODY_STYLE.size }, baseline),
    });
    drawRule(0.5, RULE_COLOR);
  }
  if (hasUnderlines) {
    await drawParagraph(t('reports.document.underlinedTestimony'), BODY_STYLE, {
      decorate: (rowWidth) => drawUnderline(canvas, left, rowWidth, baseline),
    });
    drawRule(0.5, RULE_COLOR);
  }
  await pdf.addPage(canvas);
}
