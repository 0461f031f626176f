import { crewJanuary, ordinaryJanuary } from '../../../tests/month/samples';
import { backupOf, control, fill, openSetting, tap, taps, until } from '../app';
import { buyPro, startRestored, TYPED } from '../tourSteps';

/** A crew's month, in which one person has also worked ordinary days and forgotten two. */
function monthBackup(language) {
  const { setup, reports, absences, work, away } = crewJanuary(language);
  reports[1].clientName = TYPED.client;
  for (const { kind, from, to, halfDays } of ordinaryJanuary().absences) away(kind, from, to, { halfDays });
  for (const day of ['06', '07', '08', '18', '19', '22']) work(`2027-01-${day}`);
  work('2027-01-20', [{ start: '07:00', end: '11:00' }]);
  return JSON.stringify({ ...JSON.parse(backupOf(0)), ...setup, reports, absences });
}

export async function monthlyTour(page, language, visit) {
  await startRestored(page, language, monthBackup(language));
  await tap(page, 'tab-monthly');
  await until(page, 'month-incomplete');
  await visit('month-incomplete');
  await tap(page, 'month-title');
  await visit('month-sheet');
  await taps(page, 'sheet-done', 'add-absence');
  await fill(page, { 'absence-to': '2027-02-05' });
  await tap(page, 'save');
  await visit('absence-new');
  await taps(page, 'back', 'dialog-confirm');

  await buyPro(page);
  await control(page, 'month-person').first().click();
  await until(page, 'month-balance');
  await visit('month');
  await control(page, 'month-absence').first().click();
  await visit('absence');
  await taps(page, 'back', 'month-next');
  await until(page, 'month-empty');
  await visit('month-empty');

  await openSetting(page, 'technicians');
  await control(page, 'technician-row').first().click();
  await tap(page, 'add-target');
  await fill(page, { 'target-hours': '42.30', 'technician-name': TYPED.person });
  await visit('target');
  await control(page, 'target-reading').first().click();
  await tap(page, 'target-by-weekday');
  await visit('target-by-weekday');
  await tap(page, 'save');
  await until(page, 'dialog-alternative');
  await visit('technician-renamed');
}
