import { expect, test } from '@playwright/test';

import {
  addMaterial,
  control,
  drawSignature,
  onboard,
  pdfPages,
  restart,
  sign,
  writeReport,
} from './support/app';

test('a returning customer takes at most 10 taps and no typing', async ({ page }) => {
  await onboard(page);
  await writeReport(page);
  await addMaterial(page);
  await sign(page);
  await restart(page);

  let taps = 0;
  async function tapEach(...ids) {
    for (const id of ids) {
      await control(page, id).first().click();
      taps++;
    }
  }
  await tapEach(
    'new-report',
    'client-suggestion',
    'span-suggestion',
    'material-suggestion',
    'task',
    'sign',
    'signer-suggestion',
  );
  await drawSignature(page);
  await tapEach('signature-confirm');
  for (const text of ['No. 0002', 'Favre', '6.75', 'Copper pipe', 'Repair', 'R. Keller'])
    await expect(pdfPages(page).locator('body')).toContainText(text);

  const sheet = pdfPages(page).locator('body');
  await sheet.evaluate((body) => void (window.print = () => body.setAttribute('data-printed', 'yes')));
  await tapEach('share');
  await expect(sheet).toHaveAttribute('data-printed', 'yes');
  expect(taps).toBeLessThanOrEqual(10);
});
