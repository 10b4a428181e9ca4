import { expect, test } from '@playwright/test';
import { createManualPdf } from '../../dev/sample/createManualPdf.js';
import { SAMPLE_MANUALS } from '../../dev/sample/sampleManuals.js';
import { chooseFiles, openPreview } from '../../scripts/preview/previewPage.js';
import { drawPagePhoto } from '../support/drawPagePhoto.js';

const READING_TIMEOUT_MILLISECONDS = 180_000;
const PHOTO_CONTENT = {
  heading: 'Descaling',
  lines: [
    'Descale the kettle once a month.',
    'Fill the jug with water and white vinegar, then rinse it twice.',
  ],
};
const QUESTION = 'How do I descale the kettle?';
// Words of the photo, the question and the imported PDF.
const PRIVATE_TEXT_PATTERN = /vinegar|descale|drain blocked/i;

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const waitUntilReady = (page) =>
  page.getByText('Ready', { exact: true }).waitFor({ timeout: READING_TIMEOUT_MILLISECONDS });

async function startProduct(page, name) {
  await pressButton(page, 'Add product');
  await page.getByLabel('Name', { exact: true }).fill(name);
}

async function importPdf(page) {
  const buffer = Buffer.from(await createManualPdf(SAMPLE_MANUALS.dishwasher));
  const file = { name: 'Spare.pdf', mimeType: 'application/pdf', buffer };
  await startProduct(page, 'Spare dishwasher');
  await chooseFiles(page, () => page.getByRole('radio', { name: 'Import file' }).click(), file);
  await page.getByText(file.name).waitFor();
  await pressButton(page, 'Save product');
  await waitUntilReady(page);
  await pressButton(page, 'Back');
}

async function recognizePhoto(page) {
  await startProduct(page, 'Kettle');
  await page.getByRole('radio', { name: 'Take photos' }).click();
  await pressButton(page, 'Save product');
  await chooseFiles(
    page,
    () => pressButton(page, 'Import from photo library'),
    drawPagePhoto('1.jpg', PHOTO_CONTENT),
  );
  await page.getByRole('heading', { name: '1 page' }).waitFor();
  await pressButton(page, 'Done');
  await waitUntilReady(page);
}

async function askQuestion(page) {
  await pressButton(page, 'Ask about this product');
  await page.getByLabel('Your question').fill(QUESTION);
  await pressButton(page, 'Send question');
  await page.getByText('white vinegar').first().waitFor();
}

async function completeReminder(page) {
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await page.getByRole('button', { name: 'Mark done' }).first().click();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
}

test('importing, recognizing, asking and completing a reminder send and log nothing', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  const logMessages = [];
  const isForeign = (url) => url.protocol !== 'data:' && url.origin !== new URL(baseURL).origin;
  context.on('request', (request) =>
    requests.push({ url: new URL(request.url()), body: request.postData() }),
  );
  context.on('console', (message) => logMessages.push(message.text()));
  await context.route(isForeign, (route) => route.abort());

  await openPreview(page, { scenario: 'sample' });
  await importPdf(page);
  await recognizePhoto(page);
  await askQuestion(page);
  await completeReminder(page);

  // The recognizer's worker loads its language data, which shows that workers' requests are recorded too.
  expect(requests.map(({ url }) => url.pathname)).toContainEqual(expect.stringContaining('traineddata'));
  expect(requests.filter(({ url }) => isForeign(url)).map(({ url }) => url.href)).toEqual([]);
  expect(requests.filter(({ url, body }) => PRIVATE_TEXT_PATTERN.test(`${url.search} ${body}`))).toEqual([]);
  expect(logMessages.filter((message) => PRIVATE_TEXT_PATTERN.test(message))).toEqual([]);
});
