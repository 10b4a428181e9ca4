import { addGermanCoffeeMachine } from './askFixtures.js';
import { pressControl, renderApp } from './renderApp.js';

/** As renderApp, and opens the coffee machine's manual from Home. */
export async function renderGermanManual(options) {
  const app = await renderApp({ seed: addGermanCoffeeMachine, ...options });
  await pressControl(/Coffee machine/);
  await pressControl(/^Bedienungsanleitung/);
  return app;
}

export async function renderTranslatedPage(options) {
  const app = await renderGermanManual(options);
  await pressControl('Translate');
  return app;
}
