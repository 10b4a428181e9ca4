import { z } from 'zod';
import { describeError } from '../../locales/formatters.js';
import { parseManualLink } from '../../services/manuals/linkManual.js';
import { productSchema } from '../../services/products/productSchema.js';

function validateManualSource({ source, link }, refinement) {
  if (source !== 'link') return;
  try {
    parseManualLink(link);
  } catch (error) {
    refinement.addIssue({ code: 'custom', message: describeError(error) });
  }
}

export const productFormSchema = productSchema.extend({ manual: z.any().superRefine(validateManualSource) });

/** Returns the form's values for `product`, which may be partial. Inputs hold text, never null. */
export function createFormValues(product) {
  return {
    name: product.name ?? '',
    brand: product.brand ?? '',
    model: product.model ?? '',
    serial: product.serial ?? '',
    room: product.room ?? '',
    purchaseDate: product.purchaseDate ?? null,
    warrantyMonths: String(product.warrantyMonths ?? ''),
    notes: product.notes ?? '',
    manual: { source: 'skip', preparedFile: null, link: '' },
  };
}
