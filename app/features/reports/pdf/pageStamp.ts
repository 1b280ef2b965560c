import {
  degrees,
  drawPage,
  drawText,
  grayscale,
  PDFContentStream,
  PDFDocument,
  PDFName,
  StandardFonts,
  type PDFOperator,
  type PDFPage,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';
import { escape } from 'es-toolkit';
import type { PageSetup } from '@/platform/printer';
import { getContentWidth, SECONDARY_COLOR } from './htmlDocument';

// From the bottom edge of the page.
const NAME_TOP = 46;
/** The case name and the page number. `firstBaseline` is from the bottom edge of the page. */
export const FOOTER = {
  fontSize: 8,
  lineHeight: 10,
  pageNumberWidth: 90,
  firstBaseline: NAME_TOP - 7.6,
};
// A name of 100 full-width characters wraps to three lines.
const NAME_HEIGHT = 3 * FOOTER.lineHeight;
// From the top edge of the page. It lies within the smallest top margin, and clear of the strip
// that office printers cannot reach.
export const LEGEND_BASELINE = 30;
// From the bottom edge of the page, between the content and the case name.
const BOTTOM_LEGEND_BASELINE = NAME_TOP + 5;
export const LEGEND_FONT_SIZE = 9;
const LEGEND_MARGIN = 40;

const LEGEND_FONT_KEY = PDFName.of('LegendFont');
const FONT_KEY = PDFName.of('StampFont');
const CASE_NAME_KEY = PDFName.of('StampCaseName');
const NO_ROTATION = { rotate: degrees(0), xSkew: degrees(0), ySkew: degrees(0) };

/**
 * The standard PDF fonts cover Western European text only. So the web renderer, which has the
 * system's fonts, sets the case name on an extra first page, and every page gets a copy of it.
 */
export function renderStampPage(caseName: string, pageSetup: PageSetup): string {
  const style =
    `width:${getContentWidth(pageSetup) - FOOTER.pageNumberWidth}pt;color:${SECONDARY_COLOR};` +
    `font-size:${FOOTER.fontSize}pt;line-height:${FOOTER.lineHeight}pt;break-after:page;page-break-after:always`;
  return `<div style="${style}">${escape(caseName)}</div>`;
}

function appendOperators(page: PDFPageLeaf, operators: PDFOperator[]): void {
  // PDFPage.drawText would deflate this tiny stream, which takes milliseconds without a JIT.
  const stream = PDFContentStream.of(page.context.obj({}), operators, false);
  page.addContentStream(page.context.register(stream));
}

/** Returns a function that prints `text` in the top or bottom margin of a page. */
export async function createLegendStamper(
  target: PDFDocument,
  text: string,
  margin: 'top' | 'bottom' = 'top',
): Promise<(page: PDFPageLeaf) => void> {
  const font = await target.embedFont(StandardFonts.HelveticaBold);
  const widthInEms = font.widthOfTextAtSize(text, 1);
  return (page) => {
    const { width, height } = page.MediaBox().asRectangle();
    const size = Math.min(LEGEND_FONT_SIZE, (width - 2 * LEGEND_MARGIN) / widthInEms);
    page.setFontDictionary(LEGEND_FONT_KEY, font.ref);
    appendOperators(
      page,
      drawText(font.encodeText(text), {
        ...NO_ROTATION,
        x: (width - widthInEms * size) / 2,
        y: margin === 'top' ? height - LEGEND_BASELINE : BOTTOM_LEGEND_BASELINE,
        font: LEGEND_FONT_KEY,
        size,
        color: grayscale(0),
      }),
    );
  };
}

/** Returns a finished PDF with `legend` on each page, at the bottom, since the top may have one. */
export async function addLegendToPdf(bytes: Uint8Array, legend: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(bytes);
  const stampLegend = await createLegendStamper(pdf, legend, 'bottom');
  for (const page of pdf.getPages()) stampLegend(page.node);
  return pdf.save({ useObjectStreams: false });
}

export type PageStamper = (page: PDFPageLeaf, pageLabel: string) => void;

/** `stampPage` is the printed result of renderStampPage. */
export async function createPageStamper(
  target: PDFDocument,
  stampPage: PDFPage,
  { width, margins }: PageSetup,
): Promise<PageStamper> {
  const font = await target.embedFont(StandardFonts.Helvetica);
  const top = stampPage.getHeight() - margins.top;
  const caseName = await target.embedPage(stampPage, {
    left: margins.left,
    right: width - margins.right,
    top,
    bottom: top - NAME_HEIGHT,
  });
  const namePosition = { x: margins.left, y: NAME_TOP - NAME_HEIGHT };
  return (page, pageLabel) => {
    const operators = [
      ...drawPage(CASE_NAME_KEY, { ...NO_ROTATION, ...namePosition, xScale: 1, yScale: 1 }),
      ...drawText(font.encodeText(pageLabel), {
        ...NO_ROTATION,
        x: width - margins.right - font.widthOfTextAtSize(pageLabel, FOOTER.fontSize),
        y: FOOTER.firstBaseline,
        font: FONT_KEY,
        size: FOOTER.fontSize,
        color: grayscale(0.35),
      }),
    ];
    page.setFontDictionary(FONT_KEY, font.ref);
    page.setXObject(CASE_NAME_KEY, caseName.ref);
    appendOperators(page, operators);
  };
}
