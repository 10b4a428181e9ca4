import { screen } from '@testing-library/react-native';
import { addProduct } from '../../../src/services/products/products.js';
import { fillField, pressControl, renderApp } from '../../support/renderApp.js';

async function seedProducts(context) {
  await addProduct(context, { name: 'Washing machine', room: 'Laundry' });
  await addProduct(context, { name: 'Dishwasher', model: 'DW-640', room: 'Kitchen' });
  await addProduct(context, { name: 'Oven', room: 'kitchen ' });
  await addProduct(context, { name: 'Drill' });
}

test('lists the rooms alphabetically, with products that have no room last', async () => {
  await renderApp({ seed: seedProducts });
  await screen.findByText('Dishwasher');

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Your home', 'Kitchen', 'Laundry', 'No room']);
});

test('shows only the products that match the search', async () => {
  await renderApp({ seed: seedProducts });

  await fillField('Search name, brand or model', 'dw640');

  expect(screen.getByText('Dishwasher')).toBeOnTheScreen();
  expect(screen.queryByText('Oven')).toBeNull();
});

test('leads back to all products from a search with no match', async () => {
  await renderApp({ seed: seedProducts });
  await fillField('Search name, brand or model', 'piano');

  await pressControl('Show all products');

  expect(screen.getByText('Oven')).toBeOnTheScreen();
});
