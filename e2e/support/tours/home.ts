import { backupOf, openSetting, pickBackup, tap, until } from '../app';
import { startEmpty, writeLongReport } from '../tourSteps';

export async function homeTour(page, language, visit) {
  await startEmpty(page, language);
  await visit('home-empty');
  await writeLongReport(page);
  await tap(page, 'back');
  await until(page, 'report-row');
  await visit('home');
  await openSetting(page, 'backup');
  await pickBackup(page, backupOf(40, '2027-01', language));
  await tap(page, 'dialog-confirm');
  await until(page, 'toast');
  await page.reload();
  await until(page, 'history-banner');
  await visit('home-banner');
}
