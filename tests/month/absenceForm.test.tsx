import { screen } from '@testing-library/react-native';

import { loadCollection } from '@/stores/collections';

import storage from '../mocks/asyncStorage';
import { allById, byId, doubleTap, previewHtml, relaunch, tap } from '../screens/user';
import { exportedFile, importFile, setUpPhone } from '../stores/phone';
import { firm } from './samples';
import { dayCell, onDay, openMonthly, pickDay } from './steps';

const stored = () => loadCollection('absences');
const undo = () => tap(screen.getByText('Undo'));

async function enter(kind, from, to?) {
  await tap('add-absence', `absence-${kind}`);
  await pickDay('absence-from', from);
  if (to) await pickDay('absence-to', to);
}

test('a range is saved once, prints on its own and travels in a backup', async () => {
  await openMonthly(firm(), { pro: false });
  await enter('holiday', '2027-01-08', '2027-01-12');
  expect(byId('absence-count')).toHaveTextContent(/Counts 3 days/);
  await doubleTap('save');
  expect(allById('month-absence')).toHaveLength(3);
  expect(byId('month-total-raw')).toHaveTextContent('0 h');
  await tap('month-export');
  expect(previewHtml()).toContain('3 days');

  screen.unmount();
  jest.useRealTimers();
  const file = await exportedFile();
  await setUpPhone();
  await importFile(file);
  expect(await stored()).toMatchObject([{ kind: 'holiday', from: '2027-01-08', to: '2027-01-12' }]);
});

test('the last day follows the first, and half a day says what it replaces', async () => {
  const own = firm();
  own.away('holiday', '2027-01-11', '2027-01-15');
  await openMonthly(own);
  await enter('sickness', '2027-01-13');
  await tap('absence-half');
  expect(byId('absence-replaces')).toHaveTextContent(/Replaces 0.5 days/);
  await tap('save');
  expect(dayCell(13)).toHaveTextContent(/Sickness, half a day.*Holiday, half a day/);
  expect(allById('month-absence-total')[0]).toHaveTextContent('Holiday4.5 days');
});

test('a change and a removal can be undone, without taking a day from a later absence', async () => {
  const own = firm();
  own.away('holiday', '2027-01-11', '2027-01-15');
  own.away('sickness', '2027-01-13');
  await openMonthly(own);
  await tap(onDay(11, 'month-absence'), 'absence-training', 'save');
  expect(dayCell(15)).toHaveTextContent(/School or training/);
  await undo();
  await tap(onDay(11, 'month-absence'), 'delete-absence');
  expect(allById('month-absence')).toHaveLength(1);
  await undo();
  expect(await stored()).toEqual(own.absences);
});

test('swapped dates and a failed save keep the form open, and leaving asks first', async () => {
  await openMonthly(firm());
  await enter('holiday', '2027-01-12', '2027-01-08');
  await tap('save');
  expect(byId('toast')).toHaveTextContent(/last day is before the first/);
  await pickDay('absence-to', '2027-01-13');
  storage.multiSet.mockRejectedValueOnce(new Error('Disk full'));
  await tap('save');
  expect(byId('toast')).toHaveTextContent(/could not be saved/);
  expect(await stored()).toEqual([]);
  await tap('back', 'dialog-cancel', 'save');
  expect(allById('month-absence')).toHaveLength(2);
});

test('with several people one must be chosen, or all who do not have the day off yet', async () => {
  const own = firm({ people: ['Anna', 'Beat', 'Carla'] });
  own.away('publicHoliday', '2027-01-06', '2027-01-06', { person: 1 });
  await openMonthly(own);
  await enter('holiday', '2027-01-06');
  await tap('save');
  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  await tap('absence-person', 'absence-everyone', 'save');
  expect(dayCell(6)).toHaveTextContent(/HolidayAnna.*Public holidayBeatHolidayCarla/);
  expect(await stored()).toHaveLength(3);
  await undo();
  expect(await stored()).toEqual(own.absences);
});

test('on free, days in a locked month are kept and show when that month comes', async () => {
  await openMonthly(firm(), { pro: false });
  await enter('holiday', '2027-01-28', '2027-02-03');
  expect(byId('absence-locked')).toBeOnTheScreen();
  await tap('save');
  expect(byId('month-absence-total')).toHaveTextContent('Holiday2 days');
  jest.setSystemTime(new Date(2027, 1, 1, 9));
  await relaunch();
  await tap('tab-monthly');
  expect(byId('month-absence-total')).toHaveTextContent('Holiday3 days');
});

test('Undo does not follow into the form of the next absence', async () => {
  await openMonthly(firm());
  await tap('add-absence', 'save');
  expect(byId('undo')).toBeOnTheScreen();
  await tap('add-absence');
  expect(allById('undo')).toHaveLength(0);
});
