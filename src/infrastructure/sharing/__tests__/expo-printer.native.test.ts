import { printAsync, printToFileAsync } from 'expo-print';

import { expoPrinter } from '../expo-printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PDF_URI = 'file:///cache/Print/book.pdf';

function rejectPrinting(code: string): void {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

it('renders a PDF in whole points, with margins and without the system font scale', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });

  const uri = await expoPrinter.createPdf('<h1>Rösti</h1>', { width: 595.28, height: 841.89, margin: 54 });

  expect(uri).toBe(PDF_URI);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<h1>Rösti</h1>',
    width: 595,
    height: 842,
    margins: { top: 54, right: 54, bottom: 54, left: 54 },
    textZoom: 100,
  });
});

it('opens the print dialog for the PDF', async () => {
  await expoPrinter.printPdf(PDF_URI);

  expect(printAsync).toHaveBeenLastCalledWith({ uri: PDF_URI });
});

it('resolves when the user cancels the iOS dialog', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');

  await expect(expoPrinter.printPdf(PDF_URI)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(expoPrinter.printPdf(PDF_URI)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
