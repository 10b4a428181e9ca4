import { act, screen } from '@testing-library/react-native';
import { importManualFile } from '../../../src/services/manuals/importManualFile.js';
import { addProduct } from '../../../src/services/products/products.js';
import { declineLanguagePacks } from '../../../src/services/translation/languagePacks.js';
import { setTargetLanguage } from '../../../src/services/translation/languages.js';
import {
  addGermanCoffeeMachine,
  addGermanManualWithPack,
  addProductWithManual,
} from '../../support/askFixtures.js';
import { pressControl } from '../../support/renderApp.js';
import { createPickedPdf, suspendCall } from '../../support/testManuals.js';
import { renderTranslatedPage } from '../../support/translationScreen.js';

const ORIGINAL_TEXT = 'Stellen Sie eine Tasse unter den Auslauf und drücken Sie die Taste.';
const TRANSLATED_TEXT = `[en] ${ORIGINAL_TEXT}`;

function addManualOf(pages) {
  return (context) => addProductWithManual(context, 'Coffee machine', pages, 'Bedienungsanleitung');
}

describe('a translated page', () => {
  test('credits Google', async () => {
    await renderTranslatedPage({ seed: addGermanManualWithPack });

    expect(await screen.findByText('Translated from German by Google Translate')).toBeOnTheScreen();
  });

  test('follows the user to another page', async () => {
    await renderTranslatedPage({ seed: addGermanManualWithPack });
    await pressControl('Page 2');

    expect(await screen.findByRole('heading', { name: '[en] Gerät entkalken' })).toBeOnTheScreen();
  });

  test('returns to the original with one tap', async () => {
    await renderTranslatedPage({ seed: addGermanManualWithPack });
    await screen.findByText(TRANSLATED_TEXT);
    await pressControl('Show the original page');

    expect(screen.queryByText(TRANSLATED_TEXT)).not.toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { adapters } = await renderTranslatedPage({ seed: addGermanManualWithPack });
    await screen.findByText(TRANSLATED_TEXT);
    jest.spyOn(adapters.translator, 'translateText').mockRejectedValueOnce(new Error('translation failed'));
    await pressControl('Page 2');
    await pressControl('Try again');

    expect(await screen.findByText('[en] Gerät entkalken')).toBeOnTheScreen();
  });
});

describe('a page that is not translated', () => {
  test('says that it is already in the target language', async () => {
    await renderTranslatedPage({
      async seed(context) {
        await addGermanCoffeeMachine(context);
        await setTargetLanguage(context, 'de');
      },
    });

    expect(await screen.findByText('This page is already in German.')).toBeOnTheScreen();
  });

  test('says that its language is unsupported', async () => {
    const basqueText = 'Garbitu iragazkia ur hotzarekin hilean behin, eta ondoren jarri berriro bere lekuan.';
    await renderTranslatedPage({ seed: addManualOf([basqueText]) });

    expect(await screen.findByText('Basque can’t be translated on this phone')).toBeOnTheScreen();
    expect(screen.getByText(basqueText)).toBeOnTheScreen();
  });

  test('says that it has no text', async () => {
    await renderTranslatedPage({ seed: addManualOf(['', ORIGINAL_TEXT]) });

    expect(await screen.findByText('No text on this page')).toBeOnTheScreen();
  });
});

test('a page that has not been read yet says so until its translation is ready', async () => {
  const { seeded: suspension } = await renderTranslatedPage({
    async seed(context) {
      await context.manualQueue.stop();
      await context.translator.downloadLanguagePack('de');
      const { id: productId } = await addProduct(context, { name: 'Coffee machine' });
      const file = createPickedPdf([ORIGINAL_TEXT], 'Bedienungsanleitung.pdf');
      await importManualFile(context, { productId, file });
      return suspendCall(context.pdfReader, 'extractPageLayout', 1);
    },
  });

  expect(await screen.findByText('This page hasn’t been read yet')).toBeOnTheScreen();
  suspension.resume();
  expect(await screen.findByText(TRANSLATED_TEXT)).toBeOnTheScreen();
});

describe('a missing language pack', () => {
  test('is offered with its language and size, above the original text', async () => {
    await renderTranslatedPage();

    expect(await screen.findByText('Download German?')).toBeOnTheScreen();
    expect(screen.getByText(/about 30 MB/)).toBeOnTheScreen();
    expect(screen.getByText(ORIGINAL_TEXT)).toBeOnTheScreen();
  });

  test('is not offered again on another page after Not now', async () => {
    await renderTranslatedPage();
    await pressControl('Not now');
    await pressControl('Page 2');

    expect(await screen.findByText('Needs German')).toBeOnTheScreen();
    expect(screen.queryByText('Download German?')).not.toBeOnTheScreen();
  });

  test('can still be downloaded after it was declined', async () => {
    await renderTranslatedPage({
      async seed(context) {
        await addGermanCoffeeMachine(context);
        await declineLanguagePacks(context, ['de']);
      },
    });
    await pressControl('Download');

    expect(await screen.findByText(TRANSLATED_TEXT)).toBeOnTheScreen();
  });

  test('shows its download, and then the translation', async () => {
    const { adapters } = await renderTranslatedPage({ controls: { packDownload: 'delay' } });
    await pressControl('Download');

    expect(await screen.findByText('Downloading German')).toBeOnTheScreen();
    await act(async () => adapters.controls.setState({ packDownload: 'succeed' }));
    expect(await screen.findByText(TRANSLATED_TEXT)).toBeOnTheScreen();
  });

  test.each([
    [{ network: 'offline' }, 'You’re offline'],
    [{ packDownload: 'fail' }, 'German couldn’t be downloaded'],
    [{ packDownload: 'timeout' }, 'The download took too long'],
  ])('with controls %j says "%s" and can be retried', async (controls, expectedText) => {
    const { adapters } = await renderTranslatedPage({ controls });
    await pressControl('Download');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await act(async () => adapters.controls.setState({ network: 'online', packDownload: 'succeed' }));
    await pressControl('Try again');
    expect(await screen.findByText(TRANSLATED_TEXT)).toBeOnTheScreen();
  });
});
