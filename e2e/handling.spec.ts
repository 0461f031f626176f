import { expect, test } from '@playwright/test';

import {
  control,
  exportBackup,
  onboard,
  openSetting,
  pickBackup,
  restart,
  tap,
  type,
  writeReport,
} from './support/app';

test.beforeEach(({ page }) => onboard(page));

test('Next leads through a time entry and a material', async ({ page }) => {
  async function typeThrough(...texts) {
    for (const text of texts) {
      // The browser build selects a field's text a moment after the focus.
      await page.waitForTimeout(200);
      await page.keyboard.type(text);
      await page.keyboard.press('Enter');
    }
  }
  await tap(page, 'new-report');
  await tap(page, 'add-time');
  await typeThrough('7', '12', '30');
  await expect(control(page, 'total-raw')).toHaveText('4.5 h');
  await tap(page, 'add-material');
  await typeThrough('Pipe', '2,5', 'm');
  for (const [field, value] of Object.entries({ name: 'Pipe', qty: '2.5', unit: 'm' }))
    await expect(control(page, `material-${field}`)).toHaveValue(value);
});

test('a checkbox slot is dragged by its grip', async ({ page }) => {
  await openSetting(page, 'template');
  const grip = page.getByLabel('Drag: Repair');
  await grip.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y } = await grip.boundingBox();
  const { height } = await control(page, 'slot-row').first().boundingBox();
  await page.mouse.move(x + 24, y + 24);
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(x + 24, y + 24 + height, { steps: 20 });
  await page.mouse.up();
  await expect(control(page, 'slot-label').first()).toHaveValue('Maintenance');
  await restart(page);
  await tap(page, 'new-report');
  await expect(control(page, 'task').first()).toContainText('Maintenance');
});

test('a signature that fills the pad stays small enough for 20,000 in a backup', async ({ page }) => {
  await writeReport(page);
  await tap(page, 'sign');
  await type(page, 'signer-name', 'R. Keller');
  const { x, y, width, height } = await control(page, 'signature-pad').boundingBox();
  for (let step = 0; step <= 90; step++) {
    const across = 0.08 + step / 107 + Math.cos(step / 2.4) * 0.05;
    await page.mouse.move(x + width * across, y + height * (0.5 + Math.sin(step / 2.4) * 0.4));
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
  await tap(page, 'signature-confirm');
  await tap(page, 'preview-done');
  await openSetting(page, 'backup');
  const [{ signaturePng }] = JSON.parse(await exportBackup(page)).reports;
  expect(signaturePng.length).toBeGreaterThan(2000);
  expect(signaturePng.length).toBeLessThan(22_000);
});

test('a report begun just after midnight keeps its day after a flight to New York', async ({
  page,
  context,
}) => {
  await page.clock.setSystemTime(new Date('2027-02-01T00:30:00+01:00'));
  await writeReport(page);
  await tap(page, 'back');
  await openSetting(page, 'backup');
  const backup = await exportBackup(page);

  const abroad = await context.browser().newContext({ timezoneId: 'America/New_York' });
  const there = await abroad.newPage();
  await there.goto('/');
  await pickBackup(there, backup, 'onboarding-restore');
  await tap(there, 'dialog-confirm');
  await expect(control(there, 'report-row')).toContainText('Mon 01.02.2027');
});
