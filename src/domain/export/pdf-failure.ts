export type PdfFailure = { kind: 'pdfEmpty' } | { kind: 'pdfTooLarge' } | { kind: 'pdfTimeout' };
