import { PDFDocument, PDFName, type PDFDict } from '@cantoo/pdf-lib';
import { chunk, escape } from 'es-toolkit';
import type { YieldPoint } from '@/data/core/progress';
import type { PageSetup } from '@/platform/printer';
import type { TextStyle } from './EmbeddedFont';
import { LANDSCAPE_PAGE, renderHtmlDocument } from './htmlDocument';
import { PARSED_OBJECTS_PER_TICK } from './PdfMerger';

/** Renders an HTML document through the platform's printer, and returns the PDF. */
export type HtmlPrinter = (html: string, pageSetup: PageSetup) => Promise<Uint8Array>;

// In points. A run is printed at one size, and scaled where it is drawn.
const FONT_SIZE = 8;
const ASCENT = 15;
const DESCENT = 9;
// The device's web renderer process crashes on very large documents.
const RUNS_PER_CALL = 200;

// The empty inline block fixes the baseline, whatever the metrics of the system's font.
const CSS = `.new-page{height:${ASCENT + DESCENT}pt;font-size:${FONT_SIZE}pt;line-height:0;white-space:pre}
.new-page::before{content:"";display:inline-block;height:${ASCENT}pt}`;

/**
 * Text that the bundled fonts lack. The web renderer, which has the system's fonts, prints each
 * distinct run on a page of its own, so that an embedded page adds no other text to a search.
 */
export class FallbackText {
  private readonly nameByHtml = new Map<string, string>();

  /** Returns the operators that draw `text` with its baseline starting at (`x`, `y`), y upwards. */
  createOperators(text: string, x: number, y: number, { font, size, color }: TextStyle): string {
    const weight = font === 'semibold' || font === 'monoSemibold' ? 'bold' : 'normal';
    const html = `<div class="new-page" style="color:${escape(color)};font-weight:${weight}">${escape(text)}</div>`;
    const name = this.nameByHtml.get(html) ?? `Fallback${this.nameByHtml.size}`;
    this.nameByHtml.set(html, name);
    const scale = size / FONT_SIZE;
    const matrix = [scale, 0, 0, scale, x, y - DESCENT * scale];
    return `q ${matrix.map((value) => value.toFixed(3)).join(' ')} cm /${name} Do Q`;
  }

  /** Prints every run, and adds it to `xObjects` under the name that its operators use. */
  async embedRuns(
    pdf: PDFDocument,
    xObjects: PDFDict,
    printHtml: HtmlPrinter,
    yieldIfDue: YieldPoint,
  ): Promise<void> {
    const { width, margins } = LANDSCAPE_PAGE;
    for (const batch of chunk([...this.nameByHtml], RUNS_PER_CALL)) {
      const bodyHtml = `<div class="content">${batch.map(([html]) => html).join('')}</div>`;
      const bytes = await printHtml(
        renderHtmlDocument(LANDSCAPE_PAGE, CSS, bodyHtml),
        LANDSCAPE_PAGE,
      );
      const source = await PDFDocument.load(bytes, { parseSpeed: PARSED_OBJECTS_PER_TICK });
      const pages = source.getPages();
      if (pages.length !== batch.length) {
        throw new Error(`Expected ${batch.length} pages of fallback text, found ${pages.length}`);
      }
      const boxes = pages.map((page) => {
        const top = page.getHeight() - margins.top;
        return { left: margins.left, right: width, top, bottom: top - ASCENT - DESCENT };
      });
      const embeddedPages = await pdf.embedPages(pages, boxes);
      for (const [index, embeddedPage] of embeddedPages.entries()) {
        xObjects.set(PDFName.of(batch[index]?.[1] ?? ''), embeddedPage.ref);
        await embeddedPage.embed();
        await yieldIfDue();
      }
    }
  }
}
