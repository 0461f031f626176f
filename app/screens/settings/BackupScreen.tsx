import { usePreventRemove } from '@react-navigation/native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BackupProgress } from '@/components/BackupProgress';
import { Card } from '@/components/Card';
import { ScreenLayout, ScrollBody } from '@/components/ScreenLayout';
import { formatDay } from '@/domain/formats';
import { lastExportText, momentTitle } from '@/domain/labels';
import { useTranslate } from '@/hooks/useTranslate';
import { exportBackup } from '@/stores/backupExport';
import { deleteReplacedData, importBackup, keptUntil, undoImport } from '@/stores/backupImport';
import { useBackupTask } from '@/stores/backupTask';
import { ask } from '@/stores/feedback';
import { setupOf, useSession } from '@/stores/session';

import type { RouteProps } from '../routes';

function ReplacedDataCard({ replacedAt }: { replacedAt: string }) {
  const t = useTranslate();
  const task = useBackupTask((state) => state.task);
  const question = {
    title: t('backup.deleteReplaced'),
    message: t('backup.deleteWarning'),
    confirm: t('common.delete'),
    destructive: true,
  };
  return (
    <Card icon="arrow-undo" title={t('backup.replacedTitle')}>
      <AppText variant="detail" tone="secondary">
        {t('backup.replacedHint', { moment: momentTitle(replacedAt), day: formatDay(keptUntil(replacedAt)) })}
      </AppText>
      <ActionButton
        kind="tinted"
        testID="undo-import"
        disabled={!!task}
        busy={task === 'undo'}
        label={t('backup.undo')}
        onPress={undoImport}
      />
      <ActionButton
        kind="tinted"
        tone="error"
        testID="delete-replaced"
        disabled={!!task}
        busy={task === 'delete'}
        label={t('backup.deleteReplaced')}
        onPress={async () => (await ask(question)) && deleteReplacedData()}
      />
    </Card>
  );
}

export function BackupScreen({ navigation }: RouteProps<'Backup'>) {
  const t = useTranslate();
  const { task, percent } = useBackupTask();
  const replacedAt = useSession((session) => session.replacedAt);
  // The store refuses every change meanwhile, so there is nothing to do elsewhere.
  usePreventRemove(task === 'undo' || (task === 'import' && percent !== undefined), () => {});
  return (
    <ScreenLayout title={t('settings.backup')} onBack={navigation.goBack}>
      <ScrollBody>
        <Card icon="archive" title={lastExportText(useSession(setupOf), t)}>
          <AppText variant="detail" tone="secondary">
            {t('about.privacy')}
          </AppText>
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
        {replacedAt && <ReplacedDataCard replacedAt={replacedAt} />}
      </ScrollBody>
    </ScreenLayout>
  );
}
