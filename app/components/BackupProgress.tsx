import { useTranslate } from '@/hooks/useTranslate';
import { useBackupTask } from '@/stores/backupTask';

import { Notice } from './Card';

export function BackupProgress() {
  const t = useTranslate();
  const percent = useBackupTask((run) => run.percent);
  return percent === undefined ? null : <Notice tone="secondary" text={t('backup.working', { percent })} />;
}
