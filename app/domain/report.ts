import { isBlank, formatNumber } from './formats';
import { isEmptyMaterial, isUnfinishedMaterial, normalizeQuantity } from './material';
import type { Report, Setup } from './schemas';
import { tickedSlotIds } from './slots';
import { isEmptyEntry, isUnfinishedEntry, normalizeTimes } from './timeEntry';

/** The number of a report that has not been stored yet. */
export const UNNUMBERED = 0;

export const isSigned = (report: Report) => report.signedAt !== undefined;

/** The language of its signing screen and PDF. */
export const customerLanguage = (report: Report, setup: Setup) => report.language ?? setup.settings.language;

type Origin = Pick<Report, 'id' | 'companyId' | 'type' | 'date' | 'technicianIds'>;

export const blankReport = (origin: Origin, now: Date): Report => ({
  ...origin,
  number: UNNUMBERED,
  clientName: '',
  siteAddress: '',
  notes: '',
  status: 'draft',
  revision: 1,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
  timeEntries: [],
  materials: [],
  checks: [],
});

export const withoutEmptyRows = (report: Report): Report => ({
  ...report,
  timeEntries: report.timeEntries.filter((entry) => !isEmptyEntry(entry)),
  materials: report.materials.filter((line) => !isEmptyMaterial(line)),
});

/** Without empty rows, and with every readable number in its standard spelling. */
export function normalizeReport(report: Report): Report {
  const { timeEntries, materials } = withoutEmptyRows(report);
  return {
    ...report,
    timeEntries: timeEntries.map((entry) => ({ ...entry, ...normalizeTimes(entry) })),
    materials: materials.map((line) => ({ ...line, qty: normalizeQuantity(line.qty) })),
  };
}

const recordsWork = (report: Report) =>
  !report.timeEntries.every(isEmptyEntry) ||
  !report.materials.every(isEmptyMaterial) ||
  tickedSlotIds(report.checks).length > 0 ||
  !isBlank(report.notes);

/** Until this holds, a new report is not stored and takes no number. */
export const hasContent = (report: Report) =>
  recordsWork(report) || !isBlank(report.clientName) || !isBlank(report.siteAddress);

export const lacksClient = (report: Report) => report.type === 'site' && isBlank(report.clientName);

export interface ValidationIssue {
  kind: 'client' | 'time' | 'material' | 'content';
  rowId?: string;
}

/** The first thing, from the top, that keeps a report from being signed or printed. */
export function findValidationIssue(report: Report): ValidationIssue | undefined {
  if (lacksClient(report)) return { kind: 'client' };
  const entry = report.timeEntries.find(isUnfinishedEntry);
  if (entry) return { kind: 'time', rowId: entry.id };
  const line = report.materials.find(isUnfinishedMaterial);
  if (line) return { kind: 'material', rowId: line.id };
  return recordsWork(report) ? undefined : { kind: 'content' };
}

/** How lists, dialogs and mail subjects name a report. */
export const reportCaption = (report: Report) =>
  [formatNumber(report.number), report.clientName.trim()].filter(Boolean).join(' – ');
