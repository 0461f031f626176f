import { backupText, variedHistory } from '../../../tests/support/variedHistory';
import { control, fill, openSetting, pickBackup, tap, taps, until } from '../app';
import { startEmpty, TYPED, writeLongReport } from '../tourSteps';

/** The last report has everything that a card can show. */
function crowdedBackup(language) {
  const history = variedHistory(30);
  history.setup.settings.language = language;
  for (const report of history.reports) report.siteAddress = TYPED.site;
  const last = history.reports.at(-1);
  Object.assign(last, {
    clientName: TYPED.client,
    notes: 'Spülkasten im zweiten Obergeschoss undicht, Füllventil ersetzt und alles geprüft.',
    materials: [{ id: last.id, name: TYPED.material, qty: 1, unit: 'm' }],
    revision: 2,
    billedAt: last.createdAt,
  });
  last.timeEntries[1].end = '17.5';
  Object.assign(history.reports.at(-2), { status: 'exported', billedAt: last.createdAt });
  return backupText(history);
}

export async function homeTour(page, language, visit) {
  await startEmpty(page, language);
  await visit('home-empty');
  await writeLongReport(page);
  await tap(page, 'back');
  await until(page, 'report-row');
  await visit('home');
  await control(page, 'report-row').hover();
  await page.mouse.down();
  await until(page, 'repeat-report');
  await page.mouse.up();
  await visit('home-menu');
  await tap(page, 'sheet-done');
  await openSetting(page, 'backup');
  await pickBackup(page, await crowdedBackup(language));
  await tap(page, 'dialog-confirm');
  await until(page, 'toast');
  await page.reload();
  await until(page, 'report-row');
  await visit('home-banner');
  await fill(page, { search: 'obergeschoss kupferrohr' });
  await until(page, 'match-reason');
  await visit('home-search');
  await taps(page, 'search-filter', 'filter-signed', 'filter-unbilled');
  await visit('home-filters');
  await tap(page, 'sheet-done');
  await until(page, 'no-matches');
  await visit('home-no-matches');
}
