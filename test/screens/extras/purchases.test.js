import { act, screen } from '@testing-library/react-native';
import { purchaseExtra } from '../../../src/services/extras/purchases.js';
import { pressControl, pressTab, renderApp } from '../../support/renderApp.js';

const UNLOCK_REPORT = 'Home report: Unlock for $4.99';
const RETRY_REPORT = 'Home report: Try again for $4.99';

async function showExtras() {
  await pressTab('Settings');
  await pressControl(/^Extras/);
}

async function openExtras(billing) {
  const app = await renderApp({ controls: { billing } });
  await showExtras();
  return app;
}

const setControls = (adapters, values) => act(async () => adapters.controls.setState(values));
const findButton = (name) => screen.findByRole('button', { name });
const queryReportButton = () => screen.queryByRole('button', { name: 'Make a report' });

test('does not contact the store before Extras is opened', async () => {
  const { adapters } = await renderApp();
  await pressTab('Settings');
  await findButton(/^Extras/);
  expect(adapters.billing.getContactCount()).toBe(0);
});

test('disables buying while the prices load', async () => {
  await openExtras('delay');
  expect(await findButton('Home report: Checking the price')).toBeDisabled();
});

test("shows the store's price for each extra", async () => {
  await openExtras('grant');
  expect(await findButton(UNLOCK_REPORT)).toBeEnabled();
  expect(await findButton('Appliance labels: Unlock for $2.99')).toBeEnabled();
});

test('says that the store is unavailable, and shows the prices after a retry', async () => {
  const { adapters } = await openExtras('unavailable');
  await screen.findByText('The store can’t be reached');
  await setControls(adapters, { billing: 'grant' });
  await pressControl('Try again');
  expect(await findButton(UNLOCK_REPORT)).toBeEnabled();
});

test('unlocks a purchased extra', async () => {
  await openExtras('grant');
  await pressControl(UNLOCK_REPORT);
  expect(await findButton('Make a report')).toBeEnabled();
  expect(screen.getByText('Purchased')).toBeVisible();
});

test('starts no second purchase while the store is answering', async () => {
  const { adapters } = await openExtras('grant');
  const purchaseProduct = jest.spyOn(adapters.billing, 'purchaseProduct');
  await findButton(UNLOCK_REPORT);
  await setControls(adapters, { billing: 'delay' });
  await pressControl(UNLOCK_REPORT);
  await pressControl('Home report: Waiting for the store');
  await pressControl('Appliance labels: Unlock for $2.99');
  expect(purchaseProduct).toHaveBeenCalledTimes(1);
});

test('keeps a pending extra locked until it is approved', async () => {
  const { adapters } = await openExtras('pending');
  await pressControl(UNLOCK_REPORT);
  await screen.findByText('Waiting for approval');
  expect(queryReportButton()).toBeNull();
  await setControls(adapters, { billing: 'grant' });
  expect(await findButton('Make a report')).toBeEnabled();
});

test('keeps the extra locked and offers a retry after a cancel', async () => {
  await openExtras('cancel');
  await pressControl(UNLOCK_REPORT);
  await screen.findByText('Purchase cancelled');
  expect(queryReportButton()).toBeNull();
  expect(await findButton(RETRY_REPORT)).toBeEnabled();
});

test('keeps the extra locked after a failure until a retry succeeds', async () => {
  const { adapters } = await openExtras('refuse');
  await pressControl(UNLOCK_REPORT);
  await screen.findByText('The purchase didn’t go through');
  expect(queryReportButton()).toBeNull();
  await setControls(adapters, { billing: 'grant' });
  await pressControl(RETRY_REPORT);
  expect(await findButton('Make a report')).toBeEnabled();
});

test('restores a purchase made on another phone', async () => {
  const { adapters } = await openExtras('grant');
  await findButton(UNLOCK_REPORT);
  await adapters.billing.setOwnedIds(['home_report']);
  await pressControl('Restore purchases');
  expect(await screen.findByText('Purchases restored')).toBeVisible();
  expect(await findButton('Make a report')).toBeEnabled();
});

test('says when there is nothing to restore', async () => {
  await openExtras('grant');
  await pressControl('Restore purchases');
  expect(await screen.findByText('Nothing to restore')).toBeVisible();
});

test('says when a restore fails', async () => {
  await openExtras('unavailable');
  await pressControl('Restore purchases');
  expect(await screen.findByText('Purchases couldn’t be restored')).toBeVisible();
});

test('offers an owned extra while offline', async () => {
  const { adapters } = await renderApp({ seed: (context) => purchaseExtra(context, 'home_report') });
  await setControls(adapters, { network: 'offline' });
  await showExtras();
  await screen.findByText('The store can’t be reached');
  expect(queryReportButton()).toBeEnabled();
});

test('locks a refunded extra', async () => {
  const { adapters } = await renderApp({ seed: (context) => purchaseExtra(context, 'home_report') });
  await showExtras();
  await findButton('Make a report');
  await act(() => adapters.billing.setOwnedIds([]));
  expect(await findButton(UNLOCK_REPORT)).toBeEnabled();
});
