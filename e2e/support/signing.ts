import { randomUUID } from 'node:crypto';

import { allTicked, draft, signed } from '../../tests/pdf/samples';
import { backupOf, control, tap, until } from './app';
import { startRestored, TYPED } from './tourSteps';

const MATERIALS = [
  ['Kupferrohr 15 mm', 1.5, 'm'],
  ['Füllventil', 1, 'Stk.'],
  ['Dichtung', 4, 'Stk.'],
  ['Kleinmaterial', 1, 'pauschal'],
];

/** A draft of 8:59 at two rates with ticks, a note and four materials, at a site where two people have signed before. */
function returningJob(language, { company, client, site }) {
  const setup = JSON.parse(backupOf(0, undefined, language));
  setup.companies[0].name = company;
  const place = { clientName: client, siteAddress: site };
  const technicianId = setup.technicians[0].id;
  const entry = (start, end, breakMin, rate) => ({
    id: randomUUID(),
    technicianId,
    start,
    end,
    breakMin,
    rate,
  });
  const reports = [
    signed(setup, { ...place, number: 140, date: '2027-01-04' }, TYPED.person),
    signed(setup, { ...place, number: 141, date: '2027-01-05' }, TYPED.signer),
    draft(setup, {
      ...place,
      number: 142,
      clientEmail: 'r&d@keller.example',
      timeEntries: [entry('07:00', '12:00', 30, 100), entry('13:00', '17:29', 0, 150)],
      materials: MATERIALS.map(([name, qty, unit]) => ({ id: randomUUID(), name, qty, unit })),
      checks: allTicked(setup).filter((_, index) => [0, 3, 5].includes(index)),
      notes: 'Spülkasten undicht. Füllventil ersetzt und Zuleitung erneuert.',
    }),
  ];
  return JSON.stringify({ ...setup, reports });
}

/** From a first launch to that draft's editor, on free. */
export async function openReturningJob(page, language, names = TYPED) {
  await startRestored(page, language, returningJob(language, names));
  await control(page, 'report-row').first().click();
}

export async function openSigning(page, language, names = TYPED) {
  await openReturningJob(page, language, names);
  await tap(page, 'sign');
  await until(page, 'signer-suggestion');
}
