import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addFilterTask, addWarrantyProduct, listFireTimes } from '../../support/reminderFixtures.js';
import { pressControl, pressTab, renderApp, returnToForeground } from '../../support/renderApp.js';

function renderWithPermission(notificationPermission) {
  return renderApp({ controls: { notificationPermission }, seed: addWarrantyProduct });
}

test('gives the reason for the permission, then schedules the notifications', async () => {
  const { adapters } = await renderWithPermission('undetermined');
  await screen.findByText(/before a warranty ends and when a task is due/);
  await pressControl('Turn on alerts');

  await waitFor(async () => expect(await listFireTimes(adapters)).toHaveLength(2));
});

test('after "Not now", the reminders show under a banner that turns alerts on', async () => {
  await renderWithPermission('undetermined');
  await pressControl('Not now');
  await pressTab('Reminders');
  await pressControl('Turn on');

  await waitFor(() => expect(screen.queryByText('Alerts are off')).not.toBeOnTheScreen());
});

test('with a denied permission, the banner opens the system settings', async () => {
  const { adapters } = await renderWithPermission('denied');
  const openSystemSettings = jest.spyOn(adapters.notifier, 'openSystemSettings');
  await pressTab('Reminders');
  await pressControl('Open settings');

  await waitFor(() => expect(openSystemSettings).toHaveBeenCalledTimes(1));
});

test('Settings shows a permission that was withdrawn outside the app', async () => {
  const { adapters } = await renderWithPermission('granted');
  await pressTab('Settings');
  await screen.findByText('Allowed');
  adapters.controls.setState({ notificationPermission: 'denied' });
  await returnToForeground();

  expect(await screen.findByText('Blocked in your phone’s settings')).toBeOnTheScreen();
});

test('the switch in Settings cancels the notifications', async () => {
  const { adapters } = await renderWithPermission('granted');
  await pressTab('Settings');
  await screen.findByText('Allowed');
  fireEvent(screen.getByRole('switch', { name: 'Notifications' }), 'valueChange', false);

  await waitFor(async () => expect(await listFireTimes(adapters)).toEqual([]));
});

test('a tap that starts the app opens the reminder', async () => {
  await renderApp({
    seed: async (context) => context.notifier.simulateResponse({ reminder: await addFilterTask(context) }),
  });

  expect(await screen.findByText('Due 1 Apr 2025 · every 90 days')).toBeOnTheScreen();
});

test.each([
  ['markDone', 'Due 4 Jul 2025 · every 90 days'],
  ['snooze', 'Due 8 Apr 2025 · every 90 days'],
])('the action %s on a notification changes the reminder and shows it', async (action, expectedText) => {
  const { notifier } = (await renderApp({ seed: addFilterTask })).adapters;
  notifier.simulateResponse((await notifier.listScheduledNotifications())[0], action);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a tap on the notification of a deleted reminder opens the list', async () => {
  const { adapters } = await renderApp();
  adapters.notifier.simulateResponse({ reminder: { id: 'deleted', dueDate: '2025-04-01' } });

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});
