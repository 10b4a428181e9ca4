import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { normalizeDigits } from '../foldText.js';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_WARRANTY_MONTHS = 120;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const WHOLE_NUMBER_PATTERN = /^\d+$/;

function collapseWhitespace(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

// Counts code points, so that an emoji or a rare Han character is one character.
function isWithinLength(maxLength) {
  return (text) => text === null || [...text].length <= maxLength;
}

const optionalLine = z
  .string()
  .nullish()
  .transform((text) => collapseWhitespace(text ?? '') || null)
  .refine(isWithinLength(MAX_NAME_LENGTH), 'textTooLong');

/** Validates and normalizes a product for both the form and the service. Messages are translation keys. */
export const productSchema = z.object({
  name: optionalLine.refine((name) => name !== null, 'nameRequired'),
  brand: optionalLine,
  model: optionalLine,
  serial: optionalLine,
  room: optionalLine,
  purchaseDate: z
    .string()
    .nullish()
    .transform((date) => date || null)
    .refine(
      (date) => date === null || (ISO_DATE_PATTERN.test(date) && isValid(parseISO(date))),
      'dateInvalid',
    ),
  warrantyMonths: z
    .union([z.string(), z.number()])
    .nullish()
    .transform((months) => normalizeDigits(String(months ?? '')).trim())
    .refine(
      (text) => text === '' || (WHOLE_NUMBER_PATTERN.test(text) && Number(text) <= MAX_WARRANTY_MONTHS),
      'warrantyInvalid',
    )
    .transform((text) => (text === '' ? null : Number(text))),
  notes: z
    .string()
    .nullish()
    .transform((text) => text?.trim() || null)
    .refine(isWithinLength(MAX_NOTES_LENGTH), 'notesTooLong'),
});
