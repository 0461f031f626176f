import { act, fireEvent, screen } from '@testing-library/react-native';

import { closeDrafts, deleteReport } from '@/stores/draft';
import { repository } from '@/stores/session';

import { setUpPhone, writeReport } from '../stores/phone';
import { allById, byId, doubleTap, launch, tap, type, wait } from './user';

let earlier;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-26T18:00:00') });
  await setUpPhone();
  earlier = await writeReport({ clientName: 'Meier' });
  await writeReport({ clientName: 'Frei' });
  closeDrafts();
  await launch();
});

/** No timer runs, so nothing that the form itself loads has arrived. */
const tapToFirstPicture = (id) => act(async () => fireEvent.press(allById(id)[0]));

test('a new report has its chips in the first picture, so that no field moves under the finger', async () => {
  await tapToFirstPicture('new-report');
  expect(allById('client-suggestion')).toHaveLength(2);
  expect(allById('span-suggestion')).toHaveLength(1);
});

test('a stored report has its overlap hint in the first picture, and never one that is out of date', async () => {
  await tapToFirstPicture('report-row');
  expect(byId('time-hint')).toHaveTextContent(/0001/);
  await tap('back');
  await act(() => deleteReport(earlier.id));
  await tapToFirstPicture('report-row');
  expect(byId('client-name')).toHaveDisplayValue('Frei');
  expect(allById('time-hint')).toEqual([]);
});

test.each([
  ['Home', () => fireEvent(allById('report-row')[0], 'longPress')],
  ['the report', () => tap(allById('report-row')[0], 'report-menu')],
])('a copy made from %s has its overlap hint in the first picture', async (_, openMenu) => {
  await openMenu();
  await wait();
  await tapToFirstPicture('repeat-report');
  expect(byId('time-hint')).toHaveTextContent(/000[12]/);
  await wait();
  expect(repository().reports.count).toBe(3);
});

describe('where the other reports are slow to read', () => {
  beforeEach(() => {
    const { reports } = repository();
    const read = reports.inMonth.bind(reports);
    jest.spyOn(reports, 'inMonth').mockImplementation(async (month) => {
      await new Promise((resolve) => setTimeout(resolve, 3000));
      return read(month);
    });
  });

  test('the form opens without them, and the hint follows', async () => {
    await tap(allById('report-row')[0]);
    await wait();
    expect(byId('client-name')).toHaveDisplayValue('Frei');
    expect(allById('time-hint')).toEqual([]);
    await wait(3000);
    expect(byId('time-hint')).toHaveTextContent(/0001/);
  });

  test('leaving while a copy is on its way keeps the copy and stays on Home', async () => {
    await tap(allById('report-row')[0], 'report-menu');
    await tapToFirstPicture('repeat-report');
    await tap('back');
    await wait(3000);
    expect(allById('client-name')).toEqual([]);
    expect(allById('report-row')).toHaveLength(3);
  });

  test('a copy on its way does not replace the report that is being signed', async () => {
    await tap(allById('report-row')[0], 'report-menu');
    await tapToFirstPicture('repeat-report');
    await tapToFirstPicture('sign');
    await wait(3000);
    await tap('back');
    expect(screen.getByRole('heading', { name: /0002/ })).toBeOnTheScreen();
  });

  test('a double tap on New report still starts one report', async () => {
    await doubleTap('new-report');
    await wait();
    await type('client-name', 'Ott');
    await tap('back');
    expect(byId('new-report')).toBeOnTheScreen();
    expect(repository().reports.count).toBe(3);
  });
});

test('a report opens although the other reports cannot be read', async () => {
  for (const read of ['inMonth', 'lastCreated'])
    jest.spyOn(repository().reports, read).mockRejectedValue(new Error('The read failed'));
  await tap(allById('report-row')[0]);
  expect(byId('client-name')).toHaveDisplayValue('Frei');
});
