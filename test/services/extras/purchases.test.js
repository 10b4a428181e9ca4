import { getPurchaseStates } from '../../../src/services/extras/entitlements.js';
import { loadStorePrices, purchaseExtra, restoreExtras } from '../../../src/services/extras/purchases.js';
import { closeLibrary } from '../../../src/services/library/openLibrary.js';
import { addProduct } from '../../../src/services/products/products.js';
import { createTestAdapters, openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';

const openWithStore = (billing) => openTestLibrary(createTestAdapters({ controls: { billing } }));

// The stand-ins resolve without timers, so one turn of the event loop completes all of their work.
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function openWithOwnedReport() {
  const context = await openWithStore('grant');
  await purchaseExtra(context, 'home_report');
  return context;
}

describe('purchaseExtra', () => {
  test('unlocks only the extra that was bought', async () => {
    const context = await openWithStore('grant');
    expect(await purchaseExtra(context, 'home_report')).toBe('purchased');
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'owned' });
  });

  test('leaves the extra locked after a cancel', async () => {
    const context = await openWithStore('cancel');
    expect(await purchaseExtra(context, 'home_report')).toBe('cancelled');
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'locked' });
  });

  test('grants nothing after a refusal', async () => {
    const context = await openWithStore('refuse');
    await expect(purchaseExtra(context, 'home_report')).rejects.toMatchObject({ code: 'PURCHASE_FAILED' });
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'started' });
  });

  test('keeps an owned extra when a repeated purchase is cancelled', async () => {
    const context = await openWithOwnedReport();
    context.controls.setState({ billing: 'cancel' });
    await purchaseExtra(context, 'home_report');
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'owned' });
  });
});

describe('loadStorePrices', () => {
  test('returns the price of each extra', async () => {
    const prices = await loadStorePrices(await openWithStore('grant'));
    expect(prices).toEqual({ home_report: '$4.99', appliance_labels: '$2.99' });
  });

  test('treats a store with no products as unavailable', async () => {
    const context = await openWithStore('grant');
    context.billing.listProducts = async () => [];
    await expect(loadStorePrices(context)).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
  });

  test('keeps an entitlement while offline', async () => {
    const context = await openWithOwnedReport();
    context.controls.setState({ network: 'offline' });
    await expect(loadStorePrices(context)).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'owned' });
  });

  test('locks an extra that was refunded while the app was closed', async () => {
    const context = await openWithOwnedReport();
    await closeLibrary(context);
    await context.billing.setOwnedIds([]);
    await loadStorePrices(await openTestLibrary(context));
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'locked' });
  });
});

describe('restoreExtras', () => {
  test('unlocks what the store account owns', async () => {
    const context = await openWithStore('grant');
    await context.billing.setOwnedIds(['appliance_labels']);
    expect(await restoreExtras(context)).toBe('restored');
    expect(await getPurchaseStates(context)).toEqual({ appliance_labels: 'owned' });
  });

  test('ignores a store product that is not an extra', async () => {
    const context = await openWithStore('grant');
    await context.billing.setOwnedIds(['retired_product']);
    expect(await restoreExtras(context)).toBe('nothingToRestore');
  });

  test('keeps entitlements when the sign-in is cancelled', async () => {
    const context = await openWithOwnedReport();
    context.controls.setState({ billing: 'cancel' });
    expect(await restoreExtras(context)).toBe('cancelled');
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'owned' });
  });
});

describe('the purchase observer', () => {
  test('never contacts the store for a user who has attempted no purchase', async () => {
    const context = await openWithStore('grant');
    await addProduct(context, { name: 'Kettle' });
    await restartTestLibrary(context);
    await flushPromises();
    expect(context.billing.getContactCount()).toBe(0);
  });

  test('unlocks a pending purchase when it is approved', async () => {
    const context = await openWithStore('pending');
    expect(await purchaseExtra(context, 'home_report')).toBe('pending');
    context.controls.setState({ billing: 'grant' });
    await flushPromises();
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'owned' });
  });

  test('unlocks at start a purchase that was approved while the app was closed', async () => {
    const context = await openWithStore('pending');
    await purchaseExtra(context, 'home_report');
    await closeLibrary(context);
    context.controls.setState({ billing: 'grant' });
    await flushPromises();
    await openTestLibrary(context);
    await flushPromises();
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'owned' });
  });

  test('unlocks at start a purchase that was paid although the store reported a failure', async () => {
    const context = await openWithStore('refuse');
    await expect(purchaseExtra(context, 'home_report')).rejects.toThrow('refused');
    await closeLibrary(context);
    await context.billing.setOwnedIds(['home_report']);
    await openTestLibrary(context);
    await flushPromises();
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'owned' });
  });

  test('locks an extra when the store reports its refund', async () => {
    const context = await openWithOwnedReport();
    await context.billing.setOwnedIds([]);
    await flushPromises();
    expect(await getPurchaseStates(context)).toEqual({ home_report: 'locked' });
  });
});
