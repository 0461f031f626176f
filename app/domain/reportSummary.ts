import { isBlank } from './formats';
import { statusOf } from './report';
import { sortKey } from './reportOrder';
import type { Report } from './schemas';
import { isUnfinishedEntry } from './timeEntry';
import { sumEntries } from './totals';

/** What Home shows of a report, and what a search looks at. */
export const summaryOf = (report: Report) => ({
  id: report.id,
  sortKey: sortKey(report),
  number: report.number,
  numberPrefix: report.numberPrefix,
  revision: report.revision,
  type: report.type,
  date: report.date,
  companyId: report.companyId,
  technicianIds: report.technicianIds,
  clientName: report.clientName,
  siteAddress: report.siteAddress,
  orderReference: report.orderReference,
  signerName: report.signerName ?? '',
  notes: report.notes,
  materials: report.materials.map(({ name }) => name).filter((name) => !isBlank(name)),
  ...statusOf(report),
  billed: report.billedAt !== undefined,
  /** In hundredths. */
  hours: sumEntries(report.timeEntries).raw,
  hasUnfinishedTime: report.timeEntries.some(isUnfinishedEntry),
});

export type ReportSummary = ReturnType<typeof summaryOf>;
