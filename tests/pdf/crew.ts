import { randomUUID } from 'node:crypto';

import { materials, sampleSetup } from './samples';

const CREW = [
  ['Hans-Ueli Schwarzenbach', 'Bauleitender Monteur'],
  ['Anna Meier-Hofstetter', 'Servicemonteurin'],
  ['Александар Петровић', 'Monteur'],
  ['Şahin Kovačević', 'Hilfsmonteur'],
  ['Giulia D’Angelo', 'Spenglerin'],
  ['Luca Meier', 'Lernender'],
];

export const LONG_WORDS = [
  'Schwarzenbach',
  'Gemeindeverwaltung',
  'Meier-Hofstetter',
  'Петровић',
  'Verpackungseinheiten',
];

export const shift = (technician, start, end, rate = 100) => ({
  id: randomUUID(),
  technicianId: technician.id,
  start,
  end,
  breakMin: 0,
  rate,
});

/** A crew of six at three rates, with five materials, five ticks from four sections and a short note. */
export function crewJob(language = 'en') {
  const setup = sampleSetup(language);
  setup.technicians = CREW.map(([name, label]) => ({ id: randomUUID(), name, label, active: true }));
  setup.template.headerText = 'Sanitär · Heizung · Pikett';
  const job = {
    clientName: 'Gemeindeverwaltung Oberdiessbach',
    orderReference: 'A-2027-118',
    technicianIds: setup.technicians.map(({ id }) => id),
    timeEntries: setup.technicians.map((person, index) =>
      shift(person, '07:00', '12:00', [100, 150, 200][index % 3]),
    ),
    materials: materials(5).map((line) => ({ ...line, unit: 'Verpackungseinheiten' })),
    checks: [0, 3, 5, 10, 14].map((index) => ({ slotId: setup.slots[index].id, checked: true })),
    notes: 'Cistern leaking.\nReplaced the filling valve.',
  };
  return { setup, job };
}
