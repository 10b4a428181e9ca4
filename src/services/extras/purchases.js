import { AppError } from '../errors.js';
import { getPurchaseStates, saveEntitlements, savePurchaseProgress } from './entitlements.js';
import { EXTRA_IDS } from './extraIds.js';

async function refreshEntitlements(context) {
  await saveEntitlements(context, await context.billing.listEntitlements());
}

/** Contacts the store: follows its entitlements, and returns { [extraId]: price }. */
export async function loadStorePrices(context) {
  // The products come first because that call fails offline, when the entitlement list may be incomplete.
  const products = await context.billing.listProducts(EXTRA_IDS);
  await refreshEntitlements(context);
  if (products.length === 0) throw new AppError('STORE_UNAVAILABLE', `the store sells none of ${EXTRA_IDS}`);
  return Object.fromEntries(products.map(({ id, price }) => [id, price]));
}

/** Returns 'purchased', 'pending' or 'cancelled'. A failure throws and leaves the extra locked. */
export async function purchaseExtra(context, extraId) {
  // 'started' outlasts a failure or a crash, so the next start asks the store whether the payment went through.
  await savePurchaseProgress(context, extraId, 'started');
  const { status, entitlementIds } = await context.billing.purchaseProduct(extraId);
  if (status === 'purchased') await saveEntitlements(context, entitlementIds);
  else await savePurchaseProgress(context, extraId, status === 'pending' ? 'pending' : 'locked');
  return status;
}

/** Returns 'restored', 'nothingToRestore' or 'cancelled'. */
export async function restoreExtras(context) {
  const { status, entitlementIds } = await context.billing.restorePurchases();
  if (status === 'cancelled') return status;
  await saveEntitlements(context, entitlementIds);
  return EXTRA_IDS.some((extraId) => entitlementIds.includes(extraId)) ? 'restored' : 'nothingToRestore';
}

/**
 * Follows approvals and refunds once a purchase has been attempted or restored; until then it never contacts
 * the store. At start it asks about unfinished purchases. Returns a function that stops it.
 */
export function startPurchaseObserver(context) {
  let removePurchaseListener = null;
  let isStopped = false;

  // A failure keeps the stored entitlements, and the next store contact repeats the refresh.
  const runInBackground = (promise) => promise.catch(() => {});

  async function observeStore({ refreshesUnfinished }) {
    const states = Object.values(await getPurchaseStates(context));
    if (states.length === 0 || isStopped) return;
    removePurchaseListener ??= context.billing.addPurchaseListener(() =>
      runInBackground(refreshEntitlements(context)),
    );
    const hasUnfinished = states.includes('started') || states.includes('pending');
    if (refreshesUnfinished && hasUnfinished) await refreshEntitlements(context);
  }

  const removeChangeListener = context.changes.addChangeListener((topics) => {
    if (topics.includes('entitlements')) runInBackground(observeStore({ refreshesUnfinished: false }));
  });
  runInBackground(observeStore({ refreshesUnfinished: true }));

  return () => {
    isStopped = true;
    removeChangeListener();
    removePurchaseListener?.();
  };
}
