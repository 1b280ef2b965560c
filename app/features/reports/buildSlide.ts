import { escape, sumBy } from 'es-toolkit';
import { UserFacingError } from '@/data/core/errors';
import { formatCitation, type LineRange } from '@/data/ranges/lineRange';
import { getTranscript } from '@/data/repositories/transcriptRepository';
import { t } from '@/i18n';
import { formatBriefCitation } from '@/features/citations/formatBriefCitation';
import { formatErratum } from '@/features/testimony/errata';
import {
  formatParagraph,
  loadQuotation,
  splitIntoParagraphs,
  type Paragraph,
} from '@/features/testimony/quotations';
import type { OutputContext } from '@/features/testimony/quoteLines';
import { formatTranscriptTitle } from '@/features/transcripts/transcriptLabels';
import { loadReportScope } from './loadReportScope';
import { SERIF_FONT } from './pdf/htmlDocument';
import { renderErrata, renderLegend } from './pdf/htmlParts';
import { getContentHeight, getContentWidth, LANDSCAPE_PAGE } from './pdf/pageSetups';
import { wrapText } from './pdf/textMetrics';
import type { ReportDocument } from './reportDocument';

export interface SlideRequest {
  type: 'slide';
  transcriptId: string;
  range: LineRange;
}

const MIN_FONT_SIZE = 13;
const MAX_FONT_SIZE = 38;
// These four are in ems.
const LINE_HEIGHT = 1.25;
const PARAGRAPH_SPACING = 0.45;
const MARK_WIDTH = 1.7;
const ERRATUM_SIZE = 0.8;
// The rest of the page holds the title and the citation, each of which may wrap once.
const TESTIMONY_HEIGHT = getContentHeight(LANDSCAPE_PAGE) - 132;
// No more can fit, so a longer range is refused without being read.
const MAX_PAGE_SPAN = 10;
const MAX_LETTER_MARK_LENGTH = 2;

const CSS = `
.slide{display:flex;flex-direction:column;min-height:${getContentHeight(LANDSCAPE_PAGE) - 8}pt}
h1{font:bold 19pt/1.2 ${SERIF_FONT};padding-bottom:9pt;border-bottom:2pt solid}
.testimony{margin:auto 0;padding:8pt 0;line-height:${LINE_HEIGHT}}
.testimony p{display:flex}
.testimony p+p{margin-top:${PARAGRAPH_SPACING}em}
.testimony b{flex:0 0 ${MARK_WIDTH}em}
.testimony .erratum{padding:0 0 0 ${MARK_WIDTH / ERRATUM_SIZE}em;font-size:${ERRATUM_SIZE}em}
footer .restriction{float:left;max-width:45%;font-size:12pt;text-align:left}
footer{font:bold 17pt/1.2 ${SERIF_FONT};padding-top:9pt;border-top:.75pt solid;text-align:right}`;

/** Only `Q.` and `A.` fit in the margin. A speaker's name stays at the start of the text. */
function keepLetterMark(paragraph: Paragraph): Paragraph {
  return paragraph.mark.length <= MAX_LETTER_MARK_LENGTH
    ? paragraph
    : { mark: '', text: formatParagraph(paragraph) };
}

function fitsOnSlide(paragraphs: readonly Paragraph[], fontSize: number): boolean {
  const width = getContentWidth(LANDSCAPE_PAGE) / fontSize - MARK_WIDTH;
  const rowCount = sumBy(paragraphs, ({ text }) => wrapText(text, 'sans', width).length);
  const height = rowCount * LINE_HEIGHT + (paragraphs.length - 1) * PARAGRAPH_SPACING;
  return height * fontSize <= TESTIMONY_HEIGHT;
}

function chooseFontSize(paragraphs: readonly Paragraph[]): number | null {
  let fittingSize: number | null = null;
  for (
    let size = MIN_FONT_SIZE;
    size <= MAX_FONT_SIZE && fitsOnSlide(paragraphs, size);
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

/** Builds one landscape page with the testimony in the largest type that fits, and its citation. */
export async function buildSlide(
  { database }: OutputContext,
  { transcriptId, range }: SlideRequest,
): Promise<ReportDocument | null> {
  if (range.end.page - range.start.page > MAX_PAGE_SPAN) throw createTooLongError(range);
  const transcript = await getTranscript(database, transcriptId);
  const quotation = await loadQuotation(database, transcriptId, range);
  const paragraphs = splitIntoParagraphs(quotation).map(keepLetterMark);
  if (paragraphs.length === 0) return null;
  const errata = quotation.errata.map((erratum) => ({ mark: '', text: formatErratum(erratum) }));
  const fontSize = chooseFontSize([...paragraphs, ...errata]);
  if (fontSize === null) throw createTooLongError(range);

  const { details } = await loadReportScope(database, {
    caseId: transcript.caseId,
    type: 'slide',
    audience: 'court',
    scope: { kind: 'transcript', transcriptId },
  });
  const paragraphsHtml = paragraphs.map(
    ({ mark, text }) => `<p><b>${escape(mark)}</b><span>${escape(text)}</span></p>`,
  );
  const html =
    `<div class="slide"><h1>${escape(formatTranscriptTitle(transcript))}</h1>` +
    `<div class="testimony" style="font-size:${fontSize}pt">${paragraphsHtml.join('')}` +
    `${renderErrata(quotation.errata)}</div><footer>${renderLegend(quotation.legend)}` +
    `${escape(formatBriefCitation(transcript, range))}</footer></div>`;
  const block = { height: getContentHeight(LANDSCAPE_PAGE), renderHtml: () => html };
  return {
    details: { ...details, subject: `${details.subject}, ${formatCitation(range)}` },
    content: { format: 'pdf', pageSetup: LANDSCAPE_PAGE, css: CSS, blocks: [block] },
  };
}
