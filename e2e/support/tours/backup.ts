import { backupOf, openSetting, pickBackup, tap, until } from '../app';
import { startEmpty } from '../tourSteps';

export async function backupTour(page, language, visit) {
  await startEmpty(page, language);
  await openSetting(page, 'backup');
  await visit('backup');
  await pickBackup(page, backupOf(3, '2027-01', language));
  await until(page, 'dialog-confirm');
  await visit('import-dialog');
  await tap(page, 'dialog-confirm');
  await until(page, 'toast');
  await visit('imported');
}
