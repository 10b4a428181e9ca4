import { screen, waitFor } from '@testing-library/react-native';
import { addFilterTask, addWarrantyProduct, listFireTimes } from '../support/reminderFixtures.js';
import { pressControl, renderApp } from '../support/renderApp.js';
import { addReadyManual } from '../support/testManuals.js';

const TABLE_NAMES = [
  'products',
  'manuals',
  'manualPages',
  'chunks',
  'reminders',
  'taskCompletions',
  'upkeepSuggestions',
];

async function seedProduct(context) {
  const { id: productId } = await addWarrantyProduct(context, { brand: 'Kelvo' });
  await addReadyManual(context, { productId, pages: ['Replace the water filter every 6 months.'] });
  await addFilterTask(context, { productId, lastDone: '2025-04-01' });
}

async function listFilledTables(selectRows) {
  const filledTables = [];
  for (const tableName of TABLE_NAMES) {
    const rows = await selectRows(`SELECT 1 FROM ${tableName} LIMIT 1`);
    if (rows.length > 0) filledTables.push(tableName);
  }
  return filledTables;
}

test('deleting a product removes its manual, its 2 reminders and their notifications', async () => {
  const { adapters, selectRows } = await renderApp({ seed: seedProduct });
  expect(await listFilledTables(selectRows)).toEqual(TABLE_NAMES);
  expect(await listFireTimes(adapters)).toHaveLength(4);

  await pressControl(/Kelvo/);
  await pressControl('More options');
  await pressControl('Delete product');
  await screen.findByRole('heading', { name: 'Delete Fridge?' });
  await pressControl(/^Delete/);
  await screen.findByText('No products yet');

  expect(await listFilledTables(selectRows)).toEqual([]);
  await waitFor(async () => expect(await listFireTimes(adapters)).toEqual([]));
});
