import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { monthOfReports, sampleSetup } from '../../tests/pdf/samples';
import { backupJson } from '../../tests/support/backupJson';

/** Screens lower in the stack stay in the page, hidden. */
export const control = (page, id) => page.getByTestId(id).filter({ visible: true });
export const tap = (page, id) => control(page, id).last().click();
export const type = (page, id, text) => control(page, id).last().fill(text);
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
export const pdfPages = (page) => page.frameLocator('iframe[data-testid="pdf-pages"]');

export const until = (page, id) => expect(control(page, id).first()).toBeVisible({ timeout: 10_000 });

export async function taps(page, ...ids) {
  for (const id of ids) await tap(page, id);
}

export async function fill(page, values) {
  for (const [id, text] of Object.entries(values)) await type(page, id, text);
}

export async function onboard(page) {
  await page.goto('/');
  await tap(page, 'language-en');
  await type(page, 'onboarding-company', 'Muster Sanitär');
  await tap(page, 'onboarding-done');
  await expect(control(page, 'new-report')).toBeVisible();
}

/** The app always starts on Home, and autosave lands within half a second. */
export async function restart(page) {
  await page.waitForTimeout(700);
  await page.reload();
  await expect(control(page, 'new-report')).toBeVisible();
}

export async function openSetting(page, name) {
  await tap(page, 'open-settings');
  await tap(page, `settings-${name}`);
}

/** Leaves a new report of 4.5 hours at 150% open. */
export async function writeReport(page, client = 'Favre') {
  await tap(page, 'new-report');
  await type(page, 'client-name', client);
  await tap(page, 'add-time');
  await type(page, 'time-start', '07:00');
  await type(page, 'time-end', '12:00');
  await type(page, 'time-break', '30');
  await control(page, 'time-rate').selectOption('150');
}

export const editorHeight = (page) =>
  control(page, 'report-body').evaluate((body) => {
    let scroller = body;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    return scroller.scrollHeight;
  });

export async function addMaterial(page) {
  await tap(page, 'add-material');
  await type(page, 'material-name', 'Copper pipe');
  await type(page, 'material-qty', '2');
}

export async function drawSignature(page) {
  const pad = control(page, 'signature-pad');
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width * 0.2, y + height / 2);
  await page.mouse.down();
  for (let step = 1; step <= 20; step++)
    await page.mouse.move(x + width * (0.2 + step * 0.03), y + height * (0.5 + Math.sin(step) / 5));
  await page.mouse.up();
}

/** From the editor to the signed PDF. */
export async function sign(page) {
  await tap(page, 'sign');
  await type(page, 'signer-name', 'R. Keller');
  await drawSignature(page);
  await tap(page, 'signature-confirm');
  await expect(pdfPages(page).getByText('R. Keller')).toBeVisible();
}

export async function buyFromPrompt(page) {
  await tap(page, 'upgrade-buy');
  await expect(control(page, 'upgrade-screen')).toHaveCount(0);
}

export async function exportBackup(page) {
  const download = page.waitForEvent('download');
  await taps(page, 'backup-export', 'dialog-confirm');
  return readFile(await (await download).path(), 'utf8');
}

export function backupOf(count, month = undefined, language = 'en') {
  const setup = sampleSetup(language);
  const reports = monthOfReports(setup, count, month);
  return backupJson({ setup, reports, exportedAt: new Date().toISOString() });
}

/** The files that each page was given. */
export const pickedBackups = new WeakMap();

export async function pickBackup(page, text, button = 'backup-import') {
  pickedBackups.set(page, [...(pickedBackups.get(page) ?? []), text]);
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  await (
    await chooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** From Home to Home. */
export async function restoreBackup(page, text) {
  await openSetting(page, 'backup');
  await pickBackup(page, text);
  await tap(page, 'dialog-confirm');
  await expect(control(page, 'toast')).toContainText('Backup restored');
  await restart(page);
}
