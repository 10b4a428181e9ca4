import { jest } from '@jest/globals';
import { replaceManualPage } from '../../../src/services/manuals/photoManual.js';
import { addProduct, deleteProduct } from '../../../src/services/products/products.js';
import { setTargetLanguage } from '../../../src/services/translation/languages.js';
import { translatePage } from '../../../src/services/translation/translatePage.js';
import { addGermanCoffeeMachine, addProductWithManual } from '../../support/askFixtures.js';
import { openTestLibrary } from '../../support/testLibrary.js';
import { addReadyPhotoManual, storePageImages, waitForManual } from '../../support/testManuals.js';

const GERMAN_TEXT = 'Stellen Sie eine Tasse unter den Auslauf und drücken Sie die Taste.';

async function openLibraryWithGermanPack() {
  const context = await openTestLibrary();
  await context.translator.downloadLanguagePack('de');
  return context;
}

test('keeps the steps of a page', async () => {
  const context = await openLibraryWithGermanPack();
  const { manual } = await addGermanCoffeeMachine(context);
  const { blocks } = await translatePage(context, { manualId: manual.id, pageNumber: 2 });

  expect(blocks.slice(1)).toMatchObject([
    { type: 'listItem', marker: '1.', text: '[en] Füllen Sie 100 ml Entkalker in den Tank.' },
    { type: 'listItem', marker: '2.', text: '[en] Spülen Sie danach mit klarem Wasser nach.' },
  ]);
});

test('keeps the heading and table rows of a page, with their codes unchanged', async () => {
  const context = await openLibraryWithGermanPack();
  const { manual } = await addGermanCoffeeMachine(context);
  const { blocks } = await translatePage(context, { manualId: manual.id, pageNumber: 3 });

  expect(blocks[0]).toMatchObject({ type: 'heading', text: '[en] Störungen beheben' });
  expect(blocks.at(-1).cells).toEqual(['F06', '[en] Gerät überhitzt', '[en] Lassen Sie das Gerät abkühlen.']);
});

test("uses each page's own language", async () => {
  const context = await openLibraryWithGermanPack();
  const pages = [GERMAN_TEXT, 'Place a cup under the spout and then press the button on the front.'];
  const { manual } = await addProductWithManual(context, 'Coffee machine', pages);
  const results = await Promise.all(
    [1, 2].map((pageNumber) => translatePage(context, { manualId: manual.id, pageNumber })),
  );

  expect(results.map((result) => result.status)).toEqual(['translated', 'alreadyInLanguage']);
});

test('returns the original text and the missing packs without downloading', async () => {
  const context = await openTestLibrary();
  const { manual } = await addProductWithManual(context, 'Coffee machine', [GERMAN_TEXT]);
  await setTargetLanguage(context, 'fr');

  expect(await translatePage(context, { manualId: manual.id, pageNumber: 1 })).toMatchObject({
    status: 'packMissing',
    missingPacks: ['de', 'fr'],
    blocks: [{ text: GERMAN_TEXT }],
  });
  expect(await context.translator.listLanguagePacks()).toEqual(['en']);
});

test('reports a page that has not been read', async () => {
  const context = await openLibraryWithGermanPack();
  const { manual } = await addGermanCoffeeMachine(context);
  await context.database.runStatement('UPDATE manualPages SET layoutJson = NULL');

  expect(await translatePage(context, { manualId: manual.id, pageNumber: 1 })).toEqual({
    status: 'unread',
    blocks: [],
  });
});

describe('the cache', () => {
  async function translatePhotoPage() {
    const context = await openLibraryWithGermanPack();
    const { id: productId } = await addProduct(context, { name: 'Coffee machine' });
    const manual = await addReadyPhotoManual(context, { productId, pages: [GERMAN_TEXT] });
    const page = { manualId: manual.id, pageNumber: 1 };
    await translatePage(context, page);
    return { context, productId, page };
  }

  test('serves a page without the translator', async () => {
    const { context, page } = await translatePhotoPage();
    const translateText = jest.spyOn(context.translator, 'translateText');

    expect(await translatePage(context, page)).toMatchObject({ blocks: [{ text: `[en] ${GERMAN_TEXT}` }] });
    expect(translateText).not.toHaveBeenCalled();
  });

  test('is separate for each target language', async () => {
    const { context, page } = await translatePhotoPage();
    await context.translator.downloadLanguagePack('fr');
    await setTargetLanguage(context, 'fr');

    expect(await translatePage(context, page)).toMatchObject({ blocks: [{ text: `[fr] ${GERMAN_TEXT}` }] });
  });

  test('is invalidated when the page is read again', async () => {
    const { context, page } = await translatePhotoPage();
    const newText = 'Spülen Sie die Brühgruppe einmal pro Woche unter warmem Wasser ab.';
    const [imagePath] = await storePageImages(context, [newText]);
    await replaceManualPage(context, { ...page, imagePath });
    await waitForManual(context, page.manualId);

    expect(await translatePage(context, page)).toMatchObject({ blocks: [{ text: `[en] ${newText}` }] });
  });

  test('is deleted with the product', async () => {
    const { context, productId } = await translatePhotoPage();
    await deleteProduct(context, productId);

    expect(await context.database.selectRows('SELECT * FROM pageTranslations')).toEqual([]);
  });
});
