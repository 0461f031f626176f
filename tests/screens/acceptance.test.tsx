import { fireEvent, screen } from '@testing-library/react-native';
import { composeAsync } from 'expo-mail-composer';

import { buyPro } from '@/stores/purchase';

import { values } from '../mocks/asyncStorage';
import { File } from '../mocks/fileSystem';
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
  writeReports,
} from '../stores/phone';
import {
  allById,
  byId,
  launch,
  previewHtml,
  relaunch,
  scribble,
  tap,
  type,
  wait,
  openStoredReport,
  WATERMARK,
} from './user';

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
    expect(allById(/^material-(name|row)$/)).toHaveLength(1);
    await tap('add-material', 'upgrade-buy');
    expect(allById(/^material-(name|row)$/)).toHaveLength(2);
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
    expect(
      ['client-name', 'time-row', 'time-start', 'add-material', 'task', 'notes'].flatMap(allById),
    ).toHaveLength(0);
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
    await tap('open-settings', 'settings-backup', 'backup-export', 'dialog-confirm');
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
