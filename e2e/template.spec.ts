import { expect, test } from '@playwright/test';

import { control, onboard, openSetting } from './support/app';
import { settle } from './support/tour';

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await openSetting(page, 'template');
  await control(page, 'slot-row')
    .first()
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
});

const topOf = async (target) => (await target.boundingBox()).y;

/** A finger that moves as soon as it lands. */
async function swipe(page, target, distance) {
  const { x, y, width, height } = await target.boundingBox();
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ x: x + width / 2, y: y + height / 2 + offset })),
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 25; step++) await touch('touchMove', (distance * step) / 25);
  await touch('touchEnd');
}

test('a finger drags a checkbox by its grip without resting on it first', async ({ page }) => {
  const rows = control(page, 'slot-row');
  await swipe(
    page,
    page.getByLabel('Drag: Repair'),
    (await topOf(rows.nth(2))) - (await topOf(rows.first())),
  );
  await expect(control(page, 'slot-label').nth(2)).toHaveValue('Repair');
  await expect(control(page, 'slot-section')).toHaveCount(0);
});

test('a tap on a grip opens its row, and a swipe over the names still scrolls the page', async ({ page }) => {
  const names = control(page, 'slot-label');
  await page.getByLabel('Drag: Repair').tap();
  await expect(control(page, 'slot-section')).toBeVisible();
  const before = await topOf(names.first());
  await swipe(page, names.nth(2), -200);
  await expect.poll(() => topOf(names.first())).toBeLessThan(before - 100);
  await expect(names.nth(2)).toHaveValue('Installation');
});

test('a checkbox that was just renamed, and so is open, can be dragged', async ({ page }) => {
  const names = control(page, 'slot-label');
  await names.first().fill('Descaling');
  await expect(control(page, 'slot-reset')).toBeVisible();
  await settle(page);
  const { height } = await control(page, 'slot-row').nth(1).boundingBox();
  await swipe(page, page.getByLabel('Drag: Descaling'), height);
  await expect(names.nth(1)).toHaveValue('Descaling');
});

test('a double tap on Move down does not move the next checkbox back over it', async ({ page }) => {
  await page.getByLabel('Move down: Repair').dblclick();
  await settle(page);
  await expect(control(page, 'slot-label').nth(1)).toHaveValue('Repair');
});
