import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '@domain/export/printer';
import { hasErrorCode } from '@infrastructure/system/native-error';

const IOS_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const expoPrinter: Printer = {
  async createPdf(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({
      html,
      // Android takes whole points.
      width: Math.round(width),
      height: Math.round(height),
      // Only iOS reads `margins`; Android takes them from the @page rule in `html`.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView otherwise scales the text by the system's font size setting.
      textZoom: 100,
    });
    return uri;
  },
  /** Android resolves when the dialog opens and reads `pdfUri` later, so the file must outlive the call. */
  async printPdf(pdfUri) {
    try {
      await printAsync({ uri: pdfUri });
    } catch (error) {
      if (!hasErrorCode(error, IOS_CANCELLED_CODE)) throw error;
    }
  },
};
