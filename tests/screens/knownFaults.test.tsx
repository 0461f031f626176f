import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Path } from 'react-native-svg';

import { closeDrafts } from '@/stores/draft';
import { buyPro } from '@/stores/purchase';
import { repository } from '@/stores/session';

import storage, { values } from '../mocks/asyncStorage';
import { requestPurchase, store } from '../mocks/iap';
import { setUpPhone, writeReport, writeReports } from '../stores/phone';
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
  openStoredReport,
  WATERMARK,
} from './user';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 31, 10) });
  await setUpPhone();
});

describe('faults known from other apps', () => {
  test('resuming in a new month moves new reports and the free month on', async () => {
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

  test('untouched reports are not stored and take no number', async () => {
    await launch();
    const before = new Map(values);
    for (let times = 0; times < 5; times++) await tap('new-report', 'back');
    expect(values).toEqual(before);
  });

  test('a note and half an entry survive a kill in the background', async () => {
    await launch();
    await tap('new-report', 'add-time');
    fireEvent.changeText(byId('notes'), 'Valve leaks');
    fireEvent.changeText(byId('time-start'), '07:3');
    await moveApp('background');
    // A kill runs no clean-up, so leaving the editor must have nothing left to save.
    act(closeDrafts);
    await relaunch();
    await tap('report-row');
    expect(byId('notes')).toHaveDisplayValue('Valve leaks');
    expect(byId('time-start')).toHaveDisplayValue('07:3');
  });

  test('strokes survive a resize, and Clear or a dot turns Confirm off', async () => {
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

  test('a double tap on New report, Confirm, Share or Buy counts once', async () => {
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

  test('all 45 reports of last month are listed and printed', async () => {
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

  test('a failed read offers Retry and writes nothing', async () => {
    await writeReport();
    const before = new Map(values);
    storage.getItem.mockRejectedValueOnce(new Error('storage is busy'));
    await launch();
    expect(byId('trouble')).toHaveTextContent(/could not be read/);
    await tap('retry');
    expect(allById('report-row')).toHaveLength(1);
    expect(values).toEqual(before);
  });

  test('Pro survives a restart with no network', async () => {
    await buyPro();
    store.online = false;
    await openStoredReport();
    await tap('create-pdf');
    expect(previewHtml()).not.toContain(WATERMARK);
  });
});
