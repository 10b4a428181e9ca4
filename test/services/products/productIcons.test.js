import { getProductIconName } from '../../../src/services/products/productIcons.js';

test.each([
  ['Dishwasher', 'dishwasher'],
  ['Washer-dryer', 'washing-machine'],
  ['Hair dryer', 'hair-dryer'],
  ['Kühlschrank', 'fridge-outline'],
  ['Microwave oven', 'microwave'],
  ['Thing', 'power-plug-outline'],
])('%s has the icon %s', (name, expectedIcon) => {
  expect(getProductIconName(name)).toBe(expectedIcon);
});
