import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getNotificationStatus } from '../../services/reminders/notificationPermission.js';
import { getReminder, listReminders } from '../../services/reminders/reminders.js';

// A reminder carries its product's name, and loses its page link when the manual is deleted.
export const REMINDER_TOPICS = ['reminders', 'products', 'index'];

export function useReminders() {
  return useServiceQuery(listReminders, [], { topics: REMINDER_TOPICS });
}

export function useReminder(reminderId) {
  return useServiceQuery(getReminder, [reminderId], {
    topics: REMINDER_TOPICS,
    isEnabled: Boolean(reminderId),
  });
}

export function useNotificationStatus() {
  return useServiceQuery(getNotificationStatus, [], { topics: ['notifications', 'settings'] }).data;
}
