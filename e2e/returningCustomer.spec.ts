import { expect, test } from '@playwright/test';

import {
  addMaterial,
  control,
  drawSignature,
  onboard,
  pdfPages,
  restart,
  sign,
  type,
  writeReport,
} from './support/app';

/** Notes every touch and keystroke that reaches the page, by the control that it lands on. */
async function recordInput(page) {
  const events = [];
  await page.exposeFunction('noteInput', (event) => events.push(event));
  await page.evaluate(() => {
    for (const kind of ['pointerdown', 'keydown', 'input', 'change']) {
      const note = ({ target }) =>
        window['noteInput']({ kind, id: target.closest('[data-testid]')?.dataset.testid });
      addEventListener(kind, note, true);
    }
  });
  return events;
}

/** Only scrolls up or down, then touches the screen, so whatever is closed, covered or off to the side is missed. */
async function touch(page, ...ids) {
  for (const id of ids) {
    const target = control(page, id).first();
    await expect(target).toBeEnabled();
    await target.evaluate((element) => {
      let scroller = element;
      while (scroller && getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
      scroller?.scrollBy(0, element.getBoundingClientRect().top - innerHeight / 2);
    });
    // The time that a person takes to find it; any sooner could pass for a double tap.
    await page.waitForTimeout(500);
    const { x, y, width, height } = await target.boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
  }
}

test('a returning customer takes 9 taps, a signature and no typing', async ({ page }) => {
  await onboard(page);
  await writeReport(page);
  await type(page, 'site-address', 'Rue du Lac 4');
  await addMaterial(page);
  await sign(page);
  await restart(page);

  const events = await recordInput(page);
  await touch(page, 'new-report', 'client-suggestion', 'span-suggestion', 'material-suggestion', 'task');
  await touch(page, 'sign', 'signer-suggestion');
  await drawSignature(page);
  await touch(page, 'signature-confirm');
  const sheet = pdfPages(page).locator('body');
  for (const text of ['No. 0002', 'Favre', 'Rue du Lac 4', '6.75', 'Copper pipe', 'Repair', 'R. Keller'])
    await expect(sheet).toContainText(text);
  await sheet.evaluate((body) => void (window.print = () => body.setAttribute('data-printed', 'yes')));
  await touch(page, 'share');
  await expect(sheet).toHaveAttribute('data-printed', 'yes');

  expect(events.filter(({ kind }) => kind !== 'pointerdown')).toEqual([]);
  expect(events.filter(({ id }) => id !== 'signature-pad')).toHaveLength(9);
});
