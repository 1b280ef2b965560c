export interface PageSetup {
  /** All values are in points. */
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface Printer {
  /** Renders a complete HTML document and returns the URI of a temporary PDF. */
  printToFile(html: string, pageSetup: PageSetup): Promise<string>;
  /** Opens the system print dialog. Cancelling it is not an error. */
  printFile(pdfUri: string): Promise<void>;
}
