import { act, fireEvent, screen } from '@testing-library/react-native';

import { ListRow } from '@/components/ListRow';
import { editReport } from '@/stores/draft';
import { addMaterial } from '@/stores/rowEdits';
import { currentSetup } from '@/stores/session';

import { currentReport, MORNING, writeReport } from '../stores/phone';
import { generator } from '../support/generate';
import { newReport, phoneAt, putAway, tapText, values } from './rowSteps';
import { allById, byId, launch, tap, type } from './user';

const step = (direction) => tap(screen.getByLabelText(`${direction}: Quantity`));

async function openReportOf(entries, materials) {
  const { id } = generator(1);
  const technicianId = currentSetup().technicians[0].id;
  editReport((await writeReport()).id, () => ({
    timeEntries: Array.from({ length: entries }, () => ({ ...MORNING, id: id(), technicianId })),
    materials: Array.from({ length: materials }, (_, n) => ({
      id: id(),
      name: `Pipe ${n}`,
      qty: 1,
      unit: 'm',
    })),
  }));
  await putAway();
  await launch();
  await tap('report-row');
}

beforeEach(() => phoneAt('2027-01-26T19:00:00'));

test('1.000 blocks Sign until it is answered', async () => {
  await openReportOf(1, 1);
  await tap('material-row');
  await type('material-qty', '1.000');
  await tap('time-row');
  expect(byId('material-row')).toHaveTextContent(/1 or 1000\?/);
  await tap('sign');
  expect(values('material-qty')).toEqual(['1.000']);
  await tapText('1000');
  expect(values('material-qty')).toEqual(["1'000"]);
  await tap('sign');
  expect(allById('signature-pad')).toHaveLength(1);
});

test('fractions are tidied, and what the steppers print is never asked about', async () => {
  await newReport();
  await tap('add-material');
  await type('material-qty', '1/8');
  for (const direction of ['More', 'More', 'Less']) await step(direction);
  fireEvent(byId('material-qty'), 'blur');
  expect(values('material-qty')).toEqual(['1.125']);
  expect(allById('material-error')).toHaveLength(0);
});

test.each([
  ['is empty', () => {}, { qty: 1, unit: 'm' }],
  ['has a quantity', () => step('More'), { qty: 2, unit: 'm' }],
  ['has a unit', () => type('material-unit', 'roll'), { qty: 1, unit: 'roll' }],
  ['has the first letters', () => type('material-name', 'cop'), { qty: 1, unit: 'm' }],
])('on free a suggestion fills the line just begun, which %s', async (_, begin, line) => {
  addMaterial((await writeReport()).id, { name: 'Copper pipe', unit: 'm' });
  await putAway();
  await newReport();
  await tap('add-material');
  await begin();
  await tap('material-suggestion');
  expect(currentReport().materials).toMatchObject([{ name: 'Copper pipe', ...line }]);
  expect(allById('upgrade-screen')).toHaveLength(0);
});

test.each(['kupferrohr grün', ' Kupferrohr  grün', 'Kupferrohr grün'.normalize('NFD')])(
  'a material that the report holds as "%s" is not suggested again',
  async (name) => {
    for (const known of ['Kupferrohr grün', 'Dichtung'])
      addMaterial((await writeReport()).id, { name: known, unit: 'm' });
    addMaterial((await writeReport({ date: '2027-01-27' })).id, { name, unit: 'm' });
    await putAway();
    await launch();
    await tap(allById('report-row')[0]);
    expect(byId('material-suggestion')).toHaveTextContent(/Dichtung/);
  },
);

test('on free Undo replaces the empty line that was added since', async () => {
  await openReportOf(1, 1);
  await tap('material-row', 'remove-material', 'add-material', 'undo');
  expect(currentReport().materials).toMatchObject([{ name: 'Pipe 0' }]);
  expect(allById('upgrade-screen')).toHaveLength(0);
});

test.each([
  ['time', 1000],
  ['material', 5000],
])('a double tap on the bin of a %s row does not reach the row that slides up', async (kind, start) => {
  async function fingerTap(control, timestamp) {
    const event = { nativeEvent: { pageX: 300, pageY: 400, timestamp } };
    fireEvent(control, 'pressIn', event);
    await act(async () => fireEvent.press(control, event));
  }
  await openReportOf(3, 3);
  await tap(allById(`${kind}-row`)[0]);
  await fingerTap(byId(`remove-${kind}`), start);
  await fingerTap(allById(`${kind}-row`)[0], start + 120);
  expect(allById(`${kind}-row`)).toHaveLength(2);
  expect(allById(`remove-${kind}`)).toHaveLength(0);
});

test('a very long list opens folded, every row can be reached, and typing renders no closed row', async () => {
  await openReportOf(30, 120);
  expect(allById('material-row')).toHaveLength(10);
  expect(byId('total-raw')).toHaveTextContent('135 h');
  await tap('more-time-rows', 'more-material-rows', 'more-material-rows');
  expect([allById('time-row').length, allById('material-row').length]).toEqual([30, 120]);

  // Each render of a row hands it a new handler.
  const handlers = () => screen.UNSAFE_getAllByType(ListRow).map((row) => row.props.onPress);
  for (const [row, field, text] of [
    ['material-row', 'material-name', 'Valve'],
    ['time-row', 'time-end', '13:00'],
  ]) {
    await tap(allById(row)[15]);
    const before = handlers();
    fireEvent.changeText(byId(field), text);
    expect(values(field)).toEqual([text]);
    expect(handlers()).toEqual(before);
  }
});
