import { ActivityIndicator, View } from 'react-native';

import { TextButton } from '@/components/ActionButton';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { EmptyState, useCardStyles } from '@/components/Card';
import { ProBadge } from '@/components/ProBadge';
import { RetryNotice } from '@/components/RetryNotice';
import { FlexItem, HStack } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { monthTitle } from '@/domain/labels';
import { makeStyles, usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import type { HistoryOverview } from '@/stores/history';
import { resetSearch } from '@/stores/reportList';
import { restartApp } from '@/stores/startup';
import { promptUpgrade } from '@/stores/upgrade';

const useStyles = makeStyles(() => ({
  // Short enough to stay above the keyboard.
  message: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.md },
}));

interface NoticeProps {
  overview: HistoryOverview;
  searching: boolean;
}

export function DamageNotice({ damage }: Pick<HistoryOverview, 'damage'>) {
  const t = useTranslate();
  if (!damage) return null;
  const affected = damage.reports
    ? t('home.damageDetail', {
        reports: t('count.reports', { count: damage.reports }),
        months: damage.months.map((month) => monthTitle(month, t)).join(', '),
      })
    : '';
  return <RetryNotice testID="damage-notice" text={`${t('home.damage')} ${affected}`} onRetry={restartApp} />;
}

export function HistoryBanner({ overview: { hidden }, searching }: NoticeProps) {
  const t = useTranslate();
  const { card } = useCardStyles();
  if (hidden === undefined || (searching && hidden === 0)) return null;
  return (
    <AppPressable testID="history-banner" style={card} onPress={() => promptUpgrade('history')}>
      <HStack wrap>
        <FlexItem minWidth={160}>
          <AppText variant="label">
            {t(searching ? 'search.hidden' : 'home.banner', { count: hidden })}
          </AppText>
          {hidden > 0 && (
            <AppText variant="detail" tone="secondary">
              {t(searching ? 'search.upgrade' : 'home.hidden', { count: hidden })}
            </AppText>
          )}
        </FlexItem>
        <ProBadge limit="history" count={Infinity} />
      </HStack>
    </AppPressable>
  );
}

export function NoReports({ overview, searching }: NoticeProps) {
  const t = useTranslate();
  const styles = useStyles();
  if (overview.count === 0 && !overview.damage) {
    return <EmptyState testID="empty-state" icon="document-text-outline" text={t('home.empty')} />;
  }
  if (!searching) return null;
  return (
    <View testID="no-matches" role="status" style={styles.message}>
      <AppText variant="strong" centered>
        {t('search.nothing')}
      </AppText>
      <AppText variant="detail" tone="secondary" centered>
        {t('search.advice')}
      </AppText>
      <TextButton testID="search-reset" label={t('search.reset')} onPress={resetSearch} />
    </View>
  );
}

export function IndexProgress({ percent }: { percent: number }) {
  const t = useTranslate();
  return (
    <View testID="index-progress" style={useStyles().message}>
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().secondary} />
      <AppText variant="detail" tone="secondary" centered>
        {t('search.preparing', { percent })}
      </AppText>
    </View>
  );
}
