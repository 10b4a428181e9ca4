import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';

// Android 13 reports 'denied' before the first request, so `canAskAgain` tells whether a request can
// show the system's dialog. It reports `granted` while all notifications are switched off, so `status` decides.
function mapPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function configureNotifications({ channelName, actionTitles }) {
  // Without a handler, a notification that fires while the app is open is hidden.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  // An action reaches a terminated app only if it opens the app.
  const actions = Object.entries(actionTitles).map(([identifier, buttonTitle]) => ({
    identifier,
    buttonTitle,
    options: { opensAppToForeground: true },
  }));
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, actions);
}

/** Replaces a scheduled notification that has the same id. */
async function scheduleNotification({ id, title, body, fireTime, reminder }) {
  // iOS lists a date trigger as an interval, so `data` keeps fireTime. It omits nulls, which iOS cannot store.
  const content = reminder
    ? { data: { fireTime, reminder }, categoryIdentifier: CATEGORY_ID }
    : { data: { fireTime } };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, ...content },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireTime, channelId: CHANNEL_ID },
  });
}

/** Removes scheduled and delivered notifications, both of which show product names. */
async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function mapRequest({ identifier, content: { title, body, data } }) {
  return { id: identifier, title, body, fireTime: data?.fireTime, reminder: data?.reminder ?? null };
}

/** Calls `listener({ action, reminder })` for each tap, including the one that started the app. */
function addResponseListener(listener) {
  function handleResponse({ actionIdentifier, notification }) {
    const { id, reminder } = mapRequest(notification.request);
    // The last response is returned again until it is cleared.
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after an action; a failure only leaves it there.
    Notifications.dismissNotificationAsync(id).catch(() => {});
    const isTap = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
    listener({ action: isTap ? 'open' : actionIdentifier, reminder });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Returns local notifications over expo-notifications. It never requests a push token. */
export function createNotifier() {
  return {
    configureNotifications,
    getPermissionStatus: async () => mapPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => mapPermission(await Notifications.requestPermissionsAsync()),
    openSystemSettings: () => Linking.openSettings(),
    scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listScheduledNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(mapRequest),
    clearNotifications,
    addResponseListener,
  };
}
