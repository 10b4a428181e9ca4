import { screen } from '@testing-library/react-native';
import { addProduct } from '../../src/services/products/products.js';
import { pressControl, renderApp } from './renderApp.js';

/** Renders the app with the manual that `addManual(context, productId)` adds, and opens it by its `title`. */
export async function openManualViewer(addManual, { title = 'User manual', ...options } = {}) {
  const app = await renderApp({
    ...options,
    seed: async (context) => addManual(context, (await addProduct(context, { name: 'Dishwasher' })).id),
  });
  await pressControl(/^Dishwasher/);
  await pressControl(new RegExp(`^${title}`));
  await screen.findByRole('heading', { name: title });
  return app;
}

export async function pressMenuAction(name) {
  await pressControl('More options');
  await pressControl(name);
}
