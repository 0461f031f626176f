import { BACKUP_LIMITS, MEGABYTE } from '@/constants/inputLimits';
import { isBackupDue, REMIND_AT_REPORTS } from '@/domain/backupReminder';
import { backupFiles } from '@/platform/backupFiles';
import { BACKUP_FORMAT } from '@/services/backup/format';
import { writeBackup } from '@/services/backup/writeBackup';
import { logoStore } from '@/services/logos';

import { runBackupTask, showProgress } from './backupTask';
import { flushDrafts } from './draft';
import { ask, showToast } from './feedback';
import { currentSetup, currentTranslator, refreshToday, repository } from './session';
import { changeSetup } from './settings';

export const exportBackup = () =>
  runBackupTask('export', async () => {
    const t = currentTranslator();
    const draftsStored = await flushDrafts();
    const name = `${BACKUP_FORMAT}_${refreshToday()}.json`;
    const file = await backupFiles.create(name);
    const written = await writeBackup(repository(), {
      append: file.append,
      logos: logoStore,
      onProgress: showProgress,
    });
    await file.share();
    const gaps = [
      written.lostRecords && t('backup.lostRecords'),
      written.lostSignatures > 0 && t('backup.lostSignatures', { count: written.lostSignatures }),
      !draftsStored && t('backup.lostDraft'),
      written.bytes > BACKUP_LIMITS.fileBytes &&
        t('backup.tooLarge', { megabytes: BACKUP_LIMITS.fileBytes / MEGABYTE }),
    ].filter(Boolean);
    // No platform tells a cancelled share sheet from a saved file.
    const saved = await ask({
      title: t('backup.savedTitle'),
      message: [t('backup.savedHint'), ...gaps].join('\n\n'),
      confirm: t('backup.savedYes'),
      cancel: t('backup.savedNo'),
    });
    if (!saved) return;
    await changeSetup(() => ({
      lastExportAt: new Date().toISOString(),
      backedUpIds: written.reportIds.slice(-REMIND_AT_REPORTS),
      reminderSnoozedOn: undefined,
    }));
    showToast({ message: t('backup.exported'), tone: 'success' });
  });

export const loadBackupDue = async (today: string) =>
  isBackupDue(await repository().reports.lastCreated(REMIND_AT_REPORTS), currentSetup(), today);

export const snoozeBackupReminder = () => changeSetup(() => ({ reminderSnoozedOn: refreshToday() }));
