import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import sum from 'lodash/sum';

import type { Report } from '@/domain/schemas';
import type { KeyValueStore } from '@/platform/contracts';

import {
  catalogSchema,
  countMonths,
  highestCounters,
  indexOfPageKey,
  pageSchema,
  type Catalog,
  type Counters,
  type GenerationKeys,
} from './layout';
import { asDamaged, type ChunkedJsonStore } from './chunkedJsonStore';

export interface Damage {
  reports: number;
  months: string[];
}

/** The pages of one generation and the catalog that says which month is where. Callers take turns. */
export class PageStore {
  counters: Counters = {};
  private months: Catalog['pages'] = [];
  private cache = new Map<number, Report[]>();
  private unreadable = new Set<number>();
  private unsettled = new Set<number>();
  /** Undefined where both catalogs are damaged, and therefore left alone. */
  private catalogKey?: string;
  /** The catalog as last written here. One that was read may have come from iOS's cache of a failed write. */
  private written?: Catalog;

  constructor(
    private json: ChunkedJsonStore,
    private keys: GenerationKeys,
  ) {}

  async open(store: KeyValueStore): Promise<void> {
    const catalog = (await this.findCatalog()) ?? (await this.guessCatalog(store));
    this.counters = catalog.counters;
    this.months = catalog.pages;
    this.unsettled = new Set(catalog.unsettled);
    for (const index of catalog.unsettled) await this.read(index);
  }

  get count(): number {
    return this.months.length;
  }

  get reportCount(): number {
    return sum(this.months.flatMap((months) => Object.values(months)));
  }

  /** Newest first. */
  monthsInUse(): string[] {
    return [...new Set(this.months.flatMap((months) => Object.keys(months)))].sort().reverse();
  }

  holding(month: string): number[] {
    return range(this.count).filter((index) => this.months[index]?.[month]);
  }

  /** What the pages that could not be read hold, of one month or of all. */
  damage(month?: string): Damage | undefined {
    if (this.unreadable.size === 0) return undefined;
    const counts = [...this.unreadable]
      .flatMap((index) => Object.entries(this.months[index] ?? {}))
      .filter(([name]) => !month || name === month);
    return {
      reports: sum(counts.map(([, count]) => count)),
      months: [...new Set(counts.map(([name]) => name))],
    };
  }

  /** Undefined where the page cannot be read. Passes over the whole history do not `keep` their pages. */
  async read(index: number, { keep = true } = {}): Promise<Report[] | undefined> {
    const cached = this.cache.get(index);
    if (cached) return cached;
    try {
      const page = await this.json.read(this.keys.page(index), pageSchema);
      if (!page && !isEqual(this.months[index], {})) throw new Error(`Page ${index} is missing`);
      const reports = page?.reports ?? [];
      this.counters = highestCounters(this.counters, page?.counters ?? {});
      this.settle(index, reports);
      if (keep) this.cache.set(index, reports);
      return reports;
    } catch {
      this.unreadable.add(index);
      return undefined;
    }
  }

  /** Where a report that has been listed or saved is. */
  locate(id: string): { index: number; reports: Report[]; report: Report } | undefined {
    for (const [index, reports] of this.cache) {
      const report = reports.find((candidate) => candidate.id === id);
      if (report) return { index, reports, report };
    }
    return undefined;
  }

  /** The page write is the commit. Before it, the catalog learns that this page is about to change. */
  async commit(index: number, reports: Report[], counters = this.counters): Promise<void> {
    const { catalogKey, written } = this;
    this.months[index] ??= {};
    // A new page is empty until a write succeeds. Reading it back on iOS would show a failed one.
    if (!this.cache.has(index)) this.cache.set(index, []);
    // Stays so after a failed write, which iOS may still carry out later.
    this.unsettled.add(index);
    if (catalogKey && !(written?.unsettled.includes(index) && isEqual(written.counters, counters))) {
      const catalog: Catalog = { counters, pages: this.months, unsettled: [...this.unsettled] };
      await this.json.write(catalogKey, catalog);
      this.written = catalog;
    }
    await this.json.write(this.keys.page(index), { counters, reports });
    this.counters = counters;
    this.cache.set(index, reports);
    this.settle(index, reports);
  }

  private settle(index: number, reports: Report[]): void {
    this.months[index] = countMonths(reports);
    this.unsettled.delete(index);
    this.unreadable.delete(index);
  }

  private async findCatalog(): Promise<Catalog | undefined> {
    const rebuilt = await this.json.read(this.keys.rebuiltCatalog, catalogSchema).catch(asDamaged);
    if (rebuilt === 'damaged') return undefined;
    const first = rebuilt ? 'damaged' : await this.json.readReplaceable(this.keys.catalog, catalogSchema);
    this.catalogKey = first === 'damaged' ? this.keys.rebuiltCatalog : this.keys.catalog;
    return first === 'damaged' ? rebuilt : first;
  }

  /** A catalog that trusts nothing, so that opening reads every page. */
  private async guessCatalog(store: KeyValueStore): Promise<Catalog> {
    const own = (await store.keys()).filter((key) => key.startsWith(this.keys.prefix));
    const indexes = range(Math.max(-1, ...own.flatMap((key) => indexOfPageKey(key) ?? []).map(Number)) + 1);
    return { counters: {}, pages: indexes.map(() => ({})), unsettled: indexes };
  }
}
