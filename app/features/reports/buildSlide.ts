import { compact, escape, sumBy } from 'es-toolkit';
import { UserFacingError } from '@/data/core/errors';
import type { SqlReader } from '@/data/database/Database';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { formatBriefCitation } from '@/features/citations/formatBriefCitation';
import type { Passage } from '@/features/outlines/outlineActions';
import { formatErratum } from '@/features/testimony/errata';
import {
  formatParagraph,
  loadQuotation,
  splitIntoParagraphs,
  type Paragraph,
  type Quotation,
} from '@/features/testimony/quotations';
import type { OutputContext } from '@/features/testimony/quoteLines';
import { formatTranscriptTitle } from '@/features/transcripts/transcriptLabels';
import { t } from '@/i18n';
import type { PageSetup } from '@/platform/printer';
import { loadReportScope } from './loadReportScope';
import { getContentHeight, getContentWidth, SERIF_FONT } from './pdf/htmlDocument';
import { renderErrata, renderLegend } from './pdf/htmlParts';
import { estimateTextHeight, wrapText } from './pdf/textMetrics';
import type { ReportDocument } from './reportDocument';

export interface SlideRequest extends Passage {
  type: 'slide';
  /** Shown beside the first, such as the answer at trial beside the deposition. */
  secondPassage?: Passage;
}

/** The text that a slide or the Show screen displays for one passage. */
export interface ShownPassage {
  title: string;
  citation: string;
  quotation: Quotation;
}

// 16:9, the size of a widescreen slide in PowerPoint and Keynote.
const SLIDE_PAGE: PageSetup = {
  width: 960,
  height: 540,
  margins: { top: 36, right: 54, bottom: 62, left: 54 },
};
// These three are in points. Type below MIN_FONT_SIZE cannot be read across a courtroom.
const COLUMN_GAP = 40;
const MIN_FONT_SIZE = 13;
const MAX_FONT_SIZE = 38;
// These four are in ems.
const LINE_HEIGHT = 1.25;
const PARAGRAPH_SPACING = 0.45;
const MARK_WIDTH = 1.7;
const ERRATUM_SIZE = 0.8;
const LABEL_FONT_SIZES = { title: 19, legend: 11, citation: 15 };
// In points: the borders and paddings of a passage, and a margin for rounding.
const PASSAGE_SPACING = 48;
// A range over more pages cannot fit, so it is refused before its lines are loaded.
const MAX_PAGE_SPAN = 10;
const MAX_LETTER_MARK_LENGTH = 'Q.'.length;

const CSS = `
.slide{display:flex}
.passage+.passage{margin-left:${COLUMN_GAP}pt}
.passage{flex:1 1 0;display:flex;flex-direction:column;min-height:${getContentHeight(SLIDE_PAGE) - 8}pt}
h1{font:bold ${LABEL_FONT_SIZES.title}pt/1.2 ${SERIF_FONT};padding-bottom:9pt;border-bottom:2pt solid}
.testimony{margin:auto 0;padding:8pt 0;line-height:${LINE_HEIGHT}}
.testimony p{display:flex}
.testimony p+p{margin-top:${PARAGRAPH_SPACING}em}
.testimony b{flex:0 0 ${MARK_WIDTH}em}
.testimony .erratum{padding:0 0 0 ${MARK_WIDTH / ERRATUM_SIZE}em;font-size:${ERRATUM_SIZE}em}
footer .restriction{font-size:${LABEL_FONT_SIZES.legend}pt}
footer{font:bold ${LABEL_FONT_SIZES.citation}pt/1.2 ${SERIF_FONT};padding-top:9pt;border-top:.75pt solid;text-align:right}`;

/** Only `Q.` and `A.` fit in the margin. A speaker's name stays at the start of the text. */
function keepLetterMark(paragraph: Paragraph): Paragraph {
  return paragraph.mark.length <= MAX_LETTER_MARK_LENGTH
    ? paragraph
    : { mark: '', text: formatParagraph(paragraph) };
}

function measureTestimonyHeight(
  paragraphs: readonly Paragraph[],
  fontSize: number,
  columnWidth: number,
): number {
  const width = columnWidth / fontSize - MARK_WIDTH;
  const rowCount = sumBy(paragraphs, ({ text }) => wrapText(text, 'sans', width).length);
  const height = rowCount * LINE_HEIGHT + (paragraphs.length - 1) * PARAGRAPH_SPACING;
  return height * fontSize;
}

