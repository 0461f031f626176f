import { act, screen } from '@testing-library/react-native';

import { isDoubtfulEmail } from '@/domain/mail';

import { changePerson } from '../stores/editorSteps';
import { currentReport, share, sign, writeReport, writeReports } from '../stores/phone';
import { addTime, goPro, newCrewReport, newReport, phoneAt, putAway, tapText, values } from './rowSteps';
import { allById, byId, launch, tap, type, wait } from './user';

const inScreenOrder = (ids) => allById(ids).map((control) => control.props.testID);

beforeEach(() => phoneAt('2027-01-15T14:00'));

test('Repeat of a running job copies its finished hours and starts no second job', async () => {
  await newReport();
  await addTime('7', '9');
  await addTime('9:17', '');
  await wait(500);
  await tap('report-menu', 'repeat-report');
  expect(byId('total-raw')).toHaveTextContent('2 h');
  await tap('back');
  expect([allById('report-row').length, allById('running-job').length]).toEqual([2, 1]);
});

test.each([
  ['an unreadable end below a row without one', ['7'], ['13', '17.5']],
  ['an unreadable start without an end', ['7', '9'], ['99']],
])('Done on a daily timesheet stops at %s', async (_, first, second) => {
  await newReport();
  await tap('type-day');
  await addTime(first[0], first[1]);
  await addTime(second[0], second[1]);
  await tap('day-done');
  expect(byId('toast')).toHaveTextContent(/marked time entry/);
});

describe('a person who was taken off', () => {
  async function takeLucaOff() {
    await newCrewReport();
    await addTime('7', '9');
    await tap('same-times');
    await tap(allById('report-technician')[1]);
    expect(byId('total-raw')).toHaveTextContent('4 h');
  }

  test('comes back with their hours at a second tap', async () => {
    await takeLucaOff();
    await tap(allById('report-technician')[1]);
    expect(byId('total-raw')).toHaveTextContent('6 h');
    expect(allById('undo')).toEqual([]);
  });

  test('starts afresh once Undo is over', async () => {
    await takeLucaOff();
    await wait(8000);
    await tap(allById('report-technician')[1]);
    expect(byId('crew-hint')).toHaveTextContent(/Luca/);
  });
});

test('the rows of a shared report keep the names on its sheet', async () => {
  await newCrewReport();
  await type('client-name', 'Keller');
  await addTime('7', '9');
  await tap('same-times');
  await wait(500);
  await act(() => share());
  await act(() => changePerson(currentReport().technicianIds[1], { name: 'Lukas' }));
  expect(allById('time-row')[0]).toHaveTextContent(/Luca/);
});

test('a message stands right under the field that it is about', async () => {
  await newReport();
  await addTime('8', '5');
  await type('time-break', '0.30');
  expect(inScreenOrder(/^(time-(break|error)|remove-time)$/)).toEqual([
    'time-break',
    'time-error',
    'remove-time',
  ]);
  await type('time-break', '1');
  expect(inScreenOrder(/^(time-(end|hint|break)|remove-time)$/)).toEqual([
    'time-end',
    'time-hint',
    'time-break',
    'time-hint',
    'remove-time',
  ]);
});

describe('As last time', () => {
  test("brings the notes of this site, not of the client's latest one", async () => {
    await writeReport({ siteAddress: 'Lindenweg 12', notes: 'Boiler descaled' });
    await writeReport({ siteAddress: 'Ahornweg 1', notes: 'Drain cleared' });
    await putAway();
    await newReport();
    await tap('client-suggestion');
    await tap(allById('site-suggestion')[1]);
    await tap('as-last-time');
    expect(values('notes')).toEqual(['Boiler descaled']);
  });

  test('does not open a report that the free tier hides', async () => {
    await writeReport({ notes: 'Boiler descaled' });
    await writeReports(10);
    await putAway();
    await newReport();
    await type('client-name', 'Keller AG');
    await wait(500);
    expect(allById('as-last-time')).toEqual([]);
    goPro();
    await wait();
    await tapText('As last time');
    expect(values('notes')).toEqual(['Boiler descaled']);
  });
});

test('the signing screen puts an address on one line without doubling its comma', async () => {
  await writeReport({ siteAddress: 'Lindenweg 12,\n8000 Zürich' });
  await launch();
  await tap('report-row', 'sign');
  expect(byId('sign-summary')).toHaveTextContent(/Lindenweg 12, 8000 Zürich/);
});

test('a signed report gives its totals once', async () => {
  await writeReport();
  await sign();
  await launch();
  await tap('report-row');
  expect(byId('total-raw')).toHaveTextContent('4.5 h');
  expect(screen.queryByText(/^Total at/)).toBeNull();
});

test.each([
  ['R. Keller <r@keller.ch>', false],
  ['info@keller.ch; Keller, Ruth <r@keller.ch>, Meier <m@meier.ch>', false],
  ['Keller <r@keller>', true],
  ['info@keller, Ruth <r@keller.ch>', true],
  ['ruth keller@keller.ch', true],
])('the e-mail %s is doubted: %s', (typed, doubted) => {
  expect(isDoubtfulEmail(typed)).toBe(doubted);
});
