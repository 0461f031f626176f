import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { isAllowed, type Limit } from '@/domain/limits';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { useSession } from '@/stores/session';

import { AppText } from './AppText';

export interface Lock {
  limit: Limit;
  count?: number;
}

const useStyles = makeStyles((palette) => ({
  badge: { backgroundColor: palette.pro, borderRadius: RADIUS.pill, paddingHorizontal: SPACE.sm },
}));

/** Shows only while the tier does not allow having `count` of the thing. */
export function ProBadge({ limit, count }: Lock) {
  const t = useTranslate();
  const styles = useStyles();
  if (useSession((session) => isAllowed(limit, session.pro, count))) return null;
  return (
    <View testID="pro-badge" style={styles.badge}>
      <AppText variant="tag" tone="onPro">
        {t('common.pro')}
      </AppText>
    </View>
  );
}
