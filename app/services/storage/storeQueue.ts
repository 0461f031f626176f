import { Mutex } from 'async-mutex';

import { RuleError } from '@/domain/ruleError';

/** Makes the store's users take turns. */
export class StoreQueue {
  /** Set while an import is about to replace the data: a change made now would vanish with it. */
  locked = false;
  private turns = new Mutex();
  private writers = new Mutex();

  assertUnlocked(): void {
    if (this.locked) throw new RuleError('importRunning');
  }

  read<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.runExclusive(work);
  }

  async write<Result>(work: () => Promise<Result>): Promise<Result> {
    this.assertUnlocked();

    return this.withoutWrites(() => this.turns.runExclusive(work));
  }

  /** Writes wait until `work` is done, so that all its reads see one moment. */
  withoutWrites<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.writers.runExclusive(work);
  }
}
