import { sumBy } from 'es-toolkit';
import type { DrawnPdf } from '@/features/reports/pdf/DrawnPdf';
import type { Rectangle } from '@/features/reports/pdf/PageCanvas';
import { assertPageCountWithinLimit } from '@/features/reports/pdf/printPdf';
import type { DrawnPdfContent } from '@/features/reports/reportDocument';
import { createPanelFactory } from './createPanels';
import { drawCover, type Cover } from './drawCover';
import { drawPanel } from './drawPanel';
import type { MarkedTranscript } from './markedTranscript';
import { CONDENSED_LAYOUT, FULL_SIZE_LAYOUT, type PanelLayout } from './panelLayouts';

interface MarkedTranscriptDocument extends Cover {
  /** Four transcript pages on each PDF page, in columns. */
  isCondensed: boolean;
}

/** Each transcript starts a new PDF page. */
async function drawTranscript(
  pdf: DrawnPdf,
  transcript: MarkedTranscript,
  layout: PanelLayout,
  onPageDrawn: () => void,
): Promise<void> {
  const { createAllPanels } = createPanelFactory(transcript, layout, pdf.fonts);
  let canvas = pdf.createCanvas();
  let frameIndex = 0;
  for (const page of transcript.pages) {
    for (const panel of createAllPanels(page)) {
      drawPanel(canvas, panel, layout, layout.frames[frameIndex] as Rectangle);
      frameIndex = (frameIndex + 1) % layout.frames.length;
      if (frameIndex > 0) continue;
      await pdf.addPage(canvas);
      canvas = pdf.createCanvas();
    }
    onPageDrawn();
  }
  if (frameIndex > 0) await pdf.addPage(canvas);
}

/** Lays out a cover with the legend, then each page with its bars, emphasis and margin text. */
export function layOutMarkedTranscripts(document: MarkedTranscriptDocument): DrawnPdfContent {
  const pageCount = sumBy(document.transcripts, ({ pages }) => pages.length);
  assertPageCountWithinLimit(pageCount);
  const layout = document.isCondensed ? CONDENSED_LAYOUT : FULL_SIZE_LAYOUT;
  return {
    format: 'pdf',
    hasFooter: true,
    async drawPages(pdf, onProgress) {
      await drawCover(pdf, document);
      let drawnPageCount = 0;
      for (const transcript of document.transcripts) {
        await drawTranscript(pdf, transcript, layout, () => {
          drawnPageCount += 1;
          onProgress(drawnPageCount / pageCount);
        });
      }
    },
  };
}
