import { chunk } from 'es-toolkit';
import { compareLineRanges, type LineRange } from '@/data/ranges/lineRange';
import type { YieldPoint } from '@/data/core/progress';
import type { PageLegend } from '@/data/core/transcriptText';
import { t } from '@/i18n';
import { createRangeIndex } from '@/data/ranges/createRangeIndex';
import type { FontKind } from '@/features/reports/pdf/textMetrics';
import { formatErratum } from '@/features/testimony/errata';
import type { QuotedPage } from '@/features/testimony/quotations';
import type { MarkedTranscript, TranscriptMark } from './markedTranscript';
import type { PanelLayout } from './panelLayouts';
import { createNotes, partitionNotes, type PanelNote } from './panelNotes';
import { chooseFontSize, createRows, type PanelRow } from './panelRows';

/** A transcript page, or as much of one as fits. Whatever does not fit gets further panels. */
export interface Panel {
  title: string;
  heading: string;
  legend: PageLegend | null;
  font: FontKind;
  fontSize: number;
  rowHeight: number;
  rows: PanelRow[];
  marks: TranscriptMark[];
  notes: PanelNote[];
  highlights: LineRange[];
  underlines: LineRange[];
}

// In points: the least by which a row is taller than its font size.
const MIN_LEADING = 0.25;

// Quarters are exact in floating point, so dividing the height by the result gives a row count.
const floorToQuarter = (value: number): number => Math.floor(value * 4) / 4;

function getRowRange(rows: readonly PanelRow[]): LineRange | null {
  const start = rows[0]?.position;
  const end = rows.at(-1)?.position;
  return start && end ? { start, end } : null;
}

function formatNote({ label, citation, text }: PanelNote): string {
  return `${label} ${citation}\n${text}`.trimEnd();
}

export async function createPanels(
  transcript: MarkedTranscript,
  layout: PanelLayout,
  yieldIfDue: YieldPoint,
): Promise<Panel[]> {
  const { title, pages } = transcript;
  await yieldIfDue();
  const fontSize = chooseFontSize(pages, layout);
  await yieldIfDue();
  const findMarks = createRangeIndex(transcript.marks);
  const findHighlights = createRangeIndex(transcript.highlights.map((range) => ({ range })));
  const findUnderlines = createRangeIndex(transcript.underlines.map((range) => ({ range })));
  // Reserves the height of the note that refers the reader to overflowing notes.
  const maxRowsHeight = layout.bodyHeight - layout.noteRowHeight - layout.noteSpacing;

  function splitRows(heading: string, rows: readonly PanelRow[], font = layout.font): Panel[] {
    const tightRowHeight = floorToQuarter(maxRowsHeight / rows.length);
    const rowHeight =
      tightRowHeight < layout.minRowHeight
        ? layout.rowHeight
        : Math.min(layout.rowHeight, tightRowHeight);
    return chunk(rows, Math.floor(maxRowsHeight / rowHeight)).map((panelRows, index) => ({
      title,
      legend: null,
      heading: index === 0 ? heading : t('reports.document.continued', { text: heading }),
      font,
      fontSize: Math.min(fontSize, rowHeight - MIN_LEADING),
      rowHeight,
      rows: panelRows,
      marks: [],
      notes: [],
      highlights: [],
      underlines: [],
    }));
  }

  function createTextPanels(heading: string, text: string | null, font = layout.font): Panel[] {
    return text
      ? splitRows(heading, createRows(text, null, { ...layout, font }, fontSize), font)
      : [];
  }

  function createNumberedPanels({ page, lines }: QuotedPage): Panel[] {
    const rows = lines.flatMap(({ line, text, errata }) => [
      ...createRows(text, { page, line }, layout, fontSize),
      ...errata
        .flatMap((erratum) => createRows(formatErratum(erratum), { page, line }, layout, fontSize))
        .map((row) => ({ ...row, isNumbered: false, isErratum: true })),
    ]);
    return splitRows(t('reports.document.transcriptPage', { page }), rows).flatMap((panel) => {
      const range = getRowRange(panel.rows);
      if (!range) return panel;
      const marks = findMarks(range).sort((first, second) =>
        compareLineRanges(first.range, second.range),
      );
      const rowsHeight =
        layout.notePlacement === 'footer' ? panel.rows.length * panel.rowHeight : 0;
      const { fittingNotes, overflowingNotes } = partitionNotes(
        createNotes(marks, range.start, layout),
        layout.bodyHeight - rowsHeight,
        range.end,
        layout,
      );
      const markedPanel: Panel = {
        ...panel,
        marks,
        notes: fittingNotes,
        highlights: findHighlights(range).map((highlight) => highlight.range),
        underlines: findUnderlines(range).map((underline) => underline.range),
      };
      const overflowText = overflowingNotes.map(formatNote).join('\n\n');
      const notesHeading = t('reports.document.notesTo', { page });
      return [markedPanel, ...createTextPanels(notesHeading, overflowText, 'sans')];
    });
  }

  const unnumberedHeading = t('reports.document.unnumberedPage');
  const panels: Panel[] = [];
  for (const page of pages) {
    const pagePanels = [
      ...createTextPanels(unnumberedHeading, page.textBefore),
      ...createNumberedPanels(page),
      ...createTextPanels(unnumberedHeading, page.textAfter),
    ];
    panels.push(...pagePanels.map((panel) => ({ ...panel, legend: page.legend })));
    await yieldIfDue();
  }
  return panels;
}
