import { openPreview } from '../../preview/previewPage.js';
import { scene } from '../scene.js';

/** Runs in the page before the app. It breaks the adapter `name` as soon as the preview exposes it. */
function breakAdapter(name) {
  let dogear;
  Object.defineProperty(window, 'dogear', {
    get: () => dogear,
    set(value) {
      dogear = value;
      dogear.adapters[name] = undefined;
    },
  });
}

scene('a render error', async ({ page, t, capture }) => {
  await page.addInitScript(breakAdapter, 'DatePicker');
  await openPreview(page);
  await page.getByRole('button', { name: t('products:addProduct') }).click();
  await page.getByText(t('recovery.title')).waitFor();
  // The development build covers the app with its own report of the error.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await capture('startup-recovery');
});

scene('a library that cannot be opened', async ({ page, t, capture }) => {
  await openPreview(page);
  await page.addInitScript(breakAdapter, 'sqlite');
  await page.reload();
  await page.getByText(t('startFailure.title')).waitFor();
  await capture('startup-failure');
});
