import fc from 'fast-check';
import { searchProducts } from '../../../src/services/products/productSearch.js';

const PRODUCTS = [
  { name: 'Étagère', brand: null, model: null, serial: null },
  { name: 'Dishwasher', brand: 'Norda', model: 'DW-640', serial: 'FD 9512 004417' },
  { name: 'غسّالة', brand: 'Kelvo', model: null, serial: null },
];

test.each([
  ['etagere', 'Étagère'],
  ['DW640', 'Dishwasher'],
  ['dw – 640', 'Dishwasher'],
  ['norda dish', 'Dishwasher'],
  ['9512004417', 'Dishwasher'],
  ['٦٤٠', 'Dishwasher'],
  ['غسالة', 'غسّالة'],
])('"%s" finds only %s', (query, expectedName) => {
  expect(searchProducts(PRODUCTS, query).map((product) => product.name)).toEqual([expectedName]);
});

test('a blank query keeps every product', () => {
  expect(searchProducts(PRODUCTS, '  ')).toHaveLength(3);
});

test('a product is found by its own name in upper case', () => {
  const names = fc.string({ unit: fc.constantFrom(...'abzéüßø19 -./(*'), minLength: 1 });
  fc.assert(
    fc.property(names, (name) => searchProducts([{ name }], name.toUpperCase()).length === 1),
    { seed: 1 },
  );
});
