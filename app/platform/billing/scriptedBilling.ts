import type { Billing, Owned, PurchaseResult } from './contract';
import { failed } from './contract';

const DELAY_MS = 300;

const afterDelay = <Value>(value: Value) =>
  new Promise<Value>((resolve) => setTimeout(() => resolve(value), DELAY_MS));

/** The test store of the browser build, of Expo Go and of tests. It charges nothing and so has no price. */
export class ScriptedBilling implements Billing {
  readonly isTestStore = true;
  /** The next answers of `buy` and `restore`. With none left, buying succeeds. */
  script: PurchaseResult[] = [];
  private purchase: Owned = { status: 'owned', token: 'scripted-store-token', finish: async () => {} };
  private bought = false;
  private listener?: (owned: Owned) => void;

  getProduct() {
    return afterDelay({ status: 'available' } as const);
  }

  buy() {
    const result = this.script.shift() ?? this.purchase;
    this.bought ||= result.status === 'owned';
    return afterDelay(result);
  }

  restore() {
    const scripted = this.script.shift();
    return scripted ? afterDelay(scripted) : this.readOwnership();
  }

  readOwnership(): Promise<PurchaseResult> {
    return afterDelay(this.bought ? this.purchase : failed('nothingToRestore'));
  }

  onArrival(listener: (owned: Owned) => void) {
    this.listener = listener;
  }

  /** A pending purchase goes through. */
  approve() {
    this.bought = true;
    this.listener?.(this.purchase);
  }
}
