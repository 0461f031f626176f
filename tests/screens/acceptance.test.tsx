import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Path } from 'react-native-svg';

import { closeDraft } from '@/stores/draft';
import { buyPro } from '@/stores/purchase';
import { repository } from '@/stores/session';

import storage, { values } from '../mocks/asyncStorage';
import { File } from '../mocks/fileSystem';
import { requestPurchase, store } from '../mocks/iap';
import { SIGNATURE_PNG } from '../mocks/images';
import { ExpoSpeechRecognitionModule as recognizer } from '../mocks/speech';
import {
  exportedFile,
  lastShared,
  offerFile,
  setUpPhone,
  sign,
  wipePhone,
  writeReport,
} from '../stores/phone';
import {
  allById,
  byId,
  doubleTap,
  draw,
  launch,
  moveApp,
  previewHtml,
  relaunch,
  resizePad,
  scribble,
  tap,
  type,
  wait,
} from './user';

const WATERMARK = 'Free version';

async function writeReports(count, details = {}) {
  for (let n = 1; n <= count; n++) await writeReport({ clientName: `Client ${n}.`, ...details });
}

async function openStoredReport() {
  await writeReport();
  await launch();
  await tap('report-row');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 31, 10) });
  await setUpPhone();
});

describe('the acceptance checks', () => {
  test('1: onboarding leads to the empty state', async () => {
    wipePhone();
    await launch();
    await type('onboarding-company', 'Muster Sanitär');
    await tap('onboarding-done');
    expect(byId('empty-state')).toHaveTextContent(/No reports yet – create your first one/);
  });

  test('2: 07:00–12:00 less 30 minutes at 150% is 4.5 h raw and 6.75 h weighted', async () => {
    await launch();
    await tap('new-report', 'add-time');
    await type('time-start', '0700');
    await type('time-end', '12:00');
    await type('time-break', '30');
    await tap('time-rate');
    fireEvent(byId('rate-wheel'), 'valueChange', '150');
    await tap(screen.getByText('Done'));
    expect(byId('total-raw')).toHaveTextContent('4.5 h');
    expect(byId('total-weighted')).toHaveTextContent('6.75 h');
  });

  test('3: a second material line opens Upgrade, and one line remains', async () => {
    await launch();
    await tap('new-report', 'add-material');
    await type('material-name', 'Pipe');
    await tap('add-material');
    expect(byId('upgrade-screen')).toHaveTextContent(/Free allows 1 material line/);
    await tap('back');
    expect(allById('material-name')).toHaveLength(1);
    await tap('add-material', 'upgrade-buy');
    expect(allById('material-name')).toHaveLength(2);
  });

  test('4: signing locks the report and puts the signature on the PDF', async () => {
    await openStoredReport();
    await tap('sign');
    await type('signer-name', 'R. Keller');
    await scribble();
    await tap('signature-confirm');
    expect(previewHtml()).toContain(SIGNATURE_PNG);
    expect(previewHtml()).toContain('R. Keller');
    await tap('back');
    expect(byId('report-status')).toHaveTextContent('Signed');
    expect(['client-name', 'time-start', 'add-material', 'task', 'notes'].flatMap(allById)).toHaveLength(0);
    await tap('edit-signed', 'dialog-confirm');
    expect(byId('report-status')).toHaveTextContent('Draft');
  });

  test('5: the watermark goes with Pro, also from the shared file', async () => {
    await openStoredReport();
    await tap('create-pdf', 'share');
    expect(previewHtml()).toContain(WATERMARK);
    expect(await lastShared()).toBe(previewHtml());
    await tap('remove-watermark', 'upgrade-buy', 'share');
    expect(previewHtml()).not.toContain(WATERMARK);
    expect(await lastShared()).toBe(previewHtml());
  });

  test('6: of 11 reports Home shows 10 and the banner', async () => {
    await writeReports(11);
    await launch();
    expect(allById('report-row')).toHaveLength(10);
    expect(screen.queryByText(/Client 1\./)).toBeNull();
    expect(byId('history-banner')).toHaveTextContent(/Oldest reports beyond 10 are hidden – upgrade/);
  });

  test('7: last month is locked, and opens with its totals after buying', async () => {
    await writeReports(2, { date: '2026-12-31' });
    await writeReport();
    await launch();
    await tap('tab-monthly', 'month-previous');
    expect(byId('upgrade-screen')).toHaveTextContent(/current month only/);
    await tap('back');
    expect(byId('month-total-raw')).toHaveTextContent('4.5 h');
    await tap('month-previous', 'upgrade-buy');
    expect(byId('month-total-raw')).toHaveTextContent('9 h');
    expect(byId('month-total-weighted')).toHaveTextContent('13.5 h');
  });

  test('8: Pro has 19 slots in 4 sections, to rename and reorder', async () => {
    await buyPro();
    await launch();
    await tap('open-settings', 'settings-template');
    expect(allById('slot-row')).toHaveLength(19);
    expect(screen.getAllByText(/^(Type of work|Control|Middle Block|Billing)$/)).toHaveLength(4);
    fireEvent.changeText(allById('slot-label')[0], 'Descaling');
    await tap(screen.getByLabelText('Move down: Descaling'));
    await relaunch();
    await tap('new-report');
    expect(allById('task')).toHaveLength(19);
    expect(allById('task')[0]).toHaveTextContent(/Maintenance/);
    expect(allById('task')[1]).toHaveTextContent(/Descaling/);
  });

  test('9: export, wipe and import give identical reports and signatures', async () => {
    await writeReports(3);
    await sign();
    await launch();
    await tap('open-settings', 'settings-backup', 'backup-export');
    const file = await lastShared();
    screen.unmount();
    await setUpPhone();
    await launch();
    offerFile(file);
    await tap('open-settings', 'settings-backup', 'backup-import', 'dialog-confirm');
    await relaunch();
    expect(allById('report-row')).toHaveLength(3);
    await tap(screen.getByText(/Client 3\./), 'create-pdf');
    expect(previewHtml()).toContain(SIGNATURE_PNG);
    screen.unmount();
    expect(JSON.parse(await exportedFile()).reports).toEqual(JSON.parse(file).reports);
  });

  test('10: a corrupted file gives a toast and changes nothing', async () => {
    await writeReport();
    await sign();
    offerFile((await exportedFile()).slice(0, -10));
    const before = new Map(values);
    await launch();
    await tap('open-settings', 'settings-backup', 'backup-import');
    expect(byId('toast')).toHaveTextContent(/cut off/);
    expect(values).toEqual(before);
  });

  test('11: a denied microphone gives a toast, and typing still works', async () => {
    recognizer.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
    await launch();
    await tap('new-report', 'dictate');
    expect(byId('toast')).toHaveTextContent(/microphone is not allowed/);
    await type('notes', 'Typed instead');
    expect(byId('notes')).toHaveDisplayValue('Typed instead');
  });

  test('12: French reaches the interface and the PDF', async () => {
    await writeReport();
    await launch();
    await tap('open-settings', 'settings-language', 'language-fr', 'back', 'back');
    expect(byId('new-report')).toHaveTextContent(/Nouveau rapport/);
    await tap('report-row', 'create-pdf');
    expect(previewHtml()).toContain('Temps de travail');
    expect(previewHtml()).not.toContain('Working time');
  });
});

