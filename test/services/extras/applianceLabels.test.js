import { createCanvas, loadImage } from '@napi-rs/canvas';
import decodeQrCode from 'jsqr';
import { addProduct } from '../../../src/services/products/products.js';
import { printExtra } from '../../support/extraFixtures.js';
import { openTestLibrary } from '../../support/testLibrary.js';

const QR_CODE_PATTERN = /<svg xmlns.*?<\/svg>/gs;
// The printed width of 88 points at 150 dpi, the resolution of a printer's draft mode.
const SCAN_SIZE = 183;

async function decodeSvg(svg) {
  const image = await loadImage(
    Buffer.from(svg.replace('<svg', `<svg width="${SCAN_SIZE}" height="${SCAN_SIZE}"`)),
  );
  const canvas = createCanvas(SCAN_SIZE, SCAN_SIZE).getContext('2d');
  canvas.drawImage(image, 0, 0);
  return decodeQrCode(canvas.getImageData(0, 0, SCAN_SIZE, SCAN_SIZE).data, SCAN_SIZE, SCAN_SIZE).data;
}

let context;
beforeEach(async () => {
  context = await openTestLibrary();
});

const printLabels = (options) => printExtra(context, 'appliance_labels', options);

test("each printed label decodes to its product's link", async () => {
  const dryer = await addProduct(context, { name: 'Dryer', room: 'Laundry' });
  const oven = await addProduct(context, { name: 'Oven', room: 'Kitchen' });
  const links = await Promise.all((await printLabels()).match(QR_CODE_PATTERN).map(decodeSvg));
  expect(links).toEqual([`dogear://ask/${oven.id}`, `dogear://ask/${dryer.id}`]);
});

test('shows the name, brand and model', async () => {
  await addProduct(context, { name: 'Oven', brand: 'Kelvo', model: 'OV 60' });
  expect(await printLabels()).toMatch(/Oven.*Kelvo OV 60/s);
});

test('escapes the name and the model', async () => {
  await addProduct(context, { name: '<b>Oven', model: '<b>60' });
  expect(await printLabels()).toMatch(/&lt;b&gt;Oven.*&lt;b&gt;60/s);
});

test.each([
  [12, 1],
  [13, 2],
])('prints %i labels on %i sheet(s)', async (productCount, sheetCount) => {
  for (let index = 0; index < productCount; index += 1) await addProduct(context, { name: `Lamp ${index}` });
  expect((await printLabels()).match(/<section/g)).toHaveLength(sheetCount);
});

test('uses the chosen paper', async () => {
  await addProduct(context, { name: 'Oven' });
  expect(await printLabels({ paperSize: 'letter' })).toContain('size: 612pt 792pt');
});
