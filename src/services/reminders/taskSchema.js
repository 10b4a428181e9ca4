import { z } from 'zod';
import { normalizeDigits } from '../foldText.js';
import { productSchema } from '../products/productSchema.js';

const MAX_INTERVAL_DAYS = 730;
export const INTERVAL_PRESETS = { weekly: 7, monthly: 30, quarterly: 90, yearly: 365 };

const DIGITS_PATTERN = /^\d+$/;

/** Returns the interval as a number, or null if `input` is not a whole number from 1 to MAX_INTERVAL_DAYS. */
export function parseIntervalDays(input) {
  const text = normalizeDigits(String(input ?? '')).trim();
  const dayCount = Number(text);
  return DIGITS_PATTERN.test(text) && dayCount >= 1 && dayCount <= MAX_INTERVAL_DAYS ? dayCount : null;
}

/** Returns the schema of a task for both the form and the service. Messages are translation keys. */
export function createTaskSchema(today, storedLastDone = null) {
  // A title and a date are normalized as a product's name and purchase date are.
  const { name: requiredLine, purchaseDate: optionalDate } = productSchema.shape;
  return z.object({
    productId: z.string('productRequired').min(1, 'productRequired'),
    title: requiredLine,
    intervalDays: z
      .union([z.string(), z.number()])
      .nullish()
      .transform(parseIntervalDays)
      .refine((dayCount) => dayCount !== null, 'intervalInvalid'),
    // storedLastDone can be tomorrow after a flight to the west, and must not block an edit.
    lastDone: optionalDate.refine(
      (date) => date === null || date <= today || date === storedLastDone,
      'dateInFuture',
    ),
  });
}
