import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushDrafts } from '@/stores/draft';
import { useSession } from '@/stores/session';
import { addMaterial, addTimeEntry } from '@/stores/rowEdits';
import { saveTechnician } from '@/stores/settings';

import { currentReport, MORNING, openId, setUpPhone, sign, writeReport } from '../stores/phone';
import { allById, byId, launch, tap, type, wait } from './user';

const goPro = () => act(() => useSession.setState({ pro: true }));
const values = (id) => allById(id).map((field) => field.props.value);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-26T10:00:00') });
  await setUpPhone();
});

test('typing in one of 30 entries and 100 materials renders no other row', async () => {
  await launch();
  goPro();
  await tap('new-report');
  await act(async () => {
    for (let n = 0; n < 30; n++) addTimeEntry(openId(), MORNING);
    for (let n = 0; n < 100; n++) addMaterial(openId(), { name: `Pipe ${n}`, unit: 'm' });
    await flushDrafts();
  });
  const ids = ['time-start', 'time-end', 'time-break', 'material-name', 'material-qty', 'material-unit'];
  // Each render of a field hands it a new change handler.
  const handlers = () => ids.flatMap(allById).map((field) => field.props.onChangeText);

  for (const [id, text] of [
    ['material-name', 'Valve'],
    ['time-end', '13:00'],
  ]) {
    const before = handlers();
    fireEvent.changeText(allById(id)[5], text);
    expect(before).toHaveLength(390);
    expect(handlers().filter((handler, index) => handler !== before[index])).toHaveLength(3);
  }
});

test('an error waits until the field is left, and a readable time is tidied', async () => {
  await launch();
  await tap('new-report', 'add-time');
  fireEvent.changeText(byId('time-start'), '79');
  expect(allById('time-error')).toHaveLength(0);
  fireEvent(byId('time-start'), 'blur');
  expect(byId('time-error')).toHaveTextContent(/not a time of day/);
  await type('time-start', '7h30');
  expect(values('time-start')).toEqual(['07:30']);
  expect(allById('time-error')).toHaveLength(0);
});

test('a further entry starts where the last ended, and Undo brings a removed one back', async () => {
  await writeReport();
  await launch();
  await tap('report-row', 'add-time');
  expect(values('time-start')).toEqual(['07:00', '12:00']);
  await tap(allById('remove-time')[0]);
  expect(values('time-start')).toEqual(['12:00']);
  await tap('undo');
  expect(values('time-start')).toEqual(['07:00', '12:00']);
});

test('an overlap names the other report', async () => {
  await writeReport();
  await launch();
  await tap('new-report', 'span-suggestion');
  expect(byId('time-hint')).toHaveTextContent(/report 0001/);
});

test('the same times fill in a crew', async () => {
  await launch();
  goPro();
  await act(() => saveTechnician({ id: '00000002-0000-4000-8000-000000000002', name: 'Luca', active: true }));
  await tap('new-report', 'add-time');
  await type('time-start', '8');
  await type('time-end', '1615');
  await tap(allById('report-technician')[1]);
  await tap('same-times');
  expect(byId('total-raw')).toHaveTextContent('16.5 h');
});

test('Repeat for today copies a signed report without number, signature or ticks', async () => {
  const checks = [{ slotId: useSession.getState().setup.slots[0].id, checked: true }];
  await writeReport({ date: '2027-01-20', checks });
  await sign();
  await launch();
  await tap('report-row', 'repeat-report');
  await wait(500);
  expect(currentReport()).toMatchObject({
    number: 2,
    date: '2027-01-26',
    status: 'draft',
    clientName: 'Keller AG',
    checks: [],
    timeEntries: [MORNING],
  });
  expect(currentReport().signaturePng).toBeUndefined();
});

test('signing offers only this client’s signers, and switches only this report’s language', async () => {
  await writeReport();
  await sign();
  await writeReport({ clientName: 'Favre' });
  await launch();
  await tap(screen.getByText('Favre'), 'sign');
  expect(allById('signer-suggestion')).toHaveLength(0);
  await tap('report-language', 'language-fr');
  expect(screen.getByText(/^Je confirme/)).toBeTruthy();
  expect(useSession.getState().setup.settings.language).toBe('en');
});

test.each(['more-tasks', 'remove-watermark'])(
  'the lock on %s opens Upgrade and goes after buying',
  async (lock) => {
    await writeReport();
    await launch();
    await tap('report-row', ...(lock === 'remove-watermark' ? ['create-pdf'] : []), lock);
    expect(allById('upgrade-benefit')[0]).toHaveTextContent(
      lock === 'more-tasks' ? /19 checkboxes/ : /No watermark/,
    );
    await tap('upgrade-buy');
    await wait(1000);
    expect(allById('upgrade-screen')).toHaveLength(0);
    expect(allById(lock)).toHaveLength(0);
  },
);

test('Now, the break chips and the quantity steppers need no typing', async () => {
  const labelled = (label) => screen.getByLabelText(label);
  await launch();
  await tap('new-report', 'add-time', 'now-start');
  await wait(95 * 60_000);
  await tap('now-end', labelled('Break (min) 30'));
  await tap(labelled('More: Break'));
  expect([...values('time-start'), ...values('time-end')]).toEqual(['10:00', '11:35']);
  expect(byId('time-duration')).toHaveTextContent('0:50');
  for (let step = 0; step < 4; step++) await tap(labelled('Less: Break'));
  expect(byId('time-duration')).toHaveTextContent('1:35');

  await tap('add-material');
  for (const step of ['More', 'More', 'Less']) await tap(labelled(`${step}: Quantity`));
  expect(values('material-qty')).toEqual(['2']);
});

test('a crew member’s entry can be handed to another', async () => {
  await launch();
  goPro();
  const other = { id: '00000000-0000-4000-8000-000000000002', name: 'Beat Beispiel', active: true };
  await act(() => saveTechnician(other));
  await act(writeReport);
  await wait();
  await tap('report-row');
  await tap(allById('report-technician')[1]);
  await tap('back', 'new-report', 'back', 'report-row', 'time-technician');
  await tap(allById('time-technician')[1]);
  expect(currentReport().timeEntries[0].technicianId).toBe(other.id);
});
