import { expect, test } from '@playwright/test';

import en from '@/locales/en.json';
import fr from '@/locales/fr.json';

import {
  addMaterial,
  backupOf,
  buyFromPrompt,
  control,
  exportBackup,
  onboard,
  openSetting,
  pdfPages,
  pickBackup,
  restart,
  restoreBackup,
  shown,
  sign,
  tap,
  type,
  writeReport,
} from './support/app';
import { countImages, printWithChromium, readPdf } from './support/printing';

test.beforeEach(({ page }) => onboard(page));

test('1. a fresh install ends on the empty Home', async ({ page }) => {
  await expect(control(page, 'empty-state')).toContainText('No reports yet – create your first one');
});

test('2. an entry gives raw and weighted hours', async ({ page }) => {
  await writeReport(page);
  await expect(control(page, 'total-raw')).toHaveText('4.5 h');
  await expect(control(page, 'total-weighted')).toHaveText('6.75 h');
});

test('3. a second material line opens Upgrade', async ({ page }) => {
  await writeReport(page);
  await addMaterial(page);
  await tap(page, 'add-material');
  await expect(control(page, 'upgrade-screen')).toBeVisible();
  await tap(page, 'back');
  await expect(control(page, 'upgrade-screen')).toHaveCount(0);
  await expect(control(page, /^material-(name|row)$/)).toHaveCount(1);
});

test('4. signing locks the report and opens its PDF', async ({ page }) => {
  await writeReport(page);
  await sign(page);
  await expect(pdfPages(page).locator('img.ink')).toBeVisible();
  await tap(page, 'back');
  await expect(control(page, 'report-status')).toContainText('Signed');
  await expect(control(page, 'edit-signed')).toBeVisible();
  await expect(page.locator(':is(input, textarea):read-write:visible, select:enabled:visible')).toHaveCount(
    0,
  );
  await expect(control(page, 'add-time')).toHaveCount(0);
});

test('5. the watermark goes with Pro', async ({ page }) => {
  await writeReport(page);
  await tap(page, 'create-pdf');
  await expect(pdfPages(page).getByText(en.pdf.watermark)).toBeVisible();
  await shown(page, en.preview.removeWatermark).click();
  await buyFromPrompt(page);
  await expect(pdfPages(page).getByText(en.pdf.watermark)).toHaveCount(0);
  await expect(pdfPages(page).getByText('Favre')).toBeVisible();
});

test('6. free shows 10 of 11 reports and the banner', async ({ page }) => {
  await restoreBackup(page, backupOf(11));
  await expect(control(page, 'history-banner')).toContainText('Oldest reports beyond 10 are hidden');
  await expect(control(page, 'report-row')).toHaveCount(10);
});

test('7. last month is locked until Pro, then has its totals', async ({ page }) => {
  const now = new Date();
  const lastMonth = new Date(Date.UTC(now.getFullYear(), now.getMonth() - 1)).toISOString().slice(0, 7);
  await page.clock.setSystemTime(Date.UTC(now.getFullYear(), now.getMonth(), 15));
  await restoreBackup(page, backupOf(45, lastMonth));
  await tap(page, 'tab-monthly');
  await tap(page, 'month-previous');
  await expect(control(page, 'upgrade-screen')).toContainText(en.limitMet.otherMonths);
  await buyFromPrompt(page);
  await expect(control(page, 'month-total-raw')).toHaveText('202.5 h');
  await expect(control(page, 'month-total-weighted')).toHaveText('303.75 h');
  await tap(page, 'month-export');
  await expect(pdfPages(page).getByText(/^Client \d+$/)).toHaveCount(45);
});

