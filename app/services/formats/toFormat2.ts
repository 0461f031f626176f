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

/** What a shared or signed report did not record is fixed as it stands now, so that it stops changing. */
export function reportToFormat2(record: unknown, setup: Setup) {
  const report = {
    ...format1.reportSchema.parse(record),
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
