import { screen } from '@testing-library/react-native';
import { fillDateField, fillField, pressControl, pressTab, renderApp } from '../support/renderApp.js';

async function addDishwasher() {
  await renderApp();
  await pressControl('Add product');
  await fillField('Name', 'Dishwasher');
  await fillDateField('Purchase date', '2024-03-01');
  await fillField('Warranty', '24');
  await pressControl('Save product');
}

test('a product bought on 2024-03-01 with 24 months shows the warranty ending on 2026-03-01', async () => {
  await addDishwasher();

  expect(await screen.findByText('Ends 1 Mar 2026')).toBeOnTheScreen();
});

test('saving a product with a warranty creates a warranty reminder', async () => {
  await addDishwasher();
  await pressControl('Back');
  await pressTab('Reminders');

  expect(await screen.findByRole('button', { name: 'Warranty ends' })).toHaveTextContent(
    /^1MarWarranty endsDishwasher · 2026/,
  );
});
