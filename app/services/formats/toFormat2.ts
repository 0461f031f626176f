import { clockOf, dayOf } from '@/domain/calendar';
import type { Setup } from '@/domain/schemas';

import * as format1 from './format1';

/** A renamed slot forgot its default. The list never changed its order, so the position tells. */
export function setupToFormat2(record: unknown) {
  const setup = format1.setupSchema.parse(record);
  const slots = setup.slots.map((slot) => {
    const position = setup.slots.filter(({ section }) => section === slot.section).indexOf(slot);
    return slot.defaultKey ? slot : { ...slot, renamedFrom: format1.TASKS[slot.section][position] };
  });
  return { ...setup, slots };
}

/** Format 1 read the break "0100" as 100 minutes and the quantity "1,000" as 1, so they stay that. */
const asWholeNumber = (typed: string | number, pattern: RegExp) =>
  pattern.test(String(typed)) ? parseInt(String(typed), 10) : typed;
const PADDED_MINUTES = /^\s*0\d{3}\s*$/;
const ZERO_DECIMALS = /^\s*[1-9]\d{0,2}[.,]000\s*$/;

/** What a shared or signed report did not record is fixed as it stands now, so that it stops changing. */
export function reportToFormat2(record: unknown, setup: Setup) {
  const old = format1.reportSchema.parse(record);
  const report = {
    ...old,
    timeEntries: old.timeEntries.map((entry) => ({
      ...entry,
      breakMin: asWholeNumber(entry.breakMin, PADDED_MINUTES),
    })),
    materials: old.materials.map((line) => ({ ...line, qty: asWholeNumber(line.qty, ZERO_DECIMALS) })),
    orderReference: '',
    clientEmail: '',
    earlierVersions: [],
  };
  if (report.frozen || report.status === 'draft') return report;

  const people = [...report.technicianIds, ...report.timeEntries.map((entry) => entry.technicianId)];
  const labels = {
    technicians: setup.technicians.filter(({ id }) => people.includes(id)),
    slots: setup.slots.filter(({ id }) =>
      report.checks.some((check) => check.checked && check.slotId === id),
    ),
  };
  if (!report.signedAt) return { ...report, sharedLabels: labels };

  const signedAt = new Date(report.signedAt);
  const frozen = {
    ...labels,
    company: setup.companies.find(({ id }) => id === report.companyId),
    template: { ...setup.template, layout: undefined },
    signedDay: dayOf(signedAt),
    signedClock: clockOf(signedAt),
  };
  return { ...report, frozen };
}
