import { TextButton } from '@/components/ActionButton';
import { BackupProgress } from '@/components/BackupProgress';
import { Card, Notice } from '@/components/Card';
import { HStack } from '@/components/Stack';
import { makeStyles } from '@/hooks/usePalette';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { exportBackup, loadBackupDue, snoozeBackupReminder } from '@/stores/backupExport';
import { useSession } from '@/stores/session';

const useStyles = makeStyles(() => ({
  card: { gap: 0, paddingBottom: 0 },
  actions: { justifyContent: 'flex-end', rowGap: 0 },
}));

export function BackupReminder() {
  const t = useTranslate();
  const styles = useStyles();
  const today = useSession((session) => session.today);
  if (!useStoredQuery(['backupDue', today], () => loadBackupDue(today)).data) return null;
  return (
    <Card testID="backup-reminder" style={styles.card}>
      <Notice tone="secondary" text={t('backup.reminder')} />
      <BackupProgress />
      <HStack wrap style={styles.actions}>
        <TextButton testID="backup-later" label={t('backup.later')} onPress={snoozeBackupReminder} />
        <TextButton testID="backup-now" label={t('backup.now')} onPress={exportBackup} />
      </HStack>
    </Card>
  );
}
