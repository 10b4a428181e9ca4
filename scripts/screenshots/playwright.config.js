import { defineConfig } from '@playwright/test';
import { PREVIEW_CONFIG } from '../preview/playwrightConfig.js';

export default defineConfig({
  ...PREVIEW_CONFIG,
  testDir: 'scenes',
  testMatch: '*.js',
  outputDir: `../../test-results/screenshots-${process.ppid}`,
  fullyParallel: true,
  use: { ...PREVIEW_CONFIG.use, reducedMotion: 'reduce', deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { viewport: { width: 320, height: 640 } } },
    { name: 'large-text', use: { textScale: 2 } },
    { name: 'arabic', use: { locale: 'ar' } },
  ],
});
