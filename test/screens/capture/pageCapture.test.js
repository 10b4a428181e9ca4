import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { addCapturePage } from '../../../src/services/capture/captureDraft.js';
import { addProduct } from '../../../src/services/products/products.js';
import { openPageCapture, photographPages } from '../../support/captureSteps.js';
import { pressControl, renderApp, returnToForeground } from '../../support/renderApp.js';
import { createPickedImage } from '../../support/testManuals.js';

const FILTER_PAGE = 'Rinse the filter under running water once a month.';
const BASKET_PAGE = 'Load cups and glasses into the upper basket, facing down.';
const SALT_PAGE = 'Refill the salt when the symbol lights up on the panel.';

async function captureTwoPages() {
  const app = await openPageCapture();
  await photographPages(app, [FILTER_PAGE, BASKET_PAGE]);
  await screen.findByText('2 pages');
  return app;
}

async function finishAndReadPages({ selectRows }) {
  await pressControl('Done');
  await screen.findByText('Ready');
  return (await selectRows('SELECT text FROM manualPages ORDER BY pageNumber', [])).map((page) => page.text);
}

function renderDraft(pageCount) {
  return renderApp({
    async seed(context) {
      const { id: productId } = await addProduct(context, { name: 'Dishwasher' });
      const { uri } = createPickedImage(FILTER_PAGE);
      for (let index = 0; index < pageCount; index += 1) await addCapturePage(context, { productId }, uri);
    },
  });
}

test('disables Done until there is a page', async () => {
  await openPageCapture();
  expect(await screen.findByRole('button', { name: 'Done' })).toBeDisabled();
});

test('turns the torch on', async () => {
  await openPageCapture();
  await pressControl('Turn the torch on');
  expect(screen.getByText('Viewfinder with torch')).toBeOnTheScreen();
});

test('keeps every page of a burst that is followed at once by Done', async () => {
  const app = await openPageCapture();
  app.adapters.camera.nextPages.push(FILTER_PAGE, BASKET_PAGE, SALT_PAGE);
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  fireEvent.press(shutter);
  fireEvent.press(shutter);
  fireEvent.press(shutter);

  expect(await finishAndReadPages(app)).toEqual([FILTER_PAGE, BASKET_PAGE, SALT_PAGE]);
});

test('reports a failed shot and takes the next one', async () => {
  const app = await openPageCapture();
  await photographPages(app, [null, FILTER_PAGE]);
  expect(await screen.findByText('That photo wasn’t taken. Please try again.')).toBeOnTheScreen();
  expect(await screen.findByText('1 page')).toBeOnTheScreen();
});

test('reorders pages with the buttons', async () => {
  const app = await captureTwoPages();
  await pressControl('Page 2');
  await pressControl('Move earlier');
  await screen.findByRole('heading', { name: 'Page 1' });
  await app.user.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  expect(await finishAndReadPages(app)).toEqual([BASKET_PAGE, FILTER_PAGE]);
});

test('reorders pages by dragging', async () => {
  const app = await captureTwoPages();
  fireEvent(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from: 0, to: 1 });
  expect(await finishAndReadPages(app)).toEqual([BASKET_PAGE, FILTER_PAGE]);
});

test('keeps a page whose deletion is cancelled', async () => {
  await captureTwoPages();
  await pressControl('Page 1');
  await pressControl('Delete');
  await pressControl('Cancel');
  expect(await screen.findByRole('button', { name: 'Rotate' })).toBeOnTheScreen();
});

test('deletes a page after confirmation', async () => {
  const app = await captureTwoPages();
  await pressControl('Page 1');
  await pressControl('Delete');
  await pressControl('Delete page');
  await screen.findByText('1 page');
  expect(await finishAndReadPages(app)).toEqual([BASKET_PAGE]);
});

test('retakes a page at its position', async () => {
  const app = await captureTwoPages();
  await pressControl('Page 1');
  await pressControl('Retake');
  await screen.findByText('Retake page 1');
  await photographPages(app, [SALT_PAGE]);
  expect(await finishAndReadPages(app)).toEqual([SALT_PAGE, BASKET_PAGE]);
});

test('returns from a retake to the pages with the back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await captureTwoPages();
  await pressControl('Page 1');
  await pressControl('Retake');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(await screen.findByRole('button', { name: 'Page 2' })).toBeOnTheScreen();
});

test('offers pages that were kept for later on the product', async () => {
  await captureTwoPages();
  await pressControl('Close');
  await pressControl('Keep for later');
  expect(await screen.findByText('Unfinished manual')).toBeOnTheScreen();
});

test('discards the pages on request', async () => {
  const { selectRows } = await captureTwoPages();
  await pressControl('Close');
  await pressControl('Discard the photos');
  await screen.findByText('No manual yet');
  expect(await selectRows('SELECT id FROM capturePages', [])).toEqual([]);
});

test('continues an interrupted capture from Home after a restart', async () => {
  await renderDraft(3);
  await pressControl('Continue');
  expect(await screen.findByRole('button', { name: 'Page 3' })).toBeOnTheScreen();
});

test('explains the limit and disables the shutter at 200 pages', async () => {
  await renderDraft(200);
  await pressControl('Continue');
  expect(await screen.findByText(/^A manual holds up to 200 pages/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('starts the camera after it is allowed in the settings', async () => {
  await openPageCapture({ controls: { cameraPermission: 'denied' } });
  await pressControl('Open settings');
  await returnToForeground();
  expect(await screen.findByText('Viewfinder')).toBeOnTheScreen();
});

test('retries a camera that did not start', async () => {
  const { adapters } = await openPageCapture({ controls: { cameraStatus: 'broken' } });
  await screen.findByText('The camera didn’t start');
  adapters.controls.setState({ cameraStatus: 'working' });

  await pressControl('Try again');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled());
});
