import { productSchema } from '../../../src/services/products/productSchema.js';

function listMessages(input) {
  return (
    productSchema.safeParse({ name: 'Oven', ...input }).error?.issues.map((issue) => issue.message) ?? []
  );
}

test('collapses the whitespace of a name', () => {
  expect(productSchema.parse({ name: '  Fridge \u00a0 freezer\n' }).name).toBe('Fridge freezer');
});

test('stores an empty optional field as null', () => {
  expect(productSchema.parse({ name: 'Oven', brand: ' ' }).brand).toBeNull();
});

test('accepts a name of 80 characters outside the basic plane', () => {
  expect(listMessages({ name: '🧺'.repeat(80) })).toEqual([]);
});

test('rejects a name of 81 characters', () => {
  expect(listMessages({ name: 'a'.repeat(81) })).toEqual(['textTooLong']);
});

test.each([
  [' 24 ', 24],
  ['٢٤', 24],
  ['0', 0],
  [120, 120],
  ['', null],
])('reads the warranty %p as %p months', (warrantyMonths, expectedMonths) => {
  expect(productSchema.parse({ name: 'Oven', warrantyMonths }).warrantyMonths).toBe(expectedMonths);
});

test.each(['121', '-1', '1.5', '2 years'])('rejects the warranty %p', (warrantyMonths) => {
  expect(listMessages({ warrantyMonths })).toEqual(['warrantyInvalid']);
});

test('rejects a date that does not exist', () => {
  expect(listMessages({ purchaseDate: '2025-02-30' })).toEqual(['dateInvalid']);
});
