import { difference, sumBy } from 'es-toolkit';
import { compareLinePositions, formatCitation, type LinePosition } from '@/data/ranges/lineRange';
import { t } from '@/i18n';
import { wrapText } from '@/features/reports/pdf/textMetrics';
import type { TranscriptMark } from './markedTranscript';
import type { PanelLayout } from './panelLayouts';

/** What is printed about a mark on one panel. */
export interface PanelNote {
  /** The line beside which it belongs. */
  position: LinePosition;
  color: string | null;
  label: string;
  citation: string;
  text: string;
  /** Estimated, in points. */
  height: number;
}

// Allows for the swatch and the bold label.
const HEADING_WIDTH_FRACTION = 0.85;

function measureNote(note: Omit<PanelNote, 'height'>, layout: PanelLayout): PanelNote {
  const width = layout.noteWidth / layout.noteFontSize;
  const heading = `${note.label} ${note.citation}`;
  const rowCount =
    wrapText(heading, 'sans', width * HEADING_WIDTH_FRACTION).length +
    (note.text === '' ? 0 : wrapText(note.text, 'sans', width).length);
  return { ...note, height: rowCount * layout.noteRowHeight + layout.noteSpacing };
}

/** A bar that began on an earlier page is named again, so that no page relies on colour. */
export function createNotes(
  marks: readonly TranscriptMark[],
  firstPosition: LinePosition,
  layout: PanelLayout,
): PanelNote[] {
  return marks.flatMap(({ range, color, label, paragraphs }) => {
    const citation = formatCitation(range);
    if (compareLinePositions(range.start, firstPosition) >= 0) {
      const text = paragraphs.join('\n');
      return measureNote({ position: range.start, color, label, citation, text }, layout);
    }
    if (color === null) return [];
    const continuedCitation = t('reports.document.continued', { text: citation });
    return measureNote(
      { position: firstPosition, color, label, citation: continuedCitation, text: '' },
      layout,
    );
  });
}

/** Keeps the notes that fit in `maxHeight`, followed by a notice that more notes follow. */
export function partitionNotes(
  notes: readonly PanelNote[],
  maxHeight: number,
  lastPosition: LinePosition,
  layout: PanelLayout,
): { fittingNotes: PanelNote[]; overflowingNotes: PanelNote[] } {
  if (sumBy(notes, (note) => note.height) <= maxHeight) {
    return { fittingNotes: [...notes], overflowingNotes: [] };
  }
  const label = t('reports.document.notesFollow');
  const overflowNotice = measureNote(
    { position: lastPosition, color: null, label, citation: '', text: '' },
    layout,
  );
  let remainingHeight = maxHeight - overflowNotice.height;
  const reserveHeight = (height: number): boolean => {
    if (height > remainingHeight) return false;
    remainingHeight -= height;
    return true;
  };
  // Headings get space first, because they name the bars.
  const fittingNotes = notes
    .map((note) => ({ note, heading: measureNote({ ...note, text: '' }, layout) }))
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
