import pTimeout from 'p-timeout';
import { create } from 'zustand';

import { billing } from '@/platform/billing';
import type { BillingFailure, Owned, PurchaseResult } from '@/platform/billing/contract';
import { haptics } from '@/platform/haptics';
import { recordError } from '@/services/errorLog';

import { runAction } from './runAction';
import { showToast } from './feedback';
import { currentTranslator, isPro, repository, useSession } from './session';

/** By then Google has refunded an unfinished purchase, and Apple's Ask to Buy has lapsed. */
const OPEN_PURCHASE_MS = 3 * 24 * 60 * 60 * 1000;
/** After this, Buy and Restore can be tapped again. An answer that comes later still counts. */
const ANSWER_TIMEOUT_MS = 45_000;

interface PurchaseState {
  price?: string;
  busy?: 'buy' | 'restore';
  failure?: Exclude<BillingFailure, 'pending'> | 'noAnswer';
  /** A purchase waits for a parent's approval or for cash. */
  awaitsApproval?: boolean;
}

export const usePurchase = create<PurchaseState>(() => ({}));

async function setAwaitsApproval(awaitsApproval: boolean): Promise<void> {
  usePurchase.setState({ awaitsApproval });
  await repository().markPendingPurchase(awaitsApproval);
}

async function closePurchase(): Promise<void> {
  await setAwaitsApproval(false);
  await repository().markOpenPurchase(undefined);
}

async function grant(owned: Owned): Promise<void> {
  const isNews = !isPro();
  await repository().saveEntitlement({ proUnlocked: true, purchaseToken: owned.token });
  useSession.setState({ pro: true });
  usePurchase.setState({ failure: undefined, awaitsApproval: false });
  if (isNews) {
    haptics.success();
    showToast({ message: currentTranslator()('upgrade.active'), tone: 'success' });
  }
  // Where finishing fails, the purchase stays open and the next launch tries again.
  await owned.finish().then(closePurchase, recordError);
}

const tryGrant = (owned: Owned) => runAction(() => grant(owned), 'upgrade.notSaved');

async function showFailure(reason: BillingFailure): Promise<void> {
  if (reason === 'pending') await setAwaitsApproval(true);
  else usePurchase.setState({ failure: reason });
}

export async function loadProduct(): Promise<void> {
  usePurchase.setState({ failure: undefined });
  const product = await billing.getProduct();
  if (product.status === 'failed') await showFailure(product.reason);
  else usePurchase.setState({ price: product.price });
}

async function callStore(busy: 'buy' | 'restore', request: () => Promise<PurchaseResult>): Promise<void> {
  if (usePurchase.getState().busy) return;
  usePurchase.setState({ busy, failure: undefined });
  const answered = runAction(async () => {
    const result = await request();
    usePurchase.setState({ failure: undefined });
    if (result.status === 'owned') await tryGrant(result);
    if (result.status === 'failed') await showFailure(result.reason);
  });
  await pTimeout(answered, {
    milliseconds: ANSWER_TIMEOUT_MS,
    fallback: () => usePurchase.setState({ failure: 'noAnswer' }),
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
  // iOS does not list a purchase that waits for approval, so the app remembers it.
  usePurchase.setState({ awaitsApproval: await repository().readPendingPurchase() });
  const result = await billing.readOwnership();
  if (result.status === 'owned') await tryGrant(result);
  if (result.status !== 'failed') return;
  if (result.reason === 'pending') await setAwaitsApproval(true);
  if (result.reason === 'nothingToRestore' && Date.now() - since > OPEN_PURCHASE_MS) await closePurchase();
}
