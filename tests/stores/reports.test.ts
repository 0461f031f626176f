import { newId } from '@/platform/ids';
import { closeDrafts, flushDrafts, deleteReport, getDraft, openReport } from '@/stores/draft';
import { buyPro } from '@/stores/purchase';
import { appendToNotes, setDetails, toggleTask } from '@/stores/reportEdits';
import { readyToIssue, reopenSigned } from '@/stores/reportLifecycle';
import { addMaterial, addTimeEntry, removeTimeEntry, updateTimeEntries } from '@/stores/rowEdits';
import { currentSetup, repository } from '@/stores/session';
import { deleteCompany, saveCompany } from '@/stores/settings';
import { startApp } from '@/stores/startup';
import { saveTechnician } from '@/stores/technicians';
import { saveTemplate } from '@/stores/template';

import storage from '../mocks/asyncStorage';
import { LOGO_PNG, SIGNATURE_PNG } from '../mocks/images';
import {
  currentReport,
  exportedFile,
  importFile,
  openId,
  pdfHtml,
  setUpPhone,
  share,
  sign,
  wipePhone,
  writeReport,
} from './phone';

const stored = () => repository().reports.get(report.id);
const fillDisk = () => storage.multiSet.mockRejectedValueOnce(new Error('disk full'));
let report;

beforeEach(async () => {
  await setUpPhone();
  report = await writeReport();
});
afterEach(closeDrafts);

describe('a signed report', () => {
  beforeEach(() => sign());

  test.each([
    ['the client', () => setDetails(openId(), { clientName: 'Other' })],
    ['dictation', () => appendToNotes(openId(), 'more')],
    ['a task', () => toggleTask(openId(), currentSetup().slots[0].id)],
    ['a new time entry', () => addTimeEntry(openId())],
    ['a changed time entry', () => updateTimeEntries(openId(), [report.timeEntries[0].id], { end: '13:00' })],
    ['a removed time entry', () => removeTimeEntry(openId(), report.timeEntries[0].id)],
    ['a material', () => addMaterial(openId())],
    ['a second signature', sign],
  ])('refuses %s, also once exported', async (_, edit) => {
    await share();
    const before = await stored();
    await expect((async () => edit())()).rejects.toMatchObject({ reason: 'signed' });
    expect(currentReport()).toEqual(before);
  });

  test('reopens as a new revision without the signature', async () => {
    await reopenSigned(openId());
    expect(await stored()).toMatchObject({ status: 'draft', revision: 2 });
    expect(await pdfHtml()).not.toContain(SIGNATURE_PNG);
  });
});

describe('a pending autosave', () => {
  beforeEach(() => setDetails(openId(), { notes: 'Just typed' }));

  test('lands by itself', async () => {
    jest.useFakeTimers();
    await flushDrafts();
    setDetails(openId(), { notes: 'Typed on' });
    await jest.advanceTimersByTimeAsync(500);
    jest.useRealTimers();
    expect((await stored()).notes).toBe('Typed on');
  });

  test('does not undo a signature', async () => {
    await Promise.all([sign(), flushDrafts()]);
    expect(await stored()).toMatchObject({ status: 'signed', notes: 'Just typed' });
  });

  test('does not bring a deleted report back', async () => {
    await Promise.all([deleteReport(openId()), flushDrafts()]);
    await startApp();
    expect(repository().reports.count).toBe(0);
  });

  test('does not write into imported data', async () => {
    const file = await exportedFile();
    setDetails(openId(), { notes: 'After the backup' });
    await importFile(file);
    await flushDrafts();
    expect((await stored()).notes).toBe('Just typed');
  });
});

test('a failed save is shown, blocks signing, and loses nothing', async () => {
  setDetails(openId(), { notes: 'Valve replaced' });
  fillDisk();
  await expect(readyToIssue(openId())).rejects.toMatchObject({ reason: 'notSaved' });
  expect(getDraft(openId()).saveFailed).toBe(true);
  await flushDrafts();
  expect(getDraft(openId()).saveFailed).toBe(false);
  expect((await stored()).notes).toBe('Valve replaced');
});

test('a signature that could not be stored leaves a draft', async () => {
  fillDisk();
  await expect(sign()).rejects.toThrow();
  expect([currentReport().status, (await stored()).status]).toEqual(['draft', 'draft']);
});

test('a company with reports cannot be deleted', async () => {
  await expect(deleteCompany(report.companyId)).rejects.toMatchObject({ reason: 'companyInUse' });
});

test('a signed PDF does not change with the master data', async () => {
  const { companies, technicians, slots, template } = currentSetup();
  await saveCompany(companies[0], LOGO_PNG);
  toggleTask(openId(), slots[0].id);
  await sign();
  const issued = await pdfHtml();
  await saveCompany({ ...companies[0], name: 'Renamed AG' }, SIGNATURE_PNG);
  await saveTechnician({ ...technicians[0], name: 'Someone else' });
  await saveTemplate({
    template: { ...template, footerText: 'New footer' },
    slots: slots.map((slot) => ({ ...slot, label: 'Renamed', defaultKey: undefined })),
  });
  await startApp();
  await openReport(report.id);
  expect(await pdfHtml()).toEqual(issued);
});

test('a number is never given twice, and each company counts by itself', async () => {
  await writeReport();
  await writeReport();
  await deleteReport(openId());
  const file = await exportedFile();
  await setUpPhone();
  await importFile(file);
  expect((await writeReport()).number).toBe(4);
  await buyPro();
  const companyId = newId();
  await saveCompany({ ...currentSetup().companies[0], id: companyId, name: 'Second AG' });
  expect((await writeReport({ companyId })).number).toBe(1);
});

test('the logo prints on a new phone', async () => {
  await saveCompany(currentSetup().companies[0], LOGO_PNG);
  const file = await exportedFile();
  wipePhone();
  await startApp();
  await importFile(file);
  await openReport(report.id);
  expect(await pdfHtml()).toContain(LOGO_PNG);
});
