import { act } from '@testing-library/react-native';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import { mailAddresses, mailtoLink } from '@/domain/mail';
import { loadReport } from '@/stores/draft';
import { buyPro } from '@/stores/purchase';
import { reopenSigned } from '@/stores/reportLifecycle';
import { repository } from '@/stores/session';
import { sharePdf, smartShare } from '@/stores/sharing';
import { resolvePrompt, useUpgrade } from '@/stores/upgrade';

import { File } from '../mocks/fileSystem';
import { mailApp, resetMailApp } from '../mocks/mailComposer';
import { printToFileAsync } from '../mocks/print';
import { lastShared, setUpPhone, sign, writeReport } from '../stores/phone';
import { allById, launch, tap, type, wait, WATERMARK } from './user';

const PRINTING_MS = 5000;

let target;
const stored = () => repository().reports.lastCreated(10);

beforeEach(async () => {
  jest.useFakeTimers();
  resetMailApp();
  await setUpPhone();
  const { id } = await writeReport({ notes: 'Valve replaced', clientEmail: ' r@keller.example ' });
  target = { kind: 'report', reportId: id };
});

describe('after Share, while printing takes its time', () => {
  beforeEach(async () => {
    const print = printToFileAsync.getMockImplementation();
    printToFileAsync.mockImplementationOnce(async (options) => {
      await new Promise((resolve) => setTimeout(resolve, PRINTING_MS));
      return print(options);
    });
    await launch();
    await tap('report-row', 'create-pdf', 'share');
  });

  async function finishPrinting() {
    expect(shareAsync).not.toHaveBeenCalled();
    await wait(PRINTING_MS);
  }

  test('a new report is not taken for the shared one', async () => {
    await tap('preview-done', 'new-report');
    await finishPrinting();
    expect(await lastShared()).toContain('Keller AG');
    await tap('back');
    expect(await stored()).toMatchObject([{ id: target.reportId, number: 1, status: 'exported' }]);
  });

  test('an edit is kept as the next revision, and the sheet that was previewed leaves', async () => {
    await tap('back');
    await type('notes', 'Pipe replaced too');
    await finishPrinting();
    expect(await lastShared()).toContain('Valve replaced');
    expect(await stored()).toMatchObject([{ notes: 'Pipe replaced too', status: 'draft', revision: 2 }]);
  });

  test('a deleted report neither leaves nor comes back', async () => {
    await tap('back', 'report-menu', 'delete-report', 'dialog-confirm');
    await finishPrinting();
    expect(shareAsync).not.toHaveBeenCalled();
    expect(await stored()).toEqual([]);
    expect(allById('toast')).toHaveLength(0);
  });
});

test('an unsigned report that is shared again stays exported, with the same revision and sheet', async () => {
  await launch();
  await tap('report-row', 'create-pdf', 'share');
  const first = await lastShared();
  await tap('share', 'back', 'create-pdf', 'share');
  expect(shareAsync).toHaveBeenCalledTimes(3);
  expect(await lastShared()).toBe(first);
  expect(await stored()).toMatchObject([{ status: 'exported', revision: 1 }]);
});

test('an earlier version says that it is superseded, and sharing it changes nothing', async () => {
  await sign(target.reportId);
  await reopenSigned(target.reportId);
  const before = await stored();
  await sharePdf({ ...target, earlierRevision: 1 });
  expect(await lastShared()).toMatch(/Superseded.*R\. Keller/s);
  expect(await stored()).toEqual(before);
});

describe('Smart Share', () => {
  test('is refused by the store on free, also when Upgrade closes without a purchase', async () => {
    await smartShare(target);
    expect(useUpgrade.getState().prompt.limit).toBe('smartShare');
    resolvePrompt();
    await wait();
    expect(printToFileAsync).not.toHaveBeenCalled();
    expect((await loadReport(target.reportId)).status).toBe('draft');
  });

  test('after buying mails the client the pages without the watermark', async () => {
    await launch();
    await tap('report-row', 'create-pdf', 'smart-share', 'upgrade-buy');
    await wait();
    const [[{ attachments, ...mail }]] = composeAsync.mock.calls;
    expect(mail).toEqual({ recipients: ['r@keller.example'], subject: 'Report 0001 – Keller AG' });
    expect(await new File(attachments[0]).text()).not.toContain(WATERMARK);
    expect(await stored()).toMatchObject([{ status: 'exported' }]);
  });

  test('leaves a draft a draft where the mail is known to be discarded', async () => {
    mailApp.outcome = 'cancelled';
    await act(buyPro);
    await smartShare(target);
    expect(composeAsync).toHaveBeenCalledTimes(1);
    expect(await stored()).toMatchObject([{ status: 'draft' }]);
  });

  test.each([
    ['', []],
    ['none', []],
    ['Rita Keller <r@keller.example>; info@keller.example.', ['r@keller.example', 'info@keller.example']],
    ["mailto:d'angelo+bau@zünd.example", ["d'angelo+bau@zünd.example"]],
  ])('reads the addresses in "%s"', (typed, addresses) => {
    expect(mailAddresses(typed)).toEqual(addresses);
  });

  test('lets neither address nor subject add a field to a browser’s mail', () => {
    const subject = 'Report 0001 – Meier & Co #2?body=x';
    const link = new URL(mailtoLink({ subject, recipients: mailAddresses('a@b.example?bcc=c%40d.example') }));
    expect([...link.searchParams]).toEqual([['subject', subject]]);
  });
});
