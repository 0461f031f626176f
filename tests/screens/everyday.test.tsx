import { act, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { repository } from '@/stores/session';

import storage from '../mocks/asyncStorage';
import { store } from '../mocks/iap';
import { ImageManipulator, LOGO_PNG, SIGNATURE_PNG } from '../mocks/images';
import { printToFileAsync } from '../mocks/print';
import { emit } from '../mocks/speech';
import { setUpPhone, writeReport } from '../stores/phone';
import { allById, byId, launch, previewHtml, scribble, tap, type, wait } from './user';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 10) });
  await setUpPhone();
  await writeReport();
  await launch();
});

test('a failed save stays on show until Retry stores it', async () => {
  await tap('report-row');
  storage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await type('notes', 'Valve replaced');
  await wait(500);
  expect(byId('save-failed')).toBeOnTheScreen();
  await tap('retry');
  expect(allById('save-failed')).toHaveLength(0);
  expect(await repository().reports.lastCreated(1)).toMatchObject([{ notes: 'Valve replaced' }]);
});

test('a failed snapshot keeps the strokes for another try', async () => {
  await tap('report-row', 'sign');
  await type('signer-name', 'R. Keller');
  await scribble();
  ImageManipulator.manipulate.mockImplementationOnce(() => {
    throw new Error('out of memory');
  });
  await tap('signature-confirm');
  expect(byId('toast')).toHaveTextContent(/It is still here/);
  await tap('signature-confirm');
  expect(previewHtml()).toContain(SIGNATURE_PNG);
});

test('leaving an unconfirmed signature asks first', async () => {
  await tap('report-row', 'sign');
  await scribble();
  await tap('back', 'dialog-cancel');
  expect(byId('signature-pad')).toBeOnTheScreen();
  await tap('back', 'dialog-confirm');
  expect(byId('report-status')).toHaveTextContent('Draft');
});

test('a failed print offers Retry', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('print failed'));
  await tap('report-row', 'create-pdf');
  expect(byId('print-failed')).toBeOnTheScreen();
  await tap('retry', 'share', 'back');
  expect(byId('report-status')).toHaveTextContent(/Exported/);
});

test('an unfinished time entry keeps the report from being signed', async () => {
  await tap('report-row', 'time-row');
  await type('time-end', '');
  await tap('sign');
  expect(byId('time-error')).toHaveTextContent(/Enter the end time/);
  expect(allById('signature-pad')).toHaveLength(0);
});

test('Home shows an edit and a deletion on return', async () => {
  await tap('report-row');
  await type('client-name', 'Meier');
  await tap('back');
  expect(byId('report-row')).toHaveTextContent(/Meier/);
  await tap('report-row', 'report-menu', 'delete-report', 'dialog-confirm');
  expect(byId('empty-state')).toBeOnTheScreen();
});

test('dictation is added to the typed notes', async () => {
  await tap('report-row');
  await type('notes', 'Leak.');
  await tap('dictate');
  act(() => emit('result', { isFinal: true, results: [{ transcript: 'Valve replaced.' }] }));
  await tap('dictate');
  expect(byId('notes')).toHaveDisplayValue('Leak. Valve replaced.');
});

test('a chosen logo prints', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///logo.heic' }] });
  await tap('open-settings', 'settings-companies', 'company-row', 'choose-logo', 'save', 'back', 'back');
  await tap('report-row', 'create-pdf');
  expect(previewHtml()).toContain(LOGO_PNG);
});

test.each([
  ['companies', 'company'],
  ['technicians', 'technician'],
])('adding to the %s asks for Pro, then opens the form', async (list, kind) => {
  await tap('open-settings', `settings-${list}`, `add-${kind}`, 'upgrade-buy');
  await type(`${kind}-name`, 'Second');
  await tap('save');
  expect(allById(`${kind}-row`)).toHaveLength(2);
});

test('an unreachable store gives a message and keeps the free tier', async () => {
  store.online = false;
  await tap('open-settings', 'settings-upgrade', 'upgrade-buy');
  expect(screen.getByText(/The store cannot be reached/)).toBeOnTheScreen();
  await tap('back', 'back', 'report-row');
  expect(allById('task')).toHaveLength(6);
});

test('a tap beside a sheet closes it', async () => {
  await tap('tab-monthly', 'month-title');
  await tap(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
  expect(allById('sheet-done')).toHaveLength(0);
});
