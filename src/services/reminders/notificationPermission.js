import { getSettings, updateSettings } from '../settings/settings.js';
import { listOpenReminders } from './reminders.js';

export const PROMPT_ANSWERED_KEY = 'notificationPromptAnswered';

/** Returns 'granted', 'undetermined' or 'denied' (the system's permission), or 'disabled' (the app's switch). */
export async function getNotificationStatus(context) {
  const { notificationsEnabled } = await getSettings(context);
  return notificationsEnabled ? context.notifier.getPermissionStatus() : 'disabled';
}

/** Tells whether to give the reason for the permission now: once, as soon as there is a reminder to send. */
export async function isPermissionPromptDue(context) {
  if (await context.keyValueStore.getItem(PROMPT_ANSWERED_KEY)) return false;
  if ((await getNotificationStatus(context)) !== 'undetermined') return false;
  return (await listOpenReminders(context)).length > 0;
}

export async function dismissPermissionPrompt(context) {
  await context.keyValueStore.setItem(PROMPT_ANSWERED_KEY, 'true');
  context.changes.publishChange('notifications');
}

/** Turns the switch on, then asks for the permission, or opens the system settings if only they can grant it. */
export async function enableNotifications(context) {
  await updateSettings(context, { notificationsEnabled: true });
  const permission = await context.notifier.getPermissionStatus();
  if (permission === 'undetermined') await context.notifier.requestPermission();
  if (permission === 'denied') await context.notifier.openSystemSettings();
  await dismissPermissionPrompt(context);
}

export function disableNotifications(context) {
  return updateSettings(context, { notificationsEnabled: false });
}

/** Makes screens and the schedule pick up a permission, date or time zone that changed outside the app. */
export function refreshNotifications(context) {
  context.changes.publishChange('notifications');
}
