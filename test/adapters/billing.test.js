import { createBilling } from '../../src/adapters/billing.js';

const mockStore = {
  listProducts: jest.fn(),
  listEntitlements: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
  addListener: jest.fn(),
};
jest.mock('expo', () => ({ requireNativeModule: () => mockStore }));

beforeEach(() => Object.values(mockStore).forEach((storeFunction) => storeFunction.mockReset()));

test('calls nothing on creation', () => {
  createBilling();
  expect(Object.values(mockStore).flatMap((storeFunction) => storeFunction.mock.calls)).toEqual([]);
});

test('reports a failed product query as STORE_UNAVAILABLE', async () => {
  mockStore.listProducts.mockRejectedValue(new Error('responseCode 3'));
  await expect(createBilling().listProducts(['home_report'])).rejects.toMatchObject({
    code: 'STORE_UNAVAILABLE',
  });
});

test("includes a completed purchase that the store's list does not have yet", async () => {
  mockStore.purchaseProduct.mockResolvedValue('purchased');
  mockStore.listEntitlements.mockResolvedValue(['appliance_labels']);
  expect(await createBilling().purchaseProduct('home_report')).toEqual({
    status: 'purchased',
    entitlementIds: ['appliance_labels', 'home_report'],
  });
});

test.each(['pending', 'cancelled'])('grants nothing for a %s purchase', async (status) => {
  mockStore.purchaseProduct.mockResolvedValue(status);
  expect(await createBilling().purchaseProduct('home_report')).toEqual({ status });
});

test('reports a rejected purchase as PURCHASE_FAILED', async () => {
  mockStore.purchaseProduct.mockRejectedValue(new Error('invalid signature'));
  await expect(createBilling().purchaseProduct('home_report')).rejects.toMatchObject({
    code: 'PURCHASE_FAILED',
  });
});

test('returns the entitlements after a restore', async () => {
  mockStore.syncPurchases.mockResolvedValue('completed');
  mockStore.listEntitlements.mockResolvedValue(['home_report']);
  expect(await createBilling().restorePurchases()).toEqual({
    status: 'completed',
    entitlementIds: ['home_report'],
  });
});

test('returns no entitlements after a cancelled restore', async () => {
  mockStore.syncPurchases.mockResolvedValue('cancelled');
  expect(await createBilling().restorePurchases()).toEqual({ status: 'cancelled' });
});

test('removes the native subscription with the listener', () => {
  const subscription = { remove: jest.fn() };
  mockStore.addListener.mockReturnValue(subscription);
  const removeListener = createBilling().addPurchaseListener(() => {});
  removeListener();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