/** Returns the largest size at which the testimony fits between its labels, or null if none does. */
function chooseFontSize(
  { title, citation, quotation }: ShownPassage,
  columnWidth: number,
): number | null {
  const paragraphs = [
    ...splitIntoParagraphs(quotation).map(keepLetterMark),
    ...quotation.errata.map((erratum) => ({ mark: '', text: formatErratum(erratum) })),
  ];
  const labelHeight =
    estimateTextHeight(title, LABEL_FONT_SIZES.title, columnWidth) +
    estimateTextHeight(quotation.legend?.text ?? '', LABEL_FONT_SIZES.legend, columnWidth) +
    estimateTextHeight(citation, LABEL_FONT_SIZES.citation, columnWidth);
  const maxHeight = getContentHeight(SLIDE_PAGE) - PASSAGE_SPACING - labelHeight;
  let fittingSize: number | null = null;
  for (
    let size = MIN_FONT_SIZE;
    size <= MAX_FONT_SIZE && measureTestimonyHeight(paragraphs, size, columnWidth) <= maxHeight;
    size += 1
  ) {
    fittingSize = size;
  }
  return fittingSize;
}

function createTooLongError(range: LineRange): UserFacingError {
  const citation = formatCitation(range);
  return new UserFacingError(
    `Range too long for one slide: ${citation}`,
    t('reports.errors.slideTooLong', { citation }),
  );
}

export async function loadShownPassages(
  sql: SqlReader,
  passages: readonly Passage[],
): Promise<ShownPassage[]> {
  const shownPassages: ShownPassage[] = [];
  for (const { transcriptId, range } of passages) {
    const transcript = await getTranscript(sql, transcriptId);
    shownPassages.push({
      title: formatTranscriptTitle(transcript),
      citation: formatBriefCitation(transcript, range),
      quotation: await loadQuotation(sql, transcriptId, range),
    });
  }
  return shownPassages;
}

function renderPassage({ title, citation, quotation }: ShownPassage, fontSize: number): string {
  const paragraphsHtml = splitIntoParagraphs(quotation)
    .map(keepLetterMark)
    .map(({ mark, text }) => `<p><b>${escape(mark)}</b><span>${escape(text)}</span></p>`);
  return (
    `<div class="passage"><h1>${escape(title)}</h1>` +
    `<div class="testimony" style="font-size:${fontSize}pt">${paragraphsHtml.join('')}` +
    `${renderErrata(quotation.errata)}</div>` +
    `<footer>${renderLegend(quotation.legend)}${escape(citation)}</footer></div>`
  );
}

/** Builds one page with one or two passages in the largest type that fits both, and their citations. */
export async function buildSlide(
  { database }: OutputContext,
  request: SlideRequest,
): Promise<ReportDocument | null> {
  const passages = compact([request, request.secondPassage]);
  const longPassage = passages.find(
    ({ range }) => range.end.page - range.start.page > MAX_PAGE_SPAN,
  );
  if (longPassage) throw createTooLongError(longPassage.range);
  const shownPassages = await loadShownPassages(database, passages);
  if (shownPassages.some(({ quotation }) => splitIntoParagraphs(quotation).length === 0))
    return null;

  const columnWidth = (getContentWidth(SLIDE_PAGE) + COLUMN_GAP) / passages.length - COLUMN_GAP;
  const fontSizes = shownPassages.map((passage) => {
    const fontSize = chooseFontSize(passage, columnWidth);
    if (fontSize === null) throw createTooLongError(passage.quotation.range);
    return fontSize;
  });
  const passagesHtml = shownPassages.map((passage) =>
    renderPassage(passage, Math.min(...fontSizes)),
  );

  const { transcriptId } = request;
  const { caseId } = await getTranscript(database, transcriptId);
  const { details } = await loadReportScope(database, {
    caseId,
    type: 'slide',
    audience: 'court',
    scope: { kind: 'transcript', transcriptId },
  });
  const block = {
    height: getContentHeight(SLIDE_PAGE),
    renderHtml: () => `<div class="slide">${passagesHtml.join('')}</div>`,
  };
  return {
    details: { ...details, subject: `${details.subject}, ${formatCitation(request.range)}` },
    content: {
      format: 'pdf',
      pageSetup: SLIDE_PAGE,
      css: CSS,
      blocks: [block],
      hasPageNumbers: false,
    },
  };
}
