import fontkit from '@cantoo/fontkit';
import { PDFHexString, PDFName, PDFPageLeaf, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import { mapValues } from 'es-toolkit';
import type { YieldPoint } from '@/data/core/progress';
import type { ReportDetails } from '@/data/core/report';
import { formatOutputLegend } from '@/features/outputs/outputNames';
import { t } from '@/i18n';
import type { FontName, Printer } from '@/platform/printer';
import { EmbeddedFont, type TextStyle } from './EmbeddedFont';
import { FallbackText, type HtmlPrinter } from './FallbackText';
import { getContentWidth, SECONDARY_COLOR, TEXT_COLOR, WIDE_PORTRAIT_PAGE } from './htmlDocument';
import { PageCanvas, type EmbeddedFonts } from './PageCanvas';
import { FOOTER, LEGEND_BASELINE, LEGEND_FONT_SIZE } from './pageStamp';
import { createPdf, savePdf } from './PdfMerger';
import { wrapText } from './textMetrics';

const { width: PAGE_WIDTH, height: PAGE_HEIGHT, margins: MARGINS } = WIDE_PORTRAIT_PAGE;
const FOOTER_STYLE: TextStyle = { font: 'regular', size: FOOTER.fontSize, color: SECONDARY_COLOR };
const LEGEND_STYLE: TextStyle = { font: 'semibold', size: LEGEND_FONT_SIZE, color: TEXT_COLOR };

interface DrawnPage {
  ref: PDFRef;
  contentRef: PDFRef;
  bookmark: string | null;
}

/** A PDF of WIDE_PORTRAIT_PAGE pages that is drawn with the bundled fonts, the same on any platform. */
export class DrawnPdf {
  private readonly pages: DrawnPage[] = [];
  private readonly fallbackText = new FallbackText();

  private constructor(
    private readonly pdf: PDFDocument,
    private readonly details: ReportDetails,
    readonly fonts: EmbeddedFonts,
    readonly yieldIfDue: YieldPoint,
  ) {}

  static async create(
    printer: Printer,
    details: ReportDetails,
    yieldIfDue: YieldPoint,
  ): Promise<DrawnPdf> {
    const pdf = await createPdf(details);
    // The two packages' declarations differ in whether an absent font table is null.
    pdf.registerFontkit(fontkit as Parameters<PDFDocument['registerFontkit']>[0]);
    const embedFont = async (name: FontName): Promise<EmbeddedFont> => {
      await yieldIfDue();
      return EmbeddedFont.embed(pdf, name, await printer.readFont(name));
    };
    const fonts = {
      regular: await embedFont('regular'),
      semibold: await embedFont('semibold'),
      mono: await embedFont('mono'),
      monoSemibold: await embedFont('monoSemibold'),
    };
    return new DrawnPdf(pdf, details, fonts, yieldIfDue);
  }

  get pageCount(): number {
    return this.pages.length;
  }

  createCanvas(): PageCanvas {
    return new PageCanvas(this.fonts, this.fallbackText, PAGE_HEIGHT);
  }

  async addPage(canvas: PageCanvas, bookmark: string | null = null): Promise<void> {
    const { context } = this.pdf;
    const contentRef = context.register(context.flateStream(canvas.getContentStream()));
    this.pages.push({ ref: context.nextRef(), contentRef, bookmark });
    await this.yieldIfDue();
  }

  /** `hasFooter` adds the case name and the page number to each page. */
  async finish(printHtml: HtmlPrinter, hasFooter: boolean): Promise<Uint8Array> {
    const { context, catalog } = this.pdf;
    const xObjects = context.obj({});
    const fontRefs = mapValues(this.fonts, ({ pdfFont }) => pdfFont.ref);
    const resourcesRef = context.register(context.obj({ Font: fontRefs, XObject: xObjects }));
    const legendRef = this.createLegendStream();
    const caseNameRef = hasFooter ? this.createCaseNameStream() : null;

    // PDFDocument.addPage walks all earlier pages, which is quadratic.
    const treeRef = catalog.get(PDFName.of('Pages')) as PDFRef;
    for (const [pageIndex, { ref, contentRef }] of this.pages.entries()) {
      const footerRefs = caseNameRef ? [caseNameRef, this.createNumberStream(pageIndex + 1)] : [];
      const leaf = PDFPageLeaf.withContextAndParent(context, treeRef);
      leaf.set(PDFName.MediaBox, context.obj([0, 0, PAGE_WIDTH, PAGE_HEIGHT]));
      leaf.set(PDFName.Resources, resourcesRef);
      leaf.set(PDFName.Contents, context.obj([legendRef, contentRef, ...footerRefs]));
      context.assign(ref, leaf);
      catalog.Pages().pushLeafNode(ref);
      await this.yieldIfDue();
    }
    this.addBookmarks();
    await this.fallbackText.embedRuns(this.pdf, xObjects, printHtml, this.yieldIfDue);
    for (const { pdfFont } of Object.values(this.fonts)) {
      await pdfFont.embed();
      await this.yieldIfDue();
    }
    return savePdf(this.pdf);
  }

  /** The stream is too short to gain from compression. */
  private createStream(draw: (canvas: PageCanvas) => void): PDFRef {
    const canvas = this.createCanvas();
    draw(canvas);
    return this.pdf.context.register(this.pdf.context.stream(`\n${canvas.getContentStream()}\n`));
  }

  private createLegendStream(): PDFRef {
    const legend = formatOutputLegend(this.details) ?? '';
    return this.createStream((canvas) => {
      const style = canvas.shrinkToFit(legend, LEGEND_STYLE, getContentWidth(WIDE_PORTRAIT_PAGE));
      canvas.drawCenteredText(legend, PAGE_WIDTH / 2, LEGEND_BASELINE, style);
    });
  }

  private createCaseNameStream(): PDFRef {
    const maxWidth = getContentWidth(WIDE_PORTRAIT_PAGE) - FOOTER.pageNumberWidth;
    const { measureText } = this.fonts.regular;
    const rows = wrapText(this.details.caseName, measureText, maxWidth / FOOTER.fontSize);
    return this.createStream((canvas) =>
      rows.forEach((row, index) => {
        const baseline = PAGE_HEIGHT - FOOTER.firstBaseline + index * FOOTER.lineHeight;
        canvas.drawText(row, MARGINS.left, baseline, FOOTER_STYLE);
      }),
    );
  }

  private createNumberStream(pageNumber: number): PDFRef {
    const text = t('reports.document.pageNumber', { pageNumber, pageCount: this.pageCount });
    const baseline = PAGE_HEIGHT - FOOTER.firstBaseline;
    return this.createStream((canvas) =>
      canvas.drawRightAlignedText(text, PAGE_WIDTH - MARGINS.right, baseline, FOOTER_STYLE),
    );
  }

  // pdf-lib has no API for a document outline, which is a doubly linked list of dictionaries.
  private addBookmarks(): void {
    const { context, catalog } = this.pdf;
    const pages = this.pages.filter(({ bookmark }) => bookmark !== null);
    if (pages.length === 0) return;
    const itemRefs = pages.map(() => context.nextRef());
    const outlineRef = context.register(
      context.obj({
        Type: 'Outlines',
        First: itemRefs[0],
        Last: itemRefs.at(-1),
        Count: itemRefs.length,
      }),
    );
    pages.forEach(({ ref, bookmark }, index) => {
      const item = context.obj({
        Title: PDFHexString.fromText(bookmark ?? ''),
        Parent: outlineRef,
        Prev: itemRefs[index - 1],
        Next: itemRefs[index + 1],
        Dest: [ref, 'Fit'],
      });
      context.assign(itemRefs[index] as PDFRef, item);
    });
    catalog.set(PDFName.of('Outlines'), outlineRef);
  }
}
