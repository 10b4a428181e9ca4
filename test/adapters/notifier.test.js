import * as Notifications from 'expo-notifications';
import { createNotifier } from '../../src/adapters/notifier.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { id: 'task', dueDate: '2025-07-04' };
const NOTIFICATION = { id: 'task:due', title: 'Descale', body: 'Kettle', fireTime: 1e12, reminder: REMINDER };
const notifier = createNotifier();

function createResponse(actionIdentifier) {
  const request = { identifier: 'task:due', content: { data: { reminder: REMINDER } } };
  return { actionIdentifier, notification: { request } };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['a granted permission', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['a new iPhone install', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['a new Android 13 install', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['Android with notifications off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports %s as %s', async (_, expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.getPermissionStatus()).toBe(expected);
});

test('registers actions that open the app, so that they reach a terminated app', async () => {
  await notifier.configureNotifications({
    channelName: 'Reminders',
    actionTitles: { markDone: 'Mark done' },
  });

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
    { identifier: 'markDone', buttonTitle: 'Mark done', options: { opensAppToForeground: true } },
  ]);
});

test('schedules a reminder with its id, actions and channel', async () => {
  await notifier.scheduleNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'task:due',
    content: { categoryIdentifier: 'reminder' },
    trigger: { type: 'date', date: 1e12, channelId: 'reminders' },
  });
});

test('gives no actions to a notification without a reminder', async () => {
  await notifier.scheduleNotification({ ...NOTIFICATION, reminder: null });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.categoryIdentifier).toBeUndefined();
});

test('lists a notification as it was scheduled', async () => {
  await notifier.scheduleNotification(NOTIFICATION);
  const [{ identifier, content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const trigger = { type: 'timeInterval', seconds: 5000 };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier, content, trigger }]);

  expect(await notifier.listScheduledNotifications()).toEqual([NOTIFICATION]);
});

test('delivers the tap that started the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse(Notifications.DEFAULT_ACTION_IDENTIFIER),
  );
  notifier.addResponseListener(listener);

  expect(listener).toHaveBeenCalledWith({ action: 'open', reminder: REMINDER });
});

test('clears and dismisses a handled action, so that it does not repeat', () => {
  notifier.addResponseListener(jest.fn());
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse('snooze'));

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('task:due');
});
