import { newId } from '@/platform/ids';
import { loadLogo } from '@/services/logos';
import { exportBackup } from '@/stores/backupExport';
import { deleteReplacedData, importBackup, undoImport } from '@/stores/backupImport';
import { useBackupTask } from '@/stores/backupTask';
import { loadCollection, updateCollection } from '@/stores/collections';
import { closeDrafts, deleteReport, editReport, flushDrafts, loadReport } from '@/stores/draft';
import { useFeedback } from '@/stores/feedback';
import { reopenSigned } from '@/stores/reportLifecycle';
import { currentSetup, repository, useSession } from '@/stores/session';
import { changeSetup, saveCompany } from '@/stores/settings';
import { startApp } from '@/stores/startup';

import { values } from '../mocks/asyncStorage';
import { disk } from '../mocks/fileSystem';
import { LOGO_PNG, SIGNATURE_PNG } from '../mocks/images';
import {
  answering,
  exportedFile,
  importFile,
  lastShared,
  offerFile,
  pdfHtml,
  setUpPhone,
  sign,
  wipePhone,
  writeReport,
  writeReports,
} from '../stores/phone';
import { allReports } from '../support/generate';
import { fixture } from '../support/released';

const numbers = async () => (await allReports(repository())).map(({ number }) => number);
const settle = () => jest.advanceTimersByTimeAsync(0);
const holiday = () => ({
  id: newId(),
  technicianId: currentSetup().technicians[0].id,
  kind: 'holiday',
  from: '2027-01-11',
  to: '2027-01-15',
  halfDays: false,
});

async function moveToNewPhone(file) {
  wipePhone();
  await startApp();
  await importFile(file);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 10) });
  await setUpPhone();
});
afterEach(closeDrafts);

