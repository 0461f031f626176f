import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { isAllowed, type Limit } from '@/domain/limits';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { useSession } from '@/stores/session';

import { AppText } from './AppText';

export interface Lock {
  limit: Limit;
  count?: number;
}

/** Shows only while the tier does not allow having `count` of the thing. */
export function ProBadge({ limit, count }: Lock) {
  const t = useTranslate();
  const { pro, onPro } = usePalette();
  if (useSession((session) => isAllowed(limit, session.pro, count))) return null;
  return (
    <View
      testID="pro-badge"
      style={{ backgroundColor: pro, borderRadius: RADIUS.pill, paddingHorizontal: SPACE.sm }}
    >
      <AppText variant="tag" style={{ color: onPro }}>
        {t('common.pro')}
      </AppText>
    </View>
  );
}
