import { escape, sumBy } from 'es-toolkit';
import { compareLinePositions, containsPosition, type LineRange } from '@/data/ranges/lineRange';
import { groupIntoLanes } from '@/data/ranges/groupIntoLanes';
import {
  MONOSPACE_FONT,
  RULE_COLOR,
  SECONDARY_COLOR,
  WARNING_COLOR,
} from '@/features/reports/pdf/htmlDocument';
import {
  renderEmphasis,
  renderLegend,
  renderSwatch,
  renderTestimony,
} from '@/features/reports/pdf/htmlParts';
import type { Panel } from './createPanels';
import type { TranscriptMark } from './markedTranscript';
import type { PanelLayout } from './panelLayouts';
import { resolveNoteTops, type PanelNote } from './panelNotes';
import type { PanelRow } from './panelRows';

// Appended to a colour, as the alpha channel of the tint.
const TINT_ALPHA = '1f';
const MAX_LANE_COUNT_AT_FULL_WIDTH = 3;

// Heights are minimums and nothing is hidden, so a wrong estimate adds a PDF page and loses no text.
export function createPanelCss(layout: PanelLayout): string {
  const isCondensed = layout.panelsPerPdfPage > 1;
  const frameCss = isCondensed
    ? `.panel{padding:3pt 5pt 0;border:.5pt solid ${RULE_COLOR}}
       .body{flex-direction:column}.notes{margin-top:2pt;padding-top:2pt;border-top:.5pt solid ${RULE_COLOR}}`
    : `.panel header{border-bottom:.75pt solid;margin-bottom:6pt;min-height:${layout.headerHeight - 12}pt}
       .notes{width:${layout.noteWidth}pt;margin-left:auto}`;
  return `
.pdf-page{display:flex}
.panel{width:${layout.width}pt;min-height:${layout.height}pt}
.panel header{display:flex;justify-content:space-between;align-items:baseline;
  min-height:${layout.headerHeight - 5}pt;font-size:${isCondensed ? 6.5 : 9}pt;line-height:1.15}
.panel header b{flex:none;margin-left:8pt;font-size:1.2em}
.panel .restriction{padding:0;text-align:center;font-size:${isCondensed ? 6 : 9}pt}
.correction{font-style:italic;color:${WARNING_COLOR}}
.body,.row,.bars{display:flex}
.bars{flex:0 0 ${layout.barsWidth}pt}
.bars i{width:var(--lane);border-left:calc(var(--lane)*.7) solid transparent}
.wrapped{--padding:0}
.number,.text{padding:var(--padding) 0}
.number{flex:0 0 ${layout.numberWidth}pt;padding-right:${layout.numberWidth / 3}pt;text-align:right;
  white-space:nowrap;font-size:max(6pt,.85em);color:${SECONDARY_COLOR}}
.text{width:${layout.textWidth}pt;min-height:var(--row);box-sizing:content-box;white-space:pre-wrap}
.monospace .text{font-family:${MONOSPACE_FONT}}
.notes{font-size:${layout.noteFontSize}pt;line-height:${layout.noteRowHeight}pt}
.note{padding-bottom:${layout.noteSpacing}pt}
.note .secondary{display:inline-block}
${frameCss}`;
}

function renderRow(row: PanelRow, panel: Panel, lanes: TranscriptMark[][]): string {
  const isInRange = (range: LineRange): boolean =>
    row.position !== null && containsPosition(range, row.position);
  const colors = lanes.map((lane) => lane.find(({ range }) => isInRange(range))?.color);
  const barsHtml = colors.map((color) =>
    color ? `<i style="border-color:${escape(color)}"></i>` : '<i></i>',
  );
  const tintColor = colors.findLast(Boolean);
  const tintStyle = tintColor ? ` style="background:${escape(tintColor)}${TINT_ALPHA}"` : '';

  const text = row.text.trimStart();
  const indentation = row.text.slice(0, row.text.length - text.length);
  const textHtml = renderEmphasis(row.isNumbered ? renderTestimony(text) : escape(text), {
    isHighlighted: text !== '' && !row.isErratum && panel.highlights.some(isInRange),
    isUnderlined: !row.isErratum && panel.underlines.some(isInRange),
  });
  return (
    `<div class="row${row.isNumbered ? '' : ' wrapped'}"${tintStyle}><div class="bars">${barsHtml.join('')}</div>` +
    `<div class="number">${row.isNumbered ? row.position?.line : ''}</div>` +
    `<div class="text${row.isErratum ? ' correction' : ''}">${indentation}${textHtml}</div></div>`
  );
}

function renderNote({ color, label, citation, text }: PanelNote, minHeight: number): string {
  return (
    `<div class="note" style="min-height:${minHeight.toFixed(1)}pt">${color ? renderSwatch(color) : ''}` +
    `<b>${escape(label)}</b> <span class="secondary">${escape(citation)}</span>` +
    `<div class="multiline">${escape(text)}</div></div>`
  );
}

/** Returns the space to add around each numbered line, so that the lines spread over the panel. */
function getLineSpacing({ rows, notes, rowHeight }: Panel, layout: PanelLayout): number {
  const notesHeight = layout.notePlacement === 'footer' ? sumBy(notes, (note) => note.height) : 0;
  const spareHeight = layout.bodyHeight - notesHeight - rows.length * rowHeight;
  const lineCount = rows.filter((row) => row.isNumbered).length;
  if (lineCount === 0 || spareHeight <= 0) return 0;
  return Math.min(layout.maxLinePitch - rowHeight, spareHeight / lineCount);
}

function renderNotes(
  { rows, notes, rowHeight }: Panel,
  layout: PanelLayout,
  lineSpacing: number,
): string {
  if (notes.length === 0) return '';
  if (layout.notePlacement === 'footer') {
    return `<div class="notes">${notes.map((note) => renderNote(note, 0)).join('')}</div>`;
  }
  const getPreferredTop = (note: PanelNote): number => {
    const rowsAbove = rows.filter(
      ({ position }) => position && compareLinePositions(position, note.position) < 0,
    );
    const lineCount = rowsAbove.filter((row) => row.isNumbered).length;
    return rowsAbove.length * rowHeight + (lineCount + 0.5) * lineSpacing + 1;
  };
  const tops = resolveNoteTops(notes, getPreferredTop, layout.bodyHeight);
  const notesHtml = notes.map((note, index) =>
    renderNote(note, Math.max(0, (tops[index + 1] ?? 0) - (tops[index] ?? 0))),
  );
  return `<div class="notes" style="padding-top:${tops[0]?.toFixed(1)}pt">${notesHtml.join('')}</div>`;
}

export function renderPanel(panel: Panel, layout: PanelLayout): string {
  const lanes = groupIntoLanes(panel.marks.filter(({ color }) => color !== null));
  const laneWidth = layout.barsWidth / Math.max(lanes.length, MAX_LANE_COUNT_AT_FULL_WIDTH);
  const lineSpacing = getLineSpacing(panel, layout);
  const style =
    `font-size:${panel.fontSize}pt;line-height:var(--row);--row:${panel.rowHeight}pt;` +
    `--padding:${(lineSpacing / 2).toFixed(2)}pt;--lane:${laneWidth.toFixed(2)}pt`;
  return (
    `<section class="panel"><header><span class="secondary">${escape(panel.title)}</span>` +
    `<b>${escape(panel.heading)}</b></header><div class="body"><div class="${panel.font}" style="${style}">` +
    panel.rows.map((row) => renderRow(row, panel, lanes)).join('') +
    `</div>${renderNotes(panel, layout, lineSpacing)}</div>` +
    `${renderLegend(panel.legend)}</section>`
  );
}