test('8. Pro has 19 slots in 4 sections, to rename and reorder', async ({ page }) => {
  await openSetting(page, 'upgrade');
  await tap(page, 'upgrade-buy');
  await expect(shown(page, en.upgrade.active)).toBeVisible();
  await restart(page);
  await openSetting(page, 'template');
  await expect(control(page, 'slot-row')).toHaveCount(19);
  for (const section of ['Type of work', 'Control', 'Middle Block', 'Billing'])
    await expect(shown(page, new RegExp(`^${section}$`, 'i'))).toBeVisible();
  await page.getByRole('button', { name: 'Move down: Repair' }).click();
  await control(page, 'slot-row').first().getByRole('textbox').fill('Descaling');
  await restart(page);
  await tap(page, 'new-report');
  await expect(control(page, 'task')).toHaveCount(19);
  await expect(control(page, 'task').nth(0)).toContainText('Descaling');
  await expect(control(page, 'task').nth(1)).toContainText('Repair');
});

test('9. a backup restores reports and signatures on a wiped app', async ({ page, browser }) => {
  await writeReport(page);
  await sign(page);
  await restart(page);
  await openSetting(page, 'backup');
  const backup = await exportBackup(page);
  const { reports, companies } = JSON.parse(backup);
  expect(reports).toMatchObject([{ clientName: 'Favre', signaturePng: expect.any(String) }]);

  const wiped = await browser.newPage();
  await onboard(wiped);
  await restoreBackup(wiped, backup);
  await expect(control(wiped, 'report-row')).toHaveCount(1);
  await openSetting(wiped, 'backup');
  expect(JSON.parse(await exportBackup(wiped))).toMatchObject({ reports, companies });
  await wiped.close();
});

test('10. a corrupted file changes nothing', async ({ page }) => {
  await writeReport(page);
  await restart(page);
  await openSetting(page, 'backup');
  await pickBackup(page, backupOf(3).slice(0, -200));
  await expect(control(page, 'toast')).toContainText('Nothing was changed');
  await restart(page);
  await expect(control(page, 'report-row')).toHaveText([/Favre/]);
});

// A browser never gets as far as the microphone, so this is the refusal that it can show.
test('11. refused dictation shows a toast and leaves the notes editable', async ({ page }) => {
  await tap(page, 'new-report');
  await tap(page, 'dictate');
  await expect(control(page, 'toast')).toContainText('You can still type');
  await type(page, 'notes', 'Typed instead');
  await expect(control(page, 'notes')).toHaveValue('Typed instead');
});

test('12. French reaches the screens and the PDF', async ({ page }) => {
  await openSetting(page, 'language');
  await tap(page, 'language-fr');
  await restart(page);
  await expect(control(page, 'new-report')).toContainText(fr.home.newReport);
  await writeReport(page);
  await tap(page, 'create-pdf');
  await expect(pdfPages(page).locator('html')).toHaveAttribute('lang', 'fr');
  await expect(pdfPages(page).locator('body')).toContainText(fr.block.time);
  await expect(pdfPages(page).locator('body')).toContainText('6,75');
  await expect(pdfPages(page).locator('body')).not.toContainText(en.block.time);
});

test('a reload loses nothing', async ({ page }) => {
  await writeReport(page);
  await addMaterial(page);
  await type(page, 'notes', 'Half a sent');
  await restart(page);
  await tap(page, 'report-row');
  await expect(control(page, 'client-name')).toHaveValue('Favre');
  await expect(control(page, 'total-weighted')).toHaveText('6.75 h');
  await expect(control(page, 'material-row')).toContainText('Copper pipe');
  await expect(control(page, 'notes')).toHaveValue('Half a sent');
});

test('a second tab is refused', async ({ context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, en.startup.otherTab)).toBeVisible();
  await expect(control(second, 'new-report')).toHaveCount(0);
});

test('the previewed pages print as one A4 sheet', async ({ page, context }, info) => {
  await writeReport(page);
  await addMaterial(page);
  await sign(page);
  const html = await control(page, 'pdf-pages').getAttribute('srcdoc');
  const file = await printWithChromium(await context.newPage(), html, info.outputPath('report.pdf'));
  const sheets = readPdf(file);
  expect(sheets).toHaveLength(1);
  expect(Math.abs(sheets[0].width - 595) + Math.abs(sheets[0].height - 842)).toBeLessThan(3);
  for (const text of ['Muster Sanitär', 'Favre', '4.50', '6.75', 'R. Keller'])
    expect(sheets[0].text).toContain(text);
  expect(countImages(file)).toBe(1);
});
