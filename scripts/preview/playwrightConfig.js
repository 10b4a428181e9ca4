import { getLaunchOptions } from './chromium.js';
import { PHONE_VIEWPORT } from './previewPage.js';

const PORT = 8097;

/** The settings that browser flows and screenshots share. PREVIEW_URL names a preview that already runs. */
export const PREVIEW_CONFIG = {
  timeout: 360_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: `npm run dev -- --port ${PORT}`, cwd: process.cwd(), port: PORT, timeout: 180_000 },
};
