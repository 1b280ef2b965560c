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

/** The sizes, in points, that all lines of a list share. */
export interface LineMetrics {
  /** True for the reporter's indentation and spacing. */
  keepsLayout: boolean;
  /** True to label each line with its page and line, where no page band is in view. */
  showsPage: boolean;
  numberWidth: number;
  barsWidth: number;
  textInset: number;
  rowPadding: number;
  textStyle: TextStyle;
  speakerStyle: TextStyle;
  numberStyle: TextStyle;
}

export interface ReaderMetrics extends LineMetrics {
  showsTimestamps: boolean;
  /** The space on each side of the page. */
  pageMargin: number;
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

/** The metrics of lines outside the Reader: monospaced where there is room, and never indented. */
export function useExcerptMetrics({
  lastPage,
  isSelectable,
  fontSize,
}: ExcerptOptions): LineMetrics {
  const { isCompact } = useTextSizeClass();
  const scaledFontSize = Math.round((fontSize ?? (isCompact ? 15 : 14)) * useFontScale());
  const labelLength = lastPage === undefined ? 2 : `${lastPage}:25`.length;
  return {
    ...getTextStyles(scaledFontSize, !isCompact),
    keepsLayout: false,
    showsPage: lastPage !== undefined,
    numberWidth: getNumberWidth(scaledFontSize, labelLength) + (isSelectable ? 16 : 7),
    barsWidth: isSelectable ? 12 : 0,
    textInset: 6,
    rowPadding: isSelectable ? 8 : 2,
  };
}

interface ReaderMetricsInput {
  width: number;
  isCompact: boolean;
  /** In points, with the system text size applied. */
  fontSize: number;
  showsTimestamps: boolean;
}

export function getReaderMetrics({
  width,
  isCompact,
  fontSize,
  showsTimestamps,
}: ReaderMetricsInput): ReaderMetrics {
  const characterWidth = fontSize * MONO_CHARACTER_WIDTH;
  const rowPadding = Math.round(fontSize * 0.27);
  const digitsWidth = getNumberWidth(fontSize, 2);
  const iconSize = Math.min(fontSize, 22);

  const columns = isCompact
    ? { numberWidth: digitsWidth + 15, barsWidth: 10, textInset: 5 }
    : { numberWidth: digitsWidth + 29, barsWidth: 16, textInset: 10 };
  const timestampWidth = showsTimestamps ? TIMESTAMP_COLUMN_COUNT * characterWidth : 0;
  const timestampFontSize = Math.min(
    getNumberFontSize(fontSize),
    Math.round((width * MAX_TIMESTAMP_FRACTION) / (TIMESTAMP_COLUMN_COUNT * MONO_CHARACTER_WIDTH)),
  );
  const fixedWidth =
    columns.numberWidth + columns.barsWidth + 2 * columns.textInset + iconSize + timestampWidth;
  const keepsLayout = !isCompact && width - fixedWidth >= MIN_MONO_COLUMN_COUNT * characterWidth;
  const spareMargin = Math.floor((width - fixedWidth - PAGE_COLUMN_COUNT * characterWidth) / 2);
  const textStyles = getTextStyles(fontSize, keepsLayout);

  return {
    ...columns,
    ...textStyles,
    keepsLayout,
    showsPage: false,
    showsTimestamps,
    pageMargin: spareMargin >= MIN_PAGE_MARGIN ? spareMargin : 0,
    iconSize,
    rowHeight: getLineHeight(fontSize) + 2 * rowPadding,
    rowPadding,
    timestampStyle: { ...textStyles.numberStyle, fontSize: timestampFontSize },
  };
}
