import { sumBy } from 'es-toolkit';
import { findTestimonyMarkEnd } from '@/data/exchanges/lineTags';
import { compareLinePositions, containsPosition, type LineRange } from '@/data/ranges/lineRange';
import { groupIntoLanes } from '@/data/ranges/rangeAlgebra';
import type { TextStyle } from '@/features/reports/pdf/EmbeddedFont';
import {
  HIGHLIGHT_BORDER_COLOR,
  HIGHLIGHT_COLOR,
  RULE_COLOR,
  SECONDARY_COLOR,
  TEXT_COLOR,
  WARNING_COLOR,
} from '@/features/reports/pdf/htmlDocument';
import type { PageCanvas, Rectangle } from '@/features/reports/pdf/PageCanvas';
import type { Panel } from './createPanels';
import type { PanelLayout } from './panelLayouts';
import { resolveNoteTops, SWATCH_INDENT, type PanelNote } from './panelNotes';
import type { PanelRow } from './panelRows';

// Light enough that the testimony on it keeps its contrast.
const TINT_OPACITY = 0.12;
// With more lanes than this, each bar becomes narrower.
const MAX_LANE_COUNT_AT_FULL_WIDTH = 3;
// The rest of a lane is the gap to the next bar.
const BAR_WIDTH_FRACTION = 0.7;
const RULE_THICKNESS = 0.5;
// In ems: the distance from the middle of a row down to its baseline.
const BASELINE_OFFSET = 0.32;

interface PositionedRow {
  row: PanelRow;
  top: number;
  height: number;
}

/** The border keeps a highlight visible on a black and white printer, and in a scan. */
export function drawHighlight(
  canvas: PageCanvas,
  text: Omit<Rectangle, 'y'>,
  baseline: number,
  hasBorder = true,
): void {
  const { x, width, height } = text;
  // The rectangle covers the font's ascenders and descenders, with 1 point on each side.
  const area = { x: x - 1, y: baseline - 0.86 * height, width: width + 2, height: 1.12 * height };
  canvas.fillRectangle(area, HIGHLIGHT_COLOR);
  if (hasBorder) canvas.drawOutline(area, HIGHLIGHT_BORDER_COLOR, 0.3);
}

export function drawUnderline(
  canvas: PageCanvas,
  x: number,
  width: number,
  baseline: number,
): void {
  canvas.fillRectangle({ x, y: baseline + 1.6, width, height: 0.8 }, TEXT_COLOR);
}

export function drawSwatch(
  canvas: PageCanvas,
  color: string,
  x: number,
  baseline: number,
  fontSize: number,
): void {
  // About the height of a capital letter.
  const size = 0.72 * fontSize;
  canvas.fillRectangle({ x, y: baseline - size, width: size, height: size }, color);
}

function drawHeader(canvas: PageCanvas, panel: Panel, layout: PanelLayout, area: Rectangle): void {
  const size = layout.headerFontSize;
  const baseline = area.y + layout.padding + size;
  const headingStyle: TextStyle = { font: 'semibold', size: 1.15 * size, color: TEXT_COLOR };
  const titleWidth = area.width - canvas.measureText(panel.heading, headingStyle) - size;
  const titleStyle: TextStyle = { font: 'regular', size, color: SECONDARY_COLOR };
  canvas.drawText(
    panel.title,
    area.x,
    baseline,
    canvas.shrinkToFit(panel.title, titleStyle, titleWidth),
  );
  canvas.drawRightAlignedText(panel.heading, area.x + area.width, baseline, headingStyle);
  if (!layout.isFramed)
    canvas.fillRectangle({ ...area, y: baseline + 6, height: 0.75 }, TEXT_COLOR);
}

