import type { TextStyle } from 'react-native';
import { useFontScale } from '@/components/ui/useFontScale';
import { useTextSizeClass } from '@/components/ui/useTextSizeClass';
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
/** The margin with codes and notes, at the default system text size. */
const MARGIN_WIDTH = 320;
/** Each holds six lanes, of 3 and of 4 points. */
const BARS_WIDTHS = { compact: 18, regular: 24 };
/** The width of `Q.` and the gap after it, as a multiple of the font size. */
const MARK_WIDTH_RATIO = 1.4;

/** The sizes, in points, that all lines of a list share. */
export interface LineMetrics {
  /** True for the reporter's indentation and spacing. */
  keepsLayout: boolean;
  /** True to label each line with its page and line, where no page band is in view. */
  showsPage: boolean;
  numberWidth: number;
  barsWidth: number;
  /** Above 0, `Q.` and `A.` hang in a column of this width and a line's role sets its style. */
  markWidth: number;
  textInset: number;
  rowPadding: number;
  textStyle: TextStyle;
  speakerStyle: TextStyle;
  numberStyle: TextStyle;
}

export interface ReaderMetrics extends LineMetrics {
  showsTimestamps: boolean;
  /** The empty space on each side. */
  pageMargin: number;
  /** The column of codes and notes on the right of the page, or 0 without room for it. */
  marginWidth: number;
  iconSize: number;
  /** The height of a line that does not wrap. */
  rowHeight: number;
  timestampStyle: TextStyle;
}

const getLineHeight = (fontSize: number): number => Math.round(fontSize * 1.35);
const getNumberFontSize = (fontSize: number): number => Math.round(fontSize * 0.82);

function getNumberWidth(fontSize: number, characterCount: number): number {
  return Math.ceil(characterCount * getNumberFontSize(fontSize) * MONO_CHARACTER_WIDTH);
}

function getTextStyles(
  fontSize: number,
  isMonospaced: boolean,
): Pick<LineMetrics, 'textStyle' | 'speakerStyle' | 'numberStyle'> {
  const lineHeight = getLineHeight(fontSize);
  return {
    textStyle: { fontFamily: isMonospaced ? FONTS.mono : FONTS.regular, fontSize, lineHeight },
    speakerStyle: { fontFamily: isMonospaced ? FONTS.monoSemibold : FONTS.semibold },
    numberStyle: { fontFamily: FONTS.mono, fontSize: getNumberFontSize(fontSize), lineHeight },
  };
}

interface ExcerptOptions {
  /** The highest page number in the list, if its lines are labeled with page and line. */
  lastPage?: number;
  /** Taps select the lines, so they are taller and have room for bars. */
  isSelectable?: boolean;
  /** Before the system text size is applied. */
  fontSize?: number;
}

/** The metrics of lines outside the Reader: monospaced where there is room, and indented in a wide pane. */
export function useExcerptMetrics({
  lastPage,
  isSelectable,
  fontSize,
}: ExcerptOptions): LineMetrics {
  const { isCompact, isWide } = useTextSizeClass();
  // A selectable list shares the window with a panel, so most monospaced lines would wrap below `isWide`.
  const isMonospaced = isSelectable ? isWide : !isCompact;
  const scaledFontSize = Math.round((fontSize ?? (isMonospaced ? 14 : 15)) * useFontScale());
  const labelLength = lastPage === undefined ? 2 : `${lastPage}:25`.length;
  return {
    ...getTextStyles(scaledFontSize, isMonospaced),
    keepsLayout: isWide && isSelectable === true,
    showsPage: lastPage !== undefined,
    numberWidth: getNumberWidth(scaledFontSize, labelLength) + (isSelectable ? 16 : 7),
    barsWidth: isSelectable ? BARS_WIDTHS.compact : 0,
    markWidth: 0,
    textInset: 6,
    rowPadding: isSelectable ? 8 : 2,
  };
}

interface ReaderMetricsInput {
  width: number;
  isCompact: boolean;
  /** In points, with the system text size applied. */
  fontSize: number;
  fontScale: number;
  showsTimestamps: boolean;
}

export function getReaderMetrics({
  width,
  isCompact,
  fontSize,
  fontScale,
  showsTimestamps,
}: ReaderMetricsInput): ReaderMetrics {
  const characterWidth = fontSize * MONO_CHARACTER_WIDTH;
  const rowPadding = Math.round(fontSize * 0.27);
  const digitsWidth = getNumberWidth(fontSize, 2);
  const iconSize = Math.min(fontSize, 22);

  const columns = isCompact
    ? { numberWidth: digitsWidth + 11, barsWidth: BARS_WIDTHS.compact, textInset: 5 }
    : { numberWidth: digitsWidth + 21, barsWidth: BARS_WIDTHS.regular, textInset: 10 };
  const timestampWidth = showsTimestamps ? TIMESTAMP_COLUMN_COUNT * characterWidth : 0;
  const timestampFontSize = Math.min(
    getNumberFontSize(fontSize),
    Math.round((width * MAX_TIMESTAMP_FRACTION) / (TIMESTAMP_COLUMN_COUNT * MONO_CHARACTER_WIDTH)),
  );
  const fixedWidth =
    columns.numberWidth + columns.barsWidth + 2 * columns.textInset + iconSize + timestampWidth;
  const keepsLayout = !isCompact && width - fixedWidth >= MIN_MONO_COLUMN_COUNT * characterWidth;
  const spareWidth = width - fixedWidth - PAGE_COLUMN_COUNT * characterWidth;
  const fullMarginWidth = Math.round(MARGIN_WIDTH * Math.max(1, fontScale));
  const marginWidth = keepsLayout && spareWidth >= fullMarginWidth ? fullMarginWidth : 0;
  const spareMargin = Math.floor((spareWidth - marginWidth) / 2);
  const textStyles = getTextStyles(fontSize, keepsLayout);

  return {
    ...columns,
    ...textStyles,
    keepsLayout,
    showsPage: false,
    showsTimestamps,
    pageMargin: spareMargin >= MIN_PAGE_MARGIN ? spareMargin : 0,
    marginWidth,
    markWidth: keepsLayout ? 0 : Math.round(fontSize * MARK_WIDTH_RATIO),
    iconSize,
    rowHeight: getLineHeight(fontSize) + 2 * rowPadding,
    rowPadding,
    timestampStyle: { ...textStyles.numberStyle, fontSize: timestampFontSize },
  };
}
