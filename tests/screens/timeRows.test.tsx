import { act, fireEvent, screen } from '@testing-library/react-native';

import { currentSetup } from '@/stores/session';
import { saveCompany } from '@/stores/settings';

import { currentReport, MORNING, writeReport } from '../stores/phone';
import { addTime, goPro, newReport, phoneAt, tapText, values } from './rowSteps';
import { allById, byId, launch, tap, type, wait } from './user';

beforeEach(() => phoneAt('2027-01-26T19:00:00'));

test('a finished row is one line, and one row is open across both cards', async () => {
  await writeReport({ date: '2027-01-20' });
  await newReport();
  await tap('span-suggestion');
  await addTime('19', '2');
  await type('notes', 'Leak');
  expect(values('time-start')).toEqual(['19:00']);

  await tap('add-material');
  await type('material-name', 'Pipe');
  expect(values('time-start')).toEqual([]);
  expect(allById('time-row')[0]).toHaveTextContent(/^07:00 – 12:00Break 30 min150%4:30/);
  expect(allById('time-row')[1]).toHaveTextContent(/^19:00 – 02:00 \+17:00/);

  await tap(allById('time-row')[0]);
  expect(values('time-start')).toEqual(['07:00']);
  expect(byId('material-row')).toHaveTextContent(/Pipe/);
});

test('an error waits until the field is left, and a readable time is tidied', async () => {
  await newReport();
  await tap('add-time');
  fireEvent.changeText(byId('time-start'), '79');
  expect(allById('time-error')).toHaveLength(0);
  fireEvent(byId('time-start'), 'blur');
  expect(byId('time-error')).toHaveTextContent(/not a time of day/);
  await type('time-start', '7h30');
  expect(values('time-start')).toEqual(['07:30']);
  expect(allById('time-error')).toHaveLength(0);
});

test('Now and the break chips need no typing', async () => {
  await newReport();
  await tap('add-time', 'now-start');
  jest.setSystemTime(new Date('2027-01-26T20:35:00'));
  await tap('now-end', screen.getByLabelText('Break (min) 30'));
  expect([...values('time-start'), ...values('time-end')]).toEqual(['19:00', '20:35']);
  expect(byId('time-duration')).toHaveTextContent('1:05');
  await tap(screen.getByLabelText('Break (min) 30'));
  expect(byId('time-duration')).toHaveTextContent('1:35');
});

test('half an hour shows as 0:30 in its row and as 0.5 h in the total', async () => {
  await newReport();
  await addTime('8', '830');
  expect(byId('time-duration')).toHaveTextContent('0:30');
  expect(byId('total-raw')).toHaveTextContent('0.5 h');
});

test.each([
  ['time-break', '0.30', 'time-error', /30 or 18 min\?/, '0 h', '18 min', '3.7 h'],
  ['time-end', '17.5', 'time-error', /17:30 or 17:50\?/, '0 h', '17:30', '9.5 h'],
  ['time-break', '1', 'time-hint', /only 1 min/, '3.98 h', 'Break 60 min', '3 h'],
  ['time-end', '5', 'time-hint', /Over 12 hours/, '21 h', '08:00 – 17:00', '9 h'],
])(
  '%s "%s" is queried, also on the closed row, and put right in one tap',
  async (field, text, id, query, before, offer, after) => {
    await newReport();
    await addTime('8', '12');
    await type(field, text);
    expect(byId(id)).toHaveTextContent(query);
    await tap('add-material');
    expect(byId('time-row')).toHaveTextContent(query);
    expect(byId('total-raw')).toHaveTextContent(before);
    await tapText(offer);
    expect(byId('total-raw')).toHaveTextContent(after);
    expect(allById(id)).toHaveLength(0);
  },
);

