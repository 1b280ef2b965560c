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

// System fonts only: Android starts printing without waiting for a font to load.
const SANS_FONT = 'Helvetica,Arial,Roboto,sans-serif';
export const SERIF_FONT = 'Georgia,"Times New Roman","Noto Serif",serif';
export const MONOSPACE_FONT = 'Menlo,"Liberation Mono","Droid Sans Mono",monospace';

export const TEXT_COLOR = '#16191d';
export const SECONDARY_COLOR = '#555c66';
export const WARNING_COLOR = '#8f3f00';
export const RULE_COLOR = '#c9cdd3';
export const HIGHLIGHT_COLOR = '#ffe680';
export const HIGHLIGHT_BORDER_COLOR = '#b89400';

// iOS can omit backgrounds and some users print in black and white, so a highlight also has an
// outline, and a swatch is drawn as a border.
const BASE_CSS = `
*{box-sizing:border-box;-webkit-print-color-adjust:exact;print-color-adjust:exact}
html{-webkit-text-size-adjust:100%}
body{margin:0;font:10pt/1.35 ${SANS_FONT};color:${TEXT_COLOR};overflow-wrap:anywhere;
  font-variant-ligatures:none}
h1,h2,p{margin:0}
mark{color:inherit;background:${HIGHLIGHT_COLOR};outline:.5pt solid ${HIGHLIGHT_BORDER_COLOR}}
u{text-decoration-thickness:.9pt;text-underline-offset:1.6pt;text-decoration-skip-ink:none}
.swatch{display:inline-block;border:.36em solid;margin-right:.4em}
.secondary{color:${SECONDARY_COLOR}}
.restriction{padding:1pt 0 2pt;font:bold 8pt/1.25 ${SANS_FONT};color:${WARNING_COLOR}}
.erratum{padding:1pt 0;font:italic 9pt/1.3 ${SANS_FONT};color:${WARNING_COLOR}}
.multiline{white-space:pre-wrap}
.unbroken{break-inside:avoid;page-break-inside:avoid}
.new-page{break-before:page;page-break-before:always}
.content>:first-child{break-before:auto;page-break-before:auto}
.title-block{margin-bottom:6pt}
.title-block .case{font:13pt/1.3 ${SERIF_FONT}}
.title-block h1{font:bold 22pt/1.25 ${SERIF_FONT};padding:2pt 0 7pt;margin-bottom:8pt;
  border-bottom:1.5pt solid}
.field{display:flex;font-size:9.5pt;padding:1.5pt 0}
.field>:first-child{flex:0 0 76pt;color:${SECONDARY_COLOR}}
`;

/**
 * The content security policy blocks all network requests. The fixed body width makes WebKit,
 * which otherwise prints CSS points about 7% larger than Chromium, shrink the page to the same scale.
 */
export function renderHtmlDocument(pageSetup: PageSetup, css: string, bodyHtml: string): string {
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<style>${BASE_CSS}body{width:${getContentWidth(pageSetup)}pt}${css}</style></head>
<body>${bodyHtml}</body></html>`;
}