describe('faults known from other apps', () => {
  test('case 8: resuming in a new month moves new reports and the free month on', async () => {
    await writeReport();
    await launch();
    await tap('tab-monthly');
    jest.setSystemTime(new Date(2027, 1, 1, 0, 30));
    await moveApp('active');
    expect(screen.getByText('February 2027')).toBeOnTheScreen();
    expect(allById('month-row')).toHaveLength(0);
    await tap('tab-reports', 'new-report');
    await type('client-name', 'Meier');
    await tap('back');
    expect(await repository().reports.lastCreated(1)).toMatchObject([{ date: '2027-02-01' }]);
  });

  test('case 14: untouched reports are not stored and take no number', async () => {
    await launch();
    const before = new Map(values);
    for (let times = 0; times < 5; times++) await tap('new-report', 'back');
    expect(values).toEqual(before);
  });

  test('case 15: a note and half an entry survive a kill in the background', async () => {
    await launch();
    await tap('new-report', 'add-time');
    fireEvent.changeText(byId('notes'), 'Valve leaks');
    fireEvent.changeText(byId('time-start'), '07:3');
    await moveApp('background');
    // A kill runs no clean-up, so leaving the editor must have nothing left to save.
    act(closeDraft);
    await relaunch();
    await tap('report-row');
    expect(byId('notes')).toHaveDisplayValue('Valve leaks');
    expect(byId('time-start')).toHaveDisplayValue('07:3');
  });

  test('case 22: strokes survive a resize, and Clear or a dot turns Confirm off', async () => {
    const strokes = () =>
      within(byId('signature-pad'))
        .UNSAFE_queryAllByType(Path)
        .map(({ props }) => props.d);
    await openStoredReport();
    await tap('sign');
    await scribble();
    expect(byId('signature-confirm')).toBeDisabled();
    const drawn = strokes();
    await type('signer-name', 'R. Keller');
    resizePad(300);
    expect(drawn).toHaveLength(1);
    expect(strokes()).toEqual(drawn);
    expect(byId('signature-confirm')).toBeEnabled();
    await tap('signature-clear');
    expect(byId('signature-confirm')).toBeDisabled();
    await draw([50, 50], [51, 50], [51, 51]);
    expect(byId('signature-confirm')).toBeDisabled();
  });

  test('case 23: a double tap on New report, Confirm, Share or Buy counts once', async () => {
    await launch();
    await doubleTap('new-report');
    await type('client-name', 'Keller AG');
    await type('notes', 'Valve replaced');
    await tap('sign');
    await type('signer-name', 'R. Keller');
    await scribble();
    await doubleTap('signature-confirm');
    expect(allById('toast')).toHaveLength(0);
    await doubleTap('share');
    expect(shareAsync).toHaveBeenCalledTimes(1);
    await tap('smart-share');
    await doubleTap('upgrade-buy');
    expect(requestPurchase).toHaveBeenCalledTimes(1);
    await tap('back', 'back');
    expect(allById('report-row')).toHaveLength(1);
  });

  test('case 25: all 45 reports of last month are listed and printed', async () => {
    await buyPro();
    await writeReports(45, { date: '2026-12-15' });
    await writeReport();
    await launch();
    await tap('tab-monthly', 'month-previous');
    expect(allById('month-row')).toHaveLength(45);
    expect(byId('month-total-raw')).toHaveTextContent('202.5 h');
    await tap('month-export');
    expect(new Set(previewHtml().match(/Client \d+\./g)).size).toBe(45);
    expect(previewHtml()).not.toContain('Keller AG');
  });

  test('case 26: a failed read offers Retry and writes nothing', async () => {
    await writeReport();
    const before = new Map(values);
    storage.getItem.mockRejectedValueOnce(new Error('storage is busy'));
    await launch();
    expect(byId('trouble')).toHaveTextContent(/could not be read/);
    await tap('retry');
    expect(allById('report-row')).toHaveLength(1);
    expect(values).toEqual(before);
  });

  test('case 27: Pro survives a restart with no network', async () => {
    await buyPro();
    store.online = false;
    await openStoredReport();
    await tap('create-pdf');
    expect(previewHtml()).not.toContain(WATERMARK);
  });
});

test('Smart Share is completed after buying, with a clean PDF', async () => {
  await openStoredReport();
  await tap('create-pdf', 'smart-share');
  expect(composeAsync).not.toHaveBeenCalled();
  await tap('upgrade-buy');
  await wait();
  const [[{ subject, attachments }]] = composeAsync.mock.calls;
  expect(subject).toMatch(/^Report 0*1 – Keller AG$/);
  expect(await new File(attachments[0]).text()).not.toContain(WATERMARK);
});