describe('the question before an import', () => {
  test('gives the file’s date, and counts a draft that has been signed since', async () => {
    const { id } = await writeReport();
    const file = await exportedFile();
    expect((await importFile(file, false)).message).toContain('No report would be lost.');
    await sign(id);
    const { subject, message } = await importFile(file, false);
    expect(subject).toBe('Backup of 15.01.2027, 10:00');
    expect(message).toMatch(/1 signed report would be lost\. Each.*\n\nThe app's data is replaced/);
    expect(await loadReport(id)).toHaveProperty('status', 'signed');
  });

  test('counts missing and changed reports, the signed ones apart', async () => {
    const [, edited, reopened] = [await writeReport(), await writeReport(), await writeReport()];
    const file = await exportedFile();
    jest.advanceTimersByTime(60_000);
    editReport(edited.id, () => ({ notes: 'Later' }));
    await sign(reopened.id);
    await reopenSigned(reopened.id);
    await writeReports(3);
    await sign();
    expect((await importFile(file, false)).message).toContain(
      '2 signed reports would be lost. 3 unsigned reports would be lost.',
    );
  });

  test('counts absences too', async () => {
    const file = await exportedFile();
    await updateCollection('absences', () => [holiday()]);
    expect((await importFile(file, false)).message).toContain('1 absence would be lost.');
  });

  test('locks the data in the stores, and no frees it', async () => {
    const { id } = await writeReport();
    offerFile(await exportedFile());
    const importing = importBackup();
    await settle();
    const changes = [
      async () => editReport(id, () => ({ notes: 'Lost' })),
      () => sign(id),
      () => deleteReport(id),
      () => changeSetup(() => ({})),
      () => updateCollection('absences', () => [holiday()]),
    ];
    for (const change of changes) await expect(change()).rejects.toMatchObject({ reason: 'importRunning' });
    useFeedback.getState().question.answer(false);
    await importing;
    for (const change of changes) await change();
  });
});

describe('an import', () => {
  let signed;
  beforeEach(async () => {
    await writeReport();
    const file = await exportedFile();
    await saveCompany(currentSetup().companies[0], LOGO_PNG);
    signed = await writeReport();
    await sign(signed.id);
    await importFile(file);
  });

  test('keeps the phone’s counters', async () => {
    await writeReport();
    expect(await numbers()).toEqual([1, 3]);
  });

  test('can be taken back after a restart, with signature and logo, and no number is given twice', async () => {
    await writeReport();
    await startApp();
    const { subject, message } = await answering(true, undoImport);
    expect(subject).toBe('Your data of 15.01.2027, 10:00');
    expect(message).toContain('1 unsigned report would be lost.');
    for (const image of [SIGNATURE_PNG, LOGO_PNG]) expect(await pdfHtml(signed.id)).toContain(image);
    await writeReport();
    expect(await numbers()).toEqual([1, 2, 4]);

    await answering(true, undoImport);
    await writeReport();
    expect(await numbers()).toEqual([1, 3, 5]);
  });

  test('can still be taken back after a refused and a declined one, but not after the next', async () => {
    await importFile('{"half');
    await importFile(fixture('backup-v1'), false);
    expect(useFeedback.getState().toast).toBeUndefined();
    await answering(true, undoImport);
    expect(await numbers()).toEqual([1, 2]);
    await importFile(fixture('backup-v1'));
    await importFile(fixture('backup-v1'));
    expect([...values.values()].join()).not.toContain(SIGNATURE_PNG);
  });

  test.each([
    ['on request', deleteReplacedData],
    [
      'after 30 days',
      () => {
        jest.setSystemTime(new Date(2027, 1, 15, 0, 1));
        return startApp();
      },
    ],
  ])('loses what it replaced %s, images too', async (_, end) => {
    jest.setSystemTime(new Date(2027, 1, 14, 23));
    await startApp();
    await settle();
    const { logoUri } = (await repository().openReplaced()).setup.companies[0];
    await end();
    await settle();
    expect(useSession.getState().replacedAt).toBeUndefined();
    expect([...values.values()].join()).not.toContain(SIGNATURE_PNG);
    expect(await loadLogo(logoUri)).toBeUndefined();
    expect(await numbers()).toEqual([1]);
  });

  test('stays in force when the root is damaged', async () => {
    values.set('root', '{"half');
    await startApp();
    expect(await numbers()).toEqual([1]);
  });
});

test('reports written with the clock a year ahead do not hide later ones after a restore', async () => {
  const visible = async () => (await repository().reports.lastCreated(10)).map(({ number }) => number);
  jest.setSystemTime(new Date(2028, 0, 15));
  await writeReports(10);
  jest.setSystemTime(new Date(2027, 0, 15));
  await writeReports(3);
  await moveToNewPhone(await exportedFile());
  expect(await visible()).toEqual([13, 12, 11, 10, 9, 8, 7, 6, 5, 4]);
});

test('earlier versions and every collection travel to a new phone', async () => {
  const { id } = await writeReport();
  await sign(id);
  await reopenSigned(id);
  const lists = {
    absences: [holiday()],
    dismissedSuggestions: [{ id: newId(), kind: 'client', name: 'Kellr' }],
  };
  for (const [name, items] of Object.entries(lists)) await updateCollection(name, () => items);
  const before = await allReports(repository());
  await moveToNewPhone(await exportedFile());
  await startApp();
  expect(await allReports(repository())).toEqual(before);
  expect(before[0].earlierVersions).toMatchObject([{ revision: 1, signaturePng: SIGNATURE_PNG }]);
  for (const [name, items] of Object.entries(lists)) expect(await loadCollection(name)).toEqual(items);
});

test.each([
  ['lost', (map, key) => map.delete(key)],
  [
    'spoilt',
    (map, key) =>
      map.set(key, map === disk ? map.get(key).subarray(0, 30) : map.get(key).replace('AAAAB', 'AAAAC')),
  ],
])('a phone that has %s its images says so, and its backup keeps who signed and when', async (_, spoil) => {
  await saveCompany(currentSetup().companies[0], LOGO_PNG);
  const { id } = await writeReport();
  await sign(id);
  for (const map of [values, disk])
    spoil(
      map,
      [...map.keys()].find((key) => /:signature:|logos\/./.test(key)),
    );
  expect((await answering(true, exportBackup)).message).toContain(
    '1 report is in it without its unreadable signature',
  );
  await moveToNewPhone(await lastShared());
  expect(await loadReport(id)).toMatchObject({
    status: 'signed',
    signerName: 'R. Keller',
    signaturePng: undefined,
  });
});

test('a backup of 1.1.0 imports whole, also from a phone that had lost a logo', async () => {
  const file = JSON.parse(fixture('backup-1.1.0'), (key, value) => (key === 'minutes' ? undefined : value));
  await moveToNewPhone(JSON.stringify(file));
  expect(await allReports(repository())).toMatchObject(file.reports);
  await moveToNewPhone(JSON.stringify({ ...file, logos: file.logos.slice(1) }));
  expect(repository().reports.count).toBe(file.reports.length);
});

test('an export is one moment: a technician who joins a report meanwhile is saved after it', async () => {
  await writeReports(60);
  const { id } = await writeReport();
  const beat = { id: newId(), name: 'Beat', active: true };
  let joining;
  const stop = useBackupTask.subscribe(({ percent }) => {
    if (!percent || joining) return;
    editReport(id, ({ technicianIds }) => ({ technicianIds: [...technicianIds, beat.id] }));
    joining = Promise.all([
      changeSetup(({ technicians }) => ({ technicians: [...technicians, beat] })),
      flushDrafts(),
    ]);
  });
  const file = await exportedFile();
  stop();
  await joining;
  expect((await repository().reports.get(id)).technicianIds).toHaveLength(2);
  await moveToNewPhone(file);
  expect((await loadReport(id)).technicianIds).toHaveLength(1);
});

test.each([
  ['fr', 'fr'],
  [undefined, 'de'],
])('with %s picked on the first screen, a German backup gives %s', async (onboardingLanguage, expected) => {
  wipePhone();
  await startApp();
  useSession.setState({ onboardingLanguage });
  await importFile(fixture('backup-v1'));
  expect(currentSetup().settings.language).toBe(expected);
});
