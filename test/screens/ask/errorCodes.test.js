import { screen } from '@testing-library/react-native';
import {
  addDishwasher,
  addGermanCoffeeMachine,
  addGermanManualWithPack,
  addProductWithManual,
} from '../../support/askFixtures.js';
import { renderAsk } from '../../support/askScreen.js';
import { fillField, pressControl } from '../../support/renderApp.js';

const SEARCH_LABEL = 'Search a code or a problem';

async function openErrorCodes(seed) {
  await renderAsk({ seed });
  await pressControl('Error codes');
}

test("shows a code's remedy three taps from launch", async () => {
  await openErrorCodes(addDishwasher);
  await pressControl('E5 · Drain blocked');

  expect(await screen.findByText('Check that the drain hose is not kinked.')).toBeOnTheScreen();
});

test('lists codes in numeric order', async () => {
  await openErrorCodes((context) =>
    addProductWithManual(context, 'Kettle', ['Error codes\nE10: lid open\nE2: no water\nE1: too hot']),
  );

  const codes = await screen.findAllByText(/^E\d+$/);
  expect(codes.map((code) => code.props.children)).toEqual(['E1', 'E2', 'E10']);
});

test('offers to cancel a translation whose pack is missing, since the original is still shown', async () => {
  await openErrorCodes(addGermanCoffeeMachine);
  await pressControl(/Tropfschale voll/);
  await pressControl('Translate answer');
  await screen.findByText('Download German?');

  expect(screen.getByRole('button', { name: 'Don’t translate' })).toBeOnTheScreen();
});

test('filters the list by a code as the user types it', async () => {
  await openErrorCodes(addDishwasher);
  await fillField(SEARCH_LABEL, 'e-05');

  expect(screen.getAllByRole('button', { name: /^E\d · / })).toEqual([
    screen.getByRole('button', { name: 'E5 · Drain blocked' }),
  ]);
});

test('says that no code matches a search', async () => {
  await openErrorCodes(addDishwasher);
  await fillField(SEARCH_LABEL, 'Q77');

  expect(screen.getByText('No code matches')).toBeOnTheScreen();
});

test('says that a manual lists no codes', async () => {
  await openErrorCodes((context) =>
    addProductWithManual(context, 'Kettle', ['Fill the kettle and switch it on.']),
  );

  expect(await screen.findByText('No error codes found')).toBeOnTheScreen();
});

test('translates the meaning of a code', async () => {
  await openErrorCodes(addGermanManualWithPack);
  await pressControl(/Tropfschale voll/);
  await pressControl('Translate answer');

  expect(await screen.findByText('[en] Tropfschale voll')).toBeOnTheScreen();
});
