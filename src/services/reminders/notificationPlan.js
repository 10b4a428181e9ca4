import { parseISO } from 'date-fns/parseISO';
import { formatIsoDate } from '../dates.js';
import { addCalendarDays, countDaysBetween, SNOOZE_DAYS, WARRANTY_NOTICE_DAYS } from './schedule.js';

// iOS drops pending notifications beyond 64.
const MAX_SCHEDULED_NOTIFICATIONS = 60;
const LOCAL_FIRE_TIME = '09:00';
const FOLLOW_UP_DAYS = 7;

/** Returns { [notification type]: date } for an open reminder. */
function computeNotificationDates({ kind, dueDate, warrantyEndDate, snoozeDate }) {
  if (kind === 'maintenance') return { due: dueDate, followUp: addCalendarDays(dueDate, FOLLOW_UP_DAYS) };

  const dates = { notice: addCalendarDays(warrantyEndDate, -WARRANTY_NOTICE_DAYS), end: warrantyEndDate };
  const snoozeEndDate = snoozeDate && addCalendarDays(snoozeDate, SNOOZE_DAYS);
  if (snoozeEndDate && !Object.values(dates).includes(snoozeEndDate)) dates.snooze = snoozeEndDate;
  return dates;
}

function listOccurrences(reminder) {
  return Object.entries(computeNotificationDates(reminder)).map(([type, date]) => ({ reminder, type, date }));
}

function computeFireTime(date) {
  return parseISO(`${date}T${LOCAL_FIRE_TIME}`).getTime();
}

/** Returns the first date whose fire time is after `currentTime`. */
function computeFirstFireDate(currentTime) {
  const today = formatIsoDate(currentTime);
  return computeFireTime(today) > currentTime.getTime() ? today : addCalendarDays(today, 1);
}

function compareDates(first, second) {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

function createMessage({ reminder, type, date }, translateMessage) {
  const values = { product: reminder.productName };
  if (reminder.kind === 'maintenance') {
    return { title: reminder.title, body: translateMessage(`reminders:notification.${type}`, values) };
  }
  const count = countDaysBetween(date, reminder.warrantyEndDate);
  const coveredKey = count === 0 ? 'warrantyEndsToday' : 'warrantyEnds';
  const key = count < 0 ? 'warrantyEnded' : coveredKey;
  return {
    title: translateMessage(`reminders:notification.${key}.title`, { count }),
    body: translateMessage(`reminders:notification.${key}.body`, values),
  };
}

function createReminderNotification(occurrence, translateMessage) {
  const { reminder, type, date } = occurrence;
  return {
    id: `${reminder.id}:${type}`,
    ...createMessage(occurrence, translateMessage),
    fireTime: computeFireTime(date),
    reminder: { id: reminder.id, dueDate: reminder.dueDate },
  };
}

function createOverflowNotification({ date }, translateMessage) {
  return {
    id: 'overflow',
    title: translateMessage('reminders:notification.overflow.title'),
    body: translateMessage('reminders:notification.overflow.body'),
    fireTime: computeFireTime(date),
    reminder: null,
  };
}

/**
 * Returns the nearest notifications after `currentTime`, in order, each as
 * { id, title, body, fireTime (epoch milliseconds), reminder: { id, dueDate } | null }.
 * If more exist than the limit, the last one asks the user to open the app, which schedules the next ones.
 */
export function planNotifications(openReminders, currentTime, translateMessage) {
  const firstFireDate = computeFirstFireDate(currentTime);
  const occurrences = openReminders
    .flatMap(listOccurrences)
    .filter((occurrence) => occurrence.date >= firstFireDate)
    .sort(compareDates);
  const overflowIndex =
    occurrences.length > MAX_SCHEDULED_NOTIFICATIONS ? MAX_SCHEDULED_NOTIFICATIONS - 1 : -1;
  return occurrences
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS)
    .map((occurrence, index) =>
      index === overflowIndex
        ? createOverflowNotification(occurrence, translateMessage)
        : createReminderNotification(occurrence, translateMessage),
    );
}
