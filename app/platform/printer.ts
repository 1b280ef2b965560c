export interface PageSetup {
  /** All values are in points. */
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

/** The bundled fonts: Source Sans 3 and Source Code Pro, each in two weights. */
export type FontName = 'regular' | 'semibold' | 'mono' | 'monoSemibold';

export interface Printer {
  /** Returns the TrueType file of a bundled font, for pages that the app draws itself. */
  readFont(name: FontName): Promise<Uint8Array>;
  /** Renders a complete HTML document and returns the URI of a temporary PDF. */
  printToFile(html: string, pageSetup: PageSetup): Promise<string>;
  /**
   * Opens the system print dialog. Cancelling it is not an error. Android reads the file after
   * this resolves, so the caller must leave it for the clean-up at the next launch.
   */
  printFile(pdfUri: string): Promise<void>;
}

/** Adds the CSS `@page` rule from which Chromium, and so Android, takes its page margins. */
export function insertPageRule(html: string, { width, height, margins }: PageSetup): string {
  const margin = `${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt`;
  const pageRule = `@page{size:${width}pt ${height}pt;margin:${margin}}`;
  return html.replace('</head>', `<style>${pageRule}</style></head>`);
}
