import { expect, test } from '@playwright/test';

import {
  buyFromPrompt,
  control,
  drawSignature,
  exportBackup,
  onboard,
  openSetting,
  pdfPages,
  pickBackup,
  tap,
  type,
} from './support/app';
import { picture } from './support/pictures';
import { printWithChromium, readPdf } from './support/printing';

const MANAGER = 'Verwaltung Beispiel AG';

test('a working week, on free and then on Pro', async ({ page, context, browser }, info) => {
  test.setTimeout(180_000);
  const at = (time) => page.clock.setSystemTime(new Date(`2027-${time}:00+01:00`));
  const look = (name) => picture(page, 'week', name);
  async function taps(...ids) {
    for (const id of ids) await control(page, id).first().click();
  }
  async function enterTime(start, end, rate = '100') {
    await tap(page, 'add-time');
    await type(page, 'time-start', start);
    await type(page, 'time-end', end);
    await control(page, 'time-rate').selectOption(rate);
  }
  async function work(...time) {
    await enterTime(...time);
    await taps('task');
  }
  async function confirmAs(name) {
    await type(page, 'signer-name', name);
    await drawSignature(page);
    await look('signing');
    await tap(page, 'signature-confirm');
    await expect(pdfPages(page).getByText(name)).toBeVisible();
  }
  async function printed(name, from = page) {
    const html = await control(from, 'pdf-pages').getAttribute('srcdoc');
    const printer = await context.newPage();
    const path = process.env.PICTURES
      ? `${process.env.PICTURES}/week/${name}.pdf`
      : info.outputPath(`${name}.pdf`);
    const pages = readPdf(await printWithChromium(printer, html, path));
    await printer.close();
    await picture(from, 'week', name);
    return pages.map(({ text }) => text).join(' ');
  }
  await at('01-25T08:00');
  await onboard(page);

  await test.step('three call-outs for one property manager', async () => {
    for (const [call, site] of ['Seeweg 1', 'Bergweg 2', 'Talweg 3'].entries()) {
      await tap(page, 'new-report');
      if (call === 0) await type(page, 'client-name', MANAGER);
      else await taps('client-suggestion');
      // A site is filled in only while the client has just one.
      await taps(call === 1 ? 'new-site' : 'site-address');
      await page.keyboard.type(site);
      await expect(control(page, 'site-address')).toHaveValue(site);
      await work(`${8 + 2 * call}`, `${9 + 2 * call}.30`);
      await tap(page, 'sign');
      await confirmAs('R. Keller');
      await tap(page, 'preview-done');
    }
    await expect(control(page, 'report-row')).toContainText(['Talweg 3', 'Bergweg 2', 'Seeweg 1']);
    await look('three-call-outs');
  });

  await test.step('a French-speaking customer', async () => {
    await at('01-26T11:00');
    await tap(page, 'new-report');
    await type(page, 'client-name', 'Favre');
    await work('8h15', '1045');
    await taps('sign', 'report-language', 'language-fr');
    await confirmAs('C. Favre');
    expect(await printed('french')).toMatch(/Rapport de travail.*2,50.*Réparation/);
    await tap(page, 'preview-done');
  });

  await test.step('an absent tenant, who speaks Italian', async () => {
    await tap(page, 'new-report');
    await type(page, 'client-name', 'Rossi');
    await work('14', '1420');
    await type(page, 'notes', 'Nessuno in casa.');
    await taps('create-pdf', 'report-language', 'language-it');
    await expect(pdfPages(page).getByText('Non firmato')).toBeVisible();
    expect(await printed('unsigned')).toMatch(/Luogo, data.*Nome, firma/);
    await taps('share', 'preview-done');
    await expect(control(page, 'report-row').first()).toContainText('Exported · Not signed');
  });

  await test.step('a night emergency, written up after midnight', async () => {
    await at('01-28T01:40');
    await taps('new-report', 'date-yesterday');
    await type(page, 'client-name', 'Bäckerei Muster');
    await work('2230', '130', '200');
    await expect(control(page, 'total-weighted')).toHaveText('6 h');
    await look('night');
    await tap(page, 'sign');
    await confirmAs('B. Muster');
    expect(await printed('night')).toMatch(/27\.01\.2027.*22:30 01:30 \+1/);
  });

  await test.step('a correction after signing', async () => {
    await taps('back', 'edit-signed', 'dialog-confirm', 'add-material');
    await type(page, 'material-name', 'Ball valve');
    await tap(page, 'sign');
    await confirmAs('B. Muster');
    expect(await printed('revision')).toMatch(/No\. 0006 · Revision 2.*Ball valve/);
    await tap(page, 'preview-done');
  });

  await test.step('the eleventh report', async () => {
    await at('01-29T17:00');
    for (let hour = 8; hour < 13; hour++) {
      await taps('new-report', 'type-day');
      await enterTime(`${hour}`, `${hour + 1}`);
      await tap(page, 'day-done');
    }
    await expect(control(page, 'history-banner')).toContainText('1 report is hidden');
    await look('eleventh');
    await tap(page, 'tab-monthly');
    await expect(control(page, 'month-total-raw')).toHaveText('13.83 h');
    await look('month-on-free');
    await tap(page, 'month-export');
    expect(await printed('month-incomplete')).toContain('1 hidden report is left out');
  });

  await test.step('month end for the accountant', async () => {
    await at('02-01T08:00');
    await page.reload();
    await taps('tab-monthly', 'month-previous');
    await buyFromPrompt(page);
    await expect(control(page, 'month-total-raw')).toHaveText('15.33 h');
    await expect(control(page, 'month-total-weighted')).toHaveText('18.33 h');
    await expect(control(page, 'day-total').first()).toContainText('4:30');
    await look('month-on-pro');
    await tap(page, 'month-export');
    const text = await printed('month');
    expect(text).toMatch(/Total 15:20 15\.33 18\.33/);
    expect(text).not.toMatch(/Incomplete|Free version/);
  });

  await test.step('a move to a new phone', async () => {
    await tap(page, 'back');
    await openSetting(page, 'backup');
    const backup = await exportBackup(page);
    const newPhone = await (await browser.newContext()).newPage();
    await newPhone.goto('/');
    await pickBackup(newPhone, backup, 'onboarding-restore');
    await tap(newPhone, 'dialog-confirm');
    await tap(newPhone, 'history-banner');
    await buyFromPrompt(newPhone);
    await expect(control(newPhone, 'report-row')).toHaveCount(11);
    await control(newPhone, 'report-row').last().click();
    await tap(newPhone, 'create-pdf');
    expect(await printed('new-phone', newPhone)).toMatch(/Seeweg 1.*No\. 0001.*R\. Keller/);
  });
});
