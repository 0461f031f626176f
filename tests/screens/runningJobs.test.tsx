import { screen } from '@testing-library/react-native';

import { setBilled } from '@/stores/billed';
import { editReport, loadReport } from '@/stores/draft';
import { repository } from '@/stores/session';

import { writeReport, writeReports } from '../stores/phone';
import { generator } from '../support/generate';
import { goPro, newReport, phoneAt, putAway, values } from './rowSteps';
import { allById, byId, launch, tap, wait } from './user';

/** Resolves to a function that reads the stored ends. */
async function storeJob(date, ...rows) {
  const ids = generator(1);
  const { id, timeEntries } = await writeReport({ date });
  const open = { ...timeEntries[0], end: '', breakMin: 0 };
  editReport(id, () => ({ timeEntries: rows.map((row) => ({ ...open, id: ids.id(), ...row })) }));
  await putAway();
  return async () => (await loadReport(id)).timeEntries.map(({ end }) => end);
}

beforeEach(() => phoneAt('2027-02-01T09:00:00'));

test.each([
  ['today', '2027-02-01', [{ start: '07:17' }], /Running since 07:17$/],
  ['last night', '2027-01-31', [{ start: '22:00' }], /since 22:00 \(yesterday\)/],
  [
    'the rest of last night',
    '2027-01-31',
    [{ start: '20:00', end: '02:00' }, { start: '02:00' }],
    /since 02:00$/,
  ],
])('a job of %s shows on Home, is stopped there, and goes on after Undo', async (_, date, rows, text) => {
  const ends = await storeJob(date, ...rows);
  await launch();
  expect(byId('running-job')).toHaveTextContent(text);
  await tap('running-stop');
  expect((await ends()).at(-1)).toBe('09:00');
  expect(allById('running-job')).toHaveLength(0);
  await tap('undo');
  expect(byId('running-job')).toHaveTextContent(text);
});

test.each([
  ['is more than a day old', '2027-01-31', [{ start: '08:00' }]],
  ['was followed by another', '2027-02-01', [{ start: '06:00' }, { start: '07:00', end: '08:00' }]],
  ['has an unreadable start', '2027-02-01', [{ start: '7.5' }]],
  ['is tomorrow’s', '2027-02-02', [{ start: '07:00' }]],
])('a row that %s is not running', async (_, date, rows) => {
  await storeJob(date, ...rows);
  await launch();
  expect([allById('report-row').length, allById('running-stop').length]).toEqual([1, 0]);
});

test('a start that is still to come runs once its time is there', async () => {
  await storeJob('2027-02-01', { start: '09:02' });
  await launch();
  expect(allById('running-stop')).toHaveLength(0);
  await wait(135_000);
  expect(allById('running-stop')).toHaveLength(1);
});

test('Stop in the minute of the start records that minute', async () => {
  await newReport();
  await tap('add-time', 'now-start', 'back');
  await wait(500);
  await tap('running-stop', 'report-row');
  expect(byId('time-row')).toHaveTextContent(/09:00 – 09:010:01/);
});

test('Stop with a break longer than the job keeps the end and opens the row', async () => {
  await storeJob('2027-02-01', { start: '08:45', breakMin: 30 });
  await launch();
  await tap('running-stop');
  await wait();
  expect(values('time-end')).toEqual(['09:00']);
  expect(byId('time-error')).toHaveTextContent(/break must be shorter/);
});

test.each([
  ['dialog-confirm', '09:00', 0],
  ['dialog-alternative', '', 1],
  ['dialog-cancel', '', 0],
])('Stop after more than 12 hours asks first: %s', async (answer, end, openRows) => {
  const ends = await storeJob('2027-01-31', { start: '13:00' });
  await launch();
  await tap('running-stop', answer);
  await wait();
  expect(await ends()).toEqual([end]);
  expect(allById('time-end')).toHaveLength(openRows);
});

test('a job in a report that free hides shows only on Pro', async () => {
  await storeJob('2027-02-01', { start: '07:00' });
  jest.advanceTimersByTime(1000);
  await writeReports(10);
  await launch();
  expect(allById('running-stop')).toHaveLength(0);
  goPro();
  await wait();
  expect(allById('running-stop')).toHaveLength(1);
});

test('a billed report that is not to be changed keeps running, and nothing says otherwise', async () => {
  const ends = await storeJob('2027-02-01', { start: '07:00' });
  const [{ id }] = await repository().reports.lastCreated(1);
  await setBilled([id], true);
  await launch();
  await tap('running-stop', 'dialog-cancel');
  expect(await ends()).toEqual(['']);
  expect(screen.queryByText(/Stopped/)).toBeNull();
});
