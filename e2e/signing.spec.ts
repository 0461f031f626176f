import { expect, test } from '@playwright/test';

import { buyFromPrompt, control, drawSignature, pdfPages, shown, tap, taps } from './support/app';
import { openReturningJob, openSigning } from './support/signing';
import { settle } from './support/tour';
import { TYPED } from './support/tourSteps';

const WHOLE = { ratio: 0.99 };
const padBox = (page) => control(page, 'signature-pad').boundingBox();

/** What a phone's status and navigation bars leave of its screen. */
const PHONES = {
  '360 × 740': { width: 360, height: 740 - 24 - 48 },
  '375 × 667': { width: 375, height: 667 - 20 },
};

for (const [phone, viewport] of Object.entries(PHONES)) {
  test(`on ${phone} the whole job shows above the pad without scrolling, in every language`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openSigning(page, 'en');
    for (const language of ['de', 'fr', 'it', 'en']) {
      await taps(page, 'report-language', `language-${language}`);
      await expect(control(page, 'sign-total')).toHaveText(/^8[.,]98 h$/);
      for (const text of [TYPED.company, TYPED.client, '26.01.2027'])
        await expect(shown(page, text)).toBeInViewport(WHOLE);
      for (const part of ['total', 'weighted', 'tasks', 'materials', 'details'])
        await expect(control(page, `sign-${part}`)).toBeInViewport(WHOLE);
      for (const id of ['signer-name', 'signature-pad', 'signature-confirm'])
        await expect(control(page, id)).toBeInViewport(WHOLE);
      await expect(control(page, 'summary-more')).toHaveCount(0);
    }
    const before = await padBox(page);
    await drawSignature(page);
    expect(await padBox(page)).toEqual(before);
    await tap(page, 'signer-suggestion');
    expect(await padBox(page)).toEqual(before);
  });
}

test('on the smallest phone the total shows at once, and the name comes into view when it is needed', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 548 });
  await openSigning(page, 'de');
  await expect(control(page, 'sign-total')).toBeInViewport(WHOLE);
  await expect(control(page, 'summary-more')).toBeVisible();
  await drawSignature(page);
  await expect(control(page, 'signer-name')).toBeInViewport(WHOLE);
  await control(page, 'signer-name').fill('R. Keller');
  // As when a keyboard opens.
  await page.setViewportSize({ width: 320, height: 400 });
  await expect(control(page, 'signer-name')).toBeInViewport(WHOLE);
});

/** Runs on the printed image. */
async function inspectInk(image) {
  await image.decode();
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  context.drawImage(image, 0, 0);
  const hasInk = (x, y) => context.getImageData(x, y, 6, 6).data.some((value) => value > 60);
  const corners = [0, width - 6].flatMap((x) => [0, height - 6].map((y) => hasInk(x, y)));
  return { corners, middle: hasInk(width / 2, height / 2), shape: width / height };
}

for (const [width, height] of [
  [320, 568],
  [375, 667],
  [360, 640],
  [820, 1180],
  [1180, 820],
]) {
  test(`on ${width} × ${height} ink in each corner lies under the finger and reaches the PDF`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await openSigning(page, 'de');
    await tap(page, 'signer-suggestion');
    await settle(page);
    const pad = await padBox(page);
    for (const x of [pad.x + 6, pad.x + pad.width - 26]) {
      for (const y of [pad.y + 6, pad.y + pad.height - 26]) {
        const [outerX, outerY] = [x === pad.x + 6 ? 0 : 20, y === pad.y + 6 ? 0 : 20];
        await page.mouse.move(x + 20 - outerX, y + 20 - outerY);
        await page.mouse.down();
        await page.mouse.move(x + outerX, y + outerY, { steps: 4 });
        await page.mouse.up();
        const ink = await control(page, 'signature-pad')
          .locator('path')
          .last()
          .evaluate((path) => path.getBoundingClientRect().toJSON());
        expect(Math.hypot(ink.x - x, ink.y - y, ink.width - 20, ink.height - 20)).toBeLessThan(1);
      }
    }
    await tap(page, 'signature-confirm');
    const { corners, middle, shape } = await pdfPages(page).locator('img').last().evaluate(inspectInk);
    expect({ corners, middle }).toEqual({ corners: [true, true, true, true], middle: false });
    expect(shape / ((pad.width - 7) / (pad.height - 7))).toBeCloseTo(1, 1);
  });
}

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a second touch does not end the stroke', async ({ page, context }) => {
    await openSigning(page, 'de');
    await settle(page);
    const { x, y } = await padBox(page);
    const screen = await context.newCDPSession(page);
    const send = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    const finger = (along) => ({ id: 1, x: x + along, y: y + 40 });
    const palm = { id: 2, x: x + 300, y: y + 120 };
    await send('touchStart', finger(20));
    await send('touchMove', finger(80));
    await send('touchStart', finger(80), palm);
    await send('touchMove', finger(140), palm);
    await send('touchEnd', palm);
    await send('touchMove', finger(220));
    await send('touchEnd');
    const ink = control(page, 'signature-pad').locator('path');
    await expect(ink).toHaveCount(1);
    const box = await ink.evaluate((path) => path.getBoundingClientRect().toJSON());
    expect([box.width, box.height].map(Math.round)).toEqual([200, 0]);
  });
});

test('Confirm does not wait for the browser to be idle, as a blob would', async ({ page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.toBlob = () => {}));
  await openSigning(page, 'de');
  await drawSignature(page);
  await taps(page, 'signer-suggestion', 'signature-confirm');
  await expect(pdfPages(page).getByText(TYPED.person)).toBeVisible();
});

test('Smart Share after buying prints the pages without the watermark, and addresses the mail', async ({
  page,
}) => {
  await openReturningJob(page, 'en');
  await taps(page, 'create-pdf', 'smart-share');
  await page.evaluate(() => {
    window.printed = [];
    const watch = ({ contentWindow: pages }) => {
      if (pages) pages.print = () => window.printed.push(pages.document.body.textContent);
    };
    watch(document.querySelector('iframe'));
    document.addEventListener('load', ({ target }) => watch(target), true);
    // Caught here, so that no mail program starts.
    window.navigation.addEventListener('navigate', (event) => {
      window.mailLink = event.destination.url;
      event.preventDefault();
    });
  });
  await buyFromPrompt(page);
  await expect
    .poll(() => page.evaluate(() => window.mailLink))
    .toBe(`mailto:r%26d@keller.example?subject=${encodeURIComponent(`Report 0142 – ${TYPED.client}`)}`);
  const printed = await page.evaluate(() => window.printed);
  expect(printed).toEqual([expect.stringContaining('Füllventil')]);
  expect(printed[0]).not.toContain('Free version');
  await tap(page, 'back');
  await expect(control(page, 'report-status')).toContainText('Exported');
});
