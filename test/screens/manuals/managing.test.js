import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { FAKE_LINKS } from '../../../dev/standIns/httpAdapter.js';
import { addManualFromLink } from '../../../src/services/manuals/linkManual.js';
import { renameManual } from '../../../src/services/manuals/manuals.js';
import { savePhotoPages } from '../../../src/services/manuals/photoManual.js';
import { photographPages } from '../../support/captureSteps.js';
import { fillField, pressControl } from '../../support/renderApp.js';
import { addReadyPhotoManual, storePageImages, waitForManual } from '../../support/testManuals.js';
import { openManualViewer, pressMenuAction } from '../../support/viewerSteps.js';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const FILTER_PAGE = 'Rinse the filter under running water once a month.';
const SALT_PAGE = 'Refill the salt when the symbol lights up on the panel.';

function openPhotoManual(pages = [FILTER_PAGE]) {
  return openManualViewer((context, productId) => addReadyPhotoManual(context, { productId, pages }));
}

/** Opens a manual that failed because the recognizer rejected. `recognizeText` is that recognizer's mock. */
async function openFailedManual() {
  let recognizeText;
  const app = await openManualViewer(async (context, productId) => {
    recognizeText = jest
      .spyOn(context.textRecognizer, 'recognizeText')
      .mockRejectedValue(new Error('model crashed'));
    const imagePaths = await storePageImages(context, [FILTER_PAGE]);
    const { id } = await savePhotoPages(context, { productId, title: 'User manual', imagePaths });
    await waitForManual(context, id);
  });
  return { ...app, recognizeText };
}

function openLinkedManual(link, controls) {
  return openManualViewer(
    async (context, productId) => {
      const { id } = await addManualFromLink(context, { productId, link });
      await renameManual(context, id, 'User manual');
      await waitForManual(context, id);
    },
    { controls },
  );
}

test('renames a manual', async () => {
  await openPhotoManual();
  await pressMenuAction('Rename');
  await fillField('Title', 'Quick guide');
  await pressControl('Save');
  expect(await screen.findByRole('heading', { name: 'Quick guide' })).toBeOnTheScreen();
});

test('refuses an empty title', async () => {
  await openPhotoManual();
  await pressMenuAction('Rename');
  await fillField('Title', '  ');
  await pressControl('Save');
  expect(await screen.findByText('Enter a title for the manual.')).toBeOnTheScreen();
});

test('shares a manual as a PDF', async () => {
  const { adapters } = await openLinkedManual(FAKE_LINKS.pdf);
  await pressMenuAction('Share as PDF');
  await waitFor(() =>
    expect(adapters.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );
});

test('deletes a manual after confirmation and returns to its product', async () => {
  await openPhotoManual();
  await pressMenuAction('Delete manual');
  await pressControl('Delete');
  expect(await screen.findByText('No manual yet')).toBeOnTheScreen();
});

test('adds pages to a photographed manual', async () => {
  const app = await openPhotoManual();
  await pressMenuAction('Add pages');
  await photographPages(app, [SALT_PAGE]);
  await pressControl('Done');
  expect(await screen.findByRole('img', { name: 'Page 1 of 2' })).toBeOnTheScreen();
});

test('retakes a page that is hard to read', async () => {
  const app = await openPhotoManual([FILTER_PAGE, '']);
  await pressControl('Page 2, hard to read');
  await pressControl('Retake');
  await photographPages(app, [SALT_PAGE]);
  await pressControl('Show as text');
  expect(await screen.findByText(SALT_PAGE)).toBeOnTheScreen();
});

test('shows a photo that was taken sideways upright', async () => {
  await openManualViewer(async (context, productId) => {
    const imagePaths = await storePageImages(context, [`${FILTER_PAGE}\n${SALT_PAGE}`], { rotation: 90 });
    const { id } = await savePhotoPages(context, { productId, title: 'User manual', imagePaths });
    await waitForManual(context, id);
  });
  expect(await screen.findByTestId('page-image')).toHaveStyle({ transform: [{ rotate: '90deg' }] });
});

test('keeps the pages of a failed manual viewable', async () => {
  await openFailedManual();
  expect(await screen.findByRole('img', { name: 'Page 1 of 1' })).toBeOnTheScreen();
});

test('reads a failed manual again with Re-scan', async () => {
  const { recognizeText } = await openFailedManual();
  recognizeText.mockRestore();
  await pressControl('Re-scan');
  await pressControl('Show as text');
  expect(await screen.findByText(FILTER_PAGE)).toBeOnTheScreen();
});

test('shows progress and keeps the screen awake while pages are read', async () => {
  const { recognizeText } = await openFailedManual();
  let rejectRecognition;
  recognizeText.mockReturnValueOnce(
    new Promise((_, reject) => {
      rejectRecognition = reject;
    }),
  );
  useKeepAwake.mockClear();

  await pressControl('Re-scan');

  expect(await screen.findByText('Reading page 1 of 1')).toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();
  rejectRecognition(new Error('model crashed'));
  await screen.findByRole('button', { name: 'Re-scan' });
});

test('shows that a link waits for a connection', async () => {
  await openLinkedManual(FAKE_LINKS.pdf, { network: 'offline' });
  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
});

test('names the cause of a failed download', async () => {
  await openLinkedManual(FAKE_LINKS.notFound);
  expect(await screen.findByText(/error 404/)).toBeOnTheScreen();
});
