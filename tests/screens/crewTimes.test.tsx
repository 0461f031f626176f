import { fireEvent } from '@testing-library/react-native';

import { currentSetup } from '@/stores/session';

import { currentReport } from '../stores/phone';
import { addTime, newCrewReport, phoneAt, values } from './rowSteps';
import { allById, byId, tap, type, wait } from './user';

/** Anna's, Luca's and Beat's. */
const hours = () =>
  currentSetup().technicians.map(({ id }) =>
    currentReport()
      .timeEntries.filter(({ technicianId }) => technicianId === id)
      .map(({ start, end, breakMin }) => `${start}-${end}${breakMin ? `/${breakMin}` : ''}`)
      .join(' '),
  );

beforeEach(async () => {
  await phoneAt('2027-01-26T19:00:00');
  await newCrewReport();
  await addTime('7', '12');
});

test('those without hours are named until they have some', async () => {
  expect(byId('crew-hint')).toHaveTextContent(/No hours yet for Luca, Beat/);
  await tap(allById('time-technician')[1]);
  expect(byId('crew-hint')).toHaveTextContent(/Anna Muster, Beat/);
  await tap('same-times');
  expect(allById('crew-hint')).toHaveLength(0);
});

test('the same times go to the others block after block, and can be taken back', async () => {
  await tap('same-times');
  expect(allById('same-times')).toHaveLength(0);
  await addTime('13', '15');
  await addTime('16', '17');
  await tap('same-times');
  expect(hours()).toEqual(Array(3).fill('07:00-12:00 13:00-15:00 16:00-17:00'));
  await tap('undo');
  expect(hours().slice(1)).toEqual(['07:00-12:00', '07:00-12:00']);
});

test('filling in a latecomer gives no afternoon to someone who left at noon', async () => {
  await addTime('13', '17');
  await addTime('7', '11');
  await tap(allById('time-technician')[1]);
  await tap(allById('time-row')[0], 'same-times');
  expect(hours()).toEqual(['07:00-12:00 13:00-17:00', '07:00-11:00', '07:00-12:00 13:00-17:00']);
});

test('a changed time goes to those who shared it, and only on request', async () => {
  await tap('same-times');
  await tap(allById('time-row')[1]);
  await type('time-end', '10');
  expect(byId('change-for-crew')).toHaveTextContent(/other 2/);

  await tap(allById('time-row')[0]);
  expect(allById('change-for-crew')).toHaveLength(0);
  for (const text of ['1', '10', '103', '1030']) fireEvent.changeText(byId('time-end'), text);
  fireEvent(byId('time-end'), 'blur');
  await type('time-break', '15');
  expect(byId('change-for-crew')).toHaveTextContent(/Luca/);
  await tap('change-for-crew');
  expect(hours()).toEqual(['07:00-10:30/15', '07:00-10:30/15', '07:00-10:00']);
  expect(allById('change-for-crew')).toHaveLength(0);

  await type('time-break', '0');
  await tap('change-for-crew');
  expect(hours()).toEqual(['07:00-10:30', '07:00-10:30', '07:00-10:00']);
});

test('a new row that is handed to another person starts where their last one ended', async () => {
  await tap('add-time');
  expect(values('time-start')).toEqual(['12:00']);
  await tap(allById('time-technician')[1]);
  expect(values('time-start')).toEqual(['']);
});

test('one Stop on Home ends the whole crew’s running rows', async () => {
  await addTime('13');
  await tap('same-times', 'back');
  await wait(500);
  expect(byId('running-job')).toHaveTextContent(/Running since 13:00Anna Muster, Luca, Beat/);
  await tap('running-stop', 'report-row');
  expect(hours()).toEqual(Array(3).fill('07:00-12:00 13:00-19:00'));
});
