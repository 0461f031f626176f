import { str as crc32 } from 'crc-32';
import QuickLRU from 'quick-lru';
import { z } from 'zod';

import type { ReportSummary } from '@/domain/reportSummary';
import type { ReportNames } from '@/domain/usedNames';

import type { DerivedStore } from '../storage/derivedStore';
import { indexedPageSchema, type IndexedPage } from './indexedPage';

/** Raise it with any change to what is derived from a report: its summary, search text or names. */
const INDEX_VERSION = 1;

/** Few values to read for the first search, and little to write after an edit. */
export const PAGES_PER_GROUP = 8;
export const groupOf = (page: number) => Math.floor(page / PAGES_PER_GROUP);

/** JSON and its checksum, which stands in for a schema and is checked only where the value is used. */
const sealedSchema = z.custom<[string, number]>(
  (value) => Array.isArray(value) && typeof value[0] === 'string',
);
type Sealed = z.infer<typeof sealedSchema>;

function seal(value: unknown): Sealed {
  const json = JSON.stringify(value);
  return [json, crc32(json)];
}

const unseal = <Value>(sealed?: Sealed) =>
  sealed && crc32(sealed[0]) === sealed[1] ? (JSON.parse(sealed[0]) as Value) : undefined;

const listSchema = <Item>(item: z.ZodType<Item>) => z.object({ version: z.int(), items: z.array(item) });
const wordsSchema = listSchema(indexedPageSchema);
const summariesSchema = listSchema(sealedSchema);
const namesSchema = listSchema(z.object({ page: z.int(), edition: z.int(), names: sealedSchema }));

export interface PageNames {
  page: number;
  edition: number;
  /** The last created first. */
  names: ReportNames[];
}

/** The stored values of the index. Whatever is damaged or of another version reads as missing. */
export class IndexStore {
  private summaries = new QuickLRU<number, Promise<Sealed[]>>({ maxSize: 32 });

  constructor(private derived: DerivedStore) {}

  readWords(group: number): Promise<IndexedPage[]> {
    return this.read(`words:${group}`, wordsSchema);
  }

  writeWords(group: number, pages: IndexedPage[]): Promise<void> {
    return this.write(`words:${group}`, pages);
  }

  /** Undefined unless it was written for this edition of the page. */
  async readSummary({ page, edition }: IndexedPage, line: number): Promise<ReportSummary | undefined> {
    const stored = this.summaries.get(page) ?? this.read(`summaries:${page}`, summariesSchema);
    this.summaries.set(page, stored);
    const [storedEdition, summary] = unseal<[number, ReportSummary]>((await stored)[line]) ?? [];
    return storedEdition === edition ? summary : undefined;
  }

  async writeSummaries({ page, edition }: IndexedPage, summaries: ReportSummary[]): Promise<void> {
    const sealed = summaries.map((summary) => seal([edition, summary]));
    // Reading shows whether the old value has pieces to remove.
    await this.read(`summaries:${page}`, summariesSchema);
    await this.write(`summaries:${page}`, sealed);
    this.summaries.set(page, Promise.resolve(sealed));
  }

  /** Resolves to a look-up of the names that were written for an edition of a page. */
  async readNames(group: number) {
    const stored = await this.read(`names:${group}`, namesSchema);
    return ({ page, edition }: IndexedPage) =>
      unseal<ReportNames[]>(stored.find((item) => item.page === page && item.edition === edition)?.names);
  }

  async writeNames(group: number, changed: PageNames[]): Promise<void> {
    const stored = await this.read(`names:${group}`, namesSchema);
    await this.write(`names:${group}`, [
      ...stored.filter(({ page }) => !changed.some((item) => item.page === page)),
      ...changed.map((item) => ({ ...item, names: seal(item.names) })),
    ]);
  }

  private async read<Item>(name: string, schema: ReturnType<typeof listSchema<Item>>): Promise<Item[]> {
    const stored = await this.derived.read(name, schema);
    return stored?.version === INDEX_VERSION ? stored.items : [];
  }

  private write(name: string, items: unknown[]): Promise<void> {
    return this.derived.write(name, { version: INDEX_VERSION, items });
  }
}
