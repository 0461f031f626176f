import { act, fireEvent, screen } from '@testing-library/react-native';

import { BACKUP_LIMITS, INPUT_LIMITS } from '@/constants/inputLimits';
import * as totals from '@/domain/totals';
import { flushDrafts } from '@/stores/draft';
import { repository } from '@/stores/session';

import { values } from '../mocks/asyncStorage';
import { lastShared, setUpPhone, writeReport } from '../stores/phone';
import { allById, byId, launch, tap, type } from './user';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 10) });
  await setUpPhone();
  await writeReport();
});

test('a crashed screen offers a backup and a restart, and neither loses the last keystroke', async () => {
  await launch();
  await tap('report-row', 'time-row');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const bug = jest.spyOn(totals, 'sumEntries').mockImplementation(() => {
    throw new Error('A bug');
  });
  fireEvent.changeText(byId('time-end'), '13:15');
  expect(byId('trouble')).toHaveTextContent(/Your saved reports are safe/);
  for (const spy of [bug, quiet]) spy.mockRestore();

  await tap('backup-export');
  expect(JSON.parse(await lastShared()).reports).toMatchObject([{ timeEntries: [{ end: '13:15' }] }]);
  await tap('dialog-confirm', 'retry', 'report-row', 'time-row');
  expect(byId('time-end')).toHaveDisplayValue('13:15');
});

test('Home and Monthly name a damaged page, and new reports leave it alone', async () => {
  for (let more = 0; more < 25; more++) await writeReport();
  values.set('g1:page:0', '{"half');
  await launch();
  expect(byId('damage-notice')).toHaveTextContent(/25 reports \(January 2027\)/);
  expect(allById('report-row')).toHaveLength(1);
  await tap('new-report');
  await type('client-name', 'Meier');
  await tap('add-time');
  await type('notes', 'Works');
  await tap('back', 'tab-monthly');
  expect(byId('month-incomplete')).toHaveTextContent(/25 unreadable reports/);
  expect(await repository().reports.lastCreated(1)).toMatchObject([{ number: 27 }]);
  expect(values.get('g1:page:0')).toBe('{"half');
});

test.each([
  ['client-name', INPUT_LIMITS.name],
  ['site-address', INPUT_LIMITS.address],
  ['material-name', INPUT_LIMITS.name],
  ['material-unit', INPUT_LIMITS.unit],
  ['notes', INPUT_LIMITS.notes],
])('%s stores %i characters, and refuses one more without losing them', async (field, maxLength) => {
  await launch();
  await tap('report-row', 'add-material');
  await type(field, 'x'.repeat(maxLength));
  await type(field, 'y'.repeat(maxLength + 1));
  expect(screen.getByText(`At most ${maxLength} characters.`)).toBeOnTheScreen();
  expect(byId(field)).toHaveDisplayValue('x'.repeat(maxLength));
  expect(await act(flushDrafts)).toBe(true);
});

test('an export says so exactly when the file is too large to import', async () => {
  await launch();
  await tap('open-settings', 'settings-backup', 'backup-export');
  const bytes = Buffer.byteLength(await lastShared());
  const ceiling = jest.replaceProperty(BACKUP_LIMITS, 'fileBytes', bytes);
  await tap('dialog-cancel', 'backup-export');
  expect(screen.queryByText(/cannot import/)).toBeNull();
  ceiling.replaceValue(bytes - 1);
  await tap('dialog-cancel', 'backup-export');
  expect(screen.getByText(/cannot import/)).toBeOnTheScreen();
  ceiling.restore();
});
