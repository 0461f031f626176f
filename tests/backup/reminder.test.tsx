import { screen } from '@testing-library/react-native';

import { allById, byId, launch, moveApp, tap, wait } from '../screens/user';
import { exportedFile, importFile, setUpPhone, writeReport, writeReports } from '../stores/phone';

const isReminding = () => allById('backup-reminder').length > 0;

async function resumeOn(month, day) {
  jest.setSystemTime(new Date(2027, month - 1, day, 8));
  await moveApp('active');
  await wait();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 1, 10) });
  await setUpPhone();
});

test.each([
  [24, false],
  [25, true],
])('with %i reports since the last export, Home reminds: %s', async (count, expected) => {
  await writeReports(3);
  await exportedFile();
  await writeReports(count);
  await launch();
  expect(isReminding()).toBe(expected);
});

test('one report reminds after 30 days, and Later gives a week', async () => {
  await writeReport();
  await launch();
  await resumeOn(1, 30);
  expect(isReminding()).toBe(false);
  await resumeOn(1, 31);
  await tap('backup-later');
  await resumeOn(2, 6);
  expect(isReminding()).toBe(false);
  await resumeOn(2, 7);
  expect(isReminding()).toBe(true);
});

test('an export counts only once the user says that the file is saved', async () => {
  await writeReports(25);
  await launch();
  await tap('backup-now', 'dialog-cancel');
  expect(isReminding()).toBe(true);
  await tap('open-settings');
  expect(byId('settings-backup')).toHaveTextContent(/No export yet/);
  await tap('back', 'backup-now', 'dialog-confirm');
  expect(isReminding()).toBe(false);
});

test('restored reports need no backup, and Backup offers the way back', async () => {
  await writeReports(25);
  const file = await exportedFile();
  await setUpPhone();
  await importFile(file);
  await launch();
  expect(isReminding()).toBe(false);
  await tap('open-settings', 'settings-backup');
  expect(screen.getByText(/is kept until 31\.01\.2027/)).toBeOnTheScreen();
  await tap(
    'undo-import',
    'dialog-confirm',
    'delete-replaced',
    'dialog-cancel',
    'delete-replaced',
    'dialog-confirm',
  );
  expect(allById('undo-import')).toHaveLength(0);
  await tap('back', 'back');
  expect(byId('empty-state')).toBeOnTheScreen();
});
