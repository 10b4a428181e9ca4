import { expect } from '@playwright/test';
import { FAKE_LINKS } from '../../../dev/standIns/httpAdapter.js';
import { createProductLink } from '../../../src/services/products/productLink.js';
import { openPreview, setControls } from '../../preview/previewPage.js';
import { scene } from '../scene.js';
import { waitForPageImages } from '../waitForPageImages.js';

const READ_TIMEOUT_MILLISECONDS = 120_000;
const LONG_PRODUCT_NAME = 'The slimline dishwasher in the holiday cottage by the lake, next to the boiler';
const DELETED_PRODUCT_ID = '0b0e7f5c-3d1a-4c55-9f43-2f6a1d7e8c90';

function waitUntilRead(page) {
  return page
    .getByRole('progressbar')
    .first()
    .waitFor({ state: 'hidden', timeout: READ_TIMEOUT_MILLISECONDS });
}

function waitForCitationThumbnails(page, t) {
  const [labelStart] = t('ask:citation.label', { pageNumber: '|' }).split('|');
  const citations = page.getByRole('button', { name: labelStart });
  return expect(citations.filter({ hasNot: page.locator('img') })).toHaveCount(0, {
    timeout: READ_TIMEOUT_MILLISECONDS,
  });
}

function createControls(page, t) {
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  const goBack = () =>
    page
      .getByRole('button', { name: t('actions.back'), exact: true })
      .last()
      .click();
  return {
    pressButton,
    openTab: (name) => page.getByRole('tab', { name: t(`tabs.${name}`) }).click(),
    goBack,
    async addProductWithLink(name, link) {
      await pressButton(t('products:addProduct'));
      await page.getByRole('textbox', { name: t('products:fields.name'), exact: true }).fill(name);
      await page.getByRole('radio', { name: t('products:sources.link') }).click();
      await page.getByLabel(t('products:link.label')).fill(link);
      await pressButton(t('products:form.save'));
      await page.getByRole('heading', { name }).waitFor();
      await goBack();
    },
    async selectScope(name) {
      await pressButton(t('ask:scope.label', { name: '' }));
      await page.getByRole('radio', { name }).click();
    },
    async sendQuestion(text) {
      await page.getByLabel(t('ask:composer.label')).fill(text);
      await pressButton(t('ask:composer.send'));
      await page
        .getByRole('button', { name: t('ask:deleteQuestion', { text }) })
        .first()
        .waitFor();
      await waitForCitationThumbnails(page, t);
    },
  };
}

async function openSampleAsk(page, t, parameters) {
  await openPreview(page, { scenario: 'sample', ...parameters });
  const controls = createControls(page, t);
  await controls.openTab('Ask');
  await page.getByLabel(t('ask:composer.label')).waitFor({ timeout: READ_TIMEOUT_MILLISECONDS });
  await waitUntilRead(page);
  return controls;
}

scene('ask without manuals', async ({ page, t, capture }) => {
  await openPreview(page);
  await createControls(page, t).openTab('Ask');
  await capture('ask-no-manuals');
  await page.evaluate(
    (url) => window.dogear.adapters.appLinks.openLink(url),
    createProductLink(DELETED_PRODUCT_ID),
  );
  await capture('ask-deleted-product');
});

scene('ask', async ({ page, t, capture }) => {
  const { pressButton, goBack, openTab, selectScope, sendQuestion, addProductWithLink } = await openSampleAsk(
    page,
    t,
  );
  await page.getByRole('heading', { name: t('ask:welcome.suggestions') }).waitFor();
  await capture('ask-welcome');

  await pressButton(t('ask:scope.label', { name: '' }));
  await capture('ask-scope-picker');
  await page.getByRole('radio', { name: 'Dishwasher' }).click();
  await sendQuestion('what does e5 mean?');
  await sendQuestion('how do I bake bread?');
  await capture('ask-answer');

  await pressButton(t('ask:codes.title'));
  await capture('ask-error-codes');
  await pressButton(/^E5/);
  await capture('ask-error-code-detail');
  await goBack();
  await page.getByRole('searchbox', { name: t('ask:codes.search') }).fill('Q77');
  await capture('ask-error-codes-no-match');
  await goBack();

  await sendQuestion('error ES');
  await capture('ask-did-you-mean');
  await sendQuestion('How do I clean the filter?');
  await capture('ask-steps');
  await setControls(page, { languageModel: 'echo' });
  await sendQuestion('how to clean the filter');
  await capture('ask-model-wording');

  await openTab('Home');
  await setControls(page, { network: 'offline' });
  await addProductWithLink(LONG_PRODUCT_NAME, FAKE_LINKS.pdf);
  await openTab('Ask');
  await selectScope(LONG_PRODUCT_NAME);
  await capture('ask-still-reading');
  await selectScope(t('allProducts'));
  await capture('ask-still-reading-notice');
  await setControls(page, { network: 'online' });
  await waitUntilRead(page);
  await sendQuestion('E7');
  await capture('ask-several-products');
  await pressButton(t('ask:codes.title'));
  await capture('ask-error-codes-all-products');
  await goBack();
  await page.getByLabel(t('ask:composer.label')).fill('Why is it so loud? '.repeat(28));
  await capture('ask-too-long');

  await page.evaluate(() => {
    window.dogear.adapters.textGenerator.generateText = () => new Promise(() => {});
  });
  await page.getByLabel(t('ask:composer.label')).fill('How do I add salt?');
  await pressButton(t('ask:composer.send'));
  await capture('ask-thinking');
});

scene('translation', async ({ page, t, capture }) => {
  const { pressButton, goBack, openTab, selectScope, sendQuestion } = await openSampleAsk(page, t);
  // The target language is English in every project, as it is after a choice in Settings.
  await openTab('Settings');
  await pressButton(t('translation:translateInto'));
  await page
    .getByRole('button', { name: t('translation:translateInto') })
    .last()
    .click();
  await capture('translation-languages');
  await page.getByRole('searchbox', { name: t('translation:picker.search') }).fill('English');
  await page.getByRole('radio').click();
  await page.getByRole('heading', { name: t('translation:settings.packs') }).waitFor();
  await goBack();

  await openTab('Ask');
  await selectScope('Coffee machine');
  await sendQuestion('How do I descale it?');
  await capture('translation-question-offer');
  await sendQuestion('F03');
  await pressButton(t('ask:answer.translate'));
  await capture('translation-answer-offer');
  await pressButton(/Bedienungsanleitung/);
  await page.getByRole('button', { name: t('viewer:modes.translation'), exact: true }).click();
  await waitForPageImages(page);
  await capture('translation-pack-offer');

  const pressPackButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();
  await pressPackButton('actions.notNow');
  await capture('translation-pack-declined');
  await setControls(page, { network: 'offline' });
  await pressPackButton('translation:pack.download');
  await capture('translation-pack-offline');
  for (const packDownload of ['fail', 'timeout', 'delay']) {
    await setControls(page, { network: 'online', packDownload });
    await pressPackButton('actions.retry');
    await capture(`translation-pack-${packDownload}`);
  }
  await setControls(page, { packDownload: 'succeed' });
  await capture('translation-page');
  await goBack();
  await capture('translation-answer');

  await openTab('Settings');
  await pressButton(t('translation:translateInto'));
  await capture('translation-settings');
  await pressButton(t('translation:settings.deletePack', { language: t('translation:languages.de') }));
  await capture('translation-delete-pack');
});
