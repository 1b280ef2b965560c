import type { TextStyle } from 'react-native';
import { FONTS } from '@/design/tokens';

/** Source Code Pro's advance width, as a fraction of the font size. */
const MONO_CHARACTER_WIDTH = 0.6;
/** Reporters' lines hold up to about this many characters. */
const PAGE_COLUMN_COUNT = 66;
/** With fewer columns most lines would wrap, and the proportional font reads better. */
const MIN_MONO_COLUMN_COUNT = 56;
const TIMESTAMP_COLUMN_COUNT = 9;
/** Time stamps stop growing with the text at this share of the width. */
const MAX_TIMESTAMP_FRACTION = 0.2;
const MIN_PAGE_MARGIN = 16;

export interface LineMetricsInput {
  width: number;
  isCompact: boolean;
  /** In points, with the system text size applied. */
  fontSize: number;
  showsTimestamps: boolean;
}

/** The sizes, in points, that all rows share. */
export interface LineMetrics {
  /** True for the reporter's layout in the monospaced font. */
  keepsLayout: boolean;
  showsTimestamps: boolean;
  /** The space on each side of the page. */
  pageMargin: number;
  numberWidth: number;
  barsWidth: number;
  textInset: number;
  iconSize: number;
  /** The height of a line that does not wrap. */
  rowHeight: number;
  rowPadding: number;
  textStyle: TextStyle;
  speakerStyle: TextStyle;
  numberStyle: TextStyle;
  timestampStyle: TextStyle;
}

export function getLineMetrics({
  width,
  isCompact,
  fontSize,
  showsTimestamps,
}: LineMetricsInput): LineMetrics {
  const characterWidth = fontSize * MONO_CHARACTER_WIDTH;
  const lineHeight = Math.round(fontSize * 1.35);
  const rowPadding = Math.round(fontSize * 0.27);
  const numberFontSize = Math.round(fontSize * 0.82);
  const digitsWidth = Math.ceil(2 * numberFontSize * MONO_CHARACTER_WIDTH);
  const iconSize = Math.min(fontSize, 22);

  const columns = isCompact
    ? { numberWidth: digitsWidth + 15, barsWidth: 10, textInset: 5 }
    : { numberWidth: digitsWidth + 29, barsWidth: 16, textInset: 10 };
  const timestampWidth = showsTimestamps ? TIMESTAMP_COLUMN_COUNT * characterWidth : 0;
  const maxTimestampFontSize = Math.round(
    (width * MAX_TIMESTAMP_FRACTION) / (TIMESTAMP_COLUMN_COUNT * MONO_CHARACTER_WIDTH),
  );
  const numberStyle = { fontFamily: FONTS.mono, fontSize: numberFontSize, lineHeight };
  const fixedWidth =
    columns.numberWidth + columns.barsWidth + 2 * columns.textInset + iconSize + timestampWidth;
  const keepsLayout = !isCompact && width - fixedWidth >= MIN_MONO_COLUMN_COUNT * characterWidth;
  const spareMargin = Math.floor((width - fixedWidth - PAGE_COLUMN_COUNT * characterWidth) / 2);

  return {
    ...columns,
    keepsLayout,
    showsTimestamps,
    pageMargin: spareMargin >= MIN_PAGE_MARGIN ? spareMargin : 0,
    iconSize,
    rowHeight: lineHeight + 2 * rowPadding,
    rowPadding,
    textStyle: { fontFamily: keepsLayout ? FONTS.mono : FONTS.regular, fontSize, lineHeight },
    speakerStyle: { fontFamily: keepsLayout ? FONTS.monoSemibold : FONTS.semibold },
    numberStyle,
    timestampStyle: { ...numberStyle, fontSize: Math.min(numberFontSize, maxTimestampFontSize) },
  };
}
