// Walks through the web build and pictures it. Usage: npm run screenshots [-- FOLDER LANGUAGE SCHEME WIDTH]
// Without arguments it writes the README's pictures; with a folder, every screen.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { launchChromium, openWebBuild } from './webBuild.mjs';

const [folder, language = 'en', colorScheme = 'light', width = '390'] = process.argv.slice(2);
const target = folder ?? 'docs/images';
const README_PICTURES = ['home', 'editor', 'signature'];
mkdirSync(target, { recursive: true });

const browser = await launchChromium();
const page = await openWebBuild(browser, { viewport: { width: Number(width), height: 844 }, colorScheme });
page.setDefaultTimeout(10_000);

const control = (id) => page.getByTestId(id).filter({ visible: true }).first();
async function tap(...ids) {
  for (const id of ids) await control(id).click();
}
async function fill(values) {
  for (const [id, value] of Object.entries(values)) await control(id).fill(value);
}
async function picture(name) {
  if (!folder && !README_PICTURES.includes(name)) return;
  await page.waitForTimeout(400);
  await page.screenshot({ path: `${target}/${name}.png` });
}

await tap(`language-${language}`);
await fill({
  'onboarding-company': 'Muster Sanitär',
  'onboarding-address': 'Werkstrasse 1\n8004 Zürich',
  'onboarding-name': 'M. Muster',
});
await picture('welcome');
await tap('onboarding-done');
await picture('empty');
await tap('new-report', 'add-time');
await fill({
  'time-start': '7',
  'time-end': '1200',
  'time-break': '30',
  'client-name': 'Verwaltung Beispiel AG',
  'site-address': 'Beispielweg 4, 8004 Zürich',
});
await control('time-rate').selectOption('150');
await control('type-site').scrollIntoViewIfNeeded();
await picture('editor');
await tap('add-material');
await fill({ 'material-name': 'Kupferrohr 15 mm', 'material-qty': '1,5', 'material-unit': 'm' });
await picture('materials');
await tap('task');
await fill({ notes: 'Leitung ersetzt. Dichtheit geprüft.' });
await picture('tasks');
await tap('add-material');
await picture('upgrade');
await tap('back', 'sign');
await fill({ 'signer-name': 'R. Keller' });
const pad = await control('signature-pad').boundingBox();
for (let step = 0; step <= 90; step++) {
  const x = 0.12 + step / 120 + Math.cos(step / 2.4) * 0.05;
  await page.mouse.move(
    pad.x + pad.width * x,
    pad.y + pad.height * (0.45 + Math.sin(step / 2.4) * (0.25 - step / 480)),
  );
  if (step === 0) await page.mouse.down();
}
await page.mouse.up();
await picture('signature');
await tap('signature-confirm');
const html = await control('pdf-pages').getAttribute('srcdoc');
await picture('preview');
await tap('back');
await picture('signed');
await tap('edit-signed');
await picture('dialog');
await tap('dialog-cancel', 'back', 'new-report', 'date-yesterday');
await picture('suggestions');
await fill({ 'client-name': 'Bäckerei Muster' });
await tap('span-suggestion', 'back');
await picture('home');
await tap('tab-monthly');
await picture('monthly');
await tap('open-settings');
await picture('settings');
for (const name of ['technicians', 'template', 'language', 'backup', 'about']) {
  await tap(`settings-${name}`);
  await picture(name);
  if (name === 'template') {
    await page.getByTestId('slot-row').nth(5).scrollIntoViewIfNeeded();
    await picture('slots');
  }
  await tap('back');
}
await tap('settings-companies', 'company-row');
await picture('company');

const sheet = await browser.newPage();
await sheet.setContent(html);
const input = await sheet.pdf({ preferCSSPageSize: true });
execFileSync('pdftoppm', ['-png', '-r', '80', '-singlefile', '-', `${target}/pdf`], { input });
await browser.close();
