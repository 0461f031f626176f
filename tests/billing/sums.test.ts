import fc from 'fast-check';
import sum from 'lodash/sum';

import { groupBySite, summariseClients } from '@/domain/clients';
import { sumMaterials } from '@/domain/clientSums';

import { materialLine, MANAGER, sampleMonth } from './sampleMonth';

const summed = (...materials) =>
  sumMaterials([{ materials }], 'en').map(({ name, quantity, unit }) => `${quantity} ${unit} ${name}`);

test('a client is one whatever the case and spacing, but apart for each company', () => {
  const clients = summariseClients(sampleMonth().reports);
  expect(
    clients.map(({ name, reports, totals, unbilled }) => [name, reports.length, totals.minutes, unbilled]),
  ).toEqual([
    [MANAGER, 5, 944, 4],
    [MANAGER, 1, 180, 1],
    ['Zünd; Söhne', 1, 105, 0],
    ['=1+1', 1, 20, 1],
  ]);
});

test('accents part two clients, and no name is special', () => {
  const [report] = sampleMonth().reports;
  const names = ['Müller', 'Muller', '__proto__', 'constructor'];
  const clients = summariseClients(names.map((clientName) => ({ ...report, clientName })));
  expect(clients.map(({ name }) => name).sort()).toEqual(names.sort());
});

test('a site is one on one line or two, and reports without a site come last', () => {
  const { reports } = sampleMonth();
  expect(
    groupBySite([reports[8], ...reports.slice(0, 5)]).map(({ name, items }) => [name, items.length]),
  ).toEqual([
    ['Ahornweg 1, 8004 Zürich', 2],
    ['Lindenweg 12, 8004 Zürich', 3],
    ['', 1],
  ]);
});

test('materials are summed by name and unit, however they were spelt, without unfinished lines', () => {
  const lines = sampleMonth()
    .reports.slice(1, 5)
    .flatMap((report) => report.materials);
  expect(summed(...lines)).toEqual(['1 pack Dichtung', '6 pc Dichtung', '0.3 m Kupferrohr 15 mm']);
});

test('a space between digits tells two materials apart', () => {
  expect(summed(materialLine('Rohr 1 1/2"', 1, 'm'), materialLine('Rohr 11/2"', '2,5', 'm'))).toEqual([
    '1 m Rohr 1 1/2"',
    '2.5 m Rohr 11/2"',
  ]);
});

test('a sum of quantities is exact to the thousandth', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 1, max: 9_999_999 }), { minLength: 1, maxLength: 50 }),
    (thousandths) => {
      const exact = String(sum(thousandths))
        .padStart(4, '0')
        .replace(/\d{3}$/, '.$&')
        .replace(/\.?0{0,3}$/, '');
      expect(summed(...thousandths.map((part) => materialLine('Rohr', part / 1000, 'm')))).toEqual([
        `${exact} m Rohr`,
      ]);
    },
  );
  fc.assert(property, { seed: 7 });
});
