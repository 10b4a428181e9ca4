import {
  addProduct,
  getProduct,
  listProducts,
  updateProduct,
} from '../../../src/services/products/products.js';
import { openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';

test('keeps a product across a restart', async () => {
  const context = await openTestLibrary();
  await addProduct(context, { name: 'Dishwasher' });

  expect(await listProducts(await restartTestLibrary(context))).toMatchObject([{ name: 'Dishwasher' }]);
});

test('reuses the spelling of a room that differs in case and spaces', async () => {
  const context = await openTestLibrary();
  await addProduct(context, { name: 'Dishwasher', room: 'Kitchen' });

  expect(await addProduct(context, { name: 'Oven', room: 'KITCHEN ' })).toMatchObject({ room: 'Kitchen' });
});

test('stores SQL syntax in a name as text', async () => {
  const context = await openTestLibrary();
  const { id } = await addProduct(context, { name: "Oven'); DROP TABLE products; --" });

  expect(await getProduct(context, id)).toMatchObject({ name: "Oven'); DROP TABLE products; --" });
});

test('keeps the fields that an update does not name', async () => {
  const context = await openTestLibrary();
  const { id } = await addProduct(context, { name: 'Oven', brand: 'Norda' });
  await updateProduct(context, id, { model: 'OV-1' });

  expect(await getProduct(context, id)).toMatchObject({ name: 'Oven', brand: 'Norda', model: 'OV-1' });
});

test('rejects a product without a name', async () => {
  const context = await openTestLibrary();

  await expect(addProduct(context, { name: ' ' })).rejects.toMatchObject({ code: 'PRODUCT_INVALID' });
});
