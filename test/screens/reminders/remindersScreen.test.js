import { fireEvent, screen } from '@testing-library/react-native';
import { addFilterTask, addWarrantyProduct } from '../../support/reminderFixtures.js';
import {
  confirmDate,
  pressControl,
  pressTab,
  renderApp,
  returnToForeground,
} from '../../support/renderApp.js';

// Today is 2025-04-05, and the filter task was due on 2025-04-01.
async function openReminders(options) {
  const app = await renderApp(options);
  await pressTab('Reminders');
  return app;
}

async function openTask() {
  await openReminders({ seed: addFilterTask });
  await pressControl('Clean the filter');
}

test('explains what to do if there are no reminders', async () => {
  await openReminders();

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});

test('counts overdue reminders on the tab', async () => {
  await renderApp({ seed: addFilterTask });

  expect(await screen.findByRole('tab', { name: 'Reminders, 1 overdue' })).toBeOnTheScreen();
});

test('lists a warranty that had already ended as expired, not overdue', async () => {
  await openReminders({ seed: (context) => addWarrantyProduct(context, { warrantyMonths: 12 }) });

  expect(await screen.findByRole('heading', { name: 'Expired warranties' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Reminders' })).toBeOnTheScreen();
});

test('turns a due task overdue when the date changes', async () => {
  const { adapters } = await openReminders({ controls: { today: '2025-04-01' }, seed: addFilterTask });
  await screen.findByRole('heading', { name: 'Due today' });
  adapters.controls.setState({ today: '2025-04-02' });
  await returnToForeground();

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

test('undoes Mark done', async () => {
  await openReminders({ seed: addFilterTask });
  await pressControl('Mark done');
  await screen.findByRole('heading', { name: 'Upcoming' });
  await pressControl('Undo');

  expect(await screen.findByText('4 days late')).toBeOnTheScreen();
});

test("a double tap on Home's banner does not mark the following task done", async () => {
  async function seedTwoTasks(context) {
    const { productId } = await addFilterTask(context);
    await addFilterTask(context, { productId, title: 'Descale', lastDone: '2025-01-02' });
  }
  const { selectRows } = await renderApp({ seed: seedTwoTasks });
  const button = await screen.findByRole('button', { name: 'Mark done' });
  const frozenTime = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  fireEvent.press(button);
  await screen.findByText('Descale');
  fireEvent.press(button);
  frozenTime.mockRestore();
  await pressTab('Reminders');

  expect(await selectRows("SELECT lastDone FROM reminders WHERE title = 'Descale'")).toEqual([
    { lastDone: '2025-01-02' },
  ]);
});

describe('the menu of an upcoming task', () => {
  async function selectMenuAction(name) {
    await openReminders({ controls: { today: '2025-03-20' }, seed: addFilterTask });
    await pressControl('Options for Clean the filter · Dishwasher');
    await pressControl(name);
  }

  test('marks it done', async () => {
    await selectMenuAction('Mark done');

    expect(await screen.findByText('Done. Next due 18 Jun 2025')).toBeOnTheScreen();
  });

  test('snoozes it', async () => {
    await selectMenuAction('Snooze 7 days');

    expect(await screen.findByText('Snoozed until 8 Apr 2025')).toBeOnTheScreen();
  });

  test('opens its form', async () => {
    await selectMenuAction('Edit');

    expect(await screen.findByRole('heading', { name: 'Edit task' })).toBeOnTheScreen();
  });
});

test('marks a task done on an earlier date', async () => {
  await openTask();
  await pressControl(/Done on an earlier date/);
  await confirmDate('When was it done?', '2025-04-02');

  expect(await screen.findByText('Due 1 Jul 2025 · every 90 days')).toBeOnTheScreen();
});

test('removes a date from the history', async () => {
  await openTask();
  await pressControl('Remove 1 Jan 2025');

  expect(await screen.findByText('Not marked done yet')).toBeOnTheScreen();
});

test('undoes the deletion of a task', async () => {
  await openTask();
  await pressControl('Delete task');
  await screen.findByText('No reminders yet');
  await pressControl('Undo');

  expect(await screen.findByText('4 days late')).toBeOnTheScreen();
});

test('reopens a warranty reminder that was marked done', async () => {
  await openReminders({ seed: addWarrantyProduct });
  await pressControl('Warranty ends');
  await pressControl('Mark done');
  await pressControl('Remind me again');

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});
