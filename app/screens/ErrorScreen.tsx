import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/Card';
import { ErrorLogButton } from '@/components/ErrorLogButton';
import { bodyPadding } from '@/components/ScreenLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { exportBackup } from '@/stores/backupExport';
import { useSession } from '@/stores/session';

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { ...bodyPadding, flexGrow: 1, justifyContent: 'center' },
});

/** For a failed start and for a crash. */
export function ErrorScreen({ onRetry }: { onRetry: () => unknown }) {
  const t = useTranslate();
  const { failure, setup } = useSession();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView testID="trouble" contentContainerStyle={styles.content}>
        <EmptyState
          icon="warning"
          text={t(failure ? 'startup.title' : 'startup.crashed')}
          detail={failure && t(`startup.${failure}`)}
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
    </SafeAreaView>
  );
}
