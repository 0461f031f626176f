import { randomUUID } from 'node:crypto';

import { draft, sampleSetup, signed } from '../pdf/samples';

export const MONTH = '2027-01';
export const MANAGER = 'Verwaltung Beispiel AG';

export const materialLine = (name, qty, unit) => ({ id: randomUUID(), name, qty, unit });

/**
 * January 2027 of two companies with a fitter and an apprentice. Reports 1 to 5 are the manager's with the first
 * company: 1 to 3 signed, 1 billed, 3 in French, 4 unsigned, 5 with unfinished rows. Report 6 is the second company's.
 */
export function sampleMonth(language = 'en') {
  const setup = sampleSetup(language);
  const [first] = setup.companies;
  const second = { ...first, id: randomUUID(), name: 'Zweite Hauswartung GmbH' };
  const luca = Object.assign(setup.technicians[0], { label: 'Monteur' });
  const mia = { id: randomUUID(), name: 'Mia Frei', label: 'Lernende', active: true };
  setup.companies.push(second);
  setup.technicians.push(mia);

  const time = (person, start, end, rate = 100) => ({
    id: randomUUID(),
    technicianId: person.id,
    start,
    end,
    breakMin: 0,
    rate,
  });
  const lindenweg = { clientName: MANAGER, siteAddress: 'Lindenweg 12\n8004 Zürich' };
  const ahornweg = { clientName: MANAGER, siteAddress: 'Ahornweg 1, 8004 Zürich' };
  const plans = [
    [
      signed,
      { ...lindenweg, billedAt: '2027-01-10T08:00:00.000Z' },
      [time(luca, '07:00', '09:00')],
      [materialLine('Füllventil', 1, 'Stk.')],
    ],
    [
      signed,
      { ...lindenweg, orderReference: 'A-2027-118' },
      [time(luca, '07:00', '11:30'), time(mia, '07:00', '11:30')],
      [materialLine('Kupferrohr 15 mm', 0.1, 'm'), materialLine('Dichtung', 4, 'Stk.')],
    ],
    [
      signed,
      { ...ahornweg, language: 'fr' },
      [time(luca, '22:00', '00:29', 150)],
      [materialLine('kupferrohr  15mm', 0.2, 'M'), materialLine('Dichtung', 1, 'Pack')],
    ],
    [
      draft,
      { clientName: ' verwaltung  beispiel ag', siteAddress: 'lindenweg 12, 8004 zürich' },
      [time(mia, '13:00', '14:15')],
      [materialLine('Dichtung', 2, 'pce')],
    ],
    [
      draft,
      ahornweg,
      [time(luca, '08:00', '09:00'), time(luca, '13:00', '')],
      [materialLine('Silikon', '1,2,3', 'l')],
    ],
    [signed, { ...lindenweg, companyId: second.id, notes: 'Treppenhaus' }, [time(mia, '08:00', '11:00')], []],
    [
      signed,
      { clientName: 'Zünd; Söhne', billedAt: '2027-01-20T23:30:00.000Z', number: 42 },
      [time(luca, '08:00', '09:45')],
      [materialLine('Siphon', 1, 'Stk.')],
    ],
    [draft, { clientName: '=1+1', siteAddress: '#N/A' }, [time(luca, '10:00', '10:20', 200)], []],
    [draft, { type: 'day', clientName: '', siteAddress: '' }, [time(luca, '07:00', '15:00')], []],
  ];
  const reports = plans.map(([make, details, timeEntries, materials], index) =>
    make(setup, {
      number: index + 1,
      date: `${MONTH}-${String(index + 4).padStart(2, '0')}`,
      createdAt: new Date(Date.UTC(2027, 0, index + 4)).toISOString(),
      technicianIds: [...new Set(timeEntries.map(({ technicianId }) => technicianId))],
      timeEntries,
      materials,
      ...details,
    }),
  );
  const absences = [
    {
      id: randomUUID(),
      technicianId: mia.id,
      kind: 'holiday',
      from: '2027-01-15',
      to: '2027-01-18',
      halfDays: false,
    },
  ];
  return { setup, reports, absences };
}
