import { shareAsync } from 'expo-sharing';
import sumBy from 'lodash/sumBy';

import { LANGUAGES } from '@/constants/languages';
import { loadMonth } from '@/stores/month';
import { switchLanguage } from '@/stores/settings';
import { useUpgrade } from '@/stores/upgrade';
import { shareMonthWorkbook } from '@/stores/workbook';

import { disk } from '../mocks/fileSystem';
import { writeReports } from '../stores/phone';
import { NOW, restoreSampleMonth } from './billingPhone';
import { readWorkbook } from './readWorkbook';
import { MANAGER, MONTH } from './sampleMonth';

const sharedName = () => decodeURIComponent(shareAsync.mock.lastCall[0].split('/').at(-1));

async function shared(narrowed = {}) {
  await shareMonthWorkbook({ month: MONTH, ...narrowed });
  return readWorkbook(disk.get(shareAsync.mock.lastCall[0]));
}

let sample;
beforeEach(async () => {
  jest.useFakeTimers({
    now: NOW,
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  sample = await restoreSampleMonth();
});

test('text stays text, hours are numbers and dates are dates', async () => {
  const { rows } = (await shared()).Hours;
  expect(rows.find((row) => row['No.'] === '0042')).toMatchObject({
    Date: new Date('2027-01-10T00:00:00Z'),
    Client: 'Zünd; Söhne',
    Function: 'Monteur',
    Rate: 1,
    Minutes: 105,
    'Hours (decimal)': 1.75,
    'Billed on': new Date('2027-01-21T00:00:00Z'),
  });
  expect(rows.find((row) => row['No.'] === '0008')).toMatchObject({
    Client: '=1+1',
    Site: { richText: [{ text: '#N/A' }] },
  });
  expect(shareAsync.mock.lastCall[1].mimeType).toMatch(/spreadsheetml\.sheet$/);
});

test("a row an entry adds up to the month's totals, under one spelling a client", async () => {
  const { Hours, Material, Absences } = await shared();
  const { totals } = await loadMonth({ month: MONTH });
  expect(Hours.rows).toHaveLength(10);
  expect(sumBy(Hours.rows, 'Minutes')).toBe(totals.minutes);
  expect(Math.round(sumBy(Hours.rows, 'Hours (decimal)') * 100)).toBe(totals.raw);
  expect(Math.round((sumBy(Hours.rows, 'Weighted minutes') * 100) / 60)).toBe(totals.weighted);
  for (const row of Hours.rows) expect(Math.round((row.End - row.Start) / 60_000)).toBe(row.Minutes);
  expect(Hours.rows.filter((row) => row.Client === MANAGER)).toHaveLength(7);
  expect(Material.rows.map((row) => row.Quantity)).toEqual([1, 0.1, 4, 0.2, 1, 2, 1]);
  expect(Absences.rows).toMatchObject([
    { Date: new Date('2027-01-15T00:00:00Z'), Technician: 'Mia Frei', Absence: 'Holiday', Days: 1 },
    { Date: new Date('2027-01-18T00:00:00Z') },
  ]);
});

test('it holds the month as narrowed, and its name says to what', async () => {
  const { companies, technicians } = sample.setup;
  const { Hours } = await shared({ companyId: companies[0].id, technicianId: technicians[1].id });
  expect(Hours.rows.map((row) => [row['No.'], row.Technician])).toEqual([
    ['0002', 'Mia Frei'],
    ['0004', 'Mia Frei'],
  ]);
  expect(Hours.notice).toBeUndefined();
  expect(sharedName()).toBe('Monthly-report_2027-01_Muster-Sanitär_Mia-Frei.xlsx');
});

test('on free it leaves out hidden reports, and says what is missing', async () => {
  await writeReports(3);
  const { Hours, Material } = await shared();
  expect(Hours.notice).toBe(
    'Incomplete: 2 hidden reports are left out. 1 unfinished time entry is left out.',
  );
  expect(Material.notice).toMatch(/2 hidden reports.*1 unfinished material line/);
  expect([...Hours.rows, ...Material.rows].filter((row) => row['No.'] < '0003')).toEqual([]);
  expect(sharedName()).toBe('Monthly-report_2027-01_Incomplete.xlsx');
});

test('on free another month opens Upgrade instead', async () => {
  await shareMonthWorkbook({ month: '2026-12' });
  expect(useUpgrade.getState().prompt.limit).toBe('otherMonths');
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each(LANGUAGES)('in %s it has three sheets, and no two columns share a head', async (language) => {
  await switchLanguage(language);
  expect(Object.values(await shared()).map(({ rows }) => Object.keys(rows[0]).length)).toEqual([19, 12, 7]);
});
