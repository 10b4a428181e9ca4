import { requireNativeModule } from 'expo';
import { AppError } from '../services/errors.js';

async function callStore(errorCode, operation) {
  try {
    return await operation();
  } catch (error) {
    throw new AppError(errorCode, `store call failed: ${error.message}`, { cause: error });
  }
}

/** Billing over modules/store-billing. Nothing contacts the store before the first call. */
export function createBilling() {
  const store = requireNativeModule('StoreBilling');

  // On Android this call also acknowledges new purchases.
  const listEntitlements = () => callStore('STORE_UNAVAILABLE', () => store.listEntitlements());

  return {
    listEntitlements,

    /** Returns { id, price } for each id that the store sells; `price` is localized text. */
    listProducts: (productIds) => callStore('STORE_UNAVAILABLE', () => store.listProducts(productIds)),

    /** Returns { status: 'purchased' | 'pending' | 'cancelled', entitlementIds }, with ids only if purchased. */
    async purchaseProduct(productId) {
      const status = await callStore('PURCHASE_FAILED', () => store.purchaseProduct(productId));
      if (status !== 'purchased') return { status };
      // The store's list can lag behind a purchase that it has just verified.
      return { status, entitlementIds: [...new Set([...(await listEntitlements()), productId])] };
    },

    /** Returns { status: 'completed' | 'cancelled', entitlementIds }, with ids only if completed. */
    async restorePurchases() {
      const status = await callStore('STORE_UNAVAILABLE', () => store.syncPurchases());
      return status === 'cancelled' ? { status } : { status, entitlementIds: await listEntitlements() };
    },

    /** Reports approvals, refunds and purchases made elsewhere. Returns a function that removes the listener. */
    addPurchaseListener(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
