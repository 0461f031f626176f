import { z } from 'zod';

import type { DerivedStore } from './derivedStore';
import { integersSchema } from './layout';

// Which page a report is on, in 256 parts. It is only a hint: the page itself has the last word.

const partSchema = integersSchema<Record<string, number>>();
const partName = (id: string) => `ids:${id.slice(-2).toLowerCase()}`;

/** A report's page as the index has it, and the way to change that. */
export async function readIdEntry(derived: DerivedStore, id: string) {
  const part = (await derived.read(partName(id), partSchema)) ?? {};
  return {
    page: part[id],
    setPage: (page: number) => derived.write(partName(id), Object.assign(part, { [id]: page })),
  };
}

/** The whole index by name, from each page's ids. */
export function buildIdIndex(idsByPage: string[][]) {
  const parts: Record<string, z.infer<typeof partSchema>> = {};
  idsByPage.forEach((ids, page) => {
    for (const id of ids) (parts[partName(id)] ??= {})[id] = page;
  });
  return Object.entries(parts);
}
