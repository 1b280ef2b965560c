import { clamp } from 'es-toolkit';
import type { LineTag } from '@/data/exchanges/lineTags';
import type { LinePosition } from '@/data/ranges/lineRange';
import { wrapText, type TextMeasurer } from '@/features/reports/pdf/textMetrics';
import type { PanelLayout } from './panelLayouts';

/** One printed row. A transcript line has several if it wraps or has unnumbered rows. */
export interface PanelRow {
  text: string;
  /** Null for text that has no citation. */
  position: LinePosition | null;
  /** A `numbered` row is the first of its line. */
  kind: 'numbered' | 'unnumbered' | 'erratum';
  /** Of the transcript line. */
  tag?: LineTag;
}

export interface FittedRows {
  rows: PanelRow[];
  fontSize: number;
  rowHeight: number;
}

const ROW_HEIGHT_IN_EMS = 1.15;
// The widest 2% of lines wrap, so that they do not reduce the font size of the whole transcript.
const FITTED_LINE_FRACTION = 0.98;
// Each attempt to fit a crowded page reduces the font size at least by this factor.
const SHRINK_FACTOR = 0.95;
const TAB_WIDTH = 8;

/** Returns the largest font size at which nearly all of `sampleTexts` fit the panel's width. */
export function chooseFontSize(
  sampleTexts: readonly string[],
  measureText: TextMeasurer,
  layout: PanelLayout,
): number {
  const widths = sampleTexts
    .flatMap((text) => text.split('\n'))
    .map(measureText)
    .sort((first, second) => first - second);
  const fittedWidth = widths[Math.floor(widths.length * FITTED_LINE_FRACTION)] ?? 0;
  const fontSize = Math.floor((layout.textWidth / fittedWidth) * 10) / 10;
  return clamp(fontSize, layout.minFontSize, layout.maxFontSize);
}

function expandTabs(text: string): string {
  if (!text.includes('\t')) return text;
  return text.replace(
    /([^\t]*)\t/g,
    (_, cell: string) => cell + ' '.repeat(TAB_WIDTH - (cell.length % TAB_WIDTH)),
  );
}

/** If `text` exceeds `maxWidth`, removes indentation and runs of spaces before wrapping it. */
function wrapRow(text: string, measureText: TextMeasurer, maxWidth: number): string[] {
  const excessWidth = measureText(text) - maxWidth;
  if (excessWidth <= 0) return [text];
  const indentLength = text.length - text.trimStart().length;
  const excessLength = Math.ceil(excessWidth / measureText(' '));
  if (excessLength <= indentLength) return [text.slice(excessLength)];
  return wrapText(text.trimStart().replace(/ {3,}/g, '  '), measureText, maxWidth);
}

/** Breaks each of `lines` into rows of at most `maxWidth` ems. */
export function wrapRows(
  lines: readonly PanelRow[],
  measureText: TextMeasurer,
  maxWidth: number,
): PanelRow[] {
  const rows: PanelRow[] = [];
  for (const { text, position, kind, tag } of lines) {
    let rowKind = kind;
    for (const sourceRow of text.split('\n')) {
      for (const rowText of wrapRow(expandTabs(sourceRow.trimEnd()), measureText, maxWidth)) {
        rows.push({ text: rowText, position, kind: rowKind, tag });
        if (rowKind === 'numbered') rowKind = 'unnumbered';
      }
    }
  }
  return rows;
}

export function countRowsThatFit(height: number, fontSize: number): number {
  return Math.floor(height / (fontSize * ROW_HEIGHT_IN_EMS));
}

/** Wraps `lines` at `maxFontSize`, or at the largest smaller size at which they fit the area. */
export function fitRows(
  lines: readonly PanelRow[],
  measureText: TextMeasurer,
  maxFontSize: number,
  { width, height }: { width: number; height: number },
): FittedRows {
  let fontSize = maxFontSize;
  for (;;) {
    const rows = wrapRows(lines, measureText, width / fontSize);
    const rowHeight = fontSize * ROW_HEIGHT_IN_EMS;
    const heightRatio = height / (rows.length * rowHeight);
    if (heightRatio >= 1) return { rows, fontSize, rowHeight };
    // Smaller type also wraps less, so the height falls with up to the square of the size.
    fontSize *= Math.min(SHRINK_FACTOR, Math.sqrt(heightRatio));
  }
}
