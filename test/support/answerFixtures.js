import { answerQuestion } from '../../src/services/answers/answerQuestion.js';
import { addProduct } from '../../src/services/products/products.js';
import { createLayout, placeLines, placeTable, placeTitle, wrapText } from './pageLayouts.js';
import { openTestLibrary } from './testLibrary.js';
import { addReadyManual } from './testManuals.js';

const TEXT_WIDTH = 480;

/** Typesets a page from parts: '# Heading', a paragraph or list item, or an array of table rows (which ends it). */
export function typesetPage(...parts) {
  const lines = [];
  let y = 100;
  for (const part of parts) {
    if (Array.isArray(part)) {
      lines.push(placeTable(part, { y, widths: part[0].map(() => TEXT_WIDTH / part[0].length) }));
    } else if (part.startsWith('# ')) {
      lines.push(placeTitle(part.slice(2), y + 10));
      y += 38;
    } else {
      const texts = wrapText(part, TEXT_WIDTH);
      lines.push(placeLines(texts, 50, y));
      y += texts.length * 12 + 8;
    }
  }
  return createLayout(...lines);
}

export const DRYER_PAGES = [
  typesetPage(
    '# Cleaning the lint filter',
    'Clean the lint filter after every load.',
    '1. Open the door and lift the filter out.',
    '2. Brush the mesh with your fingers.',
    '3. Push the filter back until it clicks.',
    'WARNING: Lint that builds up can catch fire.',
    '# Emptying the condenser tank',
    'Pull the tank toward you and pour the water into a sink.',
  ),
  typesetPage(
    '# Child lock',
    'Hold the two arrow buttons for four seconds to activate or deactivate the child lock.',
    '# Guarantee',
    'Keep the receipt as proof of purchase. The guarantee lasts for 3 years from delivery.',
  ),
  typesetPage('# Troubleshooting', [
    ['Problem', 'Solution'],
    ['The drum does not turn', 'Close the door firmly.'],
    ['Unpleasant odour', 'Run the airing programme with an empty drum.'],
    ['Excessive vibration', 'Adjust the feet until the dryer is level.'],
  ]),
  typesetPage('# Technical data', [
    ['Item', 'Value'],
    ['Net weight', '41 kg'],
    ['Rated power', '900 W'],
    ['Drum volume', '112 litres'],
  ]),
];

export async function addProductWithManual(context, product, pages) {
  const { id: productId } = await addProduct(context, product);
  const { id: manualId } = await addReadyManual(context, { productId, pages });
  return { productId, manualId };
}

/** Opens a library with one product and its manual. `ask(text)` answers in that product's scope. */
export async function openLibraryWithManual(
  pages = DRYER_PAGES,
  product = { name: 'Tumble dryer', brand: 'Norvik' },
) {
  const context = await openTestLibrary();
  const ids = await addProductWithManual(context, product, pages);
  return { context, ...ids, ask: (text) => answerQuestion(context, { text, productId: ids.productId }) };
}
