import { expect } from '@playwright/test';

import { backupOf, buyFromPrompt, control, drawSignature, openSetting, pickBackup, tap, type } from './app';

/** Long, as real ones get. */
export const TYPED = {
  company: 'Kovačević & Şahin Haustechnik GmbH',
  client: 'Immobilien und Treuhand Beispiel Zürich Nord AG',
  site: 'Beispielweg 124, 8050 Zürich',
  signer: 'R. Keller',
  person: 'Maria Beispiel-Muster',
  material: 'Kupferrohr',
  unit: 'pauschal',
};

async function fill(page, values) {
  for (const [id, text] of Object.entries(values)) await type(page, id, text);
}

/** Takes a new user to every screen, dialog and sheet, on free and then on Pro, and calls `visit` at each. */
export async function tour(page, language, visit) {
  const taps = async (...ids) => {
    for (const id of ids) await tap(page, id);
  };
  const until = (id) => expect(control(page, id).first()).toBeVisible();
  await page.clock.setSystemTime(new Date('2027-01-26T10:00:00+01:00'));
  await page.goto('/');
  await taps(`language-${language}`, 'onboarding-done');
  await visit('welcome');
  await fill(page, { 'onboarding-company': TYPED.company, 'onboarding-name': TYPED.person });
  await taps('onboarding-done');
  await until('empty-state');
  await visit('home-empty');
  await taps('tab-monthly');
  await until('month-total-raw');
  await visit('month-empty');
  await taps('month-title');
  await visit('month-sheet');
  await taps('sheet-done', 'tab-reports', 'new-report');

  await fill(page, { 'client-name': TYPED.client, 'site-address': TYPED.site });
  await visit('editor-head');
  await taps('add-time');
  await fill(page, { 'time-start': '7', 'time-end': '2130', 'time-break': '999' });
  await taps('sign');
  await visit('editor-blocked');
  await fill(page, { 'time-break': '45' });
  await control(page, 'time-rate').selectOption('150');
  await taps('add-material', 'remove-material');
  await visit('editor-undo');
  await taps('add-material');
  await fill(page, { 'material-name': TYPED.material, 'material-qty': '12.75', 'material-unit': TYPED.unit });
  await visit('editor-material');
  await taps('add-material');
  await visit('upgrade');
  await taps('back', 'task');
  await visit('editor-tasks');
  await taps('create-pdf');
  await until('pdf-pages');
  await visit('preview-unsigned');
  await taps('back', 'sign');
  await until('signature-pad');
  await visit('signature');
  await taps('report-language');
  await visit('language-sheet');
  await taps('sheet-done');
  await drawSignature(page);
  await visit('signature-nameless');
  await fill(page, { 'signer-name': TYPED.signer });
  await taps('signature-confirm');
  await until('pdf-pages');
  await visit('preview');
  await taps('back');
  await visit('signed');
  await taps('edit-signed');
  await visit('edit-dialog');
  await taps('dialog-cancel', 'delete-report');
  await visit('delete-dialog');
  await taps('dialog-cancel', 'back');
  await until('report-row');
  await visit('home');

  await taps('new-report');
  await until('client-suggestion');
  await visit('editor-suggestions');
  await taps('back', 'open-settings');
  await visit('settings');
  for (const [name, form] of [
    ['companies', 'company'],
    ['technicians', 'technician'],
    ['template'],
    ['language'],
    ['about'],
  ]) {
    await taps(`settings-${name}`);
    await visit(name);
    if (form) {
      await taps(`${form}-row`);
      await visit(form);
      await taps('back');
    }
    await taps('back');
  }
  await taps('settings-backup');
  await visit('backup');
  await pickBackup(page, backupOf(40, '2027-01', language));
  await until('dialog-confirm');
  await visit('import-dialog');
  await taps('dialog-confirm');
  await until('toast');
  await page.reload();
  await until('history-banner');
  await visit('home-banner');
  await taps('tab-monthly');
  await until('month-incomplete');
  await visit('month-incomplete');

  await openSetting(page, 'technicians');
  await taps('add-technician');
  await buyFromPrompt(page);
  await fill(page, { 'technician-name': TYPED.person });
  await taps('save');
  await until('technician-row');
  await taps('back', 'back', 'tab-reports', 'new-report', 'date-yesterday');
  await taps('report-technician', 'span-suggestion', 'same-times');
  await control(page, 'time-rate').first().selectOption('100');
  await control(page, 'time-rate').last().selectOption('200');
  await visit('editor-crew');
  await taps('back', 'tab-monthly');
  await until('day-total');
  await visit('month');
}
