import { randomUUID } from 'node:crypto';

import { withoutSignature } from '@/domain/signing';

import { allTicked, draft, sampleSetup, signed } from '../../tests/pdf/samples';
import { backupJson } from '../../tests/support/backupJson';
import { control, until } from './app';

export const CLIENTS = {
  callOut: 'Verwaltung Beispiel AG',
  crew: 'Überbauung Seeblick',
  revised: 'Bäckerei Zünd',
  day: 'Garage Favre',
};

const withId = (record) => ({ id: randomUUID(), ...record });
const entry = ({ id }, start, end, breakMin = 0, rate = 100) =>
  withId({ technicianId: id, start, end, breakMin, rate });
const pipework = () =>
  [
    { name: 'Kupferrohr 15 mm', qty: 1.5, unit: 'm' },
    { name: 'Füllventil', qty: 1, unit: '' },
    { name: 'Dichtmasse', qty: 2, unit: 'kg' },
  ].map(withId);

/** Two companies and six people, with one open report for each of CLIENTS and earlier ones to suggest from. */
export function busyFirmBackup(language, hidden = []) {
  const setup = sampleSetup(language);
  const others = ['Anna Muster', 'Beat Huber', 'Carla Rossi', 'Dario Keller', 'Eva Zünd'];
  setup.technicians.push(...others.map((name) => withId({ name, active: true })));
  setup.companies.push({ ...setup.companies[0], id: randomUUID(), name: 'Muster Heizung GmbH' });
  setup.template.layout = { order: ['time', 'materials', 'tasks', 'notes'], hidden };
  const [luca] = setup.technicians;
  const job = () => ({
    siteAddress: 'Lindenweg 12, 8004 Zürich',
    notes: 'Spülkasten undicht. Füllventil ersetzt.',
    materials: pipework(),
    checks: allTicked(setup).slice(0, 1),
  });
  const earlier = ['Lindenweg 12, 8004 Zürich', 'Ahornweg 1, 8004 Zürich'].map((siteAddress) =>
    signed(setup, {
      date: '2027-01-12',
      clientName: CLIENTS.callOut,
      siteAddress,
      notes: 'Boiler entkalkt.',
      timeEntries: [entry(luca, '13:00', '17:00')],
      materials: [withId({ name: 'Entkalker', qty: 1, unit: 'l' })],
      checks: allTicked(setup).slice(1, 2),
    }),
  );
  const reports = [
    ...earlier,
    withoutSignature(signed(setup, { ...job(), date: '2027-01-20', clientName: CLIENTS.revised })),
    draft(setup, {
      type: 'day',
      date: '2027-01-21',
      clientName: CLIENTS.day,
      siteAddress: '',
      materials: [],
    }),
    draft(setup, {
      ...job(),
      date: '2027-01-22',
      clientName: CLIENTS.crew,
      technicianIds: setup.technicians.map(({ id }) => id),
      timeEntries: setup.technicians.map((person) => entry(person, '07:00', '16:30', 60)),
    }),
    draft(setup, {
      ...job(),
      clientName: CLIENTS.callOut,
      timeEntries: [entry(luca, '07:00', '10:30', 30), entry(luca, '18:00', '19:30', 0, 150)],
    }),
  ].map((report, index) => ({ ...report, number: index + 137 }));
  return backupJson({ setup, reports, exportedAt: new Date().toISOString() });
}

/** From Home to the client's latest report. */
export async function openReportOf(page, client) {
  await control(page, 'report-row').filter({ hasText: client }).first().click();
  await until(page, 'report-body');
}
