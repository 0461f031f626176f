// Walks through the web build and writes the README's pictures.
import { execFileSync } from 'node:child_process';

import { launchChromium, openWebBuild } from './webBuild.mjs';

const FOLDER = 'docs/images';

const browser = await launchChromium();
const page = await openWebBuild(browser, { viewport: { width: 390, height: 844 } });
page.setDefaultTimeout(10_000);

const control = (id) => page.getByTestId(id).filter({ visible: true }).first();
async function tap(...ids) {
  for (const id of ids) await control(id).click();
}
async function fill(values) {
  for (const [id, value] of Object.entries(values)) await control(id).fill(value);
}
async function picture(name) {
  await page.waitForTimeout(400);
  await page.screenshot({ path: `${FOLDER}/${name}.png` });
}

await tap('language-en');
await fill({
  'onboarding-company': 'Muster Sanitär',
  'onboarding-address': 'Werkstrasse 1\n8004 Zürich',
  'onboarding-name': 'M. Muster',
});
await tap('onboarding-done');
await tap('new-report', 'add-time');
await fill({
  'time-start': '7',
  'time-end': '1200',
  'time-break': '30',
  'client-name': 'Verwaltung Beispiel AG',
  'site-address': 'Beispielweg 4, 8004 Zürich',
});
await control('time-rate').selectOption('150');

await tap('add-material');
await fill({ 'material-name': 'Kupferrohr 15 mm', 'material-qty': '1,5', 'material-unit': 'm' });
await tap('task');
await fill({ notes: 'Leitung ersetzt. Dichtheit geprüft.' });
await tap('back', 'report-row');
await picture('editor');
await tap('sign');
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
await tap('preview-done', 'new-report', 'date-yesterday');
await fill({ 'client-name': 'Bäckerei Muster' });
await tap('span-suggestion', 'back');
await picture('home');
await tap('tab-monthly');
await picture('month');

const sheet = await browser.newPage();
await sheet.setContent(html);
const input = await sheet.pdf({ preferCSSPageSize: true });
execFileSync('pdftoppm', ['-png', '-r', '80', '-singlefile', '-', `${FOLDER}/pdf`], { input });
await browser.close();
