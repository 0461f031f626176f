import { create } from 'zustand';

import { billing } from '@/platform/billing';
import type { BillingFailure, Owned, PurchaseResult } from '@/platform/billing/contract';
import { haptics } from '@/platform/haptics';

import { runAction } from './runAction';
import { showToast } from './feedback';
import { currentTranslator, isPro, repository, useSession } from './session';

/** By then Google has refunded an unfinished purchase, and Apple's Ask to Buy has lapsed. */
const OPEN_PURCHASE_MS = 3 * 24 * 60 * 60 * 1000;

interface PurchaseState {
  price?: string;
  busy?: 'buy' | 'restore';
  failure?: BillingFailure;
}

export const usePurchase = create<PurchaseState>(() => ({}));

async function grant(owned: Owned): Promise<void> {
  const isNews = !isPro();
  await repository().saveEntitlement({ proUnlocked: true, purchaseToken: owned.token });
  useSession.setState({ pro: true });
  usePurchase.setState({ failure: undefined });
  if (isNews) {
    haptics.success();
    showToast({ message: currentTranslator()('upgrade.active'), tone: 'success' });
  }
  // Where finishing fails, the purchase stays open and the next launch tries again.
  await owned.finish().then(
    () => repository().markOpenPurchase(undefined),
    () => {},
  );
}

const tryGrant = (owned: Owned) => runAction(() => grant(owned), 'upgrade.notSaved');

export async function loadProduct(): Promise<void> {
  usePurchase.setState({ failure: undefined });
  const product = await billing.getProduct();
  usePurchase.setState(product.status === 'failed' ? { failure: product.reason } : { price: product.price });
}

async function callStore(busy: 'buy' | 'restore', consult: () => Promise<PurchaseResult>): Promise<void> {
  if (usePurchase.getState().busy) return;
  usePurchase.setState({ busy, failure: undefined });
  await runAction(async () => {
    const result = await consult();
    if (result.status === 'owned') await tryGrant(result);
    if (result.status === 'failed') usePurchase.setState({ failure: result.reason });
  });
  usePurchase.setState({ busy: undefined });
}

export const buyPro = () =>
  callStore('buy', async () => {
    // Noted first, so that a kill between payment and saving is mended at the next launch.
    const earlier = await repository().readOpenPurchase();
    await repository().markOpenPurchase(Date.now());
    const result = await billing.buy();
    // After a lost connection the payment may have gone through all the same.
    const mayBePaid =
      result.status === 'owned' ||
      (result.status === 'failed' && ['pending', 'offline'].includes(result.reason));
    if (!mayBePaid) await repository().markOpenPurchase(earlier);
    return result;
  });

export const restorePro = () => callStore('restore', () => billing.restore());

/** The store is contacted only while a purchase is open. Whatever it answers, Pro is never taken away. */
export async function settleOpenPurchase(): Promise<void> {
  billing.onArrival((owned) => void tryGrant(owned));
  const since = await repository().readOpenPurchase();
  if (!since || usePurchase.getState().busy) return;
  const result = await billing.readOwnership();
  if (result.status === 'owned') await tryGrant(result);
  const lapsed = result.status === 'failed' && result.reason === 'nothingToRestore';
  if (lapsed && Date.now() - since > OPEN_PURCHASE_MS) await repository().markOpenPurchase(undefined);
}
