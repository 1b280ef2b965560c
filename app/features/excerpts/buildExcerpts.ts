import { groupBy, sumBy } from 'es-toolkit';
import { collapseWhitespace, compareNames } from '@/data/core/names';
import { createYieldPoint, type ProgressOptions } from '@/data/core/progress';
import type { SqlReader } from '@/data/database/Database';
import type { LineRange } from '@/data/ranges/lineRange';
import { mergeOverlaps } from '@/data/ranges/rangeAlgebra';
import { getNumbering, getPages } from '@/data/repositories/transcriptTextRepository';
import type { Transcript } from '@/data/core/entities';
import { formatTranscriptHeading, loadReportScope } from '@/features/reports/loadReportScope';
import { createPanelFactory } from '@/features/reports/marked-transcript/createPanels';
import { drawPanel } from '@/features/reports/marked-transcript/drawPanel';
import type { MarkedTranscript } from '@/features/reports/marked-transcript/markedTranscript';
import { FILING_FRAME, FILING_LAYOUT } from '@/features/reports/marked-transcript/panelLayouts';
import type { DrawnPdf } from '@/features/reports/pdf/DrawnPdf';
import { TEXT_COLOR } from '@/features/reports/pdf/htmlDocument';
import type { TextStyle } from '@/features/reports/pdf/EmbeddedFont';
import { assertPageCountWithinLimit } from '@/features/reports/pdf/printPdf';
import { wrapText } from '@/features/reports/pdf/textMetrics';
import type { ReportDocument } from '@/features/reports/reportDocument';
import { loadQuotedPages, type QuotedPage } from '@/features/testimony/quotations';
import { loadQuoter, redactText, type OutputContext } from '@/features/testimony/quoteLines';
import { createPageRange } from '@/features/testimony/TestimonyStatus';
import { formatDeponentAndVolume } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import {
  groupCitationsByWitness,
  listExcerptPages,
  type ExcerptCitation,
  type ExcerptParts,
} from './excerptSources';
import { getSheetPage, listSheets, type PaperSheet } from './sheets';

/** It has no field for a code, a note or a party, so none can reach the file. */
export interface ExcerptsRequest {
  type: 'excerpts';
  caseId: string;
  citations: readonly ExcerptCitation[];
  /** The number of uncited pages on each side of a cited page. */
  contextPageCount: number;
  isHighlighted: boolean;
  /** A transcript without an entry has only its cited pages. */
  partsByTranscriptId: Record<string, ExcerptParts>;
}

interface Excerpt extends MarkedTranscript {
  slipSheetText: string;
  sheets: { sheet: PaperSheet; page: QuotedPage; bookmark: string }[];
}

const NO_PARTS: ExcerptParts = { slipSheetText: '', captionSheetIds: [], certificateSheetIds: [] };
const SLIP_SHEET_STYLE: TextStyle = { font: 'semibold', size: 48, color: TEXT_COLOR };
const SLIP_SHEET_ROW_HEIGHT = 58;

async function loadTranscriptExcerpt(
  sql: SqlReader,
  transcript: Transcript,
  ranges: readonly LineRange[],
  { contextPageCount, isHighlighted, partsByTranscriptId }: ExcerptsRequest,
): Promise<Excerpt> {
  const { slipSheetText, captionSheetIds, certificateSheetIds } =
    partsByTranscriptId[transcript.id] ?? NO_PARTS;
  const numbering = await getNumbering(sql, transcript.id);
  const sheetIds = new Set([
    ...captionSheetIds,
    ...listExcerptPages(numbering, ranges, contextPageCount).map(String),
    ...certificateSheetIds,
  ]);
  const pages = await loadQuotedPages(sql, transcript.id, new Set([...sheetIds].map(getSheetPage)));

  const { status, redactComment } = await loadQuoter(sql, transcript.id);

  // loadQuotedPages withholds all of a page's unnumbered text at once, so a word index that repeats
  // restricted words would also remove the certificate. Each sheet is therefore redacted separately.
  async function loadSheets(page: QuotedPage): Promise<PaperSheet[]> {
    if (!page.textBefore && !page.textAfter) return listSheets(page);
    const [storedPage] = await getPages(sql, transcript.id, page.page, page.page);
    return listSheets({ ...page, ...storedPage, lines: page.lines }).map((sheet) =>
      status.legend
        ? { ...sheet, text: redactComment(sheet.text, createPageRange(page.page)) }
        : sheet,
    );
  }

  function formatBookmark({ id, page, isNumbered }: PaperSheet): string {
    const names = [formatDeponentAndVolume(transcript)];
    if (isNumbered) names.push(t('excerpts.page', { page }));
    if (captionSheetIds.includes(id)) names.push(t('excerpts.caption'));
    else if (certificateSheetIds.includes(id)) names.push(t('excerpts.certificate'));
    return names.join(' – ');
  }

  const sheets: Excerpt['sheets'] = [];
  for (const page of pages) {
    for (const sheet of await loadSheets(page)) {
      if (sheetIds.has(sheet.id)) sheets.push({ sheet, page, bookmark: formatBookmark(sheet) });
    }
  }
  return {
    title: formatTranscriptHeading(transcript),
    pages,
    marks: [],
    highlights: isHighlighted ? mergeOverlaps(ranges) : [],
    underlines: [],
    slipSheetText: redactText(sql, collapseWhitespace(slipSheetText)),
    sheets,
  };
}

