import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import union from 'lodash/union';

import type { Counters } from '@/domain/numbering';

import { asDamaged, type ChunkedJsonStore } from './chunkedJsonStore';
import { catalogSchema, countersSchema, indexOfPageKey, type Catalog, type GenerationKeys } from './layout';

/**
 * The catalog grows with the history, so it is written only when saving moves to another page.
 * The counters change with every new report, and have a small value of their own.
 */
export class CatalogStore {
  /** Undefined where both catalogs are damaged, and therefore left alone. */
  private key?: string;
  /** As far as is certain: iOS may still carry out a write that failed. */
  private onDisk: { unsettled?: number[]; counters?: Counters } = {};
  /** Pages that may have been read from a failed write. They stay listed until the next launch recounts them. */
  private doubtful: number[] = [];

  constructor(
    private json: ChunkedJsonStore,
    private keys: GenerationKeys,
  ) {}

  async read(): Promise<Catalog> {
    const found = await this.find();
    const stored = await this.json.readReplaceable(this.keys.counters, countersSchema);
    const counters = stored === 'damaged' ? undefined : stored;
    if (this.json.hasFailedWrite) this.doubtful = found?.unsettled ?? [];
    else this.onDisk = { unsettled: found?.unsettled, counters };
    const catalog = found ?? (await this.guess());
    return { ...catalog, counters: counters ?? catalog.counters };
  }

  /** Before a page is written: has opening recount it, and keeps its numbers used should it be damaged. */
  async announce(page: number, catalog: Catalog): Promise<void> {
    const { key, onDisk } = this;
    if (!isEqual(onDisk.counters, catalog.counters)) {
      onDisk.counters = undefined;
      await this.json.write(this.keys.counters, catalog.counters);
      onDisk.counters = catalog.counters;
    }
    if (key && !onDisk.unsettled?.includes(page)) {
      // The last page too, so that the next new report finds it listed.
      const unsettled = union(catalog.unsettled, this.doubtful, [catalog.pages.length - 1]);
      onDisk.unsettled = undefined;
      await this.json.write(key, { ...catalog, unsettled });
      onDisk.unsettled = unsettled;
    }
  }

  private async find(): Promise<Catalog | undefined> {
    const rebuilt = await this.json.read(this.keys.rebuiltCatalog, catalogSchema).catch(asDamaged);
    if (rebuilt === 'damaged') return undefined;
    const first = rebuilt ? 'damaged' : await this.json.readReplaceable(this.keys.catalog, catalogSchema);
    this.key = first === 'damaged' ? this.keys.rebuiltCatalog : this.keys.catalog;
    return first === 'damaged' ? rebuilt : first;
  }

  /** A catalog that trusts nothing, so that opening reads every page. */
  private async guess(): Promise<Catalog> {
    const own = (await this.json.keys()).filter((key) => key.startsWith(this.keys.prefix));
    const indexes = range(Math.max(-1, ...own.flatMap((key) => indexOfPageKey(key) ?? []).map(Number)) + 1);
    return { counters: {}, pages: indexes.map(() => ({})), editions: [], unsettled: indexes };
  }
}
