import { expect, test } from '@playwright/test';

import { control, drawSignature, onboard, taps, until, writeReport } from './support/app';

async function goBackTo(page, id) {
  await page.goBack();
  await until(page, id);
}

test('Back closes a sheet, goes back a screen and a tab, and only then leaves the app', async ({ page }) => {
  await onboard(page);
  await taps(page, 'tab-monthly', 'month-title');
  await page.goBack();
  await expect(control(page, 'sheet-done')).toHaveCount(0);
  await taps(page, 'open-settings', 'settings-companies', 'company-row', 'back');
  for (const id of ['settings-about', 'month-export', 'new-report']) await goBackTo(page, id);
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('Back asks before dropping a signature, however often it is pressed', async ({ page }) => {
  await onboard(page);
  await writeReport(page);
  await taps(page, 'sign');
  await drawSignature(page);
  for (let round = 0; round < 3; round++) {
    await goBackTo(page, 'dialog-confirm');
    await page.goBack();
    await expect(control(page, 'dialog-confirm')).toHaveCount(0);
    await expect(control(page, 'signature-pad')).toBeVisible();
  }
  await goBackTo(page, 'dialog-confirm');
  await taps(page, 'dialog-confirm');
  await until(page, 'sign');
  await goBackTo(page, 'report-row');
});

test('the browser is asked to keep the data', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await onboard(page);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});
