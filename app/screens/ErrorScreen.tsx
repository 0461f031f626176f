import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/Card';
import { ErrorLogButton } from '@/components/ErrorLogButton';
import { bodyPadding } from '@/components/ScreenLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { exportBackup } from '@/stores/backupExport';
import { useSession } from '@/stores/session';

/** For a failed start and for a crash. */
export function ErrorScreen({ onRetry }: { onRetry: () => unknown }) {
  const t = useTranslate();
  const { failure, setup } = useSession();
  return (
    <ScrollView
      testID="trouble"
      contentContainerStyle={[bodyPadding, { flexGrow: 1, justifyContent: 'center' }]}
    >
      <EmptyState
        icon="warning"
        text={failure ? `${t('startup.title')}\n\n${t(`startup.${failure}`)}` : t('startup.crashed')}
      />
      <ActionButton
        testID="retry"
        label={t(failure ? 'common.retry' : 'startup.restart')}
        onPress={onRetry}
      />
      {setup && (
        <ActionButton
          kind="tinted"
          testID="backup-export"
          label={t('backup.export')}
          onPress={exportBackup}
        />
      )}
      {failure !== 'otherTab' && <ErrorLogButton />}
    </ScrollView>
  );
}
