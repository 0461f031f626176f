import { z } from 'zod';

import type { CollectionName } from '@/domain/schemas';

// The keys and values of the store, as docs/formats.md describes them.

export const REPORTS_PER_PAGE = 25;

export const ROOT_KEY = 'root';
export const SPARE_ROOT_KEY = 'root-spare';
export const ENTITLEMENT_KEY = 'entitlement';
export const OPEN_PURCHASE_KEY = 'open-purchase';
export const PENDING_PURCHASE_KEY = 'pending-purchase';

const withSpare = (key: string) => [key, `${key}-spare`];

export function generationKeys(generation: number) {
  const prefix = `g${generation}:`;
  return {
    prefix,
    setups: withSpare(`${prefix}setup`),
    collection: (name: CollectionName) => withSpare(`${prefix}${name}`),
    catalog: `${prefix}catalog`,
    /** Takes over for good once the catalog is damaged. */
    rebuiltCatalog: `${prefix}catalog-rebuilt`,
    counters: `${prefix}counters`,
    page: (index: number) => `${prefix}page:${index}`,
    signature: (id: string, revision: number) => `${prefix}signature:${id}:${revision}`,
    index: (name: string) => `${prefix}index:${name}`,
  };
}
export type GenerationKeys = ReturnType<typeof generationKeys>;

export const generationOfKey = (key: string) => Number(/^g(\d+):/.exec(key)?.[1]) || undefined;
export const isSetupKey = (key: string) => /^g\d+:setup$/.test(key);
export const isSignatureKey = (key: string) => /^g\d+:signature:[^#]+$/.test(key);
export const indexOfPageKey = (key: string) => /^g\d+:page:(\d+)$/.exec(key)?.[1];

const generationSchema = z.int().min(1);

export const rootSchema = z.object({
  version: z.int().min(1),
  generation: generationSchema.optional(),
  /** The data that the last import replaced, and the keys of older generations that it still needs. */
  replaced: z
    .object({ generation: generationSchema, at: z.iso.datetime(), inherited: z.array(z.string()) })
    .optional(),
});
export type Root = z.infer<typeof rootSchema>;

/** What a generation says about itself, beside its setup. */
export const stampSchema = z.object({
  format: z.int().min(1).default(1),
  /** What a migration could not read and left where it was, by the key that it would have had here. */
  leftBehind: z.record(z.string(), z.object({ key: z.string(), format: z.int().min(1) })).default({}),
});
export type Stamp = z.infer<typeof stampSchema>;

export const countersSchema = z.record(z.string(), z.int().min(1));

/** z.record and z.array take several times as long, and these values grow with the history. */
export const integersSchema = <Integers extends object>() =>
  z.custom<Integers>(
    (value) => typeof value === 'object' && value !== null && Object.values(value).every(Number.isInteger),
  );

export const pageSchema = z.object({
  counters: countersSchema,
  /** Counts the page's writes, so that an index can tell that it is behind. */
  edition: z.int().default(0),
  /** Checked one by one, so that a bad one does not hide the others. */
  reports: z.array(z.unknown()),
  /** Records that failed that check, kept as they were. */
  unreadable: z.array(z.unknown()).default([]),
});

export const catalogSchema = z.object({
  counters: countersSchema,
  /** For each page, how many reports it holds of each month. */
  pages: z.array(integersSchema<Record<string, number>>()),
  editions: integersSchema<number[]>().refine(Array.isArray).default([]),
  /** Pages that may have changed since: their entry is worked out again on opening. */
  unsettled: z.array(z.int().min(0)),
});
export type Catalog = z.infer<typeof catalogSchema>;
