import { useReminders } from './reminderQueries.js';

export function useOverdueCount() {
  const { data: reminders = [] } = useReminders();
  return reminders.filter((reminder) => reminder.state === 'overdue').length;
}
