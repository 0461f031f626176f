import { Mutex } from 'async-mutex';
import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import range from 'lodash/range';

import { newestFirst, sortKey } from '@/domain/reportOrder';
import { summaryOf, type ReportSummary } from '@/domain/reportSummary';
import type { SearchQuery } from '@/domain/search';
import { namesOf, type ReportNames } from '@/domain/usedNames';

import type { ReportRepository } from '../storage/reportRepository';
import { findHits, indexPage, isIntact, newestKey, type Hit, type IndexedPage } from './indexedPage';
import { groupOf, IndexStore, PAGES_PER_GROUP, type PageNames } from './indexStore';
import { timeSlicer } from './timeSlices';

const NO_EDITION = -1;

interface IndexOptions {
  /** Hears the share that is done of a long build, and undefined at its end. */
  onProgress?: (share: number | undefined) => void;
  /** Resolves once no save is under way. Long work rests until then. */
  savesDone?: () => Promise<void>;
}

/**
 * Search and names over the whole history. No save waits for it: each use first compares the pages'
 * editions with those that it was made from, and works out again what differs.
 */
export class ReportIndex {
  private store: IndexStore;
  private pages: (IndexedPage | undefined)[] = [];
  private sorted?: IndexedPage[];
  /** Not tried again at every keystroke. Retry on Home starts a new index. */
  private unreadable = new Set<number>();
  private verified = new WeakSet<IndexedPage>();
  private turns = new Mutex();
  private closed = false;

  constructor(
    readonly reports: ReportRepository,
    private options: IndexOptions = {},
  ) {
    this.store = new IndexStore(reports.derived);
  }

  /** Newest first, from after the `sortKey` given as `cursor`. */
  async search(query: SearchQuery, count: number, cursor?: string): Promise<ReportSummary[]> {
    await this.catchUp();
    this.sorted ??= compact(this.pages).sort((a, b) => (newestKey(a) < newestKey(b) ? 1 : -1));
    const hits = findHits(this.sorted, query, count, cursor);
    return compact(await Promise.all(hits.map((hit) => this.summaryAt(hit))));
  }

  /** Hands over the names on the first `pageCount` pages, the last created first. */
  async forEachNames(pageCount: number, use: (names: ReportNames) => void): Promise<void> {
    await this.catchUp();
    const pause = timeSlicer(this.options.savesDone);
    for (let group = groupOf(pageCount - 1); group >= 0; group--) {
      const storedNames = await this.turns.runExclusive(() => this.store.readNames(group));
      for (const indexed of this.pagesIn(group).reverse()) {
        if (indexed.page >= pageCount) continue;
        await pause();
        (storedNames(indexed) ?? (await this.readInstead(indexed)).map(namesOf).reverse()).forEach(use);
      }
    }
  }

  catchUp(): Promise<void> {
    return this.turns.runExclusive(async () => {
      await this.load();
      if (!this.reports.damage()) this.unreadable.clear();
      const behind: number[] = [];
      this.reports.pageEditions.forEach((edition, page) => {
        if (this.pages[page]?.edition !== edition && !this.unreadable.has(page)) behind.push(page);
      });
      if (behind.length > 0) await this.rebuild(behind).finally(() => this.options.onProgress?.(undefined));
    });
  }

  /** Finds damage that left the values well-formed. It takes too long for the first search to wait for. */
  async verify(signal?: AbortSignal): Promise<void> {
    await this.load();
    const pause = timeSlicer(this.options.savesDone);
    for (const indexed of compact(this.pages)) {
      if (signal?.aborted) return;
      if (this.verified.has(indexed)) continue;
      if (isIntact(indexed)) this.verified.add(indexed);
      else this.markBehind(indexed);
      await pause();
    }
  }

  /** Ends a build whose data the app no longer shows. */
  close(): void {
    this.closed = true;
    this.reports.derived.close();
  }

  private load = once(async () => {
    const groups = range(groupOf(this.reports.pageEditions.length - 1) + 1);
    await Promise.all(
      groups.map(async (group) => {
        for (const indexed of await this.store.readWords(group)) {
          if (groupOf(indexed.page) === group) this.setPage(indexed.page, indexed);
        }
      }),
    );
  });

  private async rebuild(behind: number[]): Promise<void> {
    const pause = timeSlicer(this.options.savesDone);
    let done = 0;
    for (const [group, pages] of Object.entries(groupBy(behind, groupOf))) {
      if (behind.length > PAGES_PER_GROUP) this.options.onProgress?.(done / behind.length);
      const names: PageNames[] = [];
      for (const page of pages) {
        if (this.closed) return;
        const stored = await this.reports.readPage(page, { keep: false });
        await pause();
        if (!stored) {
          this.unreadable.add(page);
          this.setPage(page, undefined);
          continue;
        }
        const summaries = newestFirst(stored.reports).map(summaryOf);
        const indexed = indexPage(page, stored.edition, summaries);
        await this.store.writeSummaries(indexed, summaries);
        names.push({ page, edition: stored.edition, names: stored.reports.map(namesOf).reverse() });
        this.setPage(page, indexed);
        await pause();
      }
      // The words last: after a power cut they are still behind, and all three are written again.
      await this.store.writeNames(Number(group), names);
      await this.store.writeWords(Number(group), this.pagesIn(Number(group)));
      done += pages.length;
    }
  }

  private async summaryAt(hit: Hit): Promise<ReportSummary | undefined> {
    const stored = await this.store.readSummary(hit.indexed, hit.line);
    if (stored?.sortKey === hit.sortKey) return stored;
    const report = (await this.readInstead(hit.indexed)).find((other) => sortKey(other) === hit.sortKey);
    return report && summaryOf(report);
  }

  /** Where a stored value turns out to be unusable. The next use rebuilds it. */
  private async readInstead(indexed: IndexedPage) {
    this.markBehind(indexed);
    return (await this.reports.readPage(indexed.page))?.reports ?? [];
  }

  private pagesIn(group: number): IndexedPage[] {
    return compact(this.pages.slice(group * PAGES_PER_GROUP, (group + 1) * PAGES_PER_GROUP));
  }

  private markBehind(indexed: IndexedPage): void {
    if (this.pages[indexed.page] === indexed) this.setPage(indexed.page, { ...indexed, edition: NO_EDITION });
  }

  private setPage(page: number, indexed: IndexedPage | undefined): void {
    this.pages[page] = indexed;
    this.sorted = undefined;
  }
}
