import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { i18n, NAMESPACES } from '../i18n.js';

const DATE_LOCALES = { en: enGB, ar };
const BYTE_UNITS = ['kilobytes', 'megabytes', 'gigabytes'];
const BYTES_PER_KILOBYTE = 1024;

/** Formats a YYYY-MM-DD date or an ISO timestamp in the app's language, with a date-fns pattern. */
export function formatDate(isoDate, pattern = 'd MMM yyyy') {
  return format(parseISO(isoDate), pattern, { locale: DATE_LOCALES[i18n.language] });
}

export function formatBytes(byteCount) {
  let unitIndex = 0;
  let size = byteCount / BYTES_PER_KILOBYTE;
  while (size >= BYTES_PER_KILOBYTE && unitIndex < BYTE_UNITS.length - 1) {
    size /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex > 0 && size < 10 ? 1 : 0;
  return i18n.t(`units.${BYTE_UNITS[unitIndex]}`, { size: Number(size.toFixed(fractionDigits)) });
}

/** Joins the parts that are not empty: "Norda · DW-640". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the user's sentence for `error.code`, from the `errors` object of any namespace. */
export function describeError(error) {
  return i18n.t([`errors.${error.code}`, 'errors.UNEXPECTED'], { ns: NAMESPACES, replace: error.details });
}
