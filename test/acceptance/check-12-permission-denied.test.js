import { screen } from '@testing-library/react-native';
import { openPageCapture } from '../support/captureSteps.js';
import { pressControl } from '../support/renderApp.js';
import { createPickedImage } from '../support/testManuals.js';

const DENIED = { controls: { cameraPermission: 'denied' } };

test('a denied camera is explained, with the settings and the photo library offered', async () => {
  await openPageCapture(DENIED);

  expect(await screen.findByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import from photo library' })).toBeOnTheScreen();
});

test('photos from the library become a manual while the camera is denied', async () => {
  const { adapters } = await openPageCapture(DENIED);
  adapters.filePicker.nextFiles.push(
    createPickedImage('Rinse the filter under running water once a month.'),
    createPickedImage('Descale the dishwasher every six months with citric acid.'),
  );
  await screen.findByText('Camera access is off');

  await pressControl('Import from photo library');
  await screen.findByText('2 pages');
  await pressControl('Done');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});
