import PQueue from 'p-queue';
import { AppError } from '../errors.js';
import { EXTRA_IDS } from './extraIds.js';

// Stored outside the library, so that a backup never holds it and "Delete all data" keeps it.
const PURCHASE_STATES_KEY = 'purchaseStates';

// An update reads, merges and writes, so concurrent updates would lose values.
const updateQueue = new PQueue({ concurrency: 1 });

/**
 * Returns { [extraId]: 'started' | 'pending' | 'owned' | 'locked' } without contacting the store.
 * An extra that was never bought or attempted has no key. 'started' means that the store has not answered.
 */
export async function getPurchaseStates({ keyValueStore }) {
  return JSON.parse(await keyValueStore.getItem(PURCHASE_STATES_KEY)) ?? {};
}

async function updatePurchaseStates(context, computeChanges) {
  await updateQueue.add(async () => {
    const states = await getPurchaseStates(context);
    await context.keyValueStore.setItem(
      PURCHASE_STATES_KEY,
      JSON.stringify({ ...states, ...computeChanges(states) }),
    );
  });
  context.changes.publishChange('entitlements');
}

/** Sets the state of an extra that is not owned. Only the store's list of entitlements ends ownership. */
export function savePurchaseProgress(context, extraId, state) {
  return updatePurchaseStates(context, (states) => (states[extraId] === 'owned' ? {} : { [extraId]: state }));
}

/** Makes the owned extras equal to the store's `entitlementIds`, which locks a refunded one. */
export function saveEntitlements(context, entitlementIds) {
  return updatePurchaseStates(context, (states) => {
    const changes = {};
    for (const extraId of EXTRA_IDS) {
      if (entitlementIds.includes(extraId)) changes[extraId] = 'owned';
      else if (states[extraId] === 'owned' || states[extraId] === 'started') changes[extraId] = 'locked';
    }
    return changes;
  });
}

export async function requireEntitlement(context, extraId) {
  const state = (await getPurchaseStates(context))[extraId];
  if (state !== 'owned')
    throw new AppError('EXTRA_LOCKED', `extraId ${extraId} is ${state ?? 'locked'}, not owned`);
}
