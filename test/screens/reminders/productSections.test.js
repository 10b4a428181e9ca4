import { screen } from '@testing-library/react-native';
import { addFilterTask, addWarrantyProduct } from '../../support/reminderFixtures.js';
import { pressControl, renderApp } from '../../support/renderApp.js';
import { addReadyManual } from '../../support/testManuals.js';

async function seedFridge(context) {
  const { id: productId } = await addWarrantyProduct(context, { brand: 'Kelvo' });
  const pages = ['Plug the fridge in and close the door.', 'Replace the water filter every 6 months.'];
  await addReadyManual(context, { productId, pages });
  return productId;
}

async function openFridge(options) {
  await renderApp({ seed: seedFridge, ...options });
  await pressControl(/Kelvo/);
}

async function openSuggestions() {
  await openFridge();
  await pressControl(/1 task found in your manual/);
}

test.each([
  ['2025-04-05', 'Active'],
  ['2026-02-17', 'Ends in 12 days'],
  ['2026-03-01', 'Ends today'],
  ['2026-03-02', 'Expired'],
])('on %s, a warranty that ends on 2026-03-01 reads "%s"', async (today, expectedText) => {
  await openFridge({ controls: { today } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("adds the manual's upkeep as a task with its interval and page", async () => {
  await openSuggestions();
  await screen.findByText('“Replace the water filter every 6 months.”');
  await pressControl('Add “Replace the water filter”');
  await pressControl('Done');

  expect(await screen.findByText('Every 180 days · page 2')).toBeOnTheScreen();
});

test('dismisses a suggestion', async () => {
  await openSuggestions();
  await pressControl('Dismiss “Replace the water filter”');
  await pressControl('Done');

  expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
});

test('"Show me how" opens the page that a task came from', async () => {
  await openSuggestions();
  await pressControl('Add “Replace the water filter”');
  await pressControl('Done');
  await pressControl(/Every 180 days/);
  await pressControl(/Show me how/);

  expect(await screen.findByRole('button', { name: /Page 2/, selected: true })).toBeOnTheScreen();
});

test('"Show me how" asks the manual about a task that the user entered', async () => {
  await renderApp({
    seed: async (context) =>
      addFilterTask(context, { productId: await seedFridge(context), title: 'Change water filter' }),
  });
  await pressControl('Show me how');

  await screen.findByText('How to: Change water filter');
  expect(await screen.findByText('Replace the water filter every 6 months.')).toBeOnTheScreen();
});
