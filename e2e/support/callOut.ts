import { backupJson } from '../../tests/support/backupJson';
import { generator } from '../../tests/support/generate';

const NAMES = ['Anna Muster', 'Luca Bianchi', 'Maria Beispiel-Muster', 'Beat Zünd', 'Noé Favre', 'Ana Kovač'];
const MATERIALS = ['Kupferrohr 15 mm', 'Füllventil', 'Dichtung'];
const BLOCKS = [
  { start: '07:00', end: '10:30', breakMin: 30, rate: 100 },
  { start: '18:00', end: '19:30', breakMin: 0, rate: 150 },
];

/** A draft of 25 January 2027, and an older report that has times and materials to suggest. */
export function backupWithCallOut({ language = 'de', people = 1, blocks = 2, materials = 3 } = {}) {
  const data = generator(14);
  const setup = data.setup();
  const technicians = NAMES.slice(0, people).map((name) => ({ id: data.id(), name, active: true }));
  const own = { ...setup, technicians, companies: setup.companies.slice(0, 1) };
  const reports = [
    data.report(own, { number: 1, date: '2027-01-20' }),
    data.report(own, {
      number: 2,
      date: '2027-01-25',
      clientName: 'Verwaltung Beispiel AG',
      technicianIds: technicians.map(({ id }) => id),
      timeEntries: BLOCKS.slice(0, blocks).flatMap((block) =>
        technicians.map(({ id }) => ({ ...block, id: data.id(), technicianId: id })),
      ),
      materials: Array.from({ length: materials }, (_, index) => ({
        id: data.id(),
        name: MATERIALS[index % MATERIALS.length],
        qty: index + 1.5,
        unit: 'm',
      })),
    }),
  ];
  return backupJson({ setup: own, settings: { ...setup.settings, language }, reports });
}