test('no hint or error flickers on any row while a time is typed, and a pause brings them', async () => {
  await newReport();
  await addTime('18', '19');
  await addTime('8');
  const keystrokes = { 'time-end': ['1', '17', '17.', '17.3', '17.30'], 'time-break': ['1', '15'] };
  for (const [field, texts] of Object.entries(keystrokes)) {
    for (const text of texts) {
      fireEvent.changeText(byId(field), text);
      await wait(900);
      expect([...allById('time-hint'), ...allById('time-error')]).toHaveLength(0);
    }
  }
  expect(byId('total-raw')).toHaveTextContent('10.25 h');
  fireEvent.changeText(byId('time-break'), '1');
  await wait(2000);
  expect(allById('time-hint')).toHaveLength(1);
});

test('an unreadable row is open and marked after reopening, and opens again when it blocks Sign', async () => {
  await newReport();
  await type('client-name', 'Favre');
  await addTime('7', '12');
  await addTime('13', '17.5');
  await tap('back');
  await wait(1000);
  await tap('report-row');
  expect(values('time-end')).toEqual(['17.5']);
  expect(allById('time-error')).toHaveLength(1);
  expect(byId('total-raw')).toHaveTextContent('5 h');
  await tap('time-row');
  expect(values('time-end')).toEqual(['12:00']);
  await tap('sign');
  expect(values('time-end')).toEqual(['17.5']);
  expect(allById('signature-pad')).toHaveLength(0);
});

test('a further row starts where the last ended, and is dropped if that is all it holds', async () => {
  await writeReport();
  await launch();
  await tap('report-row', 'add-time', 'add-time');
  fireEvent(byId('time-start'), 'blur');
  fireEvent(byId('time-end'), 'blur');
  expect(values('time-start')).toEqual(['12:00']);
  expect(allById('time-row')).toHaveLength(1);
  await tap('sign');
  expect(allById('signature-pad')).toHaveLength(1);
});

test.each([
  ['holds only the start that the app gave', () => tap('add-time')],
  ['has a start and no end', () => addTime('7')],
])('a suggestion fills the row just begun, which %s', async (_, begin) => {
  await writeReport({ date: '2027-01-20' });
  await newReport();
  await addTime('13', '17');
  await begin();
  await tap('span-suggestion');
  expect(currentReport().timeEntries).toMatchObject([{ start: '13:00' }, MORNING]);
  expect(allById('span-suggestion')).toHaveLength(0);
});

test('a suggestion leaves a job that has been running alone', async () => {
  await writeReport({ date: '2027-01-20' });
  await newReport();
  await addTime('1317');
  await tap('add-material', 'time-row', 'span-suggestion');
  expect(currentReport().timeEntries).toMatchObject([{ start: '13:17', end: '' }, MORNING]);
});

test('Undo puts a removed row back in its place, and ends with its report', async () => {
  await newReport();
  await addTime('7', '12');
  await addTime('13', '17');
  await tap('time-row', 'remove-time', 'add-time', 'undo');
  expect(currentReport().timeEntries).toMatchObject([{ start: '07:00' }, { start: '13:00' }]);
  await tap('remove-time');
  expect(allById('undo')).toHaveLength(1);
  await tap('back');
  expect(allById('undo')).toHaveLength(0);
});

test('a night written up after midnight moves to yesterday in one tap', async () => {
  await phoneAt('2027-02-01T02:30:00');
  await newReport();
  await addTime('22', '230');
  await tap('accept-hint');
  expect(currentReport().date).toBe('2027-01-31');
  expect(allById('time-hint')).toHaveLength(0);
});

test('an overlap names the other report with its prefix, and its company once there are several', async () => {
  const [company] = currentSetup().companies;
  await saveCompany({ ...company, numberPrefix: 'MM-' });
  await writeReport();
  await newReport();
  await tap('span-suggestion');
  expect(byId('time-hint')).toHaveTextContent(/report MM-0001\.$/);
  goPro();
  await act(() =>
    saveCompany({ ...company, id: '00000002-0000-4000-8000-000000000002', name: 'Zweite GmbH' }),
  );
  expect(byId('time-hint')).toHaveTextContent(/report MM-0001 \(Muster Sanitär\)/);
});
