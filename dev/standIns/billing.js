import { AppError } from '../../src/services/errors.js';

const STORE_ACCOUNT_KEY = 'fakeStoreAccount';
const PRICES = { home_report: '$4.99', appliance_labels: '$2.99' };

/**
 * A store that follows the `billing` switch. 'delay' holds each call until the switch changes, and a change
 * from 'pending' to 'grant' approves the pending purchases.
 */
export function createFakeBilling(controls, keyValueStore) {
  const listeners = new Set();
  const pendingIds = new Set();
  let contactCount = 0;

  const readOwnedIds = async () => JSON.parse(await keyValueStore.getItem(STORE_ACCOUNT_KEY)) ?? [];
  const writeOwnedIds = (ids) => keyValueStore.setItem(STORE_ACCOUNT_KEY, JSON.stringify([...new Set(ids)]));

  async function setOwnedIds(ids) {
    await writeOwnedIds(ids);
    listeners.forEach((listener) => listener());
  }

  function waitForControlChange() {
    return new Promise((resolve) => {
      const unsubscribe = controls.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function contactStore() {
    contactCount += 1;
    while (controls.getState().billing === 'delay') await waitForControlChange();
    const { billing, network } = controls.getState();
    if (billing === 'unavailable' || network === 'offline') {
      throw new AppError('STORE_UNAVAILABLE', `billing is ${billing} and network is ${network}`);
    }
    return billing;
  }

  controls.subscribe(async ({ billing }) => {
    if (billing !== 'grant' || pendingIds.size === 0) return;
    const approvedIds = [...pendingIds];
    pendingIds.clear();
    await setOwnedIds([...(await readOwnedIds()), ...approvedIds]);
  });

  return {
    async listProducts(productIds) {
      await contactStore();
      return productIds.map((id) => ({ id, price: PRICES[id] }));
    },
    async listEntitlements() {
      await contactStore();
      return readOwnedIds();
    },
    async purchaseProduct(productId) {
      const behaviour = await contactStore();
      if (behaviour === 'refuse') throw new AppError('PURCHASE_FAILED', `productId ${productId} was refused`);
      if (behaviour === 'cancel') return { status: 'cancelled' };
      if (behaviour === 'pending') {
        pendingIds.add(productId);
        return { status: 'pending' };
      }
      await writeOwnedIds([...(await readOwnedIds()), productId]);
      return { status: 'purchased', entitlementIds: await readOwnedIds() };
    },
    async restorePurchases() {
      if ((await contactStore()) === 'cancel') return { status: 'cancelled' };
      return { status: 'completed', entitlementIds: await readOwnedIds() };
    },
    addPurchaseListener(listener) {
      contactCount += 1;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // Not part of the adapter: these stand for the store account, changed by a refund or on another phone.
    setOwnedIds,
    getContactCount: () => contactCount,
  };
}
