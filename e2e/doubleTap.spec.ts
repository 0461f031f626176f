import { expect, test } from '@playwright/test';

import {
  control,
  drawSignature,
  fill,
  onboard,
  openSetting,
  tap,
  taps,
  type,
  until,
  writeReport,
} from './support/app';

async function centreOf(target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The second half waits until `between` has seen the new control, as a slower finger would on a faster phone. */
const DOUBLE_TAPS = {
  async mouse(page, { x, y }, between) {
    await page.mouse.click(x, y);
    await between();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
  },
  async finger(page, point, between, pauseMs = 150) {
    const browser = await page.context().newCDPSession(page);
    const start = Date.now();
    async function touch(atMs, touchPoint) {
      const send = (type, touchPoints, ms) =>
        browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (start + ms) / 1000 });
      await send('touchStart', [touchPoint], atMs);
      await send('touchEnd', [], atMs + 40);
    }
    await touch(0, point);
    await between();
    await touch(40 + pauseMs, { x: point.x + 3, y: point.y + 3 });
  },
};

const idAt = (page, point) =>
  page.evaluate(
    ({ x, y }) => document.elementFromPoint(x, y).closest('[data-testid]')?.dataset.testid,
    point,
  );

/** Fails unless `nextId` does come under the finger. */
async function doubleTapOnto(page, input, point, nextId, pauseMs = undefined) {
  const first = await page.evaluateHandle(({ x, y }) => document.elementFromPoint(x, y), point);
  async function between() {
    await page.waitForFunction(
      ([element, { x, y }]) => document.elementFromPoint(x, y) !== element,
      [first, point],
    );
    await expect.poll(() => idAt(page, point)).toBe(nextId);
  }
  await DOUBLE_TAPS[input](page, point, between, pauseMs);
  // Time for what must not happen.
  await page.waitForTimeout(400);
}

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => onboard(page));

for (const input of Object.keys(DOUBLE_TAPS)) {
  test.describe(`a double tap by ${input}`, () => {
    test('on a bin removes one row, and leaves the others alone', async ({ page }) => {
      await writeReport(page);
      await page.setViewportSize({ width: 390, height: 1400 });
      for (const start of [13, 15, 17, 19, 21]) {
        await tap(page, 'add-time');
        await fill(page, { 'time-start': `${start}:00`, 'time-end': `${start + 1}:00` });
      }
      await control(page, 'time-row').first().click();
      await doubleTapOnto(page, input, await centreOf(control(page, 'remove-time')), 'time-row');
      await expect(control(page, 'total-raw')).toHaveText('5 h');
      await expect(control(page, 'time-row')).toHaveCount(5);
      await expect(control(page, 'time-start')).toHaveCount(0);
    });

    test('on Delete does not confirm the dialog', async ({ page }) => {
      await writeReport(page);
      // So low that the dialog's button comes to lie where the menu's was.
      await page.setViewportSize({ width: 390, height: 420 });
      await taps(page, 'back', 'report-row', 'report-menu', 'delete-report');
      const point = await centreOf(control(page, 'dialog-confirm'));
      await taps(page, 'dialog-cancel', 'report-menu');
      await centreOf(control(page, 'delete-report'));
      await doubleTapOnto(page, input, point, 'dialog-confirm');
      await taps(page, 'dialog-cancel', 'back');
      await until(page, 'report-row');
    });

    test('on Confirm does not reach Share', async ({ page }) => {
      await writeReport(page);
      await tap(page, 'sign');
      await type(page, 'signer-name', 'R. Keller');
      await drawSignature(page);
      const point = await centreOf(control(page, 'signature-confirm'));
      const pages = control(page, 'pdf-pages');
      await DOUBLE_TAPS[input](page, point, async () => {
        await expect(pages.contentFrame().getByText('R. Keller')).toBeVisible();
        await pages.evaluate(
          (frame) => void (frame.contentWindow.print = () => (frame.dataset.printed = 'yes')),
        );
      });
      await page.waitForTimeout(400);
      await expect(pages).not.toHaveAttribute('data-printed');
      await page.mouse.click(point.x, point.y);
      await expect(pages).toHaveAttribute('data-printed');
    });

    test('on a stepper counts twice', async ({ page }) => {
      await taps(page, 'new-report', 'add-material');
      await fill(page, { 'material-qty': '1', 'material-name': 'Valve' });
      const more = page.getByRole('button', { name: 'More: Quantity' });
      await DOUBLE_TAPS[input](page, await centreOf(more), () => {});
      await expect(control(page, 'material-qty')).toHaveValue('3');
    });

    test('on Back goes back one screen', async ({ page }) => {
      await openSetting(page, 'about');
      await doubleTapOnto(page, input, await centreOf(control(page, 'back')), 'back');
      await until(page, 'settings-about');
    });

    test('does not close the sheet that it opens', async ({ page }) => {
      await tap(page, 'tab-monthly');
      await doubleTapOnto(page, input, await centreOf(control(page, 'month-title')), 'sheet-backdrop');
      await until(page, 'sheet-done');
    });
  });
}

test('two taps with a pause between them both count', async ({ page }) => {
  await openSetting(page, 'about');
  await doubleTapOnto(page, 'finger', await centreOf(control(page, 'back')), 'back', 450);
  await until(page, 'new-report');
});

test('two single clicks on one spot both count, however quick', async ({ page }) => {
  await openSetting(page, 'about');
  const { x, y } = await centreOf(control(page, 'back'));
  await page.mouse.click(x, y);
  await page.mouse.click(x, y);
  await until(page, 'new-report');
});
