import { addProduct } from '../../src/services/products/products.js';
import { addReadyManual } from './testManuals.js';

const COLUMN_POSITIONS = [0.1, 0.22, 0.5];
const ROW_SPACING = 0.04;
const CHARACTER_ASPECT_RATIO = 0.66;

/** Returns the PageLayout of a heading above rows. A row is a line of text, or the three cells of a table row. */
function createPage(heading, rows) {
  const createLine = (text, x, y, height) => ({
    text,
    x,
    y,
    width: text.length * height * CHARACTER_ASPECT_RATIO,
    height,
  });
  const lines = rows.flatMap((row, rowIndex) =>
    [row]
      .flat()
      .map((text, column) =>
        createLine(text, COLUMN_POSITIONS[column], 0.16 + rowIndex * ROW_SPACING, 0.012),
      ),
  );
  return { width: 595, height: 842, lines: [createLine(heading, 0.1, 0.1, 0.022), ...lines] };
}

const DISHWASHER_PAGES = [
  createPage('Cleaning the filter', [
    '1. Turn the filter to the left and lift it out.',
    '2. Rinse the filter under running water.',
  ]),
  createPage('Troubleshooting', [
    ['Code', 'Cause', 'What to do'],
    ['E1', 'Door open', 'Close the door until it clicks.'],
    ['E5', 'Drain blocked', 'Check that the drain hose is not kinked.'],
    ['E7', 'Heater fault', 'Call customer service.'],
  ]),
];

const DRYER_PAGES = [
  createPage('Error codes', [
    ['Code', 'Cause', 'What to do'],
    ['E2', 'Belt loose', 'Switch off and call the service centre.'],
    ['E5', 'Tank full', 'Empty the condensate tank.'],
    ['E8', 'Sensor fault', 'Wipe the sensor with a soft cloth.'],
  ]),
];

const COFFEE_MACHINE_PAGES = [
  createPage('Kaffee zubereiten', ['Stellen Sie eine Tasse unter den Auslauf und drücken Sie die Taste.']),
  createPage('Gerät entkalken', [
    '1. Füllen Sie 100 ml Entkalker in den Tank.',
    '2. Spülen Sie danach mit klarem Wasser nach.',
  ]),
  createPage('Störungen beheben', [
    ['Code', 'Ursache', 'Abhilfe'],
    ['F01', 'Wassertank leer', 'Füllen Sie den Tank wieder auf.'],
    ['F02', 'Tropfschale voll', 'Leeren Sie die Tropfschale.'],
    ['F06', 'Gerät überhitzt', 'Lassen Sie das Gerät abkühlen.'],
  ]),
];

/** Returns { product, manual } for a new product with one ready manual. */
export async function addProductWithManual(context, name, pages, title) {
  const product = await addProduct(context, { name });
  return { product, manual: await addReadyManual(context, { productId: product.id, title, pages }) };
}

export const addDishwasher = (context) => addProductWithManual(context, 'Dishwasher', DISHWASHER_PAGES);

export const addDryer = (context) => addProductWithManual(context, 'Dryer', DRYER_PAGES);

export const addGermanCoffeeMachine = (context) =>
  addProductWithManual(context, 'Coffee machine', COFFEE_MACHINE_PAGES, 'Bedienungsanleitung');

/** The manual of the acceptance checks: page 12 says "E5: drain blocked". */
export function addTwelvePageManual(context) {
  const pages = Array.from({ length: 11 }, (_, index) => `Programme ${index + 1} washes plates and glasses.`);
  return addProductWithManual(context, 'Dishwasher', [...pages, 'E5: drain blocked']);
}

export async function addGermanManualWithPack(context) {
  await context.translator.downloadLanguagePack('de');
  return addGermanCoffeeMachine(context);
}
