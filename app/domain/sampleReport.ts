import type { Translate } from '@/locales';

import { blankReport } from './report';
import type { Setup, UnsignedReport } from './schemas';
import { activeTechnicians, layoutInEffect } from './setup';
import { groupBySection, usableSlots, withTicks } from './slots';

const ID = 'sample';

/** One from each section, so that every heading prints, and those that the user has renamed or moved. */
const sampleTicks = ({ slots, template }: Setup, pro: boolean) =>
  groupBySection(usableSlots(slots, pro), layoutInEffect(template, pro)).flatMap((group) =>
    group.slots
      .filter((slot, index) => index === 0 || !slot.defaultKey || slot.section !== group.section)
      .map(({ id }) => id),
  );

/** A call-out that fills every block, to show the template. It is never stored, and so has no number. */
export function sampleReport(setup: Setup, pro: boolean, date: string, t: Translate): UnsignedReport {
  const technicianIds = activeTechnicians(setup)
    .slice(0, 1)
    .map(({ id }) => id);
  const [company] = setup.companies;
  return {
    ...blankReport({ id: ID, companyId: company?.id ?? ID, type: 'site', date, technicianIds }, new Date()),
    numberPrefix: company?.numberPrefix,
    clientName: t('sample.client'),
    siteAddress: t('sample.site'),
    notes: t('sample.notes'),
    timeEntries: [
      { id: ID, technicianId: technicianIds[0] ?? ID, start: '07:30', end: '12:00', breakMin: 15, rate: 100 },
    ],
    materials: [{ id: ID, name: t('sample.material'), qty: 2.5, unit: 'm' }],
    checks: withTicks([], sampleTicks(setup, pro), true),
  };
}
