import { loggedErrors, recordError } from '@/services/errorLog';
import { runAction } from '@/stores/runAction';
import { useFeedback } from '@/stores/feedback';
import { startApp } from '@/stores/startup';

import storage, { values } from '../mocks/asyncStorage';
import { lastShared, setUpPhone, writeReport } from '../stores/phone';
import { launch, tap, type, wait } from './user';

const logText = () =>
  loggedErrors()
    .map(({ text }) => text)
    .join('\n');

beforeEach(async () => {
  jest.useFakeTimers();
  await setUpPhone();
  await writeReport();
});

test('the cause of a failed save is kept, and About shares it', async () => {
  await launch();
  await tap('report-row');
  storage.multiSet.mockRejectedValueOnce(new TypeError('pages.commit is not a function'));
  await type('notes', 'Valve replaced');
  await wait(500);
  await tap('back', 'open-settings', 'settings-about', 'share-error-log');
  expect(await lastShared()).toMatch(/TypeError pages.commit is not a function.*errorLog\.test/);
  expect(values.get('error-log')).toContain('pages.commit');
});

test('a fault in the app does not pass for a full disk', async () => {
  await runAction(() => undefined.number);
  expect(useFeedback.getState().toast.message).toMatch(/^Something went wrong in the app/);
});

test('a damaged page and a failed start leave their causes, and no content', async () => {
  values.set('g1:page:0', values.get('g1:page:0').replace('"Keller AG"', 'Keller AG'));
  await startApp();
  storage.getItem.mockRejectedValueOnce(
    Object.assign(new Error('Cannot move Report_Keller.pdf'), { code: 'E_BUSY' }),
  );
  await startApp();
  recordError(new TypeError("Cannot read properties of undefined (reading 'Keller AG')"));
  recordError(new Error('Notes:\n    at Keller AG'));
  recordError('Keller AG');
  recordError(Object.assign(new Error('Failed to write value.Keller AG'), { key: 'g1:page:0' }));
  expect(logText()).toMatch(
    /CorruptValueError g1:page:0.*caused by\nSyntaxError.*Error E_BUSY.*Failed to write value/s,
  );
  expect(logText()).not.toContain('Keller');
});

test('the log keeps the last 20, and those of earlier starts', async () => {
  values.set('error-log', JSON.stringify([{ at: '2027-01-01T10:00:00Z', text: 'RangeError earlier' }]));
  await startApp();
  expect(logText()).toContain('RangeError earlier');
  for (let count = 1; count <= 30; count++) recordError(new RangeError(`fault ${count}`));
  const stored = JSON.parse(values.get('error-log'));
  expect(stored).toHaveLength(20);
  expect(stored.at(-1).text).toContain('fault 30');
});
