import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { createMessageTranslator } from '../adapters/translateMessage.js';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const SETTLE_MILLISECONDS = 500;
const REPORTED_IMPACTS = ['serious', 'critical'];

/** Runs in the page. A browser has no system text size, so this scales text as a phone would. */
function scaleText(textScale) {
  for (const element of document.querySelectorAll('div[dir]:not([aria-hidden]), h1, input, textarea')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (element.dataset.isScaled || !fontFamily.includes('Jakarta')) continue;
    // Tab labels and large titles set maxFontSizeMultiplier.
    const isCapped = element.closest('[role=tablist]') || parseFloat(fontSize) >= 32;
    const scale = isCapped ? 1.2 : textScale;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.isScaled = 'true';
  }
}

async function listAccessibilityFindings(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter((violation) => REPORTED_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Playwright's `test`, with `t` for the project's language and `capture(name)` to write a screenshot. */
export const scene = test.extend({
  textScale: [1, { option: true }],
  t: ({ locale }, provide) => provide(createMessageTranslator(locale.split('-')[0])),
  async capture({ page, textScale }, provide, { project }) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    page.on('pageerror', (error) => console.error(error));
    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_MILLISECONDS);
      if (textScale !== 1) await page.evaluate(scaleText, textScale);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png`, caret: 'hide' });
      if (['light', 'dark'].includes(project.name)) {
        expect.soft(await listAccessibilityFindings(page), `axe findings in ${name}`).toEqual([]);
      }
    });
  },
});
