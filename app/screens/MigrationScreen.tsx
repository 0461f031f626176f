import { View } from 'react-native';

import { EmptyState } from '@/components/Card';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { useSession } from '@/stores/session';

const useStyles = makeStyles(() => ({ screen: { flex: 1, justifyContent: 'center' } }));

/** Shows only at the first start after an update that changes the stored format. */
export function MigrationScreen() {
  const t = useTranslate();
  const styles = useStyles();
  const percent = useSession((session) => session.migrationPercent);
  if (percent === undefined) return null;
  return (
    <View style={styles.screen}>
      <EmptyState testID="migration" icon="sync" text={t('startup.migrating', { percent })} />
    </View>
  );
}
