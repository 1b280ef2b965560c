import type { PageSetup } from '@/platform/printer';

// US Letter. The bottom margin holds the stamp with the case name and the page number.
export const PORTRAIT_PAGE: PageSetup = {
  width: 612,
  height: 792,
  margins: { top: 54, right: 54, bottom: 62, left: 54 },
};

export const WIDE_PORTRAIT_PAGE: PageSetup = {
  ...PORTRAIT_PAGE,
  margins: { top: 42, right: 40, bottom: 62, left: 40 },
};

export const LANDSCAPE_PAGE: PageSetup = {
  width: 792,
  height: 612,
  margins: { top: 46, right: 48, bottom: 62, left: 48 },
};

export function getContentWidth({ width, margins }: PageSetup): number {
  return width - margins.left - margins.right;
}

export function getContentHeight({ height, margins }: PageSetup): number {
  return height - margins.top - margins.bottom;
}
