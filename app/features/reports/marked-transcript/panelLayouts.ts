import {
  getContentHeight,
  getContentWidth,
  WIDE_PORTRAIT_PAGE,
} from '@/features/reports/pdf/pageSetups';
import type { FontKind } from '@/features/reports/pdf/textMetrics';

/** The geometry, in points, of a panel: the area that holds one transcript page. */
export interface PanelLayout {
  panelsPerPdfPage: 1 | 4;
  width: number;
  height: number;
  headerHeight: number;
  /** Leaves a reserve below it, in case the renderer wraps a row that was estimated to fit. */
  bodyHeight: number;
  barsWidth: number;
  numberWidth: number;
  textWidth: number;
  font: FontKind;
  minFontSize: number;
  maxFontSize: number;
  rowHeight: number;
  /** A page with many rows, such as a list of appearances, is tightened to this before it is split. */
  minRowHeight: number;
  /** The distance between numbered lines when the rows do not fill the panel. */
  maxLinePitch: number;
  notePlacement: 'margin' | 'footer';
  noteWidth: number;
  noteFontSize: number;
  noteRowHeight: number;
  noteSpacing: number;
}

const PDF_PAGE_WIDTH = getContentWidth(WIDE_PORTRAIT_PAGE);
// A block that filled the PDF page exactly could overflow onto a blank page through rounding.
const PDF_PAGE_HEIGHT = getContentHeight(WIDE_PORTRAIT_PAGE) - 8;

export const FULL_SIZE_LAYOUT: PanelLayout = {
  panelsPerPdfPage: 1,
  width: PDF_PAGE_WIDTH,
  height: PDF_PAGE_HEIGHT,
  headerHeight: 30,
  bodyHeight: PDF_PAGE_HEIGHT - 30 - 24,
  barsWidth: 16,
  numberWidth: 22,
  textWidth: 368,
  font: 'monospace',
  minFontSize: 7.5,
  maxFontSize: 10.5,
  rowHeight: 12,
  minRowHeight: 9,
  maxLinePitch: 25,
  notePlacement: 'margin',
  noteWidth: 116,
  noteFontSize: 7.5,
  noteRowHeight: 9.5,
  noteSpacing: 6,
};

// Like reporters' own condensed transcripts it has a proportional font, which stays legible.
// Android's WebView prints nothing smaller than 6 points.
export const CONDENSED_LAYOUT: PanelLayout = {
  panelsPerPdfPage: 4,
  width: PDF_PAGE_WIDTH / 2,
  height: PDF_PAGE_HEIGHT / 2,
  headerHeight: 17,
  bodyHeight: PDF_PAGE_HEIGHT / 2 - 17 - 18,
  barsWidth: 9,
  numberWidth: 14,
  textWidth: 232,
  font: 'sans',
  minFontSize: 6,
  maxFontSize: 8,
  rowHeight: 8.25,
  minRowHeight: 6.25,
  maxLinePitch: 12,
  notePlacement: 'footer',
  noteWidth: 252,
  noteFontSize: 6.5,
  noteRowHeight: 7.5,
  noteSpacing: 1.5,
};
