export type PdfFailure = { kind: 'pdfTimeout' };
