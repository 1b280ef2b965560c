import { memoize } from 'es-toolkit';
import type { FontName } from '@/platform/printer';
import type { EmbeddedFont, TextStyle } from './EmbeddedFont';
import type { FallbackText } from './FallbackText';

export type EmbeddedFonts = Record<FontName, EmbeddedFont>;

/** In points, from the top left corner of the page. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

const roundCoordinate = (value: number): number => Math.round(value * 100) / 100;

/** Returns the operator that sets the fill color to `color`, mixed with white at `opacity`. */
function formatFillColor(color: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const intensity = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return (1 - opacity * (1 - intensity)).toFixed(3);
  });
  return `${channels.join(' ')} rg`;
}

const formatOpaqueColor = memoize((color: string) => formatFillColor(color, 1));

/**
 * Collects the content stream of one page. It writes operators as text, since pdf-lib's drawing
 * methods allocate dozens of objects for each call. The origin is the top left corner.
 */
export class PageCanvas {
  private readonly operators: string[] = [];
  private fillOperator = '';

  constructor(
    private readonly fonts: EmbeddedFonts,
    private readonly fallbackText: FallbackText,
    private readonly pageHeight: number,
  ) {}

  /** Returns the width of one row of text, in points. */
  measureText(text: string, { font, size }: TextStyle): number {
    return this.fonts[font].measureText(text) * size;
  }

  /** Returns `style`, at a smaller size if `text` would be wider than `maxWidth`. */
  shrinkToFit(text: string, style: TextStyle, maxWidth: number): TextStyle {
    return { ...style, size: style.size * Math.min(1, maxWidth / this.measureText(text, style)) };
  }

  /** Draws one row of text from `x`, and returns the x at which it ends. */
  drawText(text: string, x: number, baseline: number, style: TextStyle): number {
    const y = roundCoordinate(this.pageHeight - baseline);
    const size = roundCoordinate(style.size);
    let runX = x;
    for (const run of this.fonts[style.font].splitIntoRuns(text)) {
      if (run.glyphCodes === null) {
        this.operators.push(this.fallbackText.createOperators(run.text, runX, y, style));
      } else if (run.glyphCodes !== '') {
        this.setFillOperator(formatOpaqueColor(style.color));
        const position = `${roundCoordinate(runX)} ${y}`;
        this.operators.push(
          `BT /${style.font} ${size} Tf ${position} Td <${run.glyphCodes}> Tj ET`,
        );
      }
      runX += run.width * size;
    }
    return runX;
  }

  drawRightAlignedText(text: string, right: number, baseline: number, style: TextStyle): void {
    this.drawText(text, right - this.measureText(text, style), baseline, style);
  }

  drawCenteredText(text: string, center: number, baseline: number, style: TextStyle): void {
    this.drawText(text, center - this.measureText(text, style) / 2, baseline, style);
  }

  /** An `opacity` below 1 lightens the color. The fill itself is opaque, as PDF/A-1 requires. */
  fillRectangle({ x, y, width, height }: Rectangle, color: string, opacity = 1): void {
    this.setFillOperator(
      opacity === 1 ? formatOpaqueColor(color) : formatFillColor(color, opacity),
    );
    const operands = [x, this.pageHeight - y - height, width, height].map(roundCoordinate);
    this.operators.push(`${operands.join(' ')} re f`);
  }

  drawOutline({ x, y, width, height }: Rectangle, color: string, thickness: number): void {
    this.fillRectangle({ x, y, width, height: thickness }, color);
    this.fillRectangle({ x, y: y + height, width: width + thickness, height: thickness }, color);
    this.fillRectangle({ x, y, width: thickness, height }, color);
    this.fillRectangle({ x: x + width, y, width: thickness, height }, color);
  }

  getContentStream(): string {
    return this.operators.join('\n');
  }

  private setFillOperator(operator: string): void {
    if (operator !== this.fillOperator) this.operators.push(operator);
    this.fillOperator = operator;
  }
}
