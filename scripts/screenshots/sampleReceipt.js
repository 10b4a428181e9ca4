import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const PAGE_SIZE = [320, 480];
const MARGIN = 28;
const LINE_SPACING = 22;
const RULE = null;
const ROWS = [
  ['Receipt 20417', '1 March 2025'],
  RULE,
  ['Norda DW-640 dishwasher', '499.00'],
  ['Delivery and installation', '45.00'],
  ['Recycling of old appliance', '15.00'],
  RULE,
  ['Total', '559.00'],
  ['Paid by card', '559.00'],
  RULE,
  ['Serial number', 'FD 9512 004417'],
  ['Guarantee', '24 months'],
  RULE,
  ['Keep this receipt as proof of purchase.', ''],
];

/** Returns an invented shop's PDF receipt, as Playwright's file chooser takes it. */
export async function createSampleReceipt() {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const [width, height] = PAGE_SIZE;
  const page = pdf.addPage(PAGE_SIZE);
  const size = 11;
  page.drawText('Harbour Electrical', { x: MARGIN, y: height - 60, size: 22, font: boldFont });
  page.drawText('14 Quay Street, Northwick', { x: MARGIN, y: height - 80, size, font });
  ROWS.forEach((row, index) => {
    const y = height - 130 - index * LINE_SPACING;
    if (row === RULE) {
      page.drawRectangle({
        x: MARGIN,
        y: y + 4,
        width: width - 2 * MARGIN,
        height: 0.5,
        color: rgb(0.6, 0.6, 0.6),
      });
      return;
    }
    const [label, value] = row;
    page.drawText(label, { x: MARGIN, y, size, font });
    page.drawText(value, {
      x: width - MARGIN - boldFont.widthOfTextAtSize(value, size),
      y,
      size,
      font: boldFont,
    });
  });
  return { name: 'receipt.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}
