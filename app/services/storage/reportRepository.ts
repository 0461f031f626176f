import differenceBy from 'lodash/differenceBy';

import { monthOf } from '@/domain/calendar';
import {
  countersAfter,
  highestCounters,
  releaseNumberOf,
  withNumber,
  type Counters,
} from '@/domain/numbering';
import { newestFirst, sortKey } from '@/domain/reportOrder';
import { RuleError } from '@/domain/ruleError';
import { pngSchema, reportSchema, type Company, type Report } from '@/domain/schemas';
import { upsert } from '@/domain/setup';

import type { DerivedStore } from './derivedStore';
import { readIdEntry } from './idIndex';
import { REPORTS_PER_PAGE } from './layout';
import { EMPTY_PAGE, type Page } from './page';
import type { PageStore } from './pageStore';
import { signedVersions, withImages, withoutImages } from './signatures';
import type { StoreQueue } from './storeQueue';

export interface ImageStore {
  /** Undefined where it cannot be read. */
  read(id: string, revision: number): Promise<string | undefined>;
  write(id: string, revision: number, png: string): Promise<void>;
  discard(id: string, revision: number): Promise<void>;
}

interface Place {
  index: number;
  page: Page;
  report?: Report;
}

/** The reports of one generation. Lists come without signature images; `get` adds them. */
export class ReportRepository {
  constructor(
    private pages: PageStore,
    private images: ImageStore,
    readonly derived: DerivedStore,
    private queue: StoreQueue,
    private companies: () => Company[],
  ) {}

  get count() {
    return this.pages.reportCount;
  }

  get counters() {
    return this.pages.counters;
  }

  /** For each page, a number that changes whenever the page does. */
  get pageEditions(): readonly number[] {
    return this.pages.editions;
  }

  damage(month?: string) {
    return this.pages.damage(month);
  }

  /** A signed version comes without `signaturePng` only where that image cannot be read. */
  get(id: string): Promise<Report> {
    return this.queue.read(async () => this.withImages((await this.locate(id)).report));
  }

  withImages(report: Report): Promise<Report> {
    return withImages(report, (revision) => this.images.read(report.id, revision));
  }

  /** Resolves to the report with its number. */
  create(report: Report): Promise<Report> {
    return this.queue.write(async () => {
      const entry = await readIdEntry(this.derived, report.id);
      if (await this.findOn(entry.page ?? this.pages.cachedPageOf(report.id), report.id))
        throw new Error('The report exists already');
      const place = await this.pageWithRoom();
      const created = await this.store(report, place);
      await entry.setPage(place.index);
      return created;
    });
  }

  /** Resolves to the report with its number, which is a new one where it has changed company. */
  update(report: Report): Promise<Report> {
    return this.queue.write(async () => this.store(report, await this.locate(report.id)));
  }

  /** For changes that touch neither number nor signature. Writes each page once, and passes over deleted reports. */
  updateEach(ids: string[], change: (report: Report) => Report): Promise<void> {
    return this.queue.write(async () => {
      const waiting = new Set(ids);
      for (const id of waiting) {
        const place = await this.search(id);
        if (!place) continue;
        const reports = place.page.reports.map((old) =>
          waiting.delete(old.id) ? reportSchema.parse(change(old)) : old,
        );
        await this.pages.commit(place.index, place.page, reports);
      }
    });
  }

  /** `releaseNumber` is for a report that was emptied again before anything else could see its number. */
  remove(id: string, { releaseNumber = false } = {}): Promise<void> {
    return this.queue.write(async () => {
      const { index, page, report } = await this.locate(id);
      await this.pages.commit(
        index,
        page,
        page.reports.filter((other) => other !== report),
        releaseNumber ? releaseNumberOf(report, this.counters) : this.counters,
      );
      // Also a draft's own revision: a signing that failed may have left its image.
      for (const { revision } of [...report.earlierVersions, report]) await this.images.discard(id, revision);
    });
  }

  /** A counter that is higher already stays. */
  raiseCounters(counters: Counters): Promise<void> {
    return this.queue.write(async () => {
      const { index, page } = await this.pageWithRoom();
      await this.pages.commit(index, page, page.reports, highestCounters(this.counters, counters));
    });
  }

