import countBy from 'lodash/countBy';
import { z } from 'zod';

import { monthOf } from '@/domain/calendar';
import type { Counters } from '@/domain/numbering';
import { daySchema, type Report } from '@/domain/schemas';

import { recordError } from '../errorLog';
import type { pageSchema } from './layout';

export interface Page {
  counters: Counters;
  edition: number;
  /** In the order of creation, without their images. */
  reports: Report[];
  unreadable: unknown[];
}

export const EMPTY_PAGE: Page = { counters: {}, edition: 0, reports: [], unreadable: [] };

/** Where not even a record's date can be read. */
export const UNKNOWN_MONTH = '';

const datedSchema = z.object({ date: daySchema });

export function parsePage(
  stored: z.infer<typeof pageSchema>,
  parseReport: (record: unknown) => Report,
): Page {
  const page: Page = { ...stored, reports: [], unreadable: [...stored.unreadable] };
  for (const record of stored.reports) {
    try {
      page.reports.push(parseReport(record));
    } catch (error) {
      recordError(error);
      page.unreadable.push(record);
    }
  }
  return page;
}

export const countMonths = ({ reports, unreadable }: Pick<Page, 'reports' | 'unreadable'>) =>
  countBy([...reports, ...unreadable.map((record) => datedSchema.safeParse(record).data)], (dated) =>
    dated ? monthOf(dated.date) : UNKNOWN_MONTH,
  );
