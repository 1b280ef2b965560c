import {
  getContentHeight,
  getContentWidth,
  WIDE_PORTRAIT_PAGE,
} from '@/features/reports/pdf/htmlDocument';
import type { Rectangle } from '@/features/reports/pdf/PageCanvas';
import type { FontName } from '@/platform/printer';

/** The geometry, in points, of a panel: the area that holds one transcript page. */
export interface PanelLayout {
  /** The panels of one PDF page, in reading order. */
  frames: readonly Rectangle[];
  /** A framed panel has a border all round. Any other has a rule below its header. */
  isFramed: boolean;
  padding: number;
  headerHeight: number;
  headerFontSize: number;
  /** The height between the header and the strip that holds the page's legend. */
  bodyHeight: number;
  barsWidth: number;
  numberWidth: number;
  textWidth: number;
  font: FontName;
  boldFont: FontName;
  /** Only a page that does not fit its panel at this size is set smaller. */
  minFontSize: number;
  maxFontSize: number;
  /** The distance between numbered lines when the rows do not fill the panel. */
  maxLinePitch: number;
  hasHighlightBorder: boolean;
  /** `footer` leaves the reporter's lines uninterrupted. */
  errataPlacement: 'line' | 'footer';
  notePlacement: 'margin' | 'footer';
  noteWidth: number;
  noteFontSize: number;
  noteRowHeight: number;
  noteSpacing: number;
}

export const CONTENT_AREA: Rectangle = {
  x: WIDE_PORTRAIT_PAGE.margins.left,
  y: WIDE_PORTRAIT_PAGE.margins.top,
  width: getContentWidth(WIDE_PORTRAIT_PAGE),
  height: getContentHeight(WIDE_PORTRAIT_PAGE),
};

export const FULL_SIZE_LAYOUT: PanelLayout = {
  frames: [CONTENT_AREA],
  isFramed: false,
  padding: 0,
  headerHeight: 26,
  headerFontSize: 9.5,
  bodyHeight: CONTENT_AREA.height - 26 - 18,
  barsWidth: 16,
  numberWidth: 22,
  textWidth: 368,
  font: 'mono',
  boldFont: 'monoSemibold',
  minFontSize: 7.5,
  maxFontSize: 10.5,
  maxLinePitch: 25,
  hasHighlightBorder: true,
  errataPlacement: 'line',
  notePlacement: 'margin',
  noteWidth: 116,
  noteFontSize: 8,
  noteRowHeight: 9.5,
  noteSpacing: 6,
};

// Courts ask for side margins of one inch and type of 12 points, and stamp the top margin.
export const FILING_FRAME: Rectangle = { x: 72, y: 60, width: 468, height: 690 };

export const FILING_LAYOUT: PanelLayout = {
  ...FULL_SIZE_LAYOUT,
  frames: [FILING_FRAME],
  headerFontSize: 10.5,
  bodyHeight: FILING_FRAME.height - 26 - 18,
  barsWidth: 0,
  numberWidth: 26,
  textWidth: FILING_FRAME.width - 26,
  maxFontSize: 12,
  hasHighlightBorder: false,
  errataPlacement: 'footer',
};

const QUARTER_WIDTH = CONTENT_AREA.width / 2;
const QUARTER_HEIGHT = CONTENT_AREA.height / 2;

// As in reporters' condensed transcripts, the pages run down each column. A proportional font is
// more legible at this size.
export const CONDENSED_LAYOUT: PanelLayout = {
  frames: [0, 1].flatMap((column) =>
    [0, 1].map((row) => ({
      x: CONTENT_AREA.x + column * QUARTER_WIDTH,
      y: CONTENT_AREA.y + row * QUARTER_HEIGHT,
      width: QUARTER_WIDTH,
      height: QUARTER_HEIGHT,
    })),
  ),
  isFramed: true,
  padding: 5,
  headerHeight: 17,
  headerFontSize: 7,
  bodyHeight: QUARTER_HEIGHT - 17 - 12,
  barsWidth: 9,
  numberWidth: 14,
  textWidth: 232,
  font: 'regular',
  boldFont: 'semibold',
  minFontSize: 6,
  maxFontSize: 8.5,
  maxLinePitch: 12,
  hasHighlightBorder: true,
  errataPlacement: 'line',
  notePlacement: 'footer',
  noteWidth: 254,
  noteFontSize: 6.5,
  noteRowHeight: 7.5,
  noteSpacing: 1.5,
};
