import { expect, test } from '@playwright/test';

import { control, editorHeight, fill, tap } from './support/app';
import { backupWithCallOut } from './support/callOut';
import { buyPro, startRestored } from './support/tourSteps';

test.use({ viewport: { width: 390, height: 844 } });

async function openCallOut(page, size = {}) {
  await startRestored(page, 'de', backupWithCallOut(size));
  await buyPro(page);
  await control(page, 'report-row').first().click();
  await expect(control(page, 'task')).toHaveCount(19);
}

test('a crew of six with two blocks each scrolls through at most 2300 pt', async ({ page }, info) => {
  await openCallOut(page, { people: 6 });
  await expect(control(page, 'time-row')).toHaveCount(12);
  const height = await editorHeight(page);
  info.annotations.push({ type: 'height', description: `${height} pt` });
  expect(height).toBeLessThanOrEqual(2300);
});

for (const kind of ['time', 'material']) {
  test(`a double tap on a bin removes one ${kind} row and opens no other`, async ({ page }) => {
    await openCallOut(page, { people: 4, materials: 8 });
    await control(page, `${kind}-row`).first().click();
    await page.waitForTimeout(400);
    await control(page, `remove-${kind}`).dblclick({ delay: 40 });
    await expect(control(page, `${kind}-row`)).toHaveCount(7);
    await expect(control(page, `remove-${kind}`)).toHaveCount(0);
    await tap(page, 'undo');
    await expect(control(page, `remove-${kind}`)).toHaveCount(1);
    await expect(control(page, `${kind}-row`)).toHaveCount(7);
  });
}

test('a closed row that blocks Sign opens and comes into view, each time', async ({ page }) => {
  await openCallOut(page, { materials: 20 });
  await tap(page, 'time-row');
  await fill(page, { 'time-end': '19.5' });
  await tap(page, 'material-row');
  await tap(page, 'sign');
  await expect(control(page, 'time-reading').first()).toBeInViewport();
  await control(page, 'task').last().scrollIntoViewIfNeeded();
  await tap(page, 'create-pdf');
  await expect(control(page, 'time-end')).toBeInViewport();
});

test('a tap below a field counts although leaving the field brings up a hint', async ({ page }) => {
  await openCallOut(page);
  await tap(page, 'time-row');
  await fill(page, { 'time-end': '9' });
  await control(page, 'material-row').first().click({ delay: 100 });
  await expect(control(page, 'time-hint')).toHaveCount(1);
  await fill(page, { 'material-qty': '1.000' });
  await control(page, 'add-material').click({ delay: 100 });
  await expect(control(page, 'material-row')).toHaveCount(3);
});

test('a tap below the e-mail counts although leaving it brings up its hint', async ({ page }) => {
  await openCallOut(page);
  await tap(page, 'more-details');
  await fill(page, { 'client-email': 'info@keller' });
  await control(page, 'add-time').click({ delay: 100 });
  await expect(control(page, 'email-hint')).toHaveCount(1);
  await expect(control(page, 'time-end')).toHaveCount(1);
});
