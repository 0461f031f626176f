import isEmpty from 'lodash/isEmpty';
import range from 'lodash/range';
import sum from 'lodash/sum';
import QuickLRU from 'quick-lru';

import { highestCounters, type Counters } from '@/domain/numbering';
import type { Report } from '@/domain/schemas';

import { recordError } from '../errorLog';
import { CatalogStore } from './catalogStore';
import { CorruptValueError, type ChunkedJsonStore } from './chunkedJsonStore';
import type { Catalog, GenerationKeys } from './layout';
import { countMonths, EMPTY_PAGE, UNKNOWN_MONTH, type Page } from './page';

/** The library keeps between this many and twice as many. */
const CACHED_PAGES = 40;

export interface Damage {
  reports: number;
  months: string[];
}

/** The pages of one generation, and which month is where. Callers take turns. */
export class PageStore {
  counters: Counters = {};
  editions: number[] = [];
  months: Catalog['pages'] = [];
  private cache = new QuickLRU<number, Page>({ maxSize: CACHED_PAGES });
  /** Pages as they were before a write that failed. Reading one back on iOS would show the failed write. */
  private beforeFailure = new Map<number, Page>();
  /** By page, how many reports of each month cannot be read. */
  private unreadable = new Map<number, Record<string, number>>();
  private unsettled = new Set<number>();
  private catalog: CatalogStore;

  constructor(
    private json: ChunkedJsonStore,
    private keys: GenerationKeys,
    private load: (key: string) => Promise<Page | undefined>,
  ) {
    this.catalog = new CatalogStore(json, keys);
  }

  async open(): Promise<void> {
    const catalog = await this.catalog.read();
    this.counters = catalog.counters;
    this.months = catalog.pages;
    this.editions = catalog.pages.map((_, index) => catalog.editions[index] ?? 0);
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

  /** The reports found to be unreadable, of one month or of all. */
  damage(month?: string): Damage | undefined {
    if (this.unreadable.size === 0) return undefined;
    const counts = [...this.unreadable.values()]
      .flatMap((months) => Object.entries(months))
      .filter(([name]) => !month || name === month);
    return {
      reports: sum(counts.map(([, count]) => count)),
      months: [...new Set(counts.map(([name]) => name))].filter((name) => name !== UNKNOWN_MONTH),
    };
  }

  /** Undefined where the page cannot be read. Passes over the whole history do not `keep` their pages. */
  async read(index: number, { keep = true } = {}): Promise<Page | undefined> {
    const known = this.beforeFailure.get(index) ?? this.cache.get(index);
    if (known) return known;
    try {
      const stored = await this.load(this.keys.page(index));
      if (!stored && !isEmpty(this.months[index])) throw new CorruptValueError(this.keys.page(index));
      const page = stored ?? EMPTY_PAGE;
      this.settle(index, page);
      if (keep) this.cache.set(index, page);
      return page;
    } catch (error) {
      this.unreadable.set(index, this.months[index] ?? {});
      return recordError(error);
    }
  }

  /** The page of a report, if that page is in memory. */
  cachedPageOf(id: string): number | undefined {
    return [...this.cache].find(([, page]) => page.reports.some((report) => report.id === id))?.[0];
  }

  /** The page write is the commit. Before it, the catalog learns that this page is about to change. */
  async commit(index: number, old: Page, reports: Report[], counters = this.counters): Promise<void> {
    const { months, editions } = this;
    months[index] ??= {};
    editions[index] ??= 0;
    // Both stay after a failed write, which iOS may still carry out later.
    this.beforeFailure.set(index, old);
    this.unsettled.add(index);
    await this.catalog.announce(index, { counters, pages: months, editions, unsettled: [...this.unsettled] });
    const page: Page = { ...old, counters, reports, edition: old.edition + 1 };
    await this.json.write(this.keys.page(index), page);
    this.counters = counters;
    this.beforeFailure.delete(index);
    this.cache.set(index, page);
    this.settle(index, page);
  }

  private settle(index: number, page: Page): void {
    this.counters = highestCounters(this.counters, page.counters);
    this.months[index] = countMonths(page);
    this.editions[index] = page.edition;
    this.unsettled.delete(index);
    if (page.unreadable.length === 0) this.unreadable.delete(index);
    else this.unreadable.set(index, countMonths({ ...page, reports: [] }));
  }
}
