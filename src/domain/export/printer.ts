/** Page dimensions in points (1/72 inch). */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /** Renders `html` to a PDF in the cache directory and returns its URI. */
  createPdf(html: string, pageLayout: PageLayout): Promise<string>;
  /** Opens the system print dialog. Resolves also when the user cancels. */
  printPdf(pdfUri: string): Promise<void>;
}
