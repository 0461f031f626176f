import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { clockOf, dayOf } from './calendar';
import { contentOf, isSigned, normalizeReport } from './report';
import { RuleError } from './ruleError';
import {
  SIGNATURE_FIELDS,
  SIGNED_VERSION_FIELDS,
  type Report,
  type ReportContext,
  type ReportPatch,
  type Setup,
  type SignedReport,
  type UnsignedReport,
} from './schemas';
import { layoutInEffect } from './setup';
import { tickedSlotIds } from './slots';

/** What the PDF shows besides the report: today's settings, but for what signing or sharing has fixed. */
export function contextOf(report: Report, setup: Setup, pro: boolean): ReportContext {
  if (isSigned(report)) return report.frozen;
  const company = setup.companies.find(({ id }) => id === report.companyId);
  if (!company) throw new RuleError('unreadable');
  const ticked = tickedSlotIds(report.checks);
  return {
    company,
    technicians: setup.technicians
      .filter(({ id }) => report.technicianIds.includes(id))
      .map((technician) => omit(technician, 'targets')),
    slots: setup.slots.filter(({ id }) => ticked.includes(id)),
    template: { ...setup.template, layout: layoutInEffect(setup.template, pro) },
    ...report.sharedLabels,
  };
}

/** Today's technicians or slots, but for those that sharing has fixed. */
export const withSharedLabels = <Item extends { id: string }>(items: Item[], shared: Item[] = []) =>
  items.map((item) => shared.find(({ id }) => id === item.id) ?? item);

export interface Signature {
  signerName: string;
  signaturePng: string;
}

export const withSignature = (
  report: UnsignedReport,
  signature: Signature,
  context: ReportContext,
  now: Date,
): SignedReport => ({
  ...omit(normalizeReport(report), 'sharedLabels'),
  status: 'signed',
  signerName: signature.signerName.trim(),
  signaturePng: signature.signaturePng,
  signedAt: now.toISOString(),
  updatedAt: now.toISOString(),
  frozen: { ...context, signedDay: dayOf(now), signedClock: clockOf(now) },
});

/** Someone may hold the last sheet, so the next one must not pass for it. */
const nextRevision = (report: Report): UnsignedReport => ({
  ...omit(report, [...SIGNATURE_FIELDS, 'sharedLabels']),
  status: 'draft',
  revision: report.revision + 1,
});

/** What was signed stays as an earlier version. */
export const withoutSignature = (report: SignedReport): UnsignedReport => ({
  ...nextRevision(report),
  earlierVersions: [...report.earlierVersions, pick(report, SIGNED_VERSION_FIELDS)],
});

/** The report as it was signed at an earlier revision. */
export function earlierVersion(report: Report, revision: number): SignedReport {
  const version = report.earlierVersions.find((candidate) => candidate.revision === revision);
  if (!version) throw new RuleError('notFound');
  return {
    ...omit(report, ['sharedLabels', 'signaturePng', 'language']),
    ...version,
    status: 'signed',
    earlierVersions: [],
  };
}

/** The first change to the content of a shared report starts a new revision. */
export function withChanges(report: UnsignedReport, patch: ReportPatch, now: Date): UnsignedReport {
  const changed = { ...report, ...patch, updatedAt: now.toISOString() };
  return report.status === 'exported' && !isEqual(contentOf(changed), contentOf(report))
    ? nextRevision(changed)
    : changed;
}

/** `report` once the sheet `printed` has been handed over. Printing takes a while, so the two may differ. */
export function afterSharing(report: Report, printed: Report, { technicians, slots }: ReportContext): Report {
  if (report.revision !== printed.revision || isSigned(report) !== isSigned(printed)) return report;
  if (isSigned(report)) return { ...report, status: 'exported' };
  return isEqual(contentOf(report), contentOf(printed))
    ? { ...report, status: 'exported', sharedLabels: { technicians, slots } }
    : nextRevision(report);
}
