import {
  PDFDocument,
  PDFObjectCopier,
  PDFName,
  PDFPageTree,
  type PDFPageLeaf,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { YieldPoint } from '@/data/core/progress';
import type { ReportDetails } from '@/data/core/report';
import { formatOutputLegend, formatOutputTitle } from '@/features/outputs/outputNames';
import { t } from '@/i18n';
import type { PageSetup } from '@/platform/printer';
import { createLegendStamper, createPageStamper, type PageStamper } from './pageStamp';

// pdf-lib yields to the event loop after this many objects. Its defaults block too long without a JIT.
export const PARSED_OBJECTS_PER_TICK = 10;
const WRITTEN_OBJECTS_PER_TICK = 15;

export async function createPdf(details: ReportDetails): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(`${details.caseName} – ${formatOutputTitle(details)}`);
  pdf.setCreator(t('reports.document.creator'));
  return pdf;
}

export function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  return pdf.save({
    addDefaultPage: false,
    useObjectStreams: false,
    objectsPerTick: WRITTEN_OBJECTS_PER_TICK,
  });
}

/** Joins the PDFs of successive print calls. The first page of the first one is the stamp page. */
export class PdfMerger {
  private readonly pages: PDFPageLeaf[] = [];
  private stampPage: PageStamper | null = null;

  private constructor(
    private readonly target: PDFDocument,
    private readonly legend: string | null,
    private readonly pageSetup: PageSetup,
    private readonly yieldIfDue: YieldPoint,
  ) {}

  static async create(
    details: ReportDetails,
    pageSetup: PageSetup,
    yieldIfDue: YieldPoint,
  ): Promise<PdfMerger> {
    const target = await createPdf(details);
    return new PdfMerger(target, formatOutputLegend(details), pageSetup, yieldIfDue);
  }

  async append(bytes: Uint8Array): Promise<void> {
    await this.yieldIfDue();
    const source = await PDFDocument.load(bytes, { parseSpeed: PARSED_OBJECTS_PER_TICK });
    const { context, catalog } = this.target;
    const copier = PDFObjectCopier.for(source.context, context);
    // PDFDocument.addPage walks all earlier pages, which is quadratic; a subtree appends directly.
    const subtree = PDFPageTree.withContext(context, catalog.get(PDFName.of('Pages')) as PDFRef);
    const subtreeRef = context.register(subtree);
    catalog.Pages().pushTreeNode(subtreeRef);

    for (const sourcePage of source.getPages()) {
      if (this.stampPage) {
        const leaf = copier.copy(sourcePage.node);
        const leafRef = context.register(leaf);
        leaf.setParent(subtreeRef);
        subtree.pushLeafNode(leafRef);
        this.pages.push(leaf);
      } else {
        this.stampPage = await createPageStamper(this.target, sourcePage, this.pageSetup);
      }
      await this.yieldIfDue();
    }
  }

  async finish(hasPageNumbers: boolean): Promise<{ bytes: Uint8Array; pageCount: number }> {
    const pageCount = this.pages.length;
    if (!this.stampPage || pageCount === 0)
      throw new Error(
        `Expected a stamp page and content from the printer, found pageCount ${pageCount}`,
      );
    const stampLegend = this.legend ? await createLegendStamper(this.target, this.legend) : null;
    for (const [pageIndex, page] of this.pages.entries()) {
      stampLegend?.(page);
      const pageLabel = t('reports.document.pageNumber', { pageNumber: pageIndex + 1, pageCount });
      this.stampPage(page, hasPageNumbers ? pageLabel : '');
      await this.yieldIfDue();
    }
    return { bytes: await savePdf(this.target), pageCount };
  }
}
