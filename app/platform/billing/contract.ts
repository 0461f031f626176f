export type BillingFailure = 'offline' | 'refused' | 'pending' | 'nothingToRestore' | 'noStore';

export interface Failed {
  status: 'failed';
  reason: BillingFailure;
}

export interface Owned {
  status: 'owned';
  token: string;
  /** Tells the store that Pro was delivered. Call it only after saving. */
  finish(): Promise<void>;
}

export type PurchaseResult = Owned | Failed | { status: 'cancelled' };
export type ProductResult = { status: 'available'; price?: string } | Failed;

/** No method rejects. */
export interface Billing {
  readonly isTestStore: boolean;
  getProduct(): Promise<ProductResult>;
  buy(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Like `restore`, but never asks the user to sign in. */
  readOwnership(): Promise<PurchaseResult>;
  /** Sets who hears of a purchase that arrives outside `buy`, such as an approved pending one. */
  onArrival(listener: (owned: Owned) => void): void;
}

export const failed = (reason: BillingFailure): Failed => ({ status: 'failed', reason });
