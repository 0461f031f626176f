// A stand-in for expo-iap: it shows how the app takes each answer, not that a real store gives it.
import { Platform } from 'react-native';

import { PRO_PRODUCT_ID } from '@/constants/product';

export const store = { online: true, outcome: 'paid', purchases: [] };
export const resetStore = () => Object.assign(store, { online: true, outcome: 'paid', purchases: [] });

const updated = new Set();
const errored = new Set();
const listen = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
const storeError = (code) => Object.assign(new Error(code), { code });

function answer(value, code = 'network-error') {
  if (!store.online) throw storeError(code);
  return value;
}

/** Only product queries and purchases keep the store's error code. */
const answerUncoded = (value) => answer(value, Platform.OS === 'ios' ? 'ERR_UNEXPECTED' : 'service-error');

export function deliver(purchaseState = 'purchased', productId = PRO_PRODUCT_ID) {
  const purchase = { id: 'order-1', productId, purchaseState, purchaseToken: 'token-1' };
  store.purchases = [purchase];
  updated.forEach((listener) => listener(purchase));
  return purchase;
}

/** iOS both rejects and emits. Android resolves with nothing and tells only the listener. */
function fail(code) {
  const emit = () => errored.forEach((listener) => listener(storeError(code)));
  if (Platform.OS === 'ios') {
    emit();
    throw storeError(code);
  }
  setTimeout(emit);
  return [];
}

export const purchaseUpdatedListener = listen(updated);
export const purchaseErrorListener = listen(errored);
export const initConnection = jest.fn(async () => true);
export const fetchProducts = jest.fn(async () => answer([{ id: PRO_PRODUCT_ID, displayPrice: 'CHF 29.00' }]));
export const getAvailablePurchases = jest.fn(async () => answerUncoded(store.purchases));
export const restorePurchases = jest.fn(async () => answerUncoded(undefined));
export const finishTransaction = jest.fn(async () => answerUncoded(undefined));
export const requestPurchase = jest.fn(async () => {
  const ios = Platform.OS === 'ios';
  if (store.purchases.length > 0) return fail('already-owned');
  if (store.outcome === 'paid') return ios ? deliver() : [deliver()];
  if (store.outcome === 'pending') return ios ? fail('deferred-payment') : [deliver('pending')];
  return fail(store.outcome);
});
