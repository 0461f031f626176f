import { Mutex } from 'async-mutex';
import maxBy from 'lodash/maxBy';
import { z } from 'zod';

import { entitlementSchema, setupSchema, type Entitlement, type Setup } from '@/domain/schemas';
import type { KeyValueStore } from '@/platform/contracts';

import {
  ENTITLEMENT_KEY,
  generationKeys,
  generationOfSetupKey,
  OPEN_PURCHASE_KEY,
  ROOT_KEY,
  rootSchema,
  STORE_VERSION,
  storedSetupSchema,
} from './layout';
import { PageStore } from './pageStore';
import { ReportRepository } from './reportRepository';
import { Staging, type Contents } from './staging';
import { asDamaged, CorruptValueError, ChunkedJsonStore } from './chunkedJsonStore';

/** The store must not be touched, for a reason that waiting will not mend. */
export class StoreUnavailableError extends Error {
  constructor(readonly reason: 'newer' | 'otherTab') {
    super(reason);
  }
}

export interface Replacement {
  addImages: Staging['addImages'];
  commit(contents: Contents, onProgress?: (share: number) => void): Promise<void>;
  abandon(): Promise<void>;
}

interface Generation {
  number: number;
  setup: Setup;
  edition: number;
  /** The copies of the setup that are not damaged. */
  setupKeys: string[];
  reports: ReportRepository;
}

/** The only way to the device's storage. Opening writes nothing. */
export class Repository {
  private queue = new Mutex();
  private json: ChunkedJsonStore;
  private live?: Generation;

  private constructor(private store: KeyValueStore) {
    this.json = new ChunkedJsonStore(store);
  }

  static async open(store: KeyValueStore): Promise<Repository> {
    if (!(await store.claim())) throw new StoreUnavailableError('otherTab');
    const repository = new Repository(store);
    const generation = await repository.findGeneration();
    if (generation) repository.live = await repository.openGeneration(generation);
    return repository;
  }

  /** Undefined before onboarding. */
  get setup(): Setup | undefined {
    return this.live?.setup;
  }

  get reports(): ReportRepository {
    return this.requireLive().reports;
  }

  updateSetup(change: (setup: Setup) => Setup): Promise<Setup> {
    return this.queue.runExclusive(async () => {
      const live = this.requireLive();
      const setup = setupSchema.parse(change(live.setup));
      const [first, ...spares] = live.setupKeys;
      const stored = { ...setup, edition: ++live.edition };
      if (first) await this.json.write(first, stored);
      live.setup = setup;
      // The change is committed; a spare that lags catches up with the next one.
      for (const key of spares) await this.json.write(key, stored).catch(() => {});
      return setup;
    });
  }

  /** Everything but the purchase is replaced at `commit`, or nothing is. */
  async beginReplacement(): Promise<Replacement> {
    const old = this.live?.number;
    const number = (old ?? 0) + 1;
    const staging = new Staging(this.json, generationKeys(number));
    await this.removeGenerationsBut(old);
    return {
      addImages: (reports) => staging.addImages(reports),
      abandon: () => this.removeGenerationsBut(this.live?.number).catch(() => {}),
      commit: (contents, onProgress) =>
        this.queue.runExclusive(async () => {
          await staging.fill(contents, onProgress);
          const next = await this.openGeneration(number);
          await this.pointRootAt(number).catch(async (error: unknown) => {
            // iOS keeps a failed write in memory and stores it with the next one, so take it back.
            await this.pointRootAt(old).catch(() => {});
            throw error;
          });
          this.live = next;
          // What stays behind now is removed before the next replacement.
          await this.removeGenerationsBut(number).catch(() => {});
        }),
    };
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

  private requireLive(): Generation {
    if (!this.live) throw new Error('Nothing is set up yet');
    return this.live;
  }

  private pointRootAt(generation: number | undefined): Promise<void> {
    return this.json.write(ROOT_KEY, { version: STORE_VERSION, generation });
  }

  private async findGeneration(): Promise<number | undefined> {
    const root = await this.json.read(ROOT_KEY, rootSchema).catch(asDamaged);
    if (root && root !== 'damaged') {
      if (root.version > STORE_VERSION) throw new StoreUnavailableError('newer');
      if (root.generation) return root.generation;
    }
    // Without a root the oldest whole generation is the live one; a later one was still being filled.
    const whole = (await this.store.keys()).flatMap((key) => generationOfSetupKey(key) ?? []).map(Number);
    return whole.length > 0 ? Math.min(...whole) : undefined;
  }

  private async openGeneration(number: number): Promise<Generation> {
    const keys = generationKeys(number);
    const copies = await Promise.all(
      keys.setups.map((key) => this.json.readReplaceable(key, storedSetupSchema)),
    );
    const latest = maxBy(
      copies.filter((copy) => typeof copy === 'object'),
      'edition',
    );
    if (!latest) throw new CorruptValueError('setup');
    const { edition, ...setup } = latest;
    const pages = new PageStore(this.json, keys);
    await pages.open(this.store);
    return {
      number,
      setup,
      edition,
      setupKeys: keys.setups.filter((_, index) => copies[index] !== 'damaged'),
      reports: new ReportRepository(pages, this.json, keys, this.queue),
    };
  }

  private async removeGenerationsBut(kept: number | undefined): Promise<void> {
    const { prefix } = generationKeys(kept ?? 0);
    const stale = (await this.store.keys()).filter((key) => /^g\d+:/.test(key) && !key.startsWith(prefix));
    // Setups first, so that a half-removed generation never looks whole.
    for (const batch of [stale.filter(generationOfSetupKey), stale]) {
      if (batch.length > 0) await this.store.remove(batch);
    }
  }
}
