import { Platform } from 'react-native';

import { PRO_PRODUCT_ID } from '@/constants/product';
import { buyPro, loadProduct, restorePro, usePurchase } from '@/stores/purchase';
import { isPro, repository } from '@/stores/session';
import { startApp } from '@/stores/startup';

import { deliver, finishTransaction, initConnection, requestPurchase, store } from '../mocks/iap';
import { setUpPhone } from '../stores/phone';

const settled = () => new Promise((resolve) => setImmediate(resolve));
function outcome() {
  const { failure, awaitsApproval } = usePurchase.getState();
  return { pro: isPro(), failure, ...(awaitsApproval && { waiting: true }) };
}

async function relaunch() {
  await startApp();
  await settled();
}

describe.each(['ios', 'android'])('buying on %s', (system) => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', system);
    await setUpPhone();
  });

  test('the store is not contacted until Upgrade asks for the price', async () => {
    await relaunch();
    expect(initConnection).not.toHaveBeenCalled();
    await loadProduct();
    expect(usePurchase.getState().price).toBe('CHF 29.00');
  });

  test('a payment is asked for, saved and finished once', async () => {
    await Promise.all([buyPro(), buyPro()]);
    expect(await repository().readEntitlement()).toEqual({ proUnlocked: true, purchaseToken: 'token-1' });
    expect(requestPurchase).toHaveBeenCalledTimes(1);
    expect(finishTransaction.mock.calls).toEqual([[{ purchase: store.purchases[0], isConsumable: false }]]);
  });

  test.each([
    ['cancelled', { outcome: 'user-cancelled' }, undefined],
    ['refused', { outcome: 'purchase-error' }, 'refused'],
    ['offline', { online: false }, 'offline'],
  ])('%s keeps the free tier', async (_, state, failure) => {
    Object.assign(store, state);
    await buyPro();
    expect(outcome()).toEqual({ pro: false, failure });
  });

  test('a pending purchase unlocks when it is approved', async () => {
    store.outcome = 'pending';
    await buyPro();
    expect(outcome()).toEqual({ pro: false, waiting: true });
    deliver();
    await settled();
    expect(outcome()).toEqual({ pro: true, failure: undefined });
  });

  test.each([
    ['buying', buyPro],
    ['restoring', restorePro],
  ])('%s what is already owned unlocks', async (_, action) => {
    store.purchases = [{ id: 'old', productId: PRO_PRODUCT_ID, purchaseState: 'purchased' }];
    await action();
    expect(isPro()).toBe(true);
  });

  test('restoring without a connection says so', async () => {
    store.online = false;
    await restorePro();
    expect(outcome()).toEqual({ pro: false, failure: 'offline' });
  });

  test('another product unlocks nothing', async () => {
    deliver('purchased', 'another.product');
    await restorePro();
    expect(outcome()).toEqual({ pro: false, failure: 'nothingToRestore' });
  });

  test('a payment that was never saved is finished at the next launch', async () => {
    jest.spyOn(repository(), 'saveEntitlement').mockRejectedValue(new Error('killed'));
    await buyPro();
    expect(finishTransaction).not.toHaveBeenCalled();
    await relaunch();
    expect(isPro()).toBe(true);
    expect(finishTransaction).toHaveBeenCalledTimes(1);
  });
});
