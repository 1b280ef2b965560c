import { chunk, escape } from 'es-toolkit';
import type { PdfContent } from '@/features/reports/reportDocument';
import { MONOSPACE_FONT } from './htmlDocument';
import { PORTRAIT_PAGE } from './pageSetups';

const LINE_HEIGHT = 12;
const LINES_PER_BLOCK = 200;

/** Lays out a TXT report for printing. */
export function layOutTextLines(lines: readonly string[]): PdfContent {
  return {
    format: 'pdf',
    pageSetup: PORTRAIT_PAGE,
    css: `.multiline{font:9pt/${LINE_HEIGHT}pt ${MONOSPACE_FONT}}`,
    blocks: chunk(lines, LINES_PER_BLOCK).map((blockLines) => ({
      height: blockLines.length * LINE_HEIGHT,
      renderHtml: () => `<div class="multiline">${escape(blockLines.join('\n'))}\n</div>`,
    })),
  };
}
