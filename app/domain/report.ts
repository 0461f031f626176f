import difference from 'lodash/difference';
import pick from 'lodash/pick';

import { LAYOUT_BLOCKS, type LayoutBlock } from './enums';
import { isBlank } from './formats';
import { isEmptyMaterial, isUnfinishedMaterial, normalizeQuantity } from './material';
import { reportNumber, UNNUMBERED } from './numbering';
import { CONTENT_FIELDS, type Report, type Setup, type SignedReport, type UnsignedReport } from './schemas';
import { tickedSlotIds } from './slots';
import { isEmptyEntry, isUnfinishedEntry, normalizeTimes } from './timeEntry';

export const isSigned = (report: Report): report is SignedReport => report.signedAt !== undefined;

/** The language of its signing screen and PDF. */
export const customerLanguage = (report: Report, setup: Setup) => report.language ?? setup.settings.language;

type Origin = Pick<Report, 'id' | 'companyId' | 'type' | 'date' | 'technicianIds'>;

export const blankReport = (origin: Origin, now: Date): UnsignedReport => ({
  ...origin,
  number: UNNUMBERED,
  clientName: '',
  siteAddress: '',
  orderReference: '',
  clientEmail: '',
  notes: '',
  status: 'draft',
  revision: 1,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
  timeEntries: [],
  materials: [],
  checks: [],
  earlierVersions: [],
});

export const withoutEmptyRows = <Kind extends Report>(report: Kind): Kind => ({
  ...report,
  timeEntries: report.timeEntries.filter((entry) => !isEmptyEntry(entry)),
  materials: report.materials.filter((line) => !isEmptyMaterial(line)),
});

/** Without empty rows, and with every readable number in its standard spelling. */
export function normalizeReport<Kind extends Report>(report: Kind): Kind {
  const { timeEntries, materials } = withoutEmptyRows(report);
  return {
    ...report,
    timeEntries: timeEntries.map((entry) => ({ ...entry, ...normalizeTimes(entry) })),
    materials: materials.map((line) => ({ ...line, qty: normalizeQuantity(line.qty) })),
  };
}

/** What a sheet says, in a form that compares equal however it was typed. */
export const contentOf = (report: Report) => ({
  ...pick(normalizeReport(report), CONTENT_FIELDS),
  checks: tickedSlotIds(report.checks).sort(),
});

const IS_FILLED: Record<LayoutBlock, (report: Report) => boolean> = {
  time: (report) => !report.timeEntries.every(isEmptyEntry),
  materials: (report) => !report.materials.every(isEmptyMaterial),
  tasks: (report) => tickedSlotIds(report.checks).length > 0,
  notes: (report) => !isBlank(report.notes),
};

const filledBlocks = (report: Report) => LAYOUT_BLOCKS.filter((block) => IS_FILLED[block](report));

/** Without any, a report is not kept and takes no number. */
export const hasContent = (report: Report) =>
  filledBlocks(report).length > 0 ||
  ![report.clientName, report.siteAddress, report.orderReference, report.clientEmail].every(isBlank);

export const lacksClient = (report: Report) => report.type === 'site' && isBlank(report.clientName);

export interface ValidationIssue {
  kind: 'client' | 'time' | 'material' | 'content' | 'hiddenContent';
  rowId?: string;
}

/** The first thing, from the top, that keeps a report from being signed or printed. Only what prints is content. */
export function findValidationIssue(report: Report, hidden: LayoutBlock[] = []): ValidationIssue | undefined {
  if (lacksClient(report)) return { kind: 'client' };
  const entry = report.timeEntries.find(isUnfinishedEntry);
  if (entry) return { kind: 'time', rowId: entry.id };
  const line = report.materials.find(isUnfinishedMaterial);
  if (line) return { kind: 'material', rowId: line.id };
  const filled = filledBlocks(report);
  if (filled.length === 0) return { kind: 'content' };
  return difference(filled, hidden).length > 0 ? undefined : { kind: 'hiddenContent' };
}

/** A complete daily timesheet needs no signature, so it is not called a draft, unless Edit has removed one. */
export function shownStatus(report: Report): Report['status'] | 'recorded' {
  if (report.type !== 'day' || report.status !== 'draft' || report.earlierVersions.length > 0)
    return report.status;
  return report.timeEntries.every(isEmptyEntry) || findValidationIssue(report) ? 'draft' : 'recorded';
}

/** All that it takes to word a report's status. */
export const statusOf = (report: Report) => ({ status: shownStatus(report), signed: isSigned(report) });
export type StatusView = ReturnType<typeof statusOf>;

/** How lists, dialogs and mail subjects name a report. */
export const reportCaption = (report: Pick<Report, 'number' | 'numberPrefix' | 'clientName'>) =>
  [reportNumber(report), report.clientName.trim()].filter(Boolean).join(' – ');
