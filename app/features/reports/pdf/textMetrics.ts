import { StandardFontEmbedder, StandardFonts } from '@cantoo/pdf-lib';
import { memoize, once } from 'es-toolkit';

type FontKind = 'monospace' | 'sans';
/** Returns the width of one row of text, in ems. */
export type TextMeasurer = (text: string) => number;

// Widths are in ems. They are upper estimates, since fonts differ a little between platforms.
const MONOSPACE_WIDTH = 0.605;
const SANS_TOLERANCE = 1.03;
// Bold Georgia, the widest font of a heading, is up to this much wider than Helvetica.
const BOLD_SERIF_TOLERANCE = 1.15;
const MAX_LINE_HEIGHT = 1.35;
const FALLBACK_GLYPH_WIDTH = 1.05;
const EMOJI_WIDTH = 1.4;
// Scripts up to this code point are about as wide as Latin. Later ones, such as CJK, are full width.
const LAST_NARROW_CODE_POINT = 0x10ff;
const NARROW_PUNCTUATION = /[\u2010-\u2027]/;

type WidthLookup = (character: string) => number;
type FontName = Parameters<typeof StandardFontEmbedder.for>[0];
const getHelvetica = once(() =>
  StandardFontEmbedder.for(StandardFonts.Helvetica as string as FontName),
);

function createWidthLookup(getNarrowWidth: WidthLookup): WidthLookup {
  return memoize((character: string): number => {
    if (character.length > 1) return EMOJI_WIDTH;
    const isNarrow =
      character.charCodeAt(0) <= LAST_NARROW_CODE_POINT || NARROW_PUNCTUATION.test(character);
    return isNarrow ? getNarrowWidth(character) : FALLBACK_GLYPH_WIDTH;
  });
}

const WIDTH_LOOKUPS: Record<FontKind, WidthLookup> = {
  monospace: createWidthLookup(() => MONOSPACE_WIDTH),
  sans: createWidthLookup((character) => {
    const helvetica = getHelvetica();
    // Cyrillic, Greek and other letters outside the standard font are about as wide as a capital.
    const isEncodable = helvetica.encoding.canEncodeUnicodeCodePoint(character.charCodeAt(0));
    return helvetica.widthOfTextAtSize(isEncodable ? character : 'N', SANS_TOLERANCE);
  }),
};

/** Estimates the width of one row of text, in ems. */
export function measureText(text: string, font: FontKind): number {
  const getWidth = WIDTH_LOOKUPS[font];
  let width = 0;
  for (const character of text) width += getWidth(character);
  return width;
}

/** Breaks text into rows of at most `maxWidth` ems: at line breaks, spaces, or within long words. */
export function wrapText(text: string, font: FontKind | TextMeasurer, maxWidth: number): string[] {
  const getWidth = typeof font === 'string' ? (row: string) => measureText(row, font) : font;
  return text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, getWidth, maxWidth));
}

function wrapParagraph(paragraph: string, getWidth: TextMeasurer, maxWidth: number): string[] {
  if (getWidth(paragraph) <= maxWidth) return [paragraph];
  const words = paragraph.match(/\s*\S+/g) ?? [];
  const rows: string[] = [];
  let row = '';
  let rowWidth = 0;
  for (const word of words) {
    const units = getWidth(word) > maxWidth ? [...word] : [word];
    for (const unit of units) {
      const unitWidth = getWidth(unit);
      if (rowWidth + unitWidth <= maxWidth) {
        row += unit;
        rowWidth += unitWidth;
      } else {
        rows.push(row);
        row = unit.trimStart();
        rowWidth = getWidth(row);
      }
    }
  }
  return [...rows, row];
}

/** Returns an upper estimate, in points, of the height of a heading or label in any of the fonts. */
export function estimateTextHeight(text: string, fontSize: number, maxWidth: number): number {
  const rows = wrapText(text, 'sans', maxWidth / fontSize / BOLD_SERIF_TOLERANCE);
  return rows.length * fontSize * MAX_LINE_HEIGHT;
}
