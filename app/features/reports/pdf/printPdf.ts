import { sumBy } from 'es-toolkit';
import { rejectOnCancellation, UserFacingError } from '@/data/core/errors';
import { createYieldPoint, type ProgressOptions, type YieldPoint } from '@/data/core/progress';
import type { ReportDetails } from '@/data/core/report';
import type { FileStore } from '@/data/files/FileStore';
import type { DrawnPdfContent, PdfBlock, PdfContent } from '@/features/reports/reportDocument';
import { t } from '@/i18n';
import type { PageSetup, Printer } from '@/platform/printer';
import { DrawnPdf } from './DrawnPdf';
import { getContentHeight, renderHtmlDocument } from './htmlDocument';
import { renderStampPage } from './pageStamp';
import { PdfMerger } from './PdfMerger';

// The device's web renderer process crashes on very large documents.
const PAGES_PER_CALL = 100;
// The merged file is held in memory.
const MAX_PAGE_COUNT = 10_000;
// The share of the progress bar that printing or drawing takes; stamping and saving take the rest.
const PRINT_FRACTION = 0.9;

export function assertPageCountWithinLimit(pageCount: number): void {
  if (pageCount <= MAX_PAGE_COUNT) return;
  throw new UserFacingError(
    `Report too large: pageCount ${Math.ceil(pageCount)} exceeds ${MAX_PAGE_COUNT}`,
    t('reports.errors.tooManyPages', { maxPageCount: MAX_PAGE_COUNT }),
  );
}

interface PrintedPdf {
  bytes: Uint8Array;
  pageCount: number;
}

/** Draws `content`. Only text that the bundled fonts lack goes to the web renderer. */
export async function drawPdf(
  files: FileStore,
  printer: Printer,
  details: ReportDetails,
  { hasFooter, drawPages }: DrawnPdfContent,
  { signal, onProgress }: ProgressOptions,
): Promise<PrintedPdf> {
  const pdf = await DrawnPdf.create(printer, details, createYieldPoint(signal));
  await drawPages(pdf, (fraction) => {
    assertPageCountWithinLimit(pdf.pageCount);
    onProgress?.(fraction * PRINT_FRACTION);
  });
  const bytes = await pdf.finish(
    (html, pageSetup) => rejectOnCancellation(printHtml(files, printer, html, pageSetup), signal),
    hasFooter,
  );
  return { bytes, pageCount: pdf.pageCount };
}

/** Prints `content` in batches, merges them, and stamps the case name and number on each page. */
export async function printPdf(
  files: FileStore,
  printer: Printer,
  details: ReportDetails,
  { pageSetup, css, blocks, hasPageNumbers }: PdfContent,
  { signal, onProgress }: ProgressOptions,
): Promise<PrintedPdf> {
  const pageHeight = getContentHeight(pageSetup);
  assertPageCountWithinLimit(sumBy(blocks, (block) => block.height) / pageHeight);

  const yieldIfDue = createYieldPoint(signal);
  const merger = await PdfMerger.create(details, pageSetup, yieldIfDue);
  const batches = groupIntoBatches(blocks, PAGES_PER_CALL * pageHeight);
  for (const [batchIndex, batch] of batches.entries()) {
    const stampHtml = batchIndex === 0 ? renderStampPage(details.caseName, pageSetup) : '';
    const bodyHtml = `${stampHtml}<div class="content">${await renderBlocks(batch, yieldIfDue)}</div>`;
    const html = renderHtmlDocument(pageSetup, css, bodyHtml);
    // A print call cannot be interrupted. On cancellation it is left to finish and delete its file.
    await merger.append(
      await rejectOnCancellation(printHtml(files, printer, html, pageSetup), signal),
    );
    onProgress?.(((batchIndex + 1) / batches.length) * PRINT_FRACTION);
  }
  return merger.finish(hasPageNumbers ?? true);
}

/** Splits `blocks` into runs of at most `maxHeight`. A block taller than that is a run by itself. */
function groupIntoBatches(blocks: readonly PdfBlock[], maxHeight: number): PdfBlock[][] {
  const batches: PdfBlock[][] = [];
  let batchHeight = Infinity;
  for (const block of blocks) {
    if (batchHeight + block.height > maxHeight) {
      batches.push([]);
      batchHeight = 0;
    }
    batches.at(-1)?.push(block);
    batchHeight += block.height;
  }
  return batches;
}

async function renderBlocks(blocks: readonly PdfBlock[], yieldIfDue: YieldPoint): Promise<string> {
  const parts: string[] = [];
  for (const block of blocks) {
    parts.push(block.renderHtml());
    await yieldIfDue();
  }
  return parts.join('');
}

async function printHtml(
  files: FileStore,
  printer: Printer,
  html: string,
  pageSetup: PageSetup,
): Promise<Uint8Array> {
  const uri = await printer.printToFile(html, pageSetup);
  try {
    return await files.fileSystem.readBytes(uri);
  } finally {
    await files.discardFile(uri);
  }
}
