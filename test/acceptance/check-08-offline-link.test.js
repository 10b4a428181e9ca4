import { act, screen } from '@testing-library/react-native';
import { FAKE_LINKS } from '../../dev/standIns/httpAdapter.js';
import { addProduct } from '../../src/services/products/products.js';
import { fillField, pressControl, renderApp } from '../support/renderApp.js';

async function fetchManualOffline() {
  const app = await renderApp({
    controls: { network: 'offline' },
    seed: (context) => addProduct(context, { name: 'Dishwasher' }),
  });
  await pressControl(/Dishwasher/);
  await pressControl('Add manual');
  await pressControl('Fetch from link');
  await fillField('Link to the manual', FAKE_LINKS.pdf);
  await pressControl('Fetch manual');
  await screen.findByText('Waiting for a connection');
  return app;
}

test('a link fetched with no network stays in downloading', async () => {
  const { selectRows } = await fetchManualOffline();

  expect(await selectRows('SELECT status FROM manuals')).toEqual([{ status: 'downloading' }]);
});

test('the manual completes by itself once the phone is online', async () => {
  const { adapters } = await fetchManualOffline();

  act(() => adapters.controls.setState({ network: 'online' }));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});
