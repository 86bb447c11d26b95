import type { PdfFailure } from '@domain/export/pdf-failure';
import type { FailureMessages } from './failure-messages';

export const pdfFailureMessages: FailureMessages<PdfFailure> = {
  pdfTimeout: 'The PDF took too long to make.',
};
