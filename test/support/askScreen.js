import { fillField, pressControl, pressTab, renderApp } from './renderApp.js';

/** As renderApp, and opens the Ask tab. */
export async function renderAsk(options) {
  const app = await renderApp(options);
  await pressTab('Ask');
  return app;
}

export async function sendQuestion(text) {
  await fillField('Your question', text);
  await pressControl('Send question');
}
