import { clamp } from 'es-toolkit';
import type { LinePosition } from '@/data/ranges/lineRange';
import { measureText, wrapText } from '@/features/reports/pdf/textMetrics';
import type { QuotedPage } from '@/features/testimony/quotations';
import type { PanelLayout } from './panelLayouts';

/** One printed row. A transcript line has several if it wraps or has unnumbered rows. */
export interface PanelRow {
  text: string;
  /** Null for text that has no citation. */
  position: LinePosition | null;
  isNumbered: boolean;
  /** True for the witness's correction below a line. */
  isErratum?: boolean;
}

const SAMPLED_PAGE_COUNT = 20;
// The few widest lines wrap, rather than shrink the type of the whole transcript.
const FITTED_LINE_FRACTION = 0.98;

export function chooseFontSize(pages: readonly QuotedPage[], layout: PanelLayout): number {
  const pageStep = Math.ceil(pages.length / SAMPLED_PAGE_COUNT);
  const widths = pages
    .filter((_, pageIndex) => pageIndex % pageStep === 0)
    .flatMap((page) => page.lines.flatMap((line) => line.text.split('\n')))
    .map((text) => measureText(text, layout.font))
    .sort((first, second) => first - second);
  const fittedWidth = widths[Math.floor(widths.length * FITTED_LINE_FRACTION)] ?? 0;
  const fontSize = Math.floor((layout.textWidth / fittedWidth) * 10) / 10;
  return clamp(fontSize, layout.minFontSize, layout.maxFontSize);
}

/** A row that is too wide gives up indentation and wide gaps before it wraps. */
function fitRow(text: string, layout: PanelLayout, maxWidth: number): string[] {
  const excessWidth = measureText(text, layout.font) - maxWidth;
  if (excessWidth <= 0) return [text];
  const indentLength = text.length - text.trimStart().length;
  const excessLength = Math.ceil(excessWidth / measureText(' ', layout.font));
  if (excessLength <= indentLength) return [text.slice(excessLength)];
  return wrapText(text.trimStart().replace(/ {3,}/g, '  '), layout.font, maxWidth);
}

export function createRows(
  text: string,
  position: LinePosition | null,
  layout: PanelLayout,
  fontSize: number,
): PanelRow[] {
  return text
    .split('\n')
    .flatMap((row) => fitRow(row.trimEnd(), layout, layout.textWidth / fontSize))
    .map((row, index) => ({ text: row, position, isNumbered: position !== null && index === 0 }));
}
