import { control, fill, openSetting, pickBackup, tap, taps, until } from './app';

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

/** A first launch, on Tuesday 26 January 2027 at 10:00. */
export async function openWelcome(page, language) {
  await page.clock.setSystemTime(new Date('2027-01-26T10:00:00+01:00'));
  await page.goto('/');
  await tap(page, `language-${language}`);
}

/** Ends on an empty Home, on free. */
export async function startEmpty(page, language) {
  await openWelcome(page, language);
  await fill(page, { 'onboarding-company': TYPED.company, 'onboarding-name': TYPED.person });
  await tap(page, 'onboarding-done');
  await until(page, 'empty-state');
}

/** Ends on Home with the backup's data, on free. */
export async function startRestored(page, language, backup) {
  await openWelcome(page, language);
  await pickBackup(page, backup, 'onboarding-restore');
  await tap(page, 'dialog-confirm');
  await until(page, 'toast');
  await page.reload();
  await until(page, 'new-report');
}

/** From a tab to the same tab. */
export async function buyPro(page) {
  await openSetting(page, 'upgrade');
  await tap(page, 'upgrade-buy');
  await control(page, 'upgrade-buy').waitFor({ state: 'detached' });
  await taps(page, 'back', 'back');
}

/** From Home to an open report with a client, a site and a long day at 150%. */
export async function writeLongReport(page) {
  await tap(page, 'new-report');
  await fill(page, { 'client-name': TYPED.client, 'site-address': TYPED.site });
  await tap(page, 'add-time');
  await fill(page, { 'time-start': '7', 'time-end': '2130', 'time-break': '45' });
  await control(page, 'time-rate').selectOption('150');
}
