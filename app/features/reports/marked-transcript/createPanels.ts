import { chunk } from 'es-toolkit';
import type { PageLegend } from '@/data/core/transcriptText';
import { compareLineRanges, createLineRange, type LineRange } from '@/data/ranges/lineRange';
import { createRangeIndex } from '@/data/ranges/rangeAlgebra';
import type { EmbeddedFonts } from '@/features/reports/pdf/PageCanvas';
import { formatErratum } from '@/features/testimony/errata';
import type { QuotedPage } from '@/features/testimony/quotations';
import { t } from '@/i18n';
import type { FontName } from '@/platform/printer';
import {
  splitUnnumberedText,
  type MarkedTranscript,
  type TranscriptMark,
} from './markedTranscript';
import type { PanelLayout } from './panelLayouts';
import { createNotes, partitionNotes, type PanelNote } from './panelNotes';
import {
  chooseFontSize,
  countRowsThatFit,
  fitRows,
  wrapRows,
  type FittedRows,
  type PanelRow,
} from './panelRows';

/** One transcript page, whole. Unnumbered text and notes that overflow have panels of their own. */
export interface Panel extends FittedRows {
  title: string;
  heading: string;
  legend: PageLegend | null;
  font: FontName;
  marks: TranscriptMark[];
  notes: PanelNote[];
  highlights: LineRange[];
  underlines: LineRange[];
}

export interface PanelFactory {
  /** The panel of a numbered page, followed by those of any notes that it has no room for. */
  createPagePanels(page: QuotedPage): Panel[];
  createUnnumberedPanel(text: string, legend: PageLegend | null): Panel;
  /** As createPagePanels, between the panels of the page's `textBefore` and `textAfter`. */
  createAllPanels(page: QuotedPage): Panel[];
}

// The font size is chosen from this many evenly spaced pages, since measuring every line is slow.
const SAMPLED_PAGE_COUNT = 20;

function formatNote({ label, citation, text }: PanelNote): string {
  return `${label} ${citation}\n${text}`.trimEnd();
}

function listPageRows({ lines }: QuotedPage, layout: PanelLayout): PanelRow[] {
  const rows: PanelRow[] = [];
  const footerRows: PanelRow[] = [];
  for (const line of lines) {
    rows.push({ text: line.text, position: line, kind: 'numbered', tag: line.tag });
    for (const erratum of line.errata) {
      const text = formatErratum(erratum);
      if (layout.errataPlacement === 'line') rows.push({ text, position: line, kind: 'erratum' });
      else footerRows.push({ text, position: null, kind: 'erratum' });
    }
  }
  return [...rows, ...footerRows];
}

export function createPanelFactory(
  transcript: MarkedTranscript,
  layout: PanelLayout,
  fonts: EmbeddedFonts,
): PanelFactory {
  const { title, pages } = transcript;
  const { measureText } = fonts[layout.font];
  const pageStep = Math.ceil(pages.length / SAMPLED_PAGE_COUNT);
  const sampleTexts = pages
    .filter((_, pageIndex) => pageIndex % pageStep === 0)
    .flatMap((page) => page.lines.map((line) => line.text));
  const fontSize = chooseFontSize(sampleTexts, measureText, layout);
  const findMarks = createRangeIndex(transcript.marks);
  const findHighlights = createRangeIndex(transcript.highlights.map((range) => ({ range })));
  const findUnderlines = createRangeIndex(transcript.underlines.map((range) => ({ range })));
  // Footer notes keep at least the height of the notice that more notes follow.
  const noticeHeight =
    layout.notePlacement === 'footer' ? layout.noteRowHeight + layout.noteSpacing : 0;
  const textArea = { width: layout.textWidth, height: layout.bodyHeight - noticeHeight };

  function createPanel(
    heading: string,
    legend: PageLegend | null,
    lines: readonly PanelRow[],
    font = layout.font,
  ): Panel {
    const fittedRows = fitRows(lines, fonts[font].measureText, fontSize, textArea);
    const emptyLists = { marks: [], notes: [], highlights: [], underlines: [] };
    return { ...fittedRows, ...emptyLists, title, heading, legend, font };
  }

  function createUnnumberedPanel(text: string, legend: PageLegend | null): Panel {
    const heading = t('reports.document.unnumberedPage');
    return createPanel(heading, legend, [{ text, position: null, kind: 'unnumbered' }]);
  }

  function createNotePanels({ page, legend }: QuotedPage, notes: readonly PanelNote[]): Panel[] {
    if (notes.length === 0) return [];
    const heading = t('reports.document.notesTo', { page });
    const rows = wrapRows(
      [{ text: notes.map(formatNote).join('\n\n'), position: null, kind: 'unnumbered' }],
      fonts.regular.measureText,
      textArea.width / fontSize,
    );
    return chunk(rows, countRowsThatFit(textArea.height, fontSize)).map((panelRows, index) =>
      createPanel(
        index === 0 ? heading : t('reports.document.continued', { text: heading }),
        legend,
        panelRows,
        'regular',
      ),
    );
  }

  function createPagePanels(page: QuotedPage): Panel[] {
    const heading = t('reports.document.transcriptPage', { page: page.page });
    const panel = createPanel(heading, page.legend, listPageRows(page, layout));
    const [firstLine, lastLine] = [page.lines[0], page.lines.at(-1)];
    if (!firstLine || !lastLine) return [panel];
    const range = createLineRange(firstLine, lastLine);
    const marks = findMarks(range).sort((first, second) =>
      compareLineRanges(first.range, second.range),
    );
    const rowsHeight = layout.notePlacement === 'footer' ? panel.rows.length * panel.rowHeight : 0;
    const { fittingNotes, overflowingNotes } = partitionNotes(
      createNotes(marks, range.start, layout, fonts),
      layout.bodyHeight - rowsHeight,
      range.end,
      layout,
      fonts,
    );
    const markedPanel: Panel = {
      ...panel,
      marks,
      notes: fittingNotes,
      highlights: findHighlights(range).map((highlight) => highlight.range),
      underlines: findUnderlines(range).map((underline) => underline.range),
    };
    return [markedPanel, ...createNotePanels(page, overflowingNotes)];
  }

  function createAllPanels(page: QuotedPage): Panel[] {
    const createSheetPanels = (text: string | null): Panel[] =>
      splitUnnumberedText(text).map((sheet) => createUnnumberedPanel(sheet, page.legend));
    return [
      ...createSheetPanels(page.textBefore),
      ...createPagePanels(page),
      ...createSheetPanels(page.textAfter),
    ];
  }

  return { createPagePanels, createUnnumberedPanel, createAllPanels };
}
