import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import type { Report, Setup } from '@/domain/schemas';

import {
  countMonths,
  REPORTS_PER_PAGE,
  withoutImage,
  type Catalog,
  type Counters,
  type GenerationKeys,
  type Page,
} from './layout';
import type { ChunkedJsonStore } from './chunkedJsonStore';

const PAGES_PER_BATCH = 10;

export interface Contents {
  setup: Setup;
  /** Their images have gone through `addImages`. */
  reports: Report[];
  counters: Counters;
}

/** Fills a generation that nothing points to yet. */
export class Staging {
  constructor(
    private json: ChunkedJsonStore,
    private keys: GenerationKeys,
  ) {}

  addImages(reports: Report[]): Promise<void> {
    const signed = reports.filter((report) => report.signaturePng);
    return this.json.writeUnseen(signed.map((report) => [this.keys.signature(report), report.signaturePng]));
  }

  async fill({ setup, reports, counters }: Contents, onProgress?: (share: number) => void): Promise<void> {
    const byCreation = sortBy(reports, (report) => Date.parse(report.createdAt));
    const pages = chunk(byCreation, REPORTS_PER_PAGE);
    for (let first = 0; first < pages.length; first += PAGES_PER_BATCH) {
      onProgress?.(first / pages.length);
      await this.json.writeUnseen(
        pages
          .slice(first, first + PAGES_PER_BATCH)
          .map((page, offset): [string, Page] => [
            this.keys.page(first + offset),
            { counters, reports: page.map(withoutImage) },
          ]),
      );
    }
    const catalog: Catalog = { counters, pages: pages.map(countMonths), unsettled: [] };
    await this.json.write(this.keys.catalog, catalog);
    // Last, because a generation with a setup counts as whole should the root ever be lost.
    for (const key of [...this.keys.setups].reverse()) await this.json.write(key, setup);
  }
}
