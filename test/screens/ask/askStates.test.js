import { act, screen } from '@testing-library/react-native';
import { FAKE_LINKS } from '../../../dev/standIns/httpAdapter.js';
import { addManualFromLink } from '../../../src/services/manuals/linkManual.js';
import { createProductLink } from '../../../src/services/products/productLink.js';
import { addProduct } from '../../../src/services/products/products.js';
import { addMaintenanceTask } from '../../../src/services/reminders/tasks.js';
import { addDishwasher } from '../../support/askFixtures.js';
import { renderAsk } from '../../support/askScreen.js';
import { pressControl, pressTab, renderApp } from '../../support/renderApp.js';

function addLinkedManual(link) {
  return async (context) => {
    const { id: productId } = await addProduct(context, { name: 'Oven' });
    await addManualFromLink(context, { productId, link });
    await context.manualQueue.waitUntilIdle();
  };
}

describe('without a ready manual', () => {
  test('asks for a manual and hides the composer', async () => {
    await renderAsk();

    expect(await screen.findByRole('heading', { name: 'Add a manual to ask questions' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your question')).not.toBeOnTheScreen();
  });

  test('leads to the product that needs one', async () => {
    await renderAsk({ seed: (context) => addProduct(context, { name: 'Oven' }) });
    await pressControl('Add manual');

    expect(await screen.findByRole('heading', { name: 'Oven' })).toBeOnTheScreen();
  });

  test('says that the only manual could not be read', async () => {
    await renderAsk({ seed: addLinkedManual(FAKE_LINKS.notFound) });

    expect(await screen.findByText(/The manual you added couldn’t be read/)).toBeOnTheScreen();
  });

  test('says that a manual is still being read, and shows the composer once it is ready', async () => {
    const { adapters } = await renderAsk({
      seed: addLinkedManual(FAKE_LINKS.pdf),
      controls: { network: 'offline' },
    });

    expect(await screen.findByText('Still reading your manual')).toBeOnTheScreen();
    expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
    await act(async () => adapters.controls.setState({ network: 'online' }));
    expect(await screen.findByLabelText('Your question')).toBeOnTheScreen();
  });
});

describe('route parameters', () => {
  test("a product's label sets the scope", async () => {
    const { adapters, seeded } = await renderApp({ seed: addDishwasher });
    await act(async () => adapters.appLinks.openLink(createProductLink(seeded.product.id)));

    expect(await screen.findByRole('button', { name: 'Asking about: Dishwasher' })).toBeOnTheScreen();
  });

  test("a deleted product's label says so, and offers all products", async () => {
    const { adapters } = await renderApp({ seed: addDishwasher });
    await act(async () =>
      adapters.appLinks.openLink(createProductLink('0b0e7f5c-3d1a-4c55-9f43-2f6a1d7e8c90')),
    );

    expect(await screen.findByText('This product was deleted')).toBeOnTheScreen();
    await pressControl('Ask about all products');
    expect(await screen.findByLabelText('Your question')).toBeOnTheScreen();
  });

  test('a question is asked once, on arrival', async () => {
    const { selectRows } = await renderApp({
      async seed(context) {
        const { product } = await addDishwasher(context);
        const task = { title: 'Clean the filter', intervalDays: 30, lastDone: '2025-01-01' };
        await addMaintenanceTask(context, { productId: product.id, ...task });
      },
    });
    await pressControl(/Show me how/);
    await screen.findByText('Rinse the filter under running water.');
    await pressTab('Home');
    await pressTab('Ask');

    expect(await selectRows('SELECT text FROM questions')).toEqual([{ text: 'How to: Clean the filter' }]);
  });
});

test.each([
  ['unavailable', 'Quoted word for word from your manual'],
  ['notDownloaded', 'Quoted from your manual until Android has downloaded its AI model'],
  ['available', 'Worded by this phone’s AI and checked against your manual'],
])('Settings names the kind of answer when the model is %s', async (status, expectedText) => {
  await renderApp({ textGenerator: { getGeneratorStatus: async () => status } });
  await pressTab('Settings');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
