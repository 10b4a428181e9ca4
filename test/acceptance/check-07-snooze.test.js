import { screen } from '@testing-library/react-native';
import { addFilterTask } from '../support/reminderFixtures.js';
import { pressControl, pressTab, renderApp } from '../support/renderApp.js';

test('snoozing a due reminder moves it 7 days and shows it as snoozed', async () => {
  await renderApp({ controls: { today: '2025-04-01' }, seed: addFilterTask });
  await pressTab('Reminders');
  await screen.findByRole('heading', { name: 'Due today' });
  await pressControl('Snooze 7 days');
  await screen.findByRole('heading', { name: 'Upcoming' });
  await pressControl('Clean the filter');

  expect(await screen.findByText('Due 8 Apr 2025 · every 90 days')).toBeOnTheScreen();
  expect(screen.getByText('Snoozed')).toBeOnTheScreen();
});
