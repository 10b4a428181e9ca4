import { openPreview, setControls } from '../../preview/previewPage.js';
import { scene } from '../scene.js';
import { waitForPageImages } from '../waitForPageImages.js';

const RECOGNITION_TIMEOUT = { timeout: 90_000 };

function createButtonPresser(page, t) {
  return (key, values) =>
    page
      .getByRole('button', { name: t(key, values), exact: true })
      .last()
      .click();
}

async function openNewProductCapture(page, t, parameters) {
  const pressButton = createButtonPresser(page, t);
  await openPreview(page, parameters);
  await pressButton('products:addProduct');
  await page.getByLabel(t('products:fields.name'), { exact: true }).fill('Dishwasher');
  await page.getByRole('radio', { name: t('products:sources.photos') }).click();
  await pressButton('products:form.save');
  return pressButton;
}

/** Makes the recognizer find nothing ('blank'), reject ('fail'), or work again ('restore'). */
function overrideRecognizer(page, behaviour) {
  return page.evaluate((name) => {
    const { textRecognizer } = window.dogear.adapters;
    window.originalRecognizeText ??= textRecognizer.recognizeText;
    textRecognizer.recognizeText = {
      blank: async () => ({
        text: '',
        confidence: 0,
        rejectedLength: 0,
        width: 1080,
        height: 1560,
        lines: [],
      }),
      fail: () => Promise.reject(new Error('recognizer failure')),
      restore: window.originalRecognizeText,
    }[name];
  }, behaviour);
}

scene('page capture', async ({ page, t, capture }) => {
  const pressButton = await openNewProductCapture(page, t, { cameraPermission: 'denied' });
  await page.getByText(t('capture:denied.title')).waitFor();
  await capture('capture-denied');
  await setControls(page, { cameraPermission: 'granted', cameraStatus: 'broken' });
  await page.getByText(t('capture:failed.title')).waitFor();
  await capture('capture-camera-failed');
  await setControls(page, { cameraStatus: 'working' });
  await pressButton('common:actions.retry');
  await capture('capture-empty');
  for (let shotCount = 0; shotCount < 4; shotCount += 1) await pressButton('capture:camera.takePhoto');
  await page.getByRole('button', { name: t('capture:preview.title', { pageNumber: 4 }) }).waitFor();
  await capture('capture-pages');

  await pressButton('capture:preview.title', { pageNumber: 2 });
  await capture('capture-preview');
  await pressButton('common:actions.delete');
  await capture('capture-delete');
  await pressButton('capture:preview.deleteConfirm');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton('common:actions.close');
  await capture('capture-leave');
  await pressButton('capture:leave.keep');
  await page.getByRole('button', { name: t('capture:draft.resume') }).waitFor();
  await capture('capture-draft');

  await overrideRecognizer(page, 'fail');
  await pressButton('capture:draft.resume');
  await pressButton('common:actions.done');
  await page.getByRole('button', { name: t('capture:defaultTitle') }).click();
  await page.getByRole('searchbox', { name: t('viewer:search.label') }).waitFor();
  await waitForPageImages(page);
  await capture('viewer-failed');
  await overrideRecognizer(page, 'restore');
  await pressButton('viewer:failed.rescan');
  await capture('viewer-reading');
  await page
    .getByRole('progressbar')
    .first()
    .waitFor({ state: 'hidden', ...RECOGNITION_TIMEOUT });

  await overrideRecognizer(page, 'blank');
  await pressButton('common:actions.more');
  await pressButton('viewer:menu.retakePage', { pageNumber: 1 });
  await page.getByText(t('capture:retake.hint')).waitFor();
  await capture('capture-retake');
  await pressButton('capture:camera.takePhoto');
  await page.getByText(t('viewer:hardToRead.title')).waitFor(RECOGNITION_TIMEOUT);
  await waitForPageImages(page);
  await capture('viewer-hard-to-read');
  await pressButton('viewer:modes.text');
  await capture('viewer-no-text');
});

scene('label scan', async ({ page, t, capture }) => {
  const pressButton = createButtonPresser(page, t);
  await openPreview(page, { cameraSubject: 'label' });
  await pressButton('products:addProduct');
  await page.getByRole('button', { name: t('products:form.scanLabel') }).click();
  await capture('capture-label');

  await overrideRecognizer(page, 'blank');
  await pressButton('capture:camera.takePhoto');
  await page.getByText(t('capture:label.notFoundTitle')).waitFor();
  await capture('capture-label-not-found');

  await overrideRecognizer(page, 'restore');
  await pressButton('capture:label.scanAgain');
  await pressButton('capture:camera.takePhoto');
  await capture('capture-label-reading');
  await page.getByText(t('capture:label.checkMessage')).waitFor(RECOGNITION_TIMEOUT);
  await capture('capture-label-review');
});
