import * as iap from 'expo-iap';
import pTimeout, { TimeoutError } from 'p-timeout';
import { z } from 'zod';

import { PRO_PRODUCT_ID } from '@/constants/product';

import {
  failed,
  type Billing,
  type BillingFailure,
  type Failed,
  type Owned,
  type PurchaseResult,
} from './contract';

const QUERY_TIMEOUT = { milliseconds: 20_000 };

const REASONS: Partial<Record<string, BillingFailure>> = {
  'network-error': 'offline',
  'service-disconnected': 'offline',
  'service-timeout': 'offline',
  'service-error': 'offline',
  'query-product': 'offline',
  // On iOS a restore loses its error's code, so no connection and a dismissed sign-in both arrive as this.
  ERR_UNEXPECTED: 'offline',
  'deferred-payment': 'pending',
  pending: 'pending',
  'billing-unavailable': 'noStore',
  'iap-not-available': 'noStore',
  'init-connection': 'noStore',
  'item-unavailable': 'noStore',
  'sku-not-found': 'noStore',
};

const codeOf = (error: unknown) => z.object({ code: z.string() }).safeParse(error).data?.code ?? '';

const toFailure = (error: unknown): Failed =>
  failed(error instanceof TimeoutError ? 'offline' : (REASONS[codeOf(error)] ?? 'refused'));

/** Undefined for anything but a purchased or pending Pro. */
function fromPurchases(purchases: iap.Purchase[]): Owned | Failed | undefined {
  const own = purchases.filter(({ productId }) => productId === PRO_PRODUCT_ID);
  const purchase = own.find(({ purchaseState }) => purchaseState === 'purchased');
  if (!purchase)
    return own.some(({ purchaseState }) => purchaseState === 'pending') ? failed('pending') : undefined;
  return {
    status: 'owned',
    token: purchase.purchaseToken ?? purchase.id,
    finish: () => iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

/** The App Store or Google Play. Neither is contacted before the first call. */
export class StoreBilling implements Billing {
  readonly isTestStore = false;
  private listening = false;
  private settleBuy?: (result: PurchaseResult | Promise<PurchaseResult>) => void;
  private listener?: (owned: Owned) => void;

  async getProduct() {
    try {
      await this.connect();
      const products = await pTimeout(
        iap.fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' }),
        QUERY_TIMEOUT,
      );
      const price = products?.[0]?.displayPrice;
      return price ? ({ status: 'available', price } as const) : failed('noStore');
    } catch (error) {
      return toFailure(error);
    }
  }

  async buy(): Promise<PurchaseResult> {
    const product = await this.getProduct();
    if (product.status === 'failed') return product;
    // Android reports a cancel only to the listener, iOS both rejects and emits: the first word settles it.
    return new Promise((resolve) => {
      this.settleBuy = resolve;
      iap
        .requestPurchase({
          type: 'in-app',
          request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
        })
        .then(
          // iOS does not emit a transaction twice, so the answer of this call counts too.
          (answer) => this.settleBuy && this.handlePurchases([answer ?? []].flat()),
          (error: unknown) => this.handleError(error),
        );
    });
  }

  restore() {
    return this.query(iap.restorePurchases);
  }

  readOwnership() {
    return this.query();
  }

  onArrival(listener: (owned: Owned) => void) {
    this.listener = listener;
  }

  private async connect(): Promise<void> {
    // Each time: it returns at once when connected, and Google Play drops idle connections.
    await pTimeout(iap.initConnection(), QUERY_TIMEOUT);
    if (this.listening) return;
    this.listening = true;
    iap.purchaseUpdatedListener((purchase) => this.handlePurchases([purchase]));
    iap.purchaseErrorListener((error) => this.handleError(error));
  }

  private async query(prepare?: () => Promise<void>): Promise<PurchaseResult> {
    try {
      await this.connect();
      await prepare?.();
      return (
        fromPurchases(await pTimeout(iap.getAvailablePurchases(), QUERY_TIMEOUT)) ??
        failed('nothingToRestore')
      );
    } catch (error) {
      return toFailure(error);
    }
  }

  private handlePurchases(purchases: iap.Purchase[]): void {
    const result = fromPurchases(purchases);
    if (result && this.settleBuy) this.settle(result);
    else if (result?.status === 'owned') this.listener?.(result);
  }

  private handleError(error: unknown): void {
    if (!this.settleBuy) return;
    const code = codeOf(error);
    if (code === 'already-owned') this.settle(this.readOwnership());
    else this.settle(code === 'user-cancelled' ? { status: 'cancelled' } : toFailure(error));
  }

  private settle(result: PurchaseResult | Promise<PurchaseResult>): void {
    this.settleBuy?.(result);
    this.settleBuy = undefined;
  }
}
