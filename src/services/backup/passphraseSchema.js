import { z } from 'zod';
import { normalizePassphrase } from './format/header.js';

export const MIN_PASSPHRASE_LENGTH = 8;

const normalizedText = z.string().transform(normalizePassphrase);

/** Validates a new passphrase for both the form and the service. Messages are translation keys. */
export const passphraseSchema = z
  .object({
    passphrase: normalizedText.refine((text) => [...text].length >= MIN_PASSPHRASE_LENGTH, 'tooShort'),
    confirmation: normalizedText,
  })
  .refine((values) => values.passphrase === values.confirmation, {
    path: ['confirmation'],
    error: 'mismatch',
  });
