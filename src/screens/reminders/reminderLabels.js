import { formatDate } from '../../locales/formatters.js';
import { countDaysBetween, WARRANTY_NOTICE_DAYS } from '../../services/reminders/schedule.js';

export const KIND_ICONS = { maintenance: 'wrench-outline', warranty: 'shield-outline' };
export const SNOOZE_ICON = 'alarm-snooze';

// Beyond this distance a day and month without a year are ambiguous.
const MAX_DAYS_WITHOUT_YEAR = 300;

export function isYearNeeded(date, today) {
  return Math.abs(countDaysBetween(today, date)) > MAX_DAYS_WITHOUT_YEAR;
}

export function formatShortDate(date, today) {
  return formatDate(date, isYearNeeded(date, today) ? 'MMM yyyy' : 'd MMM');
}

export function formatReminderTitle(t, reminder, today) {
  const { kind, title, dueDate, warrantyEndDate } = reminder;
  if (kind === 'maintenance') return title;
  const key = warrantyEndDate < today ? 'warranty.ended' : 'warranty.ends';
  // After a snooze the reminder's date is no longer the warranty's, so the title names the latter.
  return dueDate === warrantyEndDate ? t(key) : t(`${key}On`, { date: formatDate(warrantyEndDate, 'd MMM') });
}

/** Returns the Pill props for a reminder's state, or null if it is scheduled and still far off. */
export function describeState(t, { kind, state, dueDate }, today) {
  const dayCount = countDaysBetween(today, dueDate);
  switch (state) {
    case 'overdue':
      return {
        tone: 'error',
        label: t(kind === 'warranty' ? 'state.daysAgo' : 'state.daysLate', { count: -dayCount }),
      };
    case 'due':
      return { tone: 'warning', label: t('state.today') };
    case 'snoozed':
      return { tone: 'accent', icon: SNOOZE_ICON, label: t('state.snoozed') };
    case 'done':
      return { tone: 'success', icon: 'check', label: t('state.done') };
    case 'expired':
      return { tone: 'neutral', label: t('warranty.expired') };
    default:
      if (dayCount > WARRANTY_NOTICE_DAYS) return null;
      return {
        tone: 'warning',
        label: dayCount === 1 ? t('state.tomorrow') : t('state.inDays', { count: dayCount }),
      };
  }
}
