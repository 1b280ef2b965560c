import { breakTextIntoLines, PageSizes, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import type { SampleExhibit } from './sampleExhibits';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 64;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const HEADING_SIZE = 22;
const BODY_SIZE = 15;
const LINE_HEIGHT = 24;

export async function drawExhibitPdf(exhibit: SampleExhibit): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const headingFont = await document.embedFont(StandardFonts.TimesRomanBold);
  const bodyFont = await document.embedFont(StandardFonts.TimesRoman);
  const measureText = (text: string): number => bodyFont.widthOfTextAtSize(text, BODY_SIZE);
  for (const { heading, paragraphs } of exhibit.pages) {
    const page = document.addPage(PageSizes.Letter);
    let y = PAGE_HEIGHT - MARGIN - HEADING_SIZE;
    page.drawText(heading, { x: MARGIN, y, font: headingFont, size: HEADING_SIZE });
    for (const paragraph of paragraphs) {
      for (const line of breakTextIntoLines(paragraph, [' '], TEXT_WIDTH, measureText)) {
        y -= LINE_HEIGHT;
        page.drawText(line, { x: MARGIN, y, font: bodyFont, size: BODY_SIZE });
      }
      y -= LINE_HEIGHT / 2;
    }
  }
  return document.save({ useObjectStreams: false });
}
