import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getNotificationStatus } from '../../services/reminders/notificationPermission.js';
import { getReminder, listCompletionDates, listReminders } from '../../services/reminders/reminders.js';
import { listUpkeepSuggestions } from '../../services/reminders/upkeep/upkeepSuggestions.js';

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

/** Returns the dates on which a task was done, latest first. */
export function useCompletionDates(reminderId) {
  const options = { topics: ['reminders'], isEnabled: Boolean(reminderId) };
  return useServiceQuery(listCompletionDates, [reminderId], options).data ?? [];
}

export function useUpkeepSuggestions(productId) {
  return useServiceQuery(listUpkeepSuggestions, [productId], { topics: ['reminders', 'manuals'] });
}

export function useNotificationStatus() {
  return useServiceQuery(getNotificationStatus, [], { topics: ['notifications', 'settings'] }).data;
}
