import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';

import { currentSetup, isPro, repository } from '@/stores/session';

import storage from '../mocks/asyncStorage';
import { allById, byId, launch, scribble, tap, type, wait } from '../screens/user';
import { currentReport, exportedFile, offerFile, setUpPhone, wipePhone, writeReport } from '../stores/phone';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

/** Android hands Back to an open dialog, and only otherwise to the app. */
async function pressBack() {
  const [dialog] = screen.UNSAFE_queryAllByType(Modal);
  if (dialog) fireEvent(dialog, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait();
}

const isOnShow = (id) => allById(id).length > 0;

/** Holds the next write until the returned function is called. */
function holdNextWrite() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const write = storage.multiSet.getMockImplementation();
  storage.multiSet.mockImplementationOnce((entries) => held.then(() => write(entries)));
  return async () => {
    release();
    await wait();
    await wait();
  };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 10) });
  await setUpPhone();
  await writeReport();
  await launch();
});

test.each([
  ['the editor', 'report-row', 'new-report'],
  ['Monthly', 'tab-monthly', 'new-report'],
  ['the month sheet', 'tab-monthly month-title', 'month-export'],
  ['the month’s PDF', 'tab-monthly month-export', 'month-export'],
  ['a report opened from Monthly', 'tab-monthly month-row', 'month-export'],
  ['the report’s menu', 'report-row report-menu', 'sign'],
  ['the report’s language sheet', 'report-row report-menu report-language', 'sign'],
  ['the PDF', 'report-row create-pdf', 'sign'],
  ['the PDF’s language sheet', 'report-row create-pdf report-language', 'share'],
  ['an empty signing screen', 'report-row sign', 'sign'],
  ['Settings', 'open-settings', 'new-report'],
  ['a company', 'open-settings settings-companies company-row', 'company-row'],
  ['a technician', 'open-settings settings-technicians technician-row', 'technician-row'],
  ...['companies', 'technicians', 'template', 'language', 'backup', 'upgrade', 'about'].map((name) => [
    `Settings, ${name}`,
    `open-settings settings-${name}`,
    'settings-about',
  ]),
])('Back leaves %s by one step', async (_, way, expected) => {
  await tap(...way.split(' '));
  await pressBack();
  expect(byId(expected)).toBeOnTheScreen();
  expect(isOnShow('sheet-done')).toBe(false);
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back leaves the app from Home, also straight after onboarding', async () => {
  screen.unmount();
  wipePhone();
  await launch();
  await type('onboarding-company', 'Muster Sanitär');
  await tap('onboarding-done');
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back stores the last keystroke', async () => {
  await tap('report-row');
  fireEvent.changeText(byId('client-name'), 'Meier');
  await pressBack();
  expect(byId('report-row')).toHaveTextContent(/Meier/);
});

test('Back answers a question with no', async () => {
  await tap('report-row', 'report-menu', 'delete-report');
  await pressBack();
  expect(isOnShow('dialog-confirm')).toBe(false);
  expect(byId('sign')).toBeOnTheScreen();
  expect(repository().reports.count).toBe(1);
});

test('Back declines Upgrade and adds nothing', async () => {
  await tap('report-row', 'add-material', 'add-material');
  await pressBack();
  expect(allById(/^material-(name|row)$/)).toHaveLength(1);
  expect(isPro()).toBe(false);
});

test('Back asks before dropping a signature, and a second Back keeps it', async () => {
  await tap('report-row', 'sign');
  await type('signer-name', 'R. Keller');
  await scribble();
  await pressBack();
  expect(screen.getByText(/not confirmed/)).toBeOnTheScreen();
  await pressBack();
  expect(byId('signature-confirm')).toBeEnabled();
});

test('Back waits while a signature is stored, and never returns to the pad', async () => {
  await tap('report-row', 'sign');
  await type('signer-name', 'R. Keller');
  await scribble();
  const finishWrite = holdNextWrite();
  await tap('signature-confirm');
  await pressBack();
  await finishWrite();
  expect(isOnShow('dialog-confirm')).toBe(false);
  expect(byId('pdf-pages')).toBeOnTheScreen();
  await pressBack();
  expect(byId('edit-signed')).toBeOnTheScreen();
  expect(currentReport().signerName).toBe('R. Keller');
});

test('Back asks before dropping a changed company', async () => {
  await tap('open-settings', 'settings-companies', 'company-row');
  await type('company-name', 'Other');
  await pressBack();
  await tap('dialog-confirm');
  expect(byId('company-row')).toBeOnTheScreen();
  expect(currentSetup().companies[0].name).toBe('Muster Sanitär');
});

test('Back waits while an import replaces the data', async () => {
  offerFile(await act(exportedFile));
  await tap('open-settings', 'settings-backup', 'backup-import');
  const finishWrite = holdNextWrite();
  await tap('dialog-confirm');
  await pressBack();
  expect(byId('backup-import')).toBeOnTheScreen();
  await finishWrite();
  await pressBack();
  expect(byId('settings-backup')).toBeOnTheScreen();
});