function drawLegend(canvas: PageCanvas, text: string, layout: PanelLayout, area: Rectangle): void {
  const style: TextStyle = { font: 'semibold', size: layout.headerFontSize, color: WARNING_COLOR };
  const fittedStyle = canvas.shrinkToFit(text, style, area.width);
  canvas.drawCenteredText(text, area.x + area.width / 2, area.y + area.height - 4, fittedStyle);
}

/** Spreads the numbered lines over the height that the rows and the footer notes leave. */
function positionRows(
  { rows, notes, rowHeight }: Panel,
  layout: PanelLayout,
  top: number,
): PositionedRow[] {
  const notesHeight = layout.notePlacement === 'footer' ? sumBy(notes, (note) => note.height) : 0;
  const spareHeight = Math.max(0, layout.bodyHeight - notesHeight - rows.length * rowHeight);
  const lineCount = rows.filter((row) => row.kind === 'numbered').length;
  const lineHeight = Math.min(layout.maxLinePitch, rowHeight + spareHeight / (lineCount || 1));
  let bottom = top;
  return rows.map((row) => {
    const height = row.kind === 'numbered' ? lineHeight : rowHeight;
    bottom += height;
    return { row, top: bottom - height, height };
  });
}

function isRowInRange({ position }: PanelRow, range: LineRange): boolean {
  return position !== null && containsPosition(range, position);
}

/** Where marks overlap, the tint is that of the last lane. */
function drawBars(
  canvas: PageCanvas,
  { marks }: Panel,
  positionedRows: readonly PositionedRow[],
  layout: PanelLayout,
  left: number,
): void {
  const lanes = groupIntoLanes(marks.filter(({ color }) => color !== null));
  const laneWidth = layout.barsWidth / Math.max(lanes.length, MAX_LANE_COUNT_AT_FULL_WIDTH);
  const bars = lanes.flatMap((lane, laneIndex) =>
    lane.flatMap(({ range, color }) => {
      const first = positionedRows.find(({ row }) => isRowInRange(row, range));
      const last = positionedRows.findLast(({ row }) => isRowInRange(row, range));
      if (!first || !last || color === null) return [];
      return { color, laneIndex, y: first.top, height: last.top + last.height - first.top };
    }),
  );
  const tintWidth = layout.barsWidth + layout.numberWidth + layout.textWidth;
  for (const { color, y, height } of bars) {
    canvas.fillRectangle({ x: left, y, width: tintWidth, height }, color, TINT_OPACITY);
  }
  for (const { color, laneIndex, y, height } of bars) {
    const x = left + laneIndex * laneWidth;
    canvas.fillRectangle({ x, y, width: laneWidth * BAR_WIDTH_FRACTION, height }, color);
  }
}

function drawRows(
  canvas: PageCanvas,
  panel: Panel,
  positionedRows: readonly PositionedRow[],
  layout: PanelLayout,
  textLeft: number,
): void {
  const size = panel.fontSize;
  const textStyle: TextStyle = { font: panel.font, size, color: TEXT_COLOR };
  const markStyle: TextStyle = { ...textStyle, font: layout.boldFont };
  const erratumStyle: TextStyle = { ...textStyle, color: WARNING_COLOR };
  const numberStyle: TextStyle = { font: 'regular', size: 0.9 * size, color: SECONDARY_COLOR };
  const numberRight = textLeft - layout.numberWidth / 3;
  const spaceWidth = canvas.measureText(' ', textStyle);

  for (const { row, top, height } of positionedRows) {
    const baseline = top + height / 2 + BASELINE_OFFSET * size;
    const isNumbered = row.kind === 'numbered';
    if (isNumbered) {
      canvas.drawRightAlignedText(String(row.position?.line), numberRight, baseline, numberStyle);
    }
    const text = row.text.trimStart();
    if (text === '') continue;
    const x = textLeft + (row.text.length - text.length) * spaceWidth;
    if (row.kind === 'erratum') {
      canvas.drawText(text, x, baseline, erratumStyle);
      continue;
    }
    if (panel.highlights.some((range) => isRowInRange(row, range))) {
      drawHighlight(
        canvas,
        { x, width: canvas.measureText(text, textStyle), height: size },
        baseline,
        layout.hasHighlightBorder,
      );
    }
    const markLength = isNumbered ? findTestimonyMarkEnd(text, row.tag) : 0;
    const markRight =
      markLength > 0 ? canvas.drawText(text.slice(0, markLength), x, baseline, markStyle) : x;
    const right = canvas.drawText(text.slice(markLength), markRight, baseline, textStyle);
    if (panel.underlines.some((range) => isRowInRange(row, range))) {
      drawUnderline(canvas, x, right - x, baseline);
    }
  }
}

