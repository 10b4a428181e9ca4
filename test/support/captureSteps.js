import { screen } from '@testing-library/react-native';
import { addProduct } from '../../src/services/products/products.js';
import { pressControl, renderApp } from './renderApp.js';

/** Renders the app with one product, and opens Page capture for it. `options` are those of renderApp. */
export async function openPageCapture(options) {
  const app = await renderApp({ seed: (context) => addProduct(context, { name: 'Dishwasher' }), ...options });
  await pressControl(/^Dishwasher/);
  await pressControl('Add manual');
  await pressControl('Take photos');
  return app;
}

/** Taps the shutter once for each page text. */
export async function photographPages({ adapters }, pages) {
  adapters.camera.nextPages.push(...pages);
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  for (let shotCount = 0; shotCount < pages.length; shotCount += 1) await pressControl('Take photo');
}
