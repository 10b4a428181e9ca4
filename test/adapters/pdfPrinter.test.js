import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { createPdfPrinter } from '../../src/adapters/pdfPrinter.js';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const OPTIONS = { paper: { width: 595, height: 842, margin: 36 }, basePath: 'temporary/1/Home report' };
const fileStore = { importFile: jest.fn() };
const printer = createPdfPrinter({ fileStore });

beforeEach(() => printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' }));

test('moves the printed file to its shareable name', async () => {
  const document = await printer.createPdf('<p></p>', OPTIONS);
  expect(document).toEqual({ path: 'temporary/1/Home report.pdf', mimeType: 'application/pdf' });
  expect(fileStore.importFile).toHaveBeenCalledWith(
    'file:///cache/Print/1.pdf',
    'temporary/1/Home report.pdf',
  );
});

test("prints on the given paper, whatever the phone's text size", async () => {
  await printer.createPdf('<p></p>', OPTIONS);
  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p></p>',
    width: 595,
    height: 842,
    margins,
    textZoom: 100,
  });
});

test('reports a result without a uri as PDF_FAILED', async () => {
  printToFileAsync.mockResolvedValue({});
  await expect(printer.createPdf('<p></p>', OPTIONS)).rejects.toMatchObject({ code: 'PDF_FAILED' });
});

test('reports a rejected print as PDF_FAILED', async () => {
  printToFileAsync.mockRejectedValue(new Error('An error occured while writing the PDF data'));
  await expect(printer.createPdf('<p></p>', OPTIONS)).rejects.toMatchObject({ code: 'PDF_FAILED' });
});

test.each([
  ['US', 'letter'],
  ['JO', 'a4'],
  [null, 'a4'],
])('defaults region %s to %s paper', (regionCode, paperSize) => {
  getLocales.mockReturnValue([{ regionCode }]);
  expect(printer.getDefaultPaperSize()).toBe(paperSize);
});
