import { screen } from '@testing-library/react-native';
import { addFilterTask } from '../support/reminderFixtures.js';
import { pressControl, pressTab, renderApp } from '../support/renderApp.js';

test('a 90-day task last done on 2025-01-01 and marked done on 2025-04-05 is next due on 2025-07-04', async () => {
  await renderApp({
    controls: { today: '2025-04-05' },
    seed: (context) => addFilterTask(context, { intervalDays: 90, lastDone: '2025-01-01' }),
  });
  await pressTab('Reminders');
  await pressControl('Mark done');
  await screen.findByRole('heading', { name: 'Upcoming' });
  await pressControl('Clean the filter');

  expect(await screen.findByText('Due 4 Jul 2025 · every 90 days')).toBeOnTheScreen();
});