function drawNote(
  canvas: PageCanvas,
  note: PanelNote,
  layout: PanelLayout,
  x: number,
  top: number,
): void {
  const { noteFontSize: size, noteRowHeight } = layout;
  const style: TextStyle = { font: 'regular', size, color: TEXT_COLOR };
  const headingLeft = x + (note.color ? SWATCH_INDENT * size : 0);
  let baseline = top + size;
  if (note.color) drawSwatch(canvas, note.color, x, baseline, size);

  let labelRight = headingLeft;
  for (const [index, row] of note.labelRows.entries()) {
    if (index > 0) baseline += noteRowHeight;
    labelRight = canvas.drawText(row, headingLeft, baseline, { ...style, font: 'semibold' });
  }
  const citationStyle = { ...style, color: SECONDARY_COLOR };
  if (note.hasCitationRow) {
    baseline += noteRowHeight;
    canvas.drawText(note.citation, headingLeft, baseline, citationStyle);
  } else {
    canvas.drawText(` ${note.citation}`, labelRight, baseline, citationStyle);
  }
  for (const row of note.textRows) {
    baseline += noteRowHeight;
    canvas.drawText(row, x, baseline, style);
  }
}

function drawNotes(
  canvas: PageCanvas,
  { notes }: Panel,
  positionedRows: readonly PositionedRow[],
  layout: PanelLayout,
  body: Rectangle,
): void {
  const isFooter = layout.notePlacement === 'footer';
  function getPreferredTop({ position }: PanelNote): number {
    const positionedRow = positionedRows.find(
      ({ row }) => row.position && compareLinePositions(row.position, position) >= 0,
    );
    if (isFooter || !positionedRow) return body.height;
    return positionedRow.top - body.y + (positionedRow.height - layout.noteRowHeight) / 2;
  }
  const tops = resolveNoteTops(notes, getPreferredTop, body.height).map((top) => body.y + top);
  if (isFooter && tops[0] !== undefined) {
    canvas.fillRectangle({ ...body, y: tops[0], height: RULE_THICKNESS }, RULE_COLOR);
  }
  const x = isFooter ? body.x : body.x + body.width - layout.noteWidth;
  notes.forEach((note, index) =>
    drawNote(canvas, note, layout, x, (tops[index] as number) + (isFooter ? 1.5 : 0)),
  );
}

export function drawPanel(
  canvas: PageCanvas,
  panel: Panel,
  layout: PanelLayout,
  frame: Rectangle,
): void {
  const area = { ...frame, x: frame.x + layout.padding, width: frame.width - 2 * layout.padding };
  const body = { ...area, y: area.y + layout.headerHeight, height: layout.bodyHeight };
  const positionedRows = positionRows(panel, layout, body.y);
  if (layout.isFramed) canvas.drawOutline(frame, RULE_COLOR, RULE_THICKNESS);
  drawHeader(canvas, panel, layout, area);
  drawBars(canvas, panel, positionedRows, layout, body.x);
  drawRows(canvas, panel, positionedRows, layout, body.x + layout.barsWidth + layout.numberWidth);
  drawNotes(canvas, panel, positionedRows, layout, body);
  if (panel.legend) drawLegend(canvas, panel.legend.text, layout, area);
}
