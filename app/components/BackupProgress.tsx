import { useWords } from '@/hooks/useWords';
import { useBackupRun } from '@/stores/backup';

import { Notice } from './Card';

export function BackupProgress() {
  const t = useWords();
  const percent = useBackupRun((run) => run.percent);
  return percent === undefined ? null : <Notice tone="secondary" text={t('backup.working', { percent })} />;
}
