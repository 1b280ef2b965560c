import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';
import type { FontName } from '@/platform/printer';
import { measureText } from './textMetrics';

export interface TextStyle {
  font: FontName;
  size: number;
  /** `#rrggbb` */
  color: string;
}

/** A part of one row of text. */
export interface TextRun {
  text: string;
  /** In ems. It is an upper estimate for a fallback run. */
  width: number;
  /** The glyph codes in hexadecimal, or null for a fallback run: text that the font lacks. */
  glyphCodes: string | null;
}

interface Glyph {
  code: string;
  width: number;
}

// fontkit cannot read these from the files, since Expo has no decoder for UTF-16. The prefix marks
// an embedded font as a subset.
const POSTSCRIPT_NAMES: Record<FontName, string> = {
  regular: 'SUBSET+SourceSans3-Regular',
  semibold: 'SUBSET+SourceSans3-SemiBold',
  mono: 'SUBSET+SourceCodePro-Regular',
  monoSemibold: 'SUBSET+SourceCodePro-SemiBold',
};

const NON_ASCII = /[^ -~]/;
// A character with its combining marks and emoji modifiers, which one font must set together.
const CLUSTER = /.(?:[\p{M}\u200c\u{1f3fb}-\u{1f3ff}]|\u200d.?)*/gsu;
const LETTER = /\p{L}/u;
// The widest run of this many clusters fits on the page on which fallback text is printed.
const MAX_FALLBACK_RUN_LENGTH = 60;

/**
 * A font can share one glyph between such variants, and a PDF maps each glyph back to a single
 * character. Reporting software also writes a printed hyphen as a soft one (U+00AD).
 */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .replace(/[\p{Cc}\p{Z}]/gu, ' ')
    .replace(/[\u00ad\u2010\u2011]/g, '-');
}

/**
 * A bundled font within one PDF. It looks each character up once: pdf-lib would run fontkit's text
 * shaping for every string, which is slow without a JIT and makes ligatures that hinder searching.
 */
export class EmbeddedFont {
  private readonly glyphByCharacter = new Map<string, Glyph | null>();
  private readonly characterSet: ReadonlySet<number>;

  private constructor(readonly pdfFont: PDFFont) {
    this.characterSet = new Set(pdfFont.getCharacterSet());
  }

  static async embed(pdf: PDFDocument, name: FontName, bytes: Uint8Array): Promise<EmbeddedFont> {
    return new EmbeddedFont(
      await pdf.embedFont(bytes, { subset: true, customName: POSTSCRIPT_NAMES[name] }),
    );
  }

  /** Returns the width of one row of text, in ems. */
  readonly measureText = (text: string): number => {
    let width = 0;
    if (NON_ASCII.test(text)) {
      for (const run of this.splitIntoRuns(text)) width += run.width;
    } else {
      for (let index = 0; index < text.length; index += 1) {
        width += this.getGlyph(text.charAt(index))?.width ?? 0;
      }
    }
    return width;
  };

  splitIntoRuns(text: string): TextRun[] {
    if (!NON_ASCII.test(text)) return [this.createRun(text)];
    const clusters = normalizeText(text).match(CLUSTER) ?? [];
    const runs: TextRun[] = [];
    let startIndex = 0;
    for (let index = 0; index < clusters.length; index += 1) {
      if (this.getGlyph(clusters[index] as string)) continue;
      const endIndex = this.findFallbackEnd(clusters, index);
      runs.push(this.createRun(clusters.slice(startIndex, index).join('')));
      for (const part of chunk(clusters.slice(index, endIndex), MAX_FALLBACK_RUN_LENGTH)) {
        const runText = part.join('');
        runs.push({ text: runText, width: measureText(runText, 'sans'), glyphCodes: null });
      }
      startIndex = endIndex;
      index = endIndex - 1;
    }
    runs.push(this.createRun(clusters.slice(startIndex).join('')));
    return runs.filter((run) => run.text !== '');
  }

  /** A fallback run spans spaces, digits and punctuation, so that right-to-left words keep their order. */
  private findFallbackEnd(clusters: readonly string[], startIndex: number): number {
    let endIndex = startIndex + 1;
    for (let index = endIndex; index < clusters.length; index += 1) {
      const cluster = clusters[index] as string;
      if (!this.getGlyph(cluster)) endIndex = index + 1;
      else if (LETTER.test(cluster)) break;
    }
    return endIndex;
  }

  private createRun(text: string): TextRun {
    let glyphCodes = '';
    let width = 0;
    for (let index = 0; index < text.length; index += 1) {
      const glyph = this.getGlyph(text.charAt(index)) as Glyph;
      glyphCodes += glyph.code;
      width += glyph.width;
    }
    return { text, width, glyphCodes };
  }

  /** Returns null unless `cluster` is one UTF-16 code unit that the font has. */
  private getGlyph(cluster: string): Glyph | null {
    let glyph = this.glyphByCharacter.get(cluster);
    if (glyph === undefined) {
      glyph =
        cluster.length === 1 && this.characterSet.has(cluster.charCodeAt(0))
          ? {
              code: this.pdfFont.encodeText(cluster).asString(),
              width: this.pdfFont.widthOfTextAtSize(cluster, 1),
            }
          : null;
      this.glyphByCharacter.set(cluster, glyph);
    }
    return glyph;
  }
}
