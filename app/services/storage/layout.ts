import countBy from 'lodash/countBy';
import { z } from 'zod';

import { monthOf } from '@/domain/calendar';
import { reportNumberSchema, reportSchema, setupSchema, type Report } from '@/domain/schemas';

// The keys and values of the store, as docs/formats.md describes them.

export const STORE_VERSION = 1;
export const REPORTS_PER_PAGE = 25;

export const ROOT_KEY = 'root';
export const ENTITLEMENT_KEY = 'entitlement';
export const OPEN_PURCHASE_KEY = 'open-purchase';

export function generationKeys(generation: number) {
  const prefix = `g${generation}:`;
  return {
    prefix,
    /** Two copies, since no report can be shown without the setup. */
    setups: [`${prefix}setup`, `${prefix}setup-spare`],
    catalog: `${prefix}catalog`,
    /** Takes over for good once the catalog is damaged. */
    rebuiltCatalog: `${prefix}catalog-rebuilt`,
    page: (index: number) => `${prefix}page:${index}`,
    signature: ({ id, revision }: Report) => `${prefix}signature:${id}:${revision}`,
  };
}
export type GenerationKeys = ReturnType<typeof generationKeys>;

export const generationOfSetupKey = (key: string) => /^g(\d+):setup$/.exec(key)?.[1];
export const indexOfPageKey = (key: string) => /:page:(\d+)$/.exec(key)?.[1];

export const rootSchema = z.object({ version: z.int().min(1), generation: z.int().min(1).optional() });

/** Of two copies, the one with the higher edition counts. */
export const storedSetupSchema = setupSchema.extend({ edition: z.int().default(0) });

/** The next report number by company id. */
const countersSchema = z.record(z.string(), reportNumberSchema);
export type Counters = z.infer<typeof countersSchema>;

export const pageSchema = z.object({ counters: countersSchema, reports: z.array(reportSchema) });
export type Page = z.infer<typeof pageSchema>;

// z.record takes several times as long, and the catalog is the one value that grows with the history.
const monthCountsSchema = z.custom<Record<string, number>>(
  (counts) => typeof counts === 'object' && counts !== null && Object.values(counts).every(Number.isInteger),
);

export const catalogSchema = z.object({
  counters: countersSchema,
  /** For each page, how many reports it holds of each month. */
  pages: z.array(monthCountsSchema),
  /** Pages that may have changed since: their entry is worked out again on opening. */
  unsettled: z.array(z.int().min(0)),
});
export type Catalog = z.infer<typeof catalogSchema>;

export const countMonths = (reports: Report[]) => countBy(reports, (report) => monthOf(report.date));

export function highestCounters(...sets: Counters[]): Counters {
  const highest: Counters = {};
  for (const [companyId, next] of sets.flatMap((set) => Object.entries(set))) {
    highest[companyId] = Math.max(highest[companyId] ?? 1, next);
  }
  return highest;
}

/** A report as a page holds it. */
export function withoutImage({ signaturePng: _, ...report }: Report): Report {
  return report;
}
