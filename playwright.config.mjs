import { defineConfig } from '@playwright/test';
import { PREVIEW_CONFIG } from './scripts/preview/playwrightConfig.js';

export default defineConfig({ ...PREVIEW_CONFIG, testDir: 'test/e2e' });