  /** The last created first. */
  lastCreated(count: number): Promise<Report[]> {
    return this.queue.read(async () => {
      const found: Report[] = [];
      for (let index = this.pages.count - 1; index >= 0 && found.length < count; index--) {
        found.push(...[...((await this.pages.read(index))?.reports ?? [])].reverse());
      }
      return found.slice(0, count);
    });
  }

  inMonth(month: string): Promise<Report[]> {
    return this.queue.read(async () => {
      const pages = await Promise.all(this.pages.holding(month).map((index) => this.pages.read(index)));
      return pages.flatMap((page) => page?.reports ?? []).filter((report) => monthOf(report.date) === month);
    });
  }

  /** Newest first. `next` is the cursor of the following batch, which no change elsewhere shifts. */
  async listByDate(count: number, cursor?: string): Promise<{ reports: Report[]; next?: string }> {
    let found: Report[] = [];
    for (const month of this.pages.monthsInUse()) {
      if (found.length > count) break;
      if (cursor && month > monthOf(cursor)) continue;
      found = found.concat(
        (await this.inMonth(month)).filter((report) => !cursor || sortKey(report) < cursor),
      );
    }
    const reports = newestFirst(found).slice(0, count);
    const last = reports.at(-1);
    return { reports, next: last && found.length > count ? sortKey(last) : undefined };
  }

  /** Undefined where it cannot be read. A pass over the whole history should not `keep` its pages in memory. */
  readPage(
    index: number,
    options?: { keep: boolean },
  ): Promise<Pick<Page, 'edition' | 'reports'> | undefined> {
    return this.queue.read(() => this.pages.read(index, options));
  }

  /** Every readable report in the order of creation, without filling the memory. */
  async *pageByPage(): AsyncGenerator<Report[]> {
    for (let index = 0; index < this.pages.count; index++) {
      yield (await this.readPage(index, { keep: false }))?.reports ?? [];
    }
  }

  /** Refuses to answer no while some reports cannot be read. */
  async usesCompany(companyId: string): Promise<boolean> {
    if ((this.counters[companyId] ?? 1) === 1) return false;
    for await (const reports of this.pageByPage()) {
      if (reports.some((report) => report.companyId === companyId)) return true;
    }
    if (this.damage()) throw new RuleError('unreadable');
    return false;
  }

  private async store(changed: Report, { index, page, report: old }: Place): Promise<Report> {
    const report = withNumber(changed, old, this.counters, this.companies());
    // What the schema would refuse on reading must never reach a page.
    const record = reportSchema.parse(withoutImages(report));
    for (const version of differenceBy(signedVersions(report), old ? signedVersions(old) : [], 'revision')) {
      await this.images.write(report.id, version.revision, pngSchema.parse(version.signaturePng));
    }
    const counters = highestCounters(this.counters, countersAfter([report]));
    await this.pages.commit(index, page, upsert(page.reports, record), counters);
    return report;
  }

  private async findOn(
    index: number | undefined,
    id: string,
    keep = true,
  ): Promise<Required<Place> | undefined> {
    if (index === undefined || index < 0 || index >= this.pages.count) return undefined;
    const page = await this.pages.read(index, { keep });
    const report = page?.reports.find((candidate) => candidate.id === id);
    return page && report && { index, page, report };
  }

  /** Where the index is damaged or behind, searches the pages and mends it. */
  private async search(id: string): Promise<Required<Place> | undefined> {
    const cached = await this.findOn(this.pages.cachedPageOf(id), id);
    if (cached) return cached;
    const entry = await readIdEntry(this.derived, id);
    const indexed = await this.findOn(entry.page, id);
    if (indexed) return indexed;
    for (let index = this.pages.count - 1; index >= 0; index--) {
      const place = await this.findOn(index, id, false);
      if (!place) continue;
      await entry.setPage(index);
      return place;
    }
    return undefined;
  }

  private async locate(id: string): Promise<Required<Place>> {
    const place = await this.search(id);
    if (!place) throw new RuleError(this.damage() ? 'unreadable' : 'notFound');
    return place;
  }

  private async pageWithRoom(): Promise<Place> {
    const last = this.pages.count - 1;
    const page = last >= 0 ? await this.pages.read(last) : undefined;
    return page && page.reports.length < REPORTS_PER_PAGE
      ? { index: last, page }
      : { index: last + 1, page: EMPTY_PAGE };
  }
}
