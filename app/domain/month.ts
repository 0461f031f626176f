import sortBy from 'lodash/sortBy';

import type { Report } from './schemas';
import { isUnfinishedEntry } from './timeEntry';
import { sumEntries, type Totals } from './totals';

export interface MonthChoice {
  month: string;
  companyId?: string;
  technicianId?: string;
}

export interface MonthSheet extends MonthChoice {
  /** By day, holding only the chosen technician's entries. */
  reports: Report[];
  totals: Totals;
  /** Why the totals are not the whole month. */
  gaps: { hidden: number; unfinished: number; unreadable: number };
}

interface MonthSource {
  reports: Report[];
  isVisible: (report: Report) => boolean;
  unreadable: number;
}

export const entriesOf = (reports: Report[]) => reports.flatMap((report) => report.timeEntries);

export function summariseMonth(choice: MonthChoice, source: MonthSource): MonthSheet {
  const { companyId, technicianId } = choice;
  const chosen = source.reports
    .filter((report) => !companyId || report.companyId === companyId)
    .filter((report) => !technicianId || report.technicianIds.includes(technicianId))
    .map((report) => ({
      ...report,
      timeEntries: report.timeEntries.filter((entry) => !technicianId || entry.technicianId === technicianId),
    }));
  const reports = sortBy(chosen.filter(source.isVisible), ['date', 'createdAt']);
  const entries = entriesOf(reports);
  return {
    ...choice,
    reports,
    totals: sumEntries(entries),
    gaps: {
      hidden: chosen.length - reports.length,
      unfinished: entries.filter(isUnfinishedEntry).length,
      unreadable: source.unreadable,
    },
  };
}
