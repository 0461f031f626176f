import chunk from 'lodash/chunk';

import type { Counters } from '@/domain/numbering';
import { COLLECTION_NAMES, type Collections, type Report, type Setup } from '@/domain/schemas';

import { CURRENT_FORMAT } from '../formats/migrations';
import type { ChunkedJsonStore } from './chunkedJsonStore';
import { buildIdIndex } from './idIndex';
import { REPORTS_PER_PAGE, type Catalog, type GenerationKeys, type Stamp } from './layout';
import { countMonths, EMPTY_PAGE, type Page } from './page';
import { withoutImages } from './signatures';

export type OnProgress = (share: number) => void;

export interface SignatureImage {
  id: string;
  revision: number;
  png: string;
}

export interface Contents {
  setup: Setup;
  /** In the order of creation. Their images have gone through `addImages`. */
  reports: Report[];
  counters: Counters;
  collections?: Partial<Collections>;
}

/** Fills a generation that nothing points to yet. */
export class Staging {
  private months: Catalog['pages'] = [];
  private ids: string[][] = [];
  private unsettled: number[] = [];
  private leftBehind: Stamp['leftBehind'] = {};

  constructor(
    private json: ChunkedJsonStore,
    readonly keys: GenerationKeys,
  ) {}

  addImages(images: SignatureImage[]): Promise<void> {
    return this.json.writeBatch(
      images.map(({ id, revision, png }) => [this.keys.signature(id, revision), png]),
    );
  }

  async addPage(page: Page): Promise<void> {
    await this.json.writeBatch([[this.keys.page(this.months.length), page]]);
    this.months.push(countMonths(page));
    this.ids.push(page.reports.map(({ id }) => id));
  }

  /** Keeps the place of a page that cannot be read. Every opening tries it again. */
  skipPage(months: Record<string, number>): void {
    this.unsettled.push(this.months.length);
    this.months.push(months);
    this.ids.push([]);
  }

  leaveBehind(key: string, source: Stamp['leftBehind'][string]): void {
    this.leftBehind[key] = source;
  }

  async fill({ reports, ...rest }: Contents, onProgress?: OnProgress): Promise<void> {
    const pages = chunk(reports, REPORTS_PER_PAGE);
    for (const [index, page] of pages.entries()) {
      onProgress?.(index / pages.length);
      await this.addPage({ ...EMPTY_PAGE, counters: rest.counters, reports: page.map(withoutImages) });
    }
    await this.finish(rest);
  }

  async finish({ setup, counters, collections = {} }: Omit<Contents, 'reports'>): Promise<void> {
    const { keys, leftBehind } = this;
    const catalog: Catalog = { counters, pages: this.months, editions: [], unsettled: this.unsettled };
    await this.json.writeBatch([
      [keys.catalog, catalog],
      ...buildIdIndex(this.ids).map(([name, part]) => [keys.index(name), part] as const),
      ...COLLECTION_NAMES.filter((name) => collections[name]?.length).flatMap((name) =>
        keys.collection(name).map((key) => [key, { items: collections[name] }] as const),
      ),
    ]);
    // Last, because a generation with a setup counts as whole should the root ever be lost.
    for (const key of [...keys.setups].reverse())
      await this.json.write(key, { ...setup, format: CURRENT_FORMAT, leftBehind });
  }
}
