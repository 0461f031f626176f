import { shareAsync } from 'expo-sharing';

import { STANDARD_LAYOUT } from '@/domain/setup';
import { flushDrafts, openReport } from '@/stores/draft';
import { buildPages } from '@/stores/printing';
import { setDetails } from '@/stores/reportEdits';
import { currentSetup } from '@/stores/session';
import { changeSetup, saveCompany } from '@/stores/settings';
import { sharePdf } from '@/stores/sharing';

import { LOGO_PNG } from '../mocks/images';
import { linesOf, pagesOf } from '../pdf/pages';
import { INK } from '../pdf/samples';
import { pdfHtml, writeReports } from '../stores/phone';
import { NOW, restoreSampleMonth, stored, unlockPro } from './billingPhone';

let sample;
const target = (positions, narrowed) => ({
  kind: 'client',
  ...sample.manager(narrowed),
  reportIds: sample.ids(...positions),
});
const htmlOf = async (positions, narrowed) => (await buildPages(target(positions, narrowed))).html;
const textOf = (html) => linesOf(html).filter(Boolean).join(' ');
const summaryOf = async (positions, narrowed) => textOf(pagesOf(await htmlOf(positions, narrowed))[0]);

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  sample = await restoreSampleMonth();
});

test('the summary adds up the ticked reports by rate, function and material', async () => {
  const summary = await summaryOf([2, 3, 4]);
  expect(summary).toContain('100% 10:15 10.25 10.25 150% 2:29 2.48 3.73 Total 12:44 12.73 13.98');
  expect(summary).toContain('Lernende 100% 5:45 5.75 5.75 Monteur 100% 4:30 4.50 4.50 150% 2:29 2.48 3.73');
  expect(summary).toContain('Dichtung 1 pack Dichtung 6 pc Kupferrohr 15 mm 0.3 m');
  expect(summary).toContain('No. 0004 Not signed');
  expect(summary).not.toMatch(/0001|Füllventil|Incomplete|Billed/);
});

test('each report is enclosed whole and as signed, after renamings and when narrowed to one person', async () => {
  await saveCompany({ ...currentSetup().companies[0], name: 'Renamed AG' }, LOGO_PNG);
  await changeSetup(({ technicians }) => ({
    technicians: technicians.map((person) => ({ ...person, label: 'Chef' })),
  }));
  const html = await htmlOf([2, 3], { technicianId: sample.setup.technicians[0].id });
  const [summary, ...enclosed] = pagesOf(html).map(textOf);
  expect(enclosed).toEqual((await Promise.all(sample.ids(2, 3).map((id) => pdfHtml(id)))).map(textOf));
  expect(enclosed[0]).toMatch(/Muster Sanitär.*Mia Frei/);
  expect(enclosed[1]).toContain('Rapport de travail');
  expect(html).toContain(INK);
  expect(summary).toMatch(/Renamed AG.*Récapitulatif.*Lernende/);
  expect(summary).not.toContain('Chef');
});

test('reports of another company or client stay out, even when asked for', async () => {
  for (const narrowed of [{}, { companyId: undefined }]) {
    const html = await htmlOf([2, 6, 7, 8, 9], narrowed);
    expect(pagesOf(html)).toHaveLength(2);
    expect(html).not.toMatch(/Zweite|Treppenhaus|Zünd|Siphon/);
  }
});

test('every page is watermarked on free, and none with Pro', async () => {
  const marked = async () => pagesOf(await htmlOf([1, 2])).map((page) => page.includes('Free version'));
  expect(await marked()).toEqual([true, true, true]);
  unlockPro();
  expect(await marked()).toEqual([false, false, false]);
});

test("on free it leaves out hidden reports, and counts only this client's", async () => {
  await writeReports(3);
  const summary = await summaryOf([1, 2, 4]);
  expect(summary).toContain('2 hidden reports are left out.');
  expect(summary).toContain('Total (incomplete)');
  expect(await htmlOf([1, 2, 4])).not.toMatch(/No\. 000[12]/);
});

test('on free a past month is refused', async () => {
  jest.setSystemTime(new Date(2027, 1, 1));
  await expect(htmlOf([2])).rejects.toThrow('monthLocked');
});

test('a draft with unfinished rows prints without them, says so, and cannot be signed on paper', async () => {
  const [summary, enclosed] = pagesOf(await htmlOf([5])).map(textOf);
  for (const page of [summary, enclosed]) {
    expect(page).toContain('1 unfinished time entry is left out. 1 unfinished material line is left out.');
    expect(page).not.toMatch(/Silikon|13:00|I confirm/);
  }
});

test('sharing exports the enclosed reports but an incomplete one, and a later change is a revision', async () => {
  const statuses = async () => (await stored(sample.ids(1, 2, 4, 5))).map(({ status }) => status);
  await htmlOf([2, 4, 5]);
  shareAsync.mockRejectedValueOnce(new Error('no share sheet'));
  await sharePdf(target([2, 4, 5]));
  expect(await statuses()).toEqual(['signed', 'signed', 'draft', 'draft']);

  await sharePdf(target([2, 4, 5]));
  expect(await statuses()).toEqual(['signed', 'exported', 'exported', 'draft']);
  expect(decodeURI(shareAsync.mock.lastCall[0])).toMatch(
    /Reports_2027-01_Verwaltung-Beispiel-AG_Muster-Sanitär\.pdf$/,
  );

  const [id] = sample.ids(4);
  expect((await stored([id]))[0].sharedLabels.technicians).toMatchObject([{ name: 'Mia Frei' }]);
  await openReport(id);
  setDetails(id, { notes: 'Added later' });
  await flushDrafts();
  expect(await stored([id])).toMatchObject([{ status: 'draft', revision: 2 }]);
});

test("material that a report's layout hides is not given away by the summary", async () => {
  sample = await restoreSampleMonth(({ reports: [, { frozen }] }) => {
    frozen.template.layout = { ...frozen.template.layout, hidden: ['materials'] };
  });
  const html = await htmlOf([1, 2]);
  expect(html).toContain('Füllventil');
  expect(html).not.toContain('Kupferrohr');
});

test('a draft whose only content the layout hides has no line to sign on, and stays a draft', async () => {
  sample = await restoreSampleMonth(({ setup, reports }) => {
    setup.template.layout = { ...STANDARD_LAYOUT, hidden: ['materials'] };
    Object.assign(reports[3], { timeEntries: [], checks: [], notes: '' });
  });
  unlockPro();
  expect(await htmlOf([4])).not.toContain('I confirm');
  await sharePdf(target([4]));
  expect(await stored(sample.ids(4))).toMatchObject([{ status: 'draft' }]);
});
