import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import sumBy from 'lodash/sumBy';

import { contextOf } from '@/domain/signing';
import { clientDocument } from '@/services/pdf/clientDocument';

import { readWorkbook } from '../tests/billing/readWorkbook';
import { MANAGER, MONTH, sampleMonth } from '../tests/billing/sampleMonth';
import { LOGO } from '../tests/pdf/samples';
import { backupJson } from '../tests/support/backupJson';
import { control, tap, taps } from './support/app';
import { expectSoundPrint, inBothEngines } from './support/printing';
import { startRestored } from './support/tourSteps';

const hoursOf = (rows, column) => `${Math.round((sumBy(rows, column) * 100) / 60) / 100} h`;

async function openClients(page) {
  await startRestored(page, 'en', backupJson(sampleMonth()));
  await taps(page, 'tab-monthly', 'month-view-clients');
}

test('the downloaded workbook agrees with the screen', async ({ page }) => {
  await openClients(page);
  const download = page.waitForEvent('download');
  await tap(page, 'month-excel');
  const file = await download;
  const { rows, notice } = (await readWorkbook(await readFile(await file.path()))).Hours;

  expect(file.suggestedFilename()).toBe('Monthly-report_2027-01_Incomplete.xlsx');
  await expect(control(page, 'month-incomplete')).toContainText(notice.replace('Incomplete: ', ''));
  await expect(control(page, 'month-total-raw')).toHaveText(hoursOf(rows, 'Minutes'));
  await expect(control(page, 'month-total-weighted')).toHaveText(hoursOf(rows, 'Weighted minutes'));
  const managers = rows.filter((row) => row.Client === MANAGER && row.Company === 'Muster Sanitär');
  await expect(control(page, 'client-row').first()).toContainText(hoursOf(managers, 'Minutes'));
});

test('a double tap on Mark as billed leaves the report billed', async ({ page }) => {
  await openClients(page);
  await control(page, 'client-row').nth(1).click();
  await expect(control(page, 'client-tick')).toBeChecked();
  await control(page, 'mark-billed').dblclick({ delay: 60 });
  await expect(control(page, 'toast')).toContainText('1 report marked as billed.');
  await tap(page, 'back');
  await expect(control(page, 'client-row').nth(1)).toContainText('Billed');
});

inBothEngines((print) => {
  test("prints a client's summary, then a page a report", async ({ page }, info) => {
    const { setup, reports } = sampleMonth('de');
    const source = {
      name: MANAGER,
      month: MONTH,
      company: setup.companies[0],
      reports: reports.slice(0, 5),
      missing: { hidden: 0, unreadable: 0 },
      contextFor: (report) => contextOf(report, setup, true),
      logos: new Map([[undefined, LOGO]]),
    };
    const { pages } = await expectSoundPrint(print, page, info, clientDocument(source, setup));
    expect(pages).toHaveLength(6);
    expect(pages[0].text).toContain('Total (unvollständig) 15:44 15.73 16.98');
  });
});
