import { format } from 'date-fns/format';

/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function formatIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function getToday({ clock }) {
  return formatIsoDate(clock.getCurrentTime());
}

export function getTimestamp({ clock }) {
  return clock.getCurrentTime().toISOString();
}
