import { expect, test } from '@playwright/test';

import project from '../package.json';
import { control, onboard, openSetting, shown, tap, taps, type } from './support/app';

test.beforeEach(({ page }) => onboard(page));

test('the hint for a wrong UID does not swallow the click on the logo button below it', async ({ page }) => {
  await openSetting(page, 'companies');
  await tap(page, 'company-row');
  await type(page, 'company-uid', 'CHE-123.456.789');
  await Promise.all([page.waitForEvent('filechooser'), control(page, 'choose-logo').click({ delay: 80 })]);
  await expect(control(page, 'uid-hint')).toBeVisible();
});

test('a reading of ambiguous target hours is taken at the first click', async ({ page }) => {
  await openSetting(page, 'technicians');
  await taps(page, 'technician-row', 'add-target');
  await type(page, 'target-hours', '42.30');
  await control(page, 'target-reading').first().click({ delay: 80 });
  await expect(control(page, 'target-hours')).toHaveValue('42:30');
});

test('a long company name shows whole, a pasted line break becomes a space, and Enter moves on', async ({
  page,
}) => {
  await openSetting(page, 'companies');
  await tap(page, 'company-row');
  await type(page, 'company-name', 'Muster Sanitär, Heizung\nund Lüftungstechnik Zürich Nord GmbH');
  const name = control(page, 'company-name');
  await name.press('Enter');
  await expect(control(page, 'company-address')).toBeFocused();
  await expect(name).toHaveValue('Muster Sanitär, Heizung und Lüftungstechnik Zürich Nord GmbH');
  expect(await name.evaluate((field) => field.scrollWidth - field.clientWidth)).toBe(0);
});

test('About names the version that was built', async ({ page }) => {
  await openSetting(page, 'about');
  await expect(shown(page, `Version ${project.version}`)).toBeVisible();
});
