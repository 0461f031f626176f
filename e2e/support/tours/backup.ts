import { backupOf, openSetting, pickBackup, restart, taps, until, writeReport } from '../app';
import { startEmpty, TYPED } from '../tourSteps';

export async function backupTour(page, language, visit) {
  await startEmpty(page, language);
  await writeReport(page, TYPED.client);
  await taps(page, 'back');
  await page.clock.setSystemTime(new Date('2027-03-01T10:00:00+01:00'));
  await restart(page);
  await until(page, 'backup-reminder');
  await visit('backup-reminder');
  await taps(page, 'backup-now');
  await until(page, 'dialog-confirm');
  await visit('saved-dialog');
  await taps(page, 'dialog-cancel');
  await openSetting(page, 'backup');
  await pickBackup(page, backupOf(3, '2027-01', language));
  await until(page, 'dialog-confirm');
  await visit('import-dialog');
  await taps(page, 'dialog-confirm');
  await until(page, 'undo-import');
  await visit('backup');
  await taps(page, 'back', 'settings-about', 'privacy-policy');
  await visit('privacy-policy');
}
