import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, test } from '@playwright/test';
import { chooseFiles, openPreview } from '../../scripts/preview/previewPage.js';

const WHITE_PIXEL = [255, 255, 255, 255];

async function readCenterPixel(imageBytes) {
  const image = await loadImage(imageBytes);
  const graphics = createCanvas(1, 1).getContext('2d');
  graphics.drawImage(image, -image.width / 2, -image.height / 2);
  return [...graphics.getImageData(0, 0, 1, 1).data];
}

test('a transparent PNG is shared with a white background', async ({ page }) => {
  const pressButton = (name) => page.getByRole('button', { name }).last().click();
  const file = {
    name: 'receipt.png',
    mimeType: 'image/png',
    buffer: createCanvas(200, 200).encodeSync('png'),
  };
  await openPreview(page);
  await pressButton('Add product');
  await page.getByLabel('Name', { exact: true }).fill('Oven');
  await pressButton('Save product');
  await pressButton('Add receipt');
  await chooseFiles(page, () => pressButton('Import file'), file);
  await pressButton('Receipt photo');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton('Share receipt')]);

  expect(await readCenterPixel(await download.path())).toEqual(WHITE_PIXEL);
});