async function drawSlipSheet(pdf: DrawnPdf, text: string): Promise<void> {
  const { x, y, width, height } = FILING_FRAME;
  const { font, size } = SLIP_SHEET_STYLE;
  const rows = wrapText(text, pdf.fonts[font].measureText, width / size);
  const canvas = pdf.createCanvas();
  rows.forEach((row, index) => {
    const baseline = y + height / 2 + (index - (rows.length - 1) / 2) * SLIP_SHEET_ROW_HEIGHT;
    canvas.drawCenteredText(row, x + width / 2, baseline, SLIP_SHEET_STYLE);
  });
  await pdf.addPage(canvas, text);
}

async function drawExcerpts(
  pdf: DrawnPdf,
  excerpts: readonly Excerpt[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  const sheetCount = sumBy(excerpts, ({ sheets }) => sheets.length);
  let drawnSheetCount = 0;
  for (const [index, excerpt] of excerpts.entries()) {
    // The volumes of one exhibit share a slip sheet.
    if (
      excerpt.slipSheetText !== '' &&
      excerpt.slipSheetText !== excerpts[index - 1]?.slipSheetText
    ) {
      await drawSlipSheet(pdf, excerpt.slipSheetText);
    }
    const factory = createPanelFactory(excerpt, FILING_LAYOUT, pdf.fonts);
    for (const { sheet, page, bookmark } of excerpt.sheets) {
      const panels = sheet.isNumbered
        ? factory.createPagePanels(page)
        : [factory.createUnnumberedPanel(sheet.text, page.legend)];
      for (const panel of panels) {
        const canvas = pdf.createCanvas();
        drawPanel(canvas, panel, FILING_LAYOUT, FILING_FRAME);
        await pdf.addPage(canvas, bookmark);
      }
      drawnSheetCount += 1;
      onProgress(drawnSheetCount / sheetCount);
    }
  }
}

/** Returns null if no citation is to a transcript of the case. */
export async function buildExcerpts(
  { database }: OutputContext,
  request: ExcerptsRequest,
  { signal, onProgress }: ProgressOptions,
): Promise<ReportDocument | null> {
  const { details: caseDetails, transcripts } = await loadReportScope(database, {
    caseId: request.caseId,
    type: 'excerpts',
    audience: 'court',
    scope: { kind: 'case' },
  });
  const citationsByTranscriptId = groupBy(request.citations, ({ transcriptId }) => transcriptId);
  const sources = transcripts.flatMap((transcript) => {
    const citations = citationsByTranscriptId[transcript.id];
    return citations ? { transcript, citations } : [];
  });
  const witnesses = groupCitationsByWitness(sources);
  if (!witnesses[0]) return null;

  const yieldIfDue = createYieldPoint(signal);
  const excerpts: Excerpt[] = [];
  for (const { transcript, citations } of sortForFiling(sources, request)) {
    const ranges = citations.map(({ range }) => range);
    excerpts.push(await loadTranscriptExcerpt(database, transcript, ranges, request));
    assertPageCountWithinLimit(sumBy(excerpts, ({ sheets }) => sheets.length));
    onProgress?.(excerpts.length / sources.length);
    await yieldIfDue();
  }
  const subject =
    witnesses.length === 1
      ? witnesses[0].name
      : t('trial.export.witnessCount', { count: witnesses.length });
  return {
    details: { ...caseDetails, subject },
    content: {
      format: 'pdf',
      // A second page number beside the reporter's could be cited by mistake.
      hasFooter: false,
      drawPages: (pdf, onDrawProgress) => drawExcerpts(pdf, excerpts, onDrawProgress),
    },
  };
}

/**
 * Orders transcripts by slip sheet (`Exhibit Z` before `Exhibit AA`, 9 before 10), then by witness.
 * Those without one come first, so that they do not appear to be part of an exhibit.
 */
function sortForFiling<Source extends { transcript: Transcript }>(
  sources: readonly Source[],
  { partsByTranscriptId }: ExcerptsRequest,
): Source[] {
  const getText = ({ transcript }: Source): string =>
    collapseWhitespace(partsByTranscriptId[transcript.id]?.slipSheetText ?? '');
  const getName = ({ transcript }: Source): string =>
    transcript.witnessId === null ? '' : transcript.deponent;
  // `B-1` belongs between `B` and `C`.
  const getStemLength = (source: Source): number =>
    getText(source).replace(/[-–.(]\w+\)?$/, '').length;
  return [...sources].sort(
    (first, second) =>
      getStemLength(first) - getStemLength(second) ||
      compareNames(getText(first), getText(second)) ||
      compareNames(getName(first), getName(second)),
  );
}
