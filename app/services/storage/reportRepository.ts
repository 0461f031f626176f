import type { Mutex } from 'async-mutex';
import orderBy from 'lodash/orderBy';

import { monthOf } from '@/domain/calendar';
import { RuleError } from '@/domain/ruleError';
import { isSigned } from '@/domain/report';
import { pngSchema, reportSchema, type Report } from '@/domain/schemas';
import { upsert } from '@/domain/setup';

import { REPORTS_PER_PAGE, withoutImage, type GenerationKeys } from './layout';
import type { PageStore } from './pageStore';
import type { ChunkedJsonStore } from './chunkedJsonStore';

/** Newest day first, and within a day the last created. */
export const newestFirst = (reports: Report[]) => orderBy(reports, ['date', 'createdAt'], ['desc', 'desc']);

/** The reports of one generation. Lists come without signature images; `load` adds the image. */
export class ReportRepository {
  constructor(
    private pages: PageStore,
    private json: ChunkedJsonStore,
    private keys: GenerationKeys,
    private queue: Mutex,
  ) {}

  get count() {
    return this.pages.reportCount;
  }

  get counters() {
    return this.pages.counters;
  }

  damage(month?: string) {
    return this.pages.damage(month);
  }

  /** The last created first. */
  lastCreated(count: number): Promise<Report[]> {
    return this.queue.runExclusive(async () => {
      const found: Report[] = [];
      for (let index = this.pages.count - 1; index >= 0 && found.length < count; index--) {
        found.push(...[...((await this.pages.read(index)) ?? [])].reverse());
      }
      return found.slice(0, count);
    });
  }

  inMonth(month: string): Promise<Report[]> {
    return this.queue.runExclusive(async () => {
      const pages = await Promise.all(this.pages.holding(month).map((index) => this.pages.read(index)));
      return pages.flatMap((reports) => reports ?? []).filter((report) => monthOf(report.date) === month);
    });
  }

  async latestDated(count: number): Promise<Report[]> {
    let found: Report[] = [];
    for (const month of this.pages.monthsInUse()) {
      if (found.length >= count) break;
      found = found.concat(await this.inMonth(month));
    }
    return newestFirst(found).slice(0, count);
  }

  /** Every readable page, oldest first, without filling the memory. */
  async *pageByPage(): AsyncGenerator<Report[]> {
    for (let index = 0; index < this.pages.count; index++) {
      yield (await this.queue.runExclusive(() => this.pages.read(index, { keep: false }))) ?? [];
    }
  }

  /** A signed report comes back without `signaturePng` only where that image cannot be read. */
  async withImage(report: Report): Promise<Report> {
    if (!isSigned(report)) return report;
    const signaturePng = await this.json.read(this.keys.signature(report), pngSchema).catch(() => undefined);
    return { ...report, signaturePng };
  }

  /** A report that one of the lists has shown. */
  load(id: string): Promise<Report> {
    return this.queue.runExclusive(() => {
      const place = this.pages.locate(id);
      if (!place) throw new RuleError('unreadable');
      return this.withImage(place.report);
    });
  }

  /** Returns the report's number: its company's next one, where it is new or has changed company. */
  save(report: Report): Promise<number> {
    return this.queue.runExclusive(async () => {
      const place = this.pages.locate(report.id);
      const old = place?.report;
      const { index, reports } = place ?? (await this.pageWithRoom());
      const { companyId } = report;
      const kept = old?.companyId === companyId ? old.number : undefined;
      const number = kept ?? this.counters[companyId] ?? 1;
      const counters = kept ? this.counters : { ...this.counters, [companyId]: number + 1 };
      // What the schema would refuse on reading must never reach a page.
      const stored = reportSchema.parse({ ...withoutImage(report), number });

      const wasSigned = old !== undefined && isSigned(old);
      if (isSigned(report) && !wasSigned) {
        await this.json.write(this.keys.signature(report), pngSchema.parse(report.signaturePng));
      }
      await this.pages.commit(index, upsert(reports, stored), counters);
      if (wasSigned && !isSigned(report)) await this.json.discard([this.keys.signature(old)]);
      return number;
    });
  }

  remove(id: string): Promise<void> {
    return this.queue.runExclusive(async () => {
      const place = this.pages.locate(id);
      if (!place) return;
      const others = place.reports.filter((report) => report.id !== id);
      await this.pages.commit(place.index, others);
      if (isSigned(place.report)) await this.json.discard([this.keys.signature(place.report)]);
    });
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

  private async pageWithRoom(): Promise<{ index: number; reports: Report[] }> {
    const last = this.pages.count - 1;
    const reports = last >= 0 ? await this.pages.read(last) : undefined;
    return reports && reports.length < REPORTS_PER_PAGE
      ? { index: last, reports }
      : { index: last + 1, reports: [] };
  }
}
