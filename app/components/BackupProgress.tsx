import { useTranslate } from '@/hooks/useTranslate';
import { useBackupRun } from '@/stores/backup';

import { Notice } from './Card';

export function BackupProgress() {
  const t = useTranslate();
  const percent = useBackupRun((run) => run.percent);
  return percent === undefined ? null : <Notice tone="secondary" text={t('backup.working', { percent })} />;
}
