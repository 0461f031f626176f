import { usePreventRemove } from '@react-navigation/native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BackupProgress } from '@/components/BackupProgress';
import { Card } from '@/components/Card';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { lastExportText } from '@/domain/labels';
import { useTranslate } from '@/hooks/useTranslate';
import { exportBackup } from '@/stores/backupExport';
import { importBackup } from '@/stores/backupImport';
import { useBackupTask } from '@/stores/backupTask';
import { setupOf, useSession } from '@/stores/session';

import type { RouteProps } from '../routes';

export function BackupScreen({ navigation }: RouteProps<'Backup'>) {
  const t = useTranslate();
  const { task, percent } = useBackupTask();
  // No report may be edited while its store is being replaced.
  usePreventRemove(task === 'import' && percent !== undefined, () => {});
  return (
    <ScreenLayout title={t('settings.backup')} onBack={navigation.goBack}>
      <ScrollBody>
        <Card icon="archive" title={lastExportText(useSession(setupOf), t)}>
          <AppText tone="secondary">{t('about.privacy')}</AppText>
          <ActionButton
            testID="backup-export"
            icon="share-outline"
            disabled={!!task}
            busy={task === 'export'}
            label={t('backup.export')}
            onPress={exportBackup}
          />
          <ActionButton
            kind="tinted"
            testID="backup-import"
            icon="download-outline"
            disabled={!!task}
            busy={task === 'import'}
            label={t('backup.import')}
            onPress={importBackup}
          />
          <BackupProgress />
        </Card>
      </ScrollBody>
    </ScreenLayout>
  );
}
