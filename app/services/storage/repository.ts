import { z } from 'zod';

import { RuleError } from '@/domain/ruleError';
import { entitlementSchema, type Entitlement, type Setup } from '@/domain/schemas';
import type { KeyValueStore } from '@/platform/contracts';

import { recordError } from '../errorLog';
import { CURRENT_FORMAT } from '../formats/migrations';
import { asDamaged, ChunkedJsonStore } from './chunkedJsonStore';
import { openGeneration, type Generation } from './generation';
import {
  ENTITLEMENT_KEY,
  generationKeys,
  generationOfKey,
  isSetupKey,
  OPEN_PURCHASE_KEY,
  PENDING_PURCHASE_KEY,
  type Root,
} from './layout';
import { migrateGeneration } from './migrateGeneration';
import { readRoot, writeRoot } from './root';
import { Staging, type OnProgress } from './staging';
import { StoreQueue } from './storeQueue';

/** The store cannot be used, for a reason that the user can be told. */
export class StoreUnavailableError extends Error {
  override name = 'StoreUnavailableError';

  constructor(
    readonly reason: 'newer' | 'otherTab' | 'migration',
    options?: ErrorOptions,
  ) {
    super(reason, options);
  }
}

/** The only way to the app's data on the device. */
export class Repository {
  readonly queue = new StoreQueue();
  private generation?: Generation;

  private constructor(
    private json: ChunkedJsonStore,
    private root: Root,
  ) {}

  /** Writes nothing, unless the store is of an earlier format. */
  static async open(store: KeyValueStore, onMigrationProgress?: OnProgress): Promise<Repository> {
    if (!(await store.claim())) throw new StoreUnavailableError('otherTab');
    const json = new ChunkedJsonStore(store);
    const root = await readRoot(json);
    if (root.version > CURRENT_FORMAT) throw new StoreUnavailableError('newer');
    const repository = new Repository(json, root);
    if (!root.generation) return repository;
    repository.generation = await openGeneration(root.generation, json, repository.queue);
    if (repository.live.format < CURRENT_FORMAT) await repository.migrate(onMigrationProgress);
    return repository;
  }

  /** Undefined before onboarding. */
  get setup(): Setup | undefined {
    return this.generation?.setup;
  }

  get live(): Generation {
    if (!this.generation) throw new Error('Nothing is set up yet');
    return this.generation;
  }

  get reports() {
    return this.live.reports;
  }

  /** When the last import replaced data that is still kept. */
  get replacedAt(): string | undefined {
    return this.root.replaced?.at;
  }

  /**
   * Replaces everything but the purchase by what `fill` stages, or nothing where it resolves to false or fails.
   * The old data is kept, in place of any that was kept before.
   */
  replace(fill: (staging: Staging) => Promise<boolean>): Promise<boolean> {
    return this.whileLocked(() => this.switchToStaged(fill, this.generation));
  }

  /** Swaps the live data and the replaced data, if `accept` agrees. */
  returnToReplaced(accept: (replaced: Generation) => Promise<boolean>): Promise<boolean> {
    return this.whileLocked(async () => {
      const replaced = await this.openReplaced();
      if (!replaced) throw new RuleError('notFound');
      if (!(await accept(replaced))) return false;
      await replaced.reports.raiseCounters(this.reports.counters);
      await this.switchTo(replaced.number, this.live);
      return true;
    });
  }

  async openReplaced(): Promise<Generation | undefined> {
    return this.root.replaced && openGeneration(this.root.replaced.generation, this.json, new StoreQueue());
  }

  deleteReplaced(): Promise<void> {
    return this.queue.write(async () => {
      await this.setRoot({ ...this.root, replaced: undefined });
      await this.removeUnused();
    });
  }

  /** A damaged entitlement reads as free: Restore purchase mends it. */
  async readEntitlement(): Promise<Entitlement> {
    const entitlement = await this.json.read(ENTITLEMENT_KEY, entitlementSchema).catch(asDamaged);
    return entitlement && entitlement !== 'damaged' ? entitlement : { proUnlocked: false };
  }

  saveEntitlement(entitlement: Entitlement): Promise<void> {
    return this.json.write(ENTITLEMENT_KEY, entitlement);
  }

  /** When a purchase was started that has not been settled, in milliseconds. */
  readOpenPurchase(): Promise<number | undefined> {
    return this.json.read(OPEN_PURCHASE_KEY, z.number());
  }

  markOpenPurchase(since: number | undefined): Promise<void> {
    return since ? this.json.write(OPEN_PURCHASE_KEY, since) : this.json.discard([OPEN_PURCHASE_KEY]);
  }

  /** iOS never lists a purchase that waits for approval, so only the app can remember it. */
  async readPendingPurchase(): Promise<boolean> {
    return (await this.json.read(PENDING_PURCHASE_KEY, z.boolean()).catch(asDamaged)) === true;
  }

  markPendingPurchase(pending: boolean): Promise<void> {
    return pending ? this.json.write(PENDING_PURCHASE_KEY, true) : this.json.discard([PENDING_PURCHASE_KEY]);
  }

  private async migrate(onProgress?: OnProgress): Promise<void> {
    onProgress?.(0);
    try {
      await this.switchToStaged((staging) =>
        migrateGeneration(this.live, staging, this.json, onProgress).then(() => true),
      );
    } catch (cause) {
      throw new StoreUnavailableError('migration', { cause });
    }
  }

  private async whileLocked<Result>(work: () => Promise<Result>): Promise<Result> {
    this.queue.assertUnlocked();
    this.queue.locked = true;
    try {
      return await this.queue.withoutWrites(work);
    } finally {
      this.queue.locked = false;
    }
  }

  private async switchToStaged(
    fill: (staging: Staging) => Promise<boolean>,
    kept?: Generation,
  ): Promise<boolean> {
    const number = Math.max(this.root.generation ?? 0, this.root.replaced?.generation ?? 0) + 1;
    await this.removeUnused();
    try {
      const filled = await fill(new Staging(this.json, generationKeys(number)));
      if (filled) await this.switchTo(number, kept);
      return filled;
    } finally {
      // What stays behind now is removed before the next generation is filled.
      await this.removeUnused().catch(recordError);
    }
  }

  private async switchTo(number: number, kept?: Generation): Promise<void> {
    const next = await openGeneration(number, this.json, this.queue);
    const replaced = kept && {
      generation: kept.number,
      at: new Date().toISOString(),
      inherited: inheritedKeys(kept),
    };
    await this.setRoot({ version: CURRENT_FORMAT, generation: number, replaced });
    this.generation?.reports.derived.close();
    this.generation = next;
  }

  private async setRoot(root: Root): Promise<void> {
    await writeRoot(this.json, root, this.root);
    this.root = root;
  }

  private async removeUnused(): Promise<void> {
    const { generation, replaced } = this.root;
    const inUse = [undefined, generation, replaced?.generation];
    const inherited = new Set([...inheritedKeys(this.generation), ...(replaced?.inherited ?? [])]);
    const isUnused = (key: string) => !inUse.includes(generationOfKey(key)) && !inherited.has(key);
    // Setups first, so that a half-removed generation never looks whole.
    await this.json.removeWhere((key) => isUnused(key) && isSetupKey(key));
    await this.json.removeWhere(isUnused);
  }
}

const inheritedKeys = (generation?: Generation) =>
  Object.values(generation?.leftBehind ?? {}).map(({ key }) => key);
