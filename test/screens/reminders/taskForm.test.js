import { screen } from '@testing-library/react-native';
import { addProduct } from '../../../src/services/products/products.js';
import { markReminderDone } from '../../../src/services/reminders/reminderActions.js';
import { addFilterTask } from '../../support/reminderFixtures.js';
import { fillDateField, fillField, pressControl, pressTab, renderApp } from '../../support/renderApp.js';

async function seedProducts(context) {
  await addProduct(context, { name: 'Kettle' });
  await addProduct(context, { name: 'Boiler' });
}

async function openNewTaskForm(seed) {
  await renderApp({ seed });
  await pressTab('Reminders');
  await pressControl('Add task');
}

test('adds a task with a preset interval and a last done date', async () => {
  await openNewTaskForm(seedProducts);
  await pressControl('Product');
  await pressControl(/Kettle/, 'radio');
  await fillField('Title', 'Descale');
  await pressControl('Quarterly', 'radio');
  await fillDateField('Last done', '2025-03-01');
  await pressControl('Save task');

  expect(await screen.findByRole('button', { name: 'Descale' })).toHaveTextContent(/^30MayDescaleKettle/);
});

test('shows the due date before saving', async () => {
  await openNewTaskForm(seedProducts);
  await fillField('Repeat every', '10');

  expect(await screen.findByText('Next due 15 Apr 2025')).toBeOnTheScreen();
});

test('names each field that is missing or invalid', async () => {
  await openNewTaskForm(seedProducts);
  await fillField('Repeat every', '731');
  await pressControl('Save task');

  expect((await screen.findAllByRole('alert')).map((alert) => alert.props.children)).toEqual([
    'Choose the product this task is for.',
    'Say what needs doing.',
    'Enter a whole number of days from 1 to 730.',
  ]);
});

test('asks before discarding what was typed', async () => {
  await openNewTaskForm(seedProducts);
  await fillField('Title', 'Descale');
  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('leads to the product form if there is no product', async () => {
  await openNewTaskForm();
  await pressControl('Add product');

  expect(await screen.findByRole('button', { name: 'Save product' })).toBeOnTheScreen();
});

test('edits the interval of a task', async () => {
  await renderApp({ seed: addFilterTask });
  await pressControl(/Clean the filter/);
  await pressControl('Edit');
  await pressControl('Yearly', 'radio');
  await pressControl('Save task');

  expect(await screen.findByText('Due 1 Jan 2026 · every 365 days')).toBeOnTheScreen();
});

test('counts from the history if the last done date is moved before an earlier entry', async () => {
  await renderApp({
    seed: async (context) => markReminderDone(context, (await addFilterTask(context)).id, '2025-03-01'),
  });
  await pressControl(/Clean the filter/);
  await pressControl('Edit');
  await fillDateField('Last done', '2024-12-01');

  expect(await screen.findByText('Already overdue: it was due 1 Apr 2025')).toBeOnTheScreen();
  expect(screen.getByText(/^Counted from 1 Jan 2025/)).toBeOnTheScreen();
});
