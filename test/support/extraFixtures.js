import { createMessageTranslator } from '../../scripts/adapters/translateMessage.js';
import { createExtraDocument } from '../../src/services/extras/extraDocuments.js';
import { purchaseExtra } from '../../src/services/extras/purchases.js';
import { setProductPhoto } from '../../src/services/products/productPhoto.js';
import { getProduct, listProducts } from '../../src/services/products/products.js';
import { createPickedImage } from './testManuals.js';

/** Gives the product a photo, and returns its library-relative path. */
export async function addProductPhoto(context, productId, image = createPickedImage('photo')) {
  await setProductPhoto(context, productId, image.uri);
  return (await getProduct(context, productId)).photoPath;
}

/** Returns options for createExtraDocument: every product on A4, with dates left as YYYY-MM-DD. */
export async function createDocumentOptions(context, { language = 'en', ...overrides } = {}) {
  const translate = createMessageTranslator(language);
  const localization = {
    t: (key, values) => translate(`extras:${key}`, values),
    language,
    direction: language === 'ar' ? 'rtl' : 'ltr',
    formatDate: (date) => date,
  };
  const productIds = (await listProducts(context)).map((product) => product.id);
  return { productIds, paperSize: 'a4', localization, ...overrides };
}

/** Buys and prints an extra, and returns the HTML that the printer received. */
export async function printExtra(context, extraId, overrides) {
  await purchaseExtra(context, extraId);
  await createExtraDocument(context, extraId, await createDocumentOptions(context, overrides));
  return context.pdfPrinter.printedDocuments.at(-1).html;
}
