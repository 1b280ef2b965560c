import { difference, sumBy } from 'es-toolkit';
import { compareLinePositions, formatCitation, type LinePosition } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import type { EmbeddedFonts } from '@/features/reports/pdf/PageCanvas';
import { wrapText } from '@/features/reports/pdf/textMetrics';
import type { TranscriptMark } from './markedTranscript';
import type { PanelLayout } from './panelLayouts';

interface NoteContent {
  /** The line beside which it belongs. */
  position: LinePosition;
  color: string | null;
  label: string;
  citation: string;
  text: string;
}

/** What is printed about a mark on one panel. */
export interface PanelNote extends NoteContent {
  labelRows: string[];
  /** True if the citation does not fit after the label's last row. */
  hasCitationRow: boolean;
  textRows: string[];
  /** In points. */
  height: number;
}

/** In ems: the indentation of a heading that has a swatch. */
export const SWATCH_INDENT = 1.1;

function measureNote(note: NoteContent, layout: PanelLayout, fonts: EmbeddedFonts): PanelNote {
  const { regular, semibold } = fonts;
  const width = layout.noteWidth / layout.noteFontSize;
  const headingWidth = width - (note.color ? SWATCH_INDENT : 0);
  const labelRows = wrapText(note.label, semibold.measureText, headingWidth);
  const hasCitationRow =
    semibold.measureText(labelRows.at(-1) ?? '') + regular.measureText(` ${note.citation}`) >
    headingWidth;
  const textRows = note.text === '' ? [] : wrapText(note.text, regular.measureText, width);
  const rowCount = labelRows.length + Number(hasCitationRow) + textRows.length;
  const height = rowCount * layout.noteRowHeight + layout.noteSpacing;
  return { ...note, labelRows, hasCitationRow, textRows, height };
}

/** Repeats the label of a colored mark that starts before `firstPosition`, so no page relies on color. */
export function createNotes(
  marks: readonly TranscriptMark[],
  firstPosition: LinePosition,
  layout: PanelLayout,
  fonts: EmbeddedFonts,
): PanelNote[] {
  return marks.flatMap(({ range, color, label, paragraphs }) => {
    const citation = formatCitation(range);
    if (compareLinePositions(range.start, firstPosition) >= 0) {
      const text = paragraphs.join('\n');
      return measureNote({ position: range.start, color, label, citation, text }, layout, fonts);
    }
    if (color === null) return [];
    const continuedCitation = t('reports.document.continued', { text: citation });
    return measureNote(
      { position: firstPosition, color, label, citation: continuedCitation, text: '' },
      layout,
      fonts,
    );
  });
}

/** Keeps the notes that fit in `maxHeight`, followed by a notice that more notes follow. */
export function partitionNotes(
  notes: readonly PanelNote[],
  maxHeight: number,
  lastPosition: LinePosition,
  layout: PanelLayout,
  fonts: EmbeddedFonts,
): { fittingNotes: PanelNote[]; overflowingNotes: PanelNote[] } {
  if (sumBy(notes, (note) => note.height) <= maxHeight) {
    return { fittingNotes: [...notes], overflowingNotes: [] };
  }
  const label = t('reports.document.notesFollow');
  const overflowNotice = measureNote(
    { position: lastPosition, color: null, label, citation: '', text: '' },
    layout,
    fonts,
  );
  let remainingHeight = maxHeight - overflowNotice.height;
  const reserveHeight = (height: number): boolean => {
    if (height > remainingHeight) return false;
    remainingHeight -= height;
    return true;
  };
  // Headings get space first, because they name the bars.
  const fittingNotes = notes
    .map((note) => ({ note, heading: measureNote({ ...note, text: '' }, layout, fonts) }))
    .filter(({ heading }) => reserveHeight(heading.height))
    .map(({ note, heading }) => (reserveHeight(note.height - heading.height) ? note : heading));
  return {
    fittingNotes: [...fittingNotes, overflowNotice],
    overflowingNotes: difference(notes, fittingNotes),
  };
}

/** Moves each note as little as possible from its preferred top, without overlap or overflow. */
export function resolveNoteTops(
  notes: readonly PanelNote[],
  getPreferredTop: (note: PanelNote) => number,
  maxHeight: number,
): number[] {
  let remainingHeight = sumBy(notes, (note) => note.height);
  let previousBottom = 0;
  return notes.map((note) => {
    const top = Math.max(
      previousBottom,
      Math.min(getPreferredTop(note), maxHeight - remainingHeight),
    );
    remainingHeight -= note.height;
    previousBottom = top + note.height;
    return top;
  });
}
