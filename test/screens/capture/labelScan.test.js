import { screen } from '@testing-library/react-native';
import { photographPages } from '../../support/captureSteps.js';
import { fillField, pressControl, renderApp } from '../../support/renderApp.js';
import { createPickedImage } from '../../support/testManuals.js';

const PLATE_TEXT = 'Brand: Norda\nModel: DW-640\nSerial No: 4471208935';

async function openLabelScan(options) {
  const app = await renderApp(options);
  await pressControl('Add product');
  await fillField('Name', 'Dishwasher');
  await pressControl(/^Scan the label/);
  return app;
}

async function confirmLabel() {
  await pressControl('Use these details');
  await screen.findByRole('button', { name: 'Save product' });
}

test('fills the product form with the confirmed details, and keeps what was typed', async () => {
  await photographPages(await openLabelScan(), [PLATE_TEXT]);

  await confirmLabel();

  const values = ['Name', 'Brand', 'Model', 'Serial number'].map(
    (label) => screen.getByLabelText(label).props.value,
  );
  expect(values).toEqual(['Dishwasher', 'Norda', 'DW-640', '4471208935']);
});

test('uses a correction in place of what was read', async () => {
  await photographPages(await openLabelScan(), [PLATE_TEXT]);
  await screen.findByRole('button', { name: 'Use these details' });

  await fillField('Model', 'DW-64O');
  await confirmLabel();

  expect(screen.getByLabelText('Model')).toHaveDisplayValue('DW-64O');
});

test('says so when the photo holds no details', async () => {
  await photographPages(await openLabelScan(), ['Keep away from water']);
  expect(await screen.findByRole('heading', { name: 'No details found' })).toBeOnTheScreen();
});

test('reads a photo from the library while the camera is denied', async () => {
  const { adapters } = await openLabelScan({ controls: { cameraPermission: 'denied' } });
  adapters.filePicker.nextFiles.push(createPickedImage(PLATE_TEXT));
  await screen.findByText('Camera access is off');

  await pressControl('Import from photo library');

  expect(await screen.findByDisplayValue('DW-640')).toBeOnTheScreen();
});
