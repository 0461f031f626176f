import omit from 'lodash/omit';

import { clockOf, dayOf } from './calendar';
import { isAllowed } from './limits';
import { RuleError } from './ruleError';
import { normalizeReport } from './report';
import type { Report, ReportContext, Setup } from './schemas';
import { STANDARD_LAYOUT } from './setup';
import { tickedSlotIds } from './slots';

/** What the PDF shows besides the report: the frozen copy once signed, today's settings before. */
export function contextOf(report: Report, setup: Setup, pro: boolean): ReportContext {
  if (report.frozen) return report.frozen;
  const company = setup.companies.find(({ id }) => id === report.companyId);
  if (!company) throw new RuleError('unreadable');
  const ticked = tickedSlotIds(report.checks);
  const ownLayout = isAllowed('ownLayout', pro) ? setup.template.layout : undefined;
  return {
    company,
    technicians: setup.technicians.filter(({ id }) => report.technicianIds.includes(id)),
    slots: setup.slots.filter(({ id }) => ticked.includes(id)),
    template: { ...setup.template, layout: ownLayout ?? STANDARD_LAYOUT },
  };
}

export const freeze = (context: ReportContext, signedAt: Date) => ({
  ...context,
  signedDay: dayOf(signedAt),
  signedClock: clockOf(signedAt),
});

export interface Signature {
  signerName: string;
  signaturePng: string;
}

export const withSignature = (
  report: Report,
  signature: Signature,
  context: ReportContext,
  now: Date,
): Report => ({
  ...normalizeReport(report),
  status: 'signed',
  signerName: signature.signerName.trim(),
  signaturePng: signature.signaturePng,
  signedAt: now.toISOString(),
  updatedAt: now.toISOString(),
  frozen: freeze(context, now),
});

/** The customer may hold the signed sheet, so the next one is a new revision. */
export const withoutSignature = (report: Report): Report => ({
  ...omit(report, ['signerName', 'signaturePng', 'signedAt', 'frozen']),
  status: 'draft',
  revision: report.revision + 1,
});
