import PQueue from 'p-queue';
import { getNotificationStatus } from './notificationPermission.js';
import { planNotifications } from './notificationPlan.js';
import { listOpenReminders } from './reminders.js';

const SYNC_TOPICS = ['reminders', 'products', 'settings', 'notifications'];

async function listExpectedNotifications(context) {
  if ((await getNotificationStatus(context)) !== 'granted') return [];
  const openReminders = await listOpenReminders(context);
  return planNotifications(openReminders, context.clock.getCurrentTime(), context.translateMessage);
}

function serializeNotification({ id, title, body, fireTime, reminder }) {
  return JSON.stringify([id, title, body, fireTime, reminder?.dueDate]);
}

/**
 * Makes the system's schedule equal to the notifications computed from the database.
 * With `rescheduleAll`, it also schedules those that the system already lists.
 */
export async function syncNotifications(context, { rescheduleAll = false } = {}) {
  const { notifier } = context;
  const scheduledNotifications = await notifier.listScheduledNotifications();
  const expectedNotifications = await listExpectedNotifications(context);

  const expectedIds = new Set(expectedNotifications.map((notification) => notification.id));
  const obsoleteNotifications = scheduledNotifications.filter(({ id }) => !expectedIds.has(id));
  const upToDateValues = new Set(rescheduleAll ? [] : scheduledNotifications.map(serializeNotification));
  const changedNotifications = expectedNotifications.filter(
    (notification) => !upToDateValues.has(serializeNotification(notification)),
  );

  // One rejected call must not block the others; the next sync sees the difference and repeats it.
  await Promise.allSettled(obsoleteNotifications.map(({ id }) => notifier.cancelNotification(id)));
  await Promise.allSettled(changedNotifications.map((entry) => notifier.scheduleNotification(entry)));
}

async function runFirstSync(context) {
  await context.notifier.configureNotifications({
    channelName: context.translateMessage('reminders:title'),
    actionTitles: {
      markDone: context.translateMessage('reminders:actions.markDone'),
      snooze: context.translateMessage('reminders:actions.snooze'),
    },
  });
  // After a force stop, Android has dropped the alarms of notifications that it still lists.
  await syncNotifications(context, { rescheduleAll: true });
}

/** Syncs now and after every relevant change, one sync at a time. Returns an async function that stops it. */
export function startNotificationSync(context) {
  const queue = new PQueue({ concurrency: 1 });
  let hasSynced = false;

  async function runSync() {
    await (hasSynced ? syncNotifications(context) : runFirstSync(context));
    hasSynced = true;
  }

  function requestSync() {
    // A sync that is still waiting will read this change too.
    if (queue.size > 0) return;
    // Reminders still show in the app after a failure, and the next change or foreground repeats the sync.
    queue.add(runSync).catch(() => {});
  }

  const removeListener = context.changes.addChangeListener((topics) => {
    if (topics.some((topic) => SYNC_TOPICS.includes(topic))) requestSync();
  });
  requestSync();

  return async function stopNotificationSync() {
    removeListener();
    await queue.onIdle();
  };
}
